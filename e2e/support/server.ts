import { fork } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { createInterface } from 'node:readline';
import { pathToFileURL } from 'node:url';

import { expect } from '@playwright/test';

const ROOT = resolve(__dirname, '../..');
const CLOCK = pathToFileURL(join(ROOT, 'e2e/support/clock.mjs')).href;

export const DIST = resolve(ROOT, process.env.E2E_DIST ?? 'dist');

/** The built server as a process of its own, on throwaway data and a clock that the test sets. */
export class Server {
    url = '';
    lines: string[] = [];
    folder = mkdtempSync(join(tmpdir(), 'school-walk-e2e-'));
    private offset: number;
    private child;

    constructor(now: number) {
        this.offset = now - Date.now();
    }

    /** A restart keeps the port, the data and the clock. */
    async start(env = {}) {
        this.lines = [];
        const child = fork(join(DIST, 'server/main.mjs'), [], {
            execArgv: ['--import', CLOCK],
            silent: true,
            env: {
                PORT: this.url ? new URL(this.url).port : '0',
                DATA_DIR: join(this.folder, 'data'),
                CLOCK_OFFSET_MS: String(this.offset),
                ...env,
            },
        });
        this.child = child;
        this.url = await new Promise((ready, fail) => {
            child.on('close', () => fail(new Error(`The server did not start:\n${this.lines.join('\n')}`)));
            for (const input of [child.stdout, child.stderr]) {
                createInterface({ input }).on('line', (line) => {
                    this.lines.push(line);
                    const url = /ready at (\S+)/.exec(line)?.[1];
                    if (url) ready(url);
                });
            }
        });
    }

    /** As abrupt as a power cut. */
    async stop() {
        if (this.child.kill('SIGKILL')) await once(this.child, 'close');
    }

    async remove() {
        await this.stop();
        rmSync(this.folder, { recursive: true, force: true });
    }

    now() {
        return Date.now() + this.offset;
    }

    async setClock(now: number) {
        this.offset = now - Date.now();
        if (!this.child.connected) return;
        this.child.send(this.offset);
        await once(this.child, 'message');
    }

    /** Waits for a sign-in code that has not been taken yet. */
    async takeCode(email: string) {
        const find = () => this.lines.findIndex((line) => line.startsWith(`Sign-in code for ${email}: `));
        await expect.poll(find, { intervals: [10] }).not.toBe(-1);
        return this.lines.splice(find(), 1)[0].slice(-6);
    }

    async request(method: string, path: string, body?, token?: string) {
        const response = await fetch(this.url.replace('localhost', '127.0.0.1') + path, {
            method,
            headers: { 'content-type': 'application/json', ...(token && { authorization: `Bearer ${token}` }) },
            body: body && JSON.stringify(body),
        });
        const text = await response.text();
        return { status: response.status, body: text ? JSON.parse(text) : null };
    }
}
