import type { Browser, BrowserContext, BrowserContextOptions, Page } from '@playwright/test';

import type { Server } from './server';

const STORAGE_PREFIX = 'school-walk.1.';
/** Longer than any of the app's periodic timers. */
const TIMERS_DUE_MS = 31_000;

/** Pass `serviceWorkers: 'allow'` for an app that can start offline. */
export type DeviceOptions = BrowserContextOptions & { stored?: Record<string, unknown> };
export type OpenDevice = (path?: string, options?: DeviceOptions) => Promise<Page>;

function reportViolations() {
    document.addEventListener('securitypolicyviolation', ({ violatedDirective, blockedURI }) =>
        reportError(new Error(`The content security policy's ${violatedDirective} blocked ${blockedURI}`)),
    );
}

/** The browser contexts of one test, all on the server's clock. */
export class Devices {
    errors: string[] = [];
    private contexts: BrowserContext[] = [];

    constructor(
        private browser: Browser,
        private server: Server,
    ) {}

    open: OpenDevice = async (path = '/', { stored = {}, ...options } = {}) => {
        const localStorage = Object.entries(stored).map(([key, value]) => ({
            name: STORAGE_PREFIX + key,
            value: JSON.stringify(value),
        }));
        const context = await this.browser.newContext({
            baseURL: this.server.url,
            serviceWorkers: 'block',
            storageState: { cookies: [], origins: [{ origin: this.server.url, localStorage }] },
            ...options,
        });
        this.contexts.push(context);
        context.on('weberror', (failure) => this.errors.push(failure.error().stack || String(failure.error())));
        await context.addInitScript(reportViolations);
        await context.clock.install({ time: this.server.now() });
        const page = await context.newPage();
        await page.goto(path);
        return page;
    };

    /** Arrives with the app's timers due, so that no test waits them out. */
    async setClock(now: number) {
        for (const { clock } of this.contexts) {
            await clock.setSystemTime(now - TIMERS_DUE_MS);
            await clock.fastForward(TIMERS_DUE_MS);
        }
    }

    async close() {
        await Promise.all(this.contexts.map((context) => context.close()));
    }
}
