import { execFileSync } from 'node:child_process';
import { copyFileSync, mkdirSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { sql } from 'kysely';
import { expect, test } from 'vitest';

import { between, busOf, clientFor, editOf, expectRefusal, signIn, woken } from '@/server/__tests__/support/client';
import { bundledCommand } from '@/server/__tests__/support/command';
import { emptyDatabase, onPostgres, runSql, tempDir } from '@/server/__tests__/support/database';
import { startWorld } from '@/server/__tests__/support/world';
import { DAY, todayIn } from '@/server/time';
import { addDays } from '@/src/domain/dates';

const command = bundledCommand();

/** Any seven days hold five school days, so on both legs each edit writes ten rows, noted with its number. */
function numberedEdit(child, number: number) {
    const startDate = addDays(todayIn('UTC', Date.now()), 7 * (number % 4));
    return editOf(child, 'riding', between(startDate, addDays(startDate, 6)), {
        legs: ['AM', 'PM'],
        note: String(number),
    });
}

/** The numbers of the edits in a database, having checked that each is there whole. */
async function wholeEditsIn(database): Promise<number[]> {
    const tables = await (await startWorld({ database })).dump();
    const entries = tables.messages.filter(({ kind }) => kind === 'change').sort((a, b) => a.position - b.position);
    const numbers = entries.map(({ data }) => Number(JSON.parse(data).note));
    const standing = [0, 1, 2, 3].flatMap((week) => numbers.findLast((number) => number % 4 === week) ?? []);
    expect(tables.day_statuses.map(({ note }) => note).sort()).toEqual(
        standing.flatMap((number) => Array(10).fill(String(number))).sort(),
    );
    expect(tables.edit_receipts).toHaveLength(numbers.length);
    return numbers;
}

async function serveBus() {
    const database = await emptyDatabase({ onDisk: true });
    const server = await command.serve(database);
    const pat = await signIn(server, 'pat@example.org');
    const bus = await busOf(pat);
    return { database, server, pat, bus, mo: await bus.addChild(pat) };
}

test('50 SIGKILLs in a stream of edits lose none that was acknowledged, and leave none half done', async () => {
    const { database, pat, bus, mo, ...first } = await serveBus();
    let { server } = first;
    const acknowledged = [];
    let sent = 0;
    for (let kills = 0; kills < 50; kills++) {
        const client = clientFor(server, pat.token);
        const stream = async () => {
            for (;;) {
                const number = sent++;
                const reply = await client.send('POST', `${bus.path}/edits`, numberedEdit(mo, number)).catch(() => {});
                if (!reply) return;
                expect(reply.status).toBe(200);
                acknowledged.push(number);
            }
        };
        const before = acknowledged.length;
        const streams = Promise.all([stream(), stream(), stream()]);
        await expect.poll(() => acknowledged.length, { interval: 2, timeout: 30_000 }).toBeGreaterThan(before);
        await sleep((kills * 7) % 40);
        await server.stop('SIGKILL');
        await streams;
        server = await command.serve(database);
    }
    await server.stop('SIGTERM');
    expect(await wholeEditsIn(database)).toEqual(expect.arrayContaining(acknowledged));
}, 400_000);

test('SIGTERM releases held replies and exits cleanly', async () => {
    const { server, pat, bus } = await serveBus();
    const { reply } = await bus.hold(pat);
    await bus.messages();
    await bus.snapshot();
    expect(await server.stop('SIGTERM')).toBe(0);
    expect((await reply).status).toBe(304);
    expect(server.lines.join('\n')).not.toContain('failed');
});

test('a backup made amid writes is private, whole, and can be restored', async () => {
    const { database, pat, bus, mo } = await serveBus();
    const file = join(tempDir(), 'backup');
    await pat.post(`${bus.path}/edits`, numberedEdit(mo, 0));
    let result;
    void command.run(['backup', file], database).then((finished) => (result = finished));
    for (let number = 1; !result; number++) {
        await pat.post(`${bus.path}/edits`, numberedEdit(mo, number));
        await sleep(number);
    }
    expect(result).toEqual({ code: 0, output: `Saved a backup to ${file}` });
    expect(statSync(file).mode & 0o777).toBe(0o600);
    expect(await command.run(['backup', file], database)).toMatchObject({
        code: 1,
        output: expect.stringContaining('already exists'),
    });

    const restored = await emptyDatabase({ onDisk: true });
    if (onPostgres) {
        execFileSync('pg_restore', ['--no-owner', '--exit-on-error', `--dbname=${restored.DATABASE_URL}`, file]);
    } else {
        mkdirSync(restored.DATA_DIR);
        copyFileSync(file, join(restored.DATA_DIR, 'school-walk.sqlite'));
        copyFileSync(join(database.DATA_DIR, 'secret'), join(restored.DATA_DIR, 'secret'));
    }
    const numbers = await wholeEditsIn(restored);
    expect(numbers).toEqual([0, ...numbers.slice(1).map((_, index) => index + 1)]);

    const server = await command.serve(restored);
    expect((await bus.snapshot(clientFor(server, pat.token))).children).toMatchObject([{ id: mo.id }]);
    await (await signIn(server, 'sam@example.org')).post('/buses/join', { code: bus.code });
});

test.skipIf(onPostgres)(
    'a full disk gives a 5xx and changes nothing; reading goes on, and writing resumes',
    async () => {
        const world = await startWorld({ onDisk: true });
        const pat = await world.person('Pat');
        const bus = await busOf(pat);
        const edit = editOf(await bus.addChild(pat), 'sick', between('2027-01-11', '2027-04-01'));
        // SQLite answers this cap as it does a full disk, with SQLITE_FULL.
        const capPages = (pages: number) => sql.raw(`pragma max_page_count = ${pages}`).execute(world.db);

        await capPages(1);
        const before = await world.dump();
        await expectRefusal(pat.send('POST', `${bus.path}/edits`, edit), 500, 'server_error');
        expect(world.lines.at(-1)).toContain('SQLITE_FULL');
        expect(await world.dump()).toEqual(before);

        await sql`pragma query_only = on`.execute(world.db);
        world.pass(DAY);
        expect((await bus.snapshot()).dayStatuses).toEqual([]);

        await sql`pragma query_only = off`.execute(world.db);
        await capPages(1_000_000);
        await pat.post(`${bus.path}/edits`, edit);
        expect((await bus.snapshot()).dayStatuses).toHaveLength(59);
    },
);

test.runIf(onPostgres)('a lost database gives a 5xx, and service and wake-ups resume by themselves', async () => {
    const { database, server, pat, bus, mo } = await serveBus();
    const name = new URL(database.DATABASE_URL).pathname.slice(1);
    const edit = numberedEdit(mo, 0);

    await runSql(`alter database ${name} allow_connections false`);
    await runSql(`select pg_terminate_backend(pid, 10000) from pg_stat_activity where datname = '${name}'`);
    await expectRefusal(pat.send('POST', `${bus.path}/edits`, edit), 500, 'server_error');
    expect((await pat.send('GET', '/health')).status).toBe(500);
    await sleep(1500);

    await runSql(`alter database ${name} allow_connections true`);
    const { reply } = await bus.hold(pat);
    await clientFor(await command.serve(database), pat.token).post(`${bus.path}/edits`, edit);
    expect((await woken(reply)).body.dayStatuses).toHaveLength(10);
    expect(await server.stop('SIGTERM')).toBe(0);
});
