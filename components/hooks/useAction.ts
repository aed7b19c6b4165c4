import { useRef, useState } from 'react';

import { failureOf, type Failure } from '@/src/services/failure';

export type Action<Args extends unknown[] = []> = {
    run: (...args: Args) => void;
    /** Runs it again with the same arguments, on the form as it now stands. */
    retry: () => void;
    busy: boolean;
    failure: Failure | null;
    clear: () => void;
};

/** Runs a write once at a time, and holds its failure for the screen to show. */
export function useAction<Args extends unknown[] = []>(perform: (...args: Args) => Promise<unknown>): Action<Args> {
    const [busy, setBusy] = useState(false);
    const [failure, setFailure] = useState<Failure | null>(null);
    const running = useRef(false);
    const lastArgs = useRef<Args | null>(null);

    const run = (...args: Args): void => {
        if (running.current) return;
        running.current = true;
        lastArgs.current = args;
        setBusy(true);
        setFailure(null);
        perform(...args)
            .catch((error: unknown) => setFailure(failureOf(error)))
            .finally(() => {
                running.current = false;
                setBusy(false);
            });
    };

    const retry = (): void => {
        if (lastArgs.current) run(...lastArgs.current);
    };

    return { run, retry, busy, failure, clear: () => setFailure(null) };
}
