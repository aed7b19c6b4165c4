import type { CountryCode } from 'libphonenumber-js';
import { z } from 'zod';

import { checkEmail, checkInviteCode, checkSignInCode } from '@/src/domain/codes';
import { checkDate } from '@/src/domain/dates';
import { MAX_CHILDREN, MAX_WAIT_SECONDS, TEXT_LIMITS, type TextKind } from '@/src/domain/limits';
import { matchLocale } from '@/src/domain/locales';
import { checkPhone, checkRegion } from '@/src/domain/phone';
import { refuse, type Checked, type Problem } from '@/src/domain/problems';
import { PUSH_PLATFORMS } from '@/src/domain/push';
import { checkOptionalText, checkText } from '@/src/domain/text';
import { checkTimeZone } from '@/src/domain/timeZones';
import { APPEARANCES, LEGS, ROLES, STATUSES, type Edit, type Scope } from '@/src/domain/types';

/** The request schemas. Each field is read by the same check function that its form in the app uses. */

export const ID_PATTERN = /^[0-9a-fA-F]{8}(?:-[0-9a-fA-F]{4}){3}-[0-9a-fA-F]{12}$/;

function report(context: z.RefinementCtx, problem: Problem): never {
    context.addIssue({ code: 'custom', params: { problem } });
    return z.NEVER;
}

function checked<Value>(check: (typed: string) => Checked<Value>) {
    return z.string().transform((typed, context) => {
        const result = check(typed);
        return result.problem ? report(context, result.problem) : result.value;
    });
}

function text(kind: TextKind) {
    return checked((typed) => checkText(typed, kind)).describe(`1 to ${TEXT_LIMITS[kind]} characters`);
}

function optionalText(kind: TextKind) {
    return checked((typed) => checkOptionalText(typed, kind)).describe(`Up to ${TEXT_LIMITS[kind]} characters`);
}

function distinct<Item>(items: Item[]): Item[] {
    return [...new Set(items)];
}

const id = z.string().regex(ID_PATTERN).toLowerCase();
const requestId = id.nullish().describe('The same one again makes nothing new, so a retry is safe');
const date = checked(checkDate).describe('YYYY-MM-DD');
const email = checked(checkEmail);
const locale = checked((tag) => {
    const value = matchLocale(tag);
    return value ? { value } : refuse('bad_locale');
});
// A device whose language has no catalog must still be able to sign in.
const deviceLocale = z.string().transform(matchLocale).nullish();

export const codeRequestSchema = z.object({ email, locale: deviceLocale });
export const codeVerifySchema = codeRequestSchema.extend({ code: checked(checkSignInCode) });

export const passkeyAnswerSchema = z.object({
    challengeId: id,
    response: z.looseObject({ id: z.string().regex(/^[\w=-]{1,1400}$/) }).describe('The WebAuthn credential as JSON'),
});

export const accountPatchSchema = z
    .object({
        displayName: text('displayName'),
        locale,
        appearance: z.enum(APPEARANCES),
        notifications: z.object({ messages: z.boolean(), changes: z.boolean(), oneRider: z.boolean() }).partial(),
    })
    .partial();

const busFields = z.object({
    name: text('busName'),
    schoolName: text('schoolName'),
    timeZone: checked(checkTimeZone).describe('An IANA zone name'),
});
export const busSchema = busFields.extend({ requestId });
export const busPatchSchema = busFields.partial();

export const inviteSchema = z.object({ code: checked(checkInviteCode) });
/** A code that could never have been issued is answered, and counted, as an unknown one. */
export const joinSchema = z.object({ code: z.string() });

export const memberPatchSchema = z.object({ role: z.enum(ROLES) }).partial();

export const childSchema = z.object({ requestId, name: text('childName') });
export const childPatchSchema = childSchema.omit({ requestId: true }).partial();

const scope = z
    .discriminatedUnion('type', [
        z.object({ type: z.literal('date'), date }),
        z.object({ type: z.literal('range'), startDate: date, endDate: date }),
        z.object({
            type: z.literal('routine'),
            weekdays: z.array(z.int().min(1).max(5)).nullish().describe('1 to 5 are Monday to Friday'),
            startDate: date,
            endDate: date.nullish(),
        }),
    ])
    .transform((given): Scope => {
        if (given.type !== 'routine') return given;
        return { ...given, weekdays: distinct(given.weekdays ?? []).sort(), endDate: given.endDate ?? null };
    });

export const editSchema = z
    .object({
        id,
        childIds: z.array(id).min(1).max(MAX_CHILDREN).transform(distinct),
        legs: z.array(z.enum(LEGS)).min(1).transform(distinct),
        status: z.enum(STATUSES).nullable().describe('Null goes back to the routine, or stops it'),
        note: optionalText('note').nullish(),
        ageMs: z.number().min(0).nullish().describe('How long ago the edit was made'),
        scope,
    })
    .transform(({ ageMs, note, ...edit }): { edit: Edit; ageMs: number } => ({
        edit: { ...edit, note: note || null },
        ageMs: ageMs ?? 0,
    }));

export const holidaySchema = z
    .object({ requestId, startDate: date, endDate: date.nullish(), label: text('holidayLabel') })
    .transform((holiday) => ({ ...holiday, endDate: holiday.endDate ?? holiday.startDate }));

export const postSchema = z.object({ id: id.nullish(), body: text('message') });
export const messagesQuerySchema = z.object({ before: id.optional() });

export const snapshotQuerySchema = z.object({
    from: date.optional(),
    wait: z.coerce
        .number()
        .min(0)
        .transform((seconds) => Math.min(seconds, MAX_WAIT_SECONDS))
        .optional()
        .describe(`Seconds to hold back a 304, ${MAX_WAIT_SECONDS} at most`),
});

const contactFields = z.object({
    name: text('contactName'),
    relation: optionalText('relation').optional(),
    phone: z.string().describe('As typed'),
    region: checked<CountryCode | undefined>((typed) => (typed.trim() ? checkRegion(typed) : { value: undefined }))
        .nullish()
        .describe('ISO country, for national forms'),
    position: z.int().min(0).nullish(),
});

function readPhone(typed: string, region: CountryCode | null | undefined, context: z.RefinementCtx) {
    const { value, problem } = checkPhone(typed, region ?? undefined);
    return problem ? report(context, { ...problem, field: 'phone' }) : value;
}

export const contactSchema = contactFields
    .extend({ requestId })
    .transform(({ phone, region, relation = '', ...rest }, context) => ({
        ...rest,
        relation,
        ...readPhone(phone, region, context),
    }));
export const contactPatchSchema = contactFields.partial().transform(({ phone, region, ...rest }, context) => ({
    ...rest,
    ...(phone === undefined ? undefined : readPhone(phone, region, context)),
}));

export const pushTokenSchema = z.object({
    token: z.string().regex(/^[ -~]{1,1024}$/),
    platform: z.enum(PUSH_PLATFORMS),
});
export const pushTokenRemovalSchema = pushTokenSchema.partial({ platform: true });

export type AccountPatch = z.output<typeof accountPatchSchema>;
export type ContactInput = z.output<typeof contactSchema>;
export type ContactPatch = z.output<typeof contactPatchSchema>;
export type PasskeyAnswer = z.output<typeof passkeyAnswerSchema>;
