import { create } from 'zustand';

import type { OwnContact } from '@/src/domain/types';
import * as api from '@/src/services/contactsApi';
import { failureOf, type Failure } from '@/src/services/failure';
import { refreshBus } from '@/src/state/buses';
import { readSaved, save } from '@/src/state/savedCopy';

type OwnContacts = {
    /** In the order of trying. Null until they have been loaded once. */
    contacts: OwnContact[] | null;
    failure: Failure | null;
};

export const useOwnContacts = create<OwnContacts>(() => ({ contacts: null, failure: null }));

export async function readSavedContacts(userId: string): Promise<Partial<OwnContacts>> {
    return { contacts: await readSaved<OwnContact[]>('contacts', userId) };
}

let version = 0;

function keep(contacts: OwnContact[]): Promise<unknown> {
    version += 1;
    useOwnContacts.setState({ contacts, failure: null });
    return save('contacts', contacts);
}

export async function refreshContacts(): Promise<void> {
    const versionBefore = version;
    try {
        const contacts = await api.fetchContacts();
        // A reply that left before a confirmed change would flip its switch back.
        if (versionBefore === version) await keep(contacts);
    } catch (error) {
        useOwnContacts.setState({ failure: failureOf(error) });
    }
}

/** Takes in what the server confirmed, then refreshes the copy of each bus that shows or showed the contact. */
async function confirm(contactId: string, confirmed: OwnContact | null): Promise<void> {
    const known = useOwnContacts.getState().contacts ?? [];
    const contacts = known.filter((contact) => contact.id !== contactId);
    if (confirmed) contacts.splice(confirmed.position, 0, confirmed);
    await keep(contacts);

    const before = known.find((contact) => contact.id === contactId);
    const busIds = new Set([before, confirmed].flatMap((contact) => contact?.sharedBusIds ?? []));
    for (const busId of busIds) refreshBus(busId).catch(() => undefined);
}

export async function saveContact(details: api.ContactDetails, contactId?: string): Promise<void> {
    const contact = await (contactId ? api.patchContact(contactId, details) : api.createContact(details));
    await confirm(contact.id, contact);
}

export async function moveContact(contactId: string, position: number): Promise<void> {
    await confirm(contactId, await api.patchContact(contactId, { position }));
}

export async function shareContact(contactId: string, busId: string, shared: boolean): Promise<void> {
    await confirm(contactId, await api.setShare(contactId, busId, shared));
}

export async function removeContact(contactId: string): Promise<void> {
    await api.deleteContact(contactId);
    await confirm(contactId, null);
}
