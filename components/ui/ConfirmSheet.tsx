import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAction } from '@/components/hooks/useAction';
import AppText from '@/components/ui/AppText';
import Button from '@/components/ui/Button';
import Sheet from '@/components/ui/Sheet';
import SubmitButton from '@/components/ui/SubmitButton';

export type Confirmation = {
    title: string;
    /** What will go and what will stay. */
    lines: (string | false)[];
    confirmLabel: string;
    onConfirm: () => Promise<unknown>;
    cancelLabel?: string;
    harmless?: boolean;
};

type Props = Confirmation & { onClose: () => void };

export default function ConfirmSheet({
    title,
    lines,
    confirmLabel,
    cancelLabel,
    onConfirm,
    harmless,
    onClose,
}: Props): ReactElement {
    const { t } = useTranslation();
    const confirm = useAction(() => onConfirm().then(onClose));
    return (
        <Sheet
            title={title}
            onClose={onClose}
            footer={
                <>
                    <SubmitButton action={confirm} tone={harmless ? 'main' : 'danger'} label={confirmLabel} />
                    <Button tone="plain" label={cancelLabel ?? t('common.cancel')} onPress={onClose} />
                </>
            }
        >
            {lines.map((line) => line && <AppText key={line}>{line}</AppText>)}
        </Sheet>
    );
}
