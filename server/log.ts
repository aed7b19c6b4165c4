export type Output = { log(line: string): void; error(line: string): void };

/** Logs an error's kind and place. Its message is left out: drivers quote the values that they choked on. */
export function logFailure(output: Output, task: string, failure: unknown): void {
    const error: Partial<NodeJS.ErrnoException> = failure instanceof Error ? failure : {};
    const frames = (error.stack ?? '').replace(error.message ?? '', '').match(/^ +at .*$/gm) ?? [];
    const kind = [error.name ?? 'Unknown error', error.code].filter(Boolean).join(' ');
    output.error([`${task} failed: ${kind}`, ...frames.slice(0, 6)].join('\n'));
}
