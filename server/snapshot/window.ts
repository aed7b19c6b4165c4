import { refuseIf } from '@/server/refusal';
import { MINUTE, todayIn } from '@/server/time';
import { addDays } from '@/src/domain/dates';
import { SNAPSHOT_DAYS_BACK } from '@/src/domain/limits';
import { dateProblem } from '@/src/domain/scopes';
import type { IsoDate } from '@/src/domain/types';

// Working out a zone's date costs more than all the rest of a 304, and it changes only on a whole minute.
const byZone = new Map<string, { minute: number; today: IsoDate; usual: IsoDate }>();

/** The first day of a snapshot. `from` can only reach further back than the usual one. */
export function windowStart(timeZone: string, now: number, from?: IsoDate): IsoDate {
    const minute = Math.floor(now / MINUTE);
    let dates = byZone.get(timeZone);
    if (dates?.minute !== minute) {
        const today = todayIn(timeZone, now);
        byZone.set(timeZone, (dates = { minute, today, usual: addDays(today, -SNAPSHOT_DAYS_BACK) }));
    }
    if (!from) return dates.usual;
    refuseIf(dateProblem(from, dates.today, 'from'));
    return from < dates.usual ? from : dates.usual;
}
