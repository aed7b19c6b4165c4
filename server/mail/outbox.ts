import { randomUUID } from 'node:crypto';

import type { Context } from '@/server/context';
import { insertRows } from '@/server/db/queries';
import type { Write } from '@/server/db/store';
import type { Db } from '@/server/db/tables';
import { oneRiderLetter } from '@/server/mail/letters';
import { isUndeliverable } from '@/server/mail/mailer';
import { MINUTE, SECOND, timestamp, todayIn } from '@/server/time';
import type { NotificationPayloads } from '@/src/domain/push';

// Longer than a sending can take. If the process dies, the letter is free again after this.
const CLAIM_MS = 2 * MINUTE;
const FIRST_RETRY_MS = 10 * SECOND;
const LONGEST_RETRY_MS = 5 * MINUTE;

export async function queueWarningMail(
    { db, at }: Write,
    userIds: string[],
    warning: NotificationPayloads['one_rider'],
): Promise<void> {
    const letters = userIds.map((userId) => ({ ...warning, id: randomUUID(), userId, sendAt: at, tries: 0 }));
    await insertRows(db, 'outbox', letters);
}

/** Names, address, language and switch are read at sending, so the outbox holds only ids. */
function nextLetter(db: Db, now: number) {
    return db
        .selectFrom('outbox')
        .innerJoin('users', 'users.id', 'outbox.userId')
        .innerJoin('buses', 'buses.id', 'outbox.busId')
        .innerJoin('children', 'children.id', 'outbox.childId')
        .select(['outbox.id', 'date', 'leg', 'sendAt', 'tries', 'email', 'locale', 'notifyOneRider', 'timeZone'])
        .select(['buses.name as bus', 'children.name as child'])
        .where('sendAt', '<=', timestamp(now))
        .orderBy('sendAt')
        .limit(1)
        .executeTakeFirst();
}

/** Sends what is due. A failure puts that letter off and ends the round. */
export async function sendDueMail({ store: { db }, clock, mailer, publicUrl, stopping }: Context): Promise<void> {
    while (mailer && !stopping.aborted) {
        const due = await nextLetter(db, clock());
        if (!due) return;
        const putOff = (delay: number) =>
            db
                .updateTable('outbox')
                .set({ sendAt: timestamp(clock() + delay), tries: due.tries + 1 })
                .where('id', '=', due.id);

        // Of several processes, one wins this update.
        const claim = await putOff(CLAIM_MS).where('tries', '=', due.tries).executeTakeFirst();
        if (!claim.numUpdatedRows) continue;

        const forget = db.deleteFrom('outbox').where('id', '=', due.id);
        try {
            if (due.notifyOneRider && due.date >= todayIn(due.timeZone, clock())) {
                const letter = await oneRiderLetter(due.locale, { ...due, url: `${publicUrl}/board` });
                await mailer.send(due.email, letter, due.id);
            }
        } catch (error) {
            const delay = Math.min(FIRST_RETRY_MS * 2 ** due.tries, LONGEST_RETRY_MS);
            await (isUndeliverable(error) ? forget : putOff(delay)).execute();
            throw error;
        }
        await forget.execute();
    }
}
