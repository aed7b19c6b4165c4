import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from '@/components/ui/AppText';
import Card from '@/components/ui/Card';
import Inline from '@/components/ui/Inline';
import { radius, space } from '@/src/theme/metrics';

type Props = { label: string; detail?: string; children?: ReactNode };

/** One thing in a short list, with its buttons. */
export default function ItemRow({ label, detail, children }: Props): ReactElement {
    return (
        <Card role="group" aria-label={label} style={styles.row}>
            <View style={styles.words}>
                <AppText variant="label">{label}</AppText>
                {detail ? <AppText variant="small">{detail}</AppText> : null}
            </View>
            <Inline style={styles.buttons}>{children}</Inline>
        </Card>
    );
}

const styles = StyleSheet.create({
    row: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        gap: space.sm,
        paddingVertical: 10,
        borderRadius: radius.control,
    },
    words: { flexGrow: 1, flexBasis: 150 },
    buttons: { maxWidth: '100%' },
});
