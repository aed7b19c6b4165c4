import type { SignIn, User } from '@/src/domain/types';
import { endSignIn, eraseAccount, fetchAccount, patchAccount, type AccountChange } from '@/src/services/accountApi';
import { connectClient, requireGenuine } from '@/src/services/client';
import { readStored, writeStored } from '@/src/services/device/storage';
import { readToken, writeToken } from '@/src/services/device/tokenVault';
import { readSavedBuses, useBuses } from '@/src/state/buses';
import { useConnection } from '@/src/state/connection';
import { readSavedContacts, useOwnContacts } from '@/src/state/contacts';
import { closeEditor } from '@/src/state/editor';
import { readQueue, useEditQueue, wipeQueues } from '@/src/state/editQueue';
import { unregisterDevice } from '@/src/state/notifications';
import { adoptPreferences } from '@/src/state/preferences';
import { wipeSaved } from '@/src/state/savedCopy';
import { currentUserId, useSession } from '@/src/state/session';
import { useDrafts } from '@/src/state/thread';
import { useToasts } from '@/src/state/toasts';
import { usePickedWalk } from '@/src/state/walk';

// Part of the saved copy, so wiping that takes this too.
const USER_KEY = 'saved.user';

function clearMemory(): void {
    useBuses.setState(useBuses.getInitialState());
    useOwnContacts.setState(useOwnContacts.getInitialState());
    useEditQueue.setState(useEditQueue.getInitialState());
    usePickedWalk.setState(usePickedWalk.getInitialState());
    useToasts.setState(useToasts.getInitialState());
    useDrafts.setState(useDrafts.getInitialState());
    closeEditor();
}

async function openSession(token: string, user: User): Promise<void> {
    const [buses, contacts, edits] = await Promise.all([
        readSavedBuses(user.id),
        readSavedContacts(user.id),
        readQueue(user.id),
    ]);
    clearMemory();
    useBuses.setState(buses);
    useOwnContacts.setState(contacts);
    useEditQueue.setState({ edits });
    useSession.setState({ token, user, endedByServer: false });
}

function closeSession(endedByServer: boolean): Promise<void> {
    useSession.setState({ token: null, user: null, endedByServer });
    clearMemory();
    return wipeSaved();
}

/** The queue is left for that user's return. */
async function dropSession(endedByServer: boolean): Promise<void> {
    await Promise.all([closeSession(endedByServer), writeToken(null)]);
}

connectClient({
    token: () => useSession.getState().token,
    onReachable: (reachable) => {
        if (useConnection.getState().offline === reachable) useConnection.setState({ offline: !reachable });
    },
    onSignedOut: () => void dropSession(true),
});

/** Takes up whatever sign-in the device holds, at launch and when another tab changes it. */
export async function restoreSession(): Promise<void> {
    const [token, user] = await Promise.all([readToken(), readStored<User>(USER_KEY)]);
    await (token && user ? openSession(token, user) : closeSession(false));
}

export async function beginSession({ token, user }: SignIn): Promise<void> {
    // A token left by an interrupted sign-out must never be paired with this user.
    await Promise.all([writeToken(null), wipeSaved(), wipeQueues(user.id)]);
    await writeStored(USER_KEY, user);
    await writeToken(token);
    await adoptPreferences(user).catch(() => undefined);
    await openSession(token, user);
}

async function keepUser(user: User): Promise<void> {
    requireGenuine(user.id === currentUserId());
    useSession.setState({ user });
    await Promise.all([writeStored(USER_KEY, user), adoptPreferences(user)]);
}

export async function refreshAccount(): Promise<void> {
    const before = useSession.getState().user;
    const user = await fetchAccount();
    // A change that was saved meanwhile is newer than this reply.
    if (before === useSession.getState().user) await keepUser(user);
}

export async function changeAccount(change: AccountChange): Promise<void> {
    await keepUser(await patchAccount(change));
}

async function leaveDevice(): Promise<void> {
    await dropSession(false);
    await wipeQueues();
}

/** Works offline too: the device forgets everything, and the unused sign-in runs out on the server. */
export async function signOut(): Promise<void> {
    await unregisterDevice().catch(() => undefined);
    await endSignIn().catch(() => undefined);
    await leaveDevice();
}

export async function deleteAccount(): Promise<void> {
    await eraseAccount();
    await leaveDevice();
}
