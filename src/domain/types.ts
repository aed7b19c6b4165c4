/** A calendar day as `YYYY-MM-DD`, in the bus's zone. Such strings sort as dates do. */
export type IsoDate = string;
/** An instant in ISO 8601. */
export type Timestamp = string;

/** In the order that the Board shows them. */
export const STATUSES = ['riding', 'unsure', 'sick', 'not_riding'] as const;
export type Status = (typeof STATUSES)[number];

export const LEGS = ['AM', 'PM'] as const;
export type Leg = (typeof LEGS)[number];

export const ROLES = ['organizer', 'member'] as const;
export type Role = (typeof ROLES)[number];

export const APPEARANCES = ['system', 'light', 'dark'] as const;
export type Appearance = (typeof APPEARANCES)[number];

export type NotificationSwitches = { messages: boolean; changes: boolean; oneRider: boolean };

export type User = {
    id: string;
    authId: string;
    email: string;
    /** Null until Profile setup is saved. */
    displayName: string | null;
    locale: string;
    appearance: Appearance;
    notifications: NotificationSwitches;
    createdAt: Timestamp;
};

export type SignIn = { token: string; isNew: boolean; user: User };
export type Passkey = { id: string; createdAt: Timestamp; lastUsedAt: Timestamp | null };

export type Bus = { id: string; name: string; schoolName: string; timeZone: string };
export type Counts = Record<Status, number>;

export type BusSummary = Bus & {
    role: Role;
    unread: number;
    /** `counts` is null on a weekend or holiday. */
    today: { date: IsoDate; counts: Record<Leg, Counts> | null };
};

export type Member = { userId: string; displayName: string | null; role: Role };

export type Invite = {
    id: string;
    busId: string;
    createdBy: string | null;
    expiresAt: Timestamp;
    revokedAt: Timestamp | null;
    uses: number;
};

export type Child = {
    id: string;
    name: string;
    guardianIds: string[];
    /** Who linked each co-guardian, by the co-guardian's id. */
    linkedBy: Record<string, string>;
};

export type Routine = {
    id: string;
    childId: string;
    leg: Leg;
    status: Status;
    /** 1 to 5 are Monday to Friday. */
    weekdays: number[];
    startDate: IsoDate;
    endDate: IsoDate | null;
    /** Null once that person has left the bus. */
    updatedBy: string | null;
};

export type DayStatus = {
    childId: string;
    date: IsoDate;
    leg: Leg;
    status: Status;
    note: string | null;
    /** Null once that person has left the bus. */
    updatedBy: string | null;
    /** When the edit was made, which for an offline edit is before it arrived. */
    updatedAt: Timestamp;
};

export type DateRange = { startDate: IsoDate; endDate: IsoDate };
export type Holiday = DateRange & { id: string; label: string };

export type Contact = {
    id: string;
    ownerId: string;
    name: string;
    relation: string;
    /** E.164. */
    phone: string;
    extension: string | null;
    /** The owner's order of trying, from 0. */
    position: number;
};

export type OwnContact = Contact & { sharedBusIds: string[] };

export type Plans = { routines: Routine[]; dayStatuses: DayStatus[]; holidays: Holiday[] };

export type Snapshot = Plans & {
    bus: Bus;
    /** Rises with every change in the bus, posts and contacts included. */
    revision: number;
    /** The first day whose plans are included. */
    from: IsoDate;
    members: Member[];
    children: Child[];
    contacts: Contact[];
};

export type Scope =
    | { type: 'date'; date: IsoDate }
    | ({ type: 'range' } & DateRange)
    | { type: 'routine'; weekdays: number[]; startDate: IsoDate; endDate: IsoDate | null };

export type Edit = {
    id: string;
    childIds: string[];
    legs: Leg[];
    /** Null goes back to the routine or, with a routine scope, stops the routines. */
    status: Status | null;
    note: string | null;
    scope: Scope;
};

/** The trace of one write to a child's plan, against which a late edit is weighed. */
export type PlanMark = {
    childId: string;
    leg: Leg;
    kind: 'day' | 'routine';
    /** The day, or the date from which the routine was set or stopped. */
    date: IsoDate;
    status: Status | null;
    updatedBy: string | null;
    updatedAt: Timestamp;
};

export type EditReply = {
    /** The newer writes that the edit left in place. */
    kept: PlanMark[];
    /** Snapshots of this revision or later hold the edit. */
    revision: number;
};

/** Entries hold ids, never names, so a departure takes the name out of the whole thread. */
export type EntryData =
    | (Omit<Edit, 'id'> & { type: 'plan'; replacedUserIds: string[]; partlyKept: boolean })
    | (DateRange & { type: 'holiday_added' | 'holiday_deleted'; label: string })
    | { type: 'joined' | 'left' | 'removed' | 'promoted' | 'demoted'; userId: string }
    | { type: 'guardian_linked' | 'guardian_unlinked'; userId: string; childId: string };

export type Message = {
    id: string;
    busId: string;
    authorId: string | null;
    kind: 'text' | 'change' | 'system';
    /** Empty for entries and deleted posts. */
    body: string;
    data: EntryData | null;
    createdAt: Timestamp;
    deletedAt: Timestamp | null;
};
