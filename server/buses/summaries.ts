import type { Db } from '@/server/db/tables';
import { countUnread } from '@/server/messages/thread';
import { loadRiders } from '@/server/plans/plans';
import { todayIn } from '@/server/time';
import { countsByLeg } from '@/src/domain/effectiveStatus';
import type { BusSummary, IsoDate } from '@/src/domain/types';

async function countsOn(db: Db, busId: string, date: IsoDate): Promise<BusSummary['today']['counts']> {
    const { children, plans } = await loadRiders(db, busId, { startDate: date, endDate: date });
    return countsByLeg({ ...plans, children }, date);
}

export async function summariesFor(db: Db, userId: string, now: number): Promise<BusSummary[]> {
    const memberships = await db
        .selectFrom('memberships')
        .innerJoin('buses', 'buses.id', 'memberships.busId')
        .select(['id', 'name', 'schoolName', 'timeZone', 'role', 'lastReadPosition'])
        .where('userId', '=', userId)
        .orderBy('joinedAt')
        .orderBy('id')
        .execute();

    const summaries: BusSummary[] = [];
    for (const { lastReadPosition, ...bus } of memberships) {
        const date = todayIn(bus.timeZone, now);
        summaries.push({
            ...bus,
            unread: await countUnread(db, bus.id, userId, lastReadPosition),
            today: { date, counts: await countsOn(db, bus.id, date) },
        });
    }
    return summaries;
}
