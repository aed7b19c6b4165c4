import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import Card from '@/components/ui/Card';
import IconButton from '@/components/ui/IconButton';
import { radius } from '@/src/theme/metrics';

type Step = { label: string; run: () => void; disabled: boolean };
type Props = { previous: Step; next: Step; style?: StyleProp<ViewStyle>; children: ReactNode };

/** A day or a month between its two arrows. */
export default function Stepper({ previous, next, style, children }: Props): ReactElement {
    return (
        <Card style={[styles.bar, style]}>
            <IconButton
                bare
                icon="chevron-left"
                label={previous.label}
                disabled={previous.disabled}
                onPress={previous.run}
            />
            {children}
            <IconButton bare icon="chevron-right" label={next.label} disabled={next.disabled} onPress={next.run} />
        </Card>
    );
}

const styles = StyleSheet.create({
    bar: { flexDirection: 'row', alignItems: 'center', gap: 0, padding: 0, borderRadius: radius.control },
});
