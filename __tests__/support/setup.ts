import './memory';
import './nativeModules';

import { format } from 'node:util';

import { afterAll, afterEach, beforeAll, beforeEach, expect, jest } from '@jest/globals';

import { device, resetDevice } from './device';
import { ORIGIN, setSignal } from './network';
import { STARTS_AT } from './server';

// Hermes lacks these.
for (const name of ['PluralRules', 'Segmenter', 'DisplayNames', 'RelativeTimeFormat', 'ListFormat', 'Locale']) {
    delete Intl[name];
}
for (const name of ['toSorted', 'toReversed', 'toSpliced', 'with']) delete Array.prototype[name];

process.env.EXPO_PUBLIC_API_URL = ORIGIN;
process.env.EXPO_ROUTER_IMPORT_MODE = 'sync';
global.XMLHttpRequest = jest.requireActual('react-native/Libraries/Network/XMLHttpRequest').default;

// Replies arrive when they arrive, as on a phone, and not inside `act`.
process.env.RNTL_SKIP_AUTO_CLEANUP = 'true';
global.IS_REACT_ACT_ENVIRONMENT = false;

const core = jest.requireMock('expo-modules-core');
const { requireNativeModule, requireOptionalNativeModule } = core;
const PASSKEYS = 'ReactNativePasskeys';
core.requireOptionalNativeModule = (name) =>
    name === PASSKEYS ? device.authenticator : requireOptionalNativeModule(name);
core.requireNativeModule = (name) => (name === PASSKEYS && device.authenticator) || requireNativeModule(name);

// Only the date is moved. Timers stay real, since the server is.
const TIMERS = ['Timeout', 'Interval', 'Immediate'].flatMap((kind) => [`set${kind}`, `clear${kind}`]);
const OTHERS = ['nextTick', 'queueMicrotask', 'hrtime', 'performance', 'requestAnimationFrame', 'cancelAnimationFrame'];
beforeAll(() => void jest.useFakeTimers({ now: STARTS_AT, advanceTimers: true, doNotFake: [...TIMERS, ...OTHERS] }));
afterAll(() => void jest.useRealTimers());

const errors: string[] = [];
console.error = (...parts) => void errors.push(format(...parts));

beforeEach(() => {
    resetDevice();
    setSignal(true);
});

afterEach(() => void expect(errors.splice(0)).toEqual([]));
