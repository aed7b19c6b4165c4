import Head from 'expo-router/head';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import AppText from '@/components/ui/AppText';
import { palettes } from '@/src/theme/palette';

/** What every static page holds, and what shows until the device's storage is read. It is the same in every theme. */
export default function Shell(): ReactElement {
    const { t } = useTranslation();
    return (
        <View role="main" style={styles.shell}>
            {Platform.OS === 'web' && (
                <Head>
                    <title>{t('app.name')}</title>
                </Head>
            )}
            <AppText variant="display" tone="main" level={1} style={styles.name}>
                {t('app.name')}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    // Inter is not loaded yet, and on a slow line it would hold up the app's code.
    name: { fontFamily: 'System', fontWeight: '800' },
    shell: {
        flex: 1,
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor: palettes.light.normal.tones.main.fill,
    },
});
