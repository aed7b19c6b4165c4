import type { Locale } from '@/src/domain/locales';

/** English is bundled as the fallback; the others load when they are chosen. */
export const catalogLoaders: Partial<Record<Locale, () => Promise<{ default: object }>>> = {
    es: () => import('@/src/i18n/locales/es.json'),
    fr: () => import('@/src/i18n/locales/fr.json'),
    de: () => import('@/src/i18n/locales/de.json'),
    it: () => import('@/src/i18n/locales/it.json'),
    pt: () => import('@/src/i18n/locales/pt.json'),
    nl: () => import('@/src/i18n/locales/nl.json'),
    pl: () => import('@/src/i18n/locales/pl.json'),
    sv: () => import('@/src/i18n/locales/sv.json'),
    da: () => import('@/src/i18n/locales/da.json'),
    nb: () => import('@/src/i18n/locales/nb.json'),
    fi: () => import('@/src/i18n/locales/fi.json'),
    uk: () => import('@/src/i18n/locales/uk.json'),
    ru: () => import('@/src/i18n/locales/ru.json'),
    tr: () => import('@/src/i18n/locales/tr.json'),
    ar: () => import('@/src/i18n/locales/ar.json'),
    hi: () => import('@/src/i18n/locales/hi.json'),
    zh: () => import('@/src/i18n/locales/zh.json'),
    ja: () => import('@/src/i18n/locales/ja.json'),
    ko: () => import('@/src/i18n/locales/ko.json'),
    vi: () => import('@/src/i18n/locales/vi.json'),
};
