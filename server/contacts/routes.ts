import { z } from 'zod';

import { addContact, contactsOwnedBy, deleteContact, setShared, updateContact } from '@/server/contacts/contacts';
import { contactReply } from '@/server/http/replies';
import { route, type Route } from '@/server/http/route';
import { contactPatchSchema, contactSchema } from '@/src/domain/schemas';

export const contactRoutes: Route[] = [
    route('GET /contacts', {
        summary: 'Your emergency contacts, in the order to try them',
        access: 'signedIn',
        reply: z.object({ contacts: z.array(contactReply) }),
        handle: async ({ context, caller }) => ({ contacts: await contactsOwnedBy(context.store.db, caller.userId) }),
    }),
    route('POST /contacts', {
        summary: 'Add a contact, private until you share it',
        access: 'signedIn',
        body: contactSchema,
        reply: contactReply,
        handle: ({ body, write }) => write((act) => addContact(act, body)),
    }),
    route('PATCH /contacts/:contactId', {
        summary: 'Change or move a contact of yours',
        access: 'signedIn',
        body: contactPatchSchema,
        reply: contactReply,
        handle: ({ params, body, write }) => write((act) => updateContact(act, params.contactId, body)),
    }),
    route('DELETE /contacts/:contactId', {
        summary: 'Delete a contact of yours, and every share of it',
        access: 'signedIn',
        handle: ({ params, write }) => write((act) => deleteContact(act, params.contactId)),
    }),
    route('PUT /contacts/:contactId/shares/:busId', {
        summary: 'Share a contact of yours with a bus',
        access: 'member',
        reply: contactReply,
        handle: ({ params, write }) => write((act) => setShared(act, params.contactId, true)),
    }),
    route('DELETE /contacts/:contactId/shares/:busId', {
        summary: 'Withdraw a contact of yours from a bus',
        access: 'member',
        reply: contactReply,
        handle: ({ params, write }) => write((act) => setShared(act, params.contactId, false)),
    }),
];
