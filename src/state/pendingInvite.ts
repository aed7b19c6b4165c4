import { create } from 'zustand';

import { checkInviteCode } from '@/src/domain/codes';
import { readStored, removeStored, writeStored } from '@/src/services/device/storage';

const KEY = 'invite';

/** The code from an invite link, stored so that it outlasts signing in and a reload. */
export const usePendingInvite = create<{ code: string | null }>(() => ({ code: null }));

export function takeInviteLink(url: string): void {
    const code = url.includes('#') && checkInviteCode(url).value;
    if (!code) return;
    usePendingInvite.setState({ code });
    writeStored(KEY, code).catch(() => undefined);
}

export async function restorePendingInvite(): Promise<void> {
    const stored = await readStored<string>(KEY);
    usePendingInvite.setState(({ code }) => ({ code: code ?? stored }));
}

export function clearPendingInvite(): void {
    usePendingInvite.setState({ code: null });
    void removeStored(KEY);
}
