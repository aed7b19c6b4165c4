import { describe, expect, test } from 'vitest';

import { clientFor, expectRefusal, signIn } from '@/server/__tests__/support/client';
import { startMailServer } from '@/server/__tests__/support/smtp';
import { startWorld } from '@/server/__tests__/support/world';
import { DAY, MINUTE } from '@/server/time';

const EMAIL = 'pat@example.org';

async function setUp(options = {}) {
    const world = await startWorld(options);
    const request = (email = EMAIL, headers = {}) => world.anyone.send('POST', '/auth/otp/request', { email }, headers);
    return {
        world,
        request,
        newCode: async (email = EMAIL) => (await request(email), world.lines.at(-1).slice(-6)),
        verify: (code, more = {}) => world.anyone.send('POST', '/auth/otp/verify', { email: EMAIL, code, ...more }),
    };
}

const otherThan = (code: string) => (code === '000000' ? '000001' : '000000');

describe('e-mail codes', () => {
    test('are printed for the address in lower case, and make an account once', async () => {
        const { world, request, verify } = await setUp();
        const unknown = await request(' Pat@Example.org ');
        expect(world.lines.at(-1)).toMatch(/^Sign-in code for pat@example\.org: \d{6}$/);

        const { body } = await verify(world.lines.at(-1).slice(-6), { locale: 'pt-BR' });
        expect(body).toMatchObject({ isNew: true, user: { email: EMAIL, displayName: null, locale: 'pt' } });
        expect(Buffer.from(body.token, 'base64url')).toHaveLength(32);
        expect(await clientFor(world, body.token).get('/account')).toEqual(body.user);
        expect(JSON.stringify(await world.dump())).not.toContain(body.token);

        expect(unknown.body).toEqual({ delivery: 'console' });
        expect((await request()).text).toBe(unknown.text);
        expect(await signIn(world, EMAIL)).toMatchObject({ isNew: false, id: body.user.id });
    });

    test.each([
        ['spaces', (code) => ` ${code.slice(0, 3)} ${code.slice(3)} `],
        ['Arabic digits', (code) => code.replace(/\d/g, (digit) => '٠١٢٣٤٥٦٧٨٩'[digit])],
    ])('can be typed with %s, on a device whose language is not offered', async (_, retype) => {
        const { newCode, verify } = await setUp();
        expect((await verify(retype(await newCode()), { locale: 'tlh' })).body.user.locale).toBe('en');
    });

    test('work once, for ten minutes, and only the latest one', async () => {
        const { world, newCode, verify } = await setUp();
        const first = await newCode();
        const second = await newCode();
        if (first !== second) await expectRefusal(verify(first), 400, 'wrong_code', { field: 'code' });
        world.pass(10 * MINUTE - 1);
        const twice = await Promise.all([verify(second), verify(second)]);
        expect(twice.map(({ status }) => status).sort()).toEqual([200, 400]);

        const late = await newCode();
        world.pass(10 * MINUTE);
        await expectRefusal(verify(late), 400, 'expired_code');
    });

    test('five wrong tries lock the address for 15 minutes, across new codes and restarts', async () => {
        const { world, newCode, verify } = await setUp({ onDisk: true });
        let code = await newCode();
        for (let tries = 0; tries < 4; tries++) await expectRefusal(verify(otherThan(code)), 400, 'wrong_code');
        world.pass(20 * MINUTE);
        code = await newCode();
        await expectRefusal(verify(otherThan(code)), 400, 'wrong_code');
        await world.restart();
        expect((await expectRefusal(verify(code), 429, 'locked')).headers.get('retry-after')).toBe('900');

        world.pass(15 * MINUTE - 1);
        code = await newCode();
        await expectRefusal(verify(code), 429, 'locked');
        world.pass(1);
        expect((await verify(code)).status).toBe(200);
    });

    test('an address gets five in ten minutes', async () => {
        const { world, request } = await setUp();
        for (let count = 0; count < 5; count++) expect((await request()).status).toBe(200);
        await expectRefusal(request('PAT@example.org'), 429, 'too_many_requests');
        expect((await request('sam@example.org')).status).toBe(200);
        world.pass(10 * MINUTE);
        expect((await request()).status).toBe(200);
    });

    test.each([
        [{}, 429],
        [{ TRUST_PROXY: '127.0.0.1' }, 200],
    ])('a network gets 100 in ten minutes; with %o, another forwarded address gets %i', async (env, status) => {
        const { request } = await setUp({ env });
        const from = (address) => ({ 'x-forwarded-for': address });
        for (let count = 0; count < 100; count++) {
            expect((await request(`parent${count}@example.org`, from('192.0.2.1'))).status).toBe(200);
        }
        await expectRefusal(request(EMAIL, from('192.0.2.1')), 429, 'too_many_requests');
        expect((await request(EMAIL, from('192.0.2.2'))).status).toBe(status);
    });

    test('arrive through SMTP and are then not printed; an outage is reported', async () => {
        const mail = await startMailServer();
        const { world, request, verify } = await setUp({ env: { SMTP_URL: mail.url, MAIL_FROM: 'walk@example.org' } });
        expect((await request()).body).toEqual({ delivery: 'mail' });
        expect(await world.anyone.get('/health')).toEqual({ status: 'ok', delivery: 'mail' });

        const [{ to, head, text }] = mail.letters;
        const [code] = /\d{6}/.exec(text);
        expect(to).toEqual([EMAIL]);
        expect(head).toContain('From: walk@example.org');
        expect((await verify(code)).status).toBe(200);

        mail.failWith = 451;
        await expectRefusal(request(), 502, 'mail_failed');
        expect(world.lines.join('\n')).not.toMatch(new RegExp(`${code}|${EMAIL}`));
    });
});

describe('a sign-in', () => {
    test('ends at sign-out, and leaves the other devices signed in', async () => {
        const world = await startWorld();
        const [phone, laptop] = [await world.person('Pat'), await world.person('Pat')];
        await phone.post('/auth/signout');
        await expectRefusal(phone.send('GET', '/account'), 401, 'signed_out');
        expect((await laptop.get('/account')).id).toBe(phone.id);
    });

    test('ends after 30 days unused, and not while it is used', async () => {
        const world = await startWorld();
        const pat = await world.person('Pat');
        for (let months = 0; months < 3; months++) {
            world.pass(29 * DAY);
            await pat.get('/account');
        }
        world.pass(30 * DAY);
        await expectRefusal(pat.send('GET', '/account'), 401, 'signed_out');
    });
});
