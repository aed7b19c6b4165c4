import { test as base, expect } from '@playwright/test';

import { BREAKFAST } from './dates';
import { Devices, type OpenDevice } from './device';
import { Person } from './person';
import { Server } from './server';

type Fixtures = {
    /** Where the clock stands when the test begins. */
    startsAt: number;
    server: Server;
    devices: Devices;
    /** Opens a browser on which nobody is signed in. */
    device: OpenDevice;
    /** Signs someone up, with a finished profile. */
    person: (name: string) => Promise<Person>;
    /** Moves the clock of the server and of every browser. */
    travelTo: (now: number) => Promise<void>;
    /** The bus Elm Street: Pat organizes it and has Mo, and Sam has Ida. Nothing is planned or shared. */
    elm: { bus; pat: Person; sam: Person; mo; ida };
};

export const test = base.extend<Fixtures>({
    startsAt: [BREAKFAST, { option: true }],

    server: async ({ startsAt }, provide) => {
        const server = new Server(startsAt);
        await server.start();
        await provide(server);
        await server.remove();
    },

    devices: async ({ browser, server }, provide) => {
        const devices = new Devices(browser, server);
        await provide(devices);
        await devices.close();
        expect(devices.errors, 'page errors and CSP violations').toEqual([]);
    },

    device: ({ devices }, provide) => provide(devices.open),

    person: ({ server, device }, provide) =>
        provide(async (name) => {
            const person = new Person(name, server, device);
            await person.signIn();
            await person.call('PATCH', '/account', { displayName: name });
            return person;
        }),

    travelTo: ({ server, devices }, provide) =>
        provide(async (now) => {
            await server.setClock(now);
            await devices.setClock(now);
        }),

    elm: async ({ person }, provide) => {
        const [pat, sam] = await Promise.all([person('Pat'), person('Sam')]);
        const bus = await pat.createBus();
        await sam.join(pat);
        await provide({ bus, pat, sam, mo: await pat.addChild('Mo'), ida: await sam.addChild('Ida') });
    },
});

export { expect };
