import { expect, type Page } from '@playwright/test';

import { offlineTag } from './screens';

export const INSTALLABLE = { serviceWorkers: 'allow' } as const;
export const CLIPBOARD = { permissions: ['clipboard-read', 'clipboard-write'] };

export async function goOffline(page: Page) {
    await page.context().setOffline(true);
    await expect(offlineTag(page).first()).toBeVisible();
}

export function goOnline(page: Page) {
    return page.context().setOffline(false);
}

/** From here on, an `INSTALLABLE` device starts with no network. */
export function untilInstalled(page: Page) {
    return expect.poll(() => page.evaluate(() => navigator.serviceWorker.controller?.state)).toBe('activated');
}

export function setVisibility(page: Page, state: 'hidden' | 'visible') {
    return page.evaluate((value) => {
        Object.defineProperty(document, 'visibilityState', { value, configurable: true });
        document.dispatchEvent(new Event('visibilitychange'));
    }, state);
}

export const storedText = (page: Page) => page.evaluate(() => JSON.stringify(localStorage));
export const clipboardText = (page: Page) => page.evaluate(() => navigator.clipboard.readText());

/** Collects the `tel:` URLs that the page opens, and keeps them from the machine's own dialler. */
export async function watchCalls(page: Page) {
    const calls: string[] = [];
    await page.exposeFunction('noteCall', (url) => calls.push(url));
    await page.evaluate(() =>
        navigation.addEventListener('navigate', (event) => {
            if (!event.destination.url.startsWith('tel:')) return;
            event.preventDefault();
            window.noteCall(event.destination.url);
        }),
    );
    return calls;
}

/** Keeps matching requests from the server until the returned function is called. */
export async function holdRequests(page: Page, url: RegExp) {
    let release;
    const released = new Promise((resolve) => (release = resolve));
    await page.route(url, (route) => released.then(() => route.fallback()));
    return release;
}

/** The server handles the next matching POST, and its reply never arrives. Gives the bodies of all that are sent. */
export async function loseNextReply(page: Page, url: RegExp) {
    const sent = [];
    await page.route(url, async (route) => {
        if (route.request().method() !== 'POST' || sent.push(route.request().postDataJSON()) > 1) {
            return route.fallback();
        }
        await route.fetch();
        await route.abort();
    });
    return sent;
}

export function answerWithError(route) {
    return route.fulfill({ status: 500, json: { error: 'server_error', message: 'The server had a problem.' } });
}

/** Presses Tab until the focus is on the target. */
export async function tabTo(page: Page, target) {
    await expect(target).toBeVisible();
    for (let presses = 0; presses < 60; presses += 1) {
        if (await target.evaluate((element) => element === document.activeElement)) break;
        await page.keyboard.press('Tab');
    }
    await expect(target).toBeFocused();
}

export async function pressByKeyboard(page: Page, target, key = 'Enter') {
    await tabTo(page, target);
    await page.keyboard.press(key);
}
