import type { Act, BusAct } from '@/server/access';
import { newRevisionTag, raiseRevision, recheckRiders } from '@/server/buses/revisions';
import { claimId, type Repeatable } from '@/server/db/creation';
import type { Write } from '@/server/db/store';
import type { Db, Tables } from '@/server/db/tables';
import { addMember, findMember } from '@/server/members/memberships';
import { found } from '@/server/refusal';
import type { Bus } from '@/src/domain/types';

export type BusRow = Tables['buses'];
type BusDetails = Omit<Bus, 'id'>;

export async function getBus(db: Db, busId: string): Promise<BusRow> {
    return found(await db.selectFrom('buses').selectAll().where('id', '=', busId).executeTakeFirst());
}

export async function createBus(act: Act, { requestId, ...details }: BusDetails & Repeatable): Promise<BusRow> {
    const { id, isRepeat } = await claimId(act, 'buses', requestId);
    if (isRepeat) {
        // Its maker may have left since.
        found(await findMember(act.db, id, act.userId));
        return getBus(act.db, id);
    }
    const bus: BusRow = {
        ...details,
        id,
        createdBy: act.userId,
        createdAt: act.at,
        revision: 1,
        revisionTag: newRevisionTag(),
        checkAt: act.at,
    };
    await act.db.insertInto('buses').values(bus).execute();
    await addMember(act, bus.id, 'organizer');
    return bus;
}

export async function updateBus(act: BusAct, patch: Partial<BusDetails>): Promise<BusRow> {
    const { db, busId } = act;
    if (Object.keys(patch).length > 0) {
        await db.updateTable('buses').set(patch).where('id', '=', busId).execute();
        await raiseRevision(act, busId);
    }
    if (patch.timeZone) await recheckRiders(act, busId);
    return getBus(db, busId);
}

export async function deleteBus(write: Write, busId: string): Promise<void> {
    // Wakes the Boards that are waiting on it.
    await raiseRevision(write, busId);
    await write.db.deleteFrom('buses').where('id', '=', busId).execute();
}
