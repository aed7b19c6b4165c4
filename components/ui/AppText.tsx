import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { useTextStyle } from '@/components/ui/useTextStyle';
import { useTheme } from '@/src/theme/context';
import type { Palette, ToneName } from '@/src/theme/palette';
import type { TextVariant } from '@/src/theme/typography';

type Props = TextProps & {
    variant?: TextVariant;
    /** For text on that tone's fill. Without it the text suits the backdrop, the page and cards. */
    tone?: ToneName;
    centered?: boolean;
    /** Makes it a heading of this level. */
    level?: 1 | 2 | 3;
    maxScale?: number;
};

function colorOf(colors: Palette, variant: TextVariant): string {
    if (variant === 'capitals') return colors.capitals;
    return variant === 'body' || variant === 'small' || variant === 'footnote' ? colors.body : colors.heading;
}

export default function AppText({
    variant = 'body',
    tone,
    centered,
    level,
    maxScale,
    style,
    ...rest
}: Props): ReactElement {
    const { colors, maxTextScale } = useTheme();
    const limit = maxScale ?? maxTextScale;
    const textStyle = useTextStyle(variant, limit);
    const color = tone ? colors.tones[tone].ink : colorOf(colors, variant);
    return (
        <Text
            role={level && 'heading'}
            aria-level={level}
            maxFontSizeMultiplier={limit}
            style={[textStyle, styles.text, centered && styles.centered, { color }, style]}
            {...rest}
        />
    );
}

const styles = StyleSheet.create({
    text: { flexShrink: 1, minWidth: 0, maxWidth: '100%' },
    centered: { textAlign: 'center' },
});
