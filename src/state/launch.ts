import { onLink } from '@/src/services/device/inviteLinks';
import { onOtherTabWrite } from '@/src/services/device/lifecycle';
import { prepareOfflineStart } from '@/src/services/device/offlineStart';
import { restoreSession } from '@/src/state/account';
import { useBuses } from '@/src/state/buses';
import { QUEUE_GROUP, reloadQueue, sendQueue } from '@/src/state/editQueue';
import { restorePendingInvite, takeInviteLink } from '@/src/state/pendingInvite';
import { restorePreferences } from '@/src/state/preferences';
import { useSession } from '@/src/state/session';
import { startSync } from '@/src/state/sync';
import { loadFonts } from '@/src/theme/fonts';

function followOtherTab(key: string): void {
    if (key === 'token') void restoreSession();
    if (key.startsWith(QUEUE_GROUP)) void reloadQueue().then(sendQueue);
}

const SETTLE_MS = 1000;

/** The app's other files must not compete with the first Board for a slow line. */
function installOnceBoardShows(): void {
    setTimeout(() => {
        const { currentId, copies } = useBuses.getState();
        if (currentId && !copies[currentId]) installOnceBoardShows();
        else prepareOfflineStart();
    }, SETTLE_MS);
}

async function restore(): Promise<void> {
    // A font or catalog that won't load must not keep anyone from the saved Board.
    await Promise.allSettled([restoreSession(), restorePreferences(), restorePendingInvite(), loadFonts()]);
    // Lets the request for the Board leave first, so that it travels while the screens are drawn.
    await new Promise((resolve) => setTimeout(resolve));
    useSession.setState({ restored: true });
    installOnceBoardShows();
}

/** Reads the device, then follows the server. Returns the function that stops it. */
export function launch(): () => void {
    const stops = [onLink(takeInviteLink), onOtherTabWrite(followOtherTab), startSync()];
    void restore();
    return () => stops.forEach((stop) => stop());
}
