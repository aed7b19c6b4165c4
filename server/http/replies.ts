import { z } from 'zod';

import { PROBLEM_CODES } from '@/src/domain/problems';
import type { AppNotification } from '@/src/domain/push';
import * as domain from '@/src/domain/types';

/** The reply shapes, for the OpenAPI document and as the list of fields that may leave the server. */

const id = z.string().meta({ format: 'uuid' });
const date = z.string().meta({ format: 'date' });
const instant = z.string().meta({ format: 'date-time' });
const leg = z.enum(domain.LEGS);
const status = z.enum(domain.STATUSES);
const role = z.enum(domain.ROLES);
const counts = z.record(status, z.int());

export const deliveryReply = z.object({ delivery: z.enum(['mail', 'console']) });

export const userReply = z.object({
    id,
    authId: id,
    email: z.string(),
    displayName: z.string().nullable(),
    locale: z.string(),
    appearance: z.enum(domain.APPEARANCES),
    notifications: z.object({ messages: z.boolean(), changes: z.boolean(), oneRider: z.boolean() }),
    createdAt: instant,
}) satisfies z.ZodType<domain.User>;

export const signInReply = z.object({ token: z.string(), isNew: z.boolean(), user: userReply });
export const passkeyReply = z.object({ id, createdAt: instant, lastUsedAt: instant.nullable() });
export const challengeReply = z.object({ challengeId: id, options: z.unknown().describe('WebAuthn options as JSON') });

const bus = z.object({ id, name: z.string(), schoolName: z.string(), timeZone: z.string() });
export const busReply = bus.extend({ createdBy: id.nullable(), createdAt: instant });

export const busSummaryReply = bus.extend({
    role,
    unread: z.int(),
    today: z.object({ date, counts: z.record(leg, counts).nullable() }),
}) satisfies z.ZodType<domain.BusSummary>;

export const memberReply = z.object({ userId: id, displayName: z.string().nullable(), role });

export const inviteReply = z.object({
    id,
    busId: id,
    createdBy: id.nullable(),
    expiresAt: instant,
    revokedAt: instant.nullable(),
    uses: z.int(),
}) satisfies z.ZodType<domain.Invite>;

const child = z.object({ id, name: z.string(), guardianIds: z.array(id), linkedBy: z.record(z.string(), id) });
export const childReply = child.extend({ busId: id, createdAt: instant });

const holiday = z.object({ id, startDate: date, endDate: date, label: z.string() });
export const holidayReply = holiday.extend({ busId: id });

const contact = z.object({
    id,
    ownerId: id,
    name: z.string(),
    relation: z.string(),
    phone: z.string().describe('E.164'),
    extension: z.string().nullable(),
    position: z.int(),
});
export const contactReply = contact.extend({ sharedBusIds: z.array(id) }) satisfies z.ZodType<domain.OwnContact>;

const plan = z.object({ childId: id, leg, status, updatedBy: id.nullable() });

export const snapshotReply = z.object({
    bus,
    revision: z.int(),
    from: date,
    members: z.array(memberReply),
    children: z.array(child),
    routines: z.array(plan.extend({ id, weekdays: z.array(z.int()), startDate: date, endDate: date.nullable() })),
    dayStatuses: z.array(plan.extend({ date, note: z.string().nullable(), updatedAt: instant })),
    holidays: z.array(holiday),
    contacts: z.array(contact),
}) satisfies z.ZodType<domain.Snapshot>;

const kept = z.array(
    plan.extend({ kind: z.enum(['day', 'routine']), date, status: status.nullable(), updatedAt: instant }),
);
export const editReply = z.object({ kept, revision: z.int() }) satisfies z.ZodType<domain.EditReply>;

export const messageReply = z.object({
    id,
    busId: id,
    authorId: id.nullable(),
    kind: z.enum(['text', 'change', 'system']),
    body: z.string(),
    data: z.looseObject({ type: z.string() }).nullable().describe('What a change or system entry records'),
    createdAt: instant,
    deletedAt: instant.nullable(),
});

const notification = z.object({ id, createdAt: instant });
const aboutMessage = z.object({ busId: id, messageId: id });
export const notificationReply = z.discriminatedUnion('kind', [
    notification.extend({ kind: z.literal('message'), payload: aboutMessage }),
    notification.extend({ kind: z.literal('change'), payload: aboutMessage }),
    notification.extend({ kind: z.literal('one_rider'), payload: z.object({ busId: id, date, leg, childId: id }) }),
]) satisfies z.ZodType<AppNotification>;

export const failureReply = z
    .object({
        error: z.enum(PROBLEM_CODES),
        message: z.string(),
        field: z.string().optional(),
        max: z.int().optional(),
        kept: kept.optional(),
    })
    .meta({ id: 'Failure', description: 'The request was refused, or failed' });
