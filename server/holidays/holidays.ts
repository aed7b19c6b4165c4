import type { BusAct } from '@/server/access';
import { recheckRiders } from '@/server/buses/revisions';
import { claimId, type Repeatable } from '@/server/db/creation';
import type { Tables } from '@/server/db/tables';
import { addEntry } from '@/server/messages/thread';
import { found, refuseIf } from '@/server/refusal';
import { todayIn } from '@/server/time';
import { rangeProblem } from '@/src/domain/scopes';
import type { Holiday } from '@/src/domain/types';

export async function addHoliday(
    act: BusAct,
    { requestId, ...details }: Omit<Holiday, 'id'> & Repeatable,
): Promise<Tables['holidays']> {
    const { db, busId } = act;
    refuseIf(rangeProblem(details, todayIn(act.timeZone, act.now)));
    const { id, isRepeat } = await claimId(act, 'holidays', requestId);
    if (isRepeat) return db.selectFrom('holidays').selectAll().where('id', '=', id).executeTakeFirstOrThrow();
    const holiday = { ...details, id, busId };
    await db.insertInto('holidays').values(holiday).execute();
    await addEntry(act, busId, { type: 'holiday_added', ...details });
    await recheckRiders(act, busId);
    return holiday;
}

export async function deleteHoliday(act: BusAct, holidayId: string): Promise<void> {
    const { db, busId } = act;
    const details = await db
        .deleteFrom('holidays')
        .where('id', '=', holidayId)
        .where('busId', '=', busId)
        .returning(['startDate', 'endDate', 'label'])
        .executeTakeFirst();
    await addEntry(act, busId, { type: 'holiday_deleted', ...found(details) });
    await recheckRiders(act, busId);
}
