import { isIdle } from '@/server/auth/sessions';
import type { Claim, Standing } from '@/server/auth/standings';
import type { Context } from '@/server/context';
import { countRows } from '@/server/db/queries';
import type { Write } from '@/server/db/store';
import { found, Refusal } from '@/server/refusal';
import type { Child, Role } from '@/src/domain/types';

/** Who may do what. Every 401 and 403 comes from this file. */

export type Access = 'anyone' | 'signedIn' | Role;

export type Caller = { tokenHash: string; userId: string; sessionId: string; lastUsedAt: number };
export type BusCaller = Caller & { busId: string; role: Role; timeZone: string; revisionTag: string };

/** A write by a signed-in user. */
export type Act = Write & Pick<Caller, 'userId' | 'sessionId'>;
/** A write by a member, with the bus locked. */
export type BusAct = Act & Pick<BusCaller, 'busId' | 'role' | 'timeZone'>;

function decide(claim: Claim, standing: Standing | undefined, access: Access, now: number): Caller | BusCaller {
    if (!standing || isIdle(standing.lastUsedAt, now)) throw new Refusal('signed_out');
    const { tokenHash, busId } = claim;
    const { userId, sessionId, lastUsedAt, role, timeZone, revisionTag } = standing;
    if (access !== 'member' && access !== 'organizer') return { tokenHash, userId, sessionId, lastUsedAt };
    if (timeZone === null || revisionTag === null) throw new Refusal('not_found');
    if (role === null) throw new Refusal('not_member');
    if (access === 'organizer' && role !== 'organizer') throw new Refusal('not_organizer');
    return { tokenHash, userId, sessionId, lastUsedAt, busId, role, timeZone, revisionTag };
}

export function admit(context: Context, claim: Claim, access: Role): Promise<BusCaller>;
export function admit(context: Context, claim: Claim, access: Access): Promise<Caller>;
export async function admit({ standings, clock }: Context, claim: Claim, access: Access): Promise<Caller> {
    const now = clock();
    return decide(claim, await standings.recall(claim, now), access, now);
}

/** Asks again under the locks, since a removal or sign-out may have come in between. */
export function writeAs<Result>(
    context: Context,
    claim: Claim & { userId: string },
    access: Access,
    work: (act: Act) => Promise<Result>,
): Promise<Result> {
    return context.store.write(async (write) => {
        await write.lock('user', claim.userId);
        if (claim.busId) await write.lock('bus', claim.busId);
        const standing = await context.standings.lookUp(write.db, claim);
        return work({ ...write, ...decide(claim, standing, access, write.now) });
    });
}

/** A write to one child, by one of its guardians. */
export async function writeAsGuardian<Result>(
    context: Context,
    caller: Caller,
    childId: string,
    work: (act: BusAct) => Promise<Result>,
): Promise<Result> {
    const { db } = context.store;
    const child = await db.selectFrom('children').select('busId').where('id', '=', childId).executeTakeFirst();
    return writeAs(context, { ...caller, ...found(child) }, 'member', async (act) => {
        await requireGuardian(act as BusAct, [childId]);
        return work(act as BusAct);
    });
}

export async function requireGuardian({ db, busId, userId }: BusAct, childIds: string[]): Promise<void> {
    const own = db.selectFrom('guardians').where('busId', '=', busId).where('userId', '=', userId);
    if ((await countRows(own.where('childId', 'in', childIds))) < childIds.length) throw new Refusal('not_guardian');
}

export function requireOwner(caller: { userId: string }, ownerId: string | null): void {
    if (ownerId !== caller.userId) throw new Refusal('not_yours');
}

/** A link is undone by the linked person or by whoever made it. */
export function requireRightToUnlink(act: BusAct, child: Child, guardianId: string): void {
    if (guardianId !== act.userId) requireOwner(act, child.linkedBy[guardianId] ?? null);
}

/** Anyone may leave; only an organizer removes someone else. */
export function requireRightToRemove(act: BusAct, memberId: string): void {
    if (memberId !== act.userId && act.role !== 'organizer') throw new Refusal('not_organizer');
}

/** For a snapshot that was built after its reader was admitted. */
export function requireAmong(caller: Caller, memberIds: Set<string>): void {
    if (!memberIds.has(caller.userId)) throw new Refusal('not_member');
}
