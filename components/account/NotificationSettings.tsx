import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAction } from '@/components/hooks/useAction';
import { useLoad } from '@/components/hooks/useLoad';
import AppText from '@/components/ui/AppText';
import Card from '@/components/ui/Card';
import FailureBanner from '@/components/ui/FailureBanner';
import Section from '@/components/ui/Section';
import SubmitButton from '@/components/ui/SubmitButton';
import SwitchRow from '@/components/ui/SwitchRow';
import type { NotificationSwitches } from '@/src/domain/types';
import { fetchCodeDelivery } from '@/src/services/accountApi';
import { alertPermission, askForAlerts } from '@/src/services/device/localAlerts';
import { changeAccount } from '@/src/state/account';

type Props = { switches: NotificationSwitches };

const KINDS = ['messages', 'changes', 'oneRider'] as const;

function KindSwitch({ kind, on }: { kind: (typeof KINDS)[number]; on: boolean }): ReactElement {
    const { t } = useTranslation();
    const change = useAction((next: boolean) => changeAccount({ notifications: { [kind]: next } }));
    return (
        <>
            <SwitchRow label={t(`settings.notify_${kind}`)} on={on} busy={change.busy} onChange={change.run} />
            <FailureBanner failure={change.failure} onRetry={change.retry} />
        </>
    );
}

export default function NotificationSettings({ switches }: Props): ReactElement {
    const { t } = useTranslation();
    const permission = useLoad(alertPermission);
    const sendsMail = useLoad(fetchCodeDelivery).value === 'mail';
    const allow = useAction(() => askForAlerts().then(permission.reload));

    return (
        <Section title={t('settings.notifications')}>
            <Card>
                {KINDS.map((kind) => (
                    <KindSwitch key={kind} kind={kind} on={switches[kind]} />
                ))}
                <AppText variant="small">{t('settings.alertsLimit')}</AppText>
                {sendsMail && <AppText variant="small">{t('settings.alertsMail')}</AppText>}
                {permission.value === 'undetermined' && (
                    <SubmitButton action={allow} tone="plain" icon="bell" label={t('settings.allowAlerts')} />
                )}
            </Card>
        </Section>
    );
}
