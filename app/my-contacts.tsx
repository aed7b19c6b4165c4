import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import EmergencyNotice from '@/components/contacts/EmergencyNotice';
import MyContacts from '@/components/contacts/MyContacts';
import { goBack } from '@/components/layout/navigation';
import Screen from '@/components/layout/Screen';

export default function MyContactsScreen(): ReactElement {
    const { t } = useTranslation();
    return (
        <Screen
            ownScroll
            title={t('contacts.view_mine')}
            pinned={<EmergencyNotice />}
            onBack={() => goBack('/settings')}
        >
            <MyContacts />
        </Screen>
    );
}
