import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import Board from '@/components/board/Board';
import EmergencyNotice from '@/components/contacts/EmergencyNotice';
import BusScreen from '@/components/layout/BusScreen';

export default function BoardScreen(): ReactElement {
    const { t } = useTranslation();
    return (
        <BusScreen tab ownScroll width="board" title={t('tabs.board')} footer={<EmergencyNotice form="line" />}>
            {(bus) => <Board bus={bus} />}
        </BusScreen>
    );
}
