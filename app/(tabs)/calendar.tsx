import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { lazyModule } from '@/components/hooks/lazyModule';
import BusScreen from '@/components/layout/BusScreen';
import Loading from '@/components/ui/Loading';

const useMonthView = lazyModule(() => import('@/components/calendar/MonthView'));

export default function CalendarScreen(): ReactElement {
    const { t } = useTranslation();
    const { value: month, failure, reload } = useMonthView();
    return (
        <BusScreen tab width="list" title={t('tabs.calendar')}>
            {(bus) => (month ? <month.default bus={bus} /> : <Loading failure={failure} onRetry={reload} />)}
        </BusScreen>
    );
}
