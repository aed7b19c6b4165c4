import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, type ReactElement } from 'react';

import CountTiles from '@/components/board/CountTiles';
import EmergencyNotice from '@/components/contacts/EmergencyNotice';
import Banner from '@/components/ui/Banner';
import { countStatuses, loneRider, type PlanLookup } from '@/src/domain/effectiveStatus';
import { holidayOn, type Walk } from '@/src/domain/schoolDays';
import type { IsoDate, Snapshot } from '@/src/domain/types';
import type { Voice } from '@/src/i18n/sentences';
import { feelWarning } from '@/src/services/device/haptics';
import { warningKey } from '@/src/state/notifications';
import { dismissSoon, useToasts } from '@/src/state/toasts';

type Props = { snapshot: Snapshot; walk: Walk; today: IsoDate; planOf: PlanLookup | null; voice: Voice };

/** The counts, and the banner that the walk calls for. */
export default function WalkSummary({
    snapshot,
    walk,
    today,
    planOf,
    voice: { t, format, names },
}: Props): ReactElement {
    const riderId = planOf && loneRider(snapshot.children, planOf)?.id;
    useEffect(() => {
        if (riderId) feelWarning();
    }, [riderId]);

    // The alert about this very walk has done its work once the Board shows it.
    const alert = useToasts(({ toasts }) =>
        toasts.find(({ key }) => key === warningKey({ busId: snapshot.bus.id, ...walk })),
    );
    useFocusEffect(useCallback(() => alert && dismissSoon(alert), [alert]));

    if (!planOf) {
        const holiday = holidayOn(snapshot.holidays, walk.date);
        return (
            <Banner
                icon="sun"
                text={holiday ? t('board.holiday', { label: holiday.label }) : t('board.weekend')}
                detail={t('board.noPlans')}
            />
        );
    }

    const counts = countStatuses(snapshot.children, planOf);
    return (
        <>
            <CountTiles counts={counts} />
            {riderId && (
                <Banner
                    tone="warning"
                    text={t(`board.${walk.date === today ? 'oneRiderToday' : 'oneRider'}_${walk.leg}`, {
                        name: names.child(riderId),
                        date: format.date(walk.date),
                    })}
                >
                    <EmergencyNotice form="line" tone="warning" />
                </Banner>
            )}
            {counts.riding === 0 && snapshot.children.length > 0 && (
                <Banner
                    text={t('board.noWalk')}
                    detail={counts.unsure > 0 ? t('board.stillUnsure', { count: counts.unsure }) : undefined}
                />
            )}
        </>
    );
}
