import { randomBytes } from 'node:crypto';

import type { Write } from '@/server/db/store';

export function newRevisionTag(): string {
    return randomBytes(9).toString('base64url');
}

/** Marks a locked bus as changed, once for each write, and returns its new revision. */
export async function raiseRevision({ db, revisions }: Write, busId: string): Promise<number> {
    const raised = revisions.get(busId);
    if (raised !== undefined) return raised;
    const { revision } = await db
        .updateTable('buses')
        .set((bus) => ({ revision: bus('revision', '+', 1), revisionTag: newRevisionTag() }))
        .where('id', '=', busId)
        .returning('revision')
        .executeTakeFirstOrThrow();
    revisions.set(busId, revision);
    return revision;
}

/** Has the one-rider check look at a locked bus on its next round. */
export async function recheckRiders({ db, at }: Write, busId: string): Promise<void> {
    await db.updateTable('buses').set({ checkAt: at }).where('id', '=', busId).execute();
}
