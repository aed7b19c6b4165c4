import { router } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAction } from '@/components/hooks/useAction';
import { goBack } from '@/components/layout/navigation';
import Screen from '@/components/layout/Screen';
import AppText from '@/components/ui/AppText';
import Card from '@/components/ui/Card';
import CodeInput from '@/components/ui/CodeInput';
import SubmitButton from '@/components/ui/SubmitButton';
import { checkInviteCode, INVITE_CODE_LENGTH } from '@/src/domain/codes';
import { joinBus } from '@/src/services/busesApi';
import { FailureError } from '@/src/services/failure';
import { enterBus } from '@/src/state/buses';
import { clearPendingInvite, usePendingInvite } from '@/src/state/pendingInvite';

export default function JoinBusScreen(): ReactElement {
    const { t } = useTranslation();
    const linked = usePendingInvite((invite) => invite.code);
    const [code, setCode] = useState('');

    // The link's code moves into the field, so that it leads here only once.
    if (linked && linked !== code) setCode(linked);
    useEffect(() => {
        if (linked) clearPendingInvite();
    }, [linked]);

    const join = useAction(async () => {
        const { value, problem } = checkInviteCode(code);
        if (problem) throw new FailureError(problem);
        enterBus(await joinBus(value));
        router.dismissTo('/board');
    });

    const type = (typed: string): void => {
        setCode(typed);
        join.clear();
    };

    return (
        <Screen title={t('buses.join')} onBack={() => goBack('/bus-list')}>
            <Card>
                <AppText>{t('join.about')}</AppText>
                <CodeInput
                    label={t('join.code')}
                    length={INVITE_CODE_LENGTH}
                    value={code}
                    autoComplete="off"
                    onChange={type}
                    onSubmitEditing={() => join.run()}
                />
                <SubmitButton action={join} label={t('join.submit')} />
            </Card>
        </Screen>
    );
}
