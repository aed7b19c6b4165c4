import { setStringAsync } from 'expo-clipboard';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '@/components/ui/Button';
import IconButton from '@/components/ui/IconButton';
import { announce } from '@/src/services/device/display';

type Props = { label: string; text: string; iconOnly?: boolean };

const SHOWN_MS = 2500;

export default function CopyButton({ label, text, iconOnly }: Props): ReactElement {
    const { t } = useTranslation();
    const [outcome, setOutcome] = useState<'copied' | 'notCopied' | null>(null);

    useEffect(() => {
        if (!outcome) return undefined;
        announce(t(`common.${outcome}`));
        const timer = setTimeout(() => setOutcome(null), SHOWN_MS);
        return () => clearTimeout(timer);
    }, [outcome, t]);

    const copy = async (): Promise<void> =>
        setOutcome((await setStringAsync(text).catch(() => false)) ? 'copied' : 'notCopied');
    const icon = outcome ? ({ copied: 'check', notCopied: 'x' } as const)[outcome] : 'copy';
    const face = { icon, label: outcome ? t(`common.${outcome}`) : label, onPress: copy } as const;
    return iconOnly ? <IconButton bare {...face} /> : <Button small tone="plain" {...face} />;
}
