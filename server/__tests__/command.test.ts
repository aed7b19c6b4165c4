import { existsSync, readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';

import { expect, test } from 'vitest';

import { busOf, clientFor, signIn } from '@/server/__tests__/support/client';
import { bundledCommand } from '@/server/__tests__/support/command';
import { tempDir } from '@/server/__tests__/support/database';
import { startWorld } from '@/server/__tests__/support/world';
import { seedDemo } from '@/server/demo/seed';
import { todayIn } from '@/server/time';
import { addDays } from '@/src/domain/dates';

const command = bundledCommand();
const saying = (code: number, words: string) => ({ code, output: expect.stringContaining(words) });

test('help, and what is wrong with a command or a setting', async () => {
    const empty = { DATA_DIR: join(tempDir(), 'data') };
    const results = await Promise.all([
        command.run(['--help']),
        command.run(['backup']),
        command.run([], { PORT: 'eighty' }),
        command.run([], { SMTP_URL: 'user:hunter2@mail' }),
        command.run([], { TRUST_PROXY: 'true' }),
        command.run(['backup', join(tempDir(), 'file')], empty),
    ]);
    expect(results).toEqual([
        saying(0, 'backup <file>'),
        saying(2, 'Usage'),
        saying(1, 'PORT must be a number'),
        saying(1, 'SMTP_URL must be a URL'),
        saying(1, 'TRUST_PROXY must be a list'),
        saying(1, 'There is no database'),
    ]);
    expect(results[3].output).not.toContain('hunter2');
    expect(existsSync(empty.DATA_DIR)).toBe(false);
});

test('data files are private, a port in use is named, and invite codes outlive a restart', async () => {
    const DATA_DIR = join(tempDir(), 'data');
    const server = await command.serve({ DATA_DIR });
    const bus = await busOf(await signIn(server, 'pat@example.org'));
    expect(statSync(DATA_DIR).mode & 0o777).toBe(0o700);
    for (const file of readdirSync(DATA_DIR)) expect(statSync(join(DATA_DIR, file)).mode & 0o777, file).toBe(0o600);
    expect(await command.run([], { DATA_DIR: ':memory:', PORT: new URL(server.url).port })).toEqual(
        saying(1, 'set PORT'),
    );

    await server.stop('SIGINT');
    const sam = await signIn(await command.serve({ DATA_DIR }), 'sam@example.org');
    expect((await sam.post('/buses/join', { code: bus.code })).id).toBe(bus.id);
});

test('the running server finds a lone rider by itself, on the clock of Date.now', async () => {
    const instant = Date.parse('2031-03-04T19:00:00Z');
    const env = { DATA_DIR: ':memory:', NODE_OPTIONS: `--import=data:text/javascript,Date.now=()=>${instant}` };
    const pat = await signIn(await command.serve(env), 'pat@example.org');
    const bus = await busOf(pat);
    const date = addDays(todayIn('UTC', instant), 1);
    await bus.set(pat, await bus.addChild(pat), 'riding', { type: 'date', date });
    await expect
        .poll(() => pat.get('/notifications'), { timeout: 60_000 })
        .toMatchObject({ notifications: [{ kind: 'one_rider', payload: { date } }] });
});

test('the demo says how to sign in, and ignores the real database and mail', async () => {
    const DATA_DIR = join(tempDir(), 'data');
    const env = { DATA_DIR, DATABASE_URL: 'not a database', SMTP_URL: 'not a mail server' };
    const server = await command.serve(env, ['demo']);
    const pat = await signIn(server, 'pat@example.org');
    expect(server.lines.join('\n')).toMatch(/fictional[^]*Sign in as pat@example\.org/);
    expect((await pat.get('/buses')).buses).toMatchObject([{ role: 'organizer' }]);
    expect(await clientFor(server).get('/health')).toEqual({ status: 'ok', delivery: 'console' });
    expect(existsSync(DATA_DIR)).toBe(false);
});

test.each(['11', '15', '16', '17'])('the demo bus has twelve families on 2027-01-%s', async (day) => {
    const world = await startWorld({ at: `2027-01-${day}T12:00:00Z`, prepare: seedDemo });
    const pat = await signIn(world, 'pat@example.org');
    const [{ id }] = (await pat.get('/buses')).buses;
    const { children, contacts, holidays, dayStatuses } = await pat.get(`/buses/${id}/snapshot`);
    const families = new Set(children.map(({ guardianIds }) => guardianIds.join()));
    expect(families.size).toBe(12);
    expect([...families].filter((family) => !contacts.some(({ ownerId }) => family.includes(ownerId)))).toHaveLength(1);
    for (const { phone } of contacts) expect(phone).toMatch(/^\+120255501\d\d$/);
    expect(dayStatuses.every(({ date }) => date < holidays[0].startDate)).toBe(true);
});
