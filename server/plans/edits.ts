import { randomUUID } from 'node:crypto';

import { requireGuardian, type BusAct } from '@/server/access';
import { getBus } from '@/server/buses/buses';
import { raiseRevision, recheckRiders } from '@/server/buses/revisions';
import { addEntry } from '@/server/messages/thread';
import { marksAfter, notOutranked, storeMarks } from '@/server/plans/marks';
import { loadPlans, storeOutcome } from '@/server/plans/plans';
import { refuseIf } from '@/server/refusal';
import { timestamp, todayIn } from '@/server/time';
import { outcomeOf, type EditOutcome } from '@/src/domain/applyEdit';
import { editProblem, rangeOf } from '@/src/domain/scopes';
import type { Edit, EditReply, EntryData } from '@/src/domain/types';

/** `applied` is false when newer writes stood in the way of the whole edit. */
export type Receipt = { applied: boolean; reply: EditReply };

function entryFor({ childIds, legs, status, note, scope }: Edit, outcome: EditOutcome, authorId: string): EntryData {
    const replaced = [...outcome.removedDays, ...outcome.removedRoutines].flatMap(({ updatedBy }) => updatedBy ?? []);
    const replacedUserIds = [...new Set(replaced)].filter((userId) => userId !== authorId);
    return { type: 'plan', childIds, legs, status, note, scope, replacedUserIds, partlyKept: outcome.kept.length > 0 };
}

async function apply(act: BusAct, edit: Edit, ageMs: number): Promise<Receipt> {
    const { db, busId, userId, now } = act;
    const { scope, childIds } = edit;
    await requireGuardian(act, childIds);
    const plans = await loadPlans(db, busId, scope.type === 'routine' ? scope : rangeOf(scope), childIds);
    refuseIf(editProblem(edit, plans.holidays, todayIn(act.timeZone, now)));

    const updatedAt = timestamp(Math.max(0, now - ageMs));
    // An edit made just now is the last one, even if another process's clock runs ahead.
    const newer = ageMs > 0 ? await marksAfter(act, childIds, updatedAt) : [];
    const outcome = outcomeOf(plans, edit, { updatedBy: userId, updatedAt, newId: randomUUID, newer });
    const { kept, marks } = outcome;
    if (marks.length === 0) return { applied: false, reply: { kept, revision: (await getBus(db, busId)).revision } };

    await storeOutcome(db, outcome);
    await storeMarks(act, notOutranked(marks, newer));
    await addEntry(act, busId, entryFor(edit, outcome, userId));
    await recheckRiders(act, busId);
    return { applied: true, reply: { kept, revision: await raiseRevision(act, busId) } };
}

/** An id that this user has sent before changes nothing, and gets the answer that it got then. */
export async function saveEdit(act: BusAct, edit: Edit, ageMs: number): Promise<Receipt> {
    const { db, busId, userId } = act;
    const earlier = await db
        .selectFrom('edit_receipts')
        .select(['applied', 'reply'])
        .where('userId', '=', userId)
        .where('editId', '=', edit.id)
        .executeTakeFirst();
    if (earlier) return { applied: earlier.applied === 1, reply: JSON.parse(earlier.reply) as EditReply };

    const { applied, reply } = await apply(act, edit, ageMs);
    await db
        .insertInto('edit_receipts')
        .values({ userId, editId: edit.id, busId, applied: applied ? 1 : 0, reply: JSON.stringify(reply) })
        .execute();
    return { applied, reply };
}
