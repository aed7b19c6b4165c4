import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { createInterface } from 'node:readline';

import { build } from 'esbuild';
import { afterAll, beforeAll, expect, onTestFinished } from 'vitest';

const ROOT = join(import.meta.dirname, '../../..');
const ZONE_LIST = '@vvo/tzdb/time-zones-names.json';

/** Bundles the `school-walk` command once for a test file, and runs it as processes of its own. */
export function bundledCommand() {
    let folder: string;
    beforeAll(async () => {
        // Inside node_modules, where the bundle finds its packages.
        mkdirSync(join(ROOT, 'node_modules/.cache'), { recursive: true });
        folder = mkdtempSync(join(ROOT, 'node_modules/.cache/school-walk-'));
        await build({
            entryPoints: [join(ROOT, 'server/main.ts')],
            outfile: join(folder, 'main.mjs'),
            bundle: true,
            platform: 'node',
            format: 'esm',
            packages: 'external',
            alias: { [ZONE_LIST]: join(ROOT, 'node_modules', ZONE_LIST) },
        });
    });
    afterAll(() => rmSync(folder, { recursive: true, force: true }));

    function launch(args: string[], env) {
        const child = spawn(process.execPath, [join(folder, 'main.mjs'), ...args], {
            cwd: folder,
            env: { PATH: process.env.PATH, PORT: '0', ...env },
        });
        const lines: string[] = [];
        for (const input of [child.stdout, child.stderr])
            createInterface({ input }).on('line', (line) => lines.push(line));
        const exited = once(child, 'close').then(([code]) => code);
        const stop = (signal) => (child.kill(signal), exited);
        onTestFinished(async () => void (await stop('SIGKILL')));
        return { child, lines, exited, stop };
    }

    return {
        async run(args: string[], env = {}) {
            const { lines, exited } = launch(args, env);
            return { code: await exited, output: lines.join('\n') };
        },
        async serve(env, args = []) {
            const server = launch(args, env);
            const url = () => /listening on (http:[^)]+)/.exec(server.lines.join('\n'))?.[1];
            await expect.poll(() => url() ?? server.child.exitCode, { interval: 10, timeout: 60_000 }).not.toBeNull();
            expect(url(), server.lines.join('\n')).toBeDefined();
            return { ...server, url: url() };
        },
    };
}
