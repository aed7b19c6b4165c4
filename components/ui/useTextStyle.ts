import { Platform, StyleSheet, type StyleProp, type TextStyle } from 'react-native';

import { useTheme } from '@/src/theme/context';
import { typography, type TextVariant } from '@/src/theme/typography';

/** A variant at the user's text size. Phones scale and align text by themselves; a browser has to be told. */
export function useTextStyle(variant: TextVariant, maxScale = Infinity): StyleProp<TextStyle> {
    const { textScale, rightToLeft, spacedCapitals } = useTheme();
    const web = Platform.OS === 'web';
    const scale = web ? Math.min(textScale, maxScale) : 1;
    const { fontSize, lineHeight } = typography[variant];
    return [
        variants[variant],
        web && rightToLeft ? styles.right : styles.left,
        variant === 'capitals' && spacedCapitals && styles.spaced,
        scale !== 1 && { fontSize: fontSize * scale, lineHeight: lineHeight * scale },
    ];
}

const variants = StyleSheet.create(typography);

const styles = StyleSheet.create({
    left: { textAlign: 'left' },
    right: { textAlign: 'right' },
    spaced: { letterSpacing: 1 },
});
