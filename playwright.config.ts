import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

import { defineConfig } from '@playwright/test';

/** Without one, Playwright falls back to its own download. */
function installedChromium(): string | undefined {
    const folders = (process.env.PATH ?? '').split(delimiter);
    const names = ['chromium', 'chromium-browser', 'google-chrome'];
    return names.flatMap((name) => folders.map((folder) => join(folder, name))).find(existsSync);
}

export default defineConfig({
    testDir: 'e2e',
    fullyParallel: true,
    workers: 2,
    retries: 0,
    reporter: 'list',
    timeout: 90_000,
    expect: { timeout: 15_000 },
    use: {
        actionTimeout: 15_000,
        viewport: { width: 390, height: 844 },
        locale: 'en-GB',
        timezoneId: 'Europe/London',
        screenshot: 'only-on-failure',
        launchOptions: {
            executablePath: process.env.CHROMIUM_PATH || installedChromium(),
            // The browser reaches the test's own server and nothing else.
            args: [
                '--disable-background-networking',
                '--disable-component-update',
                '--no-proxy-server',
                '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost',
            ],
        },
    },
});
