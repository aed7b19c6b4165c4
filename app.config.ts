import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const NAVY = '#061B33';
const appId = process.env.APP_ID ?? 'org.schoolwalk.app';
const server = process.env.EXPO_PUBLIC_API_URL ? new URL(process.env.EXPO_PUBLIC_API_URL) : undefined;
// Passkeys and invite links open in the app only for an HTTPS server that vouches for it.
const host = server?.protocol === 'https:' ? server.hostname : undefined;

const config: ExpoConfig = {
    name: 'School Walk',
    slug: 'school-walk',
    version,
    scheme: 'schoolwalk',
    icon: './assets/icon.png',
    userInterfaceStyle: 'automatic',
    newArchEnabled: true,
    ios: {
        bundleIdentifier: appId,
        supportsTablet: true,
        associatedDomains: host ? [`webcredentials:${host}`, `applinks:${host}`] : [],
    },
    android: {
        package: appId,
        adaptiveIcon: { foregroundImage: './assets/mark.png', backgroundColor: NAVY },
        edgeToEdgeEnabled: true,
        // The saved copy holds other families' numbers, which must not travel into a cloud backup.
        allowBackup: false,
        blockedPermissions: [
            'android.permission.READ_EXTERNAL_STORAGE',
            'android.permission.WRITE_EXTERNAL_STORAGE',
            'android.permission.SYSTEM_ALERT_WINDOW',
        ],
        intentFilters: host
            ? [
                  {
                      action: 'VIEW',
                      autoVerify: true,
                      category: ['BROWSABLE', 'DEFAULT'],
                      data: [{ scheme: 'https', host, pathPrefix: '/join-bus' }],
                  },
              ]
            : [],
    },
    web: { output: 'static', favicon: './assets/icon.png' },
    plugins: [
        ['expo-router', { sitemap: false }],
        ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 220, backgroundColor: NAVY }],
        ['expo-secure-store', { faceIDPermission: false }],
        ['expo-notifications', { icon: './assets/mark.png', color: NAVY }],
        ['expo-localization', { supportsRTL: true }],
        '@react-native-community/datetimepicker',
    ],
    experiments: { typedRoutes: true, reactCompiler: true },
};

export default config;
