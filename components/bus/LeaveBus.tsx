import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirmation } from '@/components/hooks/useConfirmation';
import AppText from '@/components/ui/AppText';
import Button from '@/components/ui/Button';
import { deleteBus, removeMember } from '@/src/services/busesApi';
import { forgetBus } from '@/src/state/buses';
import type { OpenBus } from '@/src/state/useBus';

type Props = { bus: OpenBus };

/** For the last member, leaving is deleting. */
export default function LeaveBus({ bus: { id, snapshot, userId, isOrganizer } }: Props): ReactElement {
    const { t } = useTranslation();
    const [confirm, confirmation] = useConfirmation();
    const others = snapshot.members.filter((member) => member.userId !== userId);
    const last = others.length === 0;
    const mustPromote = isOrganizer && !last && !others.some((member) => member.role === 'organizer');
    const label = t(last ? 'busSettings.delete' : 'busSettings.leave');

    const ask = (): void =>
        confirm({
            title: t(last ? 'busSettings.deleteTitle' : 'busSettings.leaveTitle', { bus: snapshot.bus.name }),
            lines: last ? [t('busSettings.deleteText')] : [t('busSettings.leaveGoes'), t('busSettings.leaveStays')],
            confirmLabel: label,
            onConfirm: async () => {
                await (last ? deleteBus(id) : removeMember(id, userId));
                await forgetBus(id);
            },
        });

    return (
        <>
            <Button
                tone="danger"
                icon={last ? 'trash-2' : 'log-out'}
                label={label}
                disabled={mustPromote}
                onPress={ask}
            />
            {mustPromote && <AppText variant="small">{t('errors.last_organizer')}</AppText>}
            {confirmation}
        </>
    );
}
