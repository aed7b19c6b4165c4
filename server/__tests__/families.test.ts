import { describe, expect, test } from 'vitest';

import { busOf, expectRefusal, onDate, signIn, weekly } from '@/server/__tests__/support/client';
import { buildScene } from '@/server/__tests__/support/scene';
import { startWorld } from '@/server/__tests__/support/world';

async function setUp() {
    const world = await startWorld();
    const [pat, sam, kim] = await world.people('Pat', 'Sam', 'Kim');
    const bus = await busOf(pat, [sam, kim]);
    const mo = await bus.addChild(sam);
    return { world, pat, sam, kim, bus, mo, link: (person) => `/children/${mo.id}/guardians/${person.id}` };
}

describe('children', () => {
    test('names are counted as people see them, and stored as NFC text', async () => {
        const { sam, bus, mo } = await setUp();
        const rename = (name) => sam.send('PATCH', `/children/${mo.id}`, { name });
        expect((await rename('aaaaaaaaaaaaaaaaaaa👨‍👩‍👧')).status).toBe(200);
        expect((await rename('Zoe\u0308')).body.name).toBe('Zoë');
        expect((await rename('<b>Mo</b> {{x}}')).body.name).toBe('<b>Mo</b> {{x}}');
        await expectRefusal(rename('a'.repeat(21)), 400, 'too_long', { field: 'name', max: 20 });
        await expectRefusal(rename('   '), 400, 'required', { field: 'name' });
        expect((await bus.snapshot()).children[0].name).toBe('<b>Mo</b> {{x}}');
    });

    test('a link needs a member, and is undone only by the linked person or its maker', async () => {
        const { world, pat, sam, kim, bus, link } = await setUp();
        await expectRefusal(sam.send('PUT', link(await world.person('Otto'))), 404, 'not_found');
        await sam.put(link(kim));
        await sam.put(link(kim));
        expect((await kim.put(link(pat))).linkedBy).toEqual({ [kim.id]: sam.id, [pat.id]: kim.id });

        await expectRefusal(kim.send('DELETE', link(sam)), 403, 'not_yours');
        await expectRefusal(sam.send('DELETE', link(pat)), 403, 'not_yours');
        await pat.delete(link(pat));
        await sam.delete(link(kim));
        expect((await bus.snapshot()).children[0].guardianIds).toEqual([sam.id]);
        expect((await bus.messages()).slice(2).map(({ data }) => data.type)).toEqual([
            ...['guardian_linked', 'guardian_linked', 'guardian_unlinked', 'guardian_unlinked'],
        ]);
    });

    test('a child stays, with its plans, until the last guardian has removed it', async () => {
        const { sam, kim, bus, mo, link } = await setUp();
        await sam.put(link(kim));
        await bus.set(sam, mo, 'riding', onDate('2027-01-12'));
        await sam.delete(`/children/${mo.id}`);
        expect(await bus.statusOf(mo, '2027-01-12')).toBe('riding');
        await kim.delete(`/children/${mo.id}`);
        expect(await bus.snapshot()).toMatchObject({ children: [], dayStatuses: [] });
        await expectRefusal(bus.trySet(kim, mo, 'sick', onDate('2027-01-12')), 403, 'not_guardian');
    });
});

