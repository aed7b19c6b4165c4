import type { Checked, Problem, ProblemCode } from '@/src/domain/problems';
import type { PlanMark } from '@/src/domain/types';

export type RefusalDetails = Omit<Problem, 'code'> & { kept?: PlanMark[]; retryAfterMs?: number };

/** A request that the rules turn down. Thrown inside a write, it rolls the write back. */
export class Refusal extends Error {
    constructor(
        readonly code: ProblemCode,
        readonly details: RefusalDetails = {},
    ) {
        super(code);
    }
}

export function refuseIf(problem: Problem | undefined): void {
    if (!problem) return;
    const { code, ...details } = problem;
    throw new Refusal(code, details);
}

/** For a refusal that is returned from its write and not thrown, so that the try which it counted is kept. */
export function accepted<Value>(result: Checked<Value>): Value {
    refuseIf(result.problem);
    return result.value as Value;
}

export function found<Row>(row: Row | undefined, field?: string): Row {
    if (row === undefined) throw new Refusal('not_found', { field });
    return row;
}
