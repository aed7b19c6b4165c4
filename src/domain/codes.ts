import { refuse, type Checked } from '@/src/domain/problems';
import { toPlainCharacters } from '@/src/domain/text';

export const SIGN_IN_CODE_LENGTH = 6;
export const INVITE_CODE_LENGTH = 8;
/** Without 0, O, 1 and I. Its 32 letters divide 256, so a random byte picks one evenly. */
export const INVITE_ALPHABET = '23456789ABCDEFGHJKLMNPQRSTUVWXYZ';

const SIGN_IN_CODE = new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}$`);
const INVITE_CODE = new RegExp(`^[${INVITE_ALPHABET}]{${INVITE_CODE_LENGTH}}$`);
// One mailbox and nothing else: no list, display name or header can ride along.
const EMAIL = /^[^\s\p{C}@,;:<>()[\]"\\]{1,64}@(?:[\p{L}\p{M}\p{N}-]{1,63}\.)+[\p{L}\p{M}\p{N}-]{2,63}$/u;
const MAX_EMAIL_LENGTH = 254;

/** A pasted invite link counts as the code in its fragment. */
export function cleanCode(typed: string): string {
    const text = toPlainCharacters(typed);
    return text
        .slice(text.lastIndexOf('#') + 1)
        .replace(/[\s-]/g, '')
        .toUpperCase();
}

export function checkSignInCode(typed: string): Checked<string> {
    const value = cleanCode(typed);
    return SIGN_IN_CODE.test(value) ? { value } : refuse('bad_sign_in_code');
}

export function checkInviteCode(typed: string): Checked<string> {
    const value = cleanCode(typed);
    return INVITE_CODE.test(value) ? { value } : refuse('bad_invite_code');
}

export function inviteCodeFrom(randomBytes: Uint8Array): string {
    return Array.from(randomBytes, (byte) => INVITE_ALPHABET[byte % INVITE_ALPHABET.length]).join('');
}

export function checkEmail(typed: string): Checked<string> {
    const value = typed
        .normalize('NFKC')
        .replace(/\p{Cf}/gu, '')
        .trim()
        .toLowerCase();
    return value.length <= MAX_EMAIL_LENGTH && EMAIL.test(value) ? { value } : refuse('bad_email');
}
