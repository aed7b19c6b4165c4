import { expect, onTestFinished, vi } from 'vitest';

import { clientFor } from '@/server/__tests__/support/client';
import { dump, emptyDatabase } from '@/server/__tests__/support/database';
import { createUser, findUser } from '@/server/account/users';
import { startSession } from '@/server/auth/sessions';
import { runJobsOnce } from '@/server/jobs';
import { readSettings } from '@/server/settings';
import { startServer } from '@/server/start';

/** A Monday morning. */
export const START = '2027-01-11T08:00:00.000Z';

/** A real server on a loopback port, with its own database and a clock that moves only when told. */
export async function startWorld({
    env = {},
    at = START,
    onDisk = false,
    database = undefined,
    prepare = undefined,
} = {}) {
    database ??= await emptyDatabase({ onDisk });
    const lines: string[] = [];
    const record = (line: string) => void lines.push(line);
    const start = () =>
        startServer({
            settings: readSettings({ PORT: '0', WEB_DIR: '/no/such/folder', ...database, ...env }),
            clock: () => world.now,
            output: { log: record, error: record },
            jobs: false,
            prepare,
        });

    const world = {
        database,
        lines,
        now: Date.parse(at),
        server: undefined,
        anyone: undefined,
        get url() {
            return world.server.url;
        },
        get db() {
            return world.server.context.store.db;
        },
        setClock: (instant: string) => void (world.now = Date.parse(instant)),
        pass: (ms: number) => void (world.now += ms),
        tick: () => runJobsOnce(world.server.context),
        dump: () => dump(world.db),
        async restart() {
            await world.server.close();
            world.server = await start();
        },
        /** A new sign-in for someone, made without a code so that the limits on codes stay out of the way. */
        async person(name: string) {
            const email = `${name.toLowerCase()}@example.org`;
            const { id, token } = await world.server.context.store.write(async (write) => {
                const { id } = (await findUser(write.db, 'email', email)) ?? (await createUser(write, email, 'en'));
                await write.db.updateTable('users').set({ displayName: name }).where('id', '=', id).execute();
                return { id, token: await startSession(write, id) };
            });
            return { ...clientFor(world, token), id, email };
        },
        people: (...names: string[]) => Promise.all(names.map((name) => world.person(name))),
        /** Starts a held snapshot request, and returns once the server is holding it. */
        async hold(bus, reader) {
            const watch = vi.spyOn(world.server.context.store.changes, 'watch');
            const held = await bus.hold(reader);
            await expect.poll(() => watch.mock.calls.length, { interval: 5, timeout: 30_000 }).toBe(1);
            watch.mockRestore();
            return held;
        },
    };
    world.server = await start();
    world.anyone = clientFor(world);
    onTestFinished(() => world.server.close());
    return world;
}
