import type { ReactElement } from 'react';

import { useConfirmation } from '@/components/hooks/useConfirmation';
import { useVoice } from '@/components/hooks/useVoice';
import Button from '@/components/ui/Button';
import ItemRow from '@/components/ui/ItemRow';
import Section from '@/components/ui/Section';
import { childrenOf, sortByName } from '@/src/domain/board';
import { removeMember, setRole } from '@/src/services/busesApi';
import { writeToBus } from '@/src/state/buses';
import type { OpenBus } from '@/src/state/useBus';

type Props = { bus: OpenBus };

export default function Members({ bus }: Props): ReactElement {
    const { t, format, names } = useVoice(bus.snapshot);
    const [confirm, confirmation] = useConfirmation();
    const members = sortByName(
        bus.snapshot.members.map((member) => ({ ...member, name: names.member(member.userId) })),
        format.compare,
    );

    const askToPromote = (userId: string, name: string): void =>
        confirm({
            harmless: true,
            title: t('busSettings.promoteName', { name }),
            lines: [t('busSettings.promoteText')],
            confirmLabel: t('busSettings.promote'),
            onConfirm: () => writeToBus(bus.id, () => setRole(bus.id, userId, 'organizer')),
        });

    const askToRemove = (userId: string, name: string): void =>
        confirm({
            title: t('busSettings.removeName', { name }),
            lines: [t('busSettings.removeGoes'), t('busSettings.removeStays'), t('busSettings.removeRevokes')],
            confirmLabel: t('common.remove'),
            onConfirm: () => writeToBus(bus.id, () => removeMember(bus.id, userId)),
        });

    return (
        <Section title={t('busSettings.members')}>
            {members.map(({ userId, name, role }) => {
                const children = childrenOf(bus.snapshot.children, userId).map((child) => child.name);
                const manageable = bus.isOrganizer && userId !== bus.userId;
                return (
                    <ItemRow
                        key={userId}
                        label={name}
                        detail={[t(`busSettings.role_${role}`), format.list(children)].filter(Boolean).join(' · ')}
                    >
                        {manageable && role === 'member' && (
                            <Button
                                small
                                tone="plain"
                                label={t('busSettings.promote')}
                                spokenLabel={`${t('busSettings.promote')}: ${name}`}
                                onPress={() => askToPromote(userId, name)}
                            />
                        )}
                        {manageable && (
                            <Button
                                small
                                tone="danger"
                                label={t('common.remove')}
                                spokenLabel={t('busSettings.removeName', { name })}
                                onPress={() => askToRemove(userId, name)}
                            />
                        )}
                    </ItemRow>
                );
            })}
            {confirmation}
        </Section>
    );
}
