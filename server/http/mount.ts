import type { FastifyInstance, FastifyRequest, FastifySchema } from 'fastify';
import { z } from 'zod';

import { admit, writeAs, type Caller } from '@/server/access';
import { hashToken, isUseDue, recordUse } from '@/server/auth/sessions';
import type { Claim } from '@/server/auth/standings';
import type { Context } from '@/server/context';
import { failureReply } from '@/server/http/replies';
import type { Route } from '@/server/http/route';
import { networkOf } from '@/server/limits/attempts';
import { createWriteLimit } from '@/server/limits/writes';
import { ID_PATTERN } from '@/src/domain/schemas';

declare module 'fastify' {
    interface FastifyRequest {
        caller: Caller | undefined;
    }
}

const BEARER = /^bearer +(\S+)$/i;
const pathId = z.string().regex(ID_PATTERN).toLowerCase();

function claimOf({ headers, params }: FastifyRequest): Claim {
    const { busId = '' } = params as { busId?: string };
    return {
        tokenHash: hashToken(BEARER.exec(headers.authorization ?? '')?.[1] ?? ''),
        busId: ID_PATTERN.test(busId) ? busId.toLowerCase() : '',
    };
}

function schemaOf({ url, summary, access, body, query, reply }: Route): FastifySchema {
    const names = url.match(/(?<=:)\w+/g);
    return {
        summary,
        ...(access !== 'anyone' && { security: [{ bearer: [] }] }),
        ...(names && { params: z.object(Object.fromEntries(names.map((name) => [name, pathId]))) }),
        ...(body && { body }),
        ...(query && { querystring: query }),
        response: { ...(reply ? { 200: reply } : { 204: z.null().describe('Done') }), default: failureReply },
    };
}

export function mountRoutes(app: FastifyInstance, context: Context, routes: Route[]): void {
    const countWrite = createWriteLimit(context.clock);
    app.decorateRequest('caller');

    for (const route of routes) {
        const { method, url, access } = route;

        // Runs before the body is read, so a stranger costs no parsing and learns nothing from validation.
        const identify = async (request: FastifyRequest) => {
            const caller = (request.caller = await admit(context, claimOf(request), access));
            if (isUseDue(caller.lastUsedAt, context.clock())) await recordUse(context, caller.tokenHash);
        };

        app.route({
            method,
            url,
            schema: schemaOf(route),
            onRequest: access === 'anyone' ? [] : [identify],
            handler(request, response) {
                const { caller, params, body, query } = request;
                if (method !== 'GET') countWrite(caller?.userId ?? networkOf(request));
                if (!route.reply) response.code(204);
                return route.handle({
                    context,
                    caller,
                    params: params as object,
                    body,
                    query,
                    write: (work) => writeAs(context, { busId: '', ...(caller as Caller) }, access, work),
                    request,
                    response,
                });
            },
        });
    }
}
