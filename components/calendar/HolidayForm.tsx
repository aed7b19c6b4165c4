import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAction } from '@/components/hooks/useAction';
import { useCreateOnce } from '@/components/hooks/useCreateOnce';
import { useTextField } from '@/components/hooks/useField';
import AppText from '@/components/ui/AppText';
import FailureBanner from '@/components/ui/FailureBanner';
import RangeFields from '@/components/ui/RangeFields';
import Sheet from '@/components/ui/Sheet';
import SubmitButton from '@/components/ui/SubmitButton';
import TextField from '@/components/ui/TextField';
import { rangeProblem } from '@/src/domain/scopes';
import type { DateRange, IsoDate } from '@/src/domain/types';
import { addHoliday } from '@/src/services/plansApi';
import { writeToBus } from '@/src/state/buses';

type Props = { busId: string; today: IsoDate; firstDay: IsoDate; onClose: () => void };

export default function HolidayForm({ busId, today, firstDay, onClose }: Props): ReactElement {
    const { t } = useTranslation();
    const label = useTextField('holidayLabel');
    const [range, setRange] = useState<DateRange>({ startDate: firstDay, endDate: firstDay });
    const createOnce = useCreateOnce();
    const problem = rangeProblem(range, today);

    const save = useAction(async () => {
        const text = label.check();
        if (!text || problem) return;
        await writeToBus(busId, () => createOnce({ ...range, label: text }, (holiday) => addHoliday(busId, holiday)));
        onClose();
    });

    return (
        <Sheet
            title={t('holidays.add')}
            dirty={label.changed}
            onClose={onClose}
            footer={<SubmitButton action={save} label={t('common.save')} />}
        >
            <TextField label={t('holidays.label')} field={label} />
            <RangeFields range={range} today={today} onChange={setRange} />
            <FailureBanner failure={problem} />
            <AppText variant="small">{t('holidays.addText')}</AppText>
        </Sheet>
    );
}
