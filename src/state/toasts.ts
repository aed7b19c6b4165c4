import { create } from 'zustand';

export type Toast = {
    /** A toast replaces the one with the same key. */
    key: string;
    text: string;
    tone?: 'info' | 'warning';
    action?: { label: string; run: () => void };
    /** Stays until it is dismissed. */
    sticky?: boolean;
    /** It goes as soon as this is false. */
    stillTrue?: () => boolean;
};

const SHOWN_MS = 5000;

export const useToasts = create<{ toasts: Toast[] }>(() => ({ toasts: [] }));

export function dismissToast(toast: Toast): void {
    useToasts.setState(({ toasts }) => ({ toasts: toasts.filter((other) => other !== toast) }));
}

export function dismissUntrueToasts(): void {
    useToasts
        .getState()
        .toasts.filter(({ stillTrue }) => stillTrue?.() === false)
        .forEach(dismissToast);
}

/** Returns the function that calls it off. */
export function dismissSoon(toast: Toast): () => void {
    const timer = setTimeout(() => dismissToast(toast), SHOWN_MS);
    return () => clearTimeout(timer);
}

export function showToast(toast: Toast): void {
    useToasts.setState(({ toasts }) => ({
        toasts: [...toasts.filter((other) => other.sticky && other.key !== toast.key), toast],
    }));
    if (!toast.sticky) dismissSoon(toast);
}
