import type { Act } from '@/server/access';
import { getUser } from '@/server/account/users';
import { dropCode, lockAddress } from '@/server/auth/codes';
import { raiseRevision } from '@/server/buses/revisions';
import type { Context } from '@/server/context';
import { leaveBus } from '@/server/members/departures';
import { busIdsOf } from '@/server/members/memberships';
import type { AccountPatch } from '@/src/domain/schemas';
import type { User } from '@/src/domain/types';

async function lockOwnBuses(act: Act): Promise<string[]> {
    await act.lock('bus', ...(await busIdsOf(act.db, act.userId)));
    // Read again: an organizer may have removed the user from one while this waited.
    return busIdsOf(act.db, act.userId);
}

export async function updateAccount(act: Act, patch: AccountPatch): Promise<User> {
    const before = await getUser(act.db, act.userId);
    const { displayName, locale, appearance } = { ...before, ...patch };
    const notifications = { ...before.notifications, ...patch.notifications };
    if (displayName !== before.displayName) {
        for (const busId of await lockOwnBuses(act)) await raiseRevision(act, busId);
    }
    await act.db
        .updateTable('users')
        .set({
            displayName,
            locale,
            appearance,
            notifyMessages: notifications.messages ? 1 : 0,
            notifyChanges: notifications.changes ? 1 : 0,
            notifyOneRider: notifications.oneRider ? 1 : 0,
        })
        .where('id', '=', act.userId)
        .execute();
    return { ...before, displayName, locale, appearance, notifications };
}

/** Contacts, sign-ins, passkeys and push tokens go with the user's row. */
export async function deleteAccount(context: Context, act: Act): Promise<User> {
    const user = await getUser(act.db, act.userId);
    await dropCode(act, await lockAddress(context, act, user.email));
    for (const busId of await lockOwnBuses(act)) await leaveBus(act, busId);
    await act.db.deleteFrom('users').where('id', '=', user.id).execute();
    return user;
}
