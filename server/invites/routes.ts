import { z } from 'zod';

import { busReply, inviteReply } from '@/server/http/replies';
import { route, type Route } from '@/server/http/route';
import { createInvite, invitesOf, joinBus, revokeInvites } from '@/server/invites/invites';
import { accepted, found } from '@/server/refusal';
import { cleanCode } from '@/src/domain/codes';
import { inviteSchema, joinSchema } from '@/src/domain/schemas';

export const inviteRoutes: Route[] = [
    route('POST /buses/join', {
        summary: 'Join a bus with an invite code',
        access: 'signedIn',
        body: joinSchema,
        reply: busReply,
        async handle({ context, body, write }) {
            const codeHash = context.keyedHash('invite', cleanCode(body.code));
            return accepted(await write((act) => joinBus(act, codeHash)));
        },
    }),
    route('POST /buses/:busId/invites', {
        summary: 'Register an invite code that the app made',
        access: 'organizer',
        body: inviteSchema,
        reply: inviteReply.extend({ joinUrl: z.string() }),
        async handle({ context, body, write }) {
            const invite = accepted(await write((act) => createInvite(act, context.keyedHash('invite', body.code))));
            return { ...invite, joinUrl: `${context.publicUrl}/join-bus` };
        },
    }),
    route('GET /buses/:busId/invites', {
        summary: 'The bus’s invites, newest first, revoked and expired ones included',
        access: 'organizer',
        reply: z.object({ invites: z.array(inviteReply) }),
        handle: async ({ context, params }) => ({ invites: await invitesOf(context.store.db, params.busId) }),
    }),
    route('DELETE /buses/:busId/invites/:inviteId', {
        summary: 'Revoke an invite',
        access: 'organizer',
        handle: ({ params: { inviteId }, write }) =>
            write(async (act) => {
                found((await invitesOf(act.db, act.busId)).find(({ id }) => id === inviteId));
                await revokeInvites(act, inviteId);
            }),
    }),
];
