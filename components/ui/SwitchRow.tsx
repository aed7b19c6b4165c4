import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import AppText from '@/components/ui/AppText';
import Icon from '@/components/ui/Icon';
import Tap from '@/components/ui/Tap';
import { useTheme } from '@/src/theme/context';
import { radius, space } from '@/src/theme/metrics';

type Props = {
    label: string;
    spokenLabel?: string;
    on: boolean;
    onChange: (on: boolean) => void;
    busy?: boolean;
    disabled?: boolean;
};

/** Drawn here because the platform's switch flips under the finger, before the server has confirmed anything. */
export default function SwitchRow({ label, spokenLabel, on, onChange, busy, disabled }: Props): ReactElement {
    const { colors, scheme } = useTheme();
    const { main, plain } = colors.tones;
    return (
        <Tap
            role="switch"
            aria-checked={on}
            aria-busy={busy}
            aria-label={spokenLabel}
            disabled={disabled}
            onPress={() => onChange(!on)}
            style={styles.row}
        >
            <AppText variant="label" style={styles.label}>
                {label}
            </AppText>
            {busy && <ActivityIndicator aria-hidden color={colors.heading} />}
            <View
                style={[
                    styles.track,
                    on && styles.trackOn,
                    { backgroundColor: (on ? main : plain).fill, borderColor: on ? main.fill : colors.outline },
                ]}
            >
                <View style={[styles.thumb, { backgroundColor: on ? main.ink : colors.outline }]}>
                    {on && <Icon name="check" tone={scheme === 'light' ? 'barActive' : 'bar'} size={14} />}
                </View>
            </View>
        </Tap>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: space.md, borderRadius: space.sm },
    label: { flex: 1 },
    track: { width: 52, padding: 2, borderWidth: 2, borderRadius: radius.round, alignItems: 'flex-start' },
    trackOn: { alignItems: 'flex-end' },
    thumb: { width: 24, height: 24, borderRadius: radius.round, alignItems: 'center', justifyContent: 'center' },
});
