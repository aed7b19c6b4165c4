import { randomUUID } from 'node:crypto';

import fc from 'fast-check';
import { expect, test } from 'vitest';

import { expectRefusal } from '@/server/__tests__/support/client';
import { buildScene } from '@/server/__tests__/support/scene';
import { startWorld } from '@/server/__tests__/support/world';
import { ROUTES } from '@/server/routes';
import { PROBLEM_CODES } from '@/src/domain/problems';

const AWKWARD = [
    ...[undefined, null, '', ' ', '\0', 'a\0b', '\ud800', 'é'.repeat(5000), '__proto__', '{{max}}', "'; --"],
    ...[-1, 0.5, 2 ** 31, 2 ** 53, 1e308, true, [], [null], [[]], {}],
    ...['0000-01-01', '9999-12-31', '2027-13-01', '2024-02-29', randomUUID()],
];
const junk = fc.oneof(fc.constantFrom(...AWKWARD), fc.jsonValue({ maxDepth: 2 }), fc.string({ unit: 'binary' }));

/** Every copy of a valid body with one value, at any depth, replaced. */
function spoiled(body, value) {
    if (typeof body !== 'object' || body === null) return [value];
    const put = (key, inner) => (Array.isArray(body) ? body.with(key, inner) : { ...body, [key]: inner });
    return [value, ...Object.keys(body).flatMap((key) => spoiled(body[key], value).map((inner) => put(key, inner)))];
}

function expectCleanAnswer({ status, body, text }, sent) {
    expect(status, `${JSON.stringify(sent)?.slice(0, 300)} got ${text}`).toBeLessThan(500);
    if (status < 400) return;
    expect(PROBLEM_CODES).toContain(body.error);
    expect(body.message).toMatch(/\w\.$/);
    expect(body.message).not.toContain('{{');
}

async function setUp() {
    const world = await startWorld();
    const scene = await buildScene(world);
    await scene.organizer.patch(`${scene.bus.path}/members/${scene.guardian.id}`, { role: 'organizer' });
    return { world, ...scene };
}

test.each(ROUTES.filter(({ body }) => body).map(({ method, url }) => [method, url]))(
    '%s %s answers spoiled bodies without a 500',
    async (method, url) => {
        const { world, guardian, bodies, pathOf } = await setUp();
        const valid = bodies[`${method} ${url}`];
        expect(valid).toBeDefined();
        for (const value of [...AWKWARD, ...fc.sample(junk, { seed: 2027, numRuns: 25 })]) {
            // Keeps the limits, and the memory of edit ids, from answering in the route's place.
            world.pass(3_600_000);
            for (const body of spoiled(valid, value)) {
                const sent = valid.id && body?.id === valid.id ? { ...body, id: randomUUID() } : body;
                expectCleanAnswer(await guardian.send(method, pathOf(url), sent), sent);
            }
        }
    },
);

test('every route refuses bytes that are not JSON, and changes nothing', async () => {
    const { world, guardian, pathOf } = await setUp();
    const texts = ['{', '{"__proto__":{"a":1}}', '{"a":1}}', '['.repeat(60_000)].map((text) => Buffer.from(text));
    const noise = fc.sample(fc.uint8Array({ minLength: 8 }), { seed: 2027, numRuns: 4 });
    const before = await world.dump();
    for (const { method, url } of ROUTES.filter(({ method }) => method !== 'GET')) {
        for (const bytes of [...texts, ...noise]) {
            await expectRefusal(guardian.send(method, pathOf(url), bytes), 400, 'bad_input');
        }
        const form = { 'content-type': 'application/x-www-form-urlencoded' };
        await expectRefusal(guardian.send(method, pathOf(url), Buffer.from('a=1'), form), 400, 'bad_input');
    }
    expect(await world.dump()).toEqual(before);
});

test('spoiled paths and queries get a 4xx', async () => {
    const { guardian, bodies, pathOf, bus } = await setUp();
    for (const { method, url } of ROUTES) {
        for (const name of url.match(/(?<=:)\w+/g) ?? []) {
            for (const value of ['x', '%00', '%zz', 'a'.repeat(300), randomUUID()]) {
                const reply = await guardian.send(method, pathOf(url, { [name]: value }), bodies[`${method} ${url}`]);
                expectCleanAnswer(reply, [method, url, value]);
                expect([400, 404], `${method} ${url} ${value}`).toContain(reply.status);
            }
        }
    }
    for (const query of ['snapshot?from=%00', 'snapshot?from=a&from=b', 'snapshot?wait=-1', 'messages?before=%00']) {
        expect((await guardian.send('GET', `${bus.path}/${query}`)).status).toBe(400);
    }
    await expectRefusal(guardian.send('GET', '/no/such/route'), 404, 'not_found');
});

test.each([undefined, 'application/json', 'application/x-www-form-urlencoded', 'text/plain'])(
    'a write with no body works with the content type %s',
    async (type) => {
        const { guardian, bus, contact } = await setUp();
        const send = (method, path) => guardian.send(method, path, undefined, type && { 'content-type': type });
        const share = `/contacts/${contact.id}/shares/${bus.id}`;
        expect((await send('POST', `${bus.path}/messages/read`)).status).toBe(204);
        expect((await send('DELETE', share)).status).toBe(200);
        expect((await send('PUT', share)).status).toBe(200);
    },
);
