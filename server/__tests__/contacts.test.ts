import { expect, test } from 'vitest';

import { busOf, expectRefusal } from '@/server/__tests__/support/client';
import { startWorld } from '@/server/__tests__/support/world';

const TYPED_NUMBERS = [
    ['(202) 555-0143', 'US', '+12025550143'],
    ['1-202-555-0143', 'US', '+12025550143'],
    ['\u2068+1 202 555 0143\u2069', 'US', '+12025550143'],
    ['\u202d+1 (202) 555\u20110143\u202c', 'GB', '+12025550143'],
    ['tel:+1-202-555-0143', 'US', '+12025550143'],
    ['06 39 98 12 34', 'FR', '+33639981234'],
    ['+33 06 39 98 12 34', 'FR', '+33639981234'],
    ['+44 (0)20 7946 0958', 'US', '+442079460958'],
    ['07700 900123', 'GB', '+447700900123'],
    ['0044 20 7946 0958', 'DE', '+442079460958'],
    ['02 1234 5678', 'IT', '+390212345678'],
    ['+١٢٠٢٥٥٥٠١٤٣', 'EG', '+12025550143'],
    ['＋１ ２０２ ５５５ ０１４３', 'DE', '+12025550143'],
    ['+१ २०२ ५५५ ०१४३', 'IN', '+12025550143'],
    ['011 15 2345 6789', 'AR', '+5491123456789'],
    ['+52 1 222 123 4567', 'MX', '+522221234567'],
    ['+1 202 555 0143 ext. 27', 'US', '+12025550143', '27'],
];

const REFUSED_NUMBERS = [
    ['911', 'US', 'phone_short_code', 'phone'],
    ['555 0143', 'US', 'phone_too_short', 'phone'],
    ['202 555 0143 / 202 555 0188', 'US', 'phone_two_numbers', 'phone'],
    ['202 555 0143', undefined, 'phone_needs_country', 'phone'],
    ['202 555 0143', 'XX', 'bad_region', 'region'],
];

async function setUp() {
    const world = await startWorld();
    const [pat, sam] = await world.people('Pat', 'Sam');
    const add = (name, more = {}) => sam.post('/contacts', { name, relation: 'Aunt', phone: '+12025550143', ...more });
    return { pat, sam, add, bus: await busOf(pat, [sam]) };
}

test('numbers are taken as people type them, when adding and when editing', async () => {
    const { sam, add } = await setUp();
    const edited = await add('Edited');
    for (const [typed, region, phone, extension = null] of TYPED_NUMBERS) {
        const number = { phone: typed, region };
        expect(await add('Jo', number), typed).toMatchObject({ phone, extension });
        expect(await sam.patch(`/contacts/${edited.id}`, number), typed).toMatchObject({ phone, extension });
    }
});

test('a refused number names its cause, is not echoed, and changes nothing', async () => {
    const { sam, add } = await setUp();
    const contact = await add('Jo');
    for (const [phone, region, error, field] of REFUSED_NUMBERS) {
        const body = { name: 'Other', relation: 'Uncle', phone, region };
        await expectRefusal(sam.send('POST', '/contacts', body), 400, error, { field });
        const reply = await expectRefusal(sam.send('PATCH', `/contacts/${contact.id}`, body), 400, error, { field });
        expect(reply.text).not.toContain('555');
    }
    expect(await sam.get('/contacts')).toEqual({ contacts: [contact] });
});

test('of two contacts, another member sees exactly the shared one, and its edits', async () => {
    const { sam, add, bus } = await setUp();
    await add('Private', { phone: '+12025550188' });
    const { id } = await add('Jo', { phone: '+1 202 555 0143 ext. 27' });
    expect((await sam.put(`/contacts/${id}/shares/${bus.id}`)).sharedBusIds).toEqual([bus.id]);
    await sam.patch(`/contacts/${id}`, { name: 'Joan', region: 'FR' });
    expect((await bus.snapshot()).contacts).toEqual([
        { id, ownerId: sam.id, name: 'Joan', relation: 'Aunt', phone: '+12025550143', extension: '27', position: 1 },
    ]);
    expect((await sam.delete(`/contacts/${id}/shares/${bus.id}`)).sharedBusIds).toEqual([]);
    expect((await bus.snapshot()).contacts).toEqual([]);
});

test('the owner’s order has no gaps, and members see it', async () => {
    const { sam, add, bus } = await setUp();
    const order = ({ contacts }) => contacts.map(({ name, position }) => `${position}${name}`).join(' ');
    const [a, b, c] = [await add('A'), await add('B', { position: 99 }), await add('C', { position: 0 })];
    expect(order(await sam.get('/contacts'))).toBe('0C 1A 2B');
    for (const { id } of [a, b, c]) await sam.put(`/contacts/${id}/shares/${bus.id}`);
    expect((await sam.patch(`/contacts/${c.id}`, { position: 1 })).position).toBe(1);
    expect(order(await bus.snapshot())).toBe('0A 1C 2B');
    await sam.delete(`/contacts/${a.id}`);
    expect(order(await bus.snapshot())).toBe('0C 1B');
});
