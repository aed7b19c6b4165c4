import type { ServerResponse } from 'node:http';

import { admit, type BusCaller } from '@/server/access';
import type { Context } from '@/server/context';
import { SECOND } from '@/server/time';

/**
 * Waits until the caller's copy is out of date, the time is up, the client has gone or the server is stopping.
 * Whichever it is, access is checked last, and the caller is returned as they then stand.
 */
export async function holdWhileCurrent(
    context: Context,
    caller: BusCaller,
    response: ServerResponse,
    seconds: number,
    isCurrent: (caller: BusCaller) => boolean,
): Promise<BusCaller> {
    let isOver = false;
    let wake = (): void => {};
    const end = () => {
        isOver = true;
        wake();
    };
    const timer = setTimeout(end, seconds * SECOND);
    const stopWatching = context.store.changes.watch(caller.busId, () => wake());
    response.once('close', end);

    try {
        for (;;) {
            // Set up before looking, so that a change between the look and the wait is not missed.
            const woken = new Promise<void>((resolve) => (wake = resolve));
            const standing = await admit(context, caller, 'member');
            if (isOver || context.stopping.aborted || !isCurrent(standing)) return standing;
            await woken;
        }
    } finally {
        clearTimeout(timer);
        stopWatching();
        response.off('close', end);
    }
}
