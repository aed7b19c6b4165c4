/**
 * Every `error` that the API sends. The app words each from its catalog (`errors.<code>`),
 * and the server's `message` is the English entry.
 */
export const PROBLEM_CODES = [
    'bad_input',
    'required',
    'too_long',
    'bad_email',
    'bad_sign_in_code',
    'bad_invite_code',
    'bad_date',
    'bad_time_zone',
    'bad_locale',
    'bad_region',
    'date_too_far',
    'range_backwards',
    'range_too_long',
    'no_weekdays',
    'phone_not_a_number',
    'phone_short_code',
    'phone_too_short',
    'phone_too_long',
    'phone_wrong_length',
    'phone_two_numbers',
    'phone_needs_country',
    'wrong_code',
    'expired_code',
    'passkey_failed',
    'signed_out',
    'not_member',
    'not_organizer',
    'not_guardian',
    'not_yours',
    'not_found',
    'expired',
    'revoked',
    'unknown',
    'blocked',
    'no_school_day',
    'newer_write',
    'last_organizer',
    'bus_not_empty',
    'id_taken',
    'too_many_members',
    'too_many_children',
    'too_many_buses',
    'too_many_contacts',
    'too_large',
    'locked',
    'too_many_requests',
    'mail_failed',
    'server_error',
] as const;

export type ProblemCode = (typeof PROBLEM_CODES)[number];

/** `max` fills the limit into the messages that name one. */
export type Problem = { code: ProblemCode; field?: string; max?: number };

export type Checked<Value> = { value: Value; problem?: undefined } | { value?: undefined; problem: Problem };

export function refuse(code: ProblemCode, details?: Omit<Problem, 'code'>): { problem: Problem } {
    return { problem: { code, ...details } };
}
