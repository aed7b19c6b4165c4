import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { STATUS_ICONS } from '@/components/board/statusIcons';
import AppText from '@/components/ui/AppText';
import Chip from '@/components/ui/Chip';
import Icon from '@/components/ui/Icon';
import Inline from '@/components/ui/Inline';
import Tap from '@/components/ui/Tap';
import { STATUSES, type Status } from '@/src/domain/types';
import { useTheme } from '@/src/theme/context';
import { radius, space } from '@/src/theme/metrics';

type Props = { value: Status | null | undefined; clearLabel: string; onChange: (status: Status | null) => void };

export default function StatusChoice({ value, clearLabel, onChange }: Props): ReactElement {
    const { t } = useTranslation();
    const { colors, line } = useTheme();
    return (
        <Inline role="radiogroup" aria-label={t('editor.status')}>
            {STATUSES.map((status) => {
                const { ink, fill } = colors.tones[status];
                const selected = status === value;
                return (
                    <Tap
                        key={status}
                        role="radio"
                        aria-checked={selected}
                        onPress={() => onChange(status)}
                        style={[
                            styles.option,
                            {
                                backgroundColor: fill,
                                borderColor: ink,
                                borderWidth: selected ? 4 : line,
                                paddingHorizontal: space.md - (selected ? 4 : line),
                            },
                        ]}
                    >
                        <Icon name={STATUS_ICONS[status]} tone={status} size={20} />
                        <AppText variant="label" tone={status}>
                            {t(`status.${status}`)}
                        </AppText>
                        {selected && (
                            <View style={[styles.tick, { backgroundColor: colors.tones.main.fill }]}>
                                <Icon name="check" tone="main" size={14} />
                            </View>
                        )}
                    </Tap>
                );
            })}
            <Chip icon="repeat" label={clearLabel} share={1} selected={value === null} onPress={() => onChange(null)} />
        </Inline>
    );
}

const styles = StyleSheet.create({
    option: {
        flexGrow: 1,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: space.sm,
        minWidth: '48%',
        maxWidth: '100%',
        minHeight: 56,
        borderRadius: radius.control,
    },
    tick: { position: 'absolute', top: -8, end: -8, padding: space.xs, borderRadius: radius.round },
});
