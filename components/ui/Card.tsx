import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { useTheme } from '@/src/theme/context';
import { radius, space } from '@/src/theme/metrics';

type Props = ViewProps & {
    /** A stronger edge, for what is the user's own. */
    own?: boolean;
};

export default function Card({ own, style, ...rest }: Props): ReactElement {
    const { colors, line } = useTheme();
    const surface = {
        backgroundColor: colors.card,
        borderColor: own ? colors.outline : colors.hairline,
        borderWidth: own ? 2 : line,
        boxShadow: colors.shadow,
    };
    return <View style={[styles.card, surface, style]} {...rest} />;
}

const styles = StyleSheet.create({
    card: { gap: space.md, padding: space.lg, borderRadius: radius.card },
});
