import { useState } from 'react';

import type { TextKind } from '@/src/domain/limits';
import type { Checked, Problem } from '@/src/domain/problems';
import { checkText } from '@/src/domain/text';

export type Field<Value = string> = {
    text: string;
    setText: (text: string) => void;
    problem: Problem | undefined;
    changed: boolean;
    /** Gives the clean value, or shows the problem and gives nothing. */
    check: () => Value | undefined;
};

/** A text field under one of the domain's rules, the same that the server applies. */
export function useField<Value>(initial: string, rule: (typed: string) => Checked<Value>): Field<Value> {
    const [text, setText] = useState(initial);
    const [tried, setTried] = useState(false);
    const { value, problem } = rule(text);

    return {
        text,
        setText: (next) => {
            setText(next);
            setTried(false);
        },
        // Too long is certain at once. Anything else may be only half typed.
        problem: tried || problem?.code === 'too_long' ? problem : undefined,
        changed: text !== initial,
        check: () => {
            setTried(true);
            return value;
        },
    };
}

export function useTextField(kind: TextKind, initial = ''): Field {
    return useField(initial, (typed) => checkText(typed, kind));
}
