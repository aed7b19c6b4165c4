import { KEY_PREFIX } from '@/src/services/device/storage';

export type Unsubscribe = () => void;

export function isInForeground(): boolean {
    return document.visibilityState === 'visible';
}

export function onCircumstanceChange(listener: () => void): Unsubscribe {
    const listening = new AbortController();
    const { signal } = listening;
    document.addEventListener('visibilitychange', listener, { signal });
    window.addEventListener('online', listener, { signal });
    window.addEventListener('offline', listener, { signal });
    return () => listening.abort();
}

export function onOtherTabWrite(listener: (key: string) => void): Unsubscribe {
    const onStorage = ({ key }: StorageEvent): void => {
        if (key?.startsWith(KEY_PREFIX)) listener(key.slice(KEY_PREFIX.length));
    };
    window.addEventListener('storage', onStorage);
    return () => window.removeEventListener('storage', onStorage);
}
