import { requireAmong, type BusCaller } from '@/server/access';
import { snapshotReply } from '@/server/http/replies';
import { route, type Route } from '@/server/http/route';
import { holdWhileCurrent } from '@/server/snapshot/hold';
import { windowStart } from '@/server/snapshot/window';
import { snapshotQuerySchema } from '@/src/domain/schemas';
import type { IsoDate } from '@/src/domain/types';

const ACCEPTS_GZIP = /\bgzip\b(?! *; *q=0(?:\.0*)? *(?:,|$))/i;

function etagOf(revisionTag: string, from: IsoDate): string {
    return `"${revisionTag}.${from}"`;
}

export const snapshotRoutes: Route[] = [
    route('GET /buses/:busId/snapshot', {
        summary: 'All that the Board, Calendar and Emergency contacts show; 304 when If-None-Match is current',
        access: 'member',
        query: snapshotQuerySchema,
        reply: snapshotReply.optional(),
        async handle({ context, caller, query, request, response }) {
            const { 'if-none-match': held = '', 'accept-encoding': encodings = '' } = request.headers;
            const startFor = ({ timeZone }: BusCaller) => windowStart(timeZone, context.clock(), query.from);
            // `includes` also finds the tag in a list, or after a proxy has marked it weak.
            const isCurrent = (reader: BusCaller) => held.includes(etagOf(reader.revisionTag, startFor(reader)));

            const reader =
                query.wait && isCurrent(caller)
                    ? await holdWhileCurrent(context, caller, response.raw, query.wait, isCurrent)
                    : caller;
            const { busId, revisionTag } = reader;
            const from = startFor(reader);
            const etag = etagOf(revisionTag, from);
            if (held.includes(etag)) {
                response.code(304).header('etag', etag);
                return undefined;
            }

            const encoding = ACCEPTS_GZIP.test(encodings) ? 'gzip' : 'identity';
            const snapshot = await context.snapshots.get({ busId, revisionTag, from, encoding });
            requireAmong(reader, snapshot.memberIds);
            if (encoding === 'gzip') response.header('content-encoding', encoding);
            response
                .header('etag', etagOf(snapshot.revisionTag, from))
                .header('vary', 'accept-encoding')
                .type('application/json; charset=utf-8');
            return snapshot.bytes;
        },
    }),
];
