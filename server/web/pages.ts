import { hash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join, normalize, relative, sep } from 'node:path';

import helmet from '@fastify/helmet';
import staticFiles from '@fastify/static';
import type { FastifyInstance } from 'fastify';

import type { Context } from '@/server/context';

const INLINE_SCRIPT = /<script\b(?![^>]*\ssrc=)[^>]*>([\s\S]*?)<\/script>/gi;
const CONTENT_HASHED = /^(?:_expo\/static|assets)\//;

function inlineScriptHashes(pages: string[]): string[] {
    const scripts = pages.flatMap((page) => [...readFileSync(page, 'utf8').matchAll(INLINE_SCRIPT)]);
    // A browser hashes the script as parsed, with its line ends made plain.
    const hashes = scripts.map(([, script = '']) => hash('sha256', script.replace(/\r\n?/g, '\n'), 'base64'));
    return [...new Set(hashes)].map((digest) => `'sha256-${digest}'`);
}

/** Serves the static export of the app. Without one, the API runs alone. */
export async function serveWebApp(web: FastifyInstance, { settings, publicUrl, output }: Context): Promise<void> {
    const root = settings.webDir;
    if (!existsSync(root)) return output.error(`There is no web app in ${root}, so only the API is served.`);

    const files = readdirSync(root, { recursive: true, encoding: 'utf8' });
    const pages = files.filter((file) => file.endsWith('.html'));
    // People try the app over plain HTTP on their own network, which these two headers would break.
    const isHttps = publicUrl.startsWith('https:');

    await web.register(helmet, {
        strictTransportSecurity: isHttps && { includeSubDomains: false },
        xFrameOptions: { action: 'deny' },
        contentSecurityPolicy: {
            useDefaults: false,
            directives: {
                defaultSrc: ["'self'"],
                scriptSrc: ["'self'", ...inlineScriptHashes(pages.map((page) => join(root, page)))],
                // react-native-web writes its styles at run time.
                styleSrc: ["'self'", "'unsafe-inline'"],
                imgSrc: ["'self'", 'data:'],
                fontSrc: ["'self'", 'data:'],
                objectSrc: ["'none'"],
                baseUri: ["'self'"],
                formAction: ["'self'"],
                frameAncestors: ["'none'"],
                ...(isHttps && { upgradeInsecureRequests: [] }),
            },
        },
    });
    await web.register(staticFiles, {
        root,
        serve: false,
        preCompressed: true,
        cacheControl: false,
        setHeaders(reply, file) {
            const isHashed = CONTENT_HASHED.test(relative(root, file).replaceAll(sep, '/'));
            reply.header('cache-control', isHashed ? 'public, max-age=31536000, immutable' : 'no-cache');
            reply.header('permissions-policy', 'camera=(), microphone=(), geolocation=()');
        },
    });

    web.get<{ Params: { '*': string } }>(
        '/*',
        { schema: { hide: true } },
        ({ params: { '*': path }, headers }, reply) => {
            const page = `${path || 'index'}.html`;
            // A person who mistypes an address is led into the app, and a program gets the usual refusal.
            const isKnown = pages.includes(page) || files.includes(normalize(path));
            if (path && !isKnown && headers.accept?.startsWith('text/html')) return reply.redirect('/');
            return reply.sendFile(`/${pages.includes(page) ? page : path}`);
        },
    );
}
