import { useEffect, useState } from 'react';

import { failureOf, type Failure } from '@/src/services/failure';
import { useOffline } from '@/src/state/connection';

export type Load<Value> = { value: Value | undefined; failure: Failure | null; reload: () => void };

/**
 * Loads on mounting, when `load` or `version` changes, and on reconnecting after a failure.
 * The last value stays meanwhile. Null holds off.
 */
export function useLoad<Value>(load: (() => Promise<Value>) | null, version?: unknown): Load<Value> {
    const [{ value, failure }, setResult] = useState<Omit<Load<Value>, 'reload'>>({ value: undefined, failure: null });
    const [attempt, setAttempt] = useState(0);

    const offline = useOffline();
    const [wasOffline, setWasOffline] = useState(offline);
    if (offline !== wasOffline) {
        setWasOffline(offline);
        if (!offline && failure) setAttempt(attempt + 1);
    }

    useEffect(() => {
        let wanted = true;
        load?.().then(
            (loaded) => wanted && setResult({ value: loaded, failure: null }),
            (error: unknown) => wanted && setResult((last) => ({ ...last, failure: failureOf(error) })),
        );
        return () => {
            wanted = false;
        };
    }, [load, version, attempt]);

    return { value, failure, reload: () => setAttempt((count) => count + 1) };
}
