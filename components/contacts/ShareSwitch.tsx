import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAction } from '@/components/hooks/useAction';
import { useConfirmation } from '@/components/hooks/useConfirmation';
import Banner from '@/components/ui/Banner';
import FailureBanner from '@/components/ui/FailureBanner';
import SwitchRow from '@/components/ui/SwitchRow';
import type { Bus, OwnContact } from '@/src/domain/types';
import { useFormat } from '@/src/i18n/format';
import { refreshBus, useBuses } from '@/src/state/buses';
import { useOffline } from '@/src/state/connection';
import { shareContact } from '@/src/state/contacts';
import { useUserId } from '@/src/state/session';

type Props = { contact: OwnContact; bus: Bus };

export default function ShareSwitch({ contact, bus }: Props): ReactElement {
    const { t } = useTranslation();
    const format = useFormat();
    const offline = useOffline();
    const userId = useUserId();
    const [confirm, confirmation] = useConfirmation();
    const [withdrawn, setWithdrawn] = useState(false);
    const shared = contact.sharedBusIds.includes(bus.id);
    const about = { name: contact.name, bus: bus.name };

    const askToShare = async (): Promise<void> => {
        // The names must be today's, not those of the last sync.
        await refreshBus(bus.id);
        const others = (useBuses.getState().copies[bus.id]?.snapshot.members ?? []).filter(
            (member) => member.userId !== userId,
        );
        const names = format.list(
            others.map((member) => member.displayName ?? t('names.unnamed')).sort(format.compare),
        );
        confirm({
            harmless: true,
            title: t('contacts.shareTitle', about),
            lines: [
                others.length > 0 ? t('contacts.shareWho', { names }) : t('contacts.shareWhoLater'),
                t('contacts.shareWhat'),
                t('contacts.shareAsk', about),
            ],
            confirmLabel: t('contacts.share'),
            onConfirm: () => shareContact(contact.id, bus.id, true),
        });
    };

    const withdraw = async (): Promise<void> => {
        await shareContact(contact.id, bus.id, false);
        setWithdrawn(true);
    };

    const change = useAction((on: boolean) => (on ? askToShare() : withdraw()));

    return (
        <>
            <SwitchRow
                label={t('contacts.shareWith', about)}
                spokenLabel={t('contacts.shareNameWith', about)}
                on={shared}
                busy={change.busy}
                disabled={offline}
                onChange={change.run}
            />
            <FailureBanner failure={change.failure} onRetry={change.retry} />
            {withdrawn && !shared && (
                <Banner
                    text={t('contacts.withdrawn', about)}
                    detail={t('contacts.offlineCopies')}
                    onDismiss={() => setWithdrawn(false)}
                />
            )}
            {confirmation}
        </>
    );
}
