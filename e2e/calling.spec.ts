import {
    CLIPBOARD,
    clipboardText,
    goOffline,
    INSTALLABLE,
    pressByKeyboard,
    untilInstalled,
    watchCalls,
} from './support/browser';
import { expect, test } from './support/fixtures';
import { banner, button, field, group, offlineTag, openTab, radio, sheet, words } from './support/screens';

const families = (page) => page.getByRole('heading', { level: 2 });

test('with no signal, after a reload, two taps from the Board dial the right person', async ({ elm: { pat, sam } }) => {
    await pat.shareContact('Uncle Joe', '07700 900111');
    await sam.shareContact('Gran', '07700 900222');
    const page = await pat.open('/', { ...INSTALLABLE, hasTouch: true });
    await untilInstalled(page);
    await goOffline(page);
    await page.reload();
    await expect(offlineTag(page)).toHaveText(/Offline · saved 0?7:2\d/);
    const calls = await watchCalls(page);

    await button(page, 'Contacts for Ida').tap();
    await button(page, 'Call Gran, Grandparent').tap();

    await expect.poll(() => calls).toEqual(['tel:+447700900222']);
    await expect(sheet(page)).toContainText('07700 900222');
    await expect(sheet(page)).not.toContainText('Uncle Joe');
});

test('an extension is shown and never dialled, and a number can be copied where nothing dials', async ({ elm }) => {
    await elm.sam.shareContact('Work', '+1 202 555 0143 ext. 12', 'Father');
    const page = await elm.pat.open('/emergency-contacts', CLIPBOARD);
    const family = group(page, 'Ida');
    await expect(family).toContainText('Father · shared by Sam');
    await expect(family).toContainText('+1 202 555 0143');
    await expect(family).toContainText('Extension 12');
    const calls = await watchCalls(page);

    await button(family, 'Call Work, Father').click();
    await expect(banner(family, 'this device can’t dial')).toBeVisible();
    expect(calls).toEqual(['tel:+12025550143']);
    await button(family, 'Copy number').click();
    await expect.poll(() => clipboardText(page)).toBe('+12025550143');
});

test('families riding on the Board’s walk come first, and one with nothing shared says so', async ({ elm, person }) => {
    const kim = await person('Kim');
    await kim.join(elm.pat);
    await kim.setStatus(await kim.addChild('Zoe'), 'riding', { legs: ['AM'] });
    await elm.pat.setStatus(elm.mo, 'riding', { legs: ['PM'] });
    const page = await elm.sam.open('/emergency-contacts');
    await expect(families(page)).toHaveText(['Zoe', 'Ida', 'Mo']);
    await expect(group(page, 'Zoe')).toContainText('No contact shared yet by Kim.');

    await openTab(page, 'Board');
    await radio(page, 'Home').click();
    await openTab(page, 'Contacts');
    await expect(families(page)).toHaveText(['Mo', 'Ida', 'Zoe']);
});

test('search finds a child, a guardian or a contact, whatever the case and accents', async ({ elm, person }) => {
    const jose = await person('José');
    await jose.join(elm.pat);
    await jose.addChild('Zoë');
    await elm.sam.shareContact('Renée', '07700 900222');
    const page = await elm.pat.open('/emergency-contacts');
    const search = page.getByLabel('Find a child or a contact');

    for (const [typed, family] of [
        ['ZOE', 'Zoë'],
        ['renee', 'Ida'],
        ['jose', 'Zoë'],
        ['mö', 'Mo'],
    ]) {
        await search.fill(typed);
        await expect(families(page)).toHaveText([family]);
    }
    await search.fill('nobody');
    await expect(words(page, 'Nothing matches')).toBeVisible();

    await openTab(page, 'Board');
    await openTab(page, 'Contacts');
    await expect(families(page)).toHaveText(['Ida', 'Mo', 'Zoë']);
});

test('a child’s sheet has the contacts of both guardians, and of nobody else', async ({ elm, person }) => {
    const kim = await person('Kim');
    await kim.join(elm.pat);
    await elm.sam.link(elm.ida, kim);
    await elm.sam.shareContact('Gran', '07700 900222');
    await kim.shareContact('Aunt Bea', '07700 900333', 'Aunt');
    await elm.pat.shareContact('Uncle Joe', '07700 900111');
    const page = await elm.pat.open();

    await button(page, 'Contacts for Ida').click();
    await expect(button(sheet(page), /^Call /)).toHaveCount(2);
    await expect(sheet(page)).toContainText('Grandparent · shared by Sam');
    await expect(sheet(page)).toContainText('Aunt · shared by Kim');
});

test('the keyboard alone adds, shares and calls a contact', async ({ elm: { pat } }) => {
    const page = await pat.open();
    await pressByKeyboard(page, page.getByRole('tab', { name: 'Contacts' }));
    await pressByKeyboard(page, radio(page, 'My contacts'), 'Space');
    await pressByKeyboard(page, button(page, 'Add myself'));
    await pressByKeyboard(page, field(page, 'Phone number'), 'Home');
    await page.keyboard.type('07700 900111\n');
    await expect(sheet(page)).toBeHidden();
    await pressByKeyboard(page, page.getByRole('switch'), 'Space');
    await pressByKeyboard(page, button(sheet(page), 'Share'));
    await expect(page.getByRole('switch')).toBeChecked();

    const calls = await watchCalls(page);
    await pressByKeyboard(page, page.getByRole('tab', { name: 'Board' }));
    await pressByKeyboard(page, button(page, 'Contacts for Mo'));
    await pressByKeyboard(page, button(sheet(page), 'Call Pat, Parent'));
    await expect.poll(() => calls).toEqual(['tel:+447700900111']);
    await page.keyboard.press('Escape');
    await expect(button(page, 'Contacts for Mo')).toBeFocused();
});
