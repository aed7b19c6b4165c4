import { router, type Href } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import ChevronRow from '@/components/ui/ChevronRow';
import Sheet from '@/components/ui/Sheet';

type Props = { onClose: () => void };

export default function BusMenu({ onClose }: Props): ReactElement {
    const { t } = useTranslation();
    const open = (href: Href): void => {
        onClose();
        router.push(href);
    };
    return (
        <Sheet title={t('menu.title')} onClose={onClose}>
            <ChevronRow
                icon="smile"
                label={t('children.title')}
                detail={t('menu.children')}
                onPress={() => open('/my-children')}
            />
            <ChevronRow
                icon="users"
                label={t('busSettings.title')}
                detail={t('menu.bus')}
                onPress={() => open('/bus-settings')}
            />
            <ChevronRow
                icon="settings"
                label={t('settings.title')}
                detail={t('menu.settings')}
                onPress={() => open('/settings')}
            />
        </Sheet>
    );
}
