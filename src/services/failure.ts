import type { Problem, ProblemCode } from '@/src/domain/problems';
import type { PlanMark } from '@/src/domain/types';

/** What the server refused, or what went wrong before it could answer. */
export type Failure = Omit<Problem, 'code'> & { code: ProblemCode | 'unreachable' | 'device'; kept?: PlanMark[] };

export class FailureError extends Error {
    constructor(readonly failure: Failure) {
        super(failure.code);
    }
}

export function failureOf(error: unknown): Failure {
    return error instanceof FailureError ? error.failure : { code: 'device' };
}

/** Null for a call cut short by a sign-out, which is nothing to show to whoever signs in next. */
export function failureToShow(error: unknown): Failure | null {
    const failure = failureOf(error);
    return failure.code === 'signed_out' ? null : failure;
}

const PASSING: Failure['code'][] = ['unreachable', 'device', 'server_error', 'mail_failed', 'too_many_requests'];

/** Whether the same request may succeed later. */
export function mayPass({ code }: Failure): boolean {
    return PASSING.includes(code);
}
