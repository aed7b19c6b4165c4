import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { listStyles, type ListProps } from '@/components/ui/listParts';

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
            renderItem={({ item }) => <View style={[listStyles.cell, styles.fill]}>{renderItem(item)}</View>}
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
