import type { PushPlatform } from '@/src/domain/push';

export type AlertPermission = 'granted' | 'denied' | 'undetermined';

export const pushPlatform: PushPlatform = 'web';

export async function alertPermission(): Promise<AlertPermission> {
    if (!('Notification' in window)) return 'denied';
    return Notification.permission === 'default' ? 'undetermined' : Notification.permission;
}

export async function askForAlerts(): Promise<void> {
    await Notification.requestPermission();
}

/** Mobile browsers show notifications only through the service worker. */
export async function showAlert(title: string, body: string): Promise<boolean> {
    if ((await alertPermission()) !== 'granted') return false;
    const worker = await navigator.serviceWorker?.getRegistration();
    if (!worker?.active) return false;
    await worker.showNotification(title, { body, icon: '/icon-192.png', tag: title + body });
    return true;
}
