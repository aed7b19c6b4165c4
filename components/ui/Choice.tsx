import type { ReactElement } from 'react';

import Chip from '@/components/ui/Chip';
import type { IconName } from '@/components/ui/Icon';
import Inline from '@/components/ui/Inline';

type Props<Value> = {
    /** Names the group for screen readers. */
    label: string;
    options: { value: Value; label: string; icon?: IconName }[];
    value: Value | undefined;
    onChange: (value: Value) => void;
    /** Chips as wide as their words, for a long list. */
    loose?: boolean;
};

export default function Choice<Value extends string>({
    label,
    options,
    value,
    onChange,
    loose,
}: Props<Value>): ReactElement {
    return (
        <Inline role="radiogroup" aria-label={label}>
            {options.map((option) => (
                <Chip
                    key={option.value}
                    label={option.label}
                    icon={option.icon}
                    selected={option.value === value}
                    share={loose ? undefined : 1 / options.length}
                    onPress={() => onChange(option.value)}
                />
            ))}
        </Inline>
    );
}
