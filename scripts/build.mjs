import { build } from 'esbuild';

import { buildWeb } from './buildWeb.mjs';
import { whenStale } from './freshness.mjs';

const shared = ['src', 'scripts', 'package.json', 'package-lock.json'];

await whenStale({ stamp: 'dist/server/.built', paths: [...shared, 'server'] }, () =>
    build({
        entryPoints: ['server/main.ts'],
        outfile: 'dist/server/main.mjs',
        bundle: true,
        platform: 'node',
        format: 'esm',
        target: 'node20',
        packages: 'external',
        banner: { js: '#!/usr/bin/env node' },
        // Node can't import JSON as Metro does, so the list of zones goes into the bundle.
        alias: { '@vvo/tzdb/time-zones-names.json': './node_modules/@vvo/tzdb/time-zones-names.json' },
    }),
);

await whenStale(
    {
        stamp: 'dist/web/.built',
        paths: [
            ...shared,
            'app',
            'components',
            'assets',
            'public',
            'app.config.ts',
            'babel.config.js',
            'metro.config.js',
        ],
        settings: [process.env.EXPO_PUBLIC_API_URL],
    },
    () => buildWeb('dist/web'),
);
