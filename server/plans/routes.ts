import { editReply } from '@/server/http/replies';
import { route, type Route } from '@/server/http/route';
import { saveEdit } from '@/server/plans/edits';
import { Refusal } from '@/server/refusal';
import { editSchema } from '@/src/domain/schemas';

export const planRoutes: Route[] = [
    route('POST /buses/:busId/edits', {
        summary: 'Set or clear your children’s status for a date, a range or a routine',
        access: 'member',
        body: editSchema,
        reply: editReply,
        async handle({ body, write }) {
            const { applied, reply } = await write((act) => saveEdit(act, body.edit, body.ageMs));
            if (!applied) throw new Refusal('newer_write', { kept: reply.kept });
            return reply;
        },
    }),
];
