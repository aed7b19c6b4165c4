import type { CompiledQuery, InferResult } from 'kysely';

import type { Store } from '@/server/db/store';
import type { Db } from '@/server/db/tables';

/** What a request offers: its token, hashed, and the bus in its path, if any. */
export type Claim = { tokenHash: string; busId: string };

function compileLookup(db: Db) {
    return db
        .selectFrom('sessions')
        .leftJoin('buses', (join) => join.on('buses.id', '=', ''))
        .leftJoin('memberships', (join) =>
            join.onRef('memberships.busId', '=', 'buses.id').onRef('memberships.userId', '=', 'sessions.userId'),
        )
        .where('tokenHash', '=', '')
        .select(['sessions.id as sessionId', 'sessions.userId', 'lastUsedAt', 'role', 'timeZone', 'revisionTag'])
        .compile();
}

/** A sign-in, and its standing in the claimed bus. No `timeZone` means no such bus; no `role`, not a member. */
export type Standing = InferResult<ReturnType<typeof compileLookup>>[number];

const lookups = new WeakMap<Store, CompiledQuery<Standing>>();

/** Every request asks this of the database, so that no cache can outlive a removal. It is compiled once. */
export async function findStanding(store: Store, db: Db, { tokenHash, busId }: Claim): Promise<Standing | undefined> {
    let lookup = lookups.get(store);
    if (!lookup) lookups.set(store, (lookup = compileLookup(db)));
    const { rows } = await db.executeQuery<Standing>({ ...lookup, parameters: [busId, tokenHash] });
    return rows[0];
}
