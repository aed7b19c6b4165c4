import { randomUUID } from 'node:crypto';

import { vi } from 'vitest';

import { plansFor } from '@/src/domain/effectiveStatus';
import { quiet } from '@/src/state/__tests__/support/network';

const PREFIX = 'school-walk.1.';
const MODULES = [
    'account',
    'buses',
    'connection',
    'contacts',
    'editQueue',
    'launch',
    'preferences',
    'session',
    'sync',
    'thread',
    'toasts',
];

/** One storage, which outlives the apps that are opened on it: a phone, or a browser with its tabs. */
export function createDevice(network, entries = {}) {
    const device = {
        stored: new Map(Object.entries(entries)),
        apps: [],
        offline: false,
        full: false,
        /** May give a reply in the server's place. */
        intercept: undefined,
        text: () => JSON.stringify([...device.stored]),
        keys: (group) => [...device.stored.keys()].filter((key) => key.startsWith(PREFIX + group)),
        open: () => openApp(device, network),
    };
    return device;
}

function storageFor(app) {
    const { device } = app;
    const { stored } = device;
    // A killed app never hears back.
    const call =
        (work) =>
        async (...given) =>
            app.running ? work(...given) : new Promise(() => {});
    const change = (key, value) => {
        if (stored.get(key) === value) return;
        if (value === undefined) stored.delete(key);
        else stored.set(key, value);
        for (const other of device.apps.filter((other) => other !== app && other.running)) {
            setImmediate(() => other.onOtherTabWrite?.(key.slice(PREFIX.length)));
        }
        if ((app.writesLeft -= 1) === 0) app.kill();
    };
    return {
        getItem: call((key) => stored.get(key) ?? null),
        getAllKeys: call(() => [...stored.keys()]),
        multiGet: call((keys) => keys.map((key) => [key, stored.get(key) ?? null])),
        removeItem: call((key) => change(key)),
        multiRemove: call((keys) => keys.forEach((key) => change(key))),
        setItem: call((key, value) => {
            if (device.full && value.length > (stored.get(key)?.length ?? 0)) throw new Error('No space left');
            change(key, value);
        }),
    };
}

function mockAdapters(app) {
    const nothing = () => undefined;
    vi.doMock('@react-native-async-storage/async-storage', () => ({ default: storageFor(app) }));
    vi.doMock('expo-router', () => ({ router: { navigate: nothing } }));
    vi.doMock('@/src/theme/fonts', () => ({ loadFonts: nothing }));
    vi.doMock('@/src/services/device/tokenVault', () => import('@/src/services/device/tokenVault.web'));
    vi.doMock('@/src/services/device/apiOrigin', () => ({ apiOrigin: '' }));
    vi.doMock('@/src/services/device/random', () => ({ newId: randomUUID }));
    vi.doMock('@/src/services/device/region', () => ({ deviceLocale: () => 'en', formattingTag: () => 'en' }));
    vi.doMock('@/src/services/device/haptics', () => ({ feelSaved: nothing, feelWarning: nothing }));
    vi.doMock('@/src/services/device/localAlerts', () => ({ pushPlatform: 'web', showAlert: async () => true }));
    vi.doMock('@/src/services/device/inviteLinks', () => ({ onLink: () => nothing }));
    vi.doMock('@/src/services/device/lifecycle', () => ({
        isInForeground: () => app.visible,
        onCircumstanceChange: () => nothing,
        onOtherTabWrite: (listener) => ((app.onOtherTabWrite = listener), nothing),
    }));
}

/** Launches the app on modules of its own. Open one at a time, since all share the module registry. */
async function openApp(device, network) {
    const app = {
        device,
        running: true,
        visible: true,
        /** The app is killed as it makes the last of these. */
        writesLeft: Infinity,
        kill() {
            app.running = false;
            app.stop?.();
        },
        queue: () => app.useEditQueue.getState().edits,
        copy: (bus) => app.useBuses.getState().copies[bus.id]?.snapshot,
        /** What the Board draws. */
        board: (bus) => app.withQueuedEdits(app.copy(bus), app.queue()),
        statusOf: (bus, child, date, leg = 'AM') => plansFor(app.board(bus), { date, leg })(child.id).status,
        /** Each status that a card shows from now on, in turn. */
        watch(...card) {
            const seen = [app.statusOf(...card)];
            const look = () => app.statusOf(...card) !== seen.at(-1) && seen.push(app.statusOf(...card));
            [app.useBuses, app.useEditQueue].forEach((store) => store.subscribe(look));
            return seen;
        },
    };
    vi.resetModules();
    mockAdapters(app);
    for (const name of MODULES) Object.assign(app, await import(`../../${name}.ts`));
    const { client } = await import('@/src/services/client');
    client.defaults.adapter = network.adapterFor(app);
    device.apps.push(app);
    app.stop = app.launch();
    await quiet();
    await vi.advanceTimersByTimeAsync(0);
    return app;
}
