import { randomUUID } from 'node:crypto';

import { requireOwner, type Act, type BusAct } from '@/server/access';
import { raiseRevision } from '@/server/buses/revisions';
import { countRows } from '@/server/db/queries';
import type { Db, Tables } from '@/server/db/tables';
import { pushGateway } from '@/server/push/gateway';
import { found, Refusal } from '@/server/refusal';
import { MESSAGES_PER_PAGE } from '@/src/domain/limits';
import type { EntryData, Message } from '@/src/domain/types';

type MessageRow = Tables['messages'];

const CHANGE_ENTRIES: EntryData['type'][] = ['plan', 'holiday_added', 'holiday_deleted'];

function toMessage(row: MessageRow): Message {
    return { ...row, data: row.data === null ? null : (JSON.parse(row.data) as EntryData) };
}

function threadOf(db: Db, busId: string) {
    return db.selectFrom('messages').where('busId', '=', busId);
}

async function getMessage(db: Db, busId: string, id: string, field?: string): Promise<MessageRow> {
    return found(await threadOf(db, busId).selectAll().where('id', '=', id).executeTakeFirst(), field);
}

/** Positions order a thread, since two messages can share a millisecond. */
export async function lastPosition(db: Db, busId: string): Promise<number> {
    const last = await threadOf(db, busId).select('position').orderBy('position', 'desc').limit(1).executeTakeFirst();
    return last?.position ?? 0;
}

async function append(act: Act, busId: string, content: Pick<MessageRow, 'id' | 'kind' | 'body' | 'data'>) {
    const { db, userId, at } = act;
    const position = (await lastPosition(db, busId)) + 1;
    const row: MessageRow = { ...content, busId, position, authorId: userId, createdAt: at, deletedAt: null };
    await db.insertInto('messages').values(row).execute();
    await raiseRevision(act, busId);

    if (row.kind !== 'system') {
        const members = db.selectFrom('memberships').select('userId').where('busId', '=', busId);
        const others = (await members.where('userId', '!=', userId).execute()).map((member) => member.userId);
        await pushGateway(act).notify(others, row.kind === 'text' ? 'message' : 'change', { busId, messageId: row.id });
    }
    return row;
}

export async function addEntry(act: Act, busId: string, data: EntryData): Promise<void> {
    const kind = CHANGE_ENTRIES.includes(data.type) ? 'change' : 'system';
    await append(act, busId, { id: randomUUID(), kind, body: '', data: JSON.stringify(data) });
}

/** A retry with the same id gets the post that its first try made. */
export async function post(act: BusAct, body: string, id: string = randomUUID()): Promise<Message> {
    const earlier = await act.db.selectFrom('messages').selectAll().where('id', '=', id).executeTakeFirst();
    if (!earlier) return toMessage(await append(act, act.busId, { id, kind: 'text', body, data: null }));
    const isRetry = earlier.busId === act.busId && earlier.authorId === act.userId && earlier.kind === 'text';
    if (!isRetry) throw new Refusal('id_taken', { field: 'id' });
    return toMessage(earlier);
}

export async function deletePost(act: BusAct, id: string): Promise<void> {
    const message = await getMessage(act.db, act.busId, id);
    // An entry records what happened, and belongs to nobody.
    requireOwner(act, message.kind === 'text' ? message.authorId : null);
    if (message.deletedAt) return;
    await act.db.updateTable('messages').set({ body: '', deletedAt: act.at }).where('id', '=', id).execute();
    await raiseRevision(act, act.busId);
}

export async function pageOf(
    db: Db,
    busId: string,
    before?: string,
): Promise<{ messages: Message[]; hasMore: boolean }> {
    let thread = threadOf(db, busId).selectAll();
    if (before) thread = thread.where('position', '<', (await getMessage(db, busId, before, 'before')).position);
    const rows = await thread
        .orderBy('position', 'desc')
        .limit(MESSAGES_PER_PAGE + 1)
        .execute();
    return {
        messages: rows.slice(0, MESSAGES_PER_PAGE).reverse().map(toMessage),
        hasMore: rows.length > MESSAGES_PER_PAGE,
    };
}

export async function markRead({ db, busId, userId, at }: BusAct): Promise<void> {
    await db
        .updateTable('memberships')
        .set({ lastReadAt: at, lastReadPosition: await lastPosition(db, busId) })
        .where('busId', '=', busId)
        .where('userId', '=', userId)
        .execute();
}

export function countUnread(db: Db, busId: string, userId: string, lastReadPosition: number): Promise<number> {
    const unseen = threadOf(db, busId).where('position', '>', lastReadPosition).where('deletedAt', 'is', null);
    return countRows(unseen.where('authorId', 'is distinct from', userId));
}
