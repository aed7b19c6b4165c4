import { covers, weekdayOf } from '@/src/domain/dates';
import { isSchoolDay, type Walk } from '@/src/domain/schoolDays';
import {
    LEGS,
    type Counts,
    type DayStatus,
    type IsoDate,
    type Leg,
    type Plans,
    type Routine,
    type Status,
} from '@/src/domain/types';

export type Plan =
    | { source: 'day'; status: Status; day: DayStatus }
    | { source: 'routine'; status: Status; routine: Routine }
    | { source: 'none'; status: 'unsure' };

/** Gives any child's plan for one walk. */
export type PlanLookup = (childId: string) => Plan;

const NO_ANSWER: Plan = { source: 'none', status: 'unsure' };

/** The effective-status rules, in their order. Null on a weekend or holiday, when there is no plan. */
export function plansFor({ holidays, dayStatuses, routines }: Plans, { date, leg }: Walk): PlanLookup | null {
    if (!isSchoolDay(holidays, date)) return null;

    const days = new Map<string, DayStatus>();
    for (const day of dayStatuses) {
        if (day.date === date && day.leg === leg) days.set(day.childId, day);
    }

    const weekday = weekdayOf(date);
    const latest = new Map<string, Routine>();
    for (const routine of routines) {
        if (routine.leg !== leg || !covers(routine, date) || !routine.weekdays.includes(weekday)) continue;
        const rival = latest.get(routine.childId);
        if (!rival || routine.startDate > rival.startDate) latest.set(routine.childId, routine);
    }

    return (childId) => {
        const day = days.get(childId);
        if (day) return { source: 'day', status: day.status, day };
        const routine = latest.get(childId);
        return routine ? { source: 'routine', status: routine.status, routine } : NO_ANSWER;
    };
}

export function countStatuses(children: { id: string }[], planOf: PlanLookup): Counts {
    const counts: Counts = { riding: 0, unsure: 0, sick: 0, not_riding: 0 };
    for (const child of children) counts[planOf(child.id).status] += 1;
    return counts;
}

/** The child who would walk alone, when exactly one is Riding. */
export function loneRider<Rider extends { id: string }>(children: Rider[], planOf: PlanLookup): Rider | undefined {
    const riders = children.filter((child) => planOf(child.id).status === 'riding');
    return riders.length === 1 ? riders[0] : undefined;
}

/** Null on a weekend or holiday. */
export function countsByLeg(board: Plans & { children: { id: string }[] }, date: IsoDate): Record<Leg, Counts> | null {
    const [toSchool, home] = LEGS.map((leg) => plansFor(board, { date, leg }));
    return toSchool && home
        ? { AM: countStatuses(board.children, toSchool), PM: countStatuses(board.children, home) }
        : null;
}
