import Feather from '@expo/vector-icons/Feather';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import { loadAsync } from 'expo-font';
import type { TextStyle } from 'react-native';

/** Phones know each weight as a family of its own. */
export function fontOfWeight(weight: 500 | 700 | 800): Pick<TextStyle, 'fontFamily' | 'fontWeight'> {
    return { fontFamily: `Inter-${weight}` };
}

export function loadFonts(): Promise<void> {
    return loadAsync({
        ...Feather.font,
        'Inter-500': Inter_500Medium,
        'Inter-700': Inter_700Bold,
        'Inter-800': Inter_800ExtraBold,
    });
}
