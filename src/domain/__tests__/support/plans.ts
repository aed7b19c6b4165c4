import { CHILDREN, dateOf, planOf, WALKS } from '@/src/domain/__tests__/support/model';
import { applyEdit } from '@/src/domain/applyEdit';
import { plansFor } from '@/src/domain/effectiveStatus';

/** Carries the model's holidays and actions over to the app's types. */

export const NO_PLANS = { routines: [], dayStatuses: [], holidays: [] };

let ids = 0;
export const stampOf = (updatedBy = 'pat', newer = []) => ({
    updatedBy,
    updatedAt: '2027-03-01T07:00:00.000Z',
    newId: () => `routine-${ids++}`,
    newer,
});

export function withHolidays(plans, holidays) {
    const rows = holidays.map(({ from, to }) => ({ id: '', label: '', startDate: dateOf(from), endDate: dateOf(to) }));
    return { ...plans, holidays: rows };
}

export function editOf({ children = ['mo'], legs = ['AM'], status, note = null, kind, from, to = null, weekdays }) {
    const span = { startDate: dateOf(from), endDate: to === null ? null : dateOf(to) };
    const scope = { date: { date: span.startDate }, range: span, routine: { ...span, weekdays } }[kind];
    return { id: 'edit', childIds: children, legs, status, note, scope: { type: kind, ...scope } };
}

export const after = (plans, actions, by = 'pat') =>
    actions.reduce((board, action) => applyEdit(board, editOf(action), stampOf(by)), plans);

const line = (child, { day, leg }, plan) =>
    `${child} ${dateOf(day)} ${leg}: ${plan ? `${plan.status} from ${plan.source}, ${plan.note}` : 'no plan'}`;

/** Every child's plan for every walk, a line each. */
export function shown(plans, walks = WALKS) {
    return walks.flatMap((walk) => {
        const lookup = plansFor(plans, { date: dateOf(walk.day), leg: walk.leg });
        return CHILDREN.map((child) => {
            const plan = lookup?.(child);
            return line(child, walk, plan && { ...plan, note: plan.day?.note ?? null });
        });
    });
}

export function expected(model, holidays, walks = WALKS) {
    return walks.flatMap((walk) => CHILDREN.map((child) => line(child, walk, planOf(model, holidays, child, walk))));
}
