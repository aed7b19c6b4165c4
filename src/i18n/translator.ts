import { createInstance, type i18n as Translator } from 'i18next';

import { DEFAULT_LOCALE, isRightToLeft, type Locale } from '@/src/domain/locales';
import { isolate } from '@/src/i18n/bidi';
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
        // Nothing here becomes HTML, so the hook meant for escaping fences off each value's direction.
        interpolation: { escape: (value) => isolate(value, isRightToLeft(translator.language)) },
    });
    return translator;
}

export async function loadCatalog(translator: Translator, locale: Locale): Promise<void> {
    const load = catalogLoaders[locale];
    if (!load || translator.hasResourceBundle(locale, 'translation')) return;
    translator.addResourceBundle(locale, 'translation', (await load()).default);
}
