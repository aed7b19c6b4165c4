import { useEffect, useRef, type CSSProperties, type ReactElement } from 'react';
import { View } from 'react-native';

import type { Props } from '@/components/ui/DatePicker';

/** The browser's own date input lies unseen over the face. The page's style sheet draws the focus ring round both. */
export default function DatePicker({ label, value, allowed, onChange, style, children }: Props): ReactElement {
    const input = useRef<HTMLInputElement>(null);

    // Left uncontrolled, because a year passes through 0002 and 0020 while it is typed.
    useEffect(() => {
        if (input.current && input.current.value !== value) input.current.value = value;
    }, [value]);

    return (
        <View style={style}>
            {children}
            <input
                ref={input}
                type="date"
                required
                aria-label={label}
                min={allowed.startDate}
                max={allowed.endDate}
                style={unseen}
                onClick={({ currentTarget }) => currentTarget.showPicker?.()}
                onChange={({ target }) => target.validity.valid && onChange(target.value)}
                onBlur={({ target }) => {
                    target.value = value;
                }}
            />
        </View>
    );
}

const unseen: CSSProperties = {
    position: 'absolute',
    inset: 0,
    width: '100%',
    height: '100%',
    padding: 0,
    border: 0,
    opacity: 0,
    cursor: 'pointer',
    fontSize: 16,
};
