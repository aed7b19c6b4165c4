import { describe, expect, test } from 'vitest';

import { LANGUAGE_NAMES, LOCALES, matchLocale } from '@/src/domain/locales';
import { PROBLEM_CODES } from '@/src/domain/problems';
import en from '@/src/i18n/locales/en.json';
import { createTranslator, loadCatalog } from '@/src/i18n/translator';

const PLURAL = /_(zero|one|two|few|many|other)$/;

function flatten(node, prefix = '') {
    return Object.fromEntries(
        Object.entries(node).flatMap(([key, value]) =>
            typeof value === 'string' ? [[prefix + key, value]] : Object.entries(flatten(value, `${prefix}${key}.`)),
        ),
    );
}

function placeholders(text) {
    return [...new Set(text.match(/{+[^{}]*}+/g))].sort();
}

async function translatorFor(locale) {
    const translator = createTranslator();
    await loadCatalog(translator, locale);
    await translator.changeLanguage(locale);
    return translator;
}

const english = flatten(en);

test('there are 21 languages, each named in itself', () => {
    expect(LOCALES.join(' ')).toBe('en es fr de it pt nl pl sv da nb fi uk ru tr ar hi zh ja ko vi');
    expect(new Set(Object.values(LANGUAGE_NAMES)).size).toBe(21);
});

test('every error of the API has words', () => {
    expect(Object.keys(en.errors)).toEqual(expect.arrayContaining([...PROBLEM_CODES]));
});

describe.each(LOCALES)('%s', (locale) => {
    const catalog = async () => flatten((await translatorFor(locale)).getResourceBundle(locale, 'translation'));

    test('has exactly the English keys, with its own plural forms', async () => {
        const forms = new Intl.PluralRules(locale).resolvedOptions().pluralCategories;
        const expected = Object.keys(english).flatMap((key) =>
            PLURAL.test(key) ? forms.map((form) => key.replace(PLURAL, `_${form}`)) : key,
        );
        expect(Object.keys(await catalog()).sort()).toEqual([...new Set(expected)].sort());
    });

    test('has the English placeholders in every string', async () => {
        for (const [key, text] of Object.entries(await catalog())) {
            // Arabic has words for none, one and two that need no figure.
            const spelledOut = locale === 'ar' && /_(zero|one|two)$/.test(key);
            const found = placeholders(spelledOut ? `${text} {{count}}` : text);
            expect(found, key).toEqual(placeholders(english[key.replace(PLURAL, '_other')]));
            expect(text, key).not.toBe('');
        }
    });

    test.skipIf(locale === 'en')('leaves no sentence in English', async () => {
        const words = (text) => text.replace(/{{\w+}}/g, '').match(/[a-z]{2,}/gi)?.length ?? 0;
        const untranslated = Object.entries(await catalog()).filter(
            ([key, text]) => text === english[key] && words(text) > 2,
        );
        expect(untranslated).toEqual([]);
    });

    test('never guesses the emergency number', async () => {
        const { notice } = (await translatorFor(locale)).getResourceBundle(locale, 'translation');
        expect(Object.values(notice).join(' ')).not.toMatch(/\p{Nd}/u);
    });
});

test.each([
    ['pt-BR', 'pt'],
    ['no', 'nb'],
    ['nn-NO', 'nb'],
    ['zh-Hans-CN', 'zh'],
    [' DE_at ', 'de'],
    ['cy', undefined],
])('the device language %s finds %s', (tag, locale) => {
    expect(matchLocale(tag)).toBe(locale);
});

test('a string that a catalog lacks falls back to English', async () => {
    const translator = createTranslator();
    translator.addResourceBundle('es', 'translation', { status: { sick: 'Baja' } });
    await translator.changeLanguage('es');
    expect([translator.t('status.sick'), translator.t('status.riding')]).toEqual(['Baja', 'Riding']);
});

test.each(['<b>Mo</b> {{x}}', '{{date}}', '$t(notice.line)', "$& $' $1"])('the name %s stays text', async (name) => {
    const { t } = await translatorFor('en');
    expect(t('board.oneRider_AM', { name, date: 'Monday' })).toBe(`Only ${name} is riding to school on Monday.`);
});

test('a name in the other direction is fenced off from its sentence', async () => {
    const [inEnglish, inArabic] = await Promise.all([translatorFor('en'), translatorFor('ar')]);
    expect(inEnglish.t('contacts.forChild', { name: 'نور' })).toBe('Contacts for \u2068نور\u2069');
    expect(inArabic.t('contacts.forChild', { name: 'Mo' })).toContain('\u2068Mo\u2069');
});
