import { getCountries, getExampleNumber } from 'libphonenumber-js';
import examples from 'libphonenumber-js/mobile/examples';
import { describe, expect, test } from 'vitest';

import cases from '@/src/domain/__tests__/support/typedInputs.json';
import { checkPhone, formatPhone, typedForm } from '@/src/domain/phone';

/** The number with any extension, or why it was refused. */
function read(typed, region?) {
    const { value, problem } = checkPhone(typed, region);
    return problem?.code ?? value.phone + (value.extension === null ? '' : ` x${value.extension}`);
}

const REASONS = {
    'a short code': 'phone_short_code',
    'too short': 'phone_too_short',
    'two numbers': 'phone_two_numbers',
};

test.each(cases.phones)('$typed in $region', ({ typed, region, phone, extension = null, refused }) => {
    expect(checkPhone(typed, region)).toEqual(
        refused ? { problem: { code: REASONS[refused] } } : { value: { phone, extension } },
    );
});

describe('the example number of every region', () => {
    const NUMBERS = getCountries().map((region) => ({ region, number: getExampleNumber(region, examples) }));
    const inDigits = (text, zero) => text.replace(/\d/g, (digit) => String.fromCodePoint(zero + Number(digit)));
    const misread = (wrongFor) => NUMBERS.flatMap(({ region, number }) => wrongFor(number, region));
    const unless = (typed, region, isRight) =>
        isRight(read(typed, region)) ? [] : `${region} ${typed}: ${read(typed, region)}`;
    const formsOf = (number) => [number.formatNational(), number.formatInternational(), number.number];

    test.each([
        ['as it is printed', (text) => text],
        ...[0x660, 0x6f0, 0x966, 0x9e6, 0xe50, 0xff10].map((zero) => [
            `in digits like ${inDigits('123', zero)}`,
            (text) => inDigits(text, zero),
        ]),
        ...[...'\u200b\u200e\u200f\u061c\u00ad\u2060\ufeff\u034f\ufe0f'].map((mark) => [
            `with U+${mark.codePointAt(0).toString(16)} throughout`,
            (text) => mark + [...text].join(mark) + mark,
        ]),
        ...[...'-.‐‑‒–—−⁃ー－·•_\u00a0\u202f\u3000'].map((gap) => [
            `with U+${gap.codePointAt(0).toString(16)} for gaps`,
            (text) => text.replace(/[ -]/g, gap),
        ]),
        ...['Mum: ', 'Tél. ', '電話', '📞 ', 'هاتف: ', 'TEL:', 'tel://', '"'].map((label) => [
            `after ${label}`,
            (text) => label + text,
        ]),
        ...[' (work)', ' mobile', ' - extra line', '（携帯）', '.', '\n'].map((label) => [
            `before ${JSON.stringify(label)}`,
            (text) => text + label,
        ]),
    ])('is read %s', (_, dress) => {
        const wrong = misread((number, region) =>
            formsOf(number).flatMap((form) => unless(dress(form), region, (result) => result === number.number)),
        );
        expect(wrong).toEqual([]);
    });

    test('is read in international form from any region, and from none', () => {
        const forms = (number) => [number.formatInternational(), number.getURI(), encodeURIComponent(number.getURI())];
        const wrong = misread((number) =>
            [undefined, 'US', 'DE', 'IT', 'BR', 'JP'].flatMap((region) =>
                forms(number).flatMap((form) => unless(form, region, (result) => result === number.number)),
            ),
        );
        expect(wrong).toEqual([]);
    });

    test('loses a trunk zero that follows its country code', () => {
        const wrong = misread((number, region) => {
            if (number.formatNational().replace(/\D/g, '') !== `0${number.nationalNumber}`) return [];
            return ['0', '(0)', '(0) '].flatMap((zero) =>
                unless(
                    `+${number.countryCallingCode} ${zero}${number.nationalNumber}`,
                    region,
                    (result) => result === number.number,
                ),
            );
        });
        expect(wrong).toEqual([]);
    });

    test('is right or refused when its plus is missing', () => {
        const wrong = misread((number, region) =>
            unless(number.number.slice(1), region, (result) => result === number.number || result.startsWith('phone_')),
        );
        expect(wrong).toEqual([]);
    });

    test('keeps an extension apart, and reads back from its stored form', () => {
        const wrong = misread((number, region) =>
            [`${number.formatNational()} x027`, `${number.getURI()};ext=027`, typedForm(number.number, '027')].flatMap(
                (typed) => unless(typed, region, (result) => result === `${number.number} x027`),
            ),
        );
        expect(wrong).toEqual([]);
    });

    test.each([' / ', '/', ', ', ';', ' or ', ' oder ', '、', ' | ', ' & ', '\n', '\t', ' ', ' - '])(
        'is refused when it is given twice with %j between',
        (gap) => {
            const wrong = misread((number, region) =>
                formsOf(number).flatMap((form) =>
                    unless(form + gap + form, region, (result) => result.startsWith('phone_')),
                ),
            );
            expect(wrong).toEqual([]);
        },
    );
});

