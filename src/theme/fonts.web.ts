import Feather from '@expo/vector-icons/Feather';
import type { TextStyle } from 'react-native';

/** The build puts Inter's rules into each page, and the browser fetches only the scripts in use. */
export function fontOfWeight(weight: 500 | 700 | 800): Pick<TextStyle, 'fontFamily' | 'fontWeight'> {
    return { fontFamily: '"Inter Variable", system-ui, sans-serif', fontWeight: `${weight}` };
}

/** The page does not wait for its icons: every status has its word too. */
export async function loadFonts(): Promise<void> {
    Feather.loadFont().catch(() => undefined);
}
