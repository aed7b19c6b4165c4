import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { STATUS_ICONS } from '@/components/board/statusIcons';
import AppText from '@/components/ui/AppText';
import Icon from '@/components/ui/Icon';
import { STATUSES, type Counts } from '@/src/domain/types';
import { useTheme } from '@/src/theme/context';
import { radius, space } from '@/src/theme/metrics';

type Props = { counts: Counts };

export default function CountTiles({ counts }: Props): ReactElement {
    const { t } = useTranslation();
    const { colors, highContrast, textScale } = useTheme();
    return (
        <View style={styles.tiles}>
            {STATUSES.map((status) => {
                const { ink, fill } = colors.tones[status];
                return (
                    <View
                        key={status}
                        accessible
                        role="group"
                        aria-label={t('board.count', { status: t(`status.${status}`), number: counts[status] })}
                        style={[
                            styles.tile,
                            textScale > 1.2 && styles.half,
                            { backgroundColor: fill },
                            highContrast && { borderColor: ink, borderWidth: 2 },
                        ]}
                    >
                        <View style={styles.figure}>
                            <Icon name={STATUS_ICONS[status]} tone={status} size={16} />
                            <AppText variant="title" tone={status}>
                                {counts[status]}
                            </AppText>
                        </View>
                        <AppText variant="tiny" tone={status} centered>
                            {t(`status.${status}`)}
                        </AppText>
                    </View>
                );
            })}
        </View>
    );
}

const styles = StyleSheet.create({
    tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
    tile: {
        flexGrow: 1,
        flexBasis: '20%',
        alignItems: 'center',
        paddingHorizontal: 2,
        paddingVertical: space.sm,
        borderRadius: radius.control,
    },
    half: { flexBasis: '40%' },
    figure: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
