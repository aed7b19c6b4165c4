import { toPlainCharacters } from '@/src/domain/text';

/** What was typed, without the labels around it. `main` may still hold characters that no number has. */
export type PhoneText = { main: string; extension: string | null };

const EXTENSION_WORDS = [
    'e?xtn?|extensi[oó]n|extensão|ekst(?:ensi)?|x|poste|anexo|ramal|int(?:ern[oe]?|erior)?|durchwahl|dw|nebenstelle',
    'app(?:arat)?|klappe|toestel|tst|ankn(?:ytning)?|lokal|linka|mellék|wewn?|dahili|máy lẻ|εσωτ',
    'доб(?:авочный)?|вн(?:утр)?|дод|内[線线](?:番号)?|分[機机]|[转轉]|내선|ต่อ|تحويلة|داخل[يی]|שלוחה|एक्सटेंशन|এক্সটেনশন',
].join('|');
const NAMED_EXTENSION = new RegExp(`^(.*\\d)[\\s,;.()/-]*(?:${EXTENSION_WORDS})[\\s.:=#-]*(\\d{1,6})$`, 'i');
// What a dialler writes for a pause. More digits than these are a second number.
const DIALLED_EXTENSION = /^(.*\d) *(?:[,;]+|[#~pw]) *(\d{1,5})$/i;
const EXTENSION_WITHOUT_DIGITS = new RegExp(`^[\\s,;.()/-]*(?:${EXTENSION_WORDS})(?![a-zà-öø-ÿа-я])`, 'i');

// Footnote marks and list numbers, which would be read as digits of the number.
const STRAY_DIGIT = /[\p{No}\u20e3]|^\s*[1-9][.)]\s+[0+]/u;
// A letter that touches the digits stands for one (O for 0, 1-800-FLOWERS) or makes them a label (24h).
const LETTER_BEFORE = /[\p{Lu}\p{Ll}]$/u;
const LETTER_AFTER = /^-?[\p{Lu}\p{Ll}]/u;

function withPlainSigns(typed: string): string {
    return toPlainCharacters(typed)
        .replace(/%[23][\da-f]/gi, decodeURIComponent)
        .replace(/wa\.me\/\+?|[+➕✚˖]+/gi, '+')
        .replace(/[·・•∙_]/g, ' ');
}

/** Undefined where dropping the words around the digits could change the number or lose its extension. */
export function readPhoneText(typed: string): PhoneText | undefined {
    const [, before = '', text, after = ''] =
        /^([^\d+]*?)(\*?[\d+](?:[^]*\d)?)(\D*)$/.exec(withPlainSigns(typed)) ?? [];
    if (!text || STRAY_DIGIT.test(typed) || (LETTER_BEFORE.test(before) && !text.startsWith('+'))) return undefined;
    // Right-to-left text puts the plus last.
    if (LETTER_AFTER.test(after) || EXTENSION_WITHOUT_DIGITS.test(after) || /^\s*\+/.test(after)) return undefined;

    const [, main = text, extension = null] = NAMED_EXTENSION.exec(text) ?? DIALLED_EXTENSION.exec(text) ?? [];
    return { main, extension };
}
