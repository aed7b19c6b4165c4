import { groupBy, insertRows } from '@/server/db/queries';
import type { Db } from '@/server/db/tables';
import type { EditOutcome } from '@/src/domain/applyEdit';
import type { DateRange, IsoDate, Plans } from '@/src/domain/types';

/** A missing end is open. */
type Span = { startDate: IsoDate; endDate: IsoDate | null };

/** All of a bus's holidays, and the plans that reach into a span, for all its children or for some. */
export async function loadPlans(db: Db, busId: string, span: Span, childIds?: string[]): Promise<Plans> {
    const { startDate, endDate } = span;
    const children = childIds ?? db.selectFrom('children').select('id').where('busId', '=', busId);

    const routines = await db
        .selectFrom('routines')
        .selectAll()
        .where('childId', 'in', children)
        .where((routine) => routine('endDate', 'is', null).or('endDate', '>=', startDate))
        .orderBy('startDate')
        .orderBy('id')
        .execute();
    const days = db
        .selectFrom('day_statuses')
        .selectAll()
        .where('childId', 'in', children)
        .where('date', '>=', startDate);
    const dayStatuses = await (endDate ? days.where('date', '<=', endDate) : days)
        .orderBy('childId')
        .orderBy('date')
        .orderBy('leg')
        .execute();
    const holidays = await db
        .selectFrom('holidays')
        .select(['id', 'startDate', 'endDate', 'label'])
        .where('busId', '=', busId)
        .orderBy('startDate')
        .orderBy('id')
        .execute();

    return {
        routines: routines.map((routine) => ({ ...routine, weekdays: JSON.parse(routine.weekdays) as number[] })),
        dayStatuses,
        holidays,
    };
}

/** Enough to say who rides on some days. */
export async function loadRiders(
    db: Db,
    busId: string,
    range: DateRange,
): Promise<{ children: { id: string }[]; plans: Plans }> {
    const children = await db.selectFrom('children').select('id').where('busId', '=', busId).execute();
    return { children, plans: await loadPlans(db, busId, range) };
}

export async function storeOutcome(db: Db, outcome: EditOutcome): Promise<void> {
    for (const [childId, removed] of groupBy(outcome.removedDays, (day) => day.childId)) {
        for (const [leg, days] of groupBy(removed, (day) => day.leg)) {
            const dates = days.map(({ date }) => date);
            await db
                .deleteFrom('day_statuses')
                .where('childId', '=', childId)
                .where('leg', '=', leg)
                .where('date', 'in', dates)
                .execute();
        }
    }
    await insertRows(db, 'day_statuses', outcome.addedDays);

    for (const { id } of outcome.removedRoutines) await db.deleteFrom('routines').where('id', '=', id).execute();
    const routines = outcome.addedRoutines.map((routine) => ({
        ...routine,
        weekdays: JSON.stringify(routine.weekdays),
    }));
    await insertRows(db, 'routines', routines);
}
