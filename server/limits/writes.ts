import { LRUCache } from 'lru-cache';

import { Refusal } from '@/server/refusal';
import { MINUTE, type Clock } from '@/server/time';

const WRITES_PER_MINUTE = 600;

/** Counts in memory, so that a flood is turned away before it reaches the database. */
export function createWriteLimit(clock: Clock): (writer: string) => void {
    const minutes = new LRUCache<string, { startedAt: number; writes: number }>({ max: 20_000 });
    return (writer) => {
        const now = clock();
        let minute = minutes.get(writer);
        if (!minute || Math.abs(now - minute.startedAt) >= MINUTE) {
            minutes.set(writer, (minute = { startedAt: now, writes: 0 }));
        }
        minute.writes += 1;
        if (minute.writes > WRITES_PER_MINUTE) {
            throw new Refusal('too_many_requests', { retryAfterMs: minute.startedAt + MINUTE - now });
        }
    };
}
