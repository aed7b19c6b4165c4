import swagger from '@fastify/swagger';
import Fastify, { type FastifyInstance } from 'fastify';
import {
    jsonSchemaTransform,
    jsonSchemaTransformObject,
    serializerCompiler,
    validatorCompiler,
} from 'fastify-type-provider-zod';

import { version } from '@/package.json';
import type { Context } from '@/server/context';
import { failureHandler, sendRefusal } from '@/server/http/failures';
import { mountRoutes } from '@/server/http/mount';
import { Refusal } from '@/server/refusal';
import { ROUTES } from '@/server/routes';
import { SECOND } from '@/server/time';
import { serveWebApp } from '@/server/web/pages';

const MAX_BODY_BYTES = 64 * 1024;

const API_HEADERS = {
    'cache-control': 'private, no-store',
    'x-content-type-options': 'nosniff',
    'content-security-policy': "default-src 'none'; frame-ancestors 'none'",
};

/** HTTP clients label an empty body with whatever type they default to, so an empty one passes under any. */
function acceptJsonOrNothing(app: FastifyInstance): void {
    const parseJson = app.getDefaultJsonParser('error', 'error');
    app.removeAllContentTypeParsers();
    app.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, text, done) =>
        text ? parseJson(request, text, done) : done(null),
    );
    app.addContentTypeParser<Buffer>('*', { parseAs: 'buffer' }, (_request, bytes, done) =>
        done(bytes.length > 0 ? new Refusal('bad_input', { field: 'Content-Type' }) : null),
    );
}

export async function buildApp(context: Context): Promise<FastifyInstance> {
    const { settings, output } = context;
    const onFailure = failureHandler(output);
    const app = Fastify({
        bodyLimit: MAX_BODY_BYTES,
        requestTimeout: 30 * SECOND,
        trustProxy: settings.trustProxy.length > 0 && settings.trustProxy,
        frameworkErrors: onFailure,
        // What arrives during shutdown is served, since the database closes last.
        return503OnClosing: false,
    });
    app.setValidatorCompiler(validatorCompiler);
    app.setSerializerCompiler(serializerCompiler);
    app.setErrorHandler(onFailure);
    app.setNotFoundHandler((_request, reply) => sendRefusal(reply, new Refusal('not_found')));
    acceptJsonOrNothing(app);

    await app.register(swagger, {
        openapi: {
            openapi: '3.1.0',
            info: { title: 'School Walk', version },
            components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
        },
        transform: jsonSchemaTransform,
        transformObject: jsonSchemaTransformObject,
    });
    await app.register(async (api) => {
        api.addHook('onRequest', (_request, reply, done) => {
            reply.headers(API_HEADERS);
            done();
        });
        mountRoutes(api, context, ROUTES);
    });
    await app.register((web) => serveWebApp(web, context));
    return app;
}
