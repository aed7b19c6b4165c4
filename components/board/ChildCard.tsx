import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import ContactsButton from '@/components/board/ContactsButton';
import StatusPill from '@/components/board/StatusPill';
import AppText from '@/components/ui/AppText';
import Card from '@/components/ui/Card';
import type { Status } from '@/src/domain/types';
import { space } from '@/src/theme/metrics';

type Props = {
    childId: string;
    name: string;
    /** Absent on a day with no plans. */
    status?: Status;
    source?: string;
    note?: string | null;
    spoken?: string;
    onContacts: (childId: string) => void;
};

/** Another family's child. Its props are plain values, so a change of date or leg redraws only the cards that differ. */
export default memo(function ChildCard({
    childId,
    name,
    status,
    source,
    note,
    spoken,
    onContacts,
}: Props): ReactElement {
    return (
        <Card style={styles.card}>
            <View accessible role="group" aria-label={spoken ?? name} style={styles.plan}>
                <View style={styles.words}>
                    <AppText variant="heading">{name}</AppText>
                    {source ? <AppText variant="small">{source}</AppText> : null}
                </View>
                {status && <StatusPill status={status} />}
                {note ? (
                    <AppText variant="small" style={styles.note}>
                        {note}
                    </AppText>
                ) : null}
            </View>
            <ContactsButton childId={childId} name={name} onPress={onContacts} />
        </Card>
    );
});

const styles = StyleSheet.create({
    card: {
        flexGrow: 1,
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.sm,
        paddingVertical: 10,
        paddingEnd: space.md,
    },
    plan: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm, rowGap: 2 },
    words: { flexGrow: 1, flexBasis: 110, maxWidth: '100%' },
    note: { width: '100%' },
});
