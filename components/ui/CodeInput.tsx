import type { ReactElement } from 'react';
import { Platform, StyleSheet, View, type TextInputProps } from 'react-native';
import { CodeField } from 'react-native-confirmation-code-field';

import AppText from '@/components/ui/AppText';
import Labelled from '@/components/ui/Labelled';
import { useInputBox } from '@/components/ui/useInputBox';
import { cleanCode } from '@/src/domain/codes';
import type { Failure } from '@/src/services/failure';
import { useTheme } from '@/src/theme/context';
import { space } from '@/src/theme/metrics';
import { BAR_TEXT_SCALE } from '@/src/theme/typography';

type Props = Pick<TextInputProps, 'inputMode' | 'autoComplete' | 'onSubmitEditing'> & {
    label: string;
    length: number;
    value: string;
    onChange: (code: string) => void;
    problem?: Failure | null;
};

export default function CodeInput({ label, length, value, onChange, problem, ...rest }: Props): ReactElement {
    const { colors } = useTheme();
    const box = useInputBox();

    const take = (typed: string): void => {
        const code = cleanCode(typed);
        // A whole code pasted after what was there replaces it.
        const added = code.startsWith(value) ? code.slice(value.length) : '';
        onChange(added.length === length ? added : code.slice(0, length));
    };

    return (
        <Labelled label={label} problem={problem}>
            <CodeField
                autoFocus
                aria-label={label}
                cellCount={length}
                // The default limit would cut a pasted code that has spaces or dashes.
                maxLength={undefined}
                value={value}
                onChangeText={take}
                rootStyle={styles.cells}
                textInputStyle={styles.input}
                RootProps={Platform.select<object>({ web: { dir: 'ltr' }, default: {} })}
                renderCell={({ index, symbol, isFocused }) => (
                    <View
                        key={index}
                        aria-hidden
                        style={[styles.cell, box, isFocused && { borderColor: colors.heading, borderWidth: 3 }]}
                    >
                        <AppText variant="heading" maxScale={BAR_TEXT_SCALE}>
                            {symbol}
                        </AppText>
                    </View>
                )}
                {...rest}
            />
        </Labelled>
    );
}

const styles = StyleSheet.create({
    cells: { gap: 3, ...Platform.select({ web: {}, default: { direction: 'ltr' as const } }) },
    // The library leaves it faintly visible, which only iOS needs.
    input: Platform.select({ web: { opacity: 0 }, default: {} }),
    cell: { flex: 1, height: 56, alignItems: 'center', justifyContent: 'center', borderRadius: space.md },
});
