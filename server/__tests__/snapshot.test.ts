import { expect, test } from 'vitest';

import { busOf, clientFor, expectRefusal, onDate, weekly, woken } from '@/server/__tests__/support/client';
import { startWorld } from '@/server/__tests__/support/world';
import { DAY } from '@/server/time';

async function setUp(options = {}) {
    const world = await startWorld(options);
    const [pat, sam] = await world.people('Pat', 'Sam');
    const bus = await busOf(pat, [sam]);
    const fetchAs = (reader, headers = {}, query = '') =>
        reader.send('GET', `${bus.path}/snapshot${query}`, undefined, headers);
    const etag = async () => (await fetchAs(pat)).headers.get('etag');
    return { world, pat, sam, bus, fetchAs, etag, mo: await bus.addChild(pat) };
}

test('it is the same for every member, holds no address, and is compressed for those who accept it', async () => {
    const { pat, sam, fetchAs } = await setUp();
    const packed = await fetchAs(pat, { 'accept-encoding': 'br, gzip;q=0.5' });
    const plain = await fetchAs(sam, { 'accept-encoding': 'gzip;q=0, identity' });
    expect([packed, plain].map(({ headers }) => headers.get('content-encoding'))).toEqual(['gzip', null]);
    expect(packed.text).toBe(plain.text);
    expect(plain.text).not.toContain('@');
});

test('it reaches 35 days back, or further with `from`', async () => {
    const { pat, bus, mo, fetchAs } = await setUp();
    await bus.set(pat, mo, 'riding', weekly([1], '2026-09-01', '2026-12-06'));
    await bus.set(pat, mo, 'sick', onDate('2026-12-04'));
    await bus.set(pat, mo, 'sick', onDate('2026-12-07'));
    const usual = await bus.snapshot();
    expect(usual).toMatchObject({ from: '2026-12-07', routines: [], dayStatuses: [{ date: '2026-12-07' }] });
    expect((await fetchAs(pat, {}, '?from=2027-01-01')).body).toEqual(usual);
    expect((await fetchAs(pat, {}, '?from=2026-12-01')).body).toMatchObject({ routines: [{}], dayStatuses: [{}, {}] });
    await expectRefusal(fetchAs(pat, {}, '?from=2020-01-01'), 400, 'date_too_far', { field: 'from' });
    await expectRefusal(fetchAs(pat, {}, '?wait=soon'), 400, 'bad_input', { field: 'wait' });
});

test('its tag changes with all that members can see, and with nothing else', async () => {
    const { world, pat, sam, bus, mo, fetchAs, etag } = await setUp();
    const contact = await sam.post('/contacts', { name: 'Jo', relation: 'Aunt', phone: '+12025550143' });
    const { id: postId } = await sam.post(`${bus.path}/messages`, { body: 'Hello' });
    const statusAfter = async (action) => {
        const held = await etag();
        await action();
        return (await fetchAs(pat, { 'if-none-match': `"other", W/${held}` })).status;
    };

    for (const action of [
        () => sam.patch(`/contacts/${contact.id}`, { name: 'Joan' }),
        () => sam.patch('/account', { appearance: 'dark' }),
        () => pat.post(`${bus.path}/messages/read`),
        () => world.tick(),
    ]) {
        expect(await statusAfter(action), String(action)).toBe(304);
    }
    for (const action of [
        () => sam.patch('/account', { displayName: 'Samuel' }),
        () => sam.post(`${bus.path}/messages`, { body: 'Again' }),
        () => sam.delete(`${bus.path}/messages/${postId}`),
        () => sam.put(`/contacts/${contact.id}/shares/${bus.id}`),
        () => sam.patch(`/contacts/${contact.id}`, { name: 'Jo' }),
        () => sam.post('/contacts', { name: 'First', relation: 'Uncle', phone: '+12025550188', position: 0 }),
        () => sam.delete(`/contacts/${contact.id}`),
        () => pat.patch(bus.path, { name: 'Oak Street' }),
        () => pat.patch(`/children/${mo.id}`, { name: 'Moe' }),
        () => pat.delete(`/children/${mo.id}`),
        () => world.pass(DAY),
    ]) {
        expect(await statusAfter(action), String(action)).toBe(200);
    }
});

test('a held request ends in 304 when nothing changes, and a stale tag is not held', async () => {
    const { pat, bus, fetchAs, etag } = await setUp();
    const { status, headers } = await (await bus.hold(pat, 0.05)).reply;
    expect([status, headers.get('etag')]).toEqual([304, await etag()]);
    expect((await fetchAs(pat, { 'if-none-match': '"old"' }, '?wait=999')).status).toBe(200);
});

test('a held request is answered by the change itself', async () => {
    const { world, pat, sam, bus, mo } = await setUp();
    const { reply } = await world.hold(bus, sam);
    await bus.set(pat, mo, 'sick', onDate('2027-01-12'));
    expect((await woken(reply)).body.dayStatuses).toMatchObject([{ status: 'sick' }]);
});

test('a reader who was let in a moment ago is refused straight after signing out, or stepping down', async () => {
    const { pat, sam, bus, fetchAs } = await setUp();
    await pat.patch(`${bus.path}/members/${sam.id}`, { role: 'organizer' });
    await sam.get(`${bus.path}/invites`);
    await pat.patch(`${bus.path}/members/${sam.id}`, { role: 'member' });
    await expectRefusal(sam.send('GET', `${bus.path}/invites`), 403, 'not_organizer');
    await bus.snapshot(sam);
    await sam.post('/auth/signout');
    await expectRefusal(fetchAs(sam), 401, 'signed_out');
});

test('a removal by another process on the same database ends a held request', async () => {
    const { world, pat, sam, bus } = await setUp({ onDisk: true });
    const { reply } = await world.hold(bus, sam);
    await clientFor(await startWorld({ database: world.database }), pat.token).delete(`${bus.path}/members/${sam.id}`);
    await expectRefusal(woken(reply), 403, 'not_member');
});

test('access is checked again before a held reply is sent', async () => {
    const { world, pat, sam, bus } = await setUp();
    const signedOut = await world.person('Sam');
    const first = await world.hold(bus, signedOut);
    await signedOut.post('/auth/signout');
    await bus.share(pat, '+12025550143');
    await expectRefusal(first.reply, 401, 'signed_out');

    const second = await world.hold(bus, sam);
    await pat.delete(`${bus.path}/members/${sam.id}`);
    await expectRefusal(second.reply, 403, 'not_member');

    const third = await world.hold(bus, pat);
    await pat.delete(bus.path);
    await expectRefusal(third.reply, 404, 'not_found');
});
