import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAction } from '@/components/hooks/useAction';
import { useConfirmation } from '@/components/hooks/useConfirmation';
import { useLoad } from '@/components/hooks/useLoad';
import AppText from '@/components/ui/AppText';
import Button from '@/components/ui/Button';
import ItemRow from '@/components/ui/ItemRow';
import Loading from '@/components/ui/Loading';
import Section from '@/components/ui/Section';
import SubmitButton from '@/components/ui/SubmitButton';
import { useFormat } from '@/src/i18n/format';
import { deviceTimeZone } from '@/src/services/device/region';
import { deletePasskey, fetchPasskeys, passkeysAvailable, registerPasskey } from '@/src/services/passkeysApi';
import { useToday } from '@/src/state/walk';

export default function Passkeys(): ReactElement | null {
    const { t } = useTranslation();
    const format = useFormat();
    const zone = deviceTimeZone();
    const today = useToday(zone);
    const available = useLoad(passkeysAvailable).value;
    const { value: passkeys, failure, reload } = useLoad(fetchPasskeys);
    const [confirm, confirmation] = useConfirmation();
    const add = useAction(() => registerPasskey().then(reload));
    // One made on another device can be removed from here too.
    if (!available && !passkeys?.length) return null;

    const askToRemove = (passkeyId: string): void =>
        confirm({
            title: t('passkeys.removeTitle'),
            lines: [t('passkeys.removeText')],
            confirmLabel: t('common.remove'),
            onConfirm: () => deletePasskey(passkeyId).then(reload),
        });

    return (
        <Section title={t('passkeys.title')}>
            {(!passkeys || failure) && <Loading failure={failure} onRetry={reload} />}
            {passkeys?.length === 0 && <AppText variant="small">{t('passkeys.about')}</AppText>}
            {passkeys?.map(({ id, createdAt, lastUsedAt }) => (
                <ItemRow
                    key={id}
                    label={t('passkeys.added', { time: format.moment(createdAt, zone, today) })}
                    detail={
                        lastUsedAt ? t('passkeys.used', { time: format.moment(lastUsedAt, zone, today) }) : undefined
                    }
                >
                    <Button small tone="danger" label={t('common.remove')} onPress={() => askToRemove(id)} />
                </ItemRow>
            ))}
            {available && <SubmitButton action={add} tone="plain" icon="key" label={t('passkeys.add')} />}
            {confirmation}
        </Section>
    );
}
