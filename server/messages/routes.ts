import { z } from 'zod';

import { messageReply } from '@/server/http/replies';
import { route, type Route } from '@/server/http/route';
import { deletePost, markRead, pageOf, post } from '@/server/messages/thread';
import { messagesQuerySchema, postSchema } from '@/src/domain/schemas';

export const messageRoutes: Route[] = [
    route('GET /buses/:busId/messages', {
        summary: 'The latest 50 messages, or the 50 before one, oldest first',
        access: 'member',
        query: messagesQuerySchema,
        reply: z.object({ messages: z.array(messageReply), hasMore: z.boolean() }),
        handle: ({ context, params, query }) => pageOf(context.store.db, params.busId, query.before),
    }),
    route('POST /buses/:busId/messages', {
        summary: 'Post a message',
        access: 'member',
        body: postSchema,
        reply: messageReply,
        handle: ({ body, write }) => write((act) => post(act, body.body, body.id ?? undefined)),
    }),
    route('DELETE /buses/:busId/messages/:messageId', {
        summary: 'Erase a post of yours',
        access: 'member',
        handle: ({ params, write }) => write((act) => deletePost(act, params.messageId)),
    }),
    route('POST /buses/:busId/messages/read', {
        summary: 'Mark the thread as read',
        access: 'member',
        handle: ({ write }) => write(markRead),
    }),
];
