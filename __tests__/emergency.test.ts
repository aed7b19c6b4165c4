import { expect, test } from '@jest/globals';
import BottomSheet from '@gorhom/bottom-sheet';
import { act, screen, waitFor, within } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { device } from './support/device';
import { setSignal } from './support/network';
import { closeApp, find, openApp, openBoard, see, sheetCloses, tap, top, type } from './support/phone';
import { newBus } from './support/server';

const NOTICE = 'This app is not an emergency service.';

async function busWithContacts() {
    const bus = await newBus();
    await bus.share(bus.pat, 'Uncle Lee', '+12025550111');
    await bus.share(bus.sam, 'Nana Rose', '+1 202 555 0143 ext. 12');
    return bus;
}

async function expectFixedNotice() {
    await see(NOTICE);
    for (const scroller of top().UNSAFE_getAllByType(ScrollView)) {
        expect(within(scroller).queryByText(NOTICE)).toBeNull();
    }
}

test('with no signal and a restarted app, two taps dial the right family', async () => {
    await openBoard(await busWithContacts());
    await closeApp();

    openApp();
    await see(/^Offline · saved 7:2/);
    await tap('Contacts for Ava');
    await tap('Call Nana Rose, Grandparent');

    await waitFor(() => expect(device.opened).toEqual(['tel:+12025550143']));
    await see('(202) 555-0143');
    await see('Extension 12');
    await expectFixedNotice();
    expect(top().queryByText('Uncle Lee')).toBeNull();
});

test('a device that cannot dial says so and offers to copy the number', async () => {
    device.canDial = false;
    await openBoard(await busWithContacts());

    await tap('Contacts for Ava');
    await tap('Call Nana Rose, Grandparent');
    await see(/this device can’t dial/);
    await tap('Copy number');

    await see('Copied');
    expect(device.clipboard).toBe('+12025550143');
});

test('the notice stays fixed on Emergency contacts: full, empty and offline', async () => {
    const bus = await newBus();
    await bus.share(bus.sam, 'Nana Rose', '+12025550143');
    await openBoard(bus);
    await see('Not an emergency service. Adult supervision is still needed.');

    await tap('Contacts', 'tab');
    await see('Nana Rose');
    await expectFixedNotice();

    await tap('My contacts', 'radio');
    await see('Who should be called?');
    await expectFixedNotice();

    setSignal(false);
    await see(/^You are offline/);
    await expectFixedNotice();
});

test('a new contact is private until it is shared', async () => {
    const bus = await newBus();
    await openBoard(bus);
    await tap('Share a number to call in an emergency');

    await tap('Add a contact');
    await type('Phone number', '020 7946 0958');
    await type('Name', 'Gran');
    await tap('Grandparent', 'radio');
    await see(NOTICE);
    await tap(/^Country/);
    await type('Search by country or calling code', 'united king');
    await tap(/^United Kingdom/);
    await see('+44 20 7946 0958');
    await tap('Save');
    await sheetCloses();
    expect((await bus.snapshot()).contacts).toEqual([]);

    await tap('Share Gran with Elm Street', 'switch');
    await see(/anyone who joins later: Sam/);
    await tap('Share');

    await find('switch', 'Share Gran with Elm Street', { checked: true });
    expect((await bus.snapshot()).contacts).toMatchObject([{ name: 'Gran', phone: '+442079460958' }]);
});

test('swiping the country picker away raises the form again, with what was typed', async () => {
    await openBoard(await newBus());
    await tap('Share a number to call in an emergency');
    await tap('Add a contact');
    await type('Name', 'Gran');
    await tap(/^Country/);

    const lowered = screen.UNSAFE_getByType(BottomSheet).instance;
    act(() => lowered.props.onClose());

    expect(screen.UNSAFE_getByType(BottomSheet).instance === lowered).toBe(false);
    expect(screen.getByDisplayValue('Gran')).toBeOnTheScreen();
});

test('a recycled cell does not hand one contact’s message to the next', async () => {
    const bus = await newBus();
    const rose = await bus.share(bus.pat, 'Nana Rose', '+12025550143');
    await openBoard(bus);
    await tap('Contacts', 'tab');
    await tap('My contacts', 'radio');
    await tap('Share Nana Rose with Elm Street', 'switch');
    await see('No longer shared with Elm Street.');

    await bus.pat.api(`DELETE /contacts/${rose.id}`);
    await bus.pat.api('POST /contacts', { name: 'Uncle Lee', relation: 'Uncle', phone: '+12025550111' });
    await bus.setToday(bus.sam, bus.ava, 'sick');

    await see('Uncle Lee');
    expect(screen.queryByText('No longer shared with Elm Street.')).toBeNull();
});
