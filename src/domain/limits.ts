/** Lengths in characters as people see them. */
export const TEXT_LIMITS = {
    displayName: 40,
    childName: 20,
    busName: 60,
    schoolName: 60,
    contactName: 60,
    relation: 40,
    holidayLabel: 60,
    note: 140,
    message: 1000,
} as const;

export type TextKind = keyof typeof TEXT_LIMITS;

export const MAX_RANGE_DAYS = 90;
export const MAX_YEARS_FROM_TODAY = 3;
export const SNAPSHOT_DAYS_BACK = 35;
export const MAX_WAIT_SECONDS = 25;
export const MESSAGES_PER_PAGE = 50;
export const INVITE_VALID_DAYS = 7;

export const MAX_MEMBERS = 200;
export const MAX_CHILDREN = 200;
export const MAX_BUSES = 50;
export const MAX_CONTACTS = 20;
