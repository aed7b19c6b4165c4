import { createContext, type ReactNode, type Ref } from 'react';
import type { View } from 'react-native';

import type { DateRange, IsoDate, Status } from '@/src/domain/types';

export type DayFace = {
    spoken: string;
    holiday?: string;
    /** To school and home, for each of the user's children. Null on a day with no plans. */
    rows: Status[][] | null;
};

/** The library's day cells take few props, so they read the rest from here. */
export const DayContext = createContext<{
    today: IsoDate;
    selection: DateRange | null;
    faceOf: (date: IsoDate) => DayFace;
    onPress: (date: IsoDate) => void;
} | null>(null);

/** Lets the drag learn where each day is. */
export const DayRefContext = createContext<((date: IsoDate) => Ref<View>) | null>(null);

export type RangeDragProps = {
    onDrag: (range: DateRange | null) => void;
    onDrop: (range: DateRange) => void;
    children: ReactNode;
};

export const LONG_PRESS_MS = 350;
/** Further than this is a drag or a scroll, not a press. */
export const SLOP = 10;
