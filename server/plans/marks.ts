import type { Act } from '@/server/access';
import { inBatches } from '@/server/db/queries';
import type { PlanMark, Timestamp } from '@/src/domain/types';

/** What other sign-ins wrote to these children's plans after an instant. */
export function marksAfter({ db, sessionId }: Act, childIds: string[], madeAt: Timestamp): Promise<PlanMark[]> {
    return db
        .selectFrom('plan_marks')
        .select(['childId', 'leg', 'kind', 'date', 'status', 'updatedBy', 'updatedAt'])
        .where('childId', 'in', childIds)
        .where('updatedAt', '>', madeAt)
        .where('sessionId', '!=', sessionId)
        .execute();
}

/** A late "stop routine" applies beside a newer one of the same date, whose mark must stay to beat the next late edit. */
export function notOutranked(marks: PlanMark[], newer: PlanMark[]): PlanMark[] {
    const slotOf = ({ childId, leg, kind, date }: PlanMark): string => [childId, leg, kind, date].join(' ');
    const taken = new Set(newer.map(slotOf));
    return marks.filter((mark) => !taken.has(slotOf(mark)));
}

export async function storeMarks({ db, sessionId }: Act, marks: PlanMark[]): Promise<void> {
    for (const batch of inBatches(marks)) {
        await db
            .insertInto('plan_marks')
            .values(batch.map((mark) => ({ ...mark, sessionId })))
            .onConflict((conflict) =>
                conflict.columns(['childId', 'leg', 'kind', 'date']).doUpdateSet(({ ref }) => ({
                    status: ref('excluded.status'),
                    updatedBy: ref('excluded.updatedBy'),
                    updatedAt: ref('excluded.updatedAt'),
                    sessionId: ref('excluded.sessionId'),
                })),
            )
            .execute();
    }
}
