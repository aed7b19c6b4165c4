function unboxed() {
    return {
        keychain: new Map<string, string>(),
        /** The link that starts the app. */
        link: null as string | null,
        canDial: true,
        opened: [] as string[],
        haptics: [] as string[],
        clipboard: '',
        alertsAllowed: false,
        channels: new Set<string>(),
        alerts: [] as { title: string; body: string; channelId?: string }[],
        /** The native half of react-native-passkeys, which Expo Go lacks. */
        authenticator: null as object | null,
    };
}

/** What the phone's native side holds, for a test to set and to read. */
export const device = unboxed();

export function resetDevice() {
    Object.assign(device, unboxed());
}
