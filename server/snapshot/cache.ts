import { promisify } from 'node:util';
import { gzip } from 'node:zlib';

import { LRUCache } from 'lru-cache';

import type { Store } from '@/server/db/store';
import { buildSnapshot } from '@/server/snapshot/build';
import type { IsoDate } from '@/src/domain/types';

const MAX_CACHED_BYTES = 48 * 1024 * 1024;
const BYTES_PER_MEMBER_ID = 100;

export type Encoding = 'gzip' | 'identity';
export type Wanted = { busId: string; revisionTag: string; from: IsoDate; encoding: Encoding };
export type EncodedSnapshot = { revisionTag: string; memberIds: Set<string>; bytes: Buffer };

/** A snapshot is the same for every member, so its bytes are made once for each revision. */
export class Snapshots {
    readonly #ready = new LRUCache<string, EncodedSnapshot>({
        maxSize: MAX_CACHED_BYTES,
        sizeCalculation: ({ bytes, memberIds }) => bytes.length + memberIds.size * BYTES_PER_MEMBER_ID,
    });
    // One change wakes all of a bus's Boards at once, and they share one build.
    readonly #building = new Map<string, Promise<EncodedSnapshot>>();

    constructor(private readonly store: Store) {}

    /** The wanted revision, or a later one. */
    get(wanted: Wanted): EncodedSnapshot | Promise<EncodedSnapshot> {
        const key = `${wanted.busId} ${wanted.from} ${wanted.encoding}`;
        const ready = this.#ready.get(key);
        if (ready?.revisionTag === wanted.revisionTag) return ready;

        const buildKey = `${key} ${wanted.revisionTag}`;
        let building = this.#building.get(buildKey);
        if (!building) {
            building = this.#build(key, wanted).finally(() => this.#building.delete(buildKey));
            this.#building.set(buildKey, building);
        }
        return building;
    }

    async #build(key: string, { busId, from, encoding }: Wanted): Promise<EncodedSnapshot> {
        const { snapshot, revisionTag } = await this.store.read((db) => buildSnapshot(db, busId, from));
        const json = JSON.stringify(snapshot);
        // Copied, because zlib returns a view that would keep its whole working buffer in the cache.
        const bytes = encoding === 'gzip' ? Buffer.from(await promisify(gzip)(json)) : Buffer.from(json);
        const encoded = { revisionTag, bytes, memberIds: new Set(snapshot.members.map(({ userId }) => userId)) };
        this.#ready.set(key, encoded);
        return encoded;
    }
}
