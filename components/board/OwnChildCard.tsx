import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import ContactsButton from '@/components/board/ContactsButton';
import type { PlanFace } from '@/components/board/planFaces';
import StatusPill from '@/components/board/StatusPill';
import SharePrompt from '@/components/contacts/SharePrompt';
import AppText from '@/components/ui/AppText';
import Card from '@/components/ui/Card';
import Icon from '@/components/ui/Icon';
import Tap from '@/components/ui/Tap';
import { LEGS, type Leg } from '@/src/domain/types';
import { radius, space, TARGET } from '@/src/theme/metrics';
import { useLayout } from '@/src/theme/useLayout';

type Props = {
    childId: string;
    name: string;
    faces: Record<Leg, PlanFace>;
    nothingShared: boolean;
    onEdit: (childId: string) => void;
    onContacts: (childId: string) => void;
};

function Caption({ face }: { face: PlanFace }): ReactElement {
    return (
        <>
            <AppText variant={face.unsent ? 'smallLabel' : 'small'}>{face.source}</AppText>
            {face.note ? <AppText variant="small">{face.note}</AppText> : null}
        </>
    );
}

export default function OwnChildCard({ childId, name, faces, nothingShared, onEdit, onContacts }: Props): ReactElement {
    const { t } = useTranslation();
    const { cramped } = useLayout();
    const { AM, PM } = faces;
    const oneCaption = AM.source === PM.source && AM.note === PM.note;

    return (
        <Card own style={styles.card}>
            <Tap
                summary={`${AM.spoken} ${PM.spoken} ${t('board.changePlan')}`}
                onPress={() => onEdit(childId)}
                style={styles.plan}
            >
                <View style={styles.top}>
                    <View style={styles.words}>
                        <AppText variant="heading">{name}</AppText>
                        {oneCaption && <Caption face={AM} />}
                    </View>
                    <Icon name="edit-2" />
                </View>
                <View style={[styles.legs, !cramped && styles.sideBySide]}>
                    {LEGS.map((leg) => (
                        <View key={leg} style={[styles.leg, !cramped && styles.words]}>
                            <AppText variant="tiny">{t(`legs.${leg}`)}</AppText>
                            <StatusPill status={faces[leg].status} />
                            {!oneCaption && <Caption face={faces[leg]} />}
                        </View>
                    ))}
                </View>
            </Tap>
            <ContactsButton childId={childId} name={name} onPress={onContacts} style={styles.contacts} />
            {nothingShared && <SharePrompt style={styles.prompt} />}
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { flexGrow: 1, gap: 0, padding: 0 },
    plan: {
        flexGrow: 1,
        gap: 6,
        paddingHorizontal: 15,
        paddingTop: 10,
        paddingBottom: space.md,
        borderRadius: radius.card,
    },
    top: { flexDirection: 'row', alignItems: 'center', gap: space.sm, minHeight: TARGET, marginEnd: TARGET + space.md },
    words: { flex: 1 },
    legs: { gap: space.sm },
    sideBySide: { flexDirection: 'row' },
    leg: { alignItems: 'flex-start', gap: 2 },
    contacts: { position: 'absolute', top: 10, end: 11 },
    prompt: { marginHorizontal: 15 },
});
