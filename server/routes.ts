import { z } from 'zod';

import { accountRoutes } from '@/server/account/routes';
import { deliveryOf } from '@/server/auth/codes';
import { authRoutes } from '@/server/auth/routes';
import { busRoutes } from '@/server/buses/routes';
import { childRoutes } from '@/server/children/routes';
import { contactRoutes } from '@/server/contacts/routes';
import { holidayRoutes } from '@/server/holidays/routes';
import { deliveryReply } from '@/server/http/replies';
import { route, type Route } from '@/server/http/route';
import { inviteRoutes } from '@/server/invites/routes';
import { memberRoutes } from '@/server/members/routes';
import { messageRoutes } from '@/server/messages/routes';
import { associationRoutes } from '@/server/passkeys/association';
import { passkeyRoutes } from '@/server/passkeys/routes';
import { planRoutes } from '@/server/plans/routes';
import { pushRoutes } from '@/server/push/routes';
import { snapshotRoutes } from '@/server/snapshot/routes';

export const ROUTES: Route[] = [
    route('GET /health', {
        summary: 'Whether the server and its database answer',
        access: 'anyone',
        reply: deliveryReply.extend({ status: z.literal('ok') }),
        async handle({ context }) {
            await context.store.db.selectFrom('schema_versions').select('version').execute();
            return { status: 'ok' as const, delivery: deliveryOf(context) };
        },
    }),
    route('GET /openapi.json', {
        summary: 'This document',
        access: 'anyone',
        reply: z.unknown(),
        handle: async ({ request }) => request.server.swagger(),
    }),
    ...authRoutes,
    ...passkeyRoutes,
    ...associationRoutes,
    ...accountRoutes,
    ...busRoutes,
    ...inviteRoutes,
    ...memberRoutes,
    ...snapshotRoutes,
    ...childRoutes,
    ...planRoutes,
    ...holidayRoutes,
    ...messageRoutes,
    ...contactRoutes,
    ...pushRoutes,
];
