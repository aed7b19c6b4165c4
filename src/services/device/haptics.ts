import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';

function play(type: Haptics.NotificationFeedbackType): void {
    // Browsers refuse to vibrate before the first touch.
    if (Platform.OS === 'web' && !navigator.userActivation?.hasBeenActive) return;
    Haptics.notificationAsync(type).catch(() => undefined);
}

export function feelSaved(): void {
    play(Haptics.NotificationFeedbackType.Success);
}

export function feelWarning(): void {
    play(Haptics.NotificationFeedbackType.Warning);
}
