import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import DateField from '@/components/ui/DateField';
import Inline from '@/components/ui/Inline';
import type { DateRange, IsoDate } from '@/src/domain/types';

type Props = { range: DateRange; today: IsoDate; onChange: (range: DateRange) => void; openEnded?: boolean };

export default function RangeFields({
    range: { startDate, endDate },
    today,
    onChange,
    openEnded,
}: Props): ReactElement {
    const { t } = useTranslation();
    return (
        <Inline>
            <DateField
                label={t('common.firstDay')}
                value={startDate}
                today={today}
                onChange={(date) => onChange({ startDate: date, endDate: endDate < date ? date : endDate })}
            />
            {!openEnded && (
                <DateField
                    label={t('common.lastDay')}
                    value={endDate}
                    today={today}
                    onChange={(date) => onChange({ startDate, endDate: date })}
                />
            )}
        </Inline>
    );
}
