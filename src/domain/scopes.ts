import { allowedDates, covers, lengthInDays } from '@/src/domain/dates';
import { MAX_RANGE_DAYS, MAX_YEARS_FROM_TODAY } from '@/src/domain/limits';
import type { Problem } from '@/src/domain/problems';
import { schoolDaysIn } from '@/src/domain/schoolDays';
import type { DateRange, Edit, Holiday, IsoDate, Scope } from '@/src/domain/types';

export type DayScope = Exclude<Scope, { type: 'routine' }>;

export function rangeOf(scope: DayScope): DateRange {
    return scope.type === 'date' ? { startDate: scope.date, endDate: scope.date } : scope;
}

export function firstDateOf(scope: Scope): IsoDate {
    return scope.type === 'date' ? scope.date : scope.startDate;
}

export function dateProblem(date: IsoDate, today: IsoDate, field: string): Problem | undefined {
    return covers(allowedDates(today), date) ? undefined : { code: 'date_too_far', field, max: MAX_YEARS_FROM_TODAY };
}

export function rangeProblem(
    { startDate, endDate }: { startDate: IsoDate; endDate: IsoDate | null },
    today: IsoDate,
): Problem | undefined {
    if (endDate !== null && endDate < startDate) return { code: 'range_backwards', field: 'endDate' };
    return dateProblem(startDate, today, 'startDate') ?? dateProblem(endDate ?? startDate, today, 'endDate');
}

/** Why an edit can't be saved, for the editor and the server alike. */
export function editProblem(
    { scope, status }: Pick<Edit, 'scope' | 'status'>,
    holidays: Holiday[],
    today: IsoDate,
): Problem | undefined {
    const badDates = scope.type === 'date' ? dateProblem(scope.date, today, 'date') : rangeProblem(scope, today);
    if (badDates) return badDates;
    if (scope.type === 'routine') {
        return status !== null && scope.weekdays.length === 0 ? { code: 'no_weekdays', field: 'weekdays' } : undefined;
    }
    const range = rangeOf(scope);
    if (lengthInDays(range) > MAX_RANGE_DAYS) return { code: 'range_too_long', field: 'endDate', max: MAX_RANGE_DAYS };
    return schoolDaysIn(holidays, range).length === 0 ? { code: 'no_school_day' } : undefined;
}
