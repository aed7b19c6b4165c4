import { readdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';

import { build } from 'esbuild';
import { generateSW } from 'workbox-build';

import { runExpo } from './expo.mjs';

async function filesIn(folder, pattern) {
    const names = await readdir(folder, { recursive: true });
    return names.filter((name) => pattern.test(name)).map((name) => join(folder, name));
}

/** Metro can't follow `url()` in CSS, so esbuild copies Inter and its rules go into each page. */
async function addFont(folder) {
    const sheet = join(folder, 'inter.css');
    await build({
        entryPoints: ['@fontsource-variable/inter/wght.css'],
        outfile: sheet,
        bundle: true,
        minify: true,
        loader: { '.woff2': 'file' },
        assetNames: 'assets/[name].[hash]',
        publicPath: '/',
    });
    const rules = await readFile(sheet, 'utf8');
    await rm(sheet);
    for (const page of await filesIn(folder, /\.html$/)) {
        await writeFile(page, (await readFile(page, 'utf8')).replace('</head>', `<style>${rules}</style></head>`));
    }
}

/** The worker holds the app's own files and has no rule for anything else, so it never caches the API. */
async function addServiceWorker(folder) {
    const { warnings } = await generateSW({
        globDirectory: folder,
        globPatterns: ['**/*.{html,js,ttf,woff2,png,ico,webmanifest}'],
        globIgnores: [],
        dontCacheBustURLsMatching: /^(_expo\/static|assets)\//,
        ignoreURLParametersMatching: [/.*/],
        swDest: join(folder, 'sw.js'),
        inlineWorkboxRuntime: true,
        sourcemap: false,
        skipWaiting: true,
        clientsClaim: true,
        cleanupOutdatedCaches: true,
    });
    if (warnings.length > 0) throw new Error(warnings.join('\n'));
}

async function precompress(folder) {
    const files = await filesIn(folder, /\.(html|js|ttf|ico|webmanifest)$/);
    const encoders = Object.entries({ br: promisify(brotliCompress), gz: promisify(gzip) });
    await Promise.all(
        files.flatMap((file) =>
            encoders.map(async ([ending, encode]) =>
                writeFile(`${file}.${ending}`, await encode(await readFile(file))),
            ),
        ),
    );
}

export async function buildWeb(folder) {
    // A failed build leaves the last good one in place.
    const draft = `${folder}-draft`;
    runExpo(['export', '--platform', 'web', '--output-dir', draft]);
    await rm(join(draft, '(tabs)'), { recursive: true, force: true });
    await addFont(draft);
    await addServiceWorker(draft);
    await precompress(draft);
    await rm(folder, { recursive: true, force: true });
    await rename(draft, folder);
}
