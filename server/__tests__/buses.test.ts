import { describe, expect, test } from 'vitest';

import { BUS, busOf, expectRefusal, newCode, onDate, signIn } from '@/server/__tests__/support/client';
import { startWorld } from '@/server/__tests__/support/world';
import { DAY, MINUTE } from '@/server/time';

async function setUp(details = {}) {
    const world = await startWorld();
    const [pat, sam] = await world.people('Pat', 'Sam');
    const join = (code: string) => sam.send('POST', '/buses/join', { code });
    return { world, pat, sam, join, bus: await busOf(pat, [], details) };
}

describe('a bus', () => {
    test('is created by a fresh account, and a new child is Unsure on both legs', async () => {
        const pat = await signIn(await startWorld(), 'pat@example.org');
        const bus = await busOf(pat);
        const mo = await bus.addChild(pat);
        expect(await bus.snapshot()).toMatchObject({
            bus: { id: bus.id, ...BUS },
            members: [{ userId: pat.id, role: 'organizer' }],
            children: [{ name: 'Mo', guardianIds: [pat.id] }],
        });
        expect(await bus.statusOf(mo, '2027-01-11', 'AM')).toBe('unsure');
        expect(await bus.statusOf(mo, '2027-01-11', 'PM')).toBe('unsure');
    });

    test('is listed with the counts of today in its own zone, and none on a weekend', async () => {
        const { world, pat, bus } = await setUp({ timeZone: 'Pacific/Auckland' });
        await bus.addChild(pat, 'Ada');
        await bus.set(pat, await bus.addChild(pat), 'sick', onDate('2027-01-12'));
        const today = async () => (await pat.get('/buses')).buses[0].today;

        world.setClock('2027-01-11T12:00:00Z');
        expect(await today()).toEqual({
            date: '2027-01-12',
            counts: {
                AM: { riding: 0, unsure: 1, sick: 1, not_riding: 0 },
                PM: { riding: 0, unsure: 2, sick: 0, not_riding: 0 },
            },
        });
        world.setClock('2027-01-15T12:00:00Z');
        expect(await today()).toEqual({ date: '2027-01-16', counts: null });
    });

    test('takes old and new zone names, and a patch changes only what it names', async () => {
        const { pat, bus } = await setUp();
        for (const timeZone of ['Asia/Kolkata', 'Asia/Calcutta', 'Europe/Kyiv', 'Europe/Kiev', 'UTC']) {
            expect(await pat.patch(bus.path, { timeZone })).toMatchObject({ ...BUS, timeZone });
        }
        expect(await pat.patch(bus.path, {})).toMatchObject(BUS);
        await expectRefusal(pat.send('PATCH', bus.path, { name: 'New', timeZone: 'Mars/Base' }), 400, 'bad_time_zone', {
            field: 'timeZone',
        });
        expect((await bus.snapshot()).bus.name).toBe(BUS.name);
    });

    test('is deleted only by its last member, and leaves nothing behind', async () => {
        const { world, pat, sam, join, bus } = await setUp();
        await bus.set(pat, await bus.addChild(pat), 'riding', onDate('2027-01-12'));
        await bus.share(pat, '+12025550143');
        await join(bus.code);
        await expectRefusal(pat.send('DELETE', bus.path), 409, 'bus_not_empty');
        await sam.delete(`${bus.path}/members/${sam.id}`);
        await pat.delete(bus.path);
        await expectRefusal(pat.send('GET', `${bus.path}/snapshot`), 404, 'not_found');
        expect(JSON.stringify(await world.dump())).not.toContain(bus.id);
    });
});

describe('an invite code', () => {
    test.each(['k7mq-2xwd', ' K7MQ 2XWD\n', 'https://walk.example.org/join-bus#K7MQ2XWD'])(
        'typed as %j lets a second user in for seven days, and is stored nowhere',
        async (typed) => {
            const { world, pat, sam, join, bus } = await setUp();
            const invite = await pat.post(`${bus.path}/invites`, { code: 'K7MQ2XWD' });
            expect(invite).toEqual({
                id: expect.any(String),
                busId: bus.id,
                createdBy: pat.id,
                expiresAt: '2027-01-18T08:00:00.000Z',
                revokedAt: null,
                uses: 0,
                joinUrl: `${world.server.context.publicUrl}/join-bus`,
            });
            world.pass(7 * DAY - 1);
            expect((await join(typed)).body).toMatchObject({ id: bus.id, ...BUS });
            expect((await join(typed)).status).toBe(200);

            expect((await bus.snapshot(sam)).members[1]).toEqual({
                userId: sam.id,
                displayName: 'Sam',
                role: 'member',
            });
            const listed = await pat.send('GET', `${bus.path}/invites`);
            expect(listed.body.invites.find(({ id }) => id === invite.id).uses).toBe(1);
            expect(listed.text).not.toMatch(/hash/i);
            expect(JSON.stringify(await world.dump())).not.toContain('K7MQ2XWD');
        },
    );

    test('says whether it is unknown, revoked or expired, and makes no member', async () => {
        const { world, pat, sam, join, bus } = await setUp();
        await expectRefusal(join(newCode()), 404, 'unknown');
        await expectRefusal(join('O0I1'), 404, 'unknown');

        const code = newCode();
        await pat.delete(`${bus.path}/invites/${(await pat.post(`${bus.path}/invites`, { code })).id}`);
        await expectRefusal(join(code), 410, 'revoked');

        world.pass(7 * DAY);
        await world.tick();
        await expectRefusal(join(bus.code), 410, 'expired');
        expect(await sam.get('/buses')).toEqual({ buses: [] });
    });

    test('five failures in ten minutes block even the right one for 15 minutes', async () => {
        const { world, join, bus } = await setUp();
        for (let tries = 0; tries < 4; tries++) await join(newCode());
        world.pass(10 * MINUTE);
        for (let tries = 0; tries < 5; tries++) await expectRefusal(join(newCode()), 404, 'unknown');
        world.pass(15 * MINUTE - 1);
        await expectRefusal(join(bus.code), 429, 'blocked');
        world.pass(1);
        expect((await join(bus.code)).status).toBe(200);
    });

    test('belongs to one bus, is safe to send twice, and keeps to the alphabet', async () => {
        const { pat, sam, bus } = await setUp();
        expect((await pat.post(`${bus.path}/invites`, { code: bus.code })).id).toBe(bus.invite.id);
        const other = await busOf(sam);
        await expectRefusal(sam.send('POST', `${other.path}/invites`, { code: bus.code }), 409, 'id_taken');
        await expectRefusal(sam.send('POST', `${other.path}/invites`, { code: 'K7MQ2XW0' }), 400, 'bad_invite_code');
        await expectRefusal(sam.send('DELETE', `${other.path}/invites/${bus.invite.id}`), 404, 'not_found');
    });
});
