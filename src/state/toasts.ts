import { create } from 'zustand';

export type Toast = {
    /** A toast replaces the one with the same key. */
    key: string;
    text: string;
    tone?: 'info' | 'warning';
    action?: { label: string; run: () => void };
    /** Stays until it is dismissed. */
    sticky?: boolean;
};

const SHOWN_MS = 5000;

export const useToasts = create<{ toasts: Toast[] }>(() => ({ toasts: [] }));

export function dismissToast(toast: Toast): void {
    useToasts.setState(({ toasts }) => ({ toasts: toasts.filter((other) => other !== toast) }));
}

export function showToast(toast: Toast): void {
    useToasts.setState(({ toasts }) => ({
        toasts: [...toasts.filter((other) => other.sticky && other.key !== toast.key), toast],
    }));
    if (!toast.sticky) setTimeout(() => dismissToast(toast), SHOWN_MS);
}
