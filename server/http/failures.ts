import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { hasZodFastifySchemaValidationErrors } from 'fastify-type-provider-zod';

import { logFailure, type Output } from '@/server/log';
import { Refusal } from '@/server/refusal';
import { SECOND } from '@/server/time';
import type { Problem, ProblemCode } from '@/src/domain/problems';
import { createTranslator } from '@/src/i18n/translator';

/** Every code that is not listed is bad input, 400. */
const STATUS_OF: Partial<Record<ProblemCode, number>> = {
    signed_out: 401,
    not_member: 403,
    not_organizer: 403,
    not_guardian: 403,
    not_yours: 403,
    not_found: 404,
    unknown: 404,
    no_school_day: 409,
    newer_write: 409,
    last_organizer: 409,
    bus_not_empty: 409,
    id_taken: 409,
    too_many_members: 409,
    too_many_children: 409,
    too_many_buses: 409,
    too_many_contacts: 409,
    expired: 410,
    revoked: 410,
    too_large: 413,
    blocked: 429,
    locked: 429,
    too_many_requests: 429,
    server_error: 500,
    mail_failed: 502,
};

const english = createTranslator();

function validationRefusal(error: FastifyError, request: FastifyRequest): Refusal | undefined {
    if (!hasZodFastifySchemaValidationErrors(error)) return undefined;
    if (error.validationContext === 'params') return new Refusal('not_found');

    const [issue] = error.validation;
    const path = issue?.instancePath.split('/').filter(Boolean) ?? [];
    const field = path.findLast((step) => !/^\d+$/.test(step));
    const { problem } = (issue?.params.params ?? {}) as { problem?: Problem };
    if (problem) return new Refusal(problem.code, { field: problem.field ?? field, max: problem.max });

    const source = error.validationContext === 'body' ? request.body : request.query;
    const given = path.reduce((value, step) => (value as Record<string, unknown> | undefined)?.[step], source);
    const isMissing = given === undefined || given === null || (Array.isArray(given) && given.length === 0);
    return new Refusal(field && isMissing ? 'required' : 'bad_input', { field });
}

/** Fastify's own refusals: unreadable JSON, a broken URL, too large a body. */
function frameworkRefusal({ statusCode = 500 }: FastifyError): Refusal | undefined {
    if (statusCode === 413) return new Refusal('too_large');
    return statusCode >= 400 && statusCode < 500 ? new Refusal('bad_input') : undefined;
}

export function sendRefusal(reply: FastifyReply, { code, details }: Refusal): FastifyReply {
    const { retryAfterMs, ...shown } = details;
    const sentence = english.t(`errors.${code}`, { max: shown.max });
    if (retryAfterMs) reply.header('retry-after', Math.ceil(retryAfterMs / SECOND));
    return reply
        .code(STATUS_OF[code] ?? 400)
        .header('cache-control', 'private, no-store')
        .send({ error: code, message: shown.field ? `${shown.field}: ${sentence}` : sentence, ...shown });
}

export function failureHandler(
    output: Output,
): (error: FastifyError, request: FastifyRequest, reply: FastifyReply) => void {
    return (error, request, reply) => {
        const refusal =
            error instanceof Refusal ? error : (validationRefusal(error, request) ?? frameworkRefusal(error));
        // The route's pattern and not the URL, which is whatever the client sent.
        if (!refusal) logFailure(output, `${request.method} ${request.routeOptions.url}`, error);
        sendRefusal(reply, refusal ?? new Refusal('server_error'));
    };
}
