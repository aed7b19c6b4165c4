import { expect, test } from 'vitest';

import { buildScene } from '@/server/__tests__/support/scene';
import { startWorld } from '@/server/__tests__/support/world';
import { ROUTES } from '@/server/routes';

const OK = 'ok';
const CALLERS = ['signedOut', 'outsider', 'removed', 'member', 'guardian', 'organizer'];

// The child, contact, post and passkey in each path are the guardian's.
const ANYONE = [OK, OK, OK, OK, OK, OK];
const SIGNED_IN = [401, OK, OK, OK, OK, OK];
const MEMBERS = [401, 403, 403, OK, OK, OK];
const OWNER = [401, 403, 403, 403, OK, 403];
const ORGANIZER = [401, 403, 403, 403, 403, OK];

const TABLE = {
    'GET /health': ANYONE,
    'GET /openapi.json': ANYONE,
    'GET /.well-known/apple-app-site-association': ANYONE,
    'GET /.well-known/assetlinks.json': ANYONE,
    'POST /auth/otp/request': ANYONE,
    'POST /auth/otp/verify': [400, 400, 400, 400, 400, 429],
    'POST /auth/signout': SIGNED_IN,
    'POST /auth/passkeys/register/options': SIGNED_IN,
    'POST /auth/passkeys/register/verify': [401, 400, 400, 400, 400, 400],
    'POST /auth/passkeys/assert/options': ANYONE,
    'POST /auth/passkeys/assert/verify': [400, 400, 400, 400, 400, 400],
    'GET /auth/passkeys': SIGNED_IN,
    'DELETE /auth/passkeys/:passkeyId': OWNER,
    'GET /account': SIGNED_IN,
    'PATCH /account': SIGNED_IN,
    'DELETE /account': [401, OK, OK, OK, OK, 409],
    'GET /buses': SIGNED_IN,
    'POST /buses': SIGNED_IN,
    'POST /buses/join': SIGNED_IN,
    'PATCH /buses/:busId': ORGANIZER,
    'DELETE /buses/:busId': [401, 403, 403, 403, 403, 409],
    'POST /buses/:busId/invites': ORGANIZER,
    'GET /buses/:busId/invites': ORGANIZER,
    'DELETE /buses/:busId/invites/:inviteId': ORGANIZER,
    'PATCH /buses/:busId/members/:userId': ORGANIZER,
    'DELETE /buses/:busId/members/:userId': ORGANIZER,
    'GET /buses/:busId/snapshot': MEMBERS,
    'POST /buses/:busId/children': MEMBERS,
    'PATCH /children/:childId': OWNER,
    'DELETE /children/:childId': OWNER,
    'PUT /children/:childId/guardians/:userId': OWNER,
    'DELETE /children/:childId/guardians/:userId': OWNER,
    'POST /buses/:busId/edits': OWNER,
    'POST /buses/:busId/holidays': ORGANIZER,
    'DELETE /buses/:busId/holidays/:holidayId': ORGANIZER,
    'GET /buses/:busId/messages': MEMBERS,
    'POST /buses/:busId/messages': MEMBERS,
    'DELETE /buses/:busId/messages/:messageId': OWNER,
    'POST /buses/:busId/messages/read': MEMBERS,
    'GET /contacts': SIGNED_IN,
    'POST /contacts': SIGNED_IN,
    'PATCH /contacts/:contactId': OWNER,
    'DELETE /contacts/:contactId': OWNER,
    'PUT /contacts/:contactId/shares/:busId': OWNER,
    'DELETE /contacts/:contactId/shares/:busId': OWNER,
    'PUT /push-tokens': SIGNED_IN,
    'DELETE /push-tokens': SIGNED_IN,
    'GET /notifications': SIGNED_IN,
};

test('every route has a row, and is in the OpenAPI document', async () => {
    const { paths } = await (await startWorld()).anyone.get('/openapi.json');
    const documented = Object.entries(paths).flatMap(([path, methods]) =>
        Object.keys(methods).map((method) => `${method.toUpperCase()} ${path.replace(/\{(\w+)\}/g, ':$1')}`),
    );
    expect(Object.keys(TABLE).sort()).toEqual(documented.sort());
    expect(paths['/buses/{busId}/snapshot'].get.responses[200].content['application/json'].schema.required).toContain(
        'routines',
    );
    expect(Object.keys(TABLE).sort()).toEqual(ROUTES.map(({ method, url }) => `${method} ${url}`).sort());
});

test.each(Object.entries(TABLE))('%s', async (route, expected) => {
    const world = await startWorld();
    const scene = await buildScene(world);
    const [method, url] = route.split(' ');
    // The address may ask for five codes, so each caller names its own.
    const bodyFor = (kind) => (url.endsWith('/request') ? { email: `${kind}@example.org` } : scene.bodies[route]);
    const call = async (kind) => {
        const { status } = await scene.callers[kind].send(method, scene.pathOf(url), bodyFor(kind));
        return [kind, status < 300 ? OK : status];
    };
    const rows = CALLERS.map((kind, index) => [kind, expected[index]]);
    const isBarred = ([, outcome]) => outcome === 401 || outcome === 403;

    const before = await world.dump();
    for (const row of rows.filter(isBarred)) expect(await call(row[0])).toEqual(row);
    expect(await world.dump()).toEqual(before);
    for (const row of rows.filter((row) => !isBarred(row))) expect(await call(row[0])).toEqual(row);
});

test('an organizer’s own bus gives no hold on the things of another', async () => {
    const world = await startWorld();
    const { outsider, bodies, pathOf } = await buildScene(world);
    const { id: busId } = await outsider.post('/buses', bodies['POST /buses']);
    const before = await world.dump();
    const nested = ROUTES.filter(
        ({ url }) => url.includes(':busId') && (url.split(':').length > 2 || url.endsWith('edits')),
    );
    expect(nested.length).toBeGreaterThan(5);
    for (const { method, url } of nested) {
        const { status } = await outsider.send(method, pathOf(url, { busId }), bodies[`${method} ${url}`]);
        expect([403, 404], `${method} ${url}`).toContain(status);
    }
    expect(await world.dump()).toEqual(before);
});
