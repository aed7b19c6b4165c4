import type { IsoDate, Leg, Timestamp } from '@/src/domain/types';

/** Payloads hold ids and dates only: never a name, a note or a phone number. */
export type NotificationPayloads = {
    message: { busId: string; messageId: string };
    change: { busId: string; messageId: string };
    one_rider: { busId: string; date: IsoDate; leg: Leg; childId: string };
};

export type NotificationKind = keyof NotificationPayloads;

export type NotificationContent = {
    [Kind in NotificationKind]: { kind: Kind; payload: NotificationPayloads[Kind] };
}[NotificationKind];

export type AppNotification = NotificationContent & { id: string; createdAt: Timestamp };

export const PUSH_PLATFORMS = ['ios', 'android', 'web'] as const;
export type PushPlatform = (typeof PUSH_PLATFORMS)[number];

export interface PushGateway {
    register(userId: string, token: string, platform: PushPlatform): Promise<void>;
    unregister(token: string): Promise<void>;
    notify<Kind extends NotificationKind>(
        userIds: string[],
        kind: Kind,
        payload: NotificationPayloads[Kind],
    ): Promise<void>;
}
