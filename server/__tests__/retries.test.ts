import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { BUS, busOf, expectRefusal, newCode } from '@/server/__tests__/support/client';
import { startWorld } from '@/server/__tests__/support/world';

test.each([
    ['a bus', () => '/buses', BUS],
    ['a child', (bus) => `${bus.path}/children`, { name: 'Mo' }],
    ['a holiday', (bus) => `${bus.path}/holidays`, { startDate: '2027-02-15', label: 'Half term' }],
    ['a contact', () => '/contacts', { name: 'Gran', relation: 'Grandmother', phone: '+12025550143' }],
])('%s sent twice with one request id is made once, and only for that user', async (_what, pathIn, details) => {
    const [pat, sam] = await (await startWorld()).people('Pat', 'Sam');
    const bus = await busOf(pat, [sam]);
    await pat.patch(`${bus.path}/members/${sam.id}`, { role: 'organizer' });
    const body = { ...details, requestId: randomUUID() };

    const [first, second] = await Promise.all([pat.post(pathIn(bus), body), pat.post(pathIn(bus), body)]);
    expect(second).toEqual(first);
    const others = [await sam.post(pathIn(bus), body), await pat.post(pathIn(bus), details)];
    expect(new Set([first, ...others].map(({ id }) => id)).size).toBe(3);
});

test('repeating the request for a bus tells nothing to someone who has left it', async () => {
    const [pat, sam] = await (await startWorld()).people('Pat', 'Sam');
    const body = { ...BUS, requestId: randomUUID() };
    const { id } = await pat.post('/buses', body);
    const code = newCode();
    await pat.post(`/buses/${id}/invites`, { code });
    await sam.post('/buses/join', { code });
    await pat.patch(`/buses/${id}/members/${sam.id}`, { role: 'organizer' });
    await pat.delete(`/buses/${id}/members/${pat.id}`);
    await expectRefusal(pat.send('POST', '/buses', body), 404, 'not_found');
});
