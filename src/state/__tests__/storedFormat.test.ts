import { expect, test } from 'vitest';

import { editSchema } from '@/src/domain/schemas';
import { createDevice } from '@/src/state/__tests__/support/device';
import { createNetwork, isEdit, quiet } from '@/src/state/__tests__/support/network';
import stored from '@/src/state/__tests__/support/storedFormat1.json';
import { freezeTime } from '@/src/state/__tests__/support/street';

/** The fixture is what release 1.0 left on a device. Never change it: a new format must still open it. */
async function openOldDevice() {
    freezeTime('2027-01-11T09:00:00Z');
    const network = createNetwork();
    const entries = Object.entries(stored).map(([key, value]) => [key, JSON.stringify(value)]);
    const app = await createDevice(network, Object.fromEntries(entries)).open();
    return { app, network };
}

test('a device in format 1 opens whole with no network', async () => {
    const { app, network } = await openOldDevice();
    app.device.offline = true;
    await network.flush();
    const { list, currentId, confirmedAt } = app.useBuses.getState();
    const [bus] = list;
    const { children, contacts, holidays } = app.board(bus);
    const week = (name) => {
        const child = children.find((child) => child.name === name);
        return [12, 13, 14, 15].map((day) => app.statusOf(bus, child, `2027-01-${day}`));
    };

    expect(app.useSession.getState()).toMatchObject({ restored: true, user: { displayName: 'Pat' } });
    expect([bus.name, currentId, confirmedAt[bus.id]]).toEqual(['Elm Street AM', bus.id, expect.any(Number)]);
    expect(week('Mo')).toEqual(['sick', 'riding', 'not_riding', 'riding']);
    expect(week('Ada')).toEqual(['riding', 'riding', 'not_riding', 'riding']);
    expect(holidays).toMatchObject([{ label: 'Training days', startDate: '2027-01-18', endDate: '2027-01-19' }]);
    expect(contacts.map(({ phone, extension }) => [phone, extension]).sort()).toEqual([
        ['+12025550143', null],
        ['+442079460958', '27'],
    ]);
    expect(app.useOwnContacts.getState().contacts).toMatchObject([{ name: 'Jo', sharedBusIds: [bus.id] }]);
    expect(app.usePreferences.getState()).toEqual({ locale: 'en', appearance: 'system', highContrast: true });
    await app.restoreDraft(bus.id);
    expect(app.useDrafts.getState().drafts[bus.id].body).toBe('See you at the corner');
    expect(app.queue()).toMatchObject([
        { stage: 'refused', childNames: ['Mo'], failure: { code: 'newer_write', kept: [{ status: 'sick' }] } },
        { stage: 'sent' },
        { stage: 'waiting' },
        { stage: 'waiting' },
    ]);
});

test('its waiting edits go out in order, with their ids and ages, in a form that the server takes', async () => {
    const { app, network } = await openOldDevice();
    for (const { edit, madeAt } of app.queue().slice(2)) {
        const [call] = network.pending(isEdit);
        expect(call.config.headers.Authorization).toBe('Bearer not-a-real-token');
        expect(editSchema.parse(JSON.parse(call.config.data))).toEqual({ edit, ageMs: Date.now() - madeAt });
        call.answer({ status: 200, data: { kept: [], revision: 99 } });
        await quiet();
    }
    expect(app.queue().map(({ stage }) => stage)).toEqual(['refused', 'sent', 'sent', 'sent']);
});
