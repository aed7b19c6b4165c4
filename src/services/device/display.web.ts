import * as SystemUI from 'expo-system-ui';
import { useSyncExternalStore } from 'react';

import type { Surroundings } from '@/src/services/device/display';

const USUAL_TEXT_PX = 16;
const MORE_CONTRAST = '(prefers-contrast: more), (forced-colors: active)';

export function dressSurroundings({ locale, rightToLeft, appearance, page, focusRing }: Surroundings): void {
    const root = document.documentElement;
    root.lang = locale;
    root.dir = rightToLeft ? 'rtl' : 'ltr';
    root.style.colorScheme = appearance === 'system' ? 'light dark' : appearance;
    root.style.setProperty('--focus-ring', focusRing);
    root.style.setProperty('--page', page);
    void SystemUI.setBackgroundColorAsync(page);
}

let textScale: number | undefined;

/** The page holds a box 1rem wide, so the browser's text size can be watched like any other size. */
function watchTextScale(onChange: () => void): () => void {
    const observer = new ResizeObserver(() => {
        textScale = undefined;
        onChange();
    });
    const ruler = document.getElementById('text-ruler');
    if (ruler) observer.observe(ruler);
    return () => observer.disconnect();
}

function readTextScale(): number {
    return (textScale ??= parseFloat(getComputedStyle(document.documentElement).fontSize) / USUAL_TEXT_PX);
}

export function useTextScale(): number {
    return useSyncExternalStore(watchTextScale, readTextScale);
}

function watchContrast(onChange: () => void): () => void {
    const query = matchMedia(MORE_CONTRAST);
    query.addEventListener('change', onChange);
    return () => query.removeEventListener('change', onChange);
}

export function useSystemHighContrast(): boolean {
    return useSyncExternalStore(watchContrast, () => matchMedia(MORE_CONTRAST).matches);
}

export function setWindowTitle(title: string): void {
    document.title = title;
}

/** Browsers read out `role="alert"` by themselves. */
export function announce(_text: string): void {}
