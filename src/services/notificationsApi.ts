import type { AppNotification, PushPlatform } from '@/src/domain/push';
import { client } from '@/src/services/client';

export async function fetchNotifications(): Promise<AppNotification[]> {
    return (await client.get<{ notifications: AppNotification[] }>('/notifications')).data.notifications;
}

export async function putPushToken(token: string, platform: PushPlatform): Promise<void> {
    await client.put('/push-tokens', { token, platform });
}

export async function deletePushToken(token: string, platform: PushPlatform): Promise<void> {
    await client.delete('/push-tokens', { data: { token, platform }, timeout: 4000 });
}
