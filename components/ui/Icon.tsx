import Feather from '@expo/vector-icons/Feather';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, Text, type TextProps } from 'react-native';

import { useTheme } from '@/src/theme/context';
import type { ToneName } from '@/src/theme/palette';

export type IconName = keyof typeof Feather.glyphMap;

type Props = { name: IconName; tone?: ToneName; size?: number };

const POINTING: IconName[] = ['chevron-left', 'chevron-right', 'send', 'log-out', 'rotate-ccw'];

// On phones Text ignores aria-hidden.
const UNSPOKEN = Platform.select<TextProps>({
    web: { 'aria-hidden': true },
    default: { accessible: false, accessibilityElementsHidden: true, importantForAccessibility: 'no-hide-descendants' },
});

/** Decoration only: whatever holds it carries the label. Plain text draws a long Board faster than Feather's component. */
export default function Icon({ name, tone, size = 18 }: Props): ReactElement {
    const { colors, rightToLeft } = useTheme();
    const color = tone ? colors.tones[tone].ink : colors.heading;
    return (
        <Text
            {...UNSPOKEN}
            allowFontScaling={false}
            selectable={false}
            style={[
                styles.icon,
                rightToLeft && POINTING.includes(name) && styles.mirrored,
                { color, fontSize: size, lineHeight: size, width: size },
            ]}
        >
            {String.fromCodePoint(Number(Feather.glyphMap[name]))}
        </Text>
    );
}

const styles = StyleSheet.create({
    icon: { flexShrink: 0, fontFamily: Feather.getFontFamily() },
    mirrored: { transform: [{ scaleX: -1 }] },
});
