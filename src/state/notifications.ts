import { router } from 'expo-router';

import { clockIn } from '@/src/domain/dates';
import { loneRider, plansFor } from '@/src/domain/effectiveStatus';
import type { AppNotification, NotificationContent, NotificationPayloads } from '@/src/domain/push';
import type { Bus, Child } from '@/src/domain/types';
import { i18n } from '@/src/i18n';
import { formatterFor } from '@/src/i18n/format';
import { feelWarning } from '@/src/services/device/haptics';
import { pushPlatform, showAlert } from '@/src/services/device/localAlerts';
import { newId } from '@/src/services/device/random';
import { createLocalPushGateway } from '@/src/services/localPushGateway';
import { fetchNotifications } from '@/src/services/notificationsApi';
import { refreshBus, selectBus, useBuses } from '@/src/state/buses';
import { useEditQueue, withQueuedEdits } from '@/src/state/editQueue';
import { usePreferences } from '@/src/state/preferences';
import { readSaved, save } from '@/src/state/savedCopy';
import { currentUserId } from '@/src/state/session';
import { showToast } from '@/src/state/toasts';
import { pickWalk } from '@/src/state/walk';

export function warningKey({ busId, date, leg }: Omit<NotificationPayloads['one_rider'], 'childId'>): string {
    return `one_rider.${busId}.${date}.${leg}`;
}

/** The child whom a warning is about, for as long as it is true. */
function stillAlone(warning: NotificationPayloads['one_rider']): Child | undefined {
    const snapshot = useBuses.getState().copies[warning.busId]?.snapshot;
    if (!snapshot || warning.date < clockIn(snapshot.bus.timeZone, Date.now()).date) return undefined;
    const planOf = plansFor(withQueuedEdits(snapshot, useEditQueue.getState().edits), warning);
    const rider = planOf && loneRider(snapshot.children, planOf);
    return rider?.id === warning.childId ? rider : undefined;
}

async function showWarning(bus: Bus, payload: NotificationPayloads['one_rider']): Promise<void> {
    const rider = stillAlone(payload);
    if (!rider) return;

    const date = formatterFor(usePreferences.getState().locale).date(payload.date);
    const text = i18n.t(`mail.oneRiderBody_${payload.leg}`, { child: rider.name, bus: bus.name, date });
    const run = (): void => {
        selectBus(bus.id);
        pickWalk(bus.id, payload);
        router.navigate('/board');
    };
    feelWarning();
    showToast({
        key: warningKey(payload),
        text,
        tone: 'warning',
        sticky: true,
        stillTrue: () => stillAlone(payload) !== undefined,
        action: { label: i18n.t('common.show'), run },
    });
    await showAlert(i18n.t('alerts.oneRiderTitle'), text);
}

async function show(notification: NotificationContent): Promise<void> {
    const snapshot = useBuses.getState().copies[notification.payload.busId]?.snapshot;
    if (!snapshot) return;
    if (notification.kind === 'one_rider') return showWarning(snapshot.bus, notification.payload);
    const text = i18n.t(`alerts.${notification.kind}`, { bus: snapshot.bus.name });
    if (!(await showAlert(snapshot.bus.name, text))) showToast({ key: 'news', text });
}

export const pushGateway = createLocalPushGateway(currentUserId, show);

/** With no vendor to issue one, the token only names this sign-in's device. */
export async function registerDevice(): Promise<void> {
    const userId = currentUserId();
    if (!userId || (await readSaved('pushToken'))) return;
    const token = `local-${newId()}`;
    await pushGateway.register(userId, token, pushPlatform);
    await save('pushToken', token);
}

export async function unregisterDevice(): Promise<void> {
    const token = await readSaved<string>('pushToken');
    if (token) await pushGateway.unregister(token);
}

/** One alert for each warning, and one for each bus's messages or changes however many there are. */
function worthShowing(fresh: AppNotification[]): AppNotification[] {
    const keyOf = ({ id, kind, payload }: AppNotification): string =>
        kind === 'one_rider' ? id : `${kind}.${payload.busId}`;
    return [...new Map(fresh.map((notification) => [keyOf(notification), notification])).values()];
}

async function collect(): Promise<void> {
    const userId = currentUserId();
    if (!userId) return;
    const all = await fetchNotifications();
    const stored = await readSaved<string[]>('notified');
    const seen = new Set(stored);
    // On a new device last week's chatter is no news, but a warning still is.
    const fresh = worthShowing(all.filter(({ id, kind }) => !seen.has(id) && (stored || kind === 'one_rider')));

    await Promise.all([...new Set(fresh.map(({ payload }) => payload.busId))].map((busId) => refreshBus(busId)));
    await save(
        'notified',
        all.map(({ id }) => id),
    );
    for (const { kind, payload } of fresh) await pushGateway.notify([userId], kind, payload);
}

let lastCollection = Promise.resolve();

/** Collections take turns, so that none shows what another is about to. */
export function collectNotifications(): Promise<void> {
    return (lastCollection = lastCollection.then(collect).catch(() => undefined));
}