describe('members', () => {
    test('removal takes their own children, shares and name, keeps their posts, and revokes the codes', async () => {
        const { pat, sam, kim, bus, mo, link } = await setUp();
        await bus.addChild(sam, 'Ada');
        await sam.put(link(kim));
        await bus.set(sam, mo, 'riding', weekly([2], '2027-01-11'));
        await bus.set(sam, mo, 'sick', onDate('2027-01-13'));
        await bus.share(sam, '+12025550143');
        await sam.post(`${bus.path}/messages`, { body: 'Hello' });

        await pat.delete(`${bus.path}/members/${sam.id}`);
        const snapshot = await bus.snapshot();
        expect(snapshot).toMatchObject({
            children: [{ id: mo.id, guardianIds: [kim.id] }],
            routines: [{ status: 'riding', updatedBy: null }],
            dayStatuses: [{ status: 'sick', updatedBy: null }],
            contacts: [],
        });
        expect(JSON.stringify(snapshot)).not.toContain(sam.id);
        expect((await bus.messages()).slice(-2)).toMatchObject([
            { body: 'Hello', authorId: null },
            { kind: 'system', authorId: pat.id, data: { type: 'removed', userId: sam.id } },
        ]);
        await expectRefusal(sam.send('POST', '/buses/join', { code: bus.code }), 410, 'revoked');
        expect(await sam.get('/notifications')).toEqual({ notifications: [] });

        // The routine that they left behind can still be ended.
        await bus.set(kim, mo, 'not_riding', weekly([2], '2027-01-18'));
        expect(await bus.statusOf(mo, '2027-01-12')).toBe('riding');
    });

    test('the last organizer must promote someone before leaving, stepping down or deleting the account', async () => {
        const { world, pat, sam, kim, bus } = await setUp();
        const own = `${bus.path}/members/${pat.id}`;
        await busOf(pat);
        const before = await world.dump();
        await expectRefusal(pat.send('DELETE', own), 409, 'last_organizer');
        await expectRefusal(pat.send('PATCH', own, { role: 'member' }), 409, 'last_organizer');
        await expectRefusal(pat.send('DELETE', '/account'), 409, 'last_organizer');
        expect(await world.dump()).toEqual(before);

        await pat.patch(`${bus.path}/members/${sam.id}`, { role: 'organizer' });
        await pat.delete(own);
        expect((await bus.messages(sam)).at(-1)).toMatchObject({ authorId: null, data: { type: 'left' } });
        await kim.delete(`${bus.path}/members/${kim.id}`);
        await sam.delete(`${bus.path}/members/${sam.id}`);
        expect(JSON.stringify(await world.dump())).not.toContain(bus.id);
    });
});

describe('an account', () => {
    test('is patched field by field', async () => {
        const { pat } = await setUp();
        await pat.patch('/account', { locale: 'es-MX', notifications: { changes: false } });
        await pat.patch('/account', { appearance: 'dark', notifications: { messages: false } });
        await expectRefusal(pat.send('PATCH', '/account', { locale: 'tlh' }), 400, 'bad_locale', { field: 'locale' });
        expect(await pat.patch('/account', {})).toMatchObject({
            displayName: 'Pat',
            locale: 'es',
            appearance: 'dark',
            notifications: { messages: false, changes: false, oneRider: true },
        });
    });

    test('once deleted, has its name, address, numbers and devices in no table', async () => {
        const world = await startWorld();
        const { guardian, partner, bus, child } = await buildScene(world);
        const alone = await busOf(guardian, [], { name: 'Solitary Lane' });
        await bus.addChild(guardian, 'Onlychild');
        await alone.share(guardian, '+442079460958', 'Grandpa Wilbur');
        await world.anyone.post('/auth/otp/request', { email: guardian.email });
        await world.tick();
        const traces = /Gwendolyn|2025550143|2079460958|Wilbur|Onlychild|Solitary|device-1/i;
        expect(JSON.stringify(await world.dump())).toMatch(traces);

        await guardian.delete('/account');
        // Entries and counted tries keep the bare id, which now leads to nobody.
        const { messages, attempts, ...tables } = await world.dump();
        expect(JSON.stringify([messages, attempts, tables])).not.toMatch(traces);
        expect(JSON.stringify([messages.map(({ authorId }) => authorId), tables])).not.toContain(guardian.id);
        expect(tables).toMatchObject({ passkeys: [], sign_in_codes: [] });
        expect((await bus.snapshot()).children).toMatchObject([{ id: child.id, guardianIds: [partner.id] }]);
        await expectRefusal(guardian.send('GET', '/account'), 401, 'signed_out');
        expect((await signIn(world, guardian.email)).isNew).toBe(true);
    });
});
