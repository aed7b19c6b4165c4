import type { NotificationContent, PushGateway } from '@/src/domain/push';
import { pushPlatform } from '@/src/services/device/localAlerts';
import { deletePushToken, putPushToken } from '@/src/services/notificationsApi';

const REMEMBERED = 100;

export type LocalPushGateway = PushGateway & { recorded: NotificationContent[] };

/** The gateway with no vendor: it records notifications in memory and has `show` raise each as a local alert. */
export function createLocalPushGateway(
    currentUserId: () => string | undefined,
    show: (notification: NotificationContent) => Promise<void>,
): LocalPushGateway {
    const recorded: NotificationContent[] = [];
    return {
        recorded,
        register: (_userId, token, platform) => putPushToken(token, platform),
        async unregister(token) {
            recorded.length = 0;
            await deletePushToken(token, pushPlatform);
        },
        async notify(userIds, kind, payload) {
            if (!userIds.some((userId) => userId === currentUserId())) return;
            const notification = { kind, payload } as NotificationContent;
            if (recorded.push(notification) > REMEMBERED) recorded.shift();
            await show(notification);
        },
    };
}
