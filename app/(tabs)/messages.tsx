import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import BusScreen from '@/components/layout/BusScreen';
import Thread from '@/components/messages/Thread';

export default function MessagesScreen(): ReactElement {
    const { t } = useTranslation();
    return (
        <BusScreen tab ownScroll width="list" title={t('tabs.messages')}>
            {(bus) => <Thread bus={bus} />}
        </BusScreen>
    );
}
