import { createInstance, type i18n as Translator } from 'i18next';

import { DEFAULT_LOCALE, type Locale } from '@/src/domain/locales';
import { catalogLoaders } from '@/src/i18n/catalogs';
import en from '@/src/i18n/locales/en.json';

declare module 'i18next' {
    interface CustomTypeOptions {
        resources: { translation: typeof en };
    }
}

/** One set-up for the app and for the server's mail and error messages. */
export function createTranslator(): Translator {
    const translator = createInstance();
    void translator.init({
        lng: DEFAULT_LOCALE,
        fallbackLng: DEFAULT_LOCALE,
        resources: { en: { translation: en } },
        initAsync: false,
        interpolation: { escapeValue: false },
    });
    return translator;
}

export async function loadCatalog(translator: Translator, locale: Locale): Promise<void> {
    const load = catalogLoaders[locale];
    if (!load || translator.hasResourceBundle(locale, 'translation')) return;
    translator.addResourceBundle(locale, 'translation', (await load()).default);
}
