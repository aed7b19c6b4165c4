import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { listStyles, type ListProps } from '@/components/ui/listParts';
import Scroller from '@/components/ui/Scroller';
import { space } from '@/src/theme/metrics';

/** A plain list, because FlashList's recycling scrambles the reading order on the web. */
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
        <Scroller style={fromEnd && styles.fromEnd} contentContainerStyle={listStyles.content}>
            {header && <View style={listStyles.edge}>{header}</View>}
            <div style={{ display: 'grid', gridTemplateColumns: `repeat(${columns}, minmax(0, 1fr))` }}>
                {items.map((item) => (
                    <div key={keyOf(item)} style={spansRow?.(item) ? wholeRow : cell}>
                        {renderItem(item)}
                    </div>
                ))}
            </div>
            {footer && <View style={listStyles.edge}>{footer}</View>}
        </Scroller>
    );
}

const cell = { display: 'flex', flexDirection: 'column', padding: space.xs } as const;
const wholeRow = { ...cell, gridColumn: '1 / -1' } as const;

const styles = StyleSheet.create({
    // A reversed scroller rests at its end, and keeps its place when earlier items load.
    fromEnd: { flexDirection: 'column-reverse' },
});
