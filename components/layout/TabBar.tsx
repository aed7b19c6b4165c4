import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '@/components/ui/AppText';
import Icon from '@/components/ui/Icon';
import Tap from '@/components/ui/Tap';
import UnreadBadge from '@/components/ui/UnreadBadge';
import { useBuses } from '@/src/state/buses';
import { useTheme } from '@/src/theme/context';
import { radius, space, widths } from '@/src/theme/metrics';
import { useLayout } from '@/src/theme/useLayout';

type Props = BottomTabBarProps;

const TABS = [
    { route: 'board', icon: 'users', label: 'tabs.board' },
    { route: 'calendar', icon: 'calendar', label: 'tabs.calendar' },
    { route: 'messages', icon: 'message-circle', label: 'tabs.messages' },
    { route: 'emergency-contacts', icon: 'phone', label: 'tabs.contacts' },
] as const;

export default function TabBar({ state, navigation, insets }: Props): ReactElement {
    const { t } = useTranslation();
    const { colors, line } = useTheme();
    const { wide } = useLayout();
    const unread = useBuses(({ list, currentId }) => list?.find((bus) => bus.id === currentId)?.unread ?? 0);
    const edge = wide
        ? { paddingTop: insets.top, borderEndWidth: line }
        : { paddingBottom: insets.bottom, borderTopWidth: line };

    return (
        <View
            role="navigation"
            id="tab-bar"
            style={[edge, { backgroundColor: colors.tones.bar.fill, borderColor: colors.hairline }]}
        >
            <View role="tablist" style={wide ? styles.rail : styles.bar}>
                {TABS.map(({ route, icon, label }) => {
                    const selected = state.routes[state.index]?.name === route;
                    const tone = selected ? 'barActive' : 'bar';
                    const count = route === 'messages' ? unread : 0;
                    return (
                        <Tap
                            key={route}
                            role="tab"
                            aria-selected={selected}
                            aria-label={count > 0 ? t('tabs.messagesUnread', { count }) : t(label)}
                            onPress={() => navigation.navigate(route)}
                            style={[
                                styles.tab,
                                wide ? styles.railTab : styles.barTab,
                                { backgroundColor: colors.tones[tone].fill },
                            ]}
                        >
                            <Icon name={icon} tone={tone} size={20} />
                            <AppText variant={wide ? 'label' : 'tiny'} tone={tone} maxScale={wide ? 1.4 : 1}>
                                {t(label)}
                            </AppText>
                            <UnreadBadge count={count} style={!wide && styles.badge} />
                        </Tap>
                    );
                })}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    bar: { flexDirection: 'row', padding: 6 },
    rail: { width: widths.rail, gap: space.sm, padding: space.lg },
    tab: { alignItems: 'center', borderRadius: radius.control },
    barTab: {
        flexGrow: 1,
        flexShrink: 1,
        justifyContent: 'center',
        gap: 2,
        minHeight: 50,
        minWidth: '20%',
        paddingHorizontal: 2,
    },
    railTab: { flexDirection: 'row', gap: space.md, minHeight: 48, paddingHorizontal: space.md },
    badge: { position: 'absolute', top: 0, start: '55%' },
});
