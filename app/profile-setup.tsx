import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import LookFields from '@/components/account/LookFields';
import SignOutButton from '@/components/account/SignOutButton';
import EmergencyNotice from '@/components/contacts/EmergencyNotice';
import { useAction } from '@/components/hooks/useAction';
import { useTextField } from '@/components/hooks/useField';
import Screen from '@/components/layout/Screen';
import AppText from '@/components/ui/AppText';
import Card from '@/components/ui/Card';
import SubmitButton from '@/components/ui/SubmitButton';
import TextField from '@/components/ui/TextField';
import { changeAccount } from '@/src/state/account';
import { setPreferences, usePreferences } from '@/src/state/preferences';

export default function ProfileSetupScreen(): ReactElement {
    const { t } = useTranslation();
    const { locale, appearance } = usePreferences();
    const name = useTextField('displayName');
    const save = useAction(async () => {
        const displayName = name.check();
        if (displayName) await changeAccount({ displayName, locale, appearance });
    });

    return (
        <Screen eyebrow={t('app.name')} title={t('profile.title')}>
            <EmergencyNotice />
            <Card>
                <TextField
                    label={t('profile.name')}
                    field={name}
                    autoComplete="name"
                    autoCapitalize="words"
                    onSubmitEditing={() => save.run()}
                />
                <AppText variant="small">{t('profile.nameWhy')}</AppText>
                <LookFields onChange={setPreferences} />
                <SubmitButton action={save} label={t('common.save')} />
            </Card>
            <SignOutButton />
        </Screen>
    );
}
