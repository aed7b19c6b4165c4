import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '@/components/ui/AppText';
import Button from '@/components/ui/Button';
import Icon, { type IconName } from '@/components/ui/Icon';
import IconButton from '@/components/ui/IconButton';
import { announce } from '@/src/services/device/display';
import { useTheme } from '@/src/theme/context';
import { radius, space } from '@/src/theme/metrics';
import { useLayout } from '@/src/theme/useLayout';

type Props = {
    text: string;
    detail?: string;
    tone?: 'info' | 'warning' | 'danger';
    icon?: IconName;
    action?: { label: string; run: () => void };
    onDismiss?: () => void;
    children?: ReactNode;
};

const ICONS = { info: 'info', warning: 'alert-triangle', danger: 'alert-circle' } as const;

/** Screen readers speak it as it appears. */
export default function Banner({
    text,
    detail,
    tone = 'info',
    icon,
    action,
    onDismiss,
    children,
}: Props): ReactElement {
    const { t } = useTranslation();
    const { colors, line } = useTheme();
    const { cramped } = useLayout();
    const { ink, fill } = colors.tones[tone];
    useEffect(() => announce(detail ? `${text} ${detail}` : text), [text, detail]);

    return (
        <View
            style={[
                styles.banner,
                { backgroundColor: fill, borderColor: ink, borderWidth: tone === 'info' ? line : 2 },
            ]}
        >
            {!cramped && <Icon name={icon ?? ICONS[tone]} tone={tone} size={20} />}
            <View style={styles.body}>
                <View role="alert" style={styles.words}>
                    <AppText variant="smallLabel" tone={tone}>
                        {text}
                    </AppText>
                    {detail ? (
                        <AppText variant="small" tone={tone}>
                            {detail}
                        </AppText>
                    ) : null}
                    {children}
                </View>
                {action && <Button small tone="plain" label={action.label} onPress={action.run} />}
            </View>
            {onDismiss && (
                <IconButton
                    bare
                    icon="x"
                    tone={tone}
                    label={t('common.dismiss')}
                    onPress={onDismiss}
                    style={styles.dismiss}
                />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    banner: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.md,
        paddingHorizontal: space.md,
        paddingVertical: 10,
        borderRadius: radius.control,
    },
    body: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
    words: { flexGrow: 1, flexShrink: 1, flexBasis: 160, gap: 2 },
    dismiss: { margin: -space.sm },
});
