import 'react-native-gesture-handler/jestSetup';

import { jest } from '@jest/globals';

import { device as mockDevice } from './device';
import { networking as mockNetworking } from './network';

jest.mock('react-native/Libraries/Network/RCTNetworking', () => ({ __esModule: true, default: mockNetworking }));

jest.mock('@gorhom/bottom-sheet', () => ({ __esModule: true, ...jest.requireActual('@gorhom/bottom-sheet/mock') }));
jest.mock('react-native-reanimated', () => jest.requireActual('react-native-reanimated/mock'));
jest.mock(
    'react-native-safe-area-context',
    () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-async-storage/async-storage', () =>
    jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

// Nothing is laid out here, so the real list is told that it is a tall phone's and that each item is 100 high.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
    const sized = (height: number) => () => ({ x: 0, y: 0, width: 390, height });
    return {
        ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
        measureParentSize: sized(900),
        measureFirstChildLayout: sized(900),
        measureItemLayout: sized(100),
    };
});

jest.mock('@react-native-community/datetimepicker', () => ({
    __esModule: true,
    default: 'DateTimePicker',
    DateTimePickerAndroid: { open: jest.fn() },
}));

jest.mock('@/node_modules/expo-secure-store/build/ExpoSecureStore', () => ({
    getValueWithKeyAsync: async (key) => mockDevice.keychain.get(key) ?? null,
    setValueWithKeyAsync: async (value, key) => mockDevice.keychain.set(key, value),
    deleteValueWithKeyAsync: async (key) => mockDevice.keychain.delete(key),
}));

jest.mock('expo-haptics/src/ExpoHaptics', () => ({ notificationAsync: async (type) => mockDevice.haptics.push(type) }));
jest.mock('expo-crypto', () => ({
    getRandomValues: (bytes) => jest.requireActual('node:crypto').randomFillSync(bytes),
}));
jest.mock('expo-clipboard', () => ({ setStringAsync: async (text) => Boolean((mockDevice.clipboard = text)) }));
jest.mock('expo-network', () => ({ addNetworkStateListener: () => ({ remove() {} }) }));

jest.mock('expo-localization', () => ({
    getLocales: () => [{ languageTag: 'en-US', languageCode: 'en', regionCode: 'US' }],
    getCalendars: () => [{ timeZone: process.env.TZ }],
}));

jest.mock('expo-constants', () => ({
    ...jest.requireActual('expo-constants'),
    __esModule: true,
    default: { executionEnvironment: 'bare', expoConfig: { scheme: 'schoolwalk', extra: { router: {} } } },
}));

jest.mock('@/node_modules/expo-linking/build/ExpoLinking', () => ({ getLinkingURL: () => mockDevice.link }));
jest.mock('react-native/Libraries/Linking/Linking', () => ({
    __esModule: true,
    default: {
        getInitialURL: async () => mockDevice.link,
        addEventListener: (name, listener) =>
            jest.requireActual('react-native').DeviceEventEmitter.addListener(name, listener),
        async openURL(url) {
            if (!mockDevice.canDial) throw new Error(`Unable to open URL: ${url}`);
            mockDevice.opened.push(url);
            return true;
        },
    },
}));

jest.mock('react-native/Libraries/AppState/AppState', () => ({
    __esModule: true,
    default: {
        currentState: 'active',
        addEventListener: (name, listener) =>
            jest.requireActual('react-native').DeviceEventEmitter.addListener(`app.${name}`, listener),
    },
}));

jest.mock('expo-notifications/build/NotificationPermissionsModule', () => ({
    getPermissionsAsync: async () => ({ granted: mockDevice.alertsAllowed, canAskAgain: true }),
    requestPermissionsAsync: async () => ({ granted: (mockDevice.alertsAllowed = true) }),
}));
jest.mock('expo-notifications/build/NotificationChannelManager', () => ({
    setNotificationChannelAsync: async (id) => mockDevice.channels.add(id),
}));
jest.mock('expo-notifications/build/NotificationScheduler', () => ({
    scheduleNotificationAsync: async (_id, { title, body }, trigger) =>
        mockDevice.alerts.push({ title, body, channelId: trigger?.channelId }),
}));
