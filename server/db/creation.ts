import { hash, randomUUID } from 'node:crypto';

import type { Act } from '@/server/access';

export type Repeatable = { requestId?: string | null };

/**
 * The id for a new row, and whether an earlier try of the same request has made it.
 * It is derived from the request's, so that nobody can choose an id or land on another user's.
 */
export async function claimId(
    { db, userId, busId }: Act & { busId?: string },
    table: 'buses' | 'children' | 'holidays' | 'contacts',
    requestId: Repeatable['requestId'],
): Promise<{ id: string; isRepeat: boolean }> {
    if (!requestId) return { id: randomUUID(), isRepeat: false };
    const digest = hash('sha256', [table, userId, busId, requestId].join(' '));
    const id = digest.replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*/, '$1-$2-4$3-8$4-$5');
    const earlier = await db.selectFrom(table).select('id').where('id', '=', id).executeTakeFirst();
    return { id, isRepeat: earlier !== undefined };
}
