import { addDays, clockIn, covers, datesIn, weekdayOf } from '@/src/domain/dates';
import type { DateRange, Holiday, IsoDate, Leg } from '@/src/domain/types';

export const SCHOOL_WEEKDAYS = [1, 2, 3, 4, 5];
/** From this hour the Board looks at tomorrow, and tomorrow's one-rider warning is due. */
export const EVENING_HOUR = 18;
const NOON = 12;

export type Walk = { date: IsoDate; leg: Leg };

export function holidayOn(holidays: Holiday[], date: IsoDate): Holiday | undefined {
    return holidays.find((holiday) => covers(holiday, date));
}

export function isSchoolDay(holidays: Holiday[], date: IsoDate): boolean {
    return SCHOOL_WEEKDAYS.includes(weekdayOf(date)) && !holidayOn(holidays, date);
}

export function schoolDaysIn(holidays: Holiday[], range: DateRange): IsoDate[] {
    return datesIn(range).filter((date) => isSchoolDay(holidays, date));
}

export function schoolDayOnOrAfter(holidays: Holiday[], date: IsoDate): IsoDate {
    let day = date;
    while (!isSchoolDay(holidays, day)) day = addDays(holidayOn(holidays, day)?.endDate ?? day, 1);
    return day;
}

/** Steps over weekends but not holidays, whose banner is worth seeing. */
export function neighbouringWeekday(date: IsoDate, direction: 1 | -1): IsoDate {
    const next = addDays(date, direction);
    return SCHOOL_WEEKDAYS.includes(weekdayOf(next)) ? next : neighbouringWeekday(next, direction);
}

/** What the Board shows until the user picks something else. */
export function openingWalk(holidays: Holiday[], timeZone: string, now: number): Walk {
    const { date: today, hour } = clockIn(timeZone, now);
    const date = schoolDayOnOrAfter(holidays, hour < EVENING_HOUR ? today : addDays(today, 1));
    return { date, leg: date === today && hour >= NOON ? 'PM' : 'AM' };
}
