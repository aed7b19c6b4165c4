import { addHoliday, deleteHoliday } from '@/server/holidays/holidays';
import { holidayReply } from '@/server/http/replies';
import { route, type Route } from '@/server/http/route';
import { holidaySchema } from '@/src/domain/schemas';

export const holidayRoutes: Route[] = [
    route('POST /buses/:busId/holidays', {
        summary: 'Add a holiday',
        access: 'organizer',
        body: holidaySchema,
        reply: holidayReply,
        handle: ({ body, write }) => write((act) => addHoliday(act, body)),
    }),
    route('DELETE /buses/:busId/holidays/:holidayId', {
        summary: 'Delete a holiday, so that plans apply on its days again',
        access: 'organizer',
        handle: ({ params, write }) => write((act) => deleteHoliday(act, params.holidayId)),
    }),
];
