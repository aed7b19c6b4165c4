import { useEffect, type ReactElement } from 'react';

import Loading from '@/components/ui/Loading';
import type { IsoDate, Snapshot } from '@/src/domain/types';
import { reachBackTo, useBuses } from '@/src/state/buses';
import { syncNow } from '@/src/state/sync';

/**
 * Fetches earlier plans when `date` lies before the snapshot. Until they are there it gives what to show
 * instead, because a day without its statuses would look like a true one.
 */
export function useCoverage(snapshot: Snapshot, date: IsoDate): ReactElement | null {
    const failure = useBuses((buses) => buses.copyFailure);
    const missing = date < snapshot.from;
    useEffect(() => {
        if (missing) reachBackTo(date);
    }, [missing, date]);
    return missing ? <Loading failure={failure} onRetry={syncNow} /> : null;
}
