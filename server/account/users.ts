import { randomUUID } from 'node:crypto';

import type { Write } from '@/server/db/store';
import type { Db, Tables } from '@/server/db/tables';
import { found } from '@/server/refusal';
import type { User } from '@/src/domain/types';

function toUser({ notifyMessages, notifyChanges, notifyOneRider, ...user }: Tables['users']): User {
    const notifications = { messages: !!notifyMessages, changes: !!notifyChanges, oneRider: !!notifyOneRider };
    return { ...user, notifications };
}

export async function findUser(db: Db, by: 'id' | 'email', value: string): Promise<User | undefined> {
    const row = await db.selectFrom('users').selectAll().where(by, '=', value).executeTakeFirst();
    return row && toUser(row);
}

export async function getUser(db: Db, userId: string): Promise<User> {
    return found(await findUser(db, 'id', userId));
}

export async function createUser({ db, at }: Write, email: string, locale: string): Promise<User> {
    const row: Tables['users'] = {
        id: randomUUID(),
        authId: randomUUID(),
        email,
        displayName: null,
        locale,
        appearance: 'system',
        notifyMessages: 1,
        notifyChanges: 1,
        notifyOneRider: 1,
        createdAt: at,
    };
    await db.insertInto('users').values(row).execute();
    return toUser(row);
}
