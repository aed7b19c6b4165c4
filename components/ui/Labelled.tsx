import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import AppText from '@/components/ui/AppText';
import FailureBanner from '@/components/ui/FailureBanner';
import type { Failure } from '@/src/services/failure';
import { space } from '@/src/theme/metrics';

type Props = { label?: string; problem?: Failure | null; style?: StyleProp<ViewStyle>; children: ReactNode };

/** An input between its label and its error. */
export default function Labelled({ label, problem, style, children }: Props): ReactElement {
    return (
        <View style={[styles.field, style]}>
            {label ? <AppText variant="smallLabel">{label}</AppText> : null}
            {children}
            <FailureBanner failure={problem} />
        </View>
    );
}

const styles = StyleSheet.create({
    field: { gap: space.xs },
});
