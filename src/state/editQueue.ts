import { create } from 'zustand';

import { applyEdit } from '@/src/domain/applyEdit';
import type { Edit, EditReply, Snapshot } from '@/src/domain/types';
import { requireGenuine } from '@/src/services/client';
import { readAllStored, removeAllStored, removeStored, writeStored } from '@/src/services/device/storage';
import { failureOf, FailureError, failureToShow, mayPass, type Failure } from '@/src/services/failure';
import { postEdit } from '@/src/services/plansApi';
import { adoptSavedCopy, refreshBus } from '@/src/state/buses';
import { retryDelay } from '@/src/state/connection';
import { currentUserId } from '@/src/state/session';

export type QueuedEdit = {
    userId: string;
    busId: string;
    edit: Edit;
    /** Counts up, so that the order survives a change of the device's clock. */
    order: number;
    madeAt: number;
    /** For the message about a refusal, which may outlive the bus. */
    childNames: string[];
} & (
    | { stage: 'waiting' }
    /** Stored by the server, and laid over the Board until a snapshot holds it. */
    | { stage: 'sent'; reply: EditReply }
    /** Refused in whole or in part. It stays until its message is dismissed. */
    | { stage: 'refused'; failure: Failure; partly: boolean }
);

type EditQueue = {
    edits: QueuedEdit[];
    /** Why the last attempt to send failed. */
    stalled: Failure | null;
};

export const QUEUE_GROUP = 'queue.';

export const useEditQueue = create<EditQueue>(() => ({ edits: [], stalled: null }));

// Each edit has a key of its own, so two tabs never write over each other's.
function keyOf({ userId, edit }: QueuedEdit): string {
    return `${QUEUE_GROUP}${userId}.${edit.id}`;
}

function inOrder(edits: QueuedEdit[]): QueuedEdit[] {
    return edits.sort((one, other) => one.order - other.order || one.madeAt - other.madeAt);
}

/** Answers that a full device could not store. After a restart the edit is sent again, and gets the same one. */
const unstored = new Map<string, QueuedEdit>();

export async function readQueue(userId: string): Promise<QueuedEdit[]> {
    const stored = await readAllStored<QueuedEdit>(`${QUEUE_GROUP}${userId}.`);
    return inOrder(stored.map((queued) => unstored.get(keyOf(queued)) ?? queued));
}

/** The buses with an edit on screen that is about to be lifted off the Board. */
function busesLosingEdits(next: QueuedEdit[]): string[] {
    const staying = new Set(next.filter(({ stage }) => stage !== 'refused').map(keyOf));
    const { edits } = useEditQueue.getState();
    const lifted = edits.filter((queued) => queued.stage !== 'refused' && !staying.has(keyOf(queued)));
    return [...new Set(lifted.map(({ busId }) => busId))];
}

let lastTurn: Promise<unknown> = Promise.resolve();

/** Changes the stored queue and mirrors it, one change at a time, so that an older reading never lands last. */
function changeQueue(change?: (stored: QueuedEdit[]) => Promise<void>): Promise<void> {
    const userId = currentUserId();
    const turn = lastTurn.then(async () => {
        if (!userId) return;
        if (change) await change(await readQueue(userId));
        const edits = await readQueue(userId);
        // If another tab settled the edit, only the copy which that tab saved holds it.
        await Promise.all(busesLosingEdits(edits).map(adoptSavedCopy));
        if (userId === currentUserId()) useEditQueue.setState({ edits });
    });
    lastTurn = turn.catch(() => undefined);
    return turn;
}

export function reloadQueue(): Promise<void> {
    return changeQueue();
}

/** Moves an edit on, unless another tab or a sign-out has dealt with it meanwhile. */
function advance(queued: QueuedEdit, next: QueuedEdit | null): Promise<void> {
    return changeQueue(async (stored) => {
        if (!stored.some((other) => other.edit.id === queued.edit.id && other.stage === queued.stage)) return;
        const key = keyOf(queued);
        unstored.delete(key);
        await (next ? writeStored(key, next).catch(() => unstored.set(key, next)) : removeStored(key));
    });
}

export function dismissRefusal(queued: QueuedEdit): Promise<void> {
    return advance(queued, null);
}

