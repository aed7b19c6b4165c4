import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import AppText from '@/components/ui/AppText';
import Icon, { type IconName } from '@/components/ui/Icon';
import Tap from '@/components/ui/Tap';
import { useTheme } from '@/src/theme/context';
import { radius, space } from '@/src/theme/metrics';

type Props = {
    label: string;
    selected: boolean;
    onPress: () => void;
    role?: 'radio' | 'checkbox';
    icon?: IconName;
    spokenLabel?: string;
    /** The share of a row that it starts from, so that chips come out equally wide while they fit. */
    share?: number;
};

export default function Chip({
    label,
    selected,
    onPress,
    role = 'radio',
    icon,
    spokenLabel,
    share,
}: Props): ReactElement {
    const { colors, line } = useTheme();
    const tone = selected ? 'main' : 'plain';
    const { fill } = colors.tones[tone];
    return (
        <Tap
            role={role}
            aria-checked={selected}
            aria-label={spokenLabel}
            onPress={onPress}
            style={[
                styles.chip,
                { backgroundColor: fill, borderColor: selected ? fill : colors.outline, borderWidth: line },
                share !== undefined && { flexGrow: 1, minWidth: `${Math.floor(share * 85)}%` },
            ]}
        >
            {icon && <Icon name={icon} tone={tone} size={16} />}
            <AppText variant="smallLabel" tone={tone} centered>
                {label}
            </AppText>
        </Tap>
    );
}

const styles = StyleSheet.create({
    chip: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: 6,
        maxWidth: '100%',
        paddingHorizontal: 10,
        paddingVertical: space.xs,
        borderRadius: radius.control,
    },
});
