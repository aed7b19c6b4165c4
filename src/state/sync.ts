import { MAX_WAIT_SECONDS } from '@/src/domain/limits';
import { isInForeground, onCircumstanceChange } from '@/src/services/device/lifecycle';
import { failureOf } from '@/src/services/failure';
import { refreshAccount } from '@/src/state/account';
import { refreshBus, refreshList, useBuses } from '@/src/state/buses';
import { retryDelay, SLOW_AFTER_MS, useConnection } from '@/src/state/connection';
import { refreshContacts } from '@/src/state/contacts';
import { sendQueue, useEditQueue } from '@/src/state/editQueue';
import { collectNotifications, registerDevice } from '@/src/state/notifications';
import { useSession } from '@/src/state/session';
import { dismissUntrueToasts } from '@/src/state/toasts';
import { forgetEarlierDaysPick, tickClock } from '@/src/state/walk';

const CLOCK_TICK_MS = 10_000;
const COLLECT_EVERY_MS = 30_000;

function pause(ms: number, signal: AbortSignal): Promise<void> {
    return new Promise((resolve) => {
        const finish = (): void => {
            clearTimeout(timer);
            signal.removeEventListener('abort', finish);
            resolve();
        };
        const timer = setTimeout(finish, ms);
        signal.addEventListener('abort', finish);
    });
}

/** Everything but the open Board, which never waits for any of it. */
async function refreshTheRest(): Promise<void> {
    await Promise.allSettled([refreshList(), refreshAccount(), refreshContacts(), registerDevice()]);
    const { list, currentId } = useBuses.getState();
    const others = (list ?? []).filter((bus) => bus.id !== currentId);
    await Promise.allSettled(others.map((bus) => refreshBus(bus.id)));
    await collectNotifications();
}

async function catchUp(busId: string | null, signal: AbortSignal): Promise<void> {
    const slow = setTimeout(() => signal.aborted || useConnection.setState({ behind: true }), SLOW_AFTER_MS);
    try {
        await sendQueue();
        await (busId ? refreshBus(busId, { signal }) : refreshList());
        useConnection.setState({ behind: false });
    } finally {
        clearTimeout(slow);
    }
    if (!signal.aborted) void refreshTheRest();
}

async function awaitChange(busId: string | null, signal: AbortSignal): Promise<void> {
    if (!busId) {
        await pause(MAX_WAIT_SECONDS * 1000, signal);
        return signal.aborted ? undefined : refreshList();
    }
    const etag = (): string | undefined => useBuses.getState().copies[busId]?.etag;
    const before = etag();
    await refreshBus(busId, { wait: MAX_WAIT_SECONDS, signal });
    // Unread counts and notifications are each user's own, so the snapshot can't carry them.
    if (etag() !== before && !signal.aborted) void Promise.allSettled([refreshList(), collectNotifications()]);
}

let phase: 'catching up' | 'waiting' | 'backing off' = 'catching up';

async function follow(busId: string | null, signal: AbortSignal): Promise<void> {
    let failures = 0;
    while (!signal.aborted) {
        try {
            phase = 'catching up';
            await catchUp(busId, signal);
            while (!signal.aborted) {
                phase = 'waiting';
                await awaitChange(busId, signal);
                failures = 0;
            }
        } catch (error) {
            if (signal.aborted) return;
            if (busId) useBuses.setState({ copyFailure: failureOf(error) });
            // A day that has slipped out of the allowed years must not keep today's Board from loading.
            if (failureOf(error).code === 'date_too_far') useBuses.setState({ reachBack: undefined });
            useConnection.setState({ behind: true });
            phase = 'backing off';
            await pause(retryDelay(failures++), signal);
        }
    }
}

let following: AbortController | undefined;

/** Starts over at once: the queue first, then the Board, then the rest. */
export function syncNow(): void {
    following?.abort();
    tickClock();
    if (!useSession.getState().token || !isInForeground()) return;
    following = new AbortController();
    void follow(useBuses.getState().currentId, following.signal);
}

/** When another call finds the server again, or loses it, the Board should not sit out its wait. */
function onReachChange(offline: boolean): void {
    if (!offline && phase === 'backing off') syncNow();
    if (offline && phase === 'waiting') setTimeout(() => phase === 'waiting' && syncNow(), retryDelay(0));
}

/** Keeps the device in step with the server until the returned function is called. */
export function startSync(): () => void {
    const timers = [setInterval(tickClock, CLOCK_TICK_MS), setInterval(collectNotifications, COLLECT_EVERY_MS)];
    const subscriptions = [
        onCircumstanceChange(forgetEarlierDaysPick),
        onCircumstanceChange(syncNow),
        ...[useBuses, useEditQueue].map((store) => store.subscribe(dismissUntrueToasts)),
        useSession.subscribe((now, before) => now.token !== before.token && syncNow()),
        useBuses.subscribe(
            (now, before) => (now.currentId !== before.currentId || now.reachBack !== before.reachBack) && syncNow(),
        ),
        useConnection.subscribe((now, before) => now.offline !== before.offline && onReachChange(now.offline)),
    ];
    syncNow();
    return () => {
        timers.forEach(clearInterval);
        subscriptions.forEach((unsubscribe) => unsubscribe());
        following?.abort();
    };
}
