import en from '@/src/i18n/locales/en.json';
import es from '@/src/i18n/locales/es.json';
import nb from '@/src/i18n/locales/nb.json';
import pt from '@/src/i18n/locales/pt.json';

import { INSTALLABLE, untilInstalled } from './support/browser';
import { expect, test } from './support/fixtures';
import { button, field, group, openTab, radio, row, sheet, title, words } from './support/screens';

const textsOf = (catalog): string[] =>
    Object.values(catalog).flatMap((entry) => (typeof entry === 'string' ? entry : textsOf(entry)));

const SPANISH = textsOf(es).join('\n');
/** The wording between the placeholders of each English string, unless Spanish has the same. */
const ENGLISH = textsOf(en)
    .flatMap((text) => text.split(/{{\w+}}/))
    .map((part) => part.trim())
    .filter((part) => /\w{4}/.test(part) && !SPANISH.includes(part));

async function englishOn(page) {
    const read = await page.locator('body').ariaSnapshot();
    // What is left without the snapshot's own names for roles and states.
    const labels = read.replace(/^\s*- '?\w+|\[[\w=]+]/gm, '');
    return ENGLISH.filter((part) => new RegExp(`(^|\\P{L})${escape(part)}(\\P{L}|$)`, 'u').test(labels));
}

const expectNoEnglish = async (page) => expect(await englishOn(page)).toEqual([]);

function escape(text: string) {
    return text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');
}

/** The relative luminance of an element's text and of the first fill behind it. */
function luminances(element) {
    const luminance = (colour) => {
        const [red, green, blue] = colour.match(/[\d.]+/g).map((channel) => {
            const value = channel / 255;
            return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
        });
        return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
    };
    let behind = element;
    while (getComputedStyle(behind).backgroundColor.startsWith('rgba')) behind = behind.parentElement;
    return {
        ink: luminance(getComputedStyle(element).color),
        fill: luminance(getComputedStyle(behind).backgroundColor),
    };
}

test('check 11: in Spanish and dark, every label is translated and the statuses keep 7:1', async ({ elm }) => {
    const { pat, sam, ida } = elm;
    await sam.setStatus(ida, 'riding');
    await sam.shareContact('Rosa', '07700 900222', 'Abuela');
    const page = await pat.open('/settings');
    await radio(page, 'Dark').click();
    await expect(radio(page, 'Dark')).toBeChecked();
    expect(await englishOn(page)).toEqual(expect.arrayContaining(['Back', 'Signed in as']));
    await row(page, 'Language').click();
    await radio(page, 'Español').click();
    await expect(title(page)).toHaveText(es.settings.title);
    await expect(page.locator('html')).toHaveAttribute('lang', 'es');
    await expectNoEnglish(page);

    await button(page, es.common.back).click();
    for (const status of Object.values(es.status)) {
        const { ink, fill } = await group(page, new RegExp(`^${status}: `))
            .getByText(status)
            .evaluate(luminances);
        expect((ink + 0.05) / (fill + 0.05), `${status}, light on dark`).toBeGreaterThanOrEqual(7);
    }
    await expectNoEnglish(page);

    await row(page, 'Mo, ').click();
    await radio(sheet(page), es.status.sick).click();
    await radio(sheet(page), es.editor.scope_routine).click();
    await expectNoEnglish(page);
    await page.keyboard.press('Escape');

    for (const [tab, loaded] of [
        [es.tabs.calendar, 'enero de 2027'],
        [es.tabs.messages, 'Ida'],
        [es.tabs.contacts, 'Rosa'],
    ]) {
        await openTab(page, tab);
        await expect(words(page, loaded).first()).toBeVisible();
        await expectNoEnglish(page);
    }
});

test('the device’s language is the default, with English as the fallback', async ({ device }) => {
    for (const [locale, catalog] of Object.entries({ 'pt-BR': pt, no: nb, 'cy-GB': en })) {
        const page = await device('/', { locale });
        await expect(field(page, catalog.signIn.email)).toBeVisible();
        await expect(words(page, catalog.app.tagline)).toBeVisible();
    }
});

test('a language chosen at Sign in carries into the new account', async ({ device, server }) => {
    const page = await device();
    await row(page, 'Language').click();
    await radio(page, 'Español').click();
    await field(page, es.signIn.email).fill('nueva@example.org');
    await button(page, es.signIn.send).click();
    await field(page, es.signIn.code).fill(await server.takeCode('nueva@example.org'));
    await field(page, es.profile.name).fill('Rosa');
    await button(page, es.common.save).click();

    await expect(title(page)).toHaveText(es.buses.title);
    await page.reload();
    await expect(words(page, es.buses.emptyTitle)).toBeVisible();
});

test('the account’s language reaches a new device, and is there offline', async ({ elm: { pat } }) => {
    await pat.call('PATCH', '/account', { locale: 'es' });
    const page = await pat.open('/emergency-contacts', INSTALLABLE);
    await expect(title(page)).toHaveText(es.contacts.title);
    await untilInstalled(page);

    await page.context().setOffline(true);
    await page.reload();
    await expect(page.getByRole('status')).toContainText(es.sync.offline);
    await expect(page.getByRole('note')).toContainText(es.notice.title);
});
