import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc.js';

import { MAX_YEARS_FROM_TODAY } from '@/src/domain/limits';
import { refuse, type Checked } from '@/src/domain/problems';
import { toPlainCharacters } from '@/src/domain/text';
import type { DateRange, IsoDate } from '@/src/domain/types';

dayjs.extend(utc);

const ISO_DATE = 'YYYY-MM-DD';

export function addDays(date: IsoDate, days: number): IsoDate {
    return dayjs.utc(date).add(days, 'day').format(ISO_DATE);
}

export function addMonths(date: IsoDate, months: number): IsoDate {
    return dayjs.utc(date).add(months, 'month').format(ISO_DATE);
}

export function startOfMonth(date: IsoDate): IsoDate {
    return `${date.slice(0, 7)}-01`;
}

/** 1 is Monday and 7 is Sunday. */
export function weekdayOf(date: IsoDate): number {
    return dayjs.utc(date).day() || 7;
}

/** Both ends count. */
export function lengthInDays({ startDate, endDate }: DateRange): number {
    return dayjs.utc(endDate).diff(dayjs.utc(startDate), 'day') + 1;
}

export function datesIn(range: DateRange): IsoDate[] {
    return Array.from({ length: Math.max(0, lengthInDays(range)) }, (_, day) => addDays(range.startDate, day));
}

export function rangeBetween(one: IsoDate, other: IsoDate): DateRange {
    return one <= other ? { startDate: one, endDate: other } : { startDate: other, endDate: one };
}

/** A missing end is open. */
export function covers(range: { startDate: IsoDate; endDate: IsoDate | null }, date: IsoDate): boolean {
    return range.startDate <= date && (range.endDate === null || date <= range.endDate);
}

/** The dates that may be planned or viewed. */
export function allowedDates(today: IsoDate): DateRange {
    const months = MAX_YEARS_FROM_TODAY * 12;
    return { startDate: addMonths(today, -months), endDate: addMonths(today, months) };
}

/** Takes any spelling that starts with the year; day and month first could be read two ways. */
export function checkDate(typed: string): Checked<IsoDate> {
    const parts = /^(\d{4})[-/.] ?(\d{1,2})[-/.] ?(\d{1,2})\.?$/.exec(toPlainCharacters(typed));
    if (!parts) return refuse('bad_date');
    const value = parts
        .slice(1)
        .map((part) => part.padStart(2, '0'))
        .join('-');
    return dayjs.utc(value).format(ISO_DATE) === value ? { value } : refuse('bad_date');
}

// A phone that has had no updates knows these zones only by an earlier name.
const EARLIER_ZONE_NAMES: Record<string, string> = {
    'Europe/Kyiv': 'Europe/Kiev',
    'America/Nuuk': 'America/Godthab',
    'Asia/Yangon': 'Asia/Rangoon',
    'Pacific/Kanton': 'Pacific/Enderbury',
    'America/Ciudad_Juarez': 'America/Denver',
};

/** The name to give Intl for a zone. */
export function zoneForIntl(timeZone: string): string {
    return EARLIER_ZONE_NAMES[timeZone] ?? timeZone;
}

const clockFormats = new Map<string, Intl.DateTimeFormat>();

function clockFormat(timeZone: string): Intl.DateTimeFormat {
    const format =
        clockFormats.get(timeZone) ??
        new Intl.DateTimeFormat('en-US', {
            timeZone: zoneForIntl(timeZone),
            year: 'numeric',
            month: '2-digit',
            day: '2-digit',
            hour: '2-digit',
            hourCycle: 'h23',
        });
    clockFormats.set(timeZone, format);
    return format;
}

/** The wall clock in a zone. It asks Intl because dayjs's `.tz()` misreads instants on Hermes. */
export function clockIn(timeZone: string, now: number): { date: IsoDate; hour: number } {
    const parts = Object.fromEntries(
        clockFormat(timeZone)
            .formatToParts(now)
            .map(({ type, value }) => [type, value]),
    );
    return { date: `${parts.year}-${parts.month}-${parts.day}`, hour: Number(parts.hour) % 24 };
}

/** A zone's old and new names count as one. */
export function sameZone(one: string, other: string): boolean {
    return (
        one === other || clockFormat(one).resolvedOptions().timeZone === clockFormat(other).resolvedOptions().timeZone
    );
}
