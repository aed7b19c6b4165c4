import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAction } from '@/components/hooks/useAction';
import type { Field } from '@/components/hooks/useField';
import { useLoad } from '@/components/hooks/useLoad';
import SubmitButton from '@/components/ui/SubmitButton';
import TextField from '@/components/ui/TextField';
import { assertPasskey, passkeysAvailable } from '@/src/services/passkeysApi';
import { beginSession } from '@/src/state/account';

type Props = { email: Field; onSend: (address: string) => Promise<void> };

export default function EmailStep({ email, onSend }: Props): ReactElement {
    const { t } = useTranslation();
    const hasPasskeys = useLoad(passkeysAvailable).value;
    const passkey = useAction(async () => beginSession(await assertPasskey()));
    const send = useAction(async () => {
        const address = email.check();
        if (address) await onSend(address);
    });

    return (
        <>
            <TextField
                leftToRight
                label={t('signIn.email')}
                field={email}
                inputMode="email"
                autoComplete="email"
                autoCapitalize="none"
                autoCorrect={false}
                onSubmitEditing={() => send.run()}
            />
            <SubmitButton action={send} label={t('signIn.send')} />
            {hasPasskeys && <SubmitButton action={passkey} tone="plain" icon="key" label={t('signIn.passkey')} />}
        </>
    );
}
