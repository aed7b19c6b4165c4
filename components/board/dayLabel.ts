import type { TFunction } from 'i18next';

import { addDays } from '@/src/domain/dates';
import type { IsoDate } from '@/src/domain/types';
import type { Formatter } from '@/src/i18n/format';

/** "Today · Tue 12 Jan". */
export function dayLabel(date: IsoDate, today: IsoDate, t: TFunction, format: Formatter): string {
    const written = format.date(date);
    if (date === today) return t('board.today', { date: written });
    return date === addDays(today, 1) ? t('board.tomorrow', { date: written }) : written;
}
