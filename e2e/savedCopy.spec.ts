import { cpSync, readdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { goOffline, INSTALLABLE, setVisibility, storedText, untilInstalled } from './support/browser';
import { expect, test } from './support/fixtures';
import {
    banner,
    button,
    field,
    finish,
    group,
    openFromMenu,
    openTab,
    ownCard,
    radio,
    sheet,
    title,
} from './support/screens';
import { DIST } from './support/server';

const NUMBER = '+447700900111';

test.beforeEach(({ elm: { pat } }) => pat.shareContact('Gran', NUMBER));

async function openWithCopy(person, options?) {
    const page = await person.open('/', options);
    await expect.poll(() => storedText(page)).toContain(NUMBER);
    return page;
}

const expectWiped = (page) => expect.poll(() => storedText(page)).not.toMatch(/900111|Gran|Ida|Elm Street/);

/** The same app under a new bundle name and new revisions, as a build of changed code would be. */
function writeNextRelease(folder: string) {
    cpSync(join(DIST, 'web'), folder, { recursive: true, filter: (file) => !/\.(br|gz)$/.test(file) });
    const rename = (text: string) => text.replaceAll('web/entry-', 'web/next-').replaceAll('revision:"', '$&next');
    for (const name of readdirSync(folder, { recursive: true, encoding: 'utf8' })) {
        const file = join(folder, name);
        if (/\.html$|^sw\.js$/.test(name)) writeFileSync(file, rename(readFileSync(file, 'utf8')));
        else renameSync(file, rename(file));
    }
}

test('signing out wipes the saved copy, in every tab and with no network too', async ({ elm: { sam } }) => {
    const page = await openWithCopy(sam);
    const otherTab = await page.context().newPage();
    await otherTab.goto('/emergency-contacts');
    await expect(group(otherTab, 'Mo')).toContainText('Gran');
    await goOffline(page);

    await openFromMenu(page, 'Settings');
    await button(page, 'Sign out').click();
    await expect(title(page)).toHaveText('Sign in');
    await expect(title(otherTab)).toHaveText('Sign in');
    await expectWiped(page);
});

test('a 401 returns to Sign in and wipes the saved copy', async ({ elm: { sam } }) => {
    const page = await openWithCopy(sam);
    await page.goto('about:blank');
    await sam.call('POST', '/auth/signout');
    await page.goto('/board');

    await expect(banner(page, 'You are signed out.')).toBeVisible();
    await expect(title(page)).toHaveText('Sign in');
    await expectWiped(page);
    expect(await storedText(page)).not.toContain(sam.token);
});

test('being removed closes an open call sheet and wipes that bus', async ({ elm: { pat, sam } }) => {
    const page = await openWithCopy(sam);
    await button(page, 'Contacts for Mo').click();
    await pat.remove(sam);

    await expect(banner(page, 'You are no longer in Elm Street.')).toBeVisible();
    await expect(title(page)).toHaveText('Your buses');
    await expect(page.locator('body')).not.toContainText('Gran');
    await expectWiped(page);
});

test('a bus that was never opened on the device is saved too', async ({ elm: { sam } }) => {
    await sam.createBus('Park Lane');
    const page = await openWithCopy(sam);
    await goOffline(page);

    await button(page, 'Back').click();
    await button(page, /^Elm Street/).click();
    await button(page, 'Contacts for Mo').click();
    await expect(button(page, 'Call Gran, Grandparent')).toBeVisible();
});

test('the service worker holds the app’s own files and no reply of the API', async ({ elm: { sam } }) => {
    const page = await openWithCopy(sam, INSTALLABLE);
    await untilInstalled(page);
    await page.reload();
    await openTab(page, 'Messages');
    await expect(page.getByText('Sam joined the bus.')).toBeVisible();

    const cached = await page.evaluate(async () => {
        const stores = await Promise.all((await caches.keys()).map((name) => caches.open(name)));
        const requests = await Promise.all(stores.map((store) => store.keys()));
        return requests.flat().map(({ url }) => new URL(url).pathname.slice(1));
    });
    expect(cached).toContain('board.html');
    expect(readdirSync(join(DIST, 'web'), { recursive: true })).toEqual(expect.arrayContaining(cached));
});

test('a new release takes over once nothing typed can be lost, and starts offline', async ({ elm, server }) => {
    const page = await openWithCopy(elm.sam, INSTALLABLE);
    await untilInstalled(page);
    await ownCard(page, 'Ida').click();
    await radio(sheet(page), 'Sick').click();
    await field(page, /^Note/).fill('Back on Thursday');

    const WEB_DIR = join(server.folder, 'next');
    writeNextRelease(WEB_DIR);
    await server.stop();
    await server.start({ WEB_DIR });
    const takenOver = page.evaluate(
        () => new Promise((resolve) => navigator.serviceWorker.addEventListener('controllerchange', () => resolve(1))),
    );
    await setVisibility(page, 'visible');
    await takenOver;
    await expect(field(page, /^Note/)).toHaveValue('Back on Thursday');
    await finish(page);

    await expect(page.locator('script[src*="web/next-"]')).toBeAttached();
    await expect(ownCard(page, 'Ida')).toContainText('Back on Thursday');
    await server.stop();
    await page.reload();
    await expect(ownCard(page, 'Ida')).toContainText('Back on Thursday');
});
