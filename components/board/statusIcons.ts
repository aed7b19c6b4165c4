import type { IconName } from '@/components/ui/Icon';
import type { Leg, Status } from '@/src/domain/types';

export const STATUS_ICONS: Record<Status, IconName> = {
    riding: 'check-circle',
    unsure: 'help-circle',
    sick: 'thermometer',
    not_riding: 'x-circle',
};

export const LEG_ICONS: Record<Leg, IconName> = { AM: 'sunrise', PM: 'home' };
