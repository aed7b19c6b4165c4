import { spawn } from 'node:child_process';
import { randomBytes, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { request } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';

import { inviteCodeFrom } from '@/src/domain/codes';

export const ZONE = 'America/Los_Angeles';
/** A Tuesday, at 07:20 in that zone. */
export const TODAY = '2030-01-15';
export const STARTS_AT = Date.parse(`${TODAY}T07:20-08:00`);

const lines: string[] = [];
let running;

export const server = { url: '' };

async function printed(pattern: RegExp): Promise<string> {
    for (;;) {
        const found = lines.map((line) => pattern.exec(line)?.[1]).findLast(Boolean);
        if (found) return found;
        if (running.child.exitCode !== null) throw new Error(`The server stopped. Is it built?\n${lines.join('\n')}`);
        await new Promise((resolve) => setTimeout(resolve, 10));
    }
}

export async function startServer() {
    const folder = mkdtempSync(join(tmpdir(), 'school-walk-'));
    const child = spawn(process.execPath, ['--import', './__tests__/support/serverClock.mjs', 'dist/server/main.mjs'], {
        env: { PORT: '0', DATA_DIR: folder, WEB_DIR: folder, STARTS_AT: String(STARTS_AT) },
    });
    for (const input of [child.stdout, child.stderr]) createInterface({ input }).on('line', (line) => lines.push(line));
    running = { child, folder, closed: once(child, 'close') };
    server.url = await printed(/listening on (http:[^)]+)/);
}

export async function stopServer() {
    running.child.kill('SIGKILL');
    await running.closed;
    rmSync(running.folder, { recursive: true });
}

export function codeFor(email: string) {
    return printed(new RegExp(`code for ${email}: (\\d+)`));
}

export function newAddress() {
    return `${randomUUID()}@example.org`;
}

/** Calls the API from outside the phone, as in `api('GET /buses')`. */
export function apiAs(token?: string) {
    return async (route: string, body?: object) => {
        const [method, path] = route.split(' ');
        const headers = { 'content-type': 'application/json', ...(token && { authorization: `Bearer ${token}` }) };
        const call = request(server.url + path, { method, headers, agent: false }).end(JSON.stringify(body));
        const [response] = await once(call, 'response');
        const text = Buffer.concat(await response.toArray()).toString();
        if (response.statusCode >= 400) throw new Error(`${route}: ${response.statusCode} ${text}`);
        return text && JSON.parse(text);
    };
}

export async function newParent(displayName: string, locale = 'en') {
    const email = newAddress();
    await apiAs()('POST /auth/otp/request', { email });
    const { token } = await apiAs()('POST /auth/otp/verify', { email, code: await codeFor(email) });
    const api = apiAs(token);
    return { email, token, api, user: await api('PATCH /account', { displayName, locale }) };
}

/** Elm Street: Pat organizes and has Mo; Sam has Ava. */
export async function newBus(locale = 'en') {
    const [pat, sam] = await Promise.all([newParent('Pat', locale), newParent('Sam')]);
    const { id } = await pat.api('POST /buses', { name: 'Elm Street', schoolName: 'Oak School', timeZone: ZONE });
    const code = inviteCodeFrom(randomBytes(8));
    await pat.api(`POST /buses/${id}/invites`, { code });
    await sam.api('POST /buses/join', { code });
    const addChild = (parent, name: string) => parent.api(`POST /buses/${id}/children`, { name });

    return {
        id,
        code,
        pat,
        sam,
        mo: await addChild(pat, 'Mo'),
        ava: await addChild(sam, 'Ava'),
        addChild,
        snapshot: () => sam.api(`GET /buses/${id}/snapshot`),
        setToday: (parent, child, status: string) =>
            parent.api(`POST /buses/${id}/edits`, {
                id: randomUUID(),
                childIds: [child.id],
                legs: ['AM'],
                status,
                scope: { type: 'date', date: TODAY },
            }),
        async share(parent, name: string, phone: string) {
            const contact = await parent.api('POST /contacts', { name, relation: 'Grandparent', phone });
            return parent.api(`PUT /contacts/${contact.id}/shares/${id}`);
        },
    };
}
