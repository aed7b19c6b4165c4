import { describe, expect, test, vi } from 'vitest';

import { busOf, onDate } from '@/server/__tests__/support/client';
import { startMailServer } from '@/server/__tests__/support/smtp';
import { START, startWorld } from '@/server/__tests__/support/world';
import { DAY, MINUTE } from '@/server/time';
import { catalogLoaders } from '@/src/i18n/catalogs';

const TUESDAY = '2027-01-12';
const EVENING = '2027-01-11T18:00:00Z';

/** Pat's Mo rides on `walk`; Kim's Ada has no plan yet. */
async function setUp({ walk = TUESDAY, details = {}, child = 'Mo', ...options } = {}) {
    const world = await startWorld(options);
    const [pat, kim] = await world.people('Pat', 'Kim');
    const bus = await busOf(pat, [kim], details);
    const [mo, ada] = [await bus.addChild(pat, child), await bus.addChild(kim, 'Ada')];
    await bus.set(pat, mo, 'riding', onDate(walk));
    async function warningsAt(instant?: string, reader = pat) {
        if (instant) world.setClock(instant);
        await world.tick();
        const { notifications } = await reader.get('/notifications');
        return notifications.filter(({ kind }) => kind === 'one_rider').map(({ payload }) => payload);
    }
    await world.tick();
    return { world, pat, kim, bus, mo, ada, warningsAt };
}

describe('the one-rider warning', () => {
    test.each([
        ['2027-03-26', 'Europe/London', '2027-03-25T18:00:00Z'],
        ['2027-03-29', 'Europe/London', '2027-03-28T17:00:00Z'],
        ['2027-01-12', 'Asia/Kathmandu', '2027-01-11T12:15:00Z'],
        ['2027-11-08', 'America/Los_Angeles', '2027-11-08T02:00:00Z'],
    ])('for %s in %s comes once, at %s, to the guardian only', async (walk, timeZone, at) => {
        const earlier = (ms) => new Date(Date.parse(at) - ms).toISOString();
        const { world, kim, bus, mo, warningsAt } = await setUp({ walk, details: { timeZone }, at: earlier(2 * DAY) });
        expect(await warningsAt(earlier(DAY))).toEqual([]);
        expect(await warningsAt(earlier(1))).toEqual([]);
        const warning = { busId: bus.id, date: walk, leg: 'AM', childId: mo.id };
        expect(await warningsAt(at)).toEqual([warning]);
        world.pass(DAY);
        expect(await warningsAt()).toEqual([warning]);
        expect(await warningsAt(undefined, kim)).toEqual([]);
    });

    test('catches up after downtime on the day itself, and a restart does not repeat it', async () => {
        const { world, pat, bus, mo, warningsAt } = await setUp({ onDisk: true });
        await world.restart();
        expect(await warningsAt('2027-01-12T23:59:00Z')).toHaveLength(1);
        await bus.set(pat, mo, 'riding', onDate(TUESDAY));
        await world.restart();
        expect(await warningsAt()).toHaveLength(1);
    });

    test('is not sent once the day has passed', async () => {
        const { warningsAt } = await setUp();
        expect(await warningsAt('2027-01-13T00:00:00Z')).toEqual([]);
    });

    test.each([
        ['falls sick', ({ kim, bus, ada }) => bus.set(kim, ada, 'sick', onDate(TUESDAY))],
        ['is removed', ({ kim, ada }) => kim.delete(`/children/${ada.id}`)],
        ['leaves with her family', ({ kim, bus }) => kim.delete(`${bus.path}/members/${kim.id}`)],
        ['goes with a deleted account', ({ kim }) => kim.delete('/account')],
    ])('is not sent for two riders, and comes when the second %s late', async (_, drop) => {
        const scene = await setUp();
        await scene.bus.set(scene.kim, scene.ada, 'riding', onDate(TUESDAY));
        expect(await scene.warningsAt(EVENING)).toEqual([]);
        expect(await scene.warningsAt('2027-01-12T07:20:00Z')).toEqual([]);
        await drop(scene);
        expect(await scene.warningsAt()).toMatchObject([{ childId: scene.mo.id }]);
    });

    test('is not sent for no riders, and is counted by leg and child', async () => {
        const { pat, kim, bus, mo, ada, warningsAt } = await setUp();
        await bus.set(pat, mo, 'not_riding', onDate(TUESDAY));
        expect(await warningsAt(EVENING)).toEqual([]);
        await bus.set(pat, mo, 'riding', onDate(TUESDAY), { legs: ['AM', 'PM'] });
        expect((await warningsAt()).map(({ leg }) => leg).sort()).toEqual(['AM', 'PM']);
        await bus.set(pat, mo, 'sick', onDate(TUESDAY));
        await bus.set(kim, ada, 'riding', onDate(TUESDAY));
        expect(await warningsAt(undefined, kim)).toMatchObject([{ childId: ada.id, leg: 'AM' }]);
    });

    test('is not sent for a holiday, until that is deleted', async () => {
        const { pat, bus, warningsAt } = await setUp();
        const holiday = await pat.post(`${bus.path}/holidays`, { startDate: TUESDAY, label: 'Snow day' });
        expect(await warningsAt(EVENING)).toEqual([]);
        await pat.delete(`${bus.path}/holidays/${holiday.id}`);
        expect(await warningsAt()).toHaveLength(1);
    });

    test('follows a change of time zone', async () => {
        const { pat, bus, warningsAt } = await setUp();
        expect(await warningsAt(START)).toEqual([]);
        await pat.patch(bus.path, { timeZone: 'Pacific/Auckland' });
        expect(await warningsAt()).toHaveLength(1);
    });

    test('opens no transaction while no bus is due', async () => {
        const { world } = await setUp();
        const write = vi.spyOn(world.server.context.store, 'write');
        world.pass(MINUTE);
        await world.tick();
        expect(write).not.toHaveBeenCalled();
    });
});

