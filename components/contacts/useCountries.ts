import type { CountryCode } from 'libphonenumber-js';
import { useCallback } from 'react';

import type { PhoneRules } from '@/components/contacts/usePhoneRules';
import { useLoad } from '@/components/hooks/useLoad';
import type { PickerOption } from '@/components/ui/SearchPicker';
import { leftToRight } from '@/src/i18n/bidi';
import { useFormat } from '@/src/i18n/format';
import { loadCountryNames } from '@/src/services/device/countryNames';
import { useTheme } from '@/src/theme/context';

/** Every country with a number plan, named and sorted in the reader's language. */
export function useCountries(rules: PhoneRules): PickerOption<CountryCode>[] {
    const { locale, compare } = useFormat();
    const { rightToLeft } = useTheme();
    const { value: nameOf } = useLoad(useCallback(() => loadCountryNames(locale), [locale]));
    return rules
        .phoneRegions()
        .map(({ region, callingCode }) => ({
            value: region,
            label: nameOf?.(region) ?? region,
            detail: leftToRight(callingCode, rightToLeft),
        }))
        .sort((one, other) => compare(one.label, other.label));
}
