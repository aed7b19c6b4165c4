import type { Act, BusAct } from '@/server/access';
import { deleteBus } from '@/server/buses/buses';
import { deleteUnguardedChildren } from '@/server/children/children';
import { countRows } from '@/server/db/queries';
import type { Write } from '@/server/db/store';
import { revokeInvites } from '@/server/invites/invites';
import { findMember, requireAnotherOrganizer } from '@/server/members/memberships';
import { addEntry } from '@/server/messages/thread';
import { found } from '@/server/refusal';

const AUTHOR_COLUMNS = [
    ['messages', 'authorId'],
    ['invites', 'createdBy'],
    ['guardians', 'linkedBy'],
] as const;

/** Their guardianships, shares, notifications and waiting mail go with the membership's row. */
async function dropMember(write: Write, busId: string, userId: string): Promise<void> {
    const { db } = write;
    await db.deleteFrom('memberships').where('busId', '=', busId).where('userId', '=', userId).execute();
    await deleteUnguardedChildren(write, busId);

    const children = db.selectFrom('children').select('id').where('busId', '=', busId);
    for (const table of ['routines', 'day_statuses', 'plan_marks'] as const) {
        const theirs = db.updateTable(table).where('childId', 'in', children).where('updatedBy', '=', userId);
        await theirs.set({ updatedBy: null }).execute();
    }
    for (const [table, column] of AUTHOR_COLUMNS) {
        await db.updateTable(table).set(column, null).where('busId', '=', busId).where(column, '=', userId).execute();
    }
    await db
        .updateTable('buses')
        .set({ createdBy: null })
        .where('id', '=', busId)
        .where('createdBy', '=', userId)
        .execute();
}

export async function leaveBus(act: Act, busId: string): Promise<void> {
    const { db, userId } = act;
    if ((await countRows(db.selectFrom('memberships').where('busId', '=', busId))) === 1) return deleteBus(act, busId);
    await requireAnotherOrganizer(db, busId, userId);
    await addEntry(act, busId, { type: 'left', userId });
    await dropMember(act, busId, userId);
}

export async function removeMember(act: BusAct, userId: string): Promise<void> {
    const { db, busId } = act;
    found(await findMember(db, busId, userId));
    await addEntry(act, busId, { type: 'removed', userId });
    await dropMember(act, busId, userId);
    // Or they could walk straight back in.
    await revokeInvites(act);
}
