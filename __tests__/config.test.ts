import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';

import { expect, test } from '@jest/globals';
import { Platform } from 'react-native';

import { dependencies, devDependencies } from '@/package.json';

import { ORIGIN } from './support/network';

/** The native settings as a build would get them, with every plugin applied. */
function nativeConfig() {
    const command = ['scripts/expo.mjs', 'config', '--type', 'introspect', '--json'];
    const output = execFileSync(process.execPath, command, { env: { ...process.env, EXPO_PUBLIC_API_URL: ORIGIN } });
    return JSON.parse(output.toString())._internal.modResults;
}

function androidPermissions(manifest) {
    const own = manifest['uses-permission'].map(({ $ }) => $);
    const blocked = own.filter((entry) => entry['tools:node'] === 'remove').map((entry) => entry['android:name']);
    // A build merges in what the libraries ask for.
    const merged = [...Object.keys({ ...dependencies, ...devDependencies }), 'expo-file-system']
        .map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
        .filter((file) => existsSync(file))
        .flatMap((file) => [...readFileSync(file, 'utf8').matchAll(/<uses-permission[^>]+name="([^"]+)"/g)])
        .map(([, name]) => name);
    const asked = [...own.map((entry) => entry['android:name']), ...merged].filter((name) => !blocked.includes(name));
    return new Set(asked.map((name) => name.replace('android.permission.', '')));
}

const checks = {
    ios({ infoPlist, entitlements }) {
        expect(Object.keys(infoPlist).filter((key) => /UsageDescription|BackgroundModes/.test(key))).toEqual([]);
        expect(entitlements['com.apple.developer.associated-domains']).toContain('applinks:walk.example.org');
    },
    android({ manifest: { manifest } }) {
        const network = ['INTERNET', 'ACCESS_NETWORK_STATE', 'ACCESS_WIFI_STATE'];
        const alerts = ['VIBRATE', 'POST_NOTIFICATIONS', 'RECEIVE_BOOT_COMPLETED'];
        expect(androidPermissions(manifest)).toEqual(new Set([...network, ...alerts]));
        expect(JSON.stringify(manifest.application)).toContain('"android:host":"walk.example.org"');
    },
};

test('a build asks for no location, camera or photos, and claims its server’s invite links', () => {
    checks[Platform.OS](nativeConfig()[Platform.OS]);
});
