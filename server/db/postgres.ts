import { randomUUID } from 'node:crypto';

import { Kysely, PostgresDialect, sql } from 'kysely';
import pg from 'pg';

import type { BusChanges } from '@/server/db/changes';
import type { Engine } from '@/server/db/engine';
import type { Tables } from '@/server/db/tables';
import { SECOND } from '@/server/time';

const CHANNEL = 'school_walk_bus';
const DEADLOCK = '40P01';

// A broken connection also fails the query that is using it, and that is where it is handled.
function ignore(): void {}

/** Keeps a listening connection up, and returns the function that ends it. */
async function listen(config: pg.ClientConfig, changes: BusChanges, self: string): Promise<() => Promise<void>> {
    let client: pg.Client;
    let retry: NodeJS.Timeout | undefined;
    let stopped = false;

    async function connect(): Promise<void> {
        const next = (client = new pg.Client(config));
        next.on('error', ignore);
        next.on('notification', ({ payload = '' }) => {
            const [sender, busId = ''] = payload.split(' ');
            if (sender !== self) changes.wake(busId);
        });
        try {
            await next.connect();
            await next.query(`listen ${CHANNEL}`);
        } catch (error) {
            void next.end();
            throw error;
        }
        next.once('end', reconnect);
        // Whatever was announced while nobody listened is lost, so every held Board looks again.
        changes.wakeAll();
    }

    function reconnect(): void {
        if (!stopped) retry = setTimeout(() => connect().catch(reconnect), SECOND);
    }

    await connect();
    return () => {
        stopped = true;
        clearTimeout(retry);
        return client.end();
    };
}

export async function openPostgres(url: string, changes: BusChanges): Promise<Engine> {
    const config: pg.ClientConfig = {
        connectionString: url,
        keepAlive: true,
        keepAliveInitialDelayMillis: 10 * SECOND,
        connectionTimeoutMillis: 10 * SECOND,
        query_timeout: 30 * SECOND,
        // A frozen process must not hold a bus's lock against the others.
        idle_in_transaction_session_timeout: 30 * SECOND,
    };
    const self = randomUUID();
    const stopListening = await listen(config, changes, self);
    const pool = new pg.Pool(config).on('error', ignore).on('connect', (client) => client.on('error', ignore));
    const db = new Kysely<Tables>({ dialect: new PostgresDialect({ pool }) });

    return {
        name: 'postgres',
        db,
        async lock(transaction, key) {
            await sql`select pg_advisory_xact_lock(hashtextextended(${key}, 0))`.execute(transaction);
        },
        async announce(transaction, busId) {
            await sql`select pg_notify(${CHANNEL}, ${`${self} ${busId}`})`.execute(transaction);
        },
        isRetryable: (error) => error instanceof pg.DatabaseError && error.code === DEADLOCK,
        async close() {
            await Promise.all([stopListening(), db.destroy()]);
        },
    };
}
