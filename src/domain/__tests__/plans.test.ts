import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import * as model from '@/src/domain/__tests__/support/model';
import { after, editOf, expected, NO_PLANS, shown, withHolidays } from '@/src/domain/__tests__/support/plans';
import { groupChildren } from '@/src/domain/board';
import { countsByLeg, countStatuses, loneRider, plansFor } from '@/src/domain/effectiveStatus';
import { routineEffects } from '@/src/domain/routineEffects';
import { editProblem } from '@/src/domain/scopes';

const { actions, CHILDREN, dateOf, holidayList, RUNS, WALKS } = model;
const TODAY = dateOf(0);

const modelAfter = (holidays, done) =>
    done.reduce((state, action) => model.perform(state, holidays, action), model.emptyModel());
const plansAfter = (holidays, done) => after(withHolidays(NO_PLANS, holidays), done);

describe('against the day-by-day model', () => {
    test('any edits give every child the plan that the rules say', () => {
        const property = fc.property(holidayList, actions, (holidays, done) => {
            expect(shown(plansAfter(holidays, done))).toEqual(expected(modelAfter(holidays, done), holidays));
        });
        fc.assert(property, { ...RUNS, numRuns: 250 });
    });

    test('holidays that come and go between edits hide statuses and never delete them', () => {
        const property = fc.property(actions, holidayList, actions, (before, holidays, during) => {
            const plans = after(withHolidays(plansAfter([], before), holidays), during);
            const state = during.reduce(
                (state, action) => model.perform(state, holidays, action),
                modelAfter([], before),
            );
            expect(shown(plans)).toEqual(expected(state, holidays));
            expect(shown(withHolidays(plans, []))).toEqual(expected(state, []));
        });
        fc.assert(property, RUNS);
    });

    test('counts, the lone rider and the groups follow each child’s plan', () => {
        const children = CHILDREN.map((id) => ({ id, guardianIds: id === 'kit' ? ['sam', 'pat'] : ['lee'] }));
        const property = fc.property(holidayList, actions, fc.constantFrom(...WALKS), (holidays, done, walk) => {
            const plans = plansAfter(holidays, done);
            const date = dateOf(walk.day);
            const lookup = plansFor(plans, { date, leg: walk.leg });
            const counts = countsByLeg({ ...plans, children }, date);
            if (!model.isSchoolDay(holidays, walk.day)) return void expect([lookup, counts]).toEqual([null, null]);

            const state = modelAfter(holidays, done);
            const having = (status) =>
                children.filter(({ id }) => model.planOf(state, holidays, id, walk).status === status);
            const tally = Object.fromEntries(model.STATUSES.map((status) => [status, having(status).length]));
            expect([countStatuses(children, lookup), counts[walk.leg]]).toEqual([tally, tally]);
            expect(loneRider(children, lookup)).toBe(tally.riding === 1 ? having('riding')[0] : undefined);

            const others = ['riding', 'unsure', 'sick', 'not_riding']
                .map((key) => ({ key, children: having(key).filter(({ id }) => id !== 'kit') }))
                .filter((group) => group.children.length > 0);
            expect(groupChildren(children, 'pat', lookup)).toEqual([
                { key: 'own', children: [children[2]] },
                ...others,
            ]);
        });
        fc.assert(property, { ...RUNS, numRuns: 500 });
    });

    test('rows stay sound: one for each day, none on a day off, and no routine that ends before it starts', () => {
        const property = fc.property(holidayList, actions, (holidays, done) => {
            const { dayStatuses, routines } = plansAfter(holidays, done);
            const set = Object.entries(modelAfter(holidays, done)).flatMap(([track, { days }]) =>
                model.DAYS.filter((day) => days[day]).map((day) => `${track} ${dateOf(day)}`),
            );
            expect(dayStatuses.map(({ childId, leg, date }) => `${childId} ${leg} ${date}`).sort()).toEqual(set.sort());
            expect(routines.filter(({ startDate, endDate }) => endDate && endDate < startDate)).toEqual([]);
            expect(new Set(routines.map(({ id }) => id)).size).toBe(routines.length);
        });
        fc.assert(property, RUNS);
    });

    test('an edit laid over plans that already hold it changes nothing, and leaves those plans untouched', () => {
        const property = fc.property(holidayList, actions, (holidays, done) => {
            const plans = plansAfter(holidays, done);
            const original = structuredClone(plans);
            expect(shown(after(plans, done.slice(-1)))).toEqual(shown(original));
            expect(plans).toEqual(original);
        });
        fc.assert(property, RUNS);
    });

    test('a date or range is refused exactly when it has no school day', () => {
        const property = fc.property(holidayList, model.dayAction, (holidays, action) => {
            const open = model.DAYS.some(
                (day) => action.from <= day && day <= action.to && model.isSchoolDay(holidays, day),
            );
            const problem = editProblem(editOf(action), withHolidays(NO_PLANS, holidays).holidays, TODAY);
            expect(problem?.code).toBe(open ? undefined : 'no_school_day');
        });
        fc.assert(property, RUNS);
    });

    test('what the editor says of a routine edit is what saving does', () => {
        const property = fc.property(holidayList, actions, model.routineAction, (holidays, done, action) => {
            const { children, legs, status, from, to, weekdays } = action;
            const effects = routineEffects(plansAfter(holidays, done), editOf(action));
            const before = modelAfter(holidays, done);
            const saved = modelAfter(holidays, [...done, action]);
            const [ended, later, overrides] = [[], [], []];

            for (const track of children.flatMap((child) => legs.map((leg) => `${child} ${leg}`))) {
                before[track].routines.forEach(({ inForce }, index) => {
                    const left = saved[track].routines[index].inForce;
                    const lastDay = left.length > 0 ? dateOf(left.at(-1)) : null;
                    if (left.length < inForce.length) ended.push(`${track} ${dateOf(inForce[0])} ${lastDay}`);
                    else if (inForce[0] > from) later.push(`${track} ${dateOf(inForce[0])}`);
                });
                for (const day of model.DAYS.filter((day) => day >= from && before[track].days[day])) {
                    const inRoutine = day <= (to ?? Infinity) && weekdays.includes(model.weekdayOf(day));
                    const differs = status === null || (inRoutine && before[track].days[day].status !== status);
                    if (differs) overrides.push(`${track} ${dateOf(day)}`);
                }
            }
            const nameOf = ({ childId, leg, startDate, date }) => `${childId} ${leg} ${startDate ?? date}`;
            expect(effects.ended.map(({ routine, lastDay }) => `${nameOf(routine)} ${lastDay}`).sort()).toEqual(
                ended.sort(),
            );
            expect(effects.later.map(nameOf).sort()).toEqual(later.sort());
            expect(effects.overrides.map(nameOf).sort()).toEqual(overrides.sort());
        });
        fc.assert(property, { ...RUNS, numRuns: 250 });
    });
});

