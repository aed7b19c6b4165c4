import { expect, test } from 'vitest';

import { between, BUS, busOf, expectRefusal, newCode } from '@/server/__tests__/support/client';
import { startWorld } from '@/server/__tests__/support/world';
import { DAY, HOUR, MINUTE } from '@/server/time';

async function setUp() {
    const world = await startWorld();
    const [pat, sam] = await world.people('Pat', 'Sam');
    return { world, pat, sam, bus: await busOf(pat) };
}

async function times<Result>(count: number, action: (index: number) => Promise<Result>): Promise<Result[]> {
    const results = [];
    for (let index = 0; index < count; index++) results.push(await action(index));
    return results;
}

test('200 members a bus, also when the last ones come at once', async () => {
    const { world, bus } = await setUp();
    const join = (person) => person.send('POST', '/buses/join', { code: bus.code });
    const people = await times(204, (index) => world.person(`Parent${index}`));
    for (const person of people.slice(10)) await join(person);
    const refused = (await Promise.all(people.slice(0, 10).map(join))).filter(({ status }) => status !== 200);
    expect(refused).toHaveLength(5);
    await expectRefusal(refused[0], 409, 'too_many_members', { max: 200 });
    expect((await bus.snapshot()).members).toHaveLength(200);
});

test('200 children a bus, and one edit can cover them all for 90 days', async () => {
    const { pat, bus } = await setUp();
    const children = await times(200, () => bus.addChild(pat));
    await expectRefusal(pat.send('POST', `${bus.path}/children`, { name: 'Mo' }), 409, 'too_many_children', {
        max: 200,
    });
    const everyone = { childIds: children.map(({ id }) => id), legs: ['AM', 'PM'] };
    await bus.set(pat, children[0], 'riding', between('2027-01-11', '2027-04-10'), everyone);
    expect((await bus.snapshot()).dayStatuses).toHaveLength(200 * 2 * 65);
});

test('50 buses a user, created or joined', async () => {
    const { sam, bus } = await setUp();
    await times(50, () => sam.post('/buses', BUS));
    await expectRefusal(sam.send('POST', '/buses', BUS), 409, 'too_many_buses', { max: 50 });
    await expectRefusal(sam.send('POST', '/buses/join', { code: bus.code }), 409, 'too_many_buses');
    expect((await sam.get('/buses')).buses).toHaveLength(50);
});

test('20 contacts a user', async () => {
    const { pat } = await setUp();
    const contact = { name: 'Jo', relation: 'Aunt', phone: '+12025550143' };
    await times(20, () => pat.post('/contacts', contact));
    await expectRefusal(pat.send('POST', '/contacts', contact), 409, 'too_many_contacts', { max: 20 });
});

test('20 invite codes a user an hour', async () => {
    const { world, pat, bus } = await setUp();
    const invite = () => pat.send('POST', `${bus.path}/invites`, { code: newCode() });
    expect((await times(19, invite)).at(-1).status).toBe(200);
    await expectRefusal(invite(), 429, 'too_many_requests');
    world.pass(HOUR);
    expect((await invite()).status).toBe(200);
});

test('600 writes a user a minute, with reads and other users unharmed', async () => {
    const { world, pat, sam } = await setUp();
    await times(600, () => sam.patch('/account', {}));
    const refused = await expectRefusal(sam.send('PATCH', '/account', {}), 429, 'too_many_requests');
    expect(refused.headers.get('retry-after')).toBe('60');
    await sam.get('/account');
    await pat.patch('/account', {});
    world.pass(MINUTE);
    await sam.patch('/account', {});
});

test('64 kB a request', async () => {
    const { pat } = await setUp();
    await pat.patch('/account', { padding: 'x'.repeat(63 * 1024) });
    await expectRefusal(pat.send('PATCH', '/account', { padding: 'x'.repeat(64 * 1024) }), 413, 'too_large');
});

test('holidays within three years, and forwards', async () => {
    const { pat, bus } = await setUp();
    const add = (startDate, endDate) =>
        pat.send('POST', `${bus.path}/holidays`, { startDate, endDate, label: 'Break' });
    expect((await add('2030-01-01', '2030-01-11')).status).toBe(200);
    await expectRefusal(add('2030-01-01', '2030-01-12'), 400, 'date_too_far', { field: 'endDate', max: 3 });
    await expectRefusal(add('2027-02-02', '2027-02-01'), 400, 'range_backwards');
});

test('expired codes, challenges, counts, notifications and sign-ins are pruned, and live ones are not', async () => {
    const { world, pat, sam, bus } = await setUp();
    await sam.post('/buses/join', { code: bus.code });
    await bus.set(pat, await bus.addChild(pat), 'riding', between('2027-01-11', '2027-01-11'));
    await world.anyone.post('/auth/otp/request', { email: 'new@example.org' });
    await world.anyone.post('/auth/passkeys/assert/options');
    async function filledAfter(ms) {
        world.pass(ms);
        await world.tick();
        const tables = await world.dump();
        return prunable.filter((name) => tables[name].length > 0);
    }
    const prunable = ['sign_in_codes', 'passkey_challenges', 'attempts', 'warnings', 'notifications', 'sessions'];
    expect(await filledAfter(MINUTE)).toEqual(prunable);
    expect(await filledAfter(DAY)).toEqual(['warnings', 'notifications', 'sessions']);
    expect(await filledAfter(7 * DAY)).toEqual(['sessions']);
    expect(await filledAfter(22 * DAY)).toEqual([]);
});
