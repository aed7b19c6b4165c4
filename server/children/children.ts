import { requireRightToUnlink, type BusAct } from '@/server/access';
import { raiseRevision, recheckRiders } from '@/server/buses/revisions';
import { claimId, type Repeatable } from '@/server/db/creation';
import { countRows, groupBy } from '@/server/db/queries';
import type { Write } from '@/server/db/store';
import type { Db, Tables } from '@/server/db/tables';
import { findMember } from '@/server/members/memberships';
import { addEntry } from '@/server/messages/thread';
import { found, Refusal } from '@/server/refusal';
import { MAX_CHILDREN } from '@/src/domain/limits';
import type { Child } from '@/src/domain/types';

export type ChildRecord = Child & Tables['children'];

/** The children of a bus, or the one with an id. */
export async function loadChildren(db: Db, by: 'busId' | 'id', value: string): Promise<ChildRecord[]> {
    const rows = await db
        .selectFrom('children')
        .innerJoin('guardians', 'guardians.childId', 'children.id')
        .select(['id', 'children.busId', 'name', 'createdAt', 'userId', 'linkedBy'])
        .where(`children.${by}`, '=', value)
        .orderBy('createdAt')
        .orderBy('id')
        .orderBy('linkedAt')
        .orderBy('userId')
        .execute();
    return [...groupBy(rows, ({ id }) => id).values()].map((links) => {
        const { id, busId, name, createdAt } = found(links[0]);
        const linkedBy = Object.fromEntries(
            links.flatMap((link) => (link.linkedBy ? [[link.userId, link.linkedBy]] : [])),
        );
        return { id, busId, name, createdAt, guardianIds: links.map(({ userId }) => userId), linkedBy };
    });
}

export async function getChild(db: Db, childId: string): Promise<ChildRecord> {
    return found((await loadChildren(db, 'id', childId))[0]);
}

export async function addChild(act: BusAct, { requestId, name }: { name: string } & Repeatable): Promise<ChildRecord> {
    const { db, busId, userId, at } = act;
    const { id, isRepeat } = await claimId(act, 'children', requestId);
    if (isRepeat) return getChild(db, id);
    if ((await countRows(db.selectFrom('children').where('busId', '=', busId))) >= MAX_CHILDREN) {
        throw new Refusal('too_many_children', { max: MAX_CHILDREN });
    }
    const child = { id, busId, name, createdAt: at };
    await db.insertInto('children').values(child).execute();
    await db.insertInto('guardians').values({ childId: child.id, busId, userId, linkedAt: at }).execute();
    await raiseRevision(act, busId);
    return { ...child, guardianIds: [userId], linkedBy: {} };
}

export async function renameChild(act: BusAct, childId: string, name?: string): Promise<ChildRecord> {
    if (name !== undefined) {
        await act.db.updateTable('children').set({ name }).where('id', '=', childId).execute();
        await raiseRevision(act, act.busId);
    }
    return getChild(act.db, childId);
}

export async function linkGuardian(act: BusAct, childId: string, userId: string): Promise<ChildRecord> {
    const { db, busId, at } = act;
    found(await findMember(db, busId, userId), 'userId');
    const { numInsertedOrUpdatedRows: isNew } = await db
        .insertInto('guardians')
        .values({ childId, busId, userId, linkedBy: act.userId, linkedAt: at })
        .onConflict((conflict) => conflict.doNothing())
        .executeTakeFirst();
    if (isNew) await addEntry(act, busId, { type: 'guardian_linked', userId, childId });
    return getChild(db, childId);
}

/** A child stays, with all its plans, for as long as it has a guardian. */
export async function deleteUnguardedChildren(write: Write, busId: string): Promise<void> {
    const guarded = write.db.selectFrom('guardians').select('childId').where('busId', '=', busId);
    await write.db.deleteFrom('children').where('busId', '=', busId).where('id', 'not in', guarded).execute();
    await raiseRevision(write, busId);
    await recheckRiders(write, busId);
}

export async function unlinkGuardian(act: BusAct, childId: string, userId: string): Promise<void> {
    const { db, busId } = act;
    const child = await getChild(db, childId);
    if (!child.guardianIds.includes(userId)) throw new Refusal('not_found', { field: 'userId' });
    requireRightToUnlink(act, child, userId);

    await db.deleteFrom('guardians').where('childId', '=', childId).where('userId', '=', userId).execute();
    if (child.guardianIds.length === 1) return deleteUnguardedChildren(act, busId);
    await addEntry(act, busId, { type: 'guardian_unlinked', userId, childId });
}
