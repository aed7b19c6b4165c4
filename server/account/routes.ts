import { deleteAccount, updateAccount } from '@/server/account/accounts';
import { getUser } from '@/server/account/users';
import { userReply } from '@/server/http/replies';
import { route, type Route } from '@/server/http/route';
import { accountPatchSchema } from '@/src/domain/schemas';

export const accountRoutes: Route[] = [
    route('GET /account', {
        summary: 'Your account',
        access: 'signedIn',
        reply: userReply,
        handle: ({ context, caller }) => getUser(context.store.db, caller.userId),
    }),
    route('PATCH /account', {
        summary: 'Change your name, language, appearance or notification switches',
        access: 'signedIn',
        body: accountPatchSchema,
        reply: userReply,
        handle: ({ body, write }) => write((act) => updateAccount(act, body)),
    }),
    route('DELETE /account', {
        summary: 'Leave every bus and delete your account',
        access: 'signedIn',
        reply: userReply,
        handle: ({ context, write }) => write((act) => deleteAccount(context, act)),
    }),
];
