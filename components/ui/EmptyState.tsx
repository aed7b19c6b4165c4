import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from '@/components/ui/AppText';
import Card from '@/components/ui/Card';
import Icon, { type IconName } from '@/components/ui/Icon';
import { useTheme } from '@/src/theme/context';
import { radius, space } from '@/src/theme/metrics';

type Props = { icon: IconName; title: string; text: string; children?: ReactNode };

export default function EmptyState({ icon, title, text, children }: Props): ReactElement {
    const { colors } = useTheme();
    return (
        <Card>
            <View style={[styles.badge, { backgroundColor: colors.tones.main.fill }]}>
                <Icon name={icon} tone="main" size={24} />
            </View>
            <AppText variant="heading" centered>
                {title}
            </AppText>
            <AppText centered>{text}</AppText>
            {children}
        </Card>
    );
}

const styles = StyleSheet.create({
    badge: { alignSelf: 'center', padding: space.lg, borderRadius: radius.round },
});
