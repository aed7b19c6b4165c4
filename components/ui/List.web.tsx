import { useIsFocused } from '@react-navigation/native';
import { memo, useDeferredValue, useMemo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { listStyles, type ListProps } from '@/components/ui/listParts';
import Scroller from '@/components/ui/Scroller';
import { space } from '@/src/theme/metrics';

type CellProps<Item> = { item: Item; render: (item: Item) => ReactElement; wholeRow?: boolean; far: boolean };

function PlainCell<Item>({ item, render, wholeRow, far }: CellProps<Item>): ReactElement {
    return <div style={wholeRow ? rowCell : far ? farCell : cell}>{render(item)}</div>;
}

const Cell = memo(PlainCell) as typeof PlainCell;

/**
 * A plain list, because FlashList's recycling scrambles the reading order on the web.
 * The first windowful is drawn at once and the rest straight after, so a tap costs the same however long the list is.
 */
export default function List<Item>({
    items,
    keyOf,
    renderItem,
    itemHeight = 100,
    columns = 1,
    spansRow,
    header,
    footer,
    fromEnd,
}: ListProps<Item>): ReactElement {
    const windowful = Math.ceil(useWindowDimensions().height / itemHeight) * columns;
    const current = useMemo(() => ({ items, renderItem }), [items, renderItem]);
    // A tab that is out of sight must not hold up the one that is open.
    const settled = useDeferredValue(useIsFocused() ? current : null, null);

    const inView = (fromEnd ? items.slice(-windowful) : items.slice(0, windowful)).map((item) => ({
        item,
        render: renderItem,
    }));
    const keysInView = new Set(inView.map(({ item }) => keyOf(item)));
    const rest = settled
        ? settled.items
              .filter((item) => !keysInView.has(keyOf(item)))
              .map((item) => ({ item, render: settled.renderItem }))
        : [];
    const cells = fromEnd ? [...rest, ...inView] : [...inView, ...rest];

    return (
        <Scroller style={fromEnd && styles.fromEnd} contentContainerStyle={listStyles.content}>
            {header && <View style={listStyles.edge}>{header}</View>}
            <div style={{ display: 'grid', gridTemplateColumns: `repeat(${columns}, minmax(0, 1fr))` }}>
                {cells.map(({ item, render }, index) => (
                    <Cell
                        key={keyOf(item)}
                        item={item}
                        render={render}
                        wholeRow={spansRow?.(item)}
                        far={!fromEnd && index >= 2 * windowful}
                    />
                ))}
            </div>
            {footer && <View style={listStyles.edge}>{footer}</View>}
        </Scroller>
    );
}

const cell = { display: 'flex', flexDirection: 'column', padding: space.xs } as const;
const rowCell = { ...cell, gridColumn: '1 / -1' } as const;
// The browser lays it out only as it nears the window.
const farCell = { ...cell, contentVisibility: 'auto', containIntrinsicHeight: 'auto 80px' } as const;

const styles = StyleSheet.create({
    // A reversed scroller rests at its end, and keeps its place when earlier items load.
    fromEnd: { flexDirection: 'column-reverse' },
});
