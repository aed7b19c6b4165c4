import type { AddressInfo } from 'node:net';

import type { FastifyInstance } from 'fastify';

import { Standings } from '@/server/auth/standings';
import type { Context } from '@/server/context';
import { openStore } from '@/server/db/store';
import { buildApp } from '@/server/http/app';
import { runJobs } from '@/server/jobs';
import type { Output } from '@/server/log';
import { createMailer } from '@/server/mail/mailer';
import { loadKeyedHash } from '@/server/secret';
import type { Settings } from '@/server/settings';
import { Snapshots } from '@/server/snapshot/cache';
import { SECOND, type Clock } from '@/server/time';

const SHUTDOWN_GRACE_MS = 5 * SECOND;

export type ServerOptions = {
    settings: Settings;
    clock?: Clock;
    output?: Output;
    /** False leaves the background jobs to the caller, through `runJobsOnce`. */
    jobs?: boolean;
    /** Runs on the open database before the first request. */
    prepare?: (context: Context) => Promise<void>;
};

export type RunningServer = { url: string; app: FastifyInstance; context: Context; close(): Promise<void> };

/** Lets requests in flight finish. Node closes only the connections that are idle when it is asked, so it is asked often. */
async function drain(app: FastifyInstance): Promise<void> {
    const sweep = setInterval(() => app.server.closeIdleConnections(), 50);
    const deadline = setTimeout(() => app.server.closeAllConnections(), SHUTDOWN_GRACE_MS);
    await app.close();
    clearInterval(sweep);
    clearTimeout(deadline);
}

export async function startServer(options: ServerOptions): Promise<RunningServer> {
    const { settings, clock = () => Date.now(), output = console, jobs = true, prepare } = options;
    const { smtpUrl, mailFrom, host, port } = settings;
    const publicUrlOn = (port: number) => settings.publicUrl ?? new URL(`http://localhost:${port}`).origin;
    const stop = new AbortController();
    const store = await openStore(settings, clock);

    try {
        const context: Context = {
            settings,
            publicUrl: publicUrlOn(port),
            clock,
            output,
            store,
            standings: new Standings(store),
            snapshots: new Snapshots(store),
            keyedHash: await loadKeyedHash(settings, store.db),
            mailer: smtpUrl ? await createMailer(smtpUrl, new URL(publicUrlOn(port)).hostname, mailFrom) : null,
            stopping: stop.signal,
        };
        await prepare?.(context);
        const app = await buildApp(context);
        const url = await app.listen({ host, port });
        // Port 0 becomes a real one only now.
        context.publicUrl = publicUrlOn((app.server.address() as AddressInfo).port);
        const jobsDone = jobs && runJobs(context);

        const close = async () => {
            stop.abort();
            store.changes.wakeAll();
            await Promise.all([drain(app), jobsDone]);
            await store.close();
        };
        return { url, app, context, close };
    } catch (error) {
        await store.close();
        throw error;
    }
}
