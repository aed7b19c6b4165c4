import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from '@/components/ui/AppText';
import Icon, { type IconName } from '@/components/ui/Icon';
import Tap from '@/components/ui/Tap';
import { useTheme } from '@/src/theme/context';
import { radius, space } from '@/src/theme/metrics';
import { useLayout } from '@/src/theme/useLayout';

type Props = { label: string; detail?: string; icon?: IconName; onPress: () => void };

export default function ChevronRow({ label, detail, icon, onPress }: Props): ReactElement {
    const { colors, line } = useTheme();
    const { cramped } = useLayout();
    return (
        <Tap
            onPress={onPress}
            style={[styles.row, { backgroundColor: colors.card, borderColor: colors.hairline, borderWidth: line }]}
        >
            {icon && !cramped && <Icon name={icon} size={20} />}
            <View style={styles.words}>
                <AppText variant="label">{label}</AppText>
                {detail ? <AppText variant="small">{detail}</AppText> : null}
            </View>
            <Icon name="chevron-right" size={20} />
        </Tap>
    );
}

const styles = StyleSheet.create({
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.md,
        minHeight: 52,
        paddingHorizontal: space.lg,
        paddingVertical: space.sm,
        borderRadius: radius.control,
    },
    words: { flex: 1 },
});
