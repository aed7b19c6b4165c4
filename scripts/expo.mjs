import { execFileSync } from 'node:child_process';
import { createRequire } from 'node:module';

const cli = createRequire(import.meta.url).resolve('expo/bin/cli');

/** Runs Expo's command without its calls to Expo's own servers. */
export function runExpo(args) {
    execFileSync(process.execPath, [cli, ...args], {
        stdio: 'inherit',
        env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    });
}

if (import.meta.filename === process.argv[1]) runExpo(process.argv.slice(2));
