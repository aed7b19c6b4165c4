import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { usePhoneRules } from '@/components/contacts/usePhoneRules';
import AppText from '@/components/ui/AppText';
import type { Phone } from '@/src/domain/phone';
import { leftToRight } from '@/src/i18n/bidi';
import { deviceRegion } from '@/src/services/device/region';
import { useTheme } from '@/src/theme/context';

type Props = Phone & {
    /** With the country code, even at home. */
    inFull?: boolean;
};

export default function PhoneNumber({ phone, extension, inFull }: Props): ReactElement {
    const { t } = useTranslation();
    const { rightToLeft } = useTheme();
    const readable = usePhoneRules().value?.formatPhone(phone, inFull ? undefined : deviceRegion()) ?? phone;
    return (
        <>
            <AppText variant="heading" selectable>
                {leftToRight(readable, rightToLeft)}
            </AppText>
            {extension && <AppText variant="smallLabel">{t('contacts.extension', { extension })}</AppText>}
        </>
    );
}
