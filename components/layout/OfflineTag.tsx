import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '@/components/ui/AppText';
import Icon from '@/components/ui/Icon';
import { clockIn } from '@/src/domain/dates';
import { useFormat } from '@/src/i18n/format';
import { deviceTimeZone } from '@/src/services/device/region';
import { useBuses } from '@/src/state/buses';
import { useConnection } from '@/src/state/connection';
import { useClock } from '@/src/state/walk';
import { useTheme } from '@/src/theme/context';
import { radius, space } from '@/src/theme/metrics';
import { BAR_TEXT_SCALE } from '@/src/theme/typography';

type Props = { inBus?: boolean };

/** Says whenever what is on screen may be out of date, and how old it is. */
export default function OfflineTag({ inBus }: Props): ReactElement | null {
    const { t } = useTranslation();
    const format = useFormat();
    const { colors, line } = useTheme();
    const { offline, behind } = useConnection();
    const now = useClock((clock) => clock.now);
    const savedAt = useBuses(({ confirmedAt, currentId }) =>
        inBus && currentId && (offline || behind) ? confirmedAt[currentId] : undefined,
    );
    if (!offline && !savedAt) return null;

    const zone = deviceTimeZone();
    const time = savedAt && format.moment(savedAt, zone, clockIn(zone, now).date);
    const { ink, fill } = colors.tones.info;
    return (
        <View role="status" style={[styles.tag, { backgroundColor: fill, borderColor: ink, borderWidth: line }]}>
            <Icon name={offline ? 'wifi-off' : 'refresh-cw'} tone="info" size={14} />
            <AppText variant="tiny" tone="info" maxScale={BAR_TEXT_SCALE}>
                {time ? t(offline ? 'sync.offlineSince' : 'sync.behindSince', { time }) : t('sync.offline')}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    tag: {
        flexDirection: 'row',
        alignItems: 'center',
        alignSelf: 'center',
        gap: 6,
        maxWidth: '100%',
        paddingHorizontal: space.md,
        paddingVertical: space.xs,
        borderRadius: radius.control,
    },
});
