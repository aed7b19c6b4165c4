import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, type ReactElement } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import Scroller from '@/components/ui/Scroller';
import { sheetBody, useSheetParts, type SheetProps } from '@/components/ui/sheetParts';
import { useTheme } from '@/src/theme/context';
import { radius, space, widths } from '@/src/theme/metrics';
import { useLayout } from '@/src/theme/useLayout';

declare const CloseWatcher: undefined | (new () => { onclose: () => void; destroy: () => void });

/** Android's back gesture closes the sheet instead of leaving the page. Escape is Modal's to handle. */
function useBackGesture(active: boolean, onBack: () => void): void {
    const latest = useRef(onBack);
    useEffect(() => {
        latest.current = onBack;
    });
    useEffect(() => {
        if (!active || typeof CloseWatcher === 'undefined' || !matchMedia('(pointer: coarse)').matches)
            return undefined;
        let watcher: InstanceType<typeof CloseWatcher>;
        // A watcher fires once, and the sheet may stay to ask about typed text.
        const watch = (): void => {
            watcher = new CloseWatcher();
            watcher.onclose = () => {
                watch();
                latest.current();
            };
        };
        watch();
        return () => watcher.destroy();
    }, [active]);
}

/** The phone's sheet has no dialog role, focus trap or Escape on the web, and Modal has all three. */
export default function Sheet(props: SheetProps): ReactElement {
    const { colors, line, highContrast } = useTheme();
    const { head, foot, requestClose } = useSheetParts(props);
    const { wide } = useLayout();
    const insets = useSafeAreaInsets();
    const focused = useIsFocused();
    useBackGesture(focused, requestClose);
    const surface = {
        backgroundColor: colors.page,
        borderColor: colors.hairline,
        borderWidth: highContrast || wide ? line : 0,
        paddingBottom: insets.bottom,
    };

    return (
        <Modal transparent visible={focused} aria-label={props.title} onRequestClose={requestClose}>
            <View style={[styles.stage, wide && styles.centered]}>
                <div
                    aria-hidden
                    onClick={requestClose}
                    style={{ position: 'absolute', inset: 0, background: colors.scrim }}
                />
                <View style={[styles.panel, wide && styles.floating, surface]}>
                    {head}
                    <Scroller contentContainerStyle={sheetBody}>{props.children}</Scroller>
                    {foot}
                </View>
            </View>
        </Modal>
    );
}

const styles = StyleSheet.create({
    stage: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', paddingTop: space.sm },
    centered: { justifyContent: 'center', paddingVertical: space.xxl },
    panel: {
        width: '100%',
        maxWidth: widths.form,
        maxHeight: '100%',
        paddingTop: space.lg,
        borderTopLeftRadius: radius.panel,
        borderTopRightRadius: radius.panel,
    },
    floating: { borderRadius: radius.panel },
});
