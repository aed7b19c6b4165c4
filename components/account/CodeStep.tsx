import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAction } from '@/components/hooks/useAction';
import AppText from '@/components/ui/AppText';
import Banner from '@/components/ui/Banner';
import Button from '@/components/ui/Button';
import CodeInput from '@/components/ui/CodeInput';
import FailureBanner from '@/components/ui/FailureBanner';
import SubmitButton from '@/components/ui/SubmitButton';
import { checkSignInCode, SIGN_IN_CODE_LENGTH } from '@/src/domain/codes';
import { verifyCode, type CodeDelivery } from '@/src/services/accountApi';
import { FailureError } from '@/src/services/failure';
import { beginSession } from '@/src/state/account';
import { usePreferences } from '@/src/state/preferences';

type Props = { address: string; delivery: CodeDelivery; onResend: () => Promise<void>; onBack: () => void };

export default function CodeStep({ address, delivery, onResend, onBack }: Props): ReactElement {
    const { t } = useTranslation();
    const locale = usePreferences((preferences) => preferences.locale);
    const [code, setCode] = useState('');
    const [resent, setResent] = useState(false);

    const verify = useAction(async (typed: string) => {
        const { value, problem } = checkSignInCode(typed);
        if (problem) throw new FailureError(problem);
        await beginSession(await verifyCode(address, value, locale));
    });

    const type = (typed: string): void => {
        setCode(typed);
        setResent(false);
        verify.clear();
        if (typed !== code && typed.length === SIGN_IN_CODE_LENGTH) verify.run(typed);
    };

    const resend = useAction(async () => {
        await onResend();
        type('');
        setResent(true);
    });

    return (
        <>
            <AppText>{t(`signIn.sent_${delivery}`, { email: address })}</AppText>
            <CodeInput
                label={t('signIn.code')}
                length={SIGN_IN_CODE_LENGTH}
                value={code}
                inputMode="numeric"
                autoComplete="one-time-code"
                onChange={type}
                onSubmitEditing={() => verify.run(code)}
            />
            <FailureBanner failure={verify.failure} onRetry={verify.retry} />
            {resent && <Banner text={t('signIn.resent')} />}
            <Button label={t('signIn.title')} busy={verify.busy} onPress={() => verify.run(code)} />
            <SubmitButton action={resend} tone="plain" label={t('signIn.resend')} />
            <Button tone="plain" label={t('signIn.otherAddress')} onPress={onBack} />
        </>
    );
}
