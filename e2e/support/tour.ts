import { readFileSync } from 'node:fs';

import { expect } from '@playwright/test';
import { createInstance } from 'i18next';

import { every, onDay } from './person';
import { sheet, title } from './screens';

export function catalogOf(locale) {
    const translation = JSON.parse(readFileSync(`src/i18n/locales/${locale}.json`, 'utf8'));
    const translator = createInstance({ lng: locale, resources: { [locale]: { translation } }, initAsync: false });
    translator.init();
    return translator.t;
}

/** Finds a control by the start of its catalog entry, whatever fills the placeholders. */
function finder(page, locale) {
    const t = catalogOf(locale);
    const pattern = (key) => {
        const escaped = t(key).replace(/[.*+?^$()|[\]\\]/g, '\\$&');
        return new RegExp(escaped.replace(/{{\w+}}/g, '.*'));
    };
    const exactly = (key) => new RegExp(`^${pattern(key).source}$`);
    const scope = async () => ((await sheet(page).count()) > 0 ? sheet(page) : page);
    const find = async (role, name) => (await scope()).getByRole(role, { name }).first();
    return {
        t,
        press: async (key, role = 'button') => (await find(role, exactly(key))).click(),
        /** For a control whose name goes on with more. */
        pressRow: async (key, role = 'button') => (await find(role, pattern(key))).click(),
        type: async (key, text) => (await find('textbox', exactly(key))).fill(text),
        sees: (key) => expect(page.getByText(pattern(key)).filter({ visible: true }).first()).toBeVisible(),
    };
}

/** A bus with one of everything that a screen can show, and names as long as they may be. */
export async function fillBus({ pat, sam, mo, ida }) {
    const sibling = await pat.addChild('Maximiliane-Charlott');
    const noor = await sam.addChild('نور');
    await pat.link(mo, sam);
    await pat.setStatus(mo, 'riding', { scope: every([1, 2, 3, 4]) });
    await pat.setStatus(sibling, 'not_riding', { legs: ['AM'], note: 'Dentist at 8:30, back after lunch' });
    await sam.setStatus(ida, 'sick');
    await sam.setStatus(noor, 'riding', { scope: onDay('2027-01-13') });
    await pat.addHoliday('Teacher training', '2027-01-14', '2027-01-15');
    await sam.shareContact('Rosalind Featherstonehaugh', '07700 900123');
    await sam.shareContact('Uncle Ben', '+1 202 555 0143 ext. 27', 'Uncle');
    await pat.addContact('June Reed', '020 7946 0958');
    await pat.addContact('Tom Reed', '07700 900456', 'Father');
    await sam.post('We go round by the library today.');
    await pat.post('Thanks!');
}

