import BottomSheet, { BottomSheetScrollView, BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { Modal, Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sheetBody, useSheetParts, type SheetProps } from '@/components/ui/sheetParts';
import { InputContext } from '@/components/ui/TextField';
import { useTheme } from '@/src/theme/context';
import { radius, space } from '@/src/theme/metrics';

const HANDLE_HEIGHT = 24;
const sheetInput = { Input: BottomSheetTextInput };

/** It stands in a Modal, which gives it Android's back button and hides the screen behind it from screen readers. */
export default function Sheet(props: SheetProps): ReactElement {
    const { colors, rightToLeft } = useTheme();
    const { head, foot, requestClose } = useSheetParts(props);
    const insets = useSafeAreaInsets();
    const window = useWindowDimensions();
    const focused = useIsFocused();

    // The library's own sizing measures only the scrolling part, so the three parts are added up here.
    const [heights, setHeights] = useState({ head: 64, body: window.height / 3, foot: 0 });
    const measured = (part: keyof typeof heights, height: number): void =>
        setHeights((known) => ({ ...known, [part]: height }));
    const height = Math.min(
        HANDLE_HEIGHT + heights.head + heights.body + heights.foot,
        window.height - insets.top - space.sm,
    );

    return (
        <Modal
            transparent
            statusBarTranslucent
            navigationBarTranslucent
            visible={focused}
            supportedOrientations={['portrait', 'landscape']}
            onRequestClose={requestClose}
        >
            <GestureHandlerRootView style={[styles.fill, { backgroundColor: colors.scrim }]}>
                <Pressable aria-hidden style={styles.fill} onPress={requestClose} />
                <BottomSheet
                    accessible={false}
                    snapPoints={[height]}
                    topInset={insets.top}
                    enableDynamicSizing={false}
                    enablePanDownToClose={!props.dirty}
                    keyboardBlurBehavior="restore"
                    onClose={props.onClose}
                    backgroundStyle={[styles.background, { backgroundColor: colors.page }]}
                    handleIndicatorStyle={{ backgroundColor: colors.outline }}
                >
                    <InputContext value={sheetInput}>
                        <View
                            style={[
                                styles.fill,
                                {
                                    direction: rightToLeft ? 'rtl' : 'ltr',
                                    paddingLeft: insets.left,
                                    paddingRight: insets.right,
                                },
                            ]}
                        >
                            <View onLayout={({ nativeEvent }) => measured('head', nativeEvent.layout.height)}>
                                {head}
                            </View>
                            <BottomSheetScrollView keyboardShouldPersistTaps="handled">
                                <View
                                    style={sheetBody}
                                    onLayout={({ nativeEvent }) => measured('body', nativeEvent.layout.height)}
                                >
                                    {props.children}
                                </View>
                            </BottomSheetScrollView>
                            <View
                                style={{ paddingBottom: insets.bottom }}
                                onLayout={({ nativeEvent }) => measured('foot', nativeEvent.layout.height)}
                            >
                                {foot}
                            </View>
                        </View>
                    </InputContext>
                </BottomSheet>
            </GestureHandlerRootView>
        </Modal>
    );
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
    background: { borderRadius: radius.panel },
});
