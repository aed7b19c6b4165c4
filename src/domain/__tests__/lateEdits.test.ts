import fc from 'fast-check';
import { expect, test } from 'vitest';

import * as model from '@/src/domain/__tests__/support/model';
import { after, editOf, expected, NO_PLANS, shown, stampOf, withHolidays } from '@/src/domain/__tests__/support/plans';
import { applyEdit, outcomeOf } from '@/src/domain/applyEdit';

const { actions, dateOf, dayAction, holidayList, routineAction, RUNS } = model;

/** Pat's edit arrives after Sam's, though it was made before them. */
function arriveLate(earlier, late, newerActions, holidays = []) {
    let plans = after(withHolidays(NO_PLANS, holidays), earlier, 'lee');
    const marks = new Map();
    for (const action of newerActions) {
        for (const mark of outcomeOf(plans, editOf(action), stampOf('sam')).marks) {
            marks.set(`${mark.childId} ${mark.leg} ${mark.kind} ${mark.date}`, mark);
        }
        plans = after(plans, [action], 'sam');
    }
    const stamp = stampOf('pat', [...marks.values()]);
    const outcome = outcomeOf(plans, editOf(late), stamp);
    return { before: plans, plans: applyEdit(plans, editOf(late), stamp), ...outcome };
}

const onTime = (holidays, done) =>
    expected(
        done.reduce((state, action) => model.perform(state, holidays, action), model.emptyModel()),
        holidays,
    );

test('a late date or range ends as if it had arrived on time, and names each day that it lost', () => {
    const property = fc.property(holidayList, actions, dayAction, actions, (holidays, earlier, late, newer) => {
        const { plans, kept, marks } = arriveLate(earlier, late, newer, holidays);
        expect(shown(plans)).toEqual(onTime(holidays, [...earlier, late, ...newer]));

        const slotsOf = ({ kind, children, legs, from, to }) =>
            model.WALKS.filter(({ day, leg }) => kind !== 'routine' && from <= day && day <= to && legs.includes(leg))
                .filter(({ day }) => model.isSchoolDay(holidays, day))
                .flatMap(({ day, leg }) => children.map((child) => `${child} ${leg} ${dateOf(day)}`));
        const taken = new Set(newer.flatMap(slotsOf));
        const named = (list) => list.map(({ childId, leg, date }) => `${childId} ${leg} ${date}`).sort();
        expect(named(kept)).toEqual(
            slotsOf(late)
                .filter((slot) => taken.has(slot))
                .sort(),
        );
        expect(named(marks)).toEqual(
            slotsOf(late)
                .filter((slot) => !taken.has(slot))
                .sort(),
        );
    });
    fc.assert(property, RUNS);
});

test('a late routine or stop never touches a newer routine, and changes nothing when all of it loses', () => {
    const property = fc.property(actions, routineAction, routineAction, (earlier, late, newer) => {
        const { before, plans, kept, marks } = arriveLate(earlier, late, [newer]);
        const isNewer = ({ updatedBy, startDate }) => updatedBy === 'sam' && startDate === dateOf(newer.from);
        expect(plans.routines.filter(isNewer)).toEqual(before.routines.filter(isNewer));
        expect(kept.filter(({ updatedBy }) => updatedBy !== 'sam')).toEqual([]);
        if (marks.length === 0) expect([plans, kept.length > 0]).toEqual([before, true]);
    });
    fc.assert(property, { ...RUNS, numRuns: 1000 });
});

test('a late routine or stop ends as if on time, unless it would start inside a newer routine', () => {
    const property = fc.property(actions, routineAction, routineAction, (earlier, late, newer) => {
        // On time it would stand over the newer routine, which a late edit may not do.
        const startsInside = newer.from < late.from && late.from <= (newer.to ?? Infinity);
        fc.pre(!(late.status && newer.status && startsInside));
        expect(shown(arriveLate(earlier, late, [newer]).plans)).toEqual(onTime([], [...earlier, late, newer]));
    });
    fc.assert(property, { ...RUNS, numRuns: 400 });
});

test('a late edit of which nothing is kept back does what any edit does', () => {
    const property = fc.property(actions, fc.oneof(dayAction, routineAction), routineAction, (earlier, late, newer) => {
        const { before, plans, kept } = arriveLate(earlier, late, [newer]);
        fc.pre(kept.length === 0);
        expect(shown(plans)).toEqual(shown(after(before, [late])));
    });
    fc.assert(property, RUNS);
});

test('a late routine inside a newer one loses that leg, and still applies to the other', () => {
    const routine = { kind: 'routine', weekdays: [1, 2, 3, 4, 5] };
    const late = { ...routine, status: 'riding', from: 7, legs: ['AM', 'PM'] };
    const { plans, kept } = arriveLate([], late, [{ ...routine, status: 'not_riding', from: 0 }]);
    expect(plans.routines).toMatchObject([
        { leg: 'AM', status: 'not_riding', endDate: null },
        { leg: 'PM', status: 'riding', startDate: dateOf(7) },
    ]);
    expect(kept).toMatchObject([{ leg: 'AM', status: 'not_riding', updatedBy: 'sam' }]);
});
