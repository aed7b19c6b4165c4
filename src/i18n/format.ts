import { useTranslation } from 'react-i18next';

import { addDays, clockIn, zoneForIntl } from '@/src/domain/dates';
import { isRightToLeft, type Locale } from '@/src/domain/locales';
import type { IsoDate } from '@/src/domain/types';
import { i18n } from '@/src/i18n';
import { isolate } from '@/src/i18n/bidi';
import { formattingTag } from '@/src/services/device/region';

export type Formatter = {
    locale: Locale;
    /** The language with the device's region, where they go together. */
    tag: string;
    /** "Tue 12 Jan", with the year when it is not this one. */
    date: (date: IsoDate) => string;
    longDate: (date: IsoDate) => string;
    month: (date: IsoDate) => string;
    weekday: (weekday: number, width?: 'narrow' | 'short' | 'long') => string;
    /** "Mon–Thu" or "Tue and Thu". */
    weekdays: (weekdays: number[]) => string;
    /** The time alone on the day `today`, and with its date on any other. */
    moment: (instant: number | string, timeZone: string, today: IsoDate) => string;
    list: (items: string[]) => string;
    compare: (one: string, other: string) => number;
};

const A_SUNDAY = '2023-01-01';
const DAY = { day: 'numeric', month: 'short' } as const;
const TIME = { hour: 'numeric', minute: '2-digit' } as const;

function createFormatter(locale: Locale): Formatter {
    const tag = formattingTag(locale);
    const t = i18n.getFixedT(locale);
    // Making a format costs far more than using one.
    const formats = new Map<string, Intl.DateTimeFormat>();
    const format = (instant: number, options: Intl.DateTimeFormatOptions): string => {
        const key = JSON.stringify(options);
        const made = formats.get(key) ?? new Intl.DateTimeFormat(`${tag}-u-ca-gregory-nu-latn`, options);
        formats.set(key, made);
        return made.format(instant);
    };
    const formatDay = (date: IsoDate, options: Intl.DateTimeFormatOptions): string =>
        format(Date.parse(date), { ...options, timeZone: 'UTC' });

    const weekday: Formatter['weekday'] = (day, width = 'short') =>
        formatDay(addDays(A_SUNDAY, day), { weekday: width });

    const list: Formatter['list'] = (items) => {
        if (items.length < 2) return items[0] ?? '';
        const fenced = items.slice(0, -1).map((item) => isolate(item, isRightToLeft(locale)));
        return t('list.and', { first: fenced.join(t('list.separator')), last: items.at(-1) });
    };

    return {
        locale,
        tag,
        weekday,
        list,
        date: (date) => {
            const year = Number(date.slice(0, 4)) === new Date().getFullYear() ? undefined : 'numeric';
            return formatDay(date, { weekday: 'short', day: 'numeric', month: 'short', year });
        },
        longDate: (date) => formatDay(date, { weekday: 'long', day: 'numeric', month: 'long' }),
        month: (date) => formatDay(date, { month: 'long', year: 'numeric' }),
        weekdays: (weekdays) => {
            const [first, last] = [Math.min(...weekdays), Math.max(...weekdays)];
            if (weekdays.length > 2 && last - first + 1 === weekdays.length) {
                return t('list.span', { first: weekday(first), last: weekday(last) });
            }
            return list([...weekdays].sort().map((day) => weekday(day)));
        },
        moment: (instant, timeZone, today) => {
            const time = new Date(instant).getTime();
            const day = clockIn(timeZone, time).date === today ? {} : DAY;
            return format(time, { ...day, ...TIME, timeZone: zoneForIntl(timeZone) });
        },
        compare: new Intl.Collator(tag, { numeric: true }).compare,
    };
}

const formatters = new Map<Locale, Formatter>();

export function formatterFor(locale: Locale): Formatter {
    const formatter = formatters.get(locale) ?? createFormatter(locale);
    formatters.set(locale, formatter);
    return formatter;
}

export function zoneLabel(timeZone: string): string {
    return timeZone.replace(/_/g, ' ');
}

export function useFormat(): Formatter {
    return formatterFor(useTranslation().i18n.language as Locale);
}
