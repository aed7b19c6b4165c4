import type { OwnContact } from '@/src/domain/types';
import { client, type Repeatable } from '@/src/services/client';

export type ContactDetails = { name: string; relation: string; phone: string; region?: string };

export async function fetchContacts(): Promise<OwnContact[]> {
    return (await client.get<{ contacts: OwnContact[] }>('/contacts')).data.contacts;
}

export async function createContact(details: Repeatable<ContactDetails>): Promise<OwnContact> {
    return (await client.post<OwnContact>('/contacts', details)).data;
}

export async function patchContact(
    contactId: string,
    change: ContactDetails | { position: number },
): Promise<OwnContact> {
    return (await client.patch<OwnContact>(`/contacts/${contactId}`, change)).data;
}

export async function deleteContact(contactId: string): Promise<void> {
    await client.delete(`/contacts/${contactId}`);
}

export async function setShare(contactId: string, busId: string, shared: boolean): Promise<OwnContact> {
    const url = `/contacts/${contactId}/shares/${busId}`;
    return (await client.request<OwnContact>({ method: shared ? 'PUT' : 'DELETE', url })).data;
}
