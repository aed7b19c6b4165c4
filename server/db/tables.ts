import type { Kysely } from 'kysely';

import type { NotificationKind, PushPlatform } from '@/src/domain/push';
import type {
    Appearance,
    Bus,
    Contact,
    DayStatus,
    Holiday,
    Invite,
    IsoDate,
    Leg,
    Message,
    Passkey,
    PlanMark,
    Role,
    Routine,
    Timestamp,
} from '@/src/domain/types';

type Json = string;
type Flag = 0 | 1;

export type Tables = {
    schema_versions: { version: number };
    secrets: { name: string; value: string };
    attempts: { key: string; expiresAt: Timestamp };
    users: {
        id: string;
        authId: string;
        email: string;
        displayName: string | null;
        locale: string;
        appearance: Appearance;
        notifyMessages: Flag;
        notifyChanges: Flag;
        notifyOneRider: Flag;
        createdAt: Timestamp;
    };
    sign_in_codes: { addressHash: string; codeHash: string; expiresAt: Timestamp };
    sessions: { tokenHash: string; id: string; userId: string; lastUsedAt: Timestamp };
    passkeys: Passkey & { userId: string; credentialId: string; publicKey: string; counter: string };
    passkey_challenges: { id: string; challenge: string; userId: string | null; expiresAt: Timestamp };
    buses: Bus & {
        createdBy: string | null;
        createdAt: Timestamp;
        revision: number;
        /** Random for each revision, so that a restored backup never repeats an ETag. */
        revisionTag: string;
        /** When the one-rider check next looks at this bus. */
        checkAt: Timestamp;
    };
    memberships: {
        busId: string;
        userId: string;
        role: Role;
        joinedAt: Timestamp;
        lastReadAt: Timestamp;
        lastReadPosition: number;
    };
    invites: Invite & { codeHash: string };
    children: { id: string; busId: string; name: string; createdAt: Timestamp };
    guardians: { childId: string; busId: string; userId: string; linkedBy: string | null; linkedAt: Timestamp };
    routines: Omit<Routine, 'weekdays'> & { weekdays: Json };
    day_statuses: DayStatus;
    plan_marks: PlanMark & { sessionId: string };
    edit_receipts: { userId: string; editId: string; busId: string; applied: Flag; reply: Json };
    holidays: Holiday & { busId: string };
    messages: Omit<Message, 'data'> & { data: Json | null; position: number };
    contacts: Contact;
    contact_shares: { contactId: string; busId: string; ownerId: string };
    push_tokens: { token: string; userId: string; platform: PushPlatform; updatedAt: Timestamp };
    notifications: {
        id: string;
        userId: string;
        busId: string;
        kind: NotificationKind;
        payload: Json;
        createdAt: Timestamp;
        /** The bus's, to order what was made in one millisecond. */
        revision: number;
    };
    warnings: { childId: string; date: IsoDate; leg: Leg };
    outbox: {
        id: string;
        userId: string;
        busId: string;
        childId: string;
        date: IsoDate;
        leg: Leg;
        sendAt: Timestamp;
        tries: number;
    };
};

export type Db = Kysely<Tables>;