// German numbers vary in length, so digits joined to one by mistake would not be caught as too long.
describe.each([
    ['030 901820', 'DE', '+4930901820'],
    ['(202) 555-0143', 'US', '+12025550143'],
])('after %s', (typed, region, phone) => {
    test.each([
        ...[' ext 27', ' Ext.: 27', ', extension 27', 'x27', ' (x27)', ' #27', ',27', ',,27#', ';27', 'p27', ';ext=27'],
        ...[' poste 27', ' Durchwahl 27', ' DW 27', ' anexo 27', ' ramal 27', ' interno 27', ' toestel 27', ' wew. 27'],
        ...[
            ' dahili 27',
            ' доб. 27',
            '（内線２７）',
            '转27',
            ' 分機 27',
            ' 내선 27',
            ' تحويلة ٢٧',
            ' ต่อ 27',
            ' ext. 27 (office)',
        ],
    ])('%j is an extension', (extension) => {
        expect(read(typed + extension, region)).toBe(`${phone} x27`);
    });

    test.each([
        ' ext two',
        ' 内線二七',
        ' option 2',
        ' ext. 12-34',
        ',1,27',
        ';isub=27',
        ' *27',
        ' (27)',
        ' (9-5)',
        ' 24h',
        '²',
        ' ①',
    ])('%j is neither joined nor dropped', (rest) => {
        expect(read(typed + rest, region)).toBe('phone_not_a_number');
    });

    test.each(['/21', ' / 901821', ', 901821', '\n10115', ' +44 20 7946 0958'])('%j is a second number', (rest) => {
        expect(read(typed + rest, region)).toBe('phone_two_numbers');
    });
});

test.each([
    ['0171/1234567', 'DE', '+491711234567'],
    ['0049 33203/12345', 'DE', '+493320312345'],
    ['+49 30 901820-27', 'US', '+493090182027'],
    ['4915123456789', 'DE', '+4915123456789'],
    ['151 23456789', 'DE', '+4915123456789'],
    ['55 99123 4567', 'BR', '+5555991234567'],
    ['91123 45678', 'IN', '+919112345678'],
    ['https://wa.me/33639981234', 'DE', '+33639981234'],
    ['➕44 20 7946 0958', 'DE', '+442079460958'],
    ['(+44) 20 7946 0958', 'US', '+442079460958'],
    ['011 44 20 7946 0958', 'US', '+442079460958'],
    ['0011 44 (0)20 7946 0958', 'AU', '+442079460958'],
    ['+7 8 912 345 67 89', 'US', '+79123456789'],
    ['+36 06 20 123 4567', 'US', '+36201234567'],
    ['045 222 123 4567 ext 123456', 'MX', '+522221234567 x123456'],
    ['06 39 98 12 3', 'FR', 'phone_too_short'],
    ['1 202 555 014', 'US', 'phone_too_short'],
    ['555 0143', 'CA', 'phone_too_short'],
    ['202 555 01433', 'US', 'phone_too_long'],
    ['030 901820 - 901821', 'DE', 'phone_too_long'],
    ['030 12345 030 12346', 'DE', 'phone_two_numbers'],
    ['442079460958', 'DE', 'phone_needs_country'],
    ['020 7946 0958', undefined, 'phone_needs_country'],
    ['+999 1234 5678', 'US', 'phone_needs_country'],
    ['44 20 7946 0958+', 'DE', 'phone_not_a_number'],
    ['030 90182O', 'DE', 'phone_not_a_number'],
    ['O044 20 7946 0958', 'DE', 'phone_not_a_number'],
    ['1. 030 901820', 'DE', 'phone_not_a_number'],
    ['*31 030 901820', 'DE', 'phone_not_a_number'],
    ['1-800-FLOWERS', 'US', 'phone_not_a_number'],
    ['Gran', 'US', 'phone_not_a_number'],
    ['+', 'US', 'phone_not_a_number'],
    [' \u200e', 'US', 'required'],
])('%j in %s gives %s', (typed, region, result) => {
    expect(read(typed, region)).toBe(result);
});

test('no region accepts an emergency or service code', () => {
    const codes = [
        '911',
        '9-1-1',
        '112',
        '999',
        '000',
        '110',
        '15',
        '١١٢',
        '10111',
        '116 117',
        '13 11 14',
        '*611',
        '911 x1',
    ];
    const accepted = getCountries().flatMap((region) =>
        codes.filter((code) => read(code, region) !== 'phone_short_code').map((code) => `${region} ${code}`),
    );
    expect(accepted).toEqual([]);
});

test.each(['+1 911', '+44 999', '+49 112', '+49 116117', '0049 116 117', '+61 13 11 14'])(
    '%s is a short code too',
    (typed) => {
        expect(read(typed, 'DE')).toBe('phone_short_code');
    },
);

test('a number is shown in national form at home, and in international form elsewhere', () => {
    expect(['GB', 'US', undefined].map((region) => formatPhone('+442079460958', region))).toEqual([
        '020 7946 0958',
        '+44 20 7946 0958',
        '+44 20 7946 0958',
    ]);
});
