import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';

import { useBuses } from '@/src/state/buses';
import { usePendingInvite } from '@/src/state/pendingInvite';
import { useSession } from '@/src/state/session';

/** Every closed route falls back to here, which picks where the user belongs. */
export default function Start(): ReactElement {
    const user = useSession((session) => session.user);
    const invited = usePendingInvite((invite) => invite.code !== null);
    const hasBus = useBuses((buses) => buses.currentId !== null);
    if (!user) return <Redirect href="/sign-in" />;
    if (!user.displayName) return <Redirect href="/profile-setup" />;
    return <Redirect href={invited ? '/join-bus' : hasBus ? '/board' : '/bus-list'} />;
}
