import { FlashList } from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';

import { listStyles, type ListProps } from '@/components/ui/listParts';

type CellProps = Pick<ViewProps, 'onLayout' | 'children'> & { style: ViewStyle; ref: Ref<View> };

/** FlashList counts its columns from the left, whichever way the app's language runs. */
function Cell({ style: { left, ...style }, ref, onLayout, children }: CellProps): ReactElement {
    return (
        <View ref={ref} onLayout={onLayout} style={[style, { start: left }]}>
            {children}
        </View>
    );
}

export default function List<Item>({
    items,
    keyOf,
    renderItem,
    columns = 1,
    spansRow,
    header,
    footer,
    fromEnd,
}: ListProps<Item>): ReactElement {
    return (
        <FlashList
            key={columns}
            data={items}
            numColumns={columns}
            keyExtractor={keyOf}
            getItemType={(item) => (spansRow?.(item) ? 'row' : 'cell')}
            overrideItemLayout={(layout, item) => {
                layout.span = spansRow?.(item) ? columns : 1;
            }}
            CellRendererComponent={Cell}
            // Keyed, or a recycled cell would hand one contact's open question or failure to another.
            renderItem={({ item }) => (
                <View key={keyOf(item)} style={[listStyles.cell, styles.fill]}>
                    {renderItem(item)}
                </View>
            )}
            ListHeaderComponent={header && <View style={listStyles.edge}>{header}</View>}
            ListFooterComponent={footer && <View style={listStyles.edge}>{footer}</View>}
            contentContainerStyle={listStyles.content}
            keyboardShouldPersistTaps="handled"
            maintainVisibleContentPosition={
                fromEnd ? { startRenderingFromBottom: true, autoscrollToBottomThreshold: 0.2 } : { disabled: true }
            }
        />
    );
}

const styles = StyleSheet.create({
    fill: { flexGrow: 1 },
});
