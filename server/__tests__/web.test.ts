import { hash } from 'node:crypto';
import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { brotliCompressSync, gzipSync } from 'node:zlib';

import { expect, test } from 'vitest';

import { expectRefusal } from '@/server/__tests__/support/client';
import { tempDir } from '@/server/__tests__/support/database';
import { startWorld } from '@/server/__tests__/support/world';

const INLINE = 'globalThis.hydrate = true;';
const BUNDLE = '_expo/static/js/web/entry-1a2b.js';
const FONT = 'assets/node_modules/@expo/vector-icons/Feather.3c4d.ttf';
const FILES = {
    'index.html': '<title>Home</title>',
    'board.html': `<title>Board</title><script type="module">${INLINE}</script><script src="/${BUNDLE}"></script>`,
    'sw.js': '// worker',
    'manifest.webmanifest': '{}',
    [BUNDLE]: '// bundle',
    [FONT]: 'font',
};

async function setUp(env = {}) {
    const root = tempDir();
    for (const [name, text] of Object.entries(FILES)) {
        const file = join(root, name);
        mkdirSync(dirname(file), { recursive: true });
        writeFileSync(file, text);
        if (name === FONT) continue;
        writeFileSync(`${file}.br`, brotliCompressSync(text));
        writeFileSync(`${file}.gz`, gzipSync(text));
    }
    const { anyone } = await startWorld({ env: { WEB_DIR: root, ...env } });
    return (path: string, encoding = 'br', accept = '*/*') =>
        anyone.send('GET', path, undefined, { 'accept-encoding': encoding, accept });
}

test('pages and files are served compressed, and only hashed files are kept for good', async () => {
    const get = await setUp();
    const immutable = 'public, max-age=31536000, immutable';
    for (const [path, file, caching] of [
        ['/', 'index.html', 'no-cache'],
        ['/board?bus=1', 'board.html', 'no-cache'],
        ['/sw.js', 'sw.js', 'no-cache'],
        ['/manifest.webmanifest', 'manifest.webmanifest', 'no-cache'],
        [`/${BUNDLE}`, BUNDLE, immutable],
        [`/${FONT}`, FONT, immutable],
        [`/${FONT.replace('@', '%40')}`, FONT, immutable],
    ]) {
        for (const encoding of ['br', 'gzip', 'identity']) {
            const { text, headers } = await get(path, encoding);
            expect([text, headers.get('cache-control')], path).toEqual([FILES[file], caching]);
            expect(headers.get('content-encoding')).toBe(file === FONT || encoding === 'identity' ? null : encoding);
        }
    }
    expect((await get('/board')).headers.get('content-type')).toContain('text/html');
    expect((await get('/manifest.webmanifest')).headers.get('content-type')).toContain('application/manifest+json');
    await expectRefusal(get('/assets/missing.png'), 404, 'not_found');
    await expectRefusal(get('/buses'), 401, 'signed_out');
    expect((await get('/%00')).status).toBe(400);
});

test('the policy allows the pages’ own inline scripts and no others, and plain HTTP is left alone', async () => {
    const { headers } = await (await setUp())('/board');
    const policy = headers.get('content-security-policy');
    expect(policy.split(';')).toContain(`script-src 'self' 'sha256-${hash('sha256', INLINE, 'base64')}'`);
    expect(policy).not.toMatch(/unsafe-eval|upgrade-insecure-requests/);
    expect(headers.get('strict-transport-security')).toBeNull();
    expect(headers.get('x-content-type-options')).toBe('nosniff');
});

test('behind HTTPS, browsers are told to stay on it', async () => {
    const { headers } = await (await setUp({ PUBLIC_URL: 'https://walk.example.org' }))('/');
    expect(headers.get('strict-transport-security')).toMatch(/^max-age=\d+$/);
    expect(headers.get('content-security-policy')).toContain('upgrade-insecure-requests');
});

test('a mistyped address leads a browser into the app', async () => {
    const get = await setUp();
    expect((await get('/bord', 'br', 'text/html,*/*')).text).toBe(FILES['index.html']);
    await expectRefusal(get('/bord'), 404, 'not_found');
});
