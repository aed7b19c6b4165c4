import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import IconButton from '@/components/ui/IconButton';

type Props = { childId: string; name: string; onPress: (childId: string) => void; style?: StyleProp<ViewStyle> };

export default function ContactsButton({ childId, name, onPress, style }: Props): ReactElement {
    const { t } = useTranslation();
    return (
        <IconButton
            icon="phone"
            label={t('contacts.forChild', { name })}
            onPress={() => onPress(childId)}
            style={style}
        />
    );
}
