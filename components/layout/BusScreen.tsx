import { Redirect, router } from 'expo-router';
import { Fragment, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import BusMenu from '@/components/layout/BusMenu';
import { goBack } from '@/components/layout/navigation';
import Screen, { type ScreenProps } from '@/components/layout/Screen';
import Loading from '@/components/ui/Loading';
import { useBuses } from '@/src/state/buses';
import { syncNow } from '@/src/state/sync';
import { useBus, type OpenBus } from '@/src/state/useBus';
import { useLayout } from '@/src/theme/useLayout';

type Props = Pick<ScreenProps, 'title' | 'width' | 'pinned' | 'footer' | 'ownScroll' | 'quiet'> & {
    /** One of the four tabs, as opposed to a screen opened from their menu. */
    tab?: boolean;
    children: (bus: OpenBus) => ReactNode;
};

/** A screen about the current bus. It shows its children once there is a copy of that bus. */
export default function BusScreen({ tab, ownScroll, children, ...screen }: Props): ReactElement {
    const { t } = useTranslation();
    const { wide } = useLayout();
    const bus = useBus();
    const currentId = useBuses((buses) => buses.currentId);
    const failure = useBuses((buses) => buses.copyFailure);
    const [menuOpen, setMenuOpen] = useState(false);
    if (!currentId) return <Redirect href="/bus-list" />;

    return (
        <Screen
            {...screen}
            inBus
            eyebrow={bus?.snapshot.bus.name}
            ownScroll={ownScroll && bus !== null}
            aboveTabs={tab && !wide}
            onBack={() => (tab ? router.dismissTo('/bus-list') : goBack('/board'))}
            action={tab ? { icon: 'menu', label: t('menu.title'), run: () => setMenuOpen(true) } : undefined}
        >
            {bus ? <Fragment key={bus.id}>{children(bus)}</Fragment> : <Loading failure={failure} onRetry={syncNow} />}
            {menuOpen && <BusMenu onClose={() => setMenuOpen(false)} />}
        </Screen>
    );
}
