import DateTimePicker, {
    DateTimePickerAndroid,
    type DateTimePickerEvent,
} from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, type StyleProp, type ViewStyle } from 'react-native';

import Button from '@/components/ui/Button';
import Sheet from '@/components/ui/Sheet';
import Tap from '@/components/ui/Tap';
import type { DateRange, IsoDate } from '@/src/domain/types';
import { useFormat } from '@/src/i18n/format';
import { useTheme } from '@/src/theme/context';

export type Props = {
    label: string;
    value: IsoDate;
    allowed: DateRange;
    onChange: (date: IsoDate) => void;
    style?: StyleProp<ViewStyle>;
    /** The face that opens the picker. */
    children: ReactNode;
};

// The picker speaks in the device's zone, and noon keeps clear of any clock change.
function atNoon(date: IsoDate): Date {
    return dayjs(date).hour(12).toDate();
}

export default function DatePicker({ label, value, allowed, onChange, style, children }: Props): ReactElement {
    const { t } = useTranslation();
    const format = useFormat();
    const { scheme } = useTheme();
    const [open, setOpen] = useState(false);

    const picker = {
        mode: 'date' as const,
        value: atNoon(value),
        minimumDate: atNoon(allowed.startDate),
        maximumDate: atNoon(allowed.endDate),
        onChange: ({ type }: DateTimePickerEvent, picked?: Date) => {
            if (type === 'set' && picked) onChange(dayjs(picked).format('YYYY-MM-DD'));
        },
    };

    return (
        <>
            <Tap
                aria-label={label}
                aria-valuetext={format.longDate(value)}
                style={style}
                onPress={() => (Platform.OS === 'android' ? DateTimePickerAndroid.open(picker) : setOpen(true))}
            >
                {children}
            </Tap>
            {open && (
                <Sheet
                    title={label}
                    onClose={() => setOpen(false)}
                    footer={<Button label={t('common.done')} onPress={() => setOpen(false)} />}
                >
                    <DateTimePicker {...picker} display="inline" locale={format.tag} themeVariant={scheme} />
                </Sheet>
            )}
        </>
    );
}
