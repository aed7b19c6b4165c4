import {
    getCountries,
    getCountryCallingCode,
    isSupportedCountry,
    parsePhoneNumberFromString,
    validatePhoneNumberLength,
    type CountryCode,
    type PhoneNumber,
} from 'libphonenumber-js';

import { refuse, type Checked, type ProblemCode } from '@/src/domain/problems';
import { toPlainCharacters } from '@/src/domain/text';

export type Phone = { phone: string; extension: string | null };

const LONGEST_SHORT_CODE = 6;
const LONGEST_TYPED_NUMBER = 200;
// Mexico dropped these dialling prefixes in 2019, and address books and chat apps still carry them.
const RETIRED_MEXICAN_PREFIX = /^(?:1|01|04[45])(\d{10})$/;
const LENGTH_PROBLEMS: Record<string, ProblemCode> = {
    TOO_SHORT: 'phone_too_short',
    TOO_LONG: 'phone_too_long',
    INVALID_LENGTH: 'phone_wrong_length',
    INVALID_COUNTRY: 'phone_needs_country',
};

function countDigits(text: string): number {
    return text.replace(/\D/g, '').length;
}

/** Drops a label or `tel:` before the number and any words after it. */
function numberPart(text: string): string {
    return text
        .replace(/%2B/i, '+')
        .replace(/%20/g, ' ')
        .replace(/^[^\d+]+/, '')
        .replace(/\D+$/, '')
        .replace(/[·・_]/g, ' ');
}

function parse(text: string, defaultCountry?: CountryCode): PhoneNumber | undefined {
    const number = parsePhoneNumberFromString(text, { defaultCountry, extract: false });
    const current = number?.countryCallingCode === '52' && RETIRED_MEXICAN_PREFIX.exec(number.nationalNumber)?.[1];
    return current ? parse(`+52${current}${number.ext ? ` ext ${number.ext}` : ''}`) : number;
}

/** Where lengths vary, two numbers run together can pass for one long one. */
function holdsTwoNumbers(text: string, region?: CountryCode): boolean {
    if (text.lastIndexOf('+') > 0) return true;
    return [...text.matchAll(/[/,;|&\n]|\p{L}+/gu)].some(({ index }) => {
        const before = text.slice(0, index).trim();
        const longEnough = countDigits(before) > LONGEST_SHORT_CODE + 1 && countDigits(text.slice(index)) >= 6;
        return longEnough && parse(before, region)?.isPossible();
    });
}

/** A few small countries have full numbers this short. Service codes such as 116117 begin with 1. */
function isShortCode(text: string, number?: PhoneNumber): boolean {
    if (text.startsWith('+') || countDigits(text) > LONGEST_SHORT_CODE) return false;
    return text.startsWith('1') || !number?.isValid();
}

export function checkRegion(typed: string): Checked<CountryCode> {
    const value = typed.trim().toUpperCase();
    return isSupportedCountry(value) ? { value } : refuse('bad_region');
}

/** Reads a number as people type or paste it. `region` is needed only for national forms. */
export function checkPhone(typed: string, region?: CountryCode): Checked<Phone> {
    if (typed.length > LONGEST_TYPED_NUMBER) return refuse('phone_too_long');
    const plain = toPlainCharacters(typed);
    const text = numberPart(plain);
    if (!text) return refuse(plain ? 'phone_not_a_number' : 'required');
    if (holdsTwoNumbers(text, region)) return refuse('phone_two_numbers');

    const number = parse(text, region);
    if (isShortCode(text, number)) return refuse('phone_short_code');
    if (number?.isPossible()) return { value: { phone: number.number, extension: number.ext ?? null } };
    if (/\p{L}/u.test(text) && !number) return refuse('phone_not_a_number');
    return refuse(LENGTH_PROBLEMS[validatePhoneNumberLength(text, region) ?? ''] ?? 'phone_not_a_number');
}

/** National form for a reader whose region shares the number's calling code, international otherwise. */
export function formatPhone(phone: string, readerRegion?: string): string {
    const number = parsePhoneNumberFromString(phone);
    if (!number) return phone;
    const region = checkRegion(readerRegion ?? '').value;
    const atHome = region && getCountryCallingCode(region) === number.countryCallingCode;
    return atHome ? number.formatNational() : number.formatInternational();
}

/** A stored number as text that `checkPhone` reads back unchanged. */
export function typedForm(phone: string, extension: string | null): string {
    return formatPhone(phone) + (extension ? ` ext. ${extension}` : '');
}

export function regionOfPhone(phone: string): CountryCode | undefined {
    return parsePhoneNumberFromString(phone)?.country;
}

export function phoneRegions(): { region: CountryCode; callingCode: string }[] {
    return getCountries().map((region) => ({ region, callingCode: `+${getCountryCallingCode(region)}` }));
}
