import { create } from 'zustand';

import type { User } from '@/src/domain/types';

type Session = {
    /** False until the device's storage has been read. */
    restored: boolean;
    token: string | null;
    user: User | null;
    /** The server ended the last sign-in, which Sign in explains. */
    endedByServer: boolean;
};

export const useSession = create<Session>(() => ({ restored: false, token: null, user: null, endedByServer: false }));

export function currentUserId(): string | undefined {
    return useSession.getState().user?.id;
}

/** Empty for the instant between signing out and the screens leaving. */
export function useUserId(): string {
    return useSession((session) => session.user?.id ?? '');
}
