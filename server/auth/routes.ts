import { deliveryOf, sendCode, signInWithCode } from '@/server/auth/codes';
import { endSession } from '@/server/auth/sessions';
import { deliveryReply, signInReply } from '@/server/http/replies';
import { route, type Route } from '@/server/http/route';
import { networkOf } from '@/server/limits/attempts';
import { codeRequestSchema, codeVerifySchema } from '@/src/domain/schemas';

export const authRoutes: Route[] = [
    route('POST /auth/otp/request', {
        summary: 'Send a sign-in code',
        access: 'anyone',
        body: codeRequestSchema,
        reply: deliveryReply,
        async handle({ context, body, request }) {
            await sendCode(context, body, networkOf(request));
            return { delivery: deliveryOf(context) };
        },
    }),
    route('POST /auth/otp/verify', {
        summary: 'Sign in with a code, making the account if it is new',
        access: 'anyone',
        body: codeVerifySchema,
        reply: signInReply,
        handle: ({ context, body }) => signInWithCode(context, body, body.code),
    }),
    route('POST /auth/signout', {
        summary: 'End this sign-in',
        access: 'signedIn',
        handle: ({ context, caller }) => endSession(context, caller.tokenHash),
    }),
];
