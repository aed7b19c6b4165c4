import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { space } from '@/src/theme/metrics';

type Props = ViewProps & { spread?: boolean };

/** A row that wraps when long words or large text need it to. */
export default function Inline({ spread, style, ...rest }: Props): ReactElement {
    return <View style={[styles.row, spread && styles.spread, style]} {...rest} />;
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
    spread: { justifyContent: 'space-between' },
});
