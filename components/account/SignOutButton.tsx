import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAction } from '@/components/hooks/useAction';
import { useConfirmation } from '@/components/hooks/useConfirmation';
import SubmitButton from '@/components/ui/SubmitButton';
import { signOut } from '@/src/state/account';
import { useEditQueue } from '@/src/state/editQueue';

export default function SignOutButton(): ReactElement {
    const { t } = useTranslation();
    const unsent = useEditQueue(({ edits }) => edits.filter((queued) => queued.stage === 'waiting').length);
    const [confirm, confirmation] = useConfirmation();

    const leave = useAction(async () => {
        if (unsent === 0) return signOut();
        confirm({
            title: t('sync.unsent', { count: unsent }),
            lines: [t('settings.signOutUnsent')],
            confirmLabel: t('settings.signOutAnyway'),
            onConfirm: signOut,
        });
    });

    return (
        <>
            <SubmitButton action={leave} tone="plain" icon="log-out" label={t('settings.signOut')} />
            {confirmation}
        </>
    );
}
