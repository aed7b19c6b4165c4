import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import FailureBanner from '@/components/ui/FailureBanner';
import type { Failure } from '@/src/services/failure';
import { useTheme } from '@/src/theme/context';
import { space } from '@/src/theme/metrics';

type Props = { failure: Failure | null; onRetry: () => void };

/** Stands in for what has not loaded, so that a failure never looks like an empty list. */
export default function Loading({ failure, onRetry }: Props): ReactElement {
    const { t } = useTranslation();
    const { colors } = useTheme();
    if (failure) return <FailureBanner failure={failure} onRetry={onRetry} />;
    return (
        <ActivityIndicator
            aria-label={t('common.loading')}
            size="large"
            color={colors.heading}
            style={styles.spinner}
        />
    );
}

const styles = StyleSheet.create({
    spinner: { padding: space.xxl },
});
