// The package's index also sets up remote push, which Expo Go on Android answers with an error at every launch.
import { AndroidImportance } from 'expo-notifications/build/NotificationChannelManager.types';
import { getPermissionsAsync, requestPermissionsAsync } from 'expo-notifications/build/NotificationPermissions';
import { setNotificationHandler } from 'expo-notifications/build/NotificationsHandler';
import scheduleNotificationAsync from 'expo-notifications/build/scheduleNotificationAsync';
import setNotificationChannelAsync from 'expo-notifications/build/setNotificationChannelAsync';
import { Platform } from 'react-native';

import type { PushPlatform } from '@/src/domain/push';

export type AlertPermission = 'granted' | 'denied' | 'undetermined';

export const pushPlatform: PushPlatform = Platform.OS === 'ios' ? 'ios' : 'android';

setNotificationHandler({
    handleNotification: async () => ({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
    }),
});

export async function alertPermission(): Promise<AlertPermission> {
    const { granted, canAskAgain } = await getPermissionsAsync();
    return granted ? 'granted' : canAskAgain ? 'undetermined' : 'denied';
}

/** Android files alerts under a channel. */
async function openChannel(): Promise<{ channelId: string } | null> {
    if (Platform.OS !== 'android') return null;
    await setNotificationChannelAsync('default', { name: 'School Walk', importance: AndroidImportance.HIGH });
    return { channelId: 'default' };
}

export async function askForAlerts(): Promise<void> {
    // Android 13 shows its question only to an app that has a channel.
    await openChannel();
    await requestPermissionsAsync();
}

/** False when the system will not show it. */
export async function showAlert(title: string, body: string): Promise<boolean> {
    if ((await alertPermission()) !== 'granted') return false;
    await scheduleNotificationAsync({ content: { title, body }, trigger: await openChannel() });
    return true;
}
