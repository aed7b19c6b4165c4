import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import StatusPill from '@/components/board/StatusPill';
import { useCoverage } from '@/components/board/useCoverage';
import { DayContext, type DayFace } from '@/components/calendar/dayContext';
import Holidays from '@/components/calendar/Holidays';
import MonthGrid from '@/components/calendar/MonthGrid';
import RangeDrag from '@/components/calendar/RangeDrag';
import { useVoice } from '@/components/hooks/useVoice';
import AppText from '@/components/ui/AppText';
import Banner from '@/components/ui/Banner';
import Card from '@/components/ui/Card';
import Inline from '@/components/ui/Inline';
import Stepper from '@/components/ui/Stepper';
import { childrenOf, sortByName } from '@/src/domain/board';
import { addDays, addMonths, allowedDates, covers, rangeBetween, startOfMonth } from '@/src/domain/dates';
import { plansFor } from '@/src/domain/effectiveStatus';
import { holidayOn, schoolDaysIn } from '@/src/domain/schoolDays';
import { LEGS, STATUSES, type DateRange, type IsoDate } from '@/src/domain/types';
import { openEditor } from '@/src/state/editor';
import { showToast } from '@/src/state/toasts';
import type { OpenBus } from '@/src/state/useBus';
import { useToday } from '@/src/state/walk';
import { space } from '@/src/theme/metrics';

type Props = { bus: OpenBus };

export default function MonthView({ bus }: Props): ReactElement {
    const { snapshot } = bus;
    const { t, format, names } = useVoice(snapshot);
    const today = useToday(snapshot.bus.timeZone);
    const [month, setMonth] = useState(startOfMonth(today));
    const [firstTap, setFirstTap] = useState<IsoDate | null>(null);
    const [dragged, setDragged] = useState<DateRange | null>(null);
    const uncovered = useCoverage(snapshot, month);
    const children = sortByName(childrenOf(snapshot.children, bus.userId), format.compare);

    const faceOf = (date: IsoDate): DayFace => {
        const holiday = holidayOn(snapshot.holidays, date)?.label;
        const [toSchool, home] = LEGS.map((leg) => plansFor(snapshot, { date, leg }));
        const day = format.longDate(date);
        if (!toSchool || !home)
            return { holiday, rows: null, spoken: holiday ? `${day}. ${t('board.holiday', { label: holiday })}` : day };
        const plans = children.map(({ id }) => ({
            name: names.child(id),
            AM: toSchool(id).status,
            PM: home(id).status,
        }));
        const sentences = plans.map(({ name, AM, PM }) =>
            t('calendar.spoken', { name, toSchool: t(`status.${AM}`), home: t(`status.${PM}`) }),
        );
        return { rows: plans.map(({ AM, PM }) => [AM, PM]), spoken: [`${day}.`, ...sentences].join(' ') };
    };

    const select = (range: DateRange): void => {
        setFirstTap(null);
        setDragged(null);
        const [child] = children;
        if (!child) return showToast({ key: 'calendar', text: t('calendar.noChildren') });
        if (schoolDaysIn(snapshot.holidays, range).length === 0)
            return showToast({ key: 'calendar', text: t('errors.no_school_day') });
        const scope =
            range.startDate === range.endDate
                ? ({ type: 'date', date: range.startDate } as const)
                : ({ type: 'range', ...range } as const);
        openEditor({ childIds: [child.id], legs: [...LEGS], scope });
    };

    const onPress = (date: IsoDate): void => (firstTap ? select(rangeBetween(firstTap, date)) : setFirstTap(date));
    const step = (label: string, months: number): { label: string; run: () => void; disabled: boolean } => {
        const next = addMonths(month, months);
        return { label, run: () => setMonth(next), disabled: !covers(allowedDates(today), next) };
    };

    return (
        <>
            <Stepper previous={step(t('calendar.previousMonth'), -1)} next={step(t('calendar.nextMonth'), 1)}>
                <AppText variant="label" level={2} centered aria-live="polite" style={styles.month}>
                    {format.month(month)}
                </AppText>
            </Stepper>
            {uncovered ?? (
                <Card style={styles.grid}>
                    <DayContext
                        value={{
                            today,
                            faceOf,
                            onPress,
                            selection: dragged ?? (firstTap ? rangeBetween(firstTap, firstTap) : null),
                        }}
                    >
                        <RangeDrag onDrag={setDragged} onDrop={select}>
                            <MonthGrid month={month} />
                        </RangeDrag>
                    </DayContext>
                </Card>
            )}
            {firstTap ? (
                <Banner
                    text={t('calendar.chooseLast', { date: format.date(firstTap) })}
                    onDismiss={() => setFirstTap(null)}
                />
            ) : (
                <AppText variant="small">{t(children.length > 0 ? 'calendar.howTo' : 'calendar.noChildren')}</AppText>
            )}
            {children.length > 0 && (
                <AppText variant="small">
                    {t('calendar.legend', { names: format.list(children.map(({ id }) => names.child(id))) })}
                </AppText>
            )}
            <Inline>
                {STATUSES.map((status) => (
                    <StatusPill key={status} status={status} />
                ))}
            </Inline>
            <Holidays
                bus={bus}
                today={today}
                month={{ startDate: month, endDate: addDays(addMonths(month, 1), -1) }}
                suggested={firstTap}
                onFormClosed={() => setFirstTap(null)}
            />
        </>
    );
}

const styles = StyleSheet.create({
    month: { flex: 1 },
    // Wider than the other cards, so that seven days are each a thumb wide on the narrowest phone.
    grid: { marginHorizontal: -space.md, paddingHorizontal: 0, paddingVertical: space.sm },
});
