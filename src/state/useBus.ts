import type { Snapshot } from '@/src/domain/types';
import { useBuses } from '@/src/state/buses';
import { useEditQueue, withQueuedEdits } from '@/src/state/editQueue';
import { useUserId } from '@/src/state/session';

export type OpenBus = {
    id: string;
    /** With the user's queued edits laid over it. */
    snapshot: Snapshot;
    /** What the other members see. */
    confirmed: Snapshot;
    userId: string;
    isOrganizer: boolean;
};

/** The current bus, or null until there is a copy of it. */
export function useBus(): OpenBus | null {
    const userId = useUserId();
    const confirmed = useBuses(({ copies, currentId }) => (currentId ? copies[currentId]?.snapshot : undefined));
    const edits = useEditQueue((queue) => queue.edits);
    if (!confirmed) return null;
    return {
        id: confirmed.bus.id,
        snapshot: withQueuedEdits(confirmed, edits),
        confirmed,
        userId,
        isOrganizer: confirmed.members.some((member) => member.userId === userId && member.role === 'organizer'),
    };
}
