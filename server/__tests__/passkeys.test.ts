import { expect, test } from 'vitest';

import { createAuthenticator } from '@/server/__tests__/support/authenticator';
import { clientFor, expectRefusal } from '@/server/__tests__/support/client';
import { addPasskey } from '@/server/__tests__/support/scene';
import { START, startWorld } from '@/server/__tests__/support/world';
import { MINUTE } from '@/server/time';

const ORIGIN = 'https://walk.example.org';
const FINGERPRINT = Array(32).fill('AB').join(':');

async function setUp() {
    const env = {
        PUBLIC_URL: `${ORIGIN}/`,
        APPLE_APP_IDS: 'TEAM123456.org.example.walk',
        ANDROID_PACKAGE: 'org.example.walk',
        ANDROID_CERT_FINGERPRINTS: FINGERPRINT.toLowerCase(),
    };
    const world = await startWorld({ env });
    const pat = await world.person('Pat');
    return {
        world,
        pat,
        key: await addPasskey(pat, ORIGIN),
        challenge: () => world.anyone.post('/auth/passkeys/assert/options'),
        answer: (body) => world.anyone.send('POST', '/auth/passkeys/assert/verify', body),
    };
}

test('a passkey is registered, signs in, is listed, and stops working once removed', async () => {
    const { world, pat, key, challenge, answer } = await setUp();
    const { body } = await answer(key.get(await challenge(), ORIGIN));
    expect(body.isNew).toBe(false);
    expect((await clientFor(world, body.token).get('/account')).id).toBe(pat.id);
    expect(await pat.get('/auth/passkeys')).toEqual({
        passkeys: [{ id: key.passkey.id, createdAt: START, lastUsedAt: START }],
    });

    await pat.post('/auth/passkeys/register/options');
    const { passkeys, passkey_challenges } = await world.dump();
    expect(JSON.stringify([passkeys, passkey_challenges])).not.toContain(pat.email);

    await pat.delete(`/auth/passkeys/${key.passkey.id}`);
    await expectRefusal(answer(key.get(await challenge(), ORIGIN)), 400, 'passkey_failed');
});

test('a repeated, late, foreign or wrongly signed answer fails', async () => {
    const { world, key, challenge, answer } = await setUp();
    const fails = (body) => expectRefusal(answer(body), 400, 'passkey_failed');

    const used = await challenge();
    expect((await answer(key.get(used, ORIGIN))).status).toBe(200);
    await fails(key.get(used, ORIGIN));
    await fails(key.get(await challenge(), ORIGIN, 'https://other.example.org'));

    const fresh = await challenge();
    const forged = key.get(fresh, ORIGIN);
    forged.response.response.signature = createAuthenticator().get(fresh, ORIGIN).response.response.signature;
    await fails(forged);

    const stale = await challenge();
    world.pass(5 * MINUTE);
    await fails(key.get(stale, ORIGIN));
});

test('a challenge registers a passkey only for the user it was given to', async () => {
    const { world, pat } = await setUp();
    const sam = await world.person('Sam');
    const answer = createAuthenticator().create(await pat.post('/auth/passkeys/register/options'), ORIGIN);
    await expectRefusal(sam.send('POST', '/auth/passkeys/register/verify', answer), 400, 'passkey_failed');
});

test('the phone apps are vouched for, and the Android origin is accepted', async () => {
    const { world, key, challenge, answer } = await setUp();
    expect(await world.anyone.get('/.well-known/apple-app-site-association')).toEqual({
        webcredentials: { apps: ['TEAM123456.org.example.walk'] },
        applinks: { details: [{ appIDs: ['TEAM123456.org.example.walk'], components: [{ '/': '/join-bus' }] }] },
    });
    expect(await world.anyone.get('/.well-known/assetlinks.json')).toMatchObject([
        { target: { package_name: 'org.example.walk', sha256_cert_fingerprints: [FINGERPRINT] } },
    ]);
    const origin = `android:apk-key-hash:${Buffer.alloc(32, 0xab).toString('base64url')}`;
    expect((await answer(key.get(await challenge(), ORIGIN, origin))).status).toBe(200);
});
