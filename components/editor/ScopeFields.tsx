import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { toggled, type EditDraft } from '@/components/editor/useEditDraft';
import Chip from '@/components/ui/Chip';
import Choice from '@/components/ui/Choice';
import Inline from '@/components/ui/Inline';
import RangeFields from '@/components/ui/RangeFields';
import Section from '@/components/ui/Section';
import SwitchRow from '@/components/ui/SwitchRow';
import { SCHOOL_WEEKDAYS } from '@/src/domain/schoolDays';
import type { IsoDate } from '@/src/domain/types';
import { useFormat } from '@/src/i18n/format';

type Props = { draft: EditDraft; today: IsoDate };

const SCOPE_TYPES = ['date', 'range', 'routine'] as const;

export default function ScopeFields({ draft, today }: Props): ReactElement {
    const { t } = useTranslation();
    const format = useFormat();
    const { scopeType, range, weekdays, routineEnds, status, choose } = draft;
    const startsRoutine = scopeType === 'routine' && status !== null;

    return (
        <Section title={t('editor.when')} level={3}>
            <Choice
                label={t('editor.when')}
                options={SCOPE_TYPES.map((value) => ({ value, label: t(`editor.scope_${value}`) }))}
                value={scopeType}
                onChange={(type) => choose({ scopeType: type })}
            />
            {startsRoutine && (
                <Inline role="group" aria-label={t('editor.weekdays')}>
                    {SCHOOL_WEEKDAYS.map((weekday) => (
                        <Chip
                            key={weekday}
                            role="checkbox"
                            share={0.2}
                            label={format.weekday(weekday)}
                            spokenLabel={format.weekday(weekday, 'long')}
                            selected={weekdays.includes(weekday)}
                            onPress={() => choose({ weekdays: toggled(weekdays, weekday).sort() })}
                        />
                    ))}
                </Inline>
            )}
            {scopeType !== 'date' && (
                <RangeFields
                    range={range}
                    today={today}
                    openEnded={scopeType === 'routine' && !(startsRoutine && routineEnds)}
                    onChange={(next) => choose({ range: next })}
                />
            )}
            {startsRoutine && (
                <SwitchRow label={t('editor.hasEnd')} on={routineEnds} onChange={(on) => choose({ routineEnds: on })} />
            )}
        </Section>
    );
}
