import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import HolidayForm from '@/components/calendar/HolidayForm';
import { useConfirmation } from '@/components/hooks/useConfirmation';
import AppText from '@/components/ui/AppText';
import Button from '@/components/ui/Button';
import IconButton from '@/components/ui/IconButton';
import ItemRow from '@/components/ui/ItemRow';
import Section from '@/components/ui/Section';
import { covers } from '@/src/domain/dates';
import type { DateRange, Holiday, IsoDate } from '@/src/domain/types';
import { useFormat } from '@/src/i18n/format';
import { describeRange } from '@/src/i18n/sentences';
import { deleteHoliday } from '@/src/services/plansApi';
import { writeToBus } from '@/src/state/buses';
import type { OpenBus } from '@/src/state/useBus';

type Props = { bus: OpenBus; today: IsoDate; month: DateRange; suggested: IsoDate | null; onFormClosed: () => void };

export default function Holidays({ bus, today, month, suggested, onFormClosed }: Props): ReactElement {
    const { t } = useTranslation();
    const format = useFormat();
    const [adding, setAdding] = useState(false);
    const [confirm, confirmation] = useConfirmation();
    const holidays = bus.snapshot.holidays
        .filter(({ startDate, endDate }) => startDate <= month.endDate && endDate >= month.startDate)
        .sort((one, other) => one.startDate.localeCompare(other.startDate));

    const askToDelete = (holiday: Holiday): void =>
        confirm({
            title: t('holidays.deleteTitle', { label: holiday.label }),
            lines: [describeRange(holiday, t, format), t('holidays.deleteText')],
            confirmLabel: t('common.delete'),
            onConfirm: () => writeToBus(bus.id, () => deleteHoliday(bus.id, holiday.id)),
        });

    return (
        <Section title={t('holidays.title')}>
            {holidays.length === 0 && <AppText>{t('holidays.none')}</AppText>}
            {holidays.map((holiday) => (
                <ItemRow key={holiday.id} label={holiday.label} detail={describeRange(holiday, t, format)}>
                    {bus.isOrganizer && (
                        <IconButton
                            icon="trash-2"
                            label={t('holidays.deleteName', { label: holiday.label })}
                            onPress={() => askToDelete(holiday)}
                        />
                    )}
                </ItemRow>
            ))}
            {bus.isOrganizer && (
                <Button tone="plain" icon="plus" label={t('holidays.add')} onPress={() => setAdding(true)} />
            )}
            {adding && (
                <HolidayForm
                    busId={bus.id}
                    today={today}
                    firstDay={suggested ?? (covers(month, today) ? today : month.startDate)}
                    onClose={() => {
                        setAdding(false);
                        onFormClosed();
                    }}
                />
            )}
            {confirmation}
        </Section>
    );
}
