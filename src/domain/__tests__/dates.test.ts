import fc from 'fast-check';
import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';

import { actions, emptyModel, perform } from '@/src/domain/__tests__/support/model';
import { after, expected, NO_PLANS, shown } from '@/src/domain/__tests__/support/plans';
import cases from '@/src/domain/__tests__/support/typedInputs.json';
import { addDays, checkDate, clockIn, datesIn, lengthInDays, sameZone, weekdayOf } from '@/src/domain/dates';
import { neighbouringWeekday, openingWalk } from '@/src/domain/schoolDays';
import { checkTimeZone, TIME_ZONES } from '@/src/domain/timeZones';

const holiday = (startDate, endDate = startDate) => ({ id: startDate, label: 'Break', startDate, endDate });

describe.each([
    ['UTC', 0],
    ['America/Los_Angeles', 480],
    ['Pacific/Auckland', -780],
])('with the process in %s', (processZone, januaryOffset) => {
    beforeAll(() => void vi.stubEnv('TZ', processZone));
    afterAll(() => void vi.unstubAllEnvs());

    test('the zone has really changed', () => {
        expect(new Date('2027-01-12T00:00:00Z').getTimezoneOffset()).toBe(januaryOffset);
        expect(new Intl.DateTimeFormat().resolvedOptions().timeZone).toBe(processZone);
    });

    test.each(cases.boardOpensOn)('at $now a Board in $zone opens on $date', ({ now, zone, date }) => {
        expect(openingWalk([], zone, Date.parse(now)).date).toBe(date);
    });

    test.each([
        ['2027-01-12T00:00:00-08:00', 'America/Los_Angeles', '2027-01-12', 'AM'],
        ['2027-01-12T11:59:59-08:00', 'America/Los_Angeles', '2027-01-12', 'AM'],
        ['2027-01-12T12:00:00-08:00', 'America/Los_Angeles', '2027-01-12', 'PM'],
        ['2027-01-12T17:59:59-08:00', 'America/Los_Angeles', '2027-01-12', 'PM'],
        ['2027-01-16T14:00:00-08:00', 'America/Los_Angeles', '2027-01-18', 'AM'],
        ['2027-03-15T12:00:00-07:00', 'America/Los_Angeles', '2027-03-15', 'PM'],
        ['2027-03-15T18:00:00-07:00', 'America/Los_Angeles', '2027-03-16', 'AM'],
        ['2027-04-05T11:30:00+12:00', 'Pacific/Auckland', '2027-04-05', 'AM'],
        ['2027-04-05T17:30:00+12:00', 'Pacific/Auckland', '2027-04-05', 'PM'],
        ['2027-12-31T18:00:00+14:00', 'Pacific/Kiritimati', '2028-01-03', 'AM'],
        ['2028-02-28T18:00:00+05:45', 'Asia/Kathmandu', '2028-02-29', 'AM'],
    ])('at %s a Board in %s opens on %s %s', (now, zone, date, leg) => {
        expect(openingWalk([], zone, Date.parse(now))).toEqual({ date, leg });
    });

    test('the Board opens past holidays that overlap or meet a weekend, on the morning walk', () => {
        const holidays = [
            holiday('2027-01-18'),
            holiday('2027-01-13', '2027-01-15'),
            holiday('2027-01-12', '2027-01-13'),
        ];
        const walk = openingWalk(holidays, 'UTC', Date.parse('2027-01-12T13:00:00Z'));
        expect(walk).toEqual({ date: '2027-01-19', leg: 'AM' });
    });

    test.each(cases.warningAt)('$at is the first instant of 18:00 before $walk in $zone', ({ walk, zone, at }) => {
        const date = addDays(walk, -1);
        expect(clockIn(zone, Date.parse(at))).toEqual({ date, hour: 18 });
        expect(clockIn(zone, Date.parse(at) - 1)).toEqual({ date, hour: 17 });
    });

    test('two years of days follow one another through every change of the clocks', () => {
        const range = { startDate: '2027-01-01', endDate: '2028-12-31' };
        const days = Array.from({ length: 731 }, (_, day) => new Date(Date.UTC(2027, 0, 1 + day)));
        expect(lengthInDays(range)).toBe(731);
        expect(datesIn(range).map((date) => [date, weekdayOf(date)])).toEqual(
            days.map((day) => [day.toISOString().slice(0, 10), day.getUTCDay() || 7]),
        );
        expect(neighbouringWeekday('2027-03-12', 1)).toBe('2027-03-15');
        expect(neighbouringWeekday('2027-04-05', -1)).toBe('2027-04-02');
    });

    test('plans agree with the model', () => {
        const property = fc.property(actions, (done) => {
            const model = done.reduce((state, action) => perform(state, [], action), emptyModel());
            expect(shown(after(NO_PLANS, done))).toEqual(expected(model, []));
        });
        fc.assert(property, { seed: 314, numRuns: 20 });
    });

    test.each([
        ['2028-02-29', '2028-02-29'],
        [' 2027/1/5 ', '2027-01-05'],
        ['٢٠٢٧-٠١-١٢', '2027-01-12'],
        ['2027-02-29', undefined],
        ['2027-13-01', undefined],
        ['01/12/2027', undefined],
        ['2027-01-12T00:00:00Z', undefined],
    ])('the date %j reads as %s', (typed, date) => {
        expect(checkDate(typed).value).toBe(date);
    });
});

describe('zones', () => {
    test.each(cases.timeZones)('%s keeps its name, in any letter case', (zone) => {
        expect([zone, ` ${zone.toLowerCase()} `].map((typed) => checkTimeZone(typed).value)).toEqual([zone, zone]);
    });

    test('old and new names are one zone', () => {
        expect([sameZone('Asia/Kolkata', 'Asia/Calcutta'), sameZone('Europe/Kyiv', 'Europe/Kiev')]).toEqual([
            true,
            true,
        ]);
        expect(sameZone('Europe/London', 'UTC')).toBe(false);
    });

    test('every zone that the picker offers is accepted', () => {
        expect(TIME_ZONES.filter((zone) => checkTimeZone(zone).value !== zone)).toEqual([]);
    });

    test.each(['', 'Mars/Olympus', '+01:00', 'Europe', 'constructor'])('%j is refused', (typed) => {
        expect(checkTimeZone(typed).problem).toEqual({ code: 'bad_time_zone' });
    });
});
