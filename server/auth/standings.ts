import type { CompiledQuery, InferResult } from 'kysely';
import { LRUCache } from 'lru-cache';

import { isUseDue } from '@/server/auth/sessions';
import type { Store } from '@/server/db/store';
import type { Db } from '@/server/db/tables';

const REMEMBERED_BUSES = 5000;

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

type Row = InferResult<ReturnType<typeof compileLookup>>[number];

/** A sign-in, and its standing in the claimed bus. No `timeZone` means no such bus; no `role`, not a member. */
export type Standing = Omit<Row, 'lastUsedAt'> & { lastUsedAt: number };

/**
 * Finds who is asking. A member's standing is remembered until the bus changes, but only where this process makes
 * every write: with PostgreSQL, word of a removal could arrive after the removed member's next request.
 */
export class Standings {
    readonly #lookup: CompiledQuery<Row>;
    readonly #byBus = new LRUCache<string, Map<string, Standing>>({ max: REMEMBERED_BUSES });

    constructor(private readonly store: Store) {
        this.#lookup = compileLookup(store.db);
        store.changes.watchAll((busId) => (busId ? this.#byBus.delete(busId) : this.forgetAll()));
    }

    async lookUp(db: Db, { tokenHash, busId }: Claim): Promise<Standing | undefined> {
        const [row] = (await db.executeQuery<Row>({ ...this.#lookup, parameters: [busId, tokenHash] })).rows;
        return row && { ...row, lastUsedAt: Date.parse(row.lastUsedAt) };
    }

    recall(claim: Claim, now: number): Standing | Promise<Standing | undefined> {
        const { db, isOnlyWriter } = this.store;
        if (!isOnlyWriter || !claim.busId) return this.lookUp(db, claim);

        // Taken before the query, so that an answer which a change overtakes lands in a map that is already dropped.
        let members = this.#byBus.get(claim.busId);
        if (!members) this.#byBus.set(claim.busId, (members = new Map()));
        const known = members.get(claim.tokenHash);
        if (known && !isUseDue(known.lastUsedAt, now)) return known;
        return this.lookUp(db, claim).then((standing) => {
            if (standing?.role) members.set(claim.tokenHash, standing);
            return standing;
        });
    }

    /** For a sign-out, which changes no bus. */
    forgetAll(): void {
        this.#byBus.clear();
    }
}
