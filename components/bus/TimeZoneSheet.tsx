import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { lazyModule } from '@/components/hooks/lazyModule';
import Loading from '@/components/ui/Loading';
import SearchPicker from '@/components/ui/SearchPicker';
import Sheet from '@/components/ui/Sheet';
import { zoneLabel } from '@/src/i18n/format';

type Props = { value: string; onChange: (timeZone: string) => void; onClose: () => void };

const useTimeZones = lazyModule(() => import('@/src/domain/timeZones'));

export default function TimeZoneSheet({ value, onChange, onClose }: Props): ReactElement {
    const { t } = useTranslation();
    const zones = useTimeZones();
    return (
        <Sheet title={t('busForm.timeZone')} onClose={onClose}>
            {zones.value ? (
                <SearchPicker
                    searchLabel={t('busForm.searchZone')}
                    options={[...new Set([value, ...zones.value.TIME_ZONES])].map((zone) => ({
                        value: zone,
                        // Lets a long name break after its region.
                        label: zoneLabel(zone).replace('/', '/\u200b'),
                    }))}
                    value={value}
                    onPick={(zone) => {
                        onChange(zone);
                        onClose();
                    }}
                />
            ) : (
                <Loading failure={zones.failure} onRetry={zones.reload} />
            )}
        </Sheet>
    );
}
