import { onTestFinished, vi } from 'vitest';

import { busOf, editOf, onDate } from '@/server/__tests__/support/client';
import { START, startWorld } from '@/server/__tests__/support/world';
import { createDevice } from '@/src/state/__tests__/support/device';
import { createNetwork } from '@/src/state/__tests__/support/network';

export const TUESDAY = '2027-01-12';
export const GRAN = '+12025550143';
export const MINUTE = 60_000;

export function freezeTime(now = START) {
    const toFake = ['Date', 'setTimeout', 'clearTimeout', 'setInterval', 'clearInterval'];
    vi.useFakeTimers({ now: Date.parse(now), toFake });
    onTestFinished(() => void vi.useRealTimers());
}

/** A real server with one bus. Pat and Sam look after Mo; Olga organizes, has Ada, and shares Gran's number. */
export async function startStreet() {
    const world = await startWorld();
    const [olga, pat, sam] = await world.people('Olga', 'Pat', 'Sam');
    const bus = await busOf(olga, [pat, sam]);
    const [mo, ada] = [await bus.addChild(pat, 'Mo'), await bus.addChild(olga, 'Ada')];
    await pat.put(`/children/${mo.id}/guardians/${sam.id}`);
    const gran = await bus.share(olga, GRAN);
    const network = createNetwork(world);
    freezeTime();

    async function signIn(app, person, stuck?) {
        await app.beginSession({ token: person.token, isNew: false, user: await person.get('/account') });
        app.selectBus(bus.id);
        await network.flush(stuck);
        return app;
    }

    async function pass(ms) {
        world.pass(ms);
        await vi.advanceTimersByTimeAsync(ms);
    }

    return {
        ...{ world, network, bus, olga, pat, sam, mo, ada, gran, signIn, pass },
        /** A new device, signed in and showing the Board. */
        appOf: async (person) => signIn(await createDevice(network).open(), person),
        /** Sets a plan of Mo's, as the editor does. */
        plan: (app, status, scope = onDate(TUESDAY)) =>
            app.queueEdit(bus.id, editOf(mo, status, scope, { note: null }), ['Mo']),
        /** Lets every back-off run out, with the network as it stands. */
        async waitOut() {
            await network.flush();
            await pass(20_000);
            await network.flush();
        },
        /** The change entries about plans, oldest first. */
        async entries() {
            const messages = [];
            for (let hasMore = true; hasMore;) {
                const page = await olga.get(`${bus.path}/messages${messages[0] ? `?before=${messages[0].id}` : ''}`);
                messages.unshift(...page.messages);
                hasMore = page.hasMore;
            }
            return messages
                .filter(({ data }) => data?.type === 'plan')
                .map(({ authorId, data }) => ({ authorId, ...data }));
        },
    };
}

export function restart(app) {
    app.kill();
    return app.device.open();
}
