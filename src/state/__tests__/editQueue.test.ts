import { describe, expect, test } from 'vitest';

import { between, onDate, weekly } from '@/server/__tests__/support/client';
import { isEdit, isSnapshot, quiet } from '@/src/state/__tests__/support/network';
import { MINUTE, restart, startStreet, TUESDAY } from '@/src/state/__tests__/support/street';

const statuses = (entries) => entries.map(({ status }) => status);

test('offline edits outlast a restart, and are sent in order before the Board is fetched', async () => {
    const { appOf, pat, plan, network, bus, mo, entries } = await startStreet();
    const first = await appOf(pat);
    first.device.offline = true;
    for (const status of ['riding', 'unsure', 'sick']) await plan(first, status);
    const app = await restart(first);
    await network.flush();
    expect([app.statusOf(bus, mo, TUESDAY), app.useConnection.getState().offline]).toEqual(['sick', true]);

    const asked = [];
    Object.assign(app.device, { offline: false, intercept: (call) => void asked.push(call.name.split('/').at(-1)) });
    app.syncNow();
    await network.flush();
    expect(asked.slice(0, 4)).toEqual(['edits', 'edits', 'edits', 'snapshot']);
    expect(statuses(await entries())).toEqual(['riding', 'unsure', 'sick']);
    expect([app.device.keys('queue.'), app.useConnection.getState().offline]).toEqual([[], false]);
});

test('an edit whose reply is lost is sent again and applied once', async () => {
    const { appOf, pat, plan, network, waitOut, entries } = await startStreet();
    const app = await appOf(pat);
    await plan(app, 'sick');
    await quiet();
    const [call] = network.pending(isEdit);
    await call.reach();
    call.drop();
    await waitOut();
    expect([statuses(await entries()), app.queue()]).toEqual([['sick'], []]);
});

test('a refused edit is reverted and reported until dismissed, and the next one goes on', async () => {
    const { appOf, pat, olga, plan, network, bus, mo, entries } = await startStreet();
    const first = await appOf(pat);
    await olga.post(`${bus.path}/holidays`, { startDate: TUESDAY, label: 'Snow' });
    await plan(first, 'sick');
    await plan(first, 'riding', onDate('2027-01-13'));
    await network.flush();

    const app = await restart(first);
    expect(statuses(await entries())).toEqual(['riding']);
    expect(app.board(bus).dayStatuses).toMatchObject([{ childId: mo.id, date: '2027-01-13' }]);
    expect(app.queue()).toMatchObject([{ stage: 'refused', childNames: ['Mo'], failure: { code: 'no_school_day' } }]);
    await app.dismissRefusal(app.queue()[0]);
    expect(app.device.keys('queue.')).toEqual([]);
});

describe('a card never goes back through an old status', () => {
    test.each([
        ['days', onDate(TUESDAY)],
        ['routines', weekly([2], TUESDAY)],
    ])('while snapshots that predate its %s arrive', async (_, scope) => {
        const { appOf, pat, plan, network, bus, mo } = await startStreet();
        const app = await appOf(pat);
        const seen = app.watch(bus, mo, TUESDAY);
        await plan(app, 'riding', scope);
        await network.flush(isSnapshot);
        const stale = network.pending(isSnapshot);
        for (const call of stale) await call.reach();
        await plan(app, 'sick', scope);
        await network.flush((call) => call === stale[0]);
        await network.flush();
        expect([seen, app.queue()]).toEqual([['unsure', 'riding', 'sick'], []]);
    });

    test.each([
        ['wholly', onDate(TUESDAY), false],
        ['in part', between(TUESDAY, '2027-01-13'), true],
    ])('when its edit loses %s to a co-guardian’s later one', async (_, scope, partly) => {
        const { appOf, pat, sam, plan, network, bus, mo, pass, waitOut } = await startStreet();
        const app = await appOf(pat);
        const seen = app.watch(bus, mo, TUESDAY);
        app.device.offline = true;
        await plan(app, 'riding', scope);
        await network.flush();
        await pass(30 * MINUTE);
        await bus.set(sam, mo, 'sick', onDate(TUESDAY));
        app.device.offline = false;
        await waitOut();

        expect(seen).toEqual(['unsure', 'riding', 'sick']);
        expect(await bus.statusOf(mo, '2027-01-13')).toBe(partly ? 'riding' : 'unsure');
        const failure = { code: 'newer_write', kept: [{ date: TUESDAY, status: 'sick', updatedBy: sam.id }] };
        expect(app.queue()).toMatchObject([{ stage: 'refused', partly, failure }]);
    });

    test('in a hidden tab, when another tab sends the edit', async () => {
        const { appOf, pat, plan, network, bus, mo } = await startStreet();
        const front = await appOf(pat);
        const hidden = await front.device.open();
        hidden.visible = false;
        hidden.syncNow();
        const seen = hidden.watch(bus, mo, TUESDAY);
        await plan(front, 'sick');
        await network.flush((call) => call.app === hidden);
        expect([seen, hidden.queue()]).toEqual([['unsure', 'sick'], []]);
    });
});

