import type { Locale } from '@/src/domain/locales';

export async function loadCountryNames(locale: Locale): Promise<(region: string) => string> {
    const names = new Intl.DisplayNames(locale, { type: 'region' });
    return (region) => names.of(region) ?? region;
}
