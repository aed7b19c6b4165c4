import type { ReactElement } from 'react';

import EmergencyNotice from '@/components/contacts/EmergencyNotice';
import FamilyContacts from '@/components/contacts/FamilyContacts';
import SharePrompt from '@/components/contacts/SharePrompt';
import { useVoice } from '@/components/hooks/useVoice';
import OfflineTag from '@/components/layout/OfflineTag';
import Card from '@/components/ui/Card';
import Sheet from '@/components/ui/Sheet';
import { familiesOf } from '@/src/domain/families';
import type { OpenBus } from '@/src/state/useBus';

type Props = { bus: OpenBus; childId: string; onClose: () => void };

/** One child's contacts, a tap from the Board and a tap from a call. It needs nothing but the saved copy. */
export default function CallSheet({ bus: { snapshot, userId }, childId, onClose }: Props): ReactElement | null {
    const voice = useVoice(snapshot);
    const family = familiesOf(snapshot).find(({ children }) => children.some((child) => child.id === childId));
    if (!family) return null;
    const canMend = family.contacts.length === 0 && family.guardians.some((guardian) => guardian.userId === userId);

    return (
        <Sheet
            title={voice.t('contacts.forChild', { name: voice.names.child(childId) })}
            pinned={<EmergencyNotice />}
            onClose={onClose}
        >
            <Card>
                <FamilyContacts family={family} voice={voice} />
                {canMend && <SharePrompt onLeave={onClose} />}
            </Card>
            <OfflineTag inBus />
        </Sheet>
    );
}