test('two tabs that save in the same instant lose no edit, even when one is then closed', async () => {
    const { appOf, pat, plan, network, waitOut, entries } = await startStreet();
    const one = await appOf(pat);
    const other = await one.device.open();
    one.device.offline = true;
    await Promise.all([plan(one, 'riding'), plan(other, 'sick', onDate('2027-01-13'))]);
    await plan(other, 'not_riding');
    await network.flush();
    expect([one.queue().length, other.queue().length]).toEqual([3, 3]);

    other.kill();
    one.device.offline = false;
    await waitOut();
    const sent = statuses(await entries());
    expect([sent.toSorted(), sent.at(-1), one.queue()]).toEqual([['not_riding', 'riding', 'sick'], 'not_riding', []]);
});

test('two tabs that both send the queue apply each edit once, in order', async () => {
    const { appOf, pat, plan, waitOut, entries } = await startStreet();
    const tabs = [await appOf(pat)];
    tabs.push(await tabs[0].device.open());
    const made = ['riding', 'sick', 'unsure', 'not_riding'];
    for (const [index, status] of made.entries()) await plan(tabs[index % 2], status);
    await waitOut();
    expect([statuses(await entries()), ...tabs.map((tab) => tab.queue())]).toEqual([made, [], []]);
});

test.each([
    [200, '<html>Guest Wi-Fi</html>'],
    [200, ''],
    [200, '{"captive":true}'],
    [204, ''],
    [302, ''],
    [400, '{"error":"Bad Request","message":"Blocked"}'],
    [401, '<html>Log in</html>'],
    [401, '{"error":"unauthorized","message":"Log in to the proxy"}'],
    [403, '{"error":"forbidden","message":"Blocked"}'],
    [404, '{"error":"not_found"}'],
    [407, ''],
    [413, '<html>Too large</html>'],
    [429, '{"error":"too_many_requests","message":"Wait."}'],
    [500, '{"error":"server_error","message":"Sorry."}'],
    [503, ''],
])('%i %j in the server’s place loses neither an edit nor the saved copy', async (status, data) => {
    const { appOf, olga, pat, plan, network, bus, waitOut, entries } = await startStreet();
    const app = await appOf(pat);
    await network.run(app.saveContact({ name: 'Jo', relation: '', phone: '+442079460958' }));
    const before = new Map(app.device.stored);
    app.device.intercept = () => ({ status, data });
    await plan(app, 'sick');
    await network.run(Promise.allSettled([app.refreshList(), app.refreshAccount(), app.refreshContacts()]));
    await waitOut();
    expect(app.useEditQueue.getState()).toMatchObject({ edits: [{ stage: 'waiting' }], stalled: expect.any(Object) });
    expect(new Map([...app.device.stored].filter(([key]) => !key.includes('.queue.')))).toEqual(before);

    app.device.intercept = undefined;
    await waitOut();
    expect([statuses(await entries()), app.board(bus)]).toEqual([['sick'], await bus.snapshot(olga)]);
});

test('a rule that only a later server knows refuses the edit, and does not block the queue', async () => {
    const { appOf, pat, plan, network } = await startStreet();
    const app = await appOf(pat);
    app.device.intercept = (call) => isEdit(call) && { status: 409, data: '{"error":"new_rule","message":"No."}' };
    await plan(app, 'sick');
    await network.flush();
    expect(app.useEditQueue.getState()).toMatchObject({ edits: [{ stage: 'refused' }], stalled: null });
});

describe('on a full device', () => {
    test('saving fails, so that the editor stays open, and works once there is room', async () => {
        const { appOf, pat, plan, network, entries } = await startStreet();
        const app = await appOf(pat);
        app.device.full = true;
        await expect(plan(app, 'riding')).rejects.toThrow('No space left');
        app.device.full = false;
        await plan(app, 'sick');
        await network.flush();
        expect(statuses(await entries())).toEqual(['sick']);
    });

    test('every edit that was already queued is sent or reported', async () => {
        const { appOf, pat, plan, network, entries } = await startStreet();
        const app = await appOf(pat);
        await plan(app, 'riding');
        await plan(app, 'unsure', onDate('2027-01-16'));
        await plan(app, 'sick');
        app.device.full = true;
        await network.flush();
        expect(statuses(await entries())).toEqual(['riding', 'sick']);
        expect(app.queue()).toMatchObject([{ stage: 'refused', failure: { code: 'no_school_day' } }]);
    });
});
