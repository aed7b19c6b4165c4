import { getBus } from '@/server/buses/buses';
import { loadChildren } from '@/server/children/children';
import { contactsSharedTo } from '@/server/contacts/contacts';
import type { Db } from '@/server/db/tables';
import { membersOf } from '@/server/members/memberships';
import { loadPlans } from '@/server/plans/plans';
import type { IsoDate, Snapshot } from '@/src/domain/types';

export async function buildSnapshot(
    db: Db,
    busId: string,
    from: IsoDate,
): Promise<{ snapshot: Snapshot; revisionTag: string }> {
    const { name, schoolName, timeZone, revision, revisionTag } = await getBus(db, busId);
    const children = await loadChildren(db, 'busId', busId);
    const snapshot: Snapshot = {
        bus: { id: busId, name, schoolName, timeZone },
        revision,
        from,
        members: await membersOf(db, busId),
        children: children.map(({ id, name, guardianIds, linkedBy }) => ({ id, name, guardianIds, linkedBy })),
        ...(await loadPlans(db, busId, { startDate: from, endDate: null })),
        contacts: await contactsSharedTo(db, busId),
    };
    return { snapshot, revisionTag };
}
