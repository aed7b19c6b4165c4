import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import ChildCard from '@/components/board/ChildCard';
import OwnChildCard from '@/components/board/OwnChildCard';
import { planFaces } from '@/components/board/planFaces';
import { useCoverage } from '@/components/board/useCoverage';
import WalkPicker from '@/components/board/WalkPicker';
import WalkSummary from '@/components/board/WalkSummary';
import CallSheet from '@/components/contacts/CallSheet';
import { usePhoneRules } from '@/components/contacts/usePhoneRules';
import { useLasting } from '@/components/hooks/useLasting';
import { useVoice } from '@/components/hooks/useVoice';
import AppText from '@/components/ui/AppText';
import ChevronRow from '@/components/ui/ChevronRow';
import List from '@/components/ui/List';
import { childrenOf, groupChildren, sortByName, type BoardGroup } from '@/src/domain/board';
import { plansFor } from '@/src/domain/effectiveStatus';
import { LEGS, type Child } from '@/src/domain/types';
import { openEditor } from '@/src/state/editor';
import { useEditQueue } from '@/src/state/editQueue';
import type { OpenBus } from '@/src/state/useBus';
import { useWalk } from '@/src/state/walk';
import { space } from '@/src/theme/metrics';
import { useLayout } from '@/src/theme/useLayout';

type Props = { bus: OpenBus };

/** A group's heading, or a card. */
type Row = BoardGroup['key'] | Child;

const SETTLE_MS = 500;

export default function Board({ bus }: Props): ReactElement {
    const { snapshot, userId } = bus;
    const voice = useVoice(snapshot);
    const { t, format, names } = voice;
    const { columns } = useLayout();
    const chosen = useWalk(snapshot);
    const { walk, today } = chosen;
    const uncovered = useCoverage(snapshot, walk.date);
    const queue = useEditQueue((state) => state.edits);
    const [callingFor, setCallingFor] = useState<string | null>(null);

    // Numbers should be readable the moment they are needed, but not at the cost of the first cards.
    usePhoneRules(useLasting(true, SETTLE_MS));

    const children = sortByName(snapshot.children, format.compare);
    const planOf = uncovered ? null : plansFor(snapshot, walk);
    const rows = groupChildren(children, userId, planOf).flatMap<Row>((group) => [group.key, ...group.children]);
    const unsent = queue.filter(({ stage, busId }) => stage === 'waiting' && busId === bus.id).map(({ edit }) => edit);
    const facesAM = planOf && planFaces(bus, { date: walk.date, leg: 'AM' }, today, unsent, voice);
    const facesPM = planOf && planFaces(bus, { date: walk.date, leg: 'PM' }, today, unsent, voice);

    const edit = (childId: string): void => {
        // Sick is set for both walks in one go, so it is undone in one go too.
        const sickAllDay = [facesAM, facesPM].every((faces) => faces?.(childId).status === 'sick');
        const legs = sickAllDay ? [...LEGS] : [walk.leg];
        openEditor({ childIds: [childId], legs, scope: { type: 'date', date: walk.date } });
    };

    const renderRow = (row: Row): ReactElement => {
        if (typeof row === 'string') {
            return (
                <AppText variant="capitals" level={2} style={styles.heading}>
                    {row === 'own' || row === 'others' ? t(`board.group_${row}`) : t(`status.${row}`)}
                </AppText>
            );
        }
        const card = { childId: row.id, name: names.child(row.id), onContacts: setCallingFor };
        if (!facesAM || !facesPM) return <ChildCard {...card} />;
        if (!row.guardianIds.includes(userId))
            return <ChildCard {...card} {...(walk.leg === 'AM' ? facesAM : facesPM)(row.id)} />;
        const nothingShared = !snapshot.contacts.some((contact) => row.guardianIds.includes(contact.ownerId));
        return (
            <OwnChildCard
                {...card}
                faces={{ AM: facesAM(row.id), PM: facesPM(row.id) }}
                nothingShared={nothingShared}
                onEdit={edit}
            />
        );
    };

    return (
        <>
            <List
                items={rows}
                itemHeight={120}
                columns={columns}
                keyOf={(row) => (typeof row === 'string' ? row : row.id)}
                spansRow={(row) => typeof row === 'string'}
                renderItem={renderRow}
                header={
                    <>
                        <WalkPicker chosen={chosen} timeZone={snapshot.bus.timeZone} />
                        {uncovered ?? (
                            <WalkSummary snapshot={snapshot} walk={walk} today={today} planOf={planOf} voice={voice} />
                        )}
                        {childrenOf(children, userId).length === 0 && (
                            <ChevronRow
                                icon="plus-circle"
                                label={t('board.addChild')}
                                detail={t('board.addChildWhy')}
                                onPress={() => router.push('/my-children')}
                            />
                        )}
                        {bus.isOrganizer && snapshot.members.length === 1 && (
                            <ChevronRow
                                icon="user-plus"
                                label={t('invites.prompt')}
                                onPress={() => router.push('/bus-settings')}
                            />
                        )}
                    </>
                }
            />
            {callingFor && <CallSheet bus={bus} childId={callingFor} onClose={() => setCallingFor(null)} />}
        </>
    );
}

const styles = StyleSheet.create({
    heading: { marginTop: space.sm },
});
