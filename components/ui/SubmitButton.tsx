import type { ComponentProps, ReactElement } from 'react';

import type { Action } from '@/components/hooks/useAction';
import Button from '@/components/ui/Button';
import FailureBanner from '@/components/ui/FailureBanner';

type Props = Omit<ComponentProps<typeof Button>, 'onPress' | 'busy'> & { action: Action };

/** A button that runs an action, under the failure of its last run. */
export default function SubmitButton({ action, ...button }: Props): ReactElement {
    return (
        <>
            <FailureBanner failure={action.failure} onRetry={action.retry} />
            <Button {...button} busy={action.busy} onPress={action.run} />
        </>
    );
}
