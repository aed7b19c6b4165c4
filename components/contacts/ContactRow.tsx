import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import PhoneNumber from '@/components/contacts/PhoneNumber';
import AppText from '@/components/ui/AppText';
import Banner from '@/components/ui/Banner';
import Button from '@/components/ui/Button';
import CopyButton from '@/components/ui/CopyButton';
import Inline from '@/components/ui/Inline';
import type { Contact } from '@/src/domain/types';
import { dial } from '@/src/services/device/dialer';
import { space } from '@/src/theme/metrics';
import { useLayout } from '@/src/theme/useLayout';

type Props = { contact: Contact; sharedBy: string };

export default function ContactRow({ contact: { name, relation, phone, extension }, sharedBy }: Props): ReactElement {
    const { t } = useTranslation();
    const { cramped } = useLayout();
    const [undialled, setUndialled] = useState(false);
    const call = async (): Promise<void> => setUndialled(!(await dial(phone)));
    const callButton = (
        <Button
            icon="phone"
            label={t('contacts.call')}
            spokenLabel={t('contacts.callName', { name, relation })}
            onPress={call}
            style={styles.call}
        />
    );

    return (
        <View style={styles.contact}>
            <View style={styles.row}>
                <View style={styles.words}>
                    <AppText variant="label">{name}</AppText>
                    {cramped && callButton}
                    <AppText variant="small">{t('contacts.sharedBy', { relation, name: sharedBy })}</AppText>
                </View>
                {!cramped && callButton}
            </View>
            <Inline style={styles.number}>
                <View style={styles.digits}>
                    <PhoneNumber phone={phone} extension={extension} />
                </View>
                <CopyButton iconOnly label={t('contacts.copyName', { name })} text={phone} />
            </Inline>
            {undialled && (
                <>
                    <Banner text={t('contacts.cannotDial')} />
                    <CopyButton label={t('contacts.copy')} text={phone} />
                </>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    contact: { gap: space.xs },
    row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
    words: { flex: 1 },
    number: { gap: 0 },
    digits: { maxWidth: '100%' },
    call: { minHeight: 56 },
});
