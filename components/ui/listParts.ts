import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { space } from '@/src/theme/metrics';

export type ListProps<Item> = {
    items: Item[];
    keyOf: (item: Item) => string;
    renderItem: (item: Item) => ReactElement;
    /** Roughly, to tell how many items fill the window. */
    itemHeight?: number;
    columns?: number;
    /** For headings among the cells. */
    spansRow?: (item: Item) => boolean;
    header?: ReactElement;
    footer?: ReactElement;
    /** Opens at the last item and follows new ones, as a thread does. */
    fromEnd?: boolean;
};

export const listStyles = StyleSheet.create({
    content: { paddingHorizontal: space.md, paddingBottom: space.md },
    cell: { padding: space.xs },
    edge: { gap: space.sm, padding: space.xs },
});
