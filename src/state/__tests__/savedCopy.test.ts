import { describe, expect, test } from 'vitest';

import { busOf, onDate } from '@/server/__tests__/support/client';
import { isEdit, isSnapshot, quiet } from '@/src/state/__tests__/support/network';
import { GRAN, restart, startStreet, TUESDAY } from '@/src/state/__tests__/support/street';

const JO = { name: 'Jo', relation: 'Aunt', phone: '+442079460958' };

/** Takes the request that `start` makes to the server, and keeps its reply back. */
async function delayed(network, start) {
    const before = network.pending();
    start().catch(() => undefined);
    await quiet();
    const [call] = network.pending((call) => !before.includes(call));
    await call.reach();
    return call;
}

describe('after a 401', () => {
    async function signedOutWithAnEdit() {
        const street = await startStreet();
        const app = await street.appOf(street.pat);
        expect(app.device.text()).toContain(GRAN);
        await street.pat.post('/auth/signout');
        await street.plan(app, 'sick');
        await street.network.flush();
        return { ...street, app };
    }

    test('the saved copy is gone, and the queue is sent when its user returns', async () => {
        const { app, world, bus, signIn, waitOut, entries, pat } = await signedOutWithAnEdit();
        expect(app.useSession.getState()).toMatchObject({ token: null, user: null, endedByServer: true });
        expect([app.copy(bus), app.device.keys('saved.'), app.device.keys('token')]).toEqual([undefined, [], []]);

        await signIn(await restart(app), await world.person('Pat'));
        await waitOut();
        expect(await entries()).toMatchObject([{ status: 'sick', authorId: pat.id }]);
    });

    test('the queue is neither shown to nor sent as the next user, though they are a co-guardian', async () => {
        const { app, sam, signIn, waitOut, entries } = await signedOutWithAnEdit();
        await signIn(app, sam);
        await waitOut();
        expect([await entries(), app.queue(), app.device.keys('queue.')]).toEqual([[], [], []]);
    });
});

describe('signing out', () => {
    test('offline leaves nothing of the user on the device, or in its other tab', async () => {
        const { appOf, pat, plan, network, bus } = await startStreet();
        const app = await appOf(pat);
        const tab = await app.device.open();
        app.device.offline = true;
        await plan(app, 'sick');
        await network.run(app.signOut());
        expect([...app.device.stored]).toEqual([]);
        expect([tab.useSession.getState().user, tab.copy(bus), tab.queue()]).toEqual([null, undefined, []]);
    });

    test.each([
        ['nobody', false],
        ['another user', true],
    ])('keeps replies that were on their way from %s', async (_, someoneElse) => {
        const { world, appOf, pat, plan, network, bus, signIn } = await startStreet();
        const app = await appOf(pat);
        await pat.post('/contacts', JO);
        await bus.addChild(pat, 'Kit');
        await plan(app, 'sick');
        void Promise.allSettled([app.refreshList(), app.refreshAccount(), app.refreshContacts()]);
        await quiet();
        const late = network.pending();
        for (const call of late) await call.reach();
        const isLate = (call) => late.includes(call);

        await network.run(app.signOut(), isLate);
        if (someoneElse) await signIn(app, await world.person('Otto'), isLate);
        await network.flush();
        expect(app.device.text()).not.toMatch(new RegExp(`${pat.id}|${bus.id}|\\${GRAN}|\\${JO.phone}`));
        expect(app.useSession.getState().user?.displayName).toBe(someoneElse ? 'Otto' : undefined);
        expect(app.useBuses.getState()).toMatchObject({ listFailure: null, list: someoneElse ? [] : null });
        expect(app.useOwnContacts.getState()).toEqual({ failure: null, contacts: someoneElse ? [] : null });
        expect([app.copy(bus), app.useEditQueue.getState()]).toEqual([undefined, { edits: [], stalled: null }]);
    });

    test('sends none of the remaining queue as the next user', async () => {
        const { appOf, pat, sam, plan, network, signIn, waitOut, entries } = await startStreet();
        const app = await appOf(pat);
        await plan(app, 'riding');
        await plan(app, 'sick');
        await network.pending(isEdit)[0].reach();
        await network.run(app.signOut(), isEdit);
        await signIn(app, sam, isEdit);
        await waitOut();
        expect(await entries()).toMatchObject([{ status: 'riding', authorId: pat.id }]);
    });

    test('is not taken for the server’s doing when a stray call follows it', async () => {
        const { appOf, pat, network } = await startStreet();
        const app = await appOf(pat);
        await network.run(app.signOut());
        await expect(network.run(app.refreshList())).rejects.toThrow('signed_out');
        expect(app.useSession.getState().endedByServer).toBe(false);
    });
});

test('a sign-in that is cut short never pairs the new user with a token that was left behind', async () => {
    const { appOf, pat, sam } = await startStreet();
    const user = await sam.get('/account');
    for (const writes of [1, 2, 3]) {
        const first = await appOf(pat);
        for (const key of first.device.keys('saved.')) first.device.stored.delete(key);
        const interrupted = await restart(first);
        interrupted.writesLeft = writes;
        void interrupted.beginSession({ token: sam.token, user });
        await quiet();
        expect([null, sam.token]).toContain((await restart(interrupted)).useSession.getState().token);
    }
});