/** Each part opens screens and dialogs, and calls `look(page, name)` on every one. */
export const TOURS = {
    async 'signing in'({ device, server }, locale, options, look) {
        const page = await device('/', { ...options, locale });
        const { t, press, pressRow, type, sees } = finder(page, locale);
        await press('signIn.send');
        await sees('errors.bad_email');
        await look(page, 'sign-in');
        await pressRow('settings.language');
        await look(page, 'languages');
        await press('common.close');
        await type('signIn.email', 'kim@example.org');
        await press('signIn.send');
        await sees('signIn.code');
        await look(page, 'code');
        await type('signIn.code', await server.takeCode('kim@example.org'));
        await expect(title(page)).toHaveText(t('profile.title'));
        await look(page, 'profile');
        await type('profile.name', 'Kim');
        await press('common.save');
        await sees('buses.emptyTitle');
        await look(page, 'no buses');
        await press('buses.join');
        await type('join.code', 'K7MQ2XWD');
        await press('join.submit');
        await sees('errors.unknown');
        await look(page, 'join');
        await press('common.back');
        await press('buses.create');
        await look(page, 'create');
        await pressRow('busForm.timeZone');
        await sees('common.searchForMore');
        await look(page, 'zones');
    },

    async 'the Board'({ pat }, locale, options, look) {
        const page = await pat.open('/board', options);
        const { press, pressRow, type, sees } = finder(page, locale);
        await sees('board.oneRiderToday_AM');
        await look(page, 'board');
        await pressRow('board.changePlan');
        await press('status.sick', 'radio');
        await look(page, 'editor');
        await press('editor.scope_range', 'radio');
        await look(page, 'editor range');
        await press('editor.scope_routine', 'radio');
        await press('editor.hasEnd', 'switch');
        await look(page, 'editor routine');
        await type('editor.note', 'Hello');
        await press('common.close');
        await look(page, 'discard');
        await press('common.discard');
        await page.context().setOffline(true);
        await pressRow('board.changePlan');
        await press('status.sick', 'radio');
        await press('common.save');
        await sees('sync.retryNow');
        await look(page, 'board offline');
        await press('board.nextDay');
        await press('board.nextDay');
        await sees('board.noPlans');
        await look(page, 'holiday');
        await press('menu.title');
        await look(page, 'menu');
    },

    async contacts({ pat }, locale, options, look) {
        const page = await pat.open('/board', options);
        const { press, pressRow, type, sees } = finder(page, locale);
        await page.getByRole('button', { name: /Ida/ }).click();
        await look(page, 'call');
        await press('common.close');
        await press('tabs.contacts', 'tab');
        await look(page, 'contacts');
        await press('contacts.view_mine', 'radio');
        await sees('contacts.howItWorks');
        await look(page, 'my contacts');
        await press('contacts.shareNameWith', 'switch');
        await sees('contacts.shareWhat');
        await look(page, 'share');
        await press('common.cancel');
        await press('contacts.deleteName');
        await look(page, 'delete contact');
        await press('common.cancel');
        await press('contacts.add');
        await type('contacts.phone', '999');
        await press('common.save');
        await sees('errors.phone_short_code');
        await look(page, 'contact refused');
        await type('contacts.phone', '+44 20 7946 0000');
        await look(page, 'contact form');
        await pressRow('contacts.country');
        await look(page, 'countries');
    },

    async 'the Calendar and Messages'({ pat }, locale, options, look) {
        const page = await pat.open('/calendar', options);
        const { press, pressRow, sees } = finder(page, locale);
        await page.locator('#day-2027-01-19').click();
        await look(page, 'calendar');
        await press('holidays.add');
        await look(page, 'add holiday');
        await press('common.close');
        await press('holidays.deleteName');
        await look(page, 'delete holiday');
        await press('common.cancel');
        await page.getByRole('tab').nth(2).click();
        await sees('entries.holiday_added');
        await look(page, 'messages');
        await pressRow('messages.delete');
        await look(page, 'delete message');
    },

    async 'the settings'({ pat }, locale, options, look) {
        const page = await pat.open('/bus-list', options);
        const { press, pressRow, sees } = finder(page, locale);
        const lookAtSheet = async (key, name) => {
            await pressRow(key);
            await expect(sheet(page)).toBeVisible();
            await look(page, name);
            await press('common.close');
        };
        await sees('buses.today_AM');
        await look(page, 'buses');
        await page.goto('/my-children');
        await sees('children.toBoard');
        await look(page, 'children');
        await lookAtSheet('children.rename', 'rename');
        await lookAtSheet('children.link', 'link');
        await lookAtSheet('children.removeName', 'remove child');
        await page.goto('/bus-settings');
        await press('invites.create');
        await sees('invites.shownOnce');
        await look(page, 'bus settings');
        await lookAtSheet('invites.revoke', 'revoke');
        await lookAtSheet('busSettings.promote', 'promote');
        await lookAtSheet('busSettings.removeName', 'remove member');
        await page.goto('/settings');
        await sees('passkeys.about');
        await look(page, 'settings');
        await lookAtSheet('settings.delete', 'delete account');
        await press('contacts.view_mine');
        await sees('contacts.howItWorks');
        await look(page, 'contacts outside a bus');
    },
};

/** Runs one part of the tour on a full bus, with the organizer reading in `locale`. */
export async function takeTour(tour, { elm, device, server }, locale, options, look) {
    await fillBus(elm);
    await elm.pat.call('PATCH', '/account', { locale });
    await tour({ pat: elm.pat, device, server }, locale, { locale, ...options }, look);
}