describe('its mail', () => {
    async function setUpMail(options = {}) {
        const mail = await startMailServer();
        return { mail, ...(await setUp({ env: { SMTP_URL: mail.url }, ...options })) };
    }

    test('goes to each guardian who wants it, as plain text that keeps names as typed', async () => {
        const names = { child: '<b>{{bus}}</b> $& é', details: { name: '{{date}} $t(notice.line)' } };
        const { mail, pat, kim, mo, warningsAt } = await setUpMail(names);
        await pat.put(`/children/${mo.id}/guardians/${kim.id}`);
        await kim.patch('/account', { notifications: { oneRider: false } });
        expect(await warningsAt(EVENING, kim)).toEqual([]);
        expect(await warningsAt()).toHaveLength(1);

        expect(mail.letters).toMatchObject([{ to: [pat.email] }]);
        const [{ head, text }] = mail.letters;
        expect(head).toContain('Content-Type: text/plain');
        expect(text).toContain(
            `Only ${names.child} is riding to school with ${names.details.name} on Tuesday, January 12.`,
        );
        expect(text).toContain('not an emergency service');
    });

    test('is in the reader’s language', async () => {
        const { mail, pat, warningsAt } = await setUpMail();
        const catalog = { mail: { oneRiderBody_AM: 'Vain {{child}}, {{date}}.' } };
        catalogLoaders.fi = async () => ({ default: catalog });
        await pat.patch('/account', { locale: 'fi' });
        await warningsAt(EVENING);
        expect(mail.letters[0].text).toMatch(/^Vain Mo, tiistai\S* 12\. tammikuuta\./);
    });

    test('outlasts an outage and a restart, and is sent once', async () => {
        const { world, mail, warningsAt } = await setUpMail({ onDisk: true });
        mail.failWith = 451;
        expect(await warningsAt(EVENING)).toHaveLength(1);
        await world.restart();
        mail.failWith = 0;
        for (const minutes of [1, 10, 60]) {
            world.pass(minutes * MINUTE);
            await world.tick();
            expect(mail.letters).toHaveLength(1);
        }
    });

    test.each([
        ['the address is refused for good', 550, '2027-01-11T19:00:00Z'],
        ['the walk is over', 451, '2027-01-13T00:00:00Z'],
    ])('is given up when %s', async (_, code, later) => {
        const { world, mail, warningsAt } = await setUpMail();
        mail.failWith = code;
        await warningsAt(EVENING);
        mail.failWith = 0;
        await warningsAt(later);
        expect([mail.letters, (await world.dump()).outbox]).toEqual([[], []]);
    });
});
