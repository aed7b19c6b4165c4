import { useRef } from 'react';

import type { Repeatable } from '@/src/services/client';
import { newId } from '@/src/services/device/random';

type CreateOnce = <Details, Made>(
    details: Details,
    create: (request: Repeatable<Details>) => Promise<Made>,
) => Promise<Made>;

/** Gives a request an id that stays the same on Retry, so that a lost reply does not make two of a thing. */
export function useCreateOnce(): CreateOnce {
    const unconfirmed = useRef<{ content: string; id: string } | null>(null);
    return async (details, create) => {
        const content = JSON.stringify(details);
        const id = unconfirmed.current?.content === content ? unconfirmed.current.id : newId();
        unconfirmed.current = { content, id };
        const made = await create({ ...details, requestId: id });
        unconfirmed.current = null;
        return made;
    };
}
