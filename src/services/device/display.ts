import * as SystemUI from 'expo-system-ui';
import { useEffect, useState } from 'react';
import { AccessibilityInfo, Appearance, Platform, useWindowDimensions } from 'react-native';

import type { Appearance as AppearanceChoice } from '@/src/domain/types';

export type Surroundings = {
    locale: string;
    rightToLeft: boolean;
    appearance: AppearanceChoice;
    page: string;
    focusRing: string;
};

/** Makes what the system draws, such as pickers and the keyboard, match the app. */
export function dressSurroundings({ appearance, page }: Surroundings): void {
    Appearance.setColorScheme(appearance === 'system' ? null : appearance);
    void SystemUI.setBackgroundColorAsync(page);
}

export function useTextScale(): number {
    return useWindowDimensions().fontScale;
}

export function useSystemHighContrast(): boolean {
    const [high, setHigh] = useState(false);
    useEffect(() => {
        const ios = Platform.OS === 'ios';
        const asked = ios
            ? AccessibilityInfo.isDarkerSystemColorsEnabled()
            : AccessibilityInfo.isHighTextContrastEnabled();
        void Promise.resolve(asked).then((enabled) => setHigh(Boolean(enabled)));
        const event = ios ? 'darkerSystemColorsChanged' : 'highTextContrastChanged';
        const subscription = AccessibilityInfo.addEventListener(event, setHigh);
        return () => subscription.remove();
    }, []);
    return high;
}

export function setWindowTitle(_title: string): void {}

export function announce(text: string): void {
    // Queued, or on iOS "Saved" would cut off the one-rider warning that comes with it.
    AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
}
