import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAction } from '@/components/hooks/useAction';
import ChevronRow from '@/components/ui/ChevronRow';
import Choice from '@/components/ui/Choice';
import FailureBanner from '@/components/ui/FailureBanner';
import Labelled from '@/components/ui/Labelled';
import Sheet from '@/components/ui/Sheet';
import { LANGUAGE_NAMES, LOCALES, type Locale } from '@/src/domain/locales';
import { APPEARANCES, type Appearance } from '@/src/domain/types';
import { usePreferences } from '@/src/state/preferences';

export type LookChange = { locale: Locale } | { appearance: Appearance };

type Props = { onChange: (change: LookChange) => Promise<void>; languageOnly?: boolean };

export default function LookFields({ onChange, languageOnly }: Props): ReactElement {
    const { t } = useTranslation();
    const { locale, appearance } = usePreferences();
    const [picking, setPicking] = useState(false);
    const change = useAction(onChange);

    const pick = (picked: Locale): void => {
        setPicking(false);
        change.run({ locale: picked });
    };

    return (
        <>
            <ChevronRow
                icon="globe"
                label={t('settings.language')}
                detail={LANGUAGE_NAMES[locale]}
                onPress={() => setPicking(true)}
            />
            {!languageOnly && (
                <Labelled label={t('settings.appearance')}>
                    <Choice
                        label={t('settings.appearance')}
                        options={APPEARANCES.map((value) => ({ value, label: t(`settings.appearance_${value}`) }))}
                        value={appearance}
                        onChange={(picked) => change.run({ appearance: picked })}
                    />
                </Labelled>
            )}
            <FailureBanner failure={change.failure} onRetry={change.retry} />
            {picking && (
                <Sheet title={t('settings.language')} onClose={() => setPicking(false)}>
                    <Choice
                        loose
                        label={t('settings.language')}
                        options={LOCALES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }))}
                        value={locale}
                        onChange={pick}
                    />
                </Sheet>
            )}
        </>
    );
}
