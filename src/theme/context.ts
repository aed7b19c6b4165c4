import { createContext, use } from 'react';

import { palettes, type Palette, type Scheme } from '@/src/theme/palette';

export type Theme = {
    scheme: Scheme;
    colors: Palette;
    highContrast: boolean;
    /** The width of outlines. */
    line: number;
    /** The user's text size, where 2 is 200%. */
    textScale: number;
    /** The most that text may grow here. */
    maxTextScale: number | undefined;
    rightToLeft: boolean;
    /** Spaced capitals break joined scripts such as Arabic and Devanagari. */
    spacedCapitals: boolean;
};

export const ThemeContext = createContext<Theme>({
    scheme: 'light',
    colors: palettes.light.normal,
    highContrast: false,
    line: 1,
    textScale: 1,
    maxTextScale: undefined,
    rightToLeft: false,
    spacedCapitals: true,
});

export function useTheme(): Theme {
    return use(ThemeContext);
}
