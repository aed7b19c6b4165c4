import type { FastifyReply, FastifyRequest } from 'fastify';
import type { z } from 'zod';

import type { Access, Act, BusAct, BusCaller, Caller } from '@/server/access';
import type { Context } from '@/server/context';
import type { Role } from '@/src/domain/types';

type ParamNames<Path> = Path extends `${string}:${infer Rest}`
    ? Rest extends `${infer Name}/${infer Tail}`
        ? Name | ParamNames<Tail>
        : Rest
    : never;

type Method = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';

type Call<Path, Who extends Access, Body, Query> = {
    context: Context;
    caller: Who extends Role ? BusCaller : Who extends 'signedIn' ? Caller : undefined;
    params: Record<ParamNames<Path>, string>;
    body: Body;
    query: Query;
    /** One transaction as the caller, whose access is checked again inside it. */
    write<Result>(work: (act: Who extends Role ? BusAct : Act) => Promise<Result>): Promise<Result>;
    request: FastifyRequest;
    response: FastifyReply;
};

type Definition<Path, Who extends Access, Body, Query, Reply> = {
    summary: string;
    /** `member` and `organizer` are of the `:busId` in the path. */
    access: Who;
    body?: z.ZodType<Body>;
    query?: z.ZodType<Query>;
    /** Fields that it does not name are left out of the reply. Without it, the reply is 204. */
    reply?: z.ZodType<Reply>;
    handle(call: Call<Path, Who, Body, Query>): Promise<NoInfer<Reply> | Buffer>;
};

export type Route = Definition<string, Access, unknown, unknown, unknown> & { method: Method; url: string };

export function route<Path extends `${Method} /${string}`, Who extends Access, Body, Query, Reply = void>(
    path: Path,
    definition: Definition<Path, Who, Body, Query, Reply>,
): Route {
    const [method, url] = path.split(' ');
    return { ...definition, method, url } as unknown as Route;
}
