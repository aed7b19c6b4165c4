import { Stack } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';

import GestureRoot from '@/components/layout/GestureRoot';
import Shell from '@/components/layout/Shell';
import ThemeProvider from '@/components/layout/ThemeProvider';
import { i18n } from '@/src/i18n';
import { launch } from '@/src/state/launch';
import { useSession } from '@/src/state/session';

function Routes(): ReactElement {
    const signedIn = useSession((session) => session.user !== null);
    const hasProfile = useSession((session) => Boolean(session.user?.displayName));

    return (
        <GestureRoot>
            <ThemeProvider>
                <Stack screenOptions={{ headerShown: false }}>
                    <Stack.Screen name="index" />
                    <Stack.Protected guard={!signedIn}>
                        <Stack.Screen name="sign-in" />
                    </Stack.Protected>
                    <Stack.Protected guard={signedIn && !hasProfile}>
                        <Stack.Screen name="profile-setup" />
                    </Stack.Protected>
                    <Stack.Protected guard={hasProfile}>
                        <Stack.Screen name="bus-list" />
                        <Stack.Screen name="create-bus" />
                        <Stack.Screen name="join-bus" />
                        <Stack.Screen name="(tabs)" />
                        <Stack.Screen name="my-children" />
                        <Stack.Screen name="bus-settings" />
                        <Stack.Screen name="settings" />
                        <Stack.Screen name="my-contacts" />
                    </Stack.Protected>
                </Stack>
            </ThemeProvider>
        </GestureRoot>
    );
}

export default function RootLayout(): ReactElement {
    const restored = useSession((session) => session.restored);
    useEffect(() => launch(), []);
    return <I18nextProvider i18n={i18n}>{restored ? <Routes /> : <Shell />}</I18nextProvider>;
}
