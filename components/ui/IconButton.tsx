import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import Icon, { type IconName } from '@/components/ui/Icon';
import Tap from '@/components/ui/Tap';
import { useTheme } from '@/src/theme/context';
import { radius, TARGET } from '@/src/theme/metrics';
import type { ToneName } from '@/src/theme/palette';

type Props = {
    icon: IconName;
    label: string;
    onPress: () => void;
    /** Without its circle, for use inside something that has an edge of its own. */
    bare?: boolean;
    tone?: ToneName;
    disabled?: boolean;
    style?: StyleProp<ViewStyle>;
};

export default function IconButton({
    icon,
    label,
    onPress,
    bare,
    tone = 'plain',
    disabled,
    style,
}: Props): ReactElement {
    const { colors, line } = useTheme();
    const circle = { backgroundColor: colors.tones[tone].fill, borderColor: colors.outline, borderWidth: line };
    return (
        <Tap aria-label={label} disabled={disabled} onPress={onPress} style={[styles.button, !bare && circle, style]}>
            <Icon name={icon} tone={tone} size={20} />
        </Tap>
    );
}

const styles = StyleSheet.create({
    button: {
        width: TARGET,
        height: TARGET,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radius.round,
    },
});
