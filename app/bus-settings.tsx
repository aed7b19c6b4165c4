import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import BusForm from '@/components/bus/BusForm';
import Invites from '@/components/bus/Invites';
import LeaveBus from '@/components/bus/LeaveBus';
import Members from '@/components/bus/Members';
import BusScreen from '@/components/layout/BusScreen';
import Section from '@/components/ui/Section';
import { patchBus, type BusDetails } from '@/src/services/busesApi';
import { writeToBus } from '@/src/state/buses';
import { showToast } from '@/src/state/toasts';

export default function BusSettingsScreen(): ReactElement {
    const { t } = useTranslation();
    const save = async (busId: string, details: BusDetails): Promise<void> => {
        await writeToBus(busId, () => patchBus(busId, details));
        showToast({ key: 'details', text: t('common.saved') });
    };

    return (
        <BusScreen title={t('busSettings.title')}>
            {(bus) => (
                <>
                    {bus.isOrganizer && <Invites bus={bus} />}
                    <Members bus={bus} />
                    {bus.isOrganizer && (
                        <Section title={t('busSettings.details')}>
                            <BusForm
                                // Starts afresh when another organizer changes the bus, or saving would undo that.
                                key={JSON.stringify(bus.snapshot.bus)}
                                initial={bus.snapshot.bus}
                                submitLabel={t('common.save')}
                                onSubmit={(details) => save(bus.id, details)}
                            />
                        </Section>
                    )}
                    <LeaveBus bus={bus} />
                </>
            )}
        </BusScreen>
    );
}
