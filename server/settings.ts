import { resolve } from 'node:path';
import { fileURLToPath } from 'node:url';

import { z } from 'zod';

/** The `dataDir` that keeps everything in memory. */
export const IN_MEMORY = ':memory:';

export type Settings = {
    port: number;
    host: string;
    dataDir: string;
    databaseUrl?: string;
    /** An origin. Unset, it is localhost on the port that the server gets. */
    publicUrl?: string;
    smtpUrl?: string;
    mailFrom?: string;
    secret?: string;
    /** The proxies whose `X-Forwarded-For` is believed. */
    trustProxy: string[];
    webDir: string;
    appleAppIds: string[];
    androidPackage?: string;
    androidFingerprints: string[];
};

const list = z
    .string()
    .default('')
    .transform((text) => text.split(/[\s,]+/).filter(Boolean));

const PORT_RULE = 'a number from 0 to 65535';
const proxy = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.enum(['loopback', 'linklocal', 'uniquelocal'])]);

const environmentSchema = z.object({
    PORT: z.coerce.number(PORT_RULE).int(PORT_RULE).min(0, PORT_RULE).max(65535, PORT_RULE).default(8080),
    HOST: z.string().default('127.0.0.1'),
    DATA_DIR: z.string().default('./data'),
    DATABASE_URL: z
        .string()
        .regex(/^postgres(ql)?:\/\//, 'a URL like postgres://user:password@host/database')
        .optional(),
    PUBLIC_URL: z.url({ protocol: /^https?$/, error: 'a URL like https://walk.example.org' }).optional(),
    SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'a URL like smtps://user:password@host:465' }).optional(),
    MAIL_FROM: z.string().optional(),
    SERVER_SECRET: z.string().min(32, 'at least 32 characters long').optional(),
    TRUST_PROXY: list.refine(
        (proxies) => proxies.every((entry) => proxy.safeParse(entry).success),
        'a list of proxy addresses or ranges, like 127.0.0.1,10.0.0.0/8',
    ),
    WEB_DIR: z.string().optional(),
    APPLE_APP_IDS: list,
    ANDROID_PACKAGE: z.string().optional(),
    ANDROID_CERT_FINGERPRINTS: list.pipe(
        z.array(z.string().regex(/^[\dA-F]{2}(:[\dA-F]{2}){31}$/i, 'SHA-256 fingerprints like 14:6D:E9:…')),
    ),
});

function defaultWebDir(): string {
    const fromSource = import.meta.url.endsWith('.ts');
    return fileURLToPath(new URL(fromSource ? '../dist/web' : '../web', import.meta.url));
}

/** An empty variable counts as unset. A wrong one is named, and its value, which may hold a password, is not. */
export function readSettings(environment: Record<string, string | undefined>): Settings {
    const given = Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined]);
    const { data, error } = environmentSchema.safeParse(Object.fromEntries(given));
    if (error) {
        throw new Error(error.issues.map(({ path, message }) => `${String(path[0])} must be ${message}.`).join('\n'));
    }
    return {
        port: data.PORT,
        host: data.HOST,
        dataDir: data.DATA_DIR === IN_MEMORY ? IN_MEMORY : resolve(data.DATA_DIR),
        databaseUrl: data.DATABASE_URL,
        publicUrl: data.PUBLIC_URL && new URL(data.PUBLIC_URL).origin,
        smtpUrl: data.SMTP_URL,
        mailFrom: data.MAIL_FROM,
        secret: data.SERVER_SECRET,
        trustProxy: data.TRUST_PROXY,
        webDir: resolve(data.WEB_DIR ?? defaultWebDir()),
        appleAppIds: data.APPLE_APP_IDS,
        androidPackage: data.ANDROID_PACKAGE,
        androidFingerprints: data.ANDROID_CERT_FINGERPRINTS.map((fingerprint) => fingerprint.toUpperCase()),
    };
}
