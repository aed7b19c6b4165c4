import { getCalendars, getLocales } from 'expo-localization';

import { DEFAULT_LOCALE, matchLocale, type Locale } from '@/src/domain/locales';

let preferred: ReturnType<typeof getLocales> | undefined;

function preferredLocales(): ReturnType<typeof getLocales> {
    return (preferred ??= getLocales());
}

export function deviceLocale(): Locale {
    const matches = preferredLocales().map(({ languageTag }) => matchLocale(languageTag));
    return matches.find((locale) => locale) ?? DEFAULT_LOCALE;
}

/** A browser may name only a language, and then its likeliest country stands in. */
export function deviceRegion(): string | undefined {
    const [first] = preferredLocales();
    if (!first) return undefined;
    return first.regionCode ?? (Intl.Locale && new Intl.Locale(first.languageCode ?? DEFAULT_LOCALE).maximize().region);
}

/** The chosen language, in the device's own variety where it has one: British English writes 12 Jan. */
export function formattingTag(locale: Locale): string {
    const region = preferredLocales().find(({ languageTag }) => matchLocale(languageTag) === locale)?.regionCode;
    return region ? `${locale}-${region}` : locale;
}

export function deviceTimeZone(): string {
    return getCalendars()[0]?.timeZone ?? 'UTC';
}
