import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Calendar from 'react-native-calendars/src/calendar';
import type { Theme } from 'react-native-calendars/src/types';
import { getWeekStartByLocale } from 'weekstart';

import DayCell from '@/components/calendar/DayCell';
import AppText from '@/components/ui/AppText';
import type { IsoDate } from '@/src/domain/types';
import { useFormat } from '@/src/i18n/format';

type Props = { month: IsoDate };

const DAYS = [0, 1, 2, 3, 4, 5, 6];

function WeekdayNames({ firstDay }: { firstDay: number }): ReactElement {
    const format = useFormat();
    // Arabic's short names are whole words.
    const width = format.locale === 'ar' ? 'narrow' : 'short';
    return (
        <View aria-hidden style={styles.week}>
            {DAYS.map((day) => (
                <AppText key={day} variant="tiny" centered maxScale={1} style={styles.name}>
                    {format.weekday(firstDay + day, width)}
                </AppText>
            ))}
        </View>
    );
}

export default function MonthGrid({ month }: Props): ReactElement {
    const { tag } = useFormat();
    // Keyed, because on a change of month the library announces it in English.
    return (
        <Calendar
            key={month}
            hideExtraDays
            current={month}
            firstDay={getWeekStartByLocale(tag)}
            customHeader={WeekdayNames}
            dayComponent={DayCell}
            theme={bare}
        />
    );
}

const styles = StyleSheet.create({
    week: { flexDirection: 'row', paddingVertical: 2 },
    name: { flex: 1 },
});

// The library reads its theme once, so it is given no colour that could go stale.
const bare = {
    calendarBackground: 'transparent',
    'stylesheet.calendar.main': { container: {}, week: { flexDirection: 'row' } },
} as Theme;
