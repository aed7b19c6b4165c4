import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useLasting } from '@/components/hooks/useLasting';
import RefusalBanner from '@/components/layout/RefusalBanner';
import Banner from '@/components/ui/Banner';
import Scroller from '@/components/ui/Scroller';
import { useBuses } from '@/src/state/buses';
import { SLOW_AFTER_MS } from '@/src/state/connection';
import { useEditQueue } from '@/src/state/editQueue';
import { syncNow } from '@/src/state/sync';
import { dismissToast, useToasts } from '@/src/state/toasts';
import { space } from '@/src/theme/metrics';

/** News for the user, at the foot of every screen, where it covers nothing and moves nothing under a thumb. */
export default function Tray(): ReactElement | null {
    const { t } = useTranslation();
    const { toasts } = useToasts();
    const { edits, stalled } = useEditQueue();
    const storageFull = useBuses((buses) => buses.storageFull);
    const refused = edits.filter((queued) => queued.stage === 'refused');
    const waiting = edits.filter((queued) => queued.stage === 'waiting').length;
    const slow = useLasting(waiting > 0, SLOW_AFTER_MS);
    const unsent = stalled || slow ? waiting : 0;
    // "Saved" beside a refusal or an unsent edit would mislead.
    const shown = toasts.filter((toast) => toast.key !== 'saved' || refused.length + waiting === 0);
    if (refused.length + unsent + shown.length === 0 && !storageFull) return null;

    return (
        <Scroller style={styles.tray} contentContainerStyle={styles.content}>
            {refused.map((queued) => (
                <RefusalBanner key={queued.edit.id} queued={queued} />
            ))}
            {unsent > 0 && (
                <Banner
                    tone="warning"
                    icon="upload-cloud"
                    text={t('sync.unsent', { count: unsent })}
                    action={{ label: t('sync.retryNow'), run: syncNow }}
                />
            )}
            {storageFull && <Banner tone="warning" text={t('sync.storageFull')} />}
            {shown.map((toast) => {
                const { key, text, tone, action, sticky } = toast;
                const dismiss = (): void => dismissToast(toast);
                const act = (): void => {
                    dismiss();
                    action?.run();
                };
                return (
                    <Banner
                        key={key}
                        text={text}
                        tone={tone}
                        action={action && { label: action.label, run: act }}
                        onDismiss={sticky ? dismiss : undefined}
                    />
                );
            })}
        </Scroller>
    );
}

const styles = StyleSheet.create({
    tray: { flexGrow: 0, maxHeight: '30%' },
    content: { gap: space.xs, paddingHorizontal: space.lg, paddingVertical: space.xs },
});
