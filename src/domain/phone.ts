import {
    getCountries,
    getCountryCallingCode,
    isSupportedCountry,
    parsePhoneNumberFromString,
    validatePhoneNumberLength,
    type CountryCode,
    type PhoneNumber,
} from 'libphonenumber-js';

import { readPhoneText } from '@/src/domain/phoneText';
import { refuse, type Checked, type ProblemCode } from '@/src/domain/problems';
import { toPlainCharacters } from '@/src/domain/text';

export type Phone = { phone: string; extension: string | null };

const LONGEST_SHORT_CODE = 6;
const LONGEST_USUAL_NUMBER = 11;
const LONGEST_E164_NUMBER = 15;
const LONGEST_TYPED_NUMBER = 200;
const DIGITS_AND_PUNCTUATION = /^\+?[\d\s()[\]./-]+$/;
// Mexico dropped these dialling prefixes in 2019, and address books and chat apps still carry them.
const RETIRED_MEXICAN_PREFIX = /^(?:1|01|04[45])(\d{10})$/;
const LENGTH_PROBLEMS: Record<string, ProblemCode> = {
    TOO_SHORT: 'phone_too_short',
    TOO_LONG: 'phone_too_long',
    INVALID_LENGTH: 'phone_wrong_length',
    INVALID_COUNTRY: 'phone_needs_country',
};

function digitsOf(text: string): string {
    return text.replace(/\D/g, '');
}

function dialled(text: string): string {
    return (text.startsWith('+') ? '+' : '') + digitsOf(text);
}

function parse(text: string, defaultCountry?: CountryCode): PhoneNumber | undefined {
    const number = parsePhoneNumberFromString(dialled(text), { defaultCountry, extract: false });
    const current = number?.countryCallingCode === '52' && RETIRED_MEXICAN_PREFIX.exec(number.nationalNumber)?.[1];
    return current ? parse(`+52${current}`) : number;
}

function isWhole(text: string, region?: CountryCode): boolean {
    const number = parse(text, region);
    return number !== undefined && number.nationalNumber.length > LONGEST_SHORT_CODE && number.isPossible();
}

/** Where lengths vary, two numbers run together can pass for one long one, as can `901820/21`. */
function holdsTwoNumbers(text: string, region?: CountryCode): boolean {
    return [...text.matchAll(/\D+/g)].some(({ 0: gap, index }) => {
        const rest = text.slice(index);
        if (!isWhole(text.slice(0, index), region)) return false;
        if (/^[ .-]+$/.test(gap)) return digitsOf(rest).length > LONGEST_SHORT_CODE && isWhole(rest, region);
        return /[/\n\t+]/.test(gap) || digitsOf(rest).length >= LONGEST_SHORT_CODE;
    });
}

/** Digits in brackets after a whole number are an extension or opening hours, and there is no telling which. */
function hasAside(text: string, region?: CountryCode): boolean {
    return [...text.matchAll(/[([]/g)].some(({ index }) => isWhole(text.slice(0, index), region));
}

/** A few small countries have full numbers this short. Service codes such as 116117 begin with 1. */
function isShortCode(text: string, number?: PhoneNumber): boolean {
    const isInternational = text.startsWith('+') || digitsOf(text).length > LONGEST_SHORT_CODE;
    if (isInternational) return /^(?:1\d{2,5}|\d{3})$/.test(number?.nationalNumber ?? '');
    return text.startsWith('1') || !number?.isValid();
}

/** A number that lacks a digit still has a possible length if its trunk prefix is counted in that digit's place. */
function lacksDigits(text: string, number: PhoneNumber): boolean {
    const { countryCallingCode, nationalNumber } = number;
    if (countryCallingCode !== '1') return nationalNumber.startsWith('0') && !number.isValid();
    // Canada's seven-digit service numbers make any number without its area code look possible.
    return nationalNumber.length < 10 || (/^1\D/.test(text) && nationalNumber.startsWith('1'));
}

/** Where national numbers may be very long, an international one that has lost its plus would pass for one. */
function withLostPlus(text: string, number: PhoneNumber): PhoneNumber | undefined {
    const digits = digitsOf(text);
    if (digits !== number.nationalNumber || digits.length < LONGEST_USUAL_NUMBER) return undefined;
    const international = parse(`+${digits}`);
    if (!international?.isPossible()) return undefined;
    // Brazil has an area code 55, and writes no trunk prefix that would tell the two readings apart.
    const isOwn = digits.startsWith(number.countryCallingCode) && international.formatNational().startsWith('0');
    return isOwn || digits.length > LONGEST_USUAL_NUMBER ? international : undefined;
}

function checkNumber(text: string, region?: CountryCode): Checked<string> {
    if (holdsTwoNumbers(text, region)) return refuse('phone_two_numbers');
    const number = parse(text, region);
    if (isShortCode(text, number)) return refuse('phone_short_code');
    if (!DIGITS_AND_PUNCTUATION.test(text) || hasAside(text, region)) return refuse('phone_not_a_number');
    if (!number?.isPossible()) {
        return refuse(LENGTH_PROBLEMS[validatePhoneNumberLength(dialled(text), region) ?? ''] ?? 'phone_not_a_number');
    }

    const meant = withLostPlus(text, number) ?? number;
    if (meant.countryCallingCode !== number.countryCallingCode) return refuse('phone_needs_country');
    if (digitsOf(meant.number).length > LONGEST_E164_NUMBER) return refuse('phone_too_long');
    return lacksDigits(text, meant) ? refuse('phone_too_short') : { value: meant.number };
}

export function checkRegion(typed: string): Checked<CountryCode> {
    const value = typed.trim().toUpperCase();
    return isSupportedCountry(value) ? { value } : refuse('bad_region');
}

/** Reads a number as people type or paste it. `region` is needed only for national forms. */
export function checkPhone(typed: string, region?: CountryCode): Checked<Phone> {
    if (typed.length > LONGEST_TYPED_NUMBER) return refuse('phone_too_long');
    const text = readPhoneText(typed);
    if (!text) return refuse(toPlainCharacters(typed) ? 'phone_not_a_number' : 'required');
    const { value: phone, problem } = checkNumber(text.main, region);
    if (problem) return { problem };
    // On islands with four or five digits to a number, a second one would pass for an extension.
    if ((text.extension?.length ?? 0) >= digitsOf(text.main).length) return refuse('phone_two_numbers');
    return { value: { phone, extension: text.extension } };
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
