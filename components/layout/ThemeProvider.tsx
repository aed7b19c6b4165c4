import { StatusBar } from 'expo-status-bar';
import { useLayoutEffect, type ReactElement, type ReactNode } from 'react';
import { Platform, StyleSheet, useColorScheme, View } from 'react-native';

import { isRightToLeft } from '@/src/domain/locales';
import { dressSurroundings, useSystemHighContrast, useTextScale } from '@/src/services/device/display';
import { usePreferences } from '@/src/state/preferences';
import { ThemeContext, type Theme } from '@/src/theme/context';
import { palettes } from '@/src/theme/palette';

type Props = { children: ReactNode };

const JOINED_SCRIPTS = ['ar', 'hi'];

export default function ThemeProvider({ children }: Props): ReactElement {
    const { locale, appearance, highContrast: chosenContrast } = usePreferences();
    const systemScheme = useColorScheme() ?? 'light';
    const systemContrast = useSystemHighContrast();
    const textScale = useTextScale();

    const scheme = appearance === 'system' ? systemScheme : appearance;
    const highContrast = chosenContrast ?? systemContrast;
    const colors = palettes[scheme][highContrast ? 'high' : 'normal'];
    const rightToLeft = isRightToLeft(locale);
    const theme: Theme = {
        scheme,
        colors,
        highContrast,
        line: highContrast ? 2 : 1,
        textScale,
        maxTextScale: undefined,
        rightToLeft,
        spacedCapitals: !JOINED_SCRIPTS.includes(locale),
    };

    useLayoutEffect(
        () => dressSurroundings({ locale, rightToLeft, appearance, page: colors.page, focusRing: colors.heading }),
        [locale, rightToLeft, appearance, colors],
    );

    const direction = rightToLeft ? 'rtl' : 'ltr';
    return (
        <ThemeContext value={theme}>
            <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
            <View
                {...(Platform.OS === 'web'
                    ? { dir: direction, style: styles.root }
                    : { style: [styles.root, { direction }] })}
            >
                {children}
            </View>
        </ThemeContext>
    );
}

const styles = StyleSheet.create({
    root: { flex: 1 },
});
