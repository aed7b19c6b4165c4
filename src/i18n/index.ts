import '@/src/i18n/pluralRules';

import type { Locale } from '@/src/domain/locales';
import { createTranslator, loadCatalog } from '@/src/i18n/translator';

export const i18n = createTranslator();

// i18next is the slowest part of redrawing the Board, which asks for the same few strings again and again.
const REMEMBERED = 5000;
const remembered = new Map<string, unknown>();
const translate = i18n.t.bind(i18n) as unknown as (...args: unknown[]) => unknown;

i18n.t = ((...args: unknown[]) => {
    const key = i18n.language + JSON.stringify(args);
    if (remembered.size >= REMEMBERED) remembered.clear();
    if (!remembered.has(key)) remembered.set(key, translate(...args));
    return remembered.get(key);
}) as unknown as typeof i18n.t;

export async function switchLanguage(locale: Locale): Promise<void> {
    await loadCatalog(i18n, locale);
    if (i18n.language !== locale) await i18n.changeLanguage(locale);
}
