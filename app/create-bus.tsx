import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import BusForm from '@/components/bus/BusForm';
import { useCreateOnce } from '@/components/hooks/useCreateOnce';
import { goBack } from '@/components/layout/navigation';
import Screen from '@/components/layout/Screen';
import AppText from '@/components/ui/AppText';
import { createBus, type BusDetails } from '@/src/services/busesApi';
import { deviceTimeZone } from '@/src/services/device/region';
import { enterBus } from '@/src/state/buses';

export default function CreateBusScreen(): ReactElement {
    const { t } = useTranslation();
    const createOnce = useCreateOnce();
    const create = async (details: BusDetails): Promise<void> => {
        enterBus(await createOnce(details, createBus));
        router.replace('/my-children');
    };
    return (
        <Screen title={t('buses.create')} onBack={() => goBack('/bus-list')}>
            <AppText>{t('busForm.about')}</AppText>
            <BusForm
                initial={{ name: '', schoolName: '', timeZone: deviceTimeZone() }}
                submitLabel={t('busForm.create')}
                onSubmit={create}
            />
        </Screen>
    );
}
