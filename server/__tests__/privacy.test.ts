import fc from 'fast-check';
import { expect, test } from 'vitest';

import { busOf, newCode } from '@/server/__tests__/support/client';
import { startWorld } from '@/server/__tests__/support/world';
import { ROUTES } from '@/server/routes';
import { HOUR } from '@/server/time';

const NUMBER = /202555\d{4}/g;
const ACTIONS = [
    ...['share', 'share', 'share', 'share', 'unshare', 'join', 'join', 'join'],
    ...['leave', 'remove', 'renumber', 'deleteContact', 'deleteAccount'],
];
const step = fc.record({
    action: fc.constantFrom(...ACTIONS),
    user: fc.nat(2),
    bus: fc.nat(1),
    contact: fc.nat(1),
});
const scripts = fc.sample(fc.array(step, { minLength: 40, maxLength: 40 }), { seed: 2027, numRuns: 5 });

// The API's own description is the same for everyone, and large.
const GET_ROUTES = ROUTES.filter(({ method, url }) => method === 'GET' && url !== '/openapi.json');

test.each(scripts.map((script, run) => [run, script]))(
    'after every step, each user can get exactly the numbers that the rules allow (run %i)',
    async (_, script) => {
        const world = await startWorld();
        let serial = 1000;
        const newNumber = () => `202555${serial++}`;

        // The model: who is in which bus, and which number is shared where.
        async function newContact(client) {
            const number = newNumber();
            const { id } = await client.post('/contacts', {
                name: 'Jo',
                relation: 'Aunt',
                phone: number,
                region: 'US',
            });
            return { id, number, sharedTo: new Set() };
        }
        async function newUser() {
            const client = await world.person(`User${serial}`);
            return { client, buses: new Set(), contacts: [await newContact(client), await newContact(client)] };
        }
        const users = [await newUser(), await newUser(), await newUser()];
        const organizers = [await newUser(), await newUser()];
        const buses = await Promise.all(organizers.map(({ client }) => busOf(client, [users[0].client])));
        for (const [index, bus] of buses.entries()) {
            const { client, contacts } = organizers[index];
            for (const member of [organizers[index], users[0]]) member.buses.add(bus);
            await client.put(`/contacts/${contacts[0].id}/shares/${bus.id}`);
            contacts[0].sharedTo.add(bus);
        }

        async function perform(move) {
            const [user, bus, organizer] = [users[move.user], buses[move.bus], organizers[move.bus].client];
            const { client, contacts } = user;
            const contact = contacts[move.contact];
            const sharePath = `/contacts/${contact.id}/shares/${bus.id}`;
            const depart = async (actor) => {
                await actor.send('DELETE', `${bus.path}/members/${client.id}`);
                user.buses.delete(bus);
                for (const { sharedTo } of contacts) sharedTo.delete(bus);
            };
            const actions = {
                async share() {
                    await client.send('PUT', sharePath);
                    if (user.buses.has(bus)) contact.sharedTo.add(bus);
                },
                async unshare() {
                    await client.send('DELETE', sharePath);
                    contact.sharedTo.delete(bus);
                },
                async join() {
                    const code = newCode();
                    await organizer.post(`${bus.path}/invites`, { code });
                    await client.post('/buses/join', { code });
                    user.buses.add(bus);
                },
                leave: () => depart(client),
                remove: () => depart(organizer),
                async renumber() {
                    contact.number = newNumber();
                    await client.patch(`/contacts/${contact.id}`, { phone: `+1${contact.number}` });
                },
                async deleteContact() {
                    await client.delete(`/contacts/${contact.id}`);
                    contacts[move.contact] = await newContact(client);
                },
                async deleteAccount() {
                    await client.delete('/account');
                    users[move.user] = await newUser();
                },
            };
            await actions[move.action]();
        }

        function allowed(user, url, bus) {
            if (url === '/contacts') return user.contacts;
            if (!url.endsWith('/snapshot') || !user.buses.has(bus)) return [];
            return [...users, ...organizers].flatMap(({ contacts }) =>
                contacts.filter(({ sharedTo }) => sharedTo.has(bus)),
            );
        }

        async function check(user, move) {
            for (const { url } of GET_ROUTES) {
                for (const bus of url.includes(':busId') ? buses : [undefined]) {
                    const { status, text, headers } = await user.client.send('GET', url.replace(':busId', bus?.id));
                    const expected = allowed(user, url, bus).map(({ number }) => number);
                    expect([...(text.match(NUMBER) ?? [])].sort(), `${url} after ${move.action}`).toEqual(
                        expected.sort(),
                    );
                    expect([200, 403]).toContain(status);
                    expect(headers.get('cache-control')).toBe('private, no-store');
                }
            }
        }

        for (const move of script) {
            world.pass(HOUR);
            await perform(move);
            await Promise.all([...users, ...organizers].map((user) => check(user, move)));
        }
        expect(world.lines.join('\n')).not.toMatch(NUMBER);
    },
);

test('a database error that quotes a number keeps it out of the log and the reply', async () => {
    const world = await startWorld();
    const pat = await world.person('Pat');
    world.server.context.store.write = async () => {
        throw Object.assign(new Error('bad value\n    at +12025550143'), { code: '22P02', detail: '+12025550143' });
    };
    const reply = await pat.send('POST', '/contacts', { name: 'Jo', relation: 'Aunt', phone: '+12025550143' });
    expect(reply.status).toBe(500);
    expect(world.lines.at(-1)).toContain('POST /contacts failed: Error 22P02');
    expect(reply.text + world.lines.join('\n')).not.toMatch(NUMBER);
});
