import { randomUUID } from 'node:crypto';

import type { Act, BusAct } from '@/server/access';
import { getBus, type BusRow } from '@/server/buses/buses';
import type { Db } from '@/server/db/tables';
import { countFailure, FAILED_JOINS, INVITES_PER_USER, refuseIfLockedOut, spend } from '@/server/limits/attempts';
import { addMember, findMember } from '@/server/members/memberships';
import { addEntry } from '@/server/messages/thread';
import { DAY, timestamp } from '@/server/time';
import { INVITE_VALID_DAYS } from '@/src/domain/limits';
import { refuse, type Checked } from '@/src/domain/problems';
import type { Invite, Timestamp } from '@/src/domain/types';

function findInvite(db: Db, codeHash: string): Promise<Invite | undefined> {
    return db.selectFrom('invites').selectAll().where('codeHash', '=', codeHash).executeTakeFirst();
}

function checkLive(invite: Invite | undefined, at: Timestamp): Checked<Invite> {
    if (!invite) return refuse('unknown');
    if (invite.revokedAt) return refuse('revoked');
    return invite.expiresAt <= at ? refuse('expired') : { value: invite };
}

/** Newest first, revoked and expired ones included. */
export function invitesOf(db: Db, busId: string): Promise<Invite[]> {
    return db.selectFrom('invites').selectAll().where('busId', '=', busId).orderBy('expiresAt', 'desc').execute();
}

/** A code that is taken still counts against the limit, or this would be a way to test guesses. */
export async function createInvite(act: BusAct, codeHash: string): Promise<Checked<Invite>> {
    const { db, busId, userId, now, at } = act;
    await spend(act, INVITES_PER_USER, userId);
    const expiresAt = timestamp(now + INVITE_VALID_DAYS * DAY);
    await db
        .insertInto('invites')
        .values({ id: randomUUID(), busId, codeHash, createdBy: userId, expiresAt, uses: 0 })
        .onConflict((conflict) => conflict.doNothing())
        .execute();
    // A retry finds the invite that its first try made.
    const { value: invite } = checkLive(await findInvite(db, codeHash), at);
    return invite?.busId === busId ? { value: invite } : refuse('id_taken', { field: 'code' });
}

/** Revokes one live invite of the bus, or all of them. */
export async function revokeInvites({ db, busId, at }: BusAct, inviteId?: string): Promise<void> {
    const live = db
        .updateTable('invites')
        .set({ revokedAt: at })
        .where('busId', '=', busId)
        .where('revokedAt', 'is', null)
        .where('expiresAt', '>', at);
    await (inviteId ? live.where('id', '=', inviteId) : live).execute();
}

export async function joinBus(act: Act, codeHash: string): Promise<Checked<BusRow>> {
    const { db, userId, at } = act;
    await refuseIfLockedOut(act, FAILED_JOINS, userId);
    const seen = await findInvite(db, codeHash);
    if (seen) await act.lock('bus', seen.busId);
    // Read again under the lock: a removal may just have revoked it.
    const { value: invite, problem } = checkLive(seen && (await findInvite(db, codeHash)), at);
    if (problem) {
        await countFailure(act, FAILED_JOINS, userId);
        return refuse(problem.code, { field: 'code' });
    }

    if (!(await findMember(db, invite.busId, userId))) {
        await addMember(act, invite.busId, 'member');
        await db
            .updateTable('invites')
            .set({ uses: invite.uses + 1 })
            .where('id', '=', invite.id)
            .execute();
        await addEntry(act, invite.busId, { type: 'joined', userId });
    }
    return { value: await getBus(db, invite.busId) };
}
