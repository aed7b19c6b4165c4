import { clockIn } from '@/src/domain/dates';
import type { IsoDate, Timestamp } from '@/src/domain/types';

/** Milliseconds since the epoch. The server's only source of the time. */
export type Clock = () => number;

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export function timestamp(instant: number): Timestamp {
    return new Date(instant).toISOString();
}

export function todayIn(timeZone: string, now: number): IsoDate {
    return clockIn(timeZone, now).date;
}
