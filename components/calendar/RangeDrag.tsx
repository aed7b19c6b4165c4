import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { DayRefContext, LONG_PRESS_MS, SLOP, type RangeDragProps } from '@/components/calendar/dayContext';
import { rangeBetween } from '@/src/domain/dates';
import type { DateRange, IsoDate } from '@/src/domain/types';

type Point = { absoluteX: number; absoluteY: number };

/** Follows a finger over the days. It asks each day where it is, so a mirrored month needs nothing special. */
class DayTracker {
    private cells = new Map<IsoDate, View>();
    private frames = new Map<IsoDate, { x: number; y: number; width: number; height: number }>();
    private origin: Point | null = null;
    range: DateRange | null = null;

    refFor = (date: IsoDate) => (cell: View | null) => {
        if (cell) this.cells.set(date, cell);
        else this.cells.delete(date);
    };

    begin(point: Point): void {
        this.origin = point;
        this.range = null;
        this.frames.clear();
        for (const [date, cell] of this.cells) {
            cell.measure((_left, _top, width, height, x, y) => this.frames.set(date, { x, y, width, height }));
        }
    }

    move(point: Point): DateRange | null {
        const [first, last] = [this.origin && this.dateAt(this.origin), this.dateAt(point)];
        if (first && last) this.range = rangeBetween(first, last);
        return this.range;
    }

    private dateAt({ absoluteX, absoluteY }: Point): IsoDate | undefined {
        return [...this.frames].find(
            ([, { x, y, width, height }]) =>
                absoluteX >= x && absoluteX < x + width && absoluteY >= y && absoluteY < y + height,
        )?.[0];
    }
}

export default function RangeDrag({ onDrag, onDrop, children }: RangeDragProps): ReactElement {
    const [tracker] = useState(() => new DayTracker());
    const follow = (point: Point): void => onDrag(tracker.move(point));
    const begin = (point: Point): void => tracker.begin(point);
    const end = (_point: Point, completed: boolean): void =>
        completed && tracker.range ? onDrop(tracker.range) : onDrag(null);
    const pan = (): ReturnType<typeof Gesture.Pan> =>
        Gesture.Pan().runOnJS(true).onBegin(begin).onStart(follow).onUpdate(follow).onEnd(end);

    // Up and down belongs to the page's scrolling, unless the finger rested first.
    const held = pan().activateAfterLongPress(LONG_PRESS_MS).withTestId('held-drag');
    const sideways = pan().activeOffsetX([-SLOP, SLOP]).failOffsetY([-SLOP, SLOP]).withTestId('sideways-drag');

    return (
        <DayRefContext value={tracker.refFor}>
            <GestureDetector gesture={Gesture.Race(held, sideways)}>
                <View collapsable={false}>{children}</View>
            </GestureDetector>
        </DayRefContext>
    );
}
