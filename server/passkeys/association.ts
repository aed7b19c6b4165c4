import { z } from 'zod';

import type { Context } from '@/server/context';
import { route, type Route } from '@/server/http/route';

/** The Android app names its signing certificate where a browser names the page. */
export function passkeyOrigins({ publicUrl, settings }: Context): string[] {
    const keyHashes = settings.androidFingerprints.map((fingerprint) =>
        Buffer.from(fingerprint.replaceAll(':', ''), 'hex').toString('base64url'),
    );
    return [publicUrl, ...keyHashes.map((keyHash) => `android:apk-key-hash:${keyHash}`)];
}

export const associationRoutes: Route[] = [
    route('GET /.well-known/apple-app-site-association', {
        summary: 'The iOS apps that may use this site’s passkeys and open its invite links',
        access: 'anyone',
        reply: z.object({ webcredentials: z.object({ apps: z.array(z.string()) }), applinks: z.looseObject({}) }),
        async handle({ context }) {
            const apps = context.settings.appleAppIds;
            const details = [{ appIDs: apps, components: [{ '/': '/join-bus' }] }];
            return { webcredentials: { apps }, applinks: { details } };
        },
    }),
    route('GET /.well-known/assetlinks.json', {
        summary: 'The Android app that may use this site’s passkeys and open its invite links',
        access: 'anyone',
        reply: z.array(z.object({ relation: z.array(z.string()), target: z.looseObject({}) })),
        async handle({ context }) {
            const { androidPackage, androidFingerprints } = context.settings;
            const statement = {
                relation: ['delegate_permission/common.handle_all_urls', 'delegate_permission/common.get_login_creds'],
                target: {
                    namespace: 'android_app',
                    package_name: androidPackage,
                    sha256_cert_fingerprints: androidFingerprints,
                },
            };
            return androidPackage ? [statement] : [];
        },
    }),
];
