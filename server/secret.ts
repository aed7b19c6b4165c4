import { createHmac, randomBytes } from 'node:crypto';
import { existsSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import type { Db } from '@/server/db/tables';
import { IN_MEMORY, type Settings } from '@/server/settings';

/** For values too short to survive a plain hash: codes, and the addresses that limits are counted by. */
export type KeyedHash = (...parts: string[]) => string;

export function randomToken(): string {
    return randomBytes(32).toString('base64url');
}

function secretFromFile(dataDir: string): string {
    const file = join(dataDir, 'secret');
    if (!existsSync(file)) {
        writeFileSync(`${file}.new`, randomToken(), { mode: 0o600, flush: true });
        renameSync(`${file}.new`, file);
    }
    return readFileSync(file, 'utf8').trim();
}

/** Processes that share a PostgreSQL database may share no disk, so the first to start leaves its secret there. */
async function secretFromDatabase(db: Db): Promise<string> {
    await db
        .insertInto('secrets')
        .values({ name: 'hash', value: randomToken() })
        .onConflict((conflict) => conflict.doNothing())
        .execute();
    const row = await db.selectFrom('secrets').select('value').where('name', '=', 'hash').executeTakeFirstOrThrow();
    return row.value;
}

export async function loadKeyedHash({ secret, databaseUrl, dataDir }: Settings, db: Db): Promise<KeyedHash> {
    const key =
        secret ?? (databaseUrl || dataDir === IN_MEMORY ? await secretFromDatabase(db) : secretFromFile(dataDir));
    return (...parts) => createHmac('sha256', key).update(JSON.stringify(parts)).digest('base64url');
}
