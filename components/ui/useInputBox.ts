import type { ViewStyle } from 'react-native';

import { useTheme } from '@/src/theme/context';
import { radius } from '@/src/theme/metrics';

/** The frame that every kind of input shares. */
export function useInputBox(): Pick<
    ViewStyle,
    'minHeight' | 'borderRadius' | 'borderWidth' | 'borderColor' | 'backgroundColor'
> {
    const { colors, line } = useTheme();
    return {
        minHeight: 48,
        borderRadius: radius.control,
        borderWidth: line,
        borderColor: colors.outline,
        backgroundColor: colors.card,
    };
}
