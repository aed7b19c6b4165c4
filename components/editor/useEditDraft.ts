import { useState } from 'react';

import { useField, type Field } from '@/components/hooks/useField';
import { SCHOOL_WEEKDAYS } from '@/src/domain/schoolDays';
import { firstDateOf } from '@/src/domain/scopes';
import { checkOptionalText } from '@/src/domain/text';
import { LEGS, type DateRange, type Edit, type Leg, type Scope, type Status } from '@/src/domain/types';
import { newId } from '@/src/services/device/random';
import type { EditorRequest } from '@/src/state/editor';

type Choices = {
    childIds: string[];
    /** Undefined until one is chosen. Null is "Back to routine" or "Stop routine". */
    status: Status | null | undefined;
    /** Undefined until the user picks, so that Sick can suggest both. */
    legs: Leg[] | undefined;
    scopeType: Scope['type'];
    range: DateRange;
    weekdays: number[];
    routineEnds: boolean;
};

export type EditDraft = Omit<Choices, 'legs'> & {
    legs: Leg[];
    scope: Scope;
    note: Field;
    choose: (change: Partial<Choices>) => void;
    /** Null until a status is chosen. */
    edit: Edit | null;
};

function scopeOf({ scopeType, range, weekdays, routineEnds, status }: Choices, opened: Scope): Scope {
    if (scopeType === 'date') return { type: 'date', date: firstDateOf(opened) };
    if (scopeType === 'range') return { type: 'range', ...range };
    const endDate = routineEnds && status !== null ? range.endDate : null;
    return { type: 'routine', weekdays, startDate: range.startDate, endDate };
}

export function useEditDraft(request: EditorRequest): EditDraft {
    const opened = request.scope;
    const startDate = firstDateOf(opened);
    const [id] = useState(newId);
    const note = useField('', (typed) => checkOptionalText(typed, 'note'));
    const [choices, setChoices] = useState<Choices>({
        childIds: request.childIds,
        status: request.status,
        legs: request.status && request.legs,
        scopeType: opened.type,
        range: { startDate, endDate: (opened.type !== 'date' && opened.endDate) || startDate },
        weekdays: opened.type === 'routine' ? opened.weekdays : SCHOOL_WEEKDAYS,
        routineEnds: opened.type === 'routine' && opened.endDate !== null,
    });

    const { childIds, status } = choices;
    const legs = choices.legs ?? (status === 'sick' ? [...LEGS] : request.legs);
    const scope = scopeOf(choices, opened);

    return {
        ...choices,
        legs,
        scope,
        note,
        choose: (change) => setChoices((last) => ({ ...last, ...change })),
        edit: status === undefined ? null : { id, childIds, legs, status, scope, note: null },
    };
}

export function toggled<Item>(items: Item[], item: Item): Item[] {
    return items.includes(item) ? items.filter((other) => other !== item) : [...items, item];
}
