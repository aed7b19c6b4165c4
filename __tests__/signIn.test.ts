import { expect, jest, test } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';

import { device } from './support/device';
import { ORIGIN, setSignal } from './support/network';
import { closeApp, find, followLink, openApp, openBoard, returnToApp, see, signIn, tap, type } from './support/phone';
import { apiAs, newAddress, newBus, newParent, ZONE } from './support/server';

test('a new parent signs in, makes a bus, adds a child, and finds the Board on reopening', async () => {
    openApp();
    await signIn(newAddress());

    await see('This app is not an emergency service.');
    await type('Your name', 'Pat');
    await tap('Save');
    await tap('Create a bus');
    await type('Bus name', 'Elm Street AM');
    await type('School name', 'Oak School');
    await tap('Create bus');
    await type('First name or nickname', 'Mo');
    await tap('Add child');
    await find('heading', 'Mo');
    await find('button', 'Add child', { busy: false });
    await tap('Go to the Board');
    await find('button', /^Mo, to school, Unsure, no answer yet. Mo, home, Unsure/);

    const [token] = device.keychain.values();
    expect((await apiAs(token)('GET /buses')).buses).toMatchObject([{ name: 'Elm Street AM', timeZone: ZONE }]);
    expect(JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()))).not.toContain(token);

    await closeApp();
    setSignal(true);
    openApp();
    await find('button', /^Mo, to school/);
});

test('a sign-in that the server has ended returns to Sign in and empties the keychain', async () => {
    const bus = await newBus();
    await openBoard(bus);

    await bus.pat.api('POST /auth/signout');
    returnToApp();

    await see('You are signed out. Sign in again.');
    expect(device.keychain.size).toBe(0);
});

test('an invite link that starts the app outlasts signing in', async () => {
    const [bus, kim] = [await newBus(), await newParent('Kim')];
    device.link = `${ORIGIN}/join-bus#${bus.code}`;
    openApp();
    await see('Sign in first. Your invite code is kept for you.');

    await signIn(kim.email);
    await tap('Join bus');

    await find('button', /Ava/);
    expect((await kim.api('GET /buses')).buses).toMatchObject([{ id: bus.id, role: 'member' }]);
});

test.each([`${ORIGIN}/join-bus`, 'schoolwalk://join-bus'])('a link to %s fills in the open app', async (address) => {
    const [bus, other] = [await newBus(), await newBus()];
    await other.addChild(other.sam, 'Zed');
    await openBoard(bus);

    followLink(`${address}#${other.code}`);
    await tap('Join bus');

    await find('button', /Zed/);
    expect((await bus.pat.api('GET /buses')).buses).toHaveLength(2);
});

test('where the passkey module is missing, as in Expo Go, no passkey is offered', async () => {
    const load = () => jest.isolateModules(() => jest.requireActual('react-native-passkeys'));
    expect(load).toThrow(/Cannot find native module/);
    openApp();
    await see(/This server sends no e-mail/);
    expect(screen.queryByRole('button', { name: 'Sign in with a passkey' })).toBeNull();
});

test('where it is present, it gets the server’s challenge, and cancelling leaves the e-mail code', async () => {
    const get = jest.fn(() => Promise.reject(new Error('UserCancelled')));
    device.authenticator = { isSupported: () => true, get };
    openApp();

    await tap('Sign in with a passkey');

    await see('The passkey didn’t work. Try again, or use an e-mail code.');
    await waitFor(() => expect(get).toHaveBeenCalledWith(expect.objectContaining({ challenge: expect.any(String) })));
});
