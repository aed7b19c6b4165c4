import { Tabs } from 'expo-router';
import type { ReactElement } from 'react';

import EditorHost from '@/components/editor/EditorHost';
import TabBar from '@/components/layout/TabBar';
import { useLayout } from '@/src/theme/useLayout';

export default function TabsLayout(): ReactElement {
    const { wide } = useLayout();
    return (
        <>
            <Tabs
                tabBar={(props) => <TabBar {...props} />}
                screenOptions={{ headerShown: false, tabBarPosition: wide ? 'left' : 'bottom' }}
            >
                <Tabs.Screen name="board" />
                <Tabs.Screen name="calendar" />
                <Tabs.Screen name="messages" />
                <Tabs.Screen name="emergency-contacts" />
            </Tabs>
            <EditorHost />
        </>
    );
}
