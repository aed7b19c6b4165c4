import { useEffect, useRef, type PointerEvent as ReactPointerEvent, type ReactElement } from 'react';

import { LONG_PRESS_MS, SLOP, type RangeDragProps } from '@/components/calendar/dayContext';
import { rangeBetween } from '@/src/domain/dates';
import type { IsoDate } from '@/src/domain/types';

function dateAt({ clientX, clientY }: { clientX: number; clientY: number }): IsoDate | undefined {
    return document.elementFromPoint(clientX, clientY)?.closest('[id^=day-]')?.id.slice('day-'.length);
}

/** The browser's own pointer events, since gesture-handler is left out of the web bundle for its size. */
export default function RangeDrag({ onDrag, onDrop, children }: RangeDragProps): ReactElement {
    const area = useRef<HTMLDivElement>(null);
    const dragging = useRef(false);

    // Only a listener that is there before the touch can keep it from scrolling, or from ending in a click.
    useEffect(() => {
        const listening = new AbortController();
        const hold = (event: Event): void => void (dragging.current && event.cancelable && event.preventDefault());
        for (const type of ['touchmove', 'touchend', 'contextmenu']) {
            area.current?.addEventListener(type, hold, { passive: false, signal: listening.signal });
        }
        return () => listening.abort();
    }, []);

    const begin = (down: ReactPointerEvent): void => {
        const first = dateAt(down);
        dragging.current = false;
        if (!first || down.button !== 0) return;
        let range = rangeBetween(first, first);
        const listening = new AbortController();
        const { signal } = listening;

        const extend = (last = first): void => {
            dragging.current = true;
            range = rangeBetween(first, last);
            onDrag(range);
        };
        const timer = setTimeout(() => dragging.current || extend(), LONG_PRESS_MS);

        const move = (event: PointerEvent): void => {
            const last = dateAt(event);
            const left =
                last !== first && Math.hypot(event.clientX - down.clientX, event.clientY - down.clientY) > SLOP;
            if (last && (dragging.current || left)) extend(last);
        };
        const finish = ({ type }: PointerEvent): void => {
            clearTimeout(timer);
            listening.abort();
            if (!dragging.current) return;
            if (type === 'pointerup') onDrop(range);
            else onDrag(null);
        };
        window.addEventListener('pointermove', move, { signal });
        window.addEventListener('pointerup', finish, { signal });
        window.addEventListener('pointercancel', finish, { signal });
    };

    return (
        <div
            ref={area}
            style={{ touchAction: 'pan-y', userSelect: 'none' }}
            onPointerDown={begin}
            // A mouse drag ends in a click on its day. The keyboard's click has no detail.
            onClickCapture={(event) => dragging.current && event.detail > 0 && event.stopPropagation()}
        >
            {children}
        </div>
    );
}
