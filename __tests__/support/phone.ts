import { afterAll, afterEach, beforeAll, expect, jest } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import {
    act,
    cleanupAsync,
    configure,
    fireEvent,
    render,
    screen,
    waitFor,
    within,
} from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/build/testing-library/mock-config';
import { createElement } from 'react';
import { DeviceEventEmitter, Dimensions, Modal, Platform } from 'react-native';

import { beginSession } from '@/src/state/account';
import { selectBus } from '@/src/state/buses';

import { wipeMemory } from './memory';
import { setSignal } from './network';
import { codeFor, startServer, stopServer } from './server';

// Only a failing test waits this long.
configure({ asyncUtilTimeout: 60_000 });

export function holdPhone(width = 390, height = 844) {
    const size = { width, height, scale: 3, fontScale: 1 };
    Dimensions.set({ window: size, screen: size });
}

/** The router's own `renderRouter` is passed over because it fakes timers and silences links. */
export function openApp() {
    render(createElement(ExpoRoot, { context: getMockContext('./app') }));
}

/** As when the system ends the app: requests and timers die, and only what was stored is left. */
export async function closeApp() {
    await cleanupAsync();
    setSignal(false);
    // What the lost requests set off has to settle before its timers can be stopped.
    await new Promise((resolve) => setTimeout(resolve, 20));
    wipeMemory();
}

beforeAll(() => holdPhone());
beforeAll(startServer);
afterAll(stopServer);
afterEach(async () => {
    await closeApp();
    await AsyncStorage.clear();
    holdPhone();
});

/** A sheet covers everything behind it. */
function front() {
    return screen.UNSAFE_queryAllByType(Modal).at(-1);
}

export function top() {
    const sheet = front();
    return sheet ? within(sheet) : screen;
}

export function find(role: string, name: string | RegExp, state = {}) {
    return waitFor(() => top().getByRole(role, { name, ...state }));
}

export function see(text: string | RegExp) {
    return waitFor(() => top().getAllByText(text)[0]);
}

/** Acts only on an element that no reply has replaced since it was found. */
async function actOn(get, action) {
    const element = await waitFor(get);
    if (screen.UNSAFE_root.findAll((node) => node === element).length === 0) return actOn(get, action);
    action(element);
}

export function tap(name: string | RegExp, role = 'button') {
    return actOn(() => top().getByRole(role, { name, disabled: false, busy: false }), fireEvent.press);
}

export function type(label: string, text: string) {
    return actOn(
        () => top().getByLabelText(label),
        (field) => fireEvent.changeText(field, text),
    );
}

export function sheetCloses() {
    return waitFor(() => expect(Boolean(front())).toBe(false));
}

export function returnToApp() {
    act(() => DeviceEventEmitter.emit('app.change', 'active'));
}

export function followLink(url: string) {
    act(() => DeviceEventEmitter.emit('url', { url }));
}

export async function signIn(email: string) {
    await type('E-mail address', email);
    await tap('Send me a code');
    await see(/printed in the server’s terminal/);
    await type('Sign-in code', await codeFor(email));
}

/** Starts the app on the Board, as Pat finds it the morning after signing in. */
export async function openBoard(bus) {
    await beginSession(bus.pat);
    selectBus(bus.id);
    openApp();
    await find('button', /Ava/);
}

/** Picks a day in the system's picker, which speaks in the phone's zone. Gives what the picker was opened with. */
export async function pickDate(label: string, date: string) {
    await tap(label);
    const android = Platform.OS === 'android';
    const picker = android
        ? jest.mocked(DateTimePickerAndroid.open).mock.lastCall[0]
        : screen.UNSAFE_getByType('DateTimePicker').props;
    act(() => picker.onChange({ type: 'set' }, new Date(`${date}T23:30`)));
    if (!android) await tap('Done');
    return picker;
}