export async function wipeQueues(exceptUserId?: string): Promise<void> {
    await lastTurn;
    unstored.clear();
    await removeAllStored(QUEUE_GROUP, exceptUserId && `${QUEUE_GROUP}${exceptUserId}.`);
}

/** Resolves once the edit is on disk. */
export async function queueEdit(busId: string, edit: Edit, childNames: string[]): Promise<void> {
    const userId = currentUserId();
    if (!userId) throw new FailureError({ code: 'signed_out' });
    const madeAt = Date.now();
    await changeQueue((stored) => {
        const order = (stored.at(-1)?.order ?? 0) + 1;
        const queued: QueuedEdit = { userId, busId, edit, order, madeAt, childNames, stage: 'waiting' };
        return writeStored(keyOf(queued), queued);
    });
    void sendQueue();
}

function editsAt<Stage extends QueuedEdit['stage']>(stage: Stage): Extract<QueuedEdit, { stage: Stage }>[] {
    const userId = currentUserId();
    return useEditQueue
        .getState()
        .edits.filter((queued): queued is Extract<QueuedEdit, { stage: Stage }> => queued.stage === stage)
        .filter((queued) => queued.userId === userId);
}

async function send(queued: QueuedEdit): Promise<void> {
    let next: QueuedEdit;
    try {
        const reply = await postEdit(queued.busId, queued.edit, Math.max(0, Date.now() - queued.madeAt));
        requireGenuine(Array.isArray(reply.kept));
        next = { ...queued, stage: 'sent', reply };
    } catch (error) {
        const failure = failureOf(error);
        if (mayPass(failure) || failure.code === 'signed_out') throw error;
        next = { ...queued, stage: 'refused', failure, partly: false };
    }
    const kept = next.stage === 'sent' ? next.reply.kept : next.failure.kept;
    // The card goes straight to the plan that won, and not by way of the one that both replaced.
    if (kept?.length) await refreshBus(queued.busId).catch(() => undefined);
    await advance(queued, next);
}

/** Hands sent edits over to a snapshot that holds them. */
async function settle(busId: string): Promise<void> {
    const sent = editsAt('sent').filter((queued) => queued.busId === busId);
    await refreshBus(busId);
    for (const queued of sent) {
        const { kept } = queued.reply;
        const failure: Failure = { code: 'newer_write', kept };
        await advance(queued, kept.length > 0 ? { ...queued, stage: 'refused', failure, partly: true } : null);
    }
}

let failures = 0;
let retryTimer: ReturnType<typeof setTimeout> | undefined;
let sending: Promise<void> | null = null;

async function drain(): Promise<void> {
    clearTimeout(retryTimer);
    try {
        await lastTurn;
        for (;;) {
            const [waiting] = editsAt('waiting');
            const [sent] = editsAt('sent');
            if (waiting) await send(waiting);
            else if (sent) await settle(sent.busId);
            else break;
        }
        failures = 0;
        useEditQueue.setState({ stalled: null });
    } catch (error) {
        if (!currentUserId()) return;
        useEditQueue.setState({ stalled: failureToShow(error) });
        retryTimer = setTimeout(sendQueue, retryDelay(failures++));
    } finally {
        sending = null;
    }
}

/** Sends what is waiting, in order. It never rejects: a failure stalls the queue until the next try. */
export function sendQueue(): Promise<void> {
    return (sending ??= drain());
}

/** The snapshot as it will be once the server has the user's edits. */
export function withQueuedEdits(snapshot: Snapshot, edits: QueuedEdit[]): Snapshot {
    return edits.reduce((board, queued) => {
        if (queued.busId !== snapshot.bus.id || queued.stage === 'refused') return board;
        if (queued.stage === 'sent' && queued.reply.revision <= snapshot.revision) return board;
        let routines = 0;
        return applyEdit(board, queued.edit, {
            updatedBy: queued.userId,
            updatedAt: new Date(queued.madeAt).toISOString(),
            newId: () => `${queued.edit.id}.${routines++}`,
            newer: queued.stage === 'sent' ? queued.reply.kept : [],
        });
    }, snapshot);
}
