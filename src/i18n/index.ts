import '@/src/i18n/pluralRules';

import type { Locale } from '@/src/domain/locales';
import { createTranslator, loadCatalog } from '@/src/i18n/translator';

export const i18n = createTranslator();

export async function switchLanguage(locale: Locale): Promise<void> {
    await loadCatalog(i18n, locale);
    if (i18n.language !== locale) await i18n.changeLanguage(locale);
}
