import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useTheme } from '@/src/theme/context';

export default function Divider(): ReactElement {
    const { colors, line } = useTheme();
    return <View style={{ height: line, backgroundColor: colors.hairline }} />;
}
