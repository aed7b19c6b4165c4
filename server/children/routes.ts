import { writeAsGuardian } from '@/server/access';
import { addChild, linkGuardian, renameChild, unlinkGuardian } from '@/server/children/children';
import { childReply } from '@/server/http/replies';
import { route, type Route } from '@/server/http/route';
import { childPatchSchema, childSchema } from '@/src/domain/schemas';

export const childRoutes: Route[] = [
    route('POST /buses/:busId/children', {
        summary: 'Add a child of yours',
        access: 'member',
        body: childSchema,
        reply: childReply,
        handle: ({ body, write }) => write((act) => addChild(act, body)),
    }),
    route('PATCH /children/:childId', {
        summary: 'Rename a child of yours',
        access: 'signedIn',
        body: childPatchSchema,
        reply: childReply,
        handle: ({ context, caller, params: { childId }, body }) =>
            writeAsGuardian(context, caller, childId, (act) => renameChild(act, childId, body.name)),
    }),
    route('DELETE /children/:childId', {
        summary: 'Take yourself off a child, who stays while another guardian does',
        access: 'signedIn',
        handle: ({ context, caller, params: { childId } }) =>
            writeAsGuardian(context, caller, childId, (act) => unlinkGuardian(act, childId, act.userId)),
    }),
    route('PUT /children/:childId/guardians/:userId', {
        summary: 'Link another member as co-guardian',
        access: 'signedIn',
        reply: childReply,
        handle: ({ context, caller, params: { childId, userId } }) =>
            writeAsGuardian(context, caller, childId, (act) => linkGuardian(act, childId, userId)),
    }),
    route('DELETE /children/:childId/guardians/:userId', {
        summary: 'Undo a link that is yours or that you made',
        access: 'signedIn',
        handle: ({ context, caller, params: { childId, userId } }) =>
            writeAsGuardian(context, caller, childId, (act) => unlinkGuardian(act, childId, userId)),
    }),
];
