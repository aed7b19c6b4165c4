import { z } from 'zod';

import { notificationReply } from '@/server/http/replies';
import { route, type Route } from '@/server/http/route';
import { notificationsFor, pushGateway } from '@/server/push/gateway';
import { pushTokenRemovalSchema, pushTokenSchema } from '@/src/domain/schemas';

export const pushRoutes: Route[] = [
    route('PUT /push-tokens', {
        summary: 'Register this device',
        access: 'signedIn',
        body: pushTokenSchema,
        handle: ({ body, write }) => write((act) => pushGateway(act).register(act.userId, body.token, body.platform)),
    }),
    route('DELETE /push-tokens', {
        summary: 'Forget a device of yours',
        access: 'signedIn',
        body: pushTokenRemovalSchema,
        handle: ({ body: { token }, write }) =>
            write(async (act) => {
                const device = act.db.selectFrom('push_tokens').select('userId').where('token', '=', token);
                if ((await device.executeTakeFirst())?.userId === act.userId) await pushGateway(act).unregister(token);
            }),
    }),
    route('GET /notifications', {
        summary: 'Your notifications of the last 7 days, oldest first',
        access: 'signedIn',
        reply: z.object({ notifications: z.array(notificationReply) }),
        handle: async ({ context: { store, clock }, caller }) => ({
            notifications: await notificationsFor(store.db, caller.userId, clock()),
        }),
    }),
];
