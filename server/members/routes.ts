import { requireRightToRemove } from '@/server/access';
import { memberReply } from '@/server/http/replies';
import { route, type Route } from '@/server/http/route';
import { leaveBus, removeMember } from '@/server/members/departures';
import { setRole } from '@/server/members/memberships';
import { memberPatchSchema } from '@/src/domain/schemas';

export const memberRoutes: Route[] = [
    route('PATCH /buses/:busId/members/:userId', {
        summary: 'Make a member an organizer, or the reverse',
        access: 'organizer',
        body: memberPatchSchema,
        reply: memberReply,
        handle: ({ params, body, write }) => write((act) => setRole(act, params.userId, body.role)),
    }),
    route('DELETE /buses/:busId/members/:userId', {
        summary: 'Leave, with your own id, or remove a member and revoke the live invite codes',
        access: 'member',
        handle: ({ params: { userId }, write }) =>
            write((act) => {
                requireRightToRemove(act, userId);
                return userId === act.userId ? leaveBus(act, act.busId) : removeMember(act, userId);
            }),
    }),
];