describe('losing a bus', () => {
    test.each(['open', 'not open'])(
        'that is %s wipes its copy and no other, and reports the unsent edit',
        async (state) => {
            const { appOf, pat, olga, plan, network, bus, waitOut } = await startStreet();
            const other = await busOf(pat);
            const app = await appOf(pat);
            if (state === 'not open') app.selectBus(other.id);
            app.device.offline = true;
            await plan(app, 'sick');
            await network.flush();
            await olga.delete(`${bus.path}/members/${pat.id}`);
            app.device.offline = false;
            await waitOut();

            expect(app.device.text()).not.toMatch(/2025550143|Ada|Olga/);
            expect(Object.keys((await restart(app)).useBuses.getState().copies)).toEqual([other.id]);
            expect(app.useToasts.getState().toasts).toMatchObject([{ key: `lost.${bus.id}`, sticky: true }]);
            expect(app.queue()).toMatchObject([
                { stage: 'refused', childNames: ['Mo'], failure: { code: 'not_member' } },
            ]);
        },
    );

    test('is not undone by a snapshot that was on its way', async () => {
        const { appOf, pat, olga, network, bus } = await startStreet();
        const app = await appOf(pat);
        await bus.addChild(olga, 'Kit');
        const stale = await delayed(network, () => app.refreshBus(bus.id));
        await olga.delete(`${bus.path}/members/${pat.id}`);
        await network.flush((call) => call === stale);
        stale.answer();
        await quiet();
        expect([app.copy(bus), app.device.text().includes(GRAN)]).toEqual([undefined, false]);
    });

    test('is not inferred from a refusal that predates rejoining', async () => {
        const { appOf, pat, network, bus } = await startStreet();
        const app = await appOf(pat);
        await pat.delete(`${bus.path}/members/${pat.id}`);
        const stale = await delayed(network, () => app.refreshBus(bus.id));
        await network.flush((call) => call === stale);
        app.enterBus(await pat.post('/buses/join', { code: bus.code }));
        await network.flush((call) => call === stale);
        await network.flush();
        expect([app.useBuses.getState().currentId, app.copy(bus)]).toEqual([bus.id, await bus.snapshot()]);
    });

    test('is not inferred from a list that predates joining on another device', async () => {
        const { appOf, pat, network } = await startStreet();
        const app = await appOf(pat);
        const stale = await delayed(network, app.refreshList);
        const other = await busOf(pat);
        app.syncNow();
        await network.flush((call) => call === stale);
        await network.flush();
        expect([app.copy(other)?.bus.id, app.useToasts.getState().toasts]).toEqual([other.id, []]);
    });
});

describe('contacts', () => {
    test('a withdrawn number leaves the device at the next sync, and an older reply does not bring it back', async () => {
        const { appOf, pat, olga, gran, network, bus } = await startStreet();
        const app = await appOf(pat);
        await bus.addChild(olga, 'Kit');
        const stale = await delayed(network, () => app.refreshBus(bus.id));
        await olga.delete(`/contacts/${gran.id}/shares/${bus.id}`);
        await network.flush((call) => call === stale);
        await network.flush((call) => call !== stale && isSnapshot(call));
        expect([app.copy(bus).contacts, app.device.text().includes(GRAN)]).toEqual([[], false]);
    });

    test('switches end as the server has them when the replies to two shares cross', async () => {
        const { appOf, pat, network, bus } = await startStreet();
        const other = await busOf(pat);
        const { id } = await pat.post('/contacts', JO);
        const app = await appOf(pat);
        const first = await delayed(network, () => app.shareContact(id, bus.id, true));
        await network.run(app.shareContact(id, other.id, true), (call) => call === first);
        await network.flush();
        expect(app.useOwnContacts.getState().contacts[0].sharedBusIds.toSorted()).toEqual([bus.id, other.id].sort());
    });

    test.each(['older', 'newer'])('the newer of two lists stands when the %s arrives first', async (first) => {
        const { appOf, pat, network } = await startStreet();
        const app = await appOf(pat);
        const older = await delayed(network, app.refreshContacts);
        await pat.post('/contacts', JO);
        const newer = await delayed(network, app.refreshContacts);
        for (const call of first === 'older' ? [older, newer] : [newer, older]) {
            call.answer();
            await quiet();
        }
        expect(app.useOwnContacts.getState().contacts).toMatchObject([JO]);
    });
});

test('a full device drops the copy that it can’t replace, says so, and saves it once there is room', async () => {
    const { appOf, pat, olga, gran, ada, network, bus } = await startStreet();
    const small = await busOf(pat);
    await small.addChild(pat, 'Maximilian');
    const app = await appOf(pat);
    app.device.full = true;
    await olga.delete(`/contacts/${gran.id}`);
    await bus.set(olga, ada, 'sick', onDate(TUESDAY), { legs: ['AM', 'PM'] });
    await pat.patch(small.path, { name: 'Elm' });
    app.syncNow();
    await network.flush();
    expect([app.useBuses.getState().storageFull, app.device.text().includes(GRAN)]).toEqual([true, false]);
    expect(app.statusOf(bus, ada, TUESDAY)).toBe('sick');

    app.device.full = false;
    app.syncNow();
    await network.flush();
    expect(app.useBuses.getState().storageFull).toBe(false);
    expect((await restart(app)).statusOf(bus, ada, TUESDAY)).toBe('sick');
});
