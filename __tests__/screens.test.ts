import { describe, expect, jest, test } from '@jest/globals';
import { screen, waitFor } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { LANGUAGE_NAMES } from '@/src/domain/locales';
import { i18n } from '@/src/i18n';

import { device } from './support/device';
import { find, holdPhone, openApp, openBoard, see, sheetCloses, tap, type } from './support/phone';
import { newBus } from './support/server';

const t = (key: string, values = {}) => i18n.t(key, values);
const startingWith = (key: string) => new RegExp(`^${t(key)}`);

/** The nearest value of a style, from an element outwards. */
function styleAround(element, name: string) {
    return StyleSheet.flatten(element.props.style)?.[name] ?? (element.parent && styleAround(element.parent, name));
}

describe.each([
    ['en', 'ltr'],
    ['ar', 'rtl'],
])('in %s', (locale, direction) => {
    async function shows(title: string) {
        expect(styleAround(await find('heading', title), 'direction')).toBe(direction);
    }

    async function peek(button: string | RegExp, title: string, role = 'button') {
        await tap(button, role);
        await find('button', t('common.close'));
        await shows(title);
        await tap(t('common.close'));
        await sheetCloses();
    }

    async function openFromMenu(key: string) {
        await tap(t('menu.title'));
        await shows(t('menu.title'));
        await tap(startingWith(key));
        await sheetCloses();
        await shows(t(key));
    }

    async function openBus() {
        const bus = await newBus(locale);
        await bus.share(bus.pat, 'Nana Rose', '+12025550143');
        await openBoard(bus);
        expect(i18n.getResource(i18n.language, 'translation', 'tabs.board')).toBe(
            jest.requireActual(`@/src/i18n/locales/${locale}.json`).tabs.board,
        );
        return bus;
    }

    test('Sign in offers the language', async () => {
        openApp();
        await tap(/^Language/);
        await tap(LANGUAGE_NAMES[locale], 'radio');
        await waitFor(() => expect(i18n.language).toBe(locale));
        await shows(t('signIn.title'));
    });

    test('the four tabs and their sheets render', async () => {
        const bus = await openBus();
        await shows(t('tabs.board'));
        await peek(new RegExp(t('board.changePlan')), t('editor.title', { names: 'Mo' }));
        await peek(t('contacts.forChild', { name: 'Mo' }), t('contacts.forChild', { name: 'Mo' }));

        await tap(t('tabs.calendar'), 'tab');
        await peek(t('holidays.add'), t('holidays.add'));

        await tap(startingWith('tabs.messages'), 'tab');
        await see(t('entries.joined', { name: 'Sam' }));
        await type(t('messages.write'), 'Running late');
        await tap(t('messages.send'));
        await peek(t('messages.delete'), t('messages.deleteTitle'));
        expect((await bus.sam.api(`GET /buses/${bus.id}/messages`)).messages.at(-1).body).toBe('Running late');

        await tap(t('tabs.contacts'), 'tab');
        await see(t('notice.title'));
        await see('Nana Rose');
        await tap(t('contacts.view_mine'), 'radio');
        const about = { name: 'Nana Rose' };
        await peek(t('contacts.editName', about), t('contacts.edit'));
        await peek(t('contacts.deleteName', about), t('contacts.deleteTitle', about));
    });

    test('the other screens and their sheets render', async () => {
        await openBus();
        const mo = { name: 'Mo' };
        const sam = { name: 'Sam' };

        await openFromMenu('children.title');
        await peek(t('children.rename', mo), t('children.rename', mo));
        await peek(t('children.link'), t('children.link'));
        await peek(t('children.removeName', mo), t('children.removeTitle', mo));
        await tap(t('common.back'));

        await openFromMenu('busSettings.title');
        await peek(t('invites.revoke'), t('invites.revokeTitle'));
        await peek(t('busSettings.removeName', sam), t('busSettings.removeName', sam));
        await peek(startingWith('busForm.timeZone'), t('busForm.timeZone'));
        await tap(t('invites.create'));
        await tap(t('invites.copyLink'));
        expect(device.clipboard).toMatch(/\/join-bus#[2-9A-Z]{8}$/);
        await tap(t('common.back'));

        await openFromMenu('settings.title');
        await peek(startingWith('profile.name'), t('profile.title'));
        await peek(t('settings.delete'), t('settings.deleteTitle'));
        await tap(t('settings.allowAlerts'));
        await waitFor(() => expect(device.alertsAllowed).toBe(true));
        await tap(t('common.back'));

        await shows(t('tabs.board'));
        await tap(t('common.back'));
        await shows(t('buses.title'));
        for (const key of ['buses.create', 'buses.join']) {
            await tap(t(key));
            await shows(t(key));
            await tap(t('common.back'));
        }
    });
});

test.each([
    ['ar', 2, 'two'],
    ['ar', 3, 'few'],
    ['pl', 5, 'many'],
])('without the engine’s plural rules, %s counts %i children in its “%s” form', async (locale, count, form) => {
    const bus = await newBus(locale);
    for (let child = 2; child < count; child += 1) await bus.addChild(bus.sam, `Child ${child}`);
    await openBoard(bus);

    const { board } = jest.requireActual(`@/src/i18n/locales/${locale}.json`);
    const words = board[`stillUnsure_${form}`].replace('{{count}}', count);
    const normalizer = (text: string) => text.replace(/\p{Cf}/gu, '');
    expect(screen.getByText(words, { normalizer })).toBeOnTheScreen();
});

test('on a tablet the cards stand in columns that follow the direction of the language', async () => {
    holdPhone(1180, 820);
    const bus = await newBus('ar');
    await bus.addChild(bus.sam, 'Zed');
    await openBoard(bus);

    const [first, second] = ['Ava', 'Zed'].map((name) => screen.getByText(name, { includeHiddenElements: true }));
    expect(styleAround(second, 'top')).toBe(styleAround(first, 'top'));
    expect(styleAround(second, 'start')).toBeGreaterThan(styleAround(first, 'start'));
});
