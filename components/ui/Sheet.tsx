import BottomSheet, {
    BottomSheetScrollView,
    BottomSheetTextInput,
    type BottomSheetBackgroundProps,
    type BottomSheetScrollViewMethods,
} from '@gorhom/bottom-sheet';
import { useIsFocused } from '@react-navigation/native';
import { useLayoutEffect, useRef, useState, type ReactElement } from 'react';
import {
    Keyboard,
    Modal,
    Pressable,
    StyleSheet,
    TextInput,
    useWindowDimensions,
    View,
    type LayoutChangeEvent,
} from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sheetBody, useSheetParts, type SheetProps } from '@/components/ui/sheetParts';
import { InputContext } from '@/components/ui/TextField';
import { useTheme } from '@/src/theme/context';
import { radius, space } from '@/src/theme/metrics';

const HANDLE_HEIGHT = 24;
const sheetInput = { Input: BottomSheetTextInput };

// The library's own handle and background introduce themselves to screen readers in English.
function Handle(): ReactElement {
    const { colors } = useTheme();
    return (
        <View style={styles.handle}>
            <View style={[styles.grip, { backgroundColor: colors.outline }]} />
        </View>
    );
}

function Background({ style }: BottomSheetBackgroundProps): ReactElement {
    const { colors } = useTheme();
    return <View pointerEvents="none" style={[style, styles.background, { backgroundColor: colors.page }]} />;
}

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

    // The library makes room only for a keyboard that one of its own inputs raised.
    useLayoutEffect(() => Keyboard.dismiss(), []);

    // The keyboard shrinks the scrolling part after a field has the focus, and iOS leaves the field out of view.
    const scroller = useRef<BottomSheetScrollViewMethods>(null);
    const body = useRef<View>(null);
    const revealField = ({ nativeEvent: { layout } }: LayoutChangeEvent): void => {
        if (!body.current) return;
        TextInput.State.currentlyFocusedInput()?.measureLayout(body.current, (_x, top, _width, fieldHeight) =>
            scroller.current?.scrollTo({
                y: Math.max(0, top + fieldHeight + space.sm - layout.height),
                animated: false,
            }),
        );
    };

    // Swiping a picker away leaves its form in the same sheet, which then has to rise again.
    const [swipes, setSwipes] = useState(0);
    const swipedAway = (): void => {
        setSwipes(swipes + 1);
        props.onClose();
    };

    return (
        <Modal
            transparent
            statusBarTranslucent
            navigationBarTranslucent
            visible={focused}
            supportedOrientations={['portrait', 'landscape']}
            onRequestClose={requestClose}
        >
            <GestureHandlerRootView
                onAccessibilityEscape={requestClose}
                style={[styles.fill, { backgroundColor: colors.scrim }]}
            >
                <Pressable aria-hidden style={styles.fill} onPress={requestClose} />
                <BottomSheet
                    key={swipes}
                    accessible={false}
                    snapPoints={[height]}
                    topInset={insets.top}
                    enableDynamicSizing={false}
                    enablePanDownToClose={!props.dirty}
                    keyboardBlurBehavior="restore"
                    onClose={swipedAway}
                    backgroundComponent={Background}
                    handleComponent={Handle}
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
                            <BottomSheetScrollView
                                ref={scroller}
                                keyboardShouldPersistTaps="handled"
                                onLayout={revealField}
                            >
                                <View
                                    ref={body}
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
    background: { borderTopLeftRadius: radius.panel, borderTopRightRadius: radius.panel },
    handle: { height: HANDLE_HEIGHT, alignItems: 'center', justifyContent: 'center' },
    grip: { width: space.xxxl, height: space.xs, borderRadius: radius.round },
});
