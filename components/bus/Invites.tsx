import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAction } from '@/components/hooks/useAction';
import { useConfirmation } from '@/components/hooks/useConfirmation';
import { useLoad } from '@/components/hooks/useLoad';
import AppText from '@/components/ui/AppText';
import Button from '@/components/ui/Button';
import Card from '@/components/ui/Card';
import CopyButton from '@/components/ui/CopyButton';
import Inline from '@/components/ui/Inline';
import ItemRow from '@/components/ui/ItemRow';
import Loading from '@/components/ui/Loading';
import Section from '@/components/ui/Section';
import SubmitButton from '@/components/ui/SubmitButton';
import { leftToRight } from '@/src/i18n/bidi';
import { useFormat } from '@/src/i18n/format';
import { createInvite, fetchInvites, revokeInvite } from '@/src/services/busesApi';
import { announce } from '@/src/services/device/display';
import { newInviteCode } from '@/src/services/device/random';
import type { OpenBus } from '@/src/state/useBus';
import { useClock, useToday } from '@/src/state/walk';
import { useTheme } from '@/src/theme/context';

type Props = { bus: OpenBus };

export default function Invites({ bus: { id: busId, snapshot } }: Props): ReactElement {
    const { t } = useTranslation();
    const format = useFormat();
    const { rightToLeft } = useTheme();
    const { timeZone } = snapshot.bus;
    const today = useToday(timeZone);
    const now = useClock((clock) => clock.now);
    const [fresh, setFresh] = useState<{ id: string; code: string; link: string } | null>(null);
    const [confirm, confirmation] = useConfirmation();
    const invites = useLoad(
        useCallback(() => fetchInvites(busId), [busId]),
        snapshot.revision,
    );
    const live = invites.value?.filter(({ revokedAt, expiresAt }) => !revokedAt && Date.parse(expiresAt) > now);
    const freshRevoked = invites.value?.some(({ id, revokedAt }) => id === fresh?.id && revokedAt);

    const create = useAction(async () => {
        const code = newInviteCode();
        const { id, joinUrl } = await createInvite(busId, code);
        // In the fragment, the code reaches no server's log.
        setFresh({ id, code: `${code.slice(0, 4)}-${code.slice(4)}`, link: `${joinUrl}#${code}` });
        announce(code);
        invites.reload();
    });

    const askToRevoke = (inviteId: string): void =>
        confirm({
            title: t('invites.revokeTitle'),
            lines: [t('invites.revokeText')],
            confirmLabel: t('invites.revoke'),
            onConfirm: async () => {
                await revokeInvite(busId, inviteId);
                if (fresh?.id === inviteId) setFresh(null);
                invites.reload();
            },
        });

    return (
        <Section title={t('invites.title')}>
            <Card>
                {fresh && !freshRevoked ? (
                    <>
                        <AppText variant="display" centered selectable aria-live="polite" maxScale={1.3}>
                            {leftToRight(fresh.code, rightToLeft)}
                        </AppText>
                        <AppText variant="small">{t('invites.shownOnce')}</AppText>
                        <Inline>
                            <CopyButton label={t('invites.copyCode')} text={fresh.code} />
                            <CopyButton label={t('invites.copyLink')} text={fresh.link} />
                        </Inline>
                    </>
                ) : (
                    <AppText variant="small">{t('invites.about')}</AppText>
                )}
                <SubmitButton
                    action={create}
                    icon="user-plus"
                    tone={fresh ? 'plain' : 'main'}
                    label={t('invites.create')}
                />
            </Card>
            {(!live || invites.failure) && <Loading failure={invites.failure} onRetry={invites.reload} />}
            {live?.map(({ id, expiresAt, uses }) => (
                <ItemRow
                    key={id}
                    label={t('invites.expires', { time: format.moment(expiresAt, timeZone, today) })}
                    detail={t('invites.uses', { count: uses })}
                >
                    <Button small tone="danger" label={t('invites.revoke')} onPress={() => askToRevoke(id)} />
                </ItemRow>
            ))}
            {confirmation}
        </Section>
    );
}
