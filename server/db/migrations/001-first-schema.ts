import type { Migration } from '@/server/db/migrate';

// Dates and instants are ISO 8601 text, which sorts rightly and reads the same from both drivers.
// "createdBy", "updatedBy", "linkedBy" and "authorId" have no foreign key: leaving a bus clears them.
const MEMBERSHIP = 'foreign key ("busId", "userId") references memberships ("busId", "userId") on delete cascade';
const USER = '"userId" text not null references users (id) on delete cascade';
const BUS = '"busId" text not null references buses (id) on delete cascade';
const CHILD = '"childId" text not null references children (id) on delete cascade';
const LEG = `leg text not null check (leg in ('AM', 'PM'))`;
const STATUS = `status text not null check (status in ('riding', 'not_riding', 'unsure', 'sick'))`;

const TABLES = `
    create table secrets (name text primary key, value text not null);

    create table attempts (key text not null, "expiresAt" text not null);
    create index attempts_by_key on attempts (key, "expiresAt");
    create index attempts_by_expiry on attempts ("expiresAt");

    create table users (
        id text primary key, "authId" text not null, email text not null unique, "displayName" text,
        locale text not null, appearance text not null, "notifyMessages" integer not null,
        "notifyChanges" integer not null, "notifyOneRider" integer not null, "createdAt" text not null
    );

    create table sign_in_codes ("addressHash" text primary key, "codeHash" text not null, "expiresAt" text not null);

    create table sessions ("tokenHash" text primary key, id text not null, ${USER}, "lastUsedAt" text not null);
    create index sessions_by_user on sessions ("userId");
    create index sessions_by_use on sessions ("lastUsedAt");

    create table passkeys (
        id text primary key, ${USER}, "credentialId" text not null unique, "publicKey" text not null,
        counter bigint not null, "createdAt" text not null, "lastUsedAt" text
    );
    create index passkeys_by_user on passkeys ("userId");

    create table passkey_challenges (
        id text primary key, challenge text not null, "userId" text references users (id) on delete cascade,
        "expiresAt" text not null
    );

    create table buses (
        id text primary key, name text not null, "schoolName" text not null, "timeZone" text not null,
        "createdBy" text, "createdAt" text not null, revision integer not null, "revisionTag" text not null,
        "checkAt" text not null
    );
    create index buses_by_check on buses ("checkAt");

    create table memberships (
        ${BUS}, ${USER}, role text not null check (role in ('organizer', 'member')), "joinedAt" text not null,
        "lastReadAt" text not null, "lastReadPosition" integer not null, primary key ("busId", "userId")
    );
    create index memberships_by_user on memberships ("userId");

    create table invites (
        id text primary key, ${BUS}, "codeHash" text not null unique, "createdBy" text, "expiresAt" text not null,
        "revokedAt" text, uses integer not null
    );
    create index invites_by_bus on invites ("busId");

    create table children (id text primary key, ${BUS}, name text not null, "createdAt" text not null);
    create index children_by_bus on children ("busId", id);

    create table guardians (
        ${CHILD}, "busId" text not null, "userId" text not null, "linkedBy" text, "linkedAt" text not null,
        primary key ("childId", "userId"), ${MEMBERSHIP}
    );
    create index guardians_by_member on guardians ("busId", "userId");

    create table routines (
        id text primary key, ${CHILD}, ${LEG}, ${STATUS}, weekdays text not null, "startDate" text not null,
        "endDate" text, "updatedBy" text
    );
    create index routines_by_child on routines ("childId");

    create table day_statuses (
        ${CHILD}, date text not null, ${LEG}, ${STATUS}, note text, "updatedBy" text, "updatedAt" text not null,
        primary key ("childId", date, leg)
    );

    create table plan_marks (
        ${CHILD}, ${LEG}, kind text not null, date text not null, status text, "updatedBy" text,
        "updatedAt" text not null, "sessionId" text not null, primary key ("childId", leg, kind, date)
    );

    create table edit_receipts (
        "userId" text not null, "editId" text not null, "busId" text not null, applied integer not null,
        reply text not null, primary key ("userId", "editId"), ${MEMBERSHIP}
    );
    create index edit_receipts_by_member on edit_receipts ("busId", "userId");

    create table holidays (
        id text primary key, ${BUS}, "startDate" text not null, "endDate" text not null, label text not null
    );
    create index holidays_by_bus on holidays ("busId");

    create table messages (
        id text primary key, ${BUS}, position integer not null, "authorId" text, kind text not null,
        body text not null, data text, "createdAt" text not null, "deletedAt" text, unique ("busId", position)
    );

    create table contacts (
        id text primary key, "ownerId" text not null references users (id) on delete cascade, name text not null,
        relation text not null, phone text not null, extension text, position integer not null
    );
    create index contacts_by_owner on contacts ("ownerId");

    create table contact_shares (
        "contactId" text not null references contacts (id) on delete cascade, "busId" text not null,
        "ownerId" text not null, primary key ("contactId", "busId"),
        foreign key ("busId", "ownerId") references memberships ("busId", "userId") on delete cascade
    );
    create index contact_shares_by_member on contact_shares ("busId", "ownerId");

    create table push_tokens (token text primary key, ${USER}, platform text not null, "updatedAt" text not null);
    create index push_tokens_by_user on push_tokens ("userId");

    create table notifications (
        id text not null, "busId" text not null, "userId" text not null, kind text not null, payload text not null,
        "createdAt" text not null, revision integer not null, ${MEMBERSHIP}
    );
    create index notifications_by_member on notifications ("busId", "userId");
    create index notifications_by_age on notifications ("createdAt");

    create table warnings (${CHILD}, date text not null, ${LEG}, primary key ("childId", date, leg));
    create index warnings_by_date on warnings (date);

    create table outbox (
        id text primary key, "busId" text not null, "userId" text not null, ${CHILD}, date text not null, ${LEG},
        "sendAt" text not null, tries integer not null, ${MEMBERSHIP}
    );
    create index outbox_by_time on outbox ("sendAt")`;

const PLAN_COLUMNS = {
    routines: ['childId', 'leg', 'status', 'weekdays', 'startDate', 'endDate'],
    day_statuses: ['childId', 'date', 'leg', 'status', 'note', 'updatedAt'],
};
const NOT_A_GUARDIAN = `not exists (
    select 1 from guardians where "childId" = new."childId" and "userId" = new."updatedBy"
)`;
const REFUSAL = `'only a guardian may write a plan'`;

const POSTGRES_CHECK = `
    create function refuse_unless_guardian() returns trigger language plpgsql as $$
    begin
        if ${NOT_A_GUARDIAN} then raise exception ${REFUSAL}; end if;
        return new;
    end $$`;

export const firstSchema: Migration = (engine) => {
    const triggers = Object.entries(PLAN_COLUMNS).flatMap(([table, columns]) => {
        const planChanged = columns.map((column) => `new."${column}" is distinct from old."${column}"`).join(' or ');
        // Clearing "updatedBy", and nothing else, is the one change that needs no guardian.
        const conditions = { insert: 'true', update: `new."updatedBy" is not null or ${planChanged}` };
        return Object.entries(conditions).map(([event, condition]) => {
            const head = `create trigger ${table}_guardian_${event} before ${event} on ${table} for each row`;
            return engine === 'postgres'
                ? `${head} when (${condition}) execute function refuse_unless_guardian()`
                : `${head} when (${condition}) and ${NOT_A_GUARDIAN} begin select raise(abort, ${REFUSAL}); end`;
        });
    });
    return [...TABLES.split(';'), ...(engine === 'postgres' ? [POSTGRES_CHECK] : []), ...triggers];
};
