import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import cases from '@/src/domain/__tests__/support/typedInputs.json';
import { checkEmail, checkInviteCode, checkSignInCode, inviteCodeFrom } from '@/src/domain/codes';
import { checkOptionalText, checkText, cleanText, matchesSearch, toPlainCharacters } from '@/src/domain/text';

describe('codes', () => {
    test.each([
        ...cases.signInCodes,
        { typed: '\u200e407\u2011192\ufe0f', code: '407192' },
        { typed: '４０７　１９２', code: '407192' },
        { typed: '40719' },
        { typed: '4071922' },
        { typed: '4O7192' },
    ])('the sign-in code $typed reads as $code', ({ typed, code }) => {
        expect(checkSignInCode(typed).value).toBe(code);
    });

    test.each([
        ...cases.inviteCodes,
        { typed: 'ｋ７ｍｑ–٢xwd', code: 'K7MQ2XWD' },
        { typed: 'https://walk.example.org/join#K7MQ2XWD', code: 'K7MQ2XWD' },
        { typed: 'K7MQ2XW' },
        ...[...'0O1I'].map((letter) => ({ typed: `K7MQ2XW${letter}` })),
    ])('the invite code $typed reads as $code', ({ typed, code }) => {
        expect(checkInviteCode(typed).value).toBe(code);
    });

    test('random bytes pick evenly from 32 letters, none of them 0, O, 1 or I', () => {
        const letters = [...inviteCodeFrom(Uint8Array.from({ length: 256 }, (_, byte) => byte))];
        expect(letters.join('')).toMatch(/^[2-9A-HJ-NP-Z]{256}$/);
        expect(new Set(letters.map((letter) => letters.filter((other) => other === letter).length))).toEqual(
            new Set([8]),
        );
    });

    test('the digits of every numbering system keep their values', () => {
        const spellings = Intl.supportedValuesOf('numberingSystem')
            .map((numberingSystem) => new Intl.NumberFormat('en', { numberingSystem, useGrouping: false }))
            .map((format) => format.format(1234567890))
            .filter((digits) => /^\p{Nd}+$/u.test(digits));
        expect(spellings.length).toBeGreaterThan(50);
        expect(new Set(spellings.map(toPlainCharacters))).toEqual(new Set(['1234567890']));
    });
});

test.each([
    ...cases.emails,
    { typed: '\u200ePAT＠example.org\n', email: 'pat@example.org' },
    { typed: "o'neil+walk@mail.example.org", email: "o'neil+walk@mail.example.org" },
    { typed: 'pat@example' },
    { typed: 'pat@example..org' },
    { typed: 'pat lee@example.org' },
    { typed: 'pat@example.org, sam@example.org' },
    { typed: 'Pat <pat@example.org>' },
])('the address $typed reads as $email', ({ typed, email }) => {
    expect(checkEmail(typed).value).toBe(email);
});

describe('names and notes', () => {
    test.each(cases.childNames)('the name $typed', ({ typed, accepted = true, stored = typed }) => {
        expect(checkText(typed, 'childName').value).toBe(accepted ? stored : undefined);
    });

    test.each(['a', 'e\u0301', '👨‍👩‍👧', '🇳🇿', '👍🏽', '한', 'कि'])('%s counts as one character', (character) => {
        expect(checkText(` ${character.repeat(20)} `, 'childName').value).toBe(character.repeat(20).normalize());
        expect(checkText(character.repeat(21), 'childName').problem).toEqual({ code: 'too_long', max: 20 });
    });

    test.each(['\u200b', '\u00a0\u3000', '\u200d\ufe0f', '\u2800', '\u3164', '\u115f\u1160', '\uffa0', '\0'])(
        'a name of nothing visible is missing (%#)',
        (typed) => {
            expect(checkText(typed, 'childName').problem).toEqual({ code: 'required' });
            expect(checkOptionalText(typed, 'note').value).toBe('');
        },
    );

    test('only a message keeps its line breaks', () => {
        expect([cleanText('a\r\n b', 'message'), cleanText('a\r\n b', 'note')]).toEqual(['a\n b', 'a b']);
    });

    test('any text is stored well-formed and NFC, and cleaning it again changes nothing', () => {
        const unit = fc.oneof(
            fc.string({ unit: 'binary', minLength: 1, maxLength: 1 }),
            fc.constantFrom(...'e\u0301 \n\0\u200b\u202e\u2068', '\ud83d'),
        );
        const property = fc.property(fc.string({ unit }), fc.constantFrom('note', 'message'), (typed, kind) => {
            const text = cleanText(typed, kind);
            expect([text.isWellFormed(), text.normalize(), cleanText(text, kind)]).toEqual([true, text, text]);
        });
        fc.assert(property, { seed: 140, numRuns: 2000 });
    });
});

describe('search', () => {
    test.each([
        ['zoe', 'Zoë'],
        ['ZOË', 'Zoe'],
        ['soren', 'Søren'],
        ['lukasz', 'Łukasz'],
        ['strauss', 'STRAUẞ'],
        ['ipek', 'İpek'],
        ['isik', 'Işık'],
        ['dung', 'Đứng'],
        ['ΝΙΚΟΣ', 'Νίκος'],
        ['алена', 'Алёна'],
        ['احمد', 'أَحْمـــد'],
        ['שרה', 'שָׂרָה'],
        ["o'neil", 'O’Neil'],
        [' lee  pat ', 'Pat Lee'],
        ['', 'Mo'],
    ])('%j finds %s', (search, name) => {
        expect(matchesSearch(search, ['Kit', name])).toBe(true);
    });

    test.each([
        ['mo lee', 'Mo'],
        ['.*', 'Mo'],
        ['रीमा', 'रमा'],
    ])('%j does not find %s', (search, name) => {
        expect(matchesSearch(search, ['Kit', name])).toBe(false);
    });
});
