import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import AddChildForm from '@/components/bus/AddChildForm';
import ChildSettings from '@/components/bus/ChildSettings';
import SharePrompt from '@/components/contacts/SharePrompt';
import BusScreen from '@/components/layout/BusScreen';
import AppText from '@/components/ui/AppText';
import { childrenOf, sortByName } from '@/src/domain/board';
import { useFormat } from '@/src/i18n/format';
import type { OpenBus } from '@/src/state/useBus';

function MyChildren({ bus }: { bus: OpenBus }): ReactElement {
    const { t } = useTranslation();
    const children = sortByName(childrenOf(bus.snapshot.children, bus.userId), useFormat().compare);
    const none = children.length === 0;
    const sharesNothing = !bus.snapshot.contacts.some((contact) => contact.ownerId === bus.userId);
    return (
        <>
            {none && <AppText>{t('children.about')}</AppText>}
            {children.map((child) => (
                <ChildSettings key={child.id} bus={bus} child={child} />
            ))}
            <AddChildForm bus={bus} first={none} onDone={() => router.dismissTo('/board')}>
                {!none && sharesNothing && <SharePrompt overTabs />}
            </AddChildForm>
        </>
    );
}

export default function MyChildrenScreen(): ReactElement {
    const { t } = useTranslation();
    return <BusScreen title={t('children.title')}>{(bus) => <MyChildren bus={bus} />}</BusScreen>;
}
