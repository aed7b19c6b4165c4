import { z } from 'zod';

import { createBus, deleteBus, updateBus } from '@/server/buses/buses';
import { summariesFor } from '@/server/buses/summaries';
import { busReply, busSummaryReply } from '@/server/http/replies';
import { route, type Route } from '@/server/http/route';
import { membersOf } from '@/server/members/memberships';
import { Refusal } from '@/server/refusal';
import { busPatchSchema, busSchema } from '@/src/domain/schemas';

export const busRoutes: Route[] = [
    route('GET /buses', {
        summary: 'Your buses, with today’s counts',
        access: 'signedIn',
        reply: z.object({ buses: z.array(busSummaryReply) }),
        handle: async ({ context: { store, clock }, caller }) => ({
            buses: await store.read((db) => summariesFor(db, caller.userId, clock())),
        }),
    }),
    route('POST /buses', {
        summary: 'Create a bus, as its organizer',
        access: 'signedIn',
        body: busSchema,
        reply: busReply,
        handle: ({ body, write }) => write((act) => createBus(act, body)),
    }),
    route('PATCH /buses/:busId', {
        summary: 'Change a bus’s name, school or time zone',
        access: 'organizer',
        body: busPatchSchema,
        reply: busReply,
        handle: ({ body, write }) => write((act) => updateBus(act, body)),
    }),
    route('DELETE /buses/:busId', {
        summary: 'Delete a bus whose last member you are',
        access: 'organizer',
        handle: ({ write }) =>
            write(async (act) => {
                if ((await membersOf(act.db, act.busId)).length > 1) throw new Refusal('bus_not_empty');
                await deleteBus(act, act.busId);
            }),
    }),
];
