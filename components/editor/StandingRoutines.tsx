import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import StatusPill from '@/components/board/StatusPill';
import AppText from '@/components/ui/AppText';
import Inline from '@/components/ui/Inline';
import Section from '@/components/ui/Section';
import type { IsoDate, Routine } from '@/src/domain/types';
import { describeRange, type Voice } from '@/src/i18n/sentences';

type Props = { routines: Routine[]; childIds: string[]; from: IsoDate; voice: Voice };

export default function StandingRoutines({
    routines,
    childIds,
    from,
    voice: { t, format, names },
}: Props): ReactElement | null {
    const order = ({ childId, leg, startDate }: Routine): string => `${childIds.indexOf(childId)} ${leg} ${startDate}`;
    const standing = routines
        .filter((routine) => childIds.includes(routine.childId) && (routine.endDate ?? from) >= from)
        .sort((one, other) => (order(one) < order(other) ? -1 : 1));
    if (standing.length === 0) return null;

    return (
        <Section title={t('editor.routines')} level={3}>
            {standing.map(({ id, childId, leg, status, weekdays, startDate, endDate }) => (
                <Inline key={id} spread>
                    <View style={styles.words}>
                        <AppText variant="smallLabel">
                            {t(`editor.routine_${leg}`, {
                                name: names.child(childId),
                                days: format.weekdays(weekdays),
                            })}
                        </AppText>
                        <AppText variant="small">
                            {endDate
                                ? describeRange({ startDate, endDate }, t, format)
                                : t('editor.routineFrom', { date: format.date(startDate) })}
                        </AppText>
                    </View>
                    <StatusPill status={status} />
                </Inline>
            ))}
        </Section>
    );
}

const styles = StyleSheet.create({
    words: { maxWidth: '100%' },
});
