import { useTranslation } from 'react-i18next';

import type { Snapshot } from '@/src/domain/types';
import { useFormat } from '@/src/i18n/format';
import { useNames } from '@/src/i18n/names';
import type { Voice } from '@/src/i18n/sentences';

/** All that it takes to word something about a bus. */
export function useVoice(snapshot: Snapshot): Voice {
    const { t } = useTranslation();
    const format = useFormat();
    const names = useNames(snapshot);
    return { t, format, names };
}
