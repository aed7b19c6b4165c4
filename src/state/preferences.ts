import { create } from 'zustand';

import { DEFAULT_LOCALE, matchLocale, type Locale } from '@/src/domain/locales';
import type { Appearance, User } from '@/src/domain/types';
import { switchLanguage } from '@/src/i18n';
import { deviceLocale } from '@/src/services/device/region';
import { readStored, writeStored } from '@/src/services/device/storage';

type Preferences = {
    locale: Locale;
    appearance: Appearance;
    /** Null follows the system. */
    highContrast: boolean | null;
};

const KEY = 'preferences';

export const usePreferences = create<Preferences>(() => ({
    locale: DEFAULT_LOCALE,
    appearance: 'system',
    highContrast: null,
}));

/** Fails, changing nothing, when a language's catalog can't be loaded. */
export async function setPreferences(change: Partial<Preferences>): Promise<void> {
    if (change.locale) await switchLanguage(change.locale);
    usePreferences.setState(change);
    await writeStored(KEY, usePreferences.getState());
}

export async function restorePreferences(): Promise<void> {
    const { locale = deviceLocale(), ...rest } = (await readStored<Preferences>(KEY)) ?? {};
    usePreferences.setState(rest);
    await switchLanguage(locale);
    usePreferences.setState({ locale });
}

/** Language and appearance follow the account from device to device, once its profile is set up. */
export async function adoptPreferences(user: User): Promise<void> {
    const { locale, appearance } = usePreferences.getState();
    if (user.displayName === null || (user.locale === locale && user.appearance === appearance)) return;
    await setPreferences({ locale: matchLocale(user.locale) ?? locale, appearance: user.appearance });
}
