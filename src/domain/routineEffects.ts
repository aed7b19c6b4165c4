import { outcomeOf } from '@/src/domain/applyEdit';
import { editReaches } from '@/src/domain/board';
import { weekdayOf } from '@/src/domain/dates';
import { isSchoolDay } from '@/src/domain/schoolDays';
import type { DayStatus, Edit, IsoDate, Plans, Routine } from '@/src/domain/types';

export type RoutineEffects = {
    /** Each with its new last day, or null when it goes altogether. */
    ended: { routine: Routine; lastDay: IsoDate | null }[];
    /** Routines that start later and are left as they are. */
    later: Routine[];
    /** Single days that stay set, and so still stand over the routine. */
    overrides: DayStatus[];
};

/** What the editor says about a routine edit before it is saved. */
export function routineEffects(plans: Plans, edit: Edit): RoutineEffects {
    const { scope, status, childIds, legs } = edit;
    if (scope.type !== 'routine') return { ended: [], later: [], overrides: [] };
    const { removedRoutines, addedRoutines } = outcomeOf(plans, edit, {
        updatedBy: '',
        updatedAt: '',
        newId: () => '',
    });

    return {
        ended: removedRoutines.map((routine) => ({
            routine,
            lastDay: addedRoutines.find((added) => added.id === routine.id)?.endDate ?? null,
        })),
        later: plans.routines.filter(
            (routine) =>
                childIds.includes(routine.childId) &&
                legs.includes(routine.leg) &&
                routine.startDate > scope.startDate &&
                !removedRoutines.includes(routine),
        ),
        overrides: plans.dayStatuses.filter(
            (day) =>
                editReaches(edit, day.childId, day) &&
                day.status !== status &&
                (status === null || scope.weekdays.includes(weekdayOf(day.date))) &&
                isSchoolDay(plans.holidays, day.date),
        ),
    };
}
