import { useIsFocused } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import AboveKeyboard from '@/components/layout/AboveKeyboard';
import Header, { type HeaderProps } from '@/components/layout/Header';
import OfflineTag from '@/components/layout/OfflineTag';
import Tray from '@/components/layout/Tray';
import Bar from '@/components/ui/Bar';
import Scroller from '@/components/ui/Scroller';
import { setWindowTitle } from '@/src/services/device/display';
import { useTheme } from '@/src/theme/context';
import { space, widths } from '@/src/theme/metrics';

export type ScreenProps = HeaderProps & {
    width?: 'form' | 'list' | 'board';
    /** Stays in view under the title. */
    pinned?: ReactNode;
    /** Stays in view at the foot. */
    footer?: ReactNode;
    /** The children scroll by themselves. */
    ownScroll?: boolean;
    /** The tab bar below it already clears the home bar. */
    aboveTabs?: boolean;
    /** Shows when the current bus was last saved, in the offline tag. */
    inBus?: boolean;
    /** News waits until the user is on another screen. */
    quiet?: boolean;
    children: ReactNode;
};

export default function Screen({
    width = 'form',
    pinned,
    footer,
    ownScroll,
    aboveTabs,
    inBus,
    quiet,
    children,
    ...header
}: ScreenProps): ReactElement {
    const { t } = useTranslation();
    const { colors } = useTheme();
    const insets = useSafeAreaInsets();
    const focused = useIsFocused();
    const windowTitle = t('app.windowTitle', { screen: header.title });

    useEffect(() => {
        if (focused) setWindowTitle(windowTitle);
    }, [focused, windowTitle]);

    const safeArea = {
        paddingTop: insets.top,
        paddingLeft: insets.left,
        paddingRight: insets.right,
        paddingBottom: aboveTabs ? 0 : insets.bottom,
    };
    // On the web the tabs only cover one another, which would leave the hidden ones open to the keyboard.
    const hidden = Platform.OS === 'web' && !focused;

    return (
        <View role="main" style={[styles.fill, safeArea, { backgroundColor: colors.page }, hidden && styles.hidden]}>
            <LinearGradient colors={[colors.backdropTop, colors.page]} style={styles.backdrop} />
            <AboveKeyboard style={[styles.column, { maxWidth: widths[width] }]}>
                <View style={styles.top}>
                    <Header {...header} />
                    <Bar>{pinned}</Bar>
                    <OfflineTag inBus={inBus} />
                </View>
                <View style={styles.fill}>
                    {ownScroll ? children : <Scroller contentContainerStyle={styles.content}>{children}</Scroller>}
                </View>
                <Bar>
                    {focused && !quiet && <Tray />}
                    {footer && <View style={styles.footer}>{footer}</View>}
                </Bar>
            </AboveKeyboard>
        </View>
    );
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
    hidden: { display: 'none' },
    backdrop: { position: 'absolute', top: 0, left: 0, right: 0, height: 280 },
    column: { flex: 1, width: '100%', alignSelf: 'center' },
    top: { gap: space.sm, paddingHorizontal: space.lg, paddingTop: space.md, paddingBottom: space.xs },
    content: { gap: space.md, paddingHorizontal: space.lg, paddingTop: space.sm, paddingBottom: space.xxl },
    footer: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: 6 },
});
