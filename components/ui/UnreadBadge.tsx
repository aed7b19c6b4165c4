import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import AppText from '@/components/ui/AppText';
import { useTheme } from '@/src/theme/context';
import { radius } from '@/src/theme/metrics';

type Props = { count: number; style?: StyleProp<ViewStyle> };

const MOST = 99;

export default function UnreadBadge({ count, style }: Props): ReactElement | null {
    const { ink, fill } = useTheme().colors.tones.barActive;
    if (count === 0) return null;
    const text = count > MOST ? `${MOST}+` : count;
    return (
        <View style={[styles.badge, { backgroundColor: fill, borderColor: ink }, style]}>
            <AppText variant="tiny" tone="barActive" centered maxScale={1}>
                {text}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    badge: { minWidth: 20, paddingHorizontal: 5, paddingVertical: 1, borderWidth: 1, borderRadius: radius.round },
});
