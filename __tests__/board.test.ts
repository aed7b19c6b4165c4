import { expect, test } from '@jest/globals';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Modal, Platform } from 'react-native';

import { device } from './support/device';
import { setSignal } from './support/network';
import {
    closeApp,
    find,
    openApp,
    openBoard,
    pickDate,
    returnToApp,
    see,
    sheetCloses,
    tap,
    type,
} from './support/phone';
import { newBus, TODAY } from './support/server';

async function savedDays(bus) {
    const { dayStatuses } = await bus.snapshot();
    return dayStatuses.map(({ date, leg, status }) => `${date} ${leg} ${status}`).sort();
}

test('Sick today is three taps, is felt, and reaches the server for both walks', async () => {
    const bus = await newBus();
    await openBoard(bus);

    await tap(/^Mo, to school, Unsure/);
    await tap('Sick', 'radio');
    await find('radio', 'Both', { checked: true });
    await tap('Save');

    await sheetCloses();
    await find('button', /^Mo, to school, Sick, set by Pat.* Mo, home, Sick/);
    expect(device.haptics).toEqual(['success']);
    await waitFor(async () => expect(await savedDays(bus)).toEqual([`${TODAY} AM sick`, `${TODAY} PM sick`]));
});

test('the system’s date picker moves the Board, and a holiday there closes editing', async () => {
    const bus = await newBus();
    await bus.pat.api(`POST /buses/${bus.id}/holidays`, { startDate: '2030-01-21', label: 'Teacher day' });
    await openBoard(bus);
    await see('Today · Tue, Jan 15');

    const picker = await pickDate('Date', '2030-01-21');

    expect(picker.value.toDateString()).toBe('Tue Jan 15 2030');
    await see('Mon, Jan 21');
    await see('Holiday: Teacher day');
    expect(screen.queryByRole('button', { name: /Change plan/ })).toBeNull();
});

test('a routine with an end date is saved, and shows on its weekdays only', async () => {
    const bus = await newBus();
    await openBoard(bus);

    await tap(/^Mo, to school/);
    await tap('Riding', 'radio');
    await tap('Home', 'radio');
    await tap('Routine', 'radio');
    for (const day of ['Monday', 'Wednesday', 'Friday']) await tap(day, 'checkbox');
    await tap('Set an end date', 'switch');
    await pickDate('Last day', '2030-02-28');
    await see('Mo will be Riding every Tue and Thu from Tue, Jan 15 to Thu, Feb 28, for the walk home.');
    await tap('Save');

    await find('button', /Mo, home, Riding, from routine/);
    await tap('Next day');
    await find('button', /Mo, home, Unsure, no answer yet/);
    const routine = { leg: 'PM', status: 'riding', weekdays: [2, 4], startDate: TODAY, endDate: '2030-02-28' };
    await waitFor(async () => expect((await bus.snapshot()).routines).toMatchObject([routine]));
});

test('the back button asks before it discards a note', async () => {
    await openBoard(await newBus());
    await tap(/^Mo, to school/);
    await type('Note (optional, everyone in the bus sees it)', 'Dentist');

    fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
    await tap('Keep editing');
    expect(screen.getByDisplayValue('Dentist')).toBeOnTheScreen();

    fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
    await tap('Discard');
    await sheetCloses();
});

test('an edit made with no signal outlasts a restart and is sent on returning', async () => {
    const bus = await newBus();
    await openBoard(bus);
    setSignal(false);
    await tap(/^Mo, to school/);
    await tap('Not riding', 'radio');
    await tap('Save');
    await sheetCloses();

    await closeApp();
    openApp();
    await find('button', /Not riding, Not sent yet: others still see Unsure/);
    expect(await savedDays(bus)).toEqual([]);

    setSignal(true);
    returnToApp();
    await find('button', /^Mo, to school, Not riding, set by Pat/);
    expect(await savedDays(bus)).toEqual([`${TODAY} AM not_riding`]);
});

test('when another family drops out, the lone rider’s guardian gets a banner, a buzz and one alert', async () => {
    const bus = await newBus();
    await bus.pat.api('PATCH /account', { notifications: { changes: false } });
    await bus.setToday(bus.sam, bus.ava, 'riding');
    await bus.setToday(bus.pat, bus.mo, 'riding');
    device.alertsAllowed = true;
    await openBoard(bus);
    expect(device.haptics).toEqual([]);

    await bus.setToday(bus.sam, bus.ava, 'sick');
    await see('Only Mo is riding to school today.');
    await waitFor(async () => expect((await bus.pat.api('GET /notifications')).notifications).toHaveLength(1));
    returnToApp();

    const channelId = Platform.select({ android: 'default' });
    const body = 'Only Mo is riding to school with Elm Street on Tue, Jan 15.';
    await waitFor(() => expect(device.alerts).toEqual([{ title: 'Only one child is riding', body, channelId }]));
    expect([...device.channels]).toEqual(channelId ? [channelId] : []);
    expect(new Set(device.haptics)).toEqual(new Set(['warning']));
});
