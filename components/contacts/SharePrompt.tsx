import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { useContactsView } from '@/components/contacts/contactsView';
import AppText from '@/components/ui/AppText';
import Icon from '@/components/ui/Icon';
import Tap from '@/components/ui/Tap';
import { useTheme } from '@/src/theme/context';
import { space } from '@/src/theme/metrics';

type Props = {
    /** For a screen that lies over the tabs. */
    overTabs?: boolean;
    onLeave?: () => void;
    style?: StyleProp<ViewStyle>;
};

export default function SharePrompt({ overTabs, onLeave, style }: Props): ReactElement {
    const { t } = useTranslation();
    const { colors, line } = useTheme();
    const open = (): void => {
        onLeave?.();
        useContactsView.setState({ view: 'mine' });
        router[overTabs ? 'dismissTo' : 'navigate']('/emergency-contacts');
    };
    return (
        <Tap onPress={open} style={[styles.prompt, { borderColor: colors.hairline, borderTopWidth: line }, style]}>
            <AppText variant="small" style={styles.words}>
                {t('contacts.prompt')}
            </AppText>
            <Icon name="chevron-right" />
        </Tap>
    );
}

const styles = StyleSheet.create({
    prompt: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingVertical: space.xs },
    words: { flex: 1 },
});
