/** Each language by its own name. */
export const LANGUAGE_NAMES = {
    en: 'English',
    es: 'Español',
    fr: 'Français',
    de: 'Deutsch',
    it: 'Italiano',
    pt: 'Português',
    nl: 'Nederlands',
    pl: 'Polski',
    sv: 'Svenska',
    da: 'Dansk',
    nb: 'Norsk bokmål',
    fi: 'Suomi',
    uk: 'Українська',
    ru: 'Русский',
    tr: 'Türkçe',
    ar: 'العربية',
    hi: 'हिन्दी',
    zh: '简体中文',
    ja: '日本語',
    ko: '한국어',
    vi: 'Tiếng Việt',
} as const;

export type Locale = keyof typeof LANGUAGE_NAMES;
export const LOCALES = Object.keys(LANGUAGE_NAMES) as Locale[];
export const DEFAULT_LOCALE: Locale = 'en';

/** `pt-BR` finds pt, and either Norwegian finds nb. */
export function matchLocale(tag: string): Locale | undefined {
    const language = tag.trim().toLowerCase().split(/[-_]/)[0];
    return language === 'no' || language === 'nn' ? 'nb' : LOCALES.find((locale) => locale === language);
}

export function isRightToLeft(locale: string): boolean {
    return locale === 'ar';
}
