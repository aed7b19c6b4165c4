import { describe, expect, test } from 'vitest';

import { busOf, clientFor, newCode, onDate, signIn, weekly, woken } from '@/server/__tests__/support/client';
import { bundledCommand } from '@/server/__tests__/support/command';
import { emptyDatabase, onPostgres, tempDir } from '@/server/__tests__/support/database';
import { startMailServer } from '@/server/__tests__/support/smtp';
import { startWorld } from '@/server/__tests__/support/world';
import { todayIn } from '@/server/time';

describe.runIf(onPostgres)('two servers on one database', () => {
    const command = bundledCommand();
    const statuses = async (replies) => (await Promise.all(replies)).map(({ status }) => status).sort();

    /** Both start at once on an empty database, and share no folder. */
    async function setUp() {
        const database = await emptyDatabase();
        const servers = await Promise.all([1, 2].map(() => command.serve({ ...database, DATA_DIR: tempDir() })));
        const via = (index: number, person?) => clientFor(servers[index % 2], person?.token);
        const people = (...names) =>
            Promise.all(names.map((name, index) => signIn(servers[index % 2], `${name}@example.org`)));
        return { servers, via, people };
    }

    test('a code made on one works on the other, and a change on one wakes a Board held by the other', async () => {
        const [pat, sam] = await (await setUp()).people('pat', 'sam');
        const bus = await busOf(pat, [sam]);
        const first = await bus.hold(sam);
        await bus.messages(sam);
        await bus.share(pat, '+12025550143');
        expect((await woken(first.reply)).body.contacts).toHaveLength(1);

        const second = await bus.hold(sam);
        await pat.delete(`${bus.path}/members/${sam.id}`);
        expect((await woken(second.reply)).status).toBe(403);
    });

    test('tries at codes are counted together', async () => {
        const { via, people } = await setUp();
        const [pat] = await people('pat');
        const twelve = (send) => statuses(Array.from({ length: 12 }, (_, index) => send(index)));
        const fiveThenRefused = (status) => [...Array(5).fill(status), ...Array(7).fill(429)];
        const email = 'sam@example.org';

        expect(await twelve((index) => via(index).send('POST', '/auth/otp/verify', { email, code: '123456' }))).toEqual(
            fiveThenRefused(400),
        );
        expect(await twelve((index) => via(index).send('POST', '/auth/otp/request', { email }))).toEqual(
            fiveThenRefused(200),
        );
        expect(await twelve((index) => via(index, pat).send('POST', '/buses/join', { code: newCode() }))).toEqual(
            fiveThenRefused(404),
        );
    });

    test('joins, edits and leaves that race keep the rules', async () => {
        const { servers, via, people } = await setUp();
        const [pat, sam, kim] = await people('pat', 'sam', 'kim');
        const routine = weekly([1, 2, 3, 4, 5], todayIn('UTC', Date.now()));
        for (let round = 0; round < 10; round++) {
            const bus = await busOf(pat, [sam]);
            const mo = await bus.addChild(pat);
            await pat.put(`/children/${mo.id}/guardians/${sam.id}`);
            await pat.patch(`${bus.path}/members/${sam.id}`, { role: 'organizer' });

            await Promise.all([0, 1].map((index) => via(index, kim).post('/buses/join', { code: bus.code })));
            const repeated = { id: bus.id };
            await Promise.all([
                bus.set(via(0, pat), mo, 'riding', routine, repeated),
                bus.set(via(1, pat), mo, 'riding', routine, repeated),
                bus.set(sam, mo, 'not_riding', routine),
            ]);
            const leaves = [pat, sam].map((person) => person.send('DELETE', `${bus.path}/members/${person.id}`));
            expect(await statuses(leaves)).toEqual([204, 409]);

            const { members, routines } = await bus.snapshot(kim);
            expect(members.map(({ role }) => role)).toEqual(['organizer', 'member']);
            expect(routines).toHaveLength(1);
            expect((await bus.messages(kim)).slice(3).map(({ data }) => data.type)).toEqual([
                'joined',
                'plan',
                'plan',
                'left',
            ]);
        }
        expect(servers.flatMap(({ lines }) => lines).join('\n')).not.toContain('failed');
    });

    test('a share that races its owner’s removal never stays', async () => {
        const [pat, sam] = await (await setUp()).people('pat', 'sam');
        const contact = await sam.post('/contacts', { name: 'Jo', relation: 'Aunt', phone: '+12025550143' });
        for (let round = 0; round < 10; round++) {
            const bus = await busOf(pat, [sam]);
            const [share] = await Promise.all([
                sam.send('PUT', `/contacts/${contact.id}/shares/${bus.id}`),
                pat.delete(`${bus.path}/members/${sam.id}`),
            ]);
            expect([200, 403]).toContain(share.status);
            expect((await bus.snapshot()).contacts).toEqual([]);
        }
    });

    // These two run in this process, where the test can set their clocks.
    test('the warning and its mail come once', async () => {
        const mail = await startMailServer();
        const options = { database: await emptyDatabase(), env: { SMTP_URL: mail.url } };
        const worlds = [await startWorld(options), await startWorld(options)];
        const pat = await worlds[0].person('Pat');
        for (let count = 0; count < 12; count++) {
            const bus = await busOf(pat);
            await bus.set(pat, await bus.addChild(pat), 'riding', onDate('2027-01-12'));
        }
        await Promise.all(worlds.map((world) => (world.setClock('2027-01-11T18:00:00Z'), world.tick())));
        expect((await pat.get('/notifications')).notifications).toHaveLength(12);
        expect(mail.letters).toHaveLength(12);
    });
});
