import { countGraphemes } from 'unicode-segmenter/grapheme';

import { TEXT_LIMITS, type TextKind } from '@/src/domain/limits';
import { refuse, type Checked } from '@/src/domain/problems';

// Controls, halves of a surrogate pair, and the direction overrides that would reorder the text around a name.
const UNSTORABLE = /[\0-\x08\x0e-\x1f\x7f-\x9f\ud800-\udfff\u202a-\u202e\u2066-\u2069]/gu;
const INVISIBLE_EDGES =
    /^[\s\u200b\u200e\u200f\u2060]+|(?<![\s\u200b\u200e\u200f\u2060])[\s\u200b\u200e\u200f\u2060]+$/g;
const VISIBLE = /[^\s\p{Cf}\p{M}\u115f\u1160\u2800\u3164\uffa0]/u;
// Format characters, and the joiners, fillers and variation selectors that draw nothing either.
const INVISIBLE = /[\p{Cf}\u034f\u115f\u1160\ufe00-\ufe0f]/gu;
const DIGIT = /\p{Nd}/u;
// Room for the longest emoji, but not for one letter under thousands of accents.
const MAX_UNITS_PER_CHARACTER = 20;

export function cleanText(typed: string, kind: TextKind): string {
    const text = typed.replace(UNSTORABLE, '').normalize('NFC').replace(INVISIBLE_EDGES, '');
    if (!VISIBLE.test(text)) return '';
    return kind === 'message' ? text.replace(/\r\n?/g, '\n') : text.replace(/[\t-\r \u2028\u2029]+/g, ' ');
}

export function checkOptionalText(typed: string, kind: TextKind): Checked<string> {
    const value = cleanText(typed, kind);
    const max = TEXT_LIMITS[kind];
    const fits = value.length <= max * MAX_UNITS_PER_CHARACTER && countGraphemes(value) <= max;
    return fits ? { value } : refuse('too_long', { max });
}

export function checkText(typed: string, kind: TextKind): Checked<string> {
    const checked = checkOptionalText(typed, kind);
    return checked.value === '' ? refuse('required') : checked;
}

function digitValue(digit: string): number {
    // Unicode keeps each script's digits in runs of ten that begin at zero.
    const codePoint = digit.codePointAt(0) ?? 0;
    let zero = codePoint;
    while (DIGIT.test(String.fromCodePoint(zero - 1))) zero -= 1;
    return (codePoint - zero) % 10;
}

/** Full-width forms, any script's digits and all dashes become ASCII; invisible marks go. */
export function toPlainCharacters(typed: string): string {
    return typed
        .normalize('NFKC')
        .replace(INVISIBLE, '')
        .replace(/[\p{Pd}\u02d7\u2043\u2212\u2500\u2796\u30fc]/gu, '-')
        .replace(/\p{Nd}/gu, (digit) => String(digitValue(digit)))
        .trim();
}

// With Hebrew and Arabic vowel points and the Arabic stretching stroke. Indic vowel signs are letters, and stay.
const ACCENTS = /[\u0300-\u036f\u0591-\u05bd\u05bf-\u05c7\u0640\u064b-\u065f\u0670]/g;
// Letters whose "accent" Unicode does not split off.
const BARE_LETTERS: Record<string, string> = {
    ø: 'o',
    ł: 'l',
    đ: 'd',
    ð: 'd',
    ı: 'i',
    ß: 'ss',
    æ: 'ae',
    œ: 'oe',
    ς: 'σ',
    '’': "'",
};

/** A form for comparing and searching that ignores case, accents and spacing. */
export function foldText(text: string): string {
    return text
        .normalize('NFKD')
        .toLowerCase()
        .replace(INVISIBLE, '')
        .replace(ACCENTS, '')
        .replace(/[øłđðıßæœς’]/g, (letter) => BARE_LETTERS[letter] ?? letter)
        .replace(/[\s_]+/g, ' ')
        .trim();
}

export function matchesSearch(search: string, texts: string[]): boolean {
    const haystack = foldText(texts.join(' '));
    return foldText(search)
        .split(' ')
        .every((word) => haystack.includes(word));
}
