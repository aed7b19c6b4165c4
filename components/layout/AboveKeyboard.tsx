import { useEffect, useState, type ReactElement } from 'react';
import { Keyboard, KeyboardAvoidingView, Platform, type ViewProps } from 'react-native';

export default function AboveKeyboard(props: ViewProps): ReactElement {
    // Edge to edge, Android would keep a strip of padding after the keyboard has closed.
    const [closed, setClosed] = useState(true);
    useEffect(() => {
        const subscriptions = [
            Keyboard.addListener('keyboardDidShow', () => setClosed(false)),
            Keyboard.addListener('keyboardDidHide', () => setClosed(true)),
        ];
        return () => subscriptions.forEach((subscription) => subscription.remove());
    }, []);
    return <KeyboardAvoidingView behavior="padding" enabled={!(closed && Platform.OS === 'android')} {...props} />;
}
