import { randomBytes, randomUUID } from 'node:crypto';

import { expect } from 'vitest';

import { inviteCodeFrom } from '@/src/domain/codes';
import { plansFor } from '@/src/domain/effectiveStatus';

/** `send` gives the whole reply. The methods named after verbs expect success, and give the body. */
export function clientFor(server: { url: string }, token?: string) {
    async function send(method: string, path: string, body?: unknown, headers = {}) {
        const response = await fetch(server.url + path, {
            method,
            headers: {
                ...(token && { authorization: `Bearer ${token}` }),
                ...(body !== undefined && { 'content-type': 'application/json' }),
                ...headers,
            },
            body: body instanceof Uint8Array ? body : JSON.stringify(body),
        });
        const text = await response.text();
        const isJson = text && response.headers.get('content-type')?.includes('json');
        return {
            status: response.status,
            headers: response.headers,
            text,
            body: isJson ? JSON.parse(text) : undefined,
        };
    }
    const succeed = (method: string) => async (path: string, body?: unknown) => {
        const reply = await send(method, path, body);
        expect(reply.status, `${method} ${path}: ${reply.text}`).toBeLessThan(300);
        return reply.body;
    };
    return {
        token,
        send,
        get: succeed('GET'),
        post: succeed('POST'),
        put: succeed('PUT'),
        patch: succeed('PATCH'),
        delete: succeed('DELETE'),
    };
}

export async function expectRefusal(pending, status: number, error: string, more = {}) {
    const reply = await pending;
    expect({ status: reply.status, ...reply.body }).toMatchObject({
        status,
        error,
        message: expect.any(String),
        ...more,
    });
    return reply;
}

export const newCode = () => inviteCodeFrom(randomBytes(8));
export const onDate = (date: string) => ({ type: 'date', date });
export const between = (startDate: string, endDate: string) => ({ type: 'range', startDate, endDate });
export const weekly = (weekdays: number[], startDate: string, endDate = null) => ({
    type: 'routine',
    weekdays,
    startDate,
    endDate,
});

export function editOf(child, status, scope, more = {}) {
    return { id: randomUUID(), childIds: [child.id], legs: ['AM'], status, scope, ...more };
}

export const BUS = { name: 'Elm Street AM', schoolName: 'Maple Grove', timeZone: 'UTC' };

/** A new bus that the others have joined, with shortcuts for what tests do most. */
export async function busOf(organizer, members = [], details = {}) {
    const { id } = await organizer.post('/buses', { ...BUS, ...details });
    const path = `/buses/${id}`;
    const code = newCode();
    const invite = await organizer.post(`${path}/invites`, { code });
    for (const member of members) await member.post('/buses/join', { code });

    const snapshot = (reader = organizer) => reader.get(`${path}/snapshot`);
    return {
        id,
        path,
        code,
        invite,
        snapshot,
        addChild: (guardian, name = 'Mo') => guardian.post(`${path}/children`, { name }),
        set: (guardian, child, status, scope, more?) =>
            guardian.post(`${path}/edits`, editOf(child, status, scope, more)),
        trySet: (guardian, child, status, scope, more?) =>
            guardian.send('POST', `${path}/edits`, editOf(child, status, scope, more)),
        messages: async (reader = organizer) => (await reader.get(`${path}/messages`)).messages,
        statusOf: async (child, date, leg = 'AM') =>
            plansFor(await snapshot(), { date, leg })?.(child.id).status ?? null,
        async share(owner, phone, name = 'Gran') {
            const contact = await owner.post('/contacts', { name, relation: 'Grandmother', phone });
            return owner.put(`/contacts/${contact.id}/shares/${id}`);
        },
        /** Starts a held snapshot request for the current revision. */
        async hold(reader, seconds = 25) {
            const etag = (await reader.send('GET', `${path}/snapshot`)).headers.get('etag');
            return {
                reply: reader.send('GET', `${path}/snapshot?wait=${seconds}`, undefined, { 'if-none-match': etag }),
            };
        },
    };
}

/** Signs in as a person would, reading the code from the server's output. */
export async function signIn(server: { url: string; lines: string[] }, email: string) {
    const anyone = clientFor(server);
    const before = server.lines.length;
    await anyone.post('/auth/otp/request', { email });
    const printed = () => server.lines.slice(before).find((line) => line.startsWith(`Sign-in code for ${email}: `));
    await expect.poll(printed, { interval: 5, timeout: 30_000 }).toBeDefined();
    const { token, user, isNew } = await anyone.post('/auth/otp/verify', { email, code: printed().slice(-6) });
    return { ...clientFor(server, token), id: user.id, email, isNew };
}

/** A held reply that came before its 25 seconds were up, and so was woken. */
export async function woken(reply) {
    await expect.poll(() => Promise.race([reply, 'held']), { timeout: 20_000 }).not.toBe('held');
    return reply;
}
