const RIGHT_TO_LEFT = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;

/** Fences off a value that runs the other way, so that a name can't reorder the sentence round it. */
export function isolate(value: string, inRightToLeftText: boolean): string {
    return inRightToLeftText || RIGHT_TO_LEFT.test(value) ? `\u2068${value}\u2069` : value;
}

/** For phone numbers and codes, whose groups would otherwise swap places in right-to-left text. */
export function leftToRight(value: string, inRightToLeftText: boolean): string {
    return inRightToLeftText ? `\u2066${value}\u2069` : value;
}
