import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import StatusPill from '@/components/board/StatusPill';
import AppText from '@/components/ui/AppText';
import Card from '@/components/ui/Card';
import Icon from '@/components/ui/Icon';
import Inline from '@/components/ui/Inline';
import Tap from '@/components/ui/Tap';
import UnreadBadge from '@/components/ui/UnreadBadge';
import { countsByLeg } from '@/src/domain/effectiveStatus';
import { LEGS, STATUSES, type BusSummary } from '@/src/domain/types';
import { useBuses } from '@/src/state/buses';
import { useEditQueue, withQueuedEdits } from '@/src/state/editQueue';
import { useToday } from '@/src/state/walk';
import { radius, space } from '@/src/theme/metrics';

type Props = { bus: BusSummary; onPress: () => void };

export default function BusCard({ bus, onPress }: Props): ReactElement {
    const { t } = useTranslation();
    const today = useToday(bus.timeZone);
    const snapshot = useBuses(({ copies }) => copies[bus.id]?.snapshot);
    const edits = useEditQueue((queue) => queue.edits);

    // The saved copy agrees with the Board, offline too. A saved list may be yesterday's.
    const board = snapshot && withQueuedEdits(snapshot, edits);
    const listed = bus.today.date === today ? bus.today.counts : undefined;
    const counts = board ? countsByLeg(board, today) : listed;

    return (
        <Tap onPress={onPress} style={styles.tap}>
            <Card>
                <View style={styles.top}>
                    <View style={styles.words}>
                        <AppText variant="heading">{bus.name}</AppText>
                        <AppText variant="small">{bus.schoolName}</AppText>
                    </View>
                    {bus.unread > 0 && (
                        <View role="img" aria-label={t('tabs.messagesUnread', { count: bus.unread })}>
                            <UnreadBadge count={bus.unread} />
                        </View>
                    )}
                    <Icon name="chevron-right" size={20} />
                </View>
                {counts === null && <AppText variant="small">{t('buses.noSchoolToday')}</AppText>}
                {counts &&
                    LEGS.map((leg) => (
                        <View key={leg} style={styles.leg}>
                            <AppText variant="capitals">{t(`buses.today_${leg}`)}</AppText>
                            <Inline>
                                {STATUSES.filter((status) => status === 'riding' || counts[leg][status] > 0).map(
                                    (status) => (
                                        <StatusPill
                                            key={status}
                                            status={status}
                                            label={t('board.count', {
                                                status: t(`status.${status}`),
                                                number: counts[leg][status],
                                            })}
                                        />
                                    ),
                                )}
                            </Inline>
                        </View>
                    ))}
            </Card>
        </Tap>
    );
}

const styles = StyleSheet.create({
    tap: { borderRadius: radius.card },
    top: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
    words: { flex: 1 },
    leg: { gap: space.xs },
});
