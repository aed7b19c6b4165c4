import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { PushPlatform } from '@/src/domain/push';

export type AlertPermission = 'granted' | 'denied' | 'undetermined';

export const pushPlatform: PushPlatform = Platform.OS === 'ios' ? 'ios' : 'android';

Notifications.setNotificationHandler({
    handleNotification: async () => ({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
    }),
});

export async function alertPermission(): Promise<AlertPermission> {
    const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
    return granted ? 'granted' : canAskAgain ? 'undetermined' : 'denied';
}

export async function askForAlerts(): Promise<void> {
    // Android 13 shows its question only to an app that has a channel.
    await Notifications.setNotificationChannelAsync('default', {
        name: 'School Walk',
        importance: Notifications.AndroidImportance.HIGH,
    });
    await Notifications.requestPermissionsAsync();
}

/** False when the system will not show it. */
export async function showAlert(title: string, body: string): Promise<boolean> {
    if ((await alertPermission()) !== 'granted') return false;
    const trigger = Platform.OS === 'android' ? { channelId: 'default' } : null;
    await Notifications.scheduleNotificationAsync({ content: { title, body }, trigger });
    return true;
}
