import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import LookFields from '@/components/account/LookFields';
import NotificationSettings from '@/components/account/NotificationSettings';
import Passkeys from '@/components/account/Passkeys';
import SignOutButton from '@/components/account/SignOutButton';
import { useConfirmation } from '@/components/hooks/useConfirmation';
import { goBack } from '@/components/layout/navigation';
import Screen from '@/components/layout/Screen';
import AppText from '@/components/ui/AppText';
import Button from '@/components/ui/Button';
import Card from '@/components/ui/Card';
import ChevronRow from '@/components/ui/ChevronRow';
import RenameSheet from '@/components/ui/RenameSheet';
import Section from '@/components/ui/Section';
import SwitchRow from '@/components/ui/SwitchRow';
import { changeAccount, deleteAccount } from '@/src/state/account';
import { setPreferences } from '@/src/state/preferences';
import { useSession } from '@/src/state/session';
import { useTheme } from '@/src/theme/context';

export default function SettingsScreen(): ReactElement | null {
    const { t } = useTranslation();
    const { highContrast } = useTheme();
    const user = useSession((session) => session.user);
    const [renaming, setRenaming] = useState(false);
    const [confirm, confirmation] = useConfirmation();
    if (!user) return null;
    const displayName = user.displayName ?? '';

    const askToDelete = (): void =>
        confirm({
            title: t('settings.deleteTitle'),
            lines: [t('settings.deleteGoes'), t('settings.deleteStays')],
            confirmLabel: t('settings.delete'),
            onConfirm: deleteAccount,
        });

    return (
        <Screen title={t('settings.title')} onBack={() => goBack('/')}>
            <Card>
                <ChevronRow
                    icon="user"
                    label={t('profile.name')}
                    detail={displayName}
                    onPress={() => setRenaming(true)}
                />
                <LookFields onChange={changeAccount} />
                <SwitchRow
                    label={t('settings.highContrast')}
                    on={highContrast}
                    onChange={(on) => void setPreferences({ highContrast: on })}
                />
            </Card>
            <NotificationSettings switches={user.notifications} />
            <Passkeys />
            <Section title={t('settings.account')}>
                <AppText variant="small">{t('settings.signedInAs', { email: user.email })}</AppText>
                <ChevronRow icon="phone" label={t('contacts.view_mine')} onPress={() => router.push('/my-contacts')} />
                <SignOutButton />
                <Button tone="danger" icon="trash-2" label={t('settings.delete')} onPress={askToDelete} />
            </Section>
            {renaming && (
                <RenameSheet
                    title={t('profile.title')}
                    label={t('profile.name')}
                    kind="displayName"
                    initial={displayName}
                    onSave={(name) => changeAccount({ displayName: name })}
                    onClose={() => setRenaming(false)}
                />
            )}
            {confirmation}
        </Screen>
    );
}
