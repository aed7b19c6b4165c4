import { router, useFocusEffect } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import BusCard from '@/components/bus/BusCard';
import Screen from '@/components/layout/Screen';
import Button from '@/components/ui/Button';
import EmptyState from '@/components/ui/EmptyState';
import Loading from '@/components/ui/Loading';
import { sortByName } from '@/src/domain/board';
import { useFormat } from '@/src/i18n/format';
import { selectBus, useBuses } from '@/src/state/buses';
import { syncNow } from '@/src/state/sync';

export default function BusListScreen(): ReactElement {
    const { t } = useTranslation();
    const format = useFormat();
    const list = useBuses((buses) => buses.list);
    const failure = useBuses((buses) => buses.listFailure);
    useFocusEffect(syncNow);

    const open = (busId: string): void => {
        selectBus(busId);
        router.push('/board');
    };

    const buttons = (
        <>
            <Button
                icon="plus"
                tone={list?.length ? 'plain' : 'main'}
                label={t('buses.create')}
                onPress={() => router.push('/create-bus')}
            />
            <Button icon="key" tone="plain" label={t('buses.join')} onPress={() => router.push('/join-bus')} />
        </>
    );

    return (
        <Screen
            eyebrow={t('app.name')}
            title={t('buses.title')}
            action={{ icon: 'settings', label: t('settings.title'), run: () => router.push('/settings') }}
        >
            {!list && <Loading failure={failure} onRetry={syncNow} />}
            {sortByName(list ?? [], format.compare).map((bus) => (
                <BusCard key={bus.id} bus={bus} onPress={() => open(bus.id)} />
            ))}
            {list?.length === 0 ? (
                <EmptyState icon="users" title={t('buses.emptyTitle')} text={t('buses.emptyText')}>
                    {buttons}
                </EmptyState>
            ) : (
                list && buttons
            )}
        </Screen>
    );
}
