import { createContext, use, type ComponentType, type ReactElement } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import type { Field } from '@/components/hooks/useField';
import Labelled from '@/components/ui/Labelled';
import { useInputBox } from '@/components/ui/useInputBox';
import { useTextStyle } from '@/components/ui/useTextStyle';
import { useTheme } from '@/src/theme/context';
import { space } from '@/src/theme/metrics';
import { useLayout } from '@/src/theme/useLayout';

type Props = Omit<TextInputProps, 'value' | 'onChangeText'> & {
    label: string;
    field: Pick<Field, 'text' | 'setText'> & Partial<Pick<Field, 'problem'>>;
    /** Shows the label inside the empty box, as search fields do. */
    compact?: boolean;
    /** For numbers and addresses, which read left to right in every language. */
    leftToRight?: boolean;
};

/** The phone's sheet supplies an input that lifts it above the keyboard. */
export const InputContext = createContext<{ Input: ComponentType<TextInputProps> }>({ Input: TextInput });

export default function TextField({ label, field, compact, leftToRight, style, ...rest }: Props): ReactElement {
    const { Input } = use(InputContext);
    const { colors, rightToLeft } = useTheme();
    const { cramped } = useLayout();
    const textStyle = useTextStyle('body');
    // With large text the box is too short to hold its label.
    const labelInside = compact && (!cramped || rest.multiline);
    const box = useInputBox();
    return (
        <Labelled label={labelInside ? undefined : label} problem={field.problem}>
            <Input
                aria-label={label}
                aria-invalid={field.problem !== undefined}
                placeholder={labelInside ? label : undefined}
                placeholderTextColor={colors.body}
                value={field.text}
                onChangeText={field.setText}
                style={[
                    textStyle,
                    styles.input,
                    box,
                    rightToLeft && styles.alignedRight,
                    leftToRight && styles.leftToRight,
                    { color: colors.heading },
                    style,
                ]}
                {...rest}
            />
        </Labelled>
    );
}

const styles = StyleSheet.create({
    input: { paddingHorizontal: space.md, paddingVertical: space.md },
    // Unlike Text, a phone's input does not mirror its alignment.
    alignedRight: { textAlign: 'right' },
    leftToRight: { writingDirection: 'ltr' },
});
