import { z } from 'zod';

import { requireOwner } from '@/server/access';
import { challengeReply, passkeyReply, signInReply } from '@/server/http/replies';
import { route, type Route } from '@/server/http/route';
import { networkOf } from '@/server/limits/attempts';
import {
    finishAssertion,
    finishRegistration,
    passkeysOf,
    startAssertion,
    startRegistration,
} from '@/server/passkeys/ceremonies';
import { found } from '@/server/refusal';
import { passkeyAnswerSchema } from '@/src/domain/schemas';

export const passkeyRoutes: Route[] = [
    route('POST /auth/passkeys/register/options', {
        summary: 'Begin adding a passkey',
        access: 'signedIn',
        reply: challengeReply,
        handle: ({ context, caller, request }) => startRegistration(context, caller.userId, networkOf(request)),
    }),
    route('POST /auth/passkeys/register/verify', {
        summary: 'Finish adding a passkey',
        access: 'signedIn',
        body: passkeyAnswerSchema,
        reply: passkeyReply,
        handle: ({ context, caller, body }) => finishRegistration(context, caller.userId, body),
    }),
    route('POST /auth/passkeys/assert/options', {
        summary: 'Begin signing in with a passkey',
        access: 'anyone',
        reply: challengeReply,
        handle: ({ context, request }) => startAssertion(context, networkOf(request)),
    }),
    route('POST /auth/passkeys/assert/verify', {
        summary: 'Finish signing in with a passkey',
        access: 'anyone',
        body: passkeyAnswerSchema,
        reply: signInReply,
        handle: ({ context, body }) => finishAssertion(context, body),
    }),
    route('GET /auth/passkeys', {
        summary: 'Your passkeys',
        access: 'signedIn',
        reply: z.object({ passkeys: z.array(passkeyReply) }),
        handle: async ({ context, caller }) => ({ passkeys: await passkeysOf(context.store.db, caller.userId) }),
    }),
    route('DELETE /auth/passkeys/:passkeyId', {
        summary: 'Remove a passkey of yours',
        access: 'signedIn',
        handle: ({ params: { passkeyId }, write }) =>
            write(async (act) => {
                const passkey = act.db.selectFrom('passkeys').select('userId').where('id', '=', passkeyId);
                requireOwner(act, found(await passkey.executeTakeFirst()).userId);
                await act.db.deleteFrom('passkeys').where('id', '=', passkeyId).execute();
            }),
    }),
];