test('the latest-starting routine wins only on its own weekdays, whatever the order of the rows', () => {
    const routine = (status, weekdays, from) => ({
        childId: 'mo',
        leg: 'AM',
        status,
        weekdays,
        startDate: dateOf(from),
        endDate: null,
    });
    const rows = [routine('riding', [1, 2], 0), routine('not_riding', [2], 7)];
    for (const routines of [rows, rows.toReversed()]) {
        const statusOn = (day) => plansFor({ ...NO_PLANS, routines }, { date: dateOf(day), leg: 'AM' })('mo').status;
        expect([1, 7, 8, 9].map(statusOn)).toEqual(['riding', 'riding', 'not_riding', 'unsure']);
    }
});

test('a day hidden by a holiday is not named as an override', () => {
    const plans = plansAfter([], [{ kind: 'range', status: 'sick', from: 1, to: 2 }]);
    const edit = editOf({ kind: 'routine', status: 'riding', from: 0, weekdays: [2, 3] });
    const { overrides } = routineEffects(withHolidays(plans, [{ from: 2, to: 2 }]), edit);
    expect(overrides.map(({ date }) => date)).toEqual([dateOf(1)]);
});

test.each([
    ['90 days', { kind: 'range', from: 0, to: 89 }, undefined],
    ['91 days', { kind: 'range', from: 0, to: 90 }, 'range_too_long'],
    ['a backwards range', { kind: 'range', from: 1, to: 0 }, 'range_backwards'],
    ['a past day', { kind: 'date', from: -7 }, undefined],
    ['the day three years ahead', { kind: 'date', from: 1096 }, undefined],
    ['the day after that', { kind: 'date', from: 1097 }, 'date_too_far'],
    ['a routine from a Saturday', { kind: 'routine', from: 5, weekdays: [1] }, undefined],
    ['a routine of a year', { kind: 'routine', from: 0, to: 365, weekdays: [1] }, undefined],
    ['a backwards routine', { kind: 'routine', from: 7, to: 0, weekdays: [1] }, 'range_backwards'],
    ['a routine with no weekday', { kind: 'routine', from: 0, weekdays: [] }, 'no_weekdays'],
    ['a stop with no weekday', { kind: 'routine', from: 0, weekdays: [], status: null }, undefined],
])('the limits on %s', (_, action, code) => {
    expect(editProblem(editOf({ status: 'riding', ...action }), [], TODAY)?.code).toBe(code);
});
