import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { dayLabel } from '@/components/board/dayLabel';
import { LEG_ICONS } from '@/components/board/statusIcons';
import AppText from '@/components/ui/AppText';
import Button from '@/components/ui/Button';
import Choice from '@/components/ui/Choice';
import DatePicker from '@/components/ui/DatePicker';
import Stepper from '@/components/ui/Stepper';
import { allowedDates, covers, sameZone } from '@/src/domain/dates';
import { neighbouringWeekday } from '@/src/domain/schoolDays';
import { LEGS } from '@/src/domain/types';
import { useFormat, zoneLabel } from '@/src/i18n/format';
import { deviceTimeZone } from '@/src/services/device/region';
import type { ChosenWalk } from '@/src/state/walk';
import { radius, space, TARGET } from '@/src/theme/metrics';
import { useLayout } from '@/src/theme/useLayout';

type Props = { chosen: ChosenWalk; timeZone: string };

export default function WalkPicker({ chosen, timeZone }: Props): ReactElement {
    const { t } = useTranslation();
    const format = useFormat();
    const sideBySide = useLayout().columns > 1;
    const { walk, today, opening, pickDate, pickLeg, followClock } = chosen;
    const allowed = allowedDates(today);
    const step = (label: string, direction: 1 | -1): { label: string; run: () => void; disabled: boolean } => {
        const date = neighbouringWeekday(walk.date, direction);
        return { label, run: () => pickDate(date), disabled: !covers(allowed, date) };
    };

    return (
        <>
            <View style={[styles.controls, sideBySide && styles.sideBySide]}>
                <Stepper
                    previous={step(t('board.previousDay'), -1)}
                    next={step(t('board.nextDay'), 1)}
                    style={sideBySide && styles.half}
                >
                    <DatePicker
                        label={t('board.date')}
                        value={walk.date}
                        allowed={allowed}
                        onChange={pickDate}
                        style={styles.date}
                    >
                        <AppText variant="label" centered>
                            {dayLabel(walk.date, today, t, format)}
                        </AppText>
                    </DatePicker>
                </Stepper>
                <View style={sideBySide && styles.half}>
                    <Choice
                        label={t('editor.whichWalk')}
                        options={LEGS.map((leg) => ({ value: leg, label: t(`legs.${leg}`), icon: LEG_ICONS[leg] }))}
                        value={walk.leg}
                        onChange={pickLeg}
                    />
                </View>
            </View>
            {walk.date !== opening.date && (
                <Button
                    small
                    tone="plain"
                    icon="rotate-ccw"
                    label={t(opening.date === today ? 'board.backToToday' : 'board.backToNext')}
                    onPress={followClock}
                    style={styles.back}
                />
            )}
            {!sameZone(timeZone, deviceTimeZone()) && (
                <AppText variant="footnote" centered>
                    {t('board.zone', { zone: zoneLabel(timeZone) })}
                </AppText>
            )}
        </>
    );
}

const styles = StyleSheet.create({
    controls: { gap: space.sm },
    sideBySide: { flexDirection: 'row', alignItems: 'center' },
    half: { flex: 1 },
    date: { flex: 1, minHeight: TARGET, justifyContent: 'center', borderRadius: radius.control },
    back: { alignSelf: 'center' },
});
