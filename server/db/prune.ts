import { SESSION_IDLE_MS } from '@/server/auth/sessions';
import type { Context } from '@/server/context';
import { NOTIFICATION_LIFE_MS } from '@/server/push/gateway';
import { DAY, HOUR, timestamp } from '@/server/time';

/** Deletes what has expired. No rule waits for this: each reader checks the time itself. */
export async function prune({ store: { db }, clock }: Context): Promise<void> {
    const now = clock();
    const ago = (span: number) => timestamp(now - span);
    await db.deleteFrom('attempts').where('expiresAt', '<=', ago(0)).execute();
    await db.deleteFrom('passkey_challenges').where('expiresAt', '<=', ago(0)).execute();
    // For an hour, a late typist is still told "expired" and not "wrong".
    await db.deleteFrom('sign_in_codes').where('expiresAt', '<=', ago(HOUR)).execute();
    await db.deleteFrom('sessions').where('lastUsedAt', '<=', ago(SESSION_IDLE_MS)).execute();
    await db.deleteFrom('notifications').where('createdAt', '<', ago(NOTIFICATION_LIFE_MS)).execute();
    // Two days back in UTC is in the past in every zone.
    await db
        .deleteFrom('warnings')
        .where('date', '<', ago(2 * DAY).slice(0, 10))
        .execute();
}
