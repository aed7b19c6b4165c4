import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';

import CodeStep from '@/components/account/CodeStep';
import EmailStep from '@/components/account/EmailStep';
import LookFields from '@/components/account/LookFields';
import { useField } from '@/components/hooks/useField';
import { useLoad } from '@/components/hooks/useLoad';
import Screen from '@/components/layout/Screen';
import AppText from '@/components/ui/AppText';
import Banner from '@/components/ui/Banner';
import Card from '@/components/ui/Card';
import { checkEmail } from '@/src/domain/codes';
import { fetchCodeDelivery, requestCode, type CodeDelivery } from '@/src/services/accountApi';
import { usePendingInvite } from '@/src/state/pendingInvite';
import { setPreferences, usePreferences } from '@/src/state/preferences';
import { useSession } from '@/src/state/session';
import { radius } from '@/src/theme/metrics';

export default function SignInScreen(): ReactElement {
    const { t } = useTranslation();
    const locale = usePreferences((preferences) => preferences.locale);
    const endedByServer = useSession((session) => session.endedByServer);
    const invited = usePendingInvite((invite) => invite.code !== null);
    const printsCodes = useLoad(fetchCodeDelivery).value === 'console';
    const email = useField('', checkEmail);
    const [sent, setSent] = useState<{ address: string; delivery: CodeDelivery } | null>(null);
    const send = async (address: string): Promise<void> =>
        setSent({ address, delivery: await requestCode(address, locale) });

    return (
        <Screen eyebrow={t('app.name')} title={t('signIn.title')}>
            <Image aria-hidden source={require('@/assets/logo.png')} style={styles.logo} />
            <AppText variant="label" centered>
                {t('app.tagline')}
            </AppText>
            {endedByServer && <Banner text={t('errors.signed_out')} />}
            {invited && <Banner icon="user-plus" text={t('signIn.invited')} />}
            <Card>
                {sent ? (
                    <CodeStep {...sent} onResend={() => send(sent.address)} onBack={() => setSent(null)} />
                ) : (
                    <EmailStep email={email} onSend={send} />
                )}
                {printsCodes && !sent && <AppText variant="small">{t('signIn.noMail')}</AppText>}
            </Card>
            <LookFields languageOnly onChange={setPreferences} />
        </Screen>
    );
}

const styles = StyleSheet.create({
    logo: { alignSelf: 'center', width: 88, height: 88, borderRadius: radius.panel },
});
