import Feather from '@expo/vector-icons/Feather';
import type { TextStyle } from 'react-native';

/** The build puts Inter's rules into each page, and the browser fetches only the scripts in use. */
export function fontOfWeight(weight: 500 | 700 | 800): Pick<TextStyle, 'fontFamily' | 'fontWeight'> {
    return { fontFamily: '"Inter Variable", system-ui, sans-serif', fontWeight: `${weight}` };
}

/** The page waits for neither font: text shows in the system's meanwhile, and every status has its word. */
export async function loadFonts(): Promise<void> {
    void Promise.allSettled([document.fonts.load('1em "Inter Variable"', 'e'), Feather.loadFont()]);
}
