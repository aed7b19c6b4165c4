import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '@/components/ui/AppText';
import type { IconName } from '@/components/ui/Icon';
import IconButton from '@/components/ui/IconButton';
import { space, TARGET } from '@/src/theme/metrics';
import { BAR_TEXT_SCALE } from '@/src/theme/typography';
import { useLayout } from '@/src/theme/useLayout';

export type HeaderProps = {
    title: string;
    eyebrow?: string;
    onBack?: () => void;
    action?: { icon: IconName; label: string; run: () => void };
};

/** The buttons come first in reading order, so that the title leads straight into the screen. */
export default function Header({ title, eyebrow, onBack, action }: HeaderProps): ReactElement {
    const { t } = useTranslation();
    const { cramped } = useLayout();
    return (
        <View style={styles.header}>
            {onBack && (
                <IconButton icon="chevron-left" label={t('common.back')} onPress={onBack} style={styles.start} />
            )}
            {action && <IconButton icon={action.icon} label={action.label} onPress={action.run} style={styles.end} />}
            <View style={styles.titles}>
                {eyebrow ? (
                    <AppText variant="capitals" centered numberOfLines={1} maxScale={BAR_TEXT_SCALE}>
                        {eyebrow}
                    </AppText>
                ) : null}
                <AppText variant={cramped ? 'heading' : 'title'} level={1} centered maxScale={BAR_TEXT_SCALE}>
                    {title}
                </AppText>
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    header: { minHeight: TARGET, justifyContent: 'center' },
    titles: { marginHorizontal: TARGET + space.xs },
    start: { position: 'absolute', start: 0 },
    end: { position: 'absolute', end: 0 },
});
