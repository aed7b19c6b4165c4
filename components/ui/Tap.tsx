import type { KeyboardEvent, ReactElement, ReactNode, Ref } from 'react';
import {
    Platform,
    Pressable,
    StyleSheet,
    type PressableProps,
    type StyleProp,
    type View,
    type ViewStyle,
} from 'react-native';

import { TARGET } from '@/src/theme/metrics';

type Props = Omit<PressableProps, 'style' | 'children' | 'onPress'> & {
    onPress: () => void;
    style?: StyleProp<ViewStyle>;
    /** For a card or a day, whose many parts are read as one sentence instead. */
    summary?: string;
    children: ReactNode;
    ref?: Ref<View>;
};

/** Anything that can be pressed: large enough for a thumb, and visibly pressed. */
export default function Tap({
    role = 'button',
    onPress,
    style,
    disabled,
    summary,
    children,
    ...rest
}: Props): ReactElement {
    // On the web only buttons answer to Space, but radios, switches and tabs should too.
    const onKeyDown = (event: KeyboardEvent): void => {
        if (event.key !== ' ' || disabled) return;
        event.preventDefault();
        if (!event.repeat) onPress();
    };

    return (
        <Pressable
            role={role}
            disabled={disabled}
            onPress={() => onPress()}
            style={({ pressed }) => [styles.target, style, pressed && styles.pressed, disabled && styles.disabled]}
            {...(Platform.OS === 'web' && role !== 'button' && { onKeyDown })}
            aria-label={Platform.OS === 'web' ? undefined : summary}
            {...rest}
        >
            {/* On the web a button's own label has to repeat its visible words exactly, so the face carries the sentence. */}
            {Platform.OS === 'web' && summary ? (
                <div role="img" aria-label={summary} style={{ display: 'contents' }}>
                    {children}
                </div>
            ) : (
                children
            )}
        </Pressable>
    );
}

const styles = StyleSheet.create({
    target: { minHeight: TARGET, minWidth: TARGET },
    pressed: { opacity: 0.7 },
    disabled: { opacity: 0.5 },
});
