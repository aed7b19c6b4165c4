import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import TimeZoneSheet from '@/components/bus/TimeZoneSheet';
import { useAction } from '@/components/hooks/useAction';
import { useTextField } from '@/components/hooks/useField';
import Card from '@/components/ui/Card';
import ChevronRow from '@/components/ui/ChevronRow';
import SubmitButton from '@/components/ui/SubmitButton';
import TextField from '@/components/ui/TextField';
import { zoneLabel } from '@/src/i18n/format';
import type { BusDetails } from '@/src/services/busesApi';

type Props = { initial: BusDetails; submitLabel: string; onSubmit: (details: BusDetails) => Promise<void> };

export default function BusForm({ initial, submitLabel, onSubmit }: Props): ReactElement {
    const { t } = useTranslation();
    const name = useTextField('busName', initial.name);
    const school = useTextField('schoolName', initial.schoolName);
    const [timeZone, setTimeZone] = useState(initial.timeZone);
    const [pickingZone, setPickingZone] = useState(false);

    const submit = useAction(async () => {
        const [busName, schoolName] = [name.check(), school.check()];
        if (busName && schoolName) await onSubmit({ name: busName, schoolName, timeZone });
    });

    return (
        <Card>
            <TextField label={t('busForm.name')} field={name} autoCapitalize="words" />
            <TextField
                label={t('busForm.school')}
                field={school}
                autoCapitalize="words"
                onSubmitEditing={() => submit.run()}
            />
            <ChevronRow
                icon="clock"
                label={t('busForm.timeZone')}
                detail={zoneLabel(timeZone)}
                onPress={() => setPickingZone(true)}
            />
            <SubmitButton action={submit} label={submitLabel} />
            {pickingZone && (
                <TimeZoneSheet value={timeZone} onChange={setTimeZone} onClose={() => setPickingZone(false)} />
            )}
        </Card>
    );
}
