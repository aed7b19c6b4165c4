import { useFocusEffect } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import BusContacts from '@/components/contacts/BusContacts';
import { CONTACTS_VIEWS, useContactsView } from '@/components/contacts/contactsView';
import EmergencyNotice from '@/components/contacts/EmergencyNotice';
import MyContacts from '@/components/contacts/MyContacts';
import BusScreen from '@/components/layout/BusScreen';
import Choice from '@/components/ui/Choice';

// Whoever opens the tab in a hurry wants all the bus's numbers, not the last search or form.
function resetViewOnLeaving(): () => void {
    return () => useContactsView.setState(useContactsView.getInitialState());
}

export default function EmergencyContactsScreen(): ReactElement {
    const { t } = useTranslation();
    const view = useContactsView((state) => state.view);
    useFocusEffect(resetViewOnLeaving);

    const switcher = (
        <Choice
            label={t('contacts.title')}
            options={CONTACTS_VIEWS.map((value) => ({ value, label: t(`contacts.view_${value}`) }))}
            value={view}
            onChange={(next) => useContactsView.setState({ view: next })}
        />
    );

    return (
        <BusScreen tab ownScroll quiet width="board" title={t('contacts.title')} pinned={<EmergencyNotice />}>
            {(bus) =>
                view === 'bus' ? (
                    <BusContacts bus={bus} switcher={switcher} />
                ) : (
                    <MyContacts bus={bus} switcher={switcher} />
                )
            }
        </BusScreen>
    );
}
