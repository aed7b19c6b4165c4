import { setImmediate as yieldToRequests } from 'node:timers/promises';

import dayjs from 'dayjs';
import timezone from 'dayjs/plugin/timezone.js';
import { LRUCache } from 'lru-cache';

import { getChild } from '@/server/children/children';
import type { Context } from '@/server/context';
import type { Write } from '@/server/db/store';
import { queueWarningMail } from '@/server/mail/outbox';
import { loadRiders } from '@/server/plans/plans';
import { pushGateway } from '@/server/push/gateway';
import { MINUTE, timestamp } from '@/server/time';
import { addDays, clockIn, datesIn } from '@/src/domain/dates';
import { loneRider, plansFor } from '@/src/domain/effectiveStatus';
import type { NotificationPayloads } from '@/src/domain/push';
import { EVENING_HOUR } from '@/src/domain/schoolDays';
import { LEGS, type IsoDate } from '@/src/domain/types';

dayjs.extend(timezone);

const BUSES_PER_WRITE = 10;

// All the buses of a zone ask for the same instant, which dayjs is slow to find.
const evenings = new LRUCache<string, number>({ max: 1000 });

function eveningOf(date: IsoDate, timeZone: string): number {
    const key = `${date} ${timeZone}`;
    const evening = evenings.get(key) ?? dayjs.tz(`${date} ${EVENING_HOUR}:00`, timeZone).valueOf();
    evenings.set(key, evening);
    return evening;
}

async function warnOnce(context: Context, write: Write, warning: NotificationPayloads['one_rider']): Promise<void> {
    const { childId, date, leg } = warning;
    const { numInsertedOrUpdatedRows: isFirst } = await write.db
        .insertInto('warnings')
        .values({ childId, date, leg })
        .onConflict((conflict) => conflict.doNothing())
        .executeTakeFirst();
    if (!isFirst) return;
    const { guardianIds } = await getChild(write.db, childId);
    await pushGateway(write).notify(guardianIds, 'one_rider', warning);
    if (context.mailer) await queueWarningMail(write, guardianIds, warning);
}

/** Looks at every walk whose warning is due by now: today's, and from the evening on, tomorrow's. */
async function checkBus(context: Context, write: Write, busId: string, timeZone: string): Promise<void> {
    const { date: today, hour } = clockIn(timeZone, write.now);
    const due = { startDate: today, endDate: hour < EVENING_HOUR ? today : addDays(today, 1) };
    const { children, plans } = await loadRiders(write.db, busId, due);

    for (const date of datesIn(due)) {
        for (const leg of LEGS) {
            const planOf = plansFor(plans, { date, leg });
            const child = planOf && loneRider(children, planOf);
            if (child) await warnOnce(context, write, { busId, date, leg, childId: child.id });
        }
    }
    // Never in the past, whatever a zone's rules do, or the round would not end.
    const evening = eveningOf(due.endDate, timeZone);
    const checkAt = timestamp(evening > write.now ? evening : write.now + MINUTE);
    await write.db.updateTable('buses').set({ checkAt }).where('id', '=', busId).execute();
}

/** Reads only the buses that are due, a few at a time, with requests served in between. */
export async function warnLoneRiders(context: Context): Promise<void> {
    const { store, clock, stopping } = context;
    // Fixed for the round, so that buses which keep changing can't keep it going.
    const startedAt = clock();
    while (!stopping.aborted) {
        const batch = await store.db
            .selectFrom('buses')
            .select('id')
            .where('checkAt', '<=', timestamp(Math.min(startedAt, clock())))
            .orderBy('checkAt')
            .limit(BUSES_PER_WRITE)
            .execute();
        if (batch.length === 0) return;

        const busIds = batch.map(({ id }) => id);
        await store.write(async (write) => {
            await write.lock('bus', ...busIds);
            const buses = await write.db
                .selectFrom('buses')
                .select(['id', 'timeZone'])
                .where('id', 'in', busIds)
                .execute();
            for (const { id, timeZone } of buses) await checkBus(context, write, id, timeZone);
        });
        await yieldToRequests();
    }
}
