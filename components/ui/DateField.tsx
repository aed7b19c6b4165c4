import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import AppText from '@/components/ui/AppText';
import DatePicker from '@/components/ui/DatePicker';
import Icon from '@/components/ui/Icon';
import Labelled from '@/components/ui/Labelled';
import { useInputBox } from '@/components/ui/useInputBox';
import { allowedDates } from '@/src/domain/dates';
import type { IsoDate } from '@/src/domain/types';
import { useFormat } from '@/src/i18n/format';
import { space } from '@/src/theme/metrics';

type Props = { label: string; value: IsoDate; today: IsoDate; onChange: (date: IsoDate) => void };

export default function DateField({ label, value, today, onChange }: Props): ReactElement {
    const format = useFormat();
    const box = useInputBox();
    return (
        <Labelled label={label} style={styles.field}>
            <DatePicker
                label={label}
                value={value}
                allowed={allowedDates(today)}
                onChange={onChange}
                style={[styles.face, box]}
            >
                <Icon name="calendar" size={16} />
                <AppText variant="smallLabel">{format.date(value)}</AppText>
            </DatePicker>
        </Labelled>
    );
}

const styles = StyleSheet.create({
    field: { flexGrow: 1, minWidth: '45%', maxWidth: '100%' },
    face: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingHorizontal: space.md },
});
