import type { Locale } from '@/src/domain/locales';

type Names = { countries: Record<string, string | string[]> };

// Hermes has no Intl.DisplayNames.
const loaders: Record<Locale, () => Promise<Names>> = {
    en: () => import('i18n-iso-countries/langs/en.json'),
    es: () => import('i18n-iso-countries/langs/es.json'),
    fr: () => import('i18n-iso-countries/langs/fr.json'),
    de: () => import('i18n-iso-countries/langs/de.json'),
    it: () => import('i18n-iso-countries/langs/it.json'),
    pt: () => import('i18n-iso-countries/langs/pt.json'),
    nl: () => import('i18n-iso-countries/langs/nl.json'),
    pl: () => import('i18n-iso-countries/langs/pl.json'),
    sv: () => import('i18n-iso-countries/langs/sv.json'),
    da: () => import('i18n-iso-countries/langs/da.json'),
    nb: () => import('i18n-iso-countries/langs/nb.json'),
    fi: () => import('i18n-iso-countries/langs/fi.json'),
    uk: () => import('i18n-iso-countries/langs/uk.json'),
    ru: () => import('i18n-iso-countries/langs/ru.json'),
    tr: () => import('i18n-iso-countries/langs/tr.json'),
    ar: () => import('i18n-iso-countries/langs/ar.json'),
    hi: () => import('i18n-iso-countries/langs/hi.json'),
    zh: () => import('i18n-iso-countries/langs/zh.json'),
    ja: () => import('i18n-iso-countries/langs/ja.json'),
    ko: () => import('i18n-iso-countries/langs/ko.json'),
    vi: () => import('i18n-iso-countries/langs/vi.json'),
};

export async function loadCountryNames(locale: Locale): Promise<(region: string) => string> {
    const { countries } = await loaders[locale]();
    return (region) => [countries[region] ?? []].flat()[0] ?? region;
}
