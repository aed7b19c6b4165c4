import type { Act, BusAct } from '@/server/access';
import { countRows } from '@/server/db/queries';
import type { Db } from '@/server/db/tables';
import { addEntry, lastPosition } from '@/server/messages/thread';
import { found, Refusal } from '@/server/refusal';
import { MAX_BUSES, MAX_MEMBERS } from '@/src/domain/limits';
import type { Member, Role } from '@/src/domain/types';

function selectMembers(db: Db, busId: string) {
    return db
        .selectFrom('memberships')
        .innerJoin('users', 'users.id', 'memberships.userId')
        .select(['userId', 'displayName', 'role'])
        .where('busId', '=', busId);
}

export function membersOf(db: Db, busId: string): Promise<Member[]> {
    return selectMembers(db, busId).orderBy('joinedAt').orderBy('userId').execute();
}

export function findMember(db: Db, busId: string, userId: string): Promise<Member | undefined> {
    return selectMembers(db, busId).where('userId', '=', userId).executeTakeFirst();
}

export async function busIdsOf(db: Db, userId: string): Promise<string[]> {
    const rows = await db.selectFrom('memberships').select('busId').where('userId', '=', userId).execute();
    return rows.map(({ busId }) => busId);
}

/** What was written before they came is there to read, and is not counted as unread. */
export async function addMember({ db, userId, at }: Act, busId: string, role: Role): Promise<void> {
    if ((await busIdsOf(db, userId)).length >= MAX_BUSES) throw new Refusal('too_many_buses', { max: MAX_BUSES });
    if ((await countRows(db.selectFrom('memberships').where('busId', '=', busId))) >= MAX_MEMBERS) {
        throw new Refusal('too_many_members', { max: MAX_MEMBERS });
    }
    await db
        .insertInto('memberships')
        .values({ busId, userId, role, joinedAt: at, lastReadAt: at, lastReadPosition: await lastPosition(db, busId) })
        .execute();
}

export async function requireAnotherOrganizer(db: Db, busId: string, userId: string): Promise<void> {
    const organizers = db.selectFrom('memberships').where('busId', '=', busId).where('role', '=', 'organizer');
    if ((await countRows(organizers.where('userId', '!=', userId))) === 0) throw new Refusal('last_organizer');
}

export async function setRole(act: BusAct, userId: string, role?: Role): Promise<Member> {
    const { db, busId } = act;
    const member = found(await findMember(db, busId, userId));
    if (!role || role === member.role) return member;
    if (role === 'member') await requireAnotherOrganizer(db, busId, userId);
    await db.updateTable('memberships').set({ role }).where('busId', '=', busId).where('userId', '=', userId).execute();
    await addEntry(act, busId, { type: role === 'organizer' ? 'promoted' : 'demoted', userId });
    return { ...member, role };
}
