import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { STATUS_ICONS } from '@/components/board/statusIcons';
import AppText from '@/components/ui/AppText';
import Icon from '@/components/ui/Icon';
import type { Status } from '@/src/domain/types';
import { useTheme } from '@/src/theme/context';
import { radius } from '@/src/theme/metrics';

type Props = { status: Status; label?: string };

export default function StatusPill({ status, label }: Props): ReactElement {
    const { t } = useTranslation();
    const { colors, highContrast } = useTheme();
    const { ink, fill } = colors.tones[status];
    return (
        <View style={[styles.pill, { backgroundColor: fill }, highContrast && { borderColor: ink, borderWidth: 2 }]}>
            <Icon name={STATUS_ICONS[status]} tone={status} size={15} />
            <AppText variant="smallLabel" tone={status}>
                {label ?? t(`status.${status}`)}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    pill: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 6,
        maxWidth: '100%',
        paddingHorizontal: 10,
        paddingVertical: 5,
        borderRadius: radius.control,
    },
});
