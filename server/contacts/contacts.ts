import { requireOwner, type Act, type BusAct } from '@/server/access';
import { raiseRevision } from '@/server/buses/revisions';
import { claimId } from '@/server/db/creation';
import { groupBy } from '@/server/db/queries';
import type { Db } from '@/server/db/tables';
import { found, Refusal } from '@/server/refusal';
import { MAX_CONTACTS } from '@/src/domain/limits';
import type { ContactInput, ContactPatch } from '@/src/domain/schemas';
import type { Contact, OwnContact } from '@/src/domain/types';

/** A number leaves the database by two queries only: `contactsOwnedBy` and `contactsSharedTo`. */
export async function contactsOwnedBy(db: Db, userId: string): Promise<OwnContact[]> {
    const rows = await db
        .selectFrom('contacts')
        .leftJoin('contact_shares', 'contact_shares.contactId', 'contacts.id')
        .selectAll('contacts')
        .select('busId')
        .where('contacts.ownerId', '=', userId)
        .orderBy('position')
        .orderBy('busId')
        .execute();
    return [...groupBy(rows, ({ id }) => id).values()].map((shares) => ({
        ...found(shares[0]),
        sharedBusIds: shares.flatMap(({ busId }) => busId ?? []),
    }));
}

export function contactsSharedTo(db: Db, busId: string): Promise<Contact[]> {
    return db
        .selectFrom('contact_shares')
        .innerJoin('contacts', 'contacts.id', 'contact_shares.contactId')
        .selectAll('contacts')
        .where('busId', '=', busId)
        .orderBy('position')
        .orderBy('id')
        .execute();
}

/** One of the caller's contacts, and the others in their order. */
async function pickOwn(act: Act, contactId: string): Promise<{ contact: OwnContact; others: OwnContact[] }> {
    const row = await act.db.selectFrom('contacts').select('ownerId').where('id', '=', contactId).executeTakeFirst();
    requireOwner(act, found(row).ownerId);
    const contacts = await contactsOwnedBy(act.db, act.userId);
    return {
        contact: found(contacts.find(({ id }) => id === contactId)),
        others: contacts.filter(({ id }) => id !== contactId),
    };
}

/** Numbers the contacts in the given order, and tells the buses that see the changed one or one that moved. */
async function settle(act: Act, ordered: OwnContact[], changed: OwnContact): Promise<void> {
    const moved = [...ordered.entries()].filter(([position, contact]) => contact.position !== position);
    const busIds = [changed, ...moved.map(([, contact]) => contact)].flatMap((contact) => contact.sharedBusIds);
    await act.lock('bus', ...new Set(busIds));
    for (const [position, { id }] of moved) {
        await act.db.updateTable('contacts').set({ position }).where('id', '=', id).execute();
    }
    for (const busId of busIds) await raiseRevision(act, busId);
}

async function place(act: Act, contact: OwnContact, others: OwnContact[], wanted: number): Promise<OwnContact> {
    const position = Math.min(wanted, others.length);
    await settle(act, others.toSpliced(position, 0, contact), contact);
    return { ...contact, position };
}

export async function addContact(act: Act, { requestId, position, ...details }: ContactInput): Promise<OwnContact> {
    const { id, isRepeat } = await claimId(act, 'contacts', requestId);
    if (isRepeat) return (await pickOwn(act, id)).contact;
    const others = await contactsOwnedBy(act.db, act.userId);
    if (others.length >= MAX_CONTACTS) throw new Refusal('too_many_contacts', { max: MAX_CONTACTS });
    const contact = { ...details, id, ownerId: act.userId, position: others.length };
    await act.db.insertInto('contacts').values(contact).execute();
    return place(act, { ...contact, sharedBusIds: [] }, others, position ?? others.length);
}

export async function updateContact(act: Act, id: string, { position, ...patch }: ContactPatch): Promise<OwnContact> {
    const { contact, others } = await pickOwn(act, id);
    const updated = await place(act, { ...contact, ...patch }, others, position ?? contact.position);
    const { name, relation, phone, extension } = updated;
    await act.db.updateTable('contacts').set({ name, relation, phone, extension }).where('id', '=', id).execute();
    return updated;
}

export async function deleteContact(act: Act, id: string): Promise<void> {
    const { contact, others } = await pickOwn(act, id);
    await settle(act, others, contact);
    await act.db.deleteFrom('contacts').where('id', '=', id).execute();
}

export async function setShared(act: BusAct, contactId: string, shared: boolean): Promise<OwnContact> {
    const { db, busId, userId } = act;
    const { contact } = await pickOwn(act, contactId);
    if (contact.sharedBusIds.includes(busId) === shared) return contact;

    if (shared) await db.insertInto('contact_shares').values({ contactId, busId, ownerId: userId }).execute();
    else await db.deleteFrom('contact_shares').where('contactId', '=', contactId).where('busId', '=', busId).execute();
    await raiseRevision(act, busId);
    return (await pickOwn(act, contactId)).contact;
}
