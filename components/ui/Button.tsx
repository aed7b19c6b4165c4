import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import AppText from '@/components/ui/AppText';
import Icon, { type IconName } from '@/components/ui/Icon';
import Tap from '@/components/ui/Tap';
import { useTheme } from '@/src/theme/context';
import { radius, space } from '@/src/theme/metrics';

type Props = {
    label: string;
    onPress: () => void;
    tone?: 'main' | 'plain' | 'danger';
    icon?: IconName;
    /** As wide as its label, for use inside a row or a banner. */
    small?: boolean;
    busy?: boolean;
    disabled?: boolean;
    /** What a screen reader says, where the label alone lacks its subject. */
    spokenLabel?: string;
    style?: StyleProp<ViewStyle>;
};

export default function Button({
    label,
    onPress,
    tone = 'main',
    icon,
    small,
    busy,
    disabled,
    spokenLabel,
    style,
}: Props): ReactElement {
    const { colors, line } = useTheme();
    const { ink, fill } = colors.tones[tone];
    const borderColor = { main: fill, plain: colors.outline, danger: ink }[tone];
    return (
        <Tap
            aria-label={spokenLabel}
            aria-busy={busy}
            disabled={disabled}
            onPress={onPress}
            style={[
                styles.button,
                small ? styles.small : styles.large,
                { backgroundColor: fill, borderColor, borderWidth: line },
                style,
            ]}
        >
            {busy ? (
                <ActivityIndicator aria-hidden size="small" color={ink} />
            ) : (
                icon && <Icon name={icon} tone={tone} />
            )}
            <AppText variant={small ? 'smallLabel' : 'label'} tone={tone} centered>
                {label}
            </AppText>
        </Tap>
    );
}

const styles = StyleSheet.create({
    button: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: space.sm,
        maxWidth: '100%',
        paddingVertical: space.sm,
        borderRadius: radius.control,
    },
    large: { minHeight: 52, paddingHorizontal: space.lg },
    small: { alignSelf: 'flex-start', paddingHorizontal: space.md },
});
