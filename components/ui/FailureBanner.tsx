import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import Banner from '@/components/ui/Banner';
import { mayPass, type Failure } from '@/src/services/failure';

type Props = { failure: Failure | null | undefined; onRetry?: () => void };

/** Names the cause, and offers Retry where trying again can help. */
export default function FailureBanner({ failure, onRetry }: Props): ReactElement | null {
    const { t } = useTranslation();
    if (!failure) return null;
    const action = onRetry && mayPass(failure) ? { label: t('common.retry'), run: onRetry } : undefined;
    return <Banner tone="danger" text={t(`errors.${failure.code}`, { max: failure.max })} action={action} />;
}
