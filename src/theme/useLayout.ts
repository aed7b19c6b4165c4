import { useWindowDimensions } from 'react-native';

import { useTheme } from '@/src/theme/context';
import { widths } from '@/src/theme/metrics';

type Layout = {
    columns: 1 | 2 | 3;
    /** The tabs stand in a side rail. */
    wide: boolean;
    /** Few words fit on a line, so things that usually stand side by side are stacked. */
    cramped: boolean;
};

const CRAMPED_BELOW = 300;

export function useLayout(): Layout {
    const { width } = useWindowDimensions();
    const room = width / Math.max(1, useTheme().textScale);
    const columns = room >= widths.threeColumns ? 3 : room >= widths.twoColumns ? 2 : 1;
    return { columns, wide: width >= widths.threeColumns, cramped: room < CRAMPED_BELOW };
}
