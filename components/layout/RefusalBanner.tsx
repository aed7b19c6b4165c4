import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import Banner from '@/components/ui/Banner';
import { useFormat } from '@/src/i18n/format';
import { namesIn } from '@/src/i18n/names';
import { describeScope } from '@/src/i18n/sentences';
import { useBuses } from '@/src/state/buses';
import { dismissRefusal, type QueuedEdit } from '@/src/state/editQueue';

type Props = { queued: Extract<QueuedEdit, { stage: 'refused' }> };

export default function RefusalBanner({ queued }: Props): ReactElement {
    const { t } = useTranslation();
    const format = useFormat();
    const members = useBuses(({ copies }) => copies[queued.busId]?.snapshot.members);
    const { edit, childNames, failure, partly } = queued;
    const kept = failure.kept ?? [];
    const names = namesIn(members ?? [], [], t);

    const reason =
        kept.length > 0
            ? t('sync.keptBy', {
                  names: format.list([...new Set(kept.map((mark) => mark.updatedBy))].map(names.member)),
                  dates: format.list([...new Set(kept.map((mark) => mark.date))].sort().map(format.date)),
              })
            : t(`errors.${failure.code}`, { max: failure.max });

    return (
        <Banner
            tone="danger"
            text={t(partly ? 'sync.partlyRefused' : 'sync.refused', {
                names: format.list(childNames),
                dates: describeScope(edit.scope, t, format),
            })}
            detail={reason}
            onDismiss={() => void dismissRefusal(queued)}
        />
    );
}
