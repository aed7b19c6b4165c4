import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { ThemeContext, useTheme } from '@/src/theme/context';

type Props = { children: ReactNode };

// About the area of the smallest phone, less a margin.
const AREA_AT_USUAL_SIZE = 125_000;

/** For what never scrolls away. Its text grows with the user's text size only while the content keeps its room. */
export default function Bar({ children }: Props): ReactElement {
    const theme = useTheme();
    const { width, height } = useWindowDimensions();
    const maxTextScale = Math.max(1, Math.sqrt((width * height) / AREA_AT_USUAL_SIZE));
    return (
        <ThemeContext value={theme.textScale > maxTextScale ? { ...theme, maxTextScale } : theme}>
            {children}
        </ThemeContext>
    );
}
