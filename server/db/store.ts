import { BusChanges } from '@/server/db/changes';
import type { Engine } from '@/server/db/engine';
import { migrate } from '@/server/db/migrate';
import { openSqlite } from '@/server/db/sqlite';
import type { Db } from '@/server/db/tables';
import type { Settings } from '@/server/settings';
import { timestamp, type Clock } from '@/server/time';
import type { Timestamp } from '@/src/domain/types';

const MAX_TRIES = 3;

/** One transaction, at one instant. */
export type Write = {
    db: Db;
    now: number;
    at: Timestamp;
    /** Take a user before buses, and all buses in one call, so that no two writers wait for each other. */
    lock(kind: 'user' | 'address' | 'limit' | 'bus', ...ids: string[]): Promise<void>;
    /** The revision that this write gave each bus that it changed. Their Boards are woken on commit. */
    revisions: Map<string, number>;
};

export class Store {
    readonly db: Db;
    /** Whether `changes` hears of every write before it is acknowledged. */
    readonly isOnlyWriter: boolean;

    constructor(
        private readonly engine: Engine,
        private readonly clock: Clock,
        readonly changes: BusChanges,
    ) {
        this.db = engine.db;
        this.isOnlyWriter = engine.name === 'sqlite';
    }

    /** Several queries that see one state of the database. */
    read<Result>(work: (db: Db) => Promise<Result>): Promise<Result> {
        return this.db.transaction().setIsolationLevel('repeatable read').execute(work);
    }

    async write<Result>(work: (write: Write) => Promise<Result>): Promise<Result> {
        for (let tries = 1; ; tries += 1) {
            try {
                return await this.#writeOnce(work);
            } catch (error) {
                if (tries === MAX_TRIES || !this.engine.isRetryable(error)) throw error;
            }
        }
    }

    close(): Promise<void> {
        return this.engine.close();
    }

    async #writeOnce<Result>(work: (write: Write) => Promise<Result>): Promise<Result> {
        const revisions = new Map<string, number>();
        const result = await this.db.transaction().execute(async (db) => {
            const now = this.clock();
            const lock: Write['lock'] = async (kind, ...ids) => {
                for (const id of ids.sort()) await this.engine.lock(db, `${kind} ${id}`);
            };
            const value = await work({ db, now, at: timestamp(now), lock, revisions });
            for (const busId of revisions.keys()) await this.engine.announce(db, busId);
            return value;
        });
        for (const busId of revisions.keys()) this.changes.wake(busId);
        return result;
    }
}

/** Opens the database that the settings name, and brings its schema up to date. */
export async function openStore({ databaseUrl, dataDir }: Settings, clock: Clock): Promise<Store> {
    const changes = new BusChanges();
    const engine = databaseUrl
        ? await (await import('@/server/db/postgres')).openPostgres(databaseUrl, changes)
        : openSqlite(dataDir, changes);
    try {
        await migrate(engine);
    } catch (error) {
        await engine.close();
        throw error;
    }
    return new Store(engine, clock, changes);
}
