import { setTimeout as sleep } from 'node:timers/promises';

import type { Context } from '@/server/context';
import { prune } from '@/server/db/prune';
import { logFailure } from '@/server/log';
import { sendDueMail } from '@/server/mail/outbox';
import { SECOND } from '@/server/time';
import { warnLoneRiders } from '@/server/warnings/oneRider';

type Job = { name: string; everyMs: number; run(context: Context): Promise<void> };

const JOBS: Job[] = [
    { name: 'The one-rider check', everyMs: 3 * SECOND, run: warnLoneRiders },
    { name: 'Mailing warnings', everyMs: 2 * SECOND, run: sendDueMail },
    { name: 'Pruning', everyMs: 10 * SECOND, run: prune },
];

async function repeat(context: Context, { name, everyMs, run }: Job): Promise<void> {
    const { stopping, output } = context;
    let isFailing = false;
    while (!stopping.aborted) {
        try {
            await run(context);
            isFailing = false;
        } catch (error) {
            // An outage is logged once, not every few seconds.
            if (!isFailing) logFailure(output, name, error);
            isFailing = true;
        }
        await sleep(everyMs, undefined, { signal: stopping }).catch(() => {});
    }
}

/** Each job has its own loop, so a slow mail server delays no warning. Resolves once all have stopped. */
export async function runJobs(context: Context): Promise<void> {
    await Promise.all(JOBS.map((job) => repeat(context, job)));
}

export async function runJobsOnce(context: Context): Promise<void> {
    for (const { name, run } of JOBS) await run(context).catch((error) => logFailure(context.output, name, error));
}
