import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from '@/components/ui/AppText';
import { space } from '@/src/theme/metrics';

type Props = { title: string; level?: 2 | 3; children: ReactNode };

export default function Section({ title, level = 2, children }: Props): ReactElement {
    return (
        <View style={styles.section}>
            <AppText variant="capitals" level={level}>
                {title}
            </AppText>
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    section: { gap: space.sm, marginTop: space.xs },
});
