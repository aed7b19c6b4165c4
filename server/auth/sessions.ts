import { hash, randomUUID } from 'node:crypto';

import type { Context } from '@/server/context';
import type { Write } from '@/server/db/store';
import { logFailure } from '@/server/log';
import { randomToken } from '@/server/secret';
import { DAY, HOUR, timestamp } from '@/server/time';

export const SESSION_IDLE_MS = 30 * DAY;
// Recording every use would turn each read into a write to disk.
const USE_RECORDED_EVERY_MS = HOUR;

export function hashToken(token: string): string {
    return hash('sha256', token, 'base64url');
}

/** Returns the token, of which only the hash is kept. */
export async function startSession({ db, at }: Write, userId: string): Promise<string> {
    const token = randomToken();
    await db
        .insertInto('sessions')
        .values({ tokenHash: hashToken(token), id: randomUUID(), userId, lastUsedAt: at })
        .execute();
    return token;
}

export async function endSession({ store, standings }: Context, tokenHash: string): Promise<void> {
    await store.db.deleteFrom('sessions').where('tokenHash', '=', tokenHash).execute();
    standings.forgetAll();
}

export function isIdle(lastUsedAt: number, now: number): boolean {
    return now - lastUsedAt >= SESSION_IDLE_MS;
}

export function isUseDue(lastUsedAt: number, now: number): boolean {
    return now - lastUsedAt >= USE_RECORDED_EVERY_MS;
}

/** Never fails: on a full disk, people must still be able to read the Board and its contacts. */
export async function recordUse({ store, clock, output }: Context, tokenHash: string): Promise<void> {
    await store.db
        .updateTable('sessions')
        .set({ lastUsedAt: timestamp(clock()) })
        .where('tokenHash', '=', tokenHash)
        .execute()
        .catch((error) => logFailure(output, 'Recording a sign-in’s use', error));
}
