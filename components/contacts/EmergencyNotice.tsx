import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '@/components/ui/AppText';
import Icon from '@/components/ui/Icon';
import { useTheme } from '@/src/theme/context';
import { radius, space } from '@/src/theme/metrics';
import type { ToneName } from '@/src/theme/palette';
import { useLayout } from '@/src/theme/useLayout';

type Props = {
    form?: 'full' | 'line';
    /** For the line, when it stands on a banner. */
    tone?: ToneName;
};

export default function EmergencyNotice({ form = 'full', tone }: Props): ReactElement {
    const { t } = useTranslation();
    const { colors } = useTheme();
    const { cramped } = useLayout();

    if (form === 'line') {
        return (
            <AppText variant="footnote" tone={tone} centered={!tone}>
                {t('notice.line')}
            </AppText>
        );
    }

    return (
        <View accessible role="note" style={[styles.notice, { backgroundColor: colors.tones.notice.fill }]}>
            {!cramped && <Icon name="info" tone="notice" size={20} />}
            <View style={styles.words}>
                <AppText variant="smallLabel" tone="notice">
                    {t('notice.title')}
                </AppText>
                <AppText variant="small" tone="notice">
                    {t('notice.body')}
                </AppText>
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    notice: {
        flexDirection: 'row',
        gap: 10,
        paddingHorizontal: space.md,
        paddingVertical: 10,
        borderRadius: radius.control,
    },
    words: { flex: 1 },
});
