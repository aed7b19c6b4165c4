import { normalizeIP } from '@fastify/rate-limit';
import type { FastifyRequest } from 'fastify';

import type { Write } from '@/server/db/store';
import { Refusal } from '@/server/refusal';
import { DAY, HOUR, MINUTE, timestamp } from '@/server/time';
import type { ProblemCode } from '@/src/domain/problems';

/** Limits that are counted in the database, so that they hold across restarts and processes. */

type Quota = { name: string; max: number; withinMs: number };
type LockOut = Quota & { forMs: number; code: ProblemCode };

export const CODES_PER_ADDRESS: Quota = { name: 'code', max: 5, withinMs: 10 * MINUTE };
export const CODES_PER_NETWORK: Quota = { name: 'network-code', max: 100, withinMs: 10 * MINUTE };
export const CHALLENGES_PER_NETWORK: Quota = { name: 'network-challenge', max: 300, withinMs: 10 * MINUTE };
export const INVITES_PER_USER: Quota = { name: 'invite', max: 20, withinMs: HOUR };
export const WRONG_CODES: LockOut = { name: 'wrong-code', max: 5, withinMs: DAY, forMs: 15 * MINUTE, code: 'locked' };
export const FAILED_JOINS: LockOut = {
    name: 'failed-join',
    max: 5,
    withinMs: 10 * MINUTE,
    forMs: 15 * MINUTE,
    code: 'blocked',
};

/** An IPv6 client owns a whole /64, which counts as one address. */
export function networkOf(request: FastifyRequest): string {
    return normalizeIP(request.ip ?? '');
}

/** How long each attempt still counts, shortest first. */
async function standing({ db, now, at }: Write, key: string): Promise<number[]> {
    const rows = await db
        .selectFrom('attempts')
        .select('expiresAt')
        .where('key', '=', key)
        .where('expiresAt', '>', at)
        .orderBy('expiresAt')
        .execute();
    return rows.map(({ expiresAt }) => Date.parse(expiresAt) - now);
}

async function record({ db, now }: Write, key: string, forMs: number): Promise<void> {
    await db
        .insertInto('attempts')
        .values({ key, expiresAt: timestamp(now + forMs) })
        .execute();
}

export async function spend(write: Write, quota: Quota, subject: string): Promise<void> {
    const key = `${quota.name} ${subject}`;
    await write.lock('limit', key);
    const spent = await standing(write, key);
    if (spent.length >= quota.max) throw new Refusal('too_many_requests', { retryAfterMs: spent[0] });
    await record(write, key, quota.withinMs);
}

/** The caller holds the subject's lock from here until its failure is counted, so tries can't run side by side. */
export async function refuseIfLockedOut(write: Write, rule: LockOut, subject: string): Promise<void> {
    const [retryAfterMs] = await standing(write, `${rule.name}-lock ${subject}`);
    if (retryAfterMs) throw new Refusal(rule.code, { retryAfterMs });
}

export async function forgetFailures({ db }: Write, rule: LockOut, subject: string): Promise<void> {
    await db.deleteFrom('attempts').where('key', '=', `${rule.name} ${subject}`).execute();
}

export async function countFailure(write: Write, rule: LockOut, subject: string): Promise<void> {
    const key = `${rule.name} ${subject}`;
    if ((await standing(write, key)).length + 1 < rule.max) return record(write, key, rule.withinMs);
    await forgetFailures(write, rule, subject);
    await record(write, `${rule.name}-lock ${subject}`, rule.forMs);
}
