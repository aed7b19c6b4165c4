import { use, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DateData } from 'react-native-calendars';

import { STATUS_ICONS } from '@/components/board/statusIcons';
import { DayContext, DayRefContext } from '@/components/calendar/dayContext';
import AppText from '@/components/ui/AppText';
import Icon from '@/components/ui/Icon';
import Tap from '@/components/ui/Tap';
import { covers } from '@/src/domain/dates';
import { useTheme } from '@/src/theme/context';
import { space } from '@/src/theme/metrics';
import { BAR_TEXT_SCALE } from '@/src/theme/typography';

type Props = { date?: DateData };

export default function DayCell({ date: day }: Props): ReactElement | null {
    const { colors } = useTheme();
    const month = use(DayContext);
    const refFor = use(DayRefContext);
    if (!day || !month) return null;

    const date = day.dateString;
    const { spoken, holiday, rows } = month.faceOf(date);
    const selected = month.selection !== null && covers(month.selection, date);
    const tone = selected ? 'main' : holiday ? 'info' : undefined;

    return (
        <Tap
            ref={refFor?.(date)}
            id={`day-${date}`}
            summary={spoken}
            onPress={() => month.onPress(date)}
            style={[
                styles.cell,
                tone && { backgroundColor: colors.tones[tone].fill },
                date === month.today && { borderColor: colors.outline },
            ]}
        >
            <AppText variant={rows ? 'smallLabel' : 'small'} tone={tone} selectable={false} maxScale={BAR_TEXT_SCALE}>
                {day.day}
            </AppText>
            {holiday !== undefined && (
                <>
                    <Icon name="sun" tone={tone} size={14} />
                    <AppText variant="footnote" tone={tone} numberOfLines={1} selectable={false} maxScale={1}>
                        {holiday}
                    </AppText>
                </>
            )}
            {rows?.map((statuses, child) => (
                <View key={child} style={styles.row}>
                    {statuses.map((status, leg) => (
                        <View key={leg} style={[styles.mark, { backgroundColor: colors.tones[status].fill }]}>
                            <Icon name={STATUS_ICONS[status]} tone={status} size={14} />
                        </View>
                    ))}
                </View>
            ))}
        </Tap>
    );
}

const styles = StyleSheet.create({
    cell: {
        flexGrow: 1,
        alignSelf: 'stretch',
        alignItems: 'center',
        gap: 2,
        minHeight: 52,
        paddingVertical: 2,
        borderWidth: 2,
        borderColor: 'transparent',
        borderRadius: space.sm,
    },
    row: { flexDirection: 'row', gap: 1 },
    mark: { padding: 2, borderRadius: 6 },
});
