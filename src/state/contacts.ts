import { create } from 'zustand';

import type { OwnContact } from '@/src/domain/types';
import { requireGenuine } from '@/src/services/client';
import * as api from '@/src/services/contactsApi';
import { failureToShow, type Failure } from '@/src/services/failure';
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

let lastTurn = 0;
let shownTurn = 0;

/** A list that was asked for before the one on screen would flip a confirmed switch back. */
async function keep(contacts: OwnContact[], turn: number): Promise<void> {
    if (turn < shownTurn) return;
    shownTurn = turn;
    useOwnContacts.setState({ contacts, failure: null });
    await save('contacts', contacts);
}

export async function refreshContacts(): Promise<void> {
    const turn = ++lastTurn;
    try {
        const contacts = await api.fetchContacts();
        requireGenuine(Array.isArray(contacts));
        await keep(contacts, turn);
    } catch (error) {
        if (turn > shownTurn) useOwnContacts.setState({ failure: failureToShow(error) });
    }
}

/** Takes in what the server confirmed, then refreshes the copy of each bus that shows or showed the contact. */
async function confirm(contactId: string, confirmed: OwnContact | null): Promise<void> {
    const known = useOwnContacts.getState().contacts ?? [];
    const contacts = known.filter((contact) => contact.id !== contactId);
    if (confirmed) contacts.splice(confirmed.position, 0, confirmed);
    await keep(contacts, ++lastTurn);
    // Replies to two changes can cross, and the list may not have loaded yet.
    void refreshContacts();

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
