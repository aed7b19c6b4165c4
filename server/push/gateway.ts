import { randomUUID } from 'node:crypto';

import type { Write } from '@/server/db/store';
import type { Db } from '@/server/db/tables';
import { DAY, timestamp } from '@/server/time';
import type { AppNotification, PushGateway } from '@/src/domain/push';

export const NOTIFICATION_LIFE_MS = 7 * DAY;

const SWITCH_FOR = { message: 'notifyMessages', change: 'notifyChanges', one_rider: 'notifyOneRider' } as const;

/** Keeps notifications in the transaction of their cause, for the app to collect. */
export function pushGateway({ db, at }: Write): PushGateway {
    return {
        async register(userId, token, platform) {
            const device = { userId, platform, updatedAt: at };
            await db
                .insertInto('push_tokens')
                .values({ token, ...device })
                .onConflict((conflict) => conflict.column('token').doUpdateSet(device))
                .execute();
        },

        async unregister(token) {
            await db.deleteFrom('push_tokens').where('token', '=', token).execute();
        },

        async notify(userIds, kind, payload) {
            if (userIds.length === 0) return;
            const readers = db
                .selectFrom('memberships')
                .innerJoin('users', 'users.id', 'memberships.userId')
                .innerJoin('buses', 'buses.id', 'memberships.busId')
                .where('busId', '=', payload.busId)
                .where('userId', 'in', userIds)
                .where(SWITCH_FOR[kind as keyof typeof SWITCH_FOR], '=', 1)
                .select(({ val }) => [
                    'userId',
                    'busId',
                    'revision',
                    val(randomUUID()).as('id'),
                    val(kind).as('kind'),
                    val(JSON.stringify(payload)).as('payload'),
                    val(at).as('createdAt'),
                ]);
            await db
                .insertInto('notifications')
                .columns(['userId', 'busId', 'revision', 'id', 'kind', 'payload', 'createdAt'])
                .expression(readers)
                .execute();
        },
    };
}

export async function notificationsFor(db: Db, userId: string, now: number): Promise<AppNotification[]> {
    const rows = await db
        .selectFrom('notifications')
        .select(['id', 'kind', 'payload', 'createdAt'])
        .where('busId', 'in', db.selectFrom('memberships').select('busId').where('userId', '=', userId))
        .where('userId', '=', userId)
        .where('createdAt', '>=', timestamp(now - NOTIFICATION_LIFE_MS))
        .orderBy('createdAt')
        .orderBy('revision')
        .execute();
    return rows.map((row) => ({ ...row, payload: JSON.parse(row.payload) }));
}
