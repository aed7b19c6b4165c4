import { randomBytes } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { sql } from 'kysely';
import pg from 'pg';
import { onTestFinished } from 'vitest';

const CLUSTER_URL = process.env.TEST_DATABASE_URL;

export const onPostgres = Boolean(CLUSTER_URL);

export async function runSql(text: string, url = CLUSTER_URL) {
    const client = new pg.Client(url);
    await client.connect();
    return client.query(text).finally(() => client.end());
}

export function tempDir(): string {
    const dir = mkdtempSync(join(tmpdir(), 'school-walk-'));
    onTestFinished(() => rmSync(dir, { recursive: true, force: true }));
    return dir;
}

/** The settings for an empty database, which is dropped when the test ends. */
export async function emptyDatabase({ onDisk = false } = {}): Promise<Record<string, string>> {
    if (!CLUSTER_URL) return { DATA_DIR: onDisk ? join(tempDir(), 'data') : ':memory:' };
    const name = `walk_${randomBytes(8).toString('hex')}`;
    await runSql(`create database ${name}`);
    onTestFinished(async () => void (await runSql(`drop database ${name} with (force)`)));
    return { DATABASE_URL: new URL(name, CLUSTER_URL).href };
}

/** Every row of every table, in a fixed order. */
export async function dump(db): Promise<Record<string, object[]>> {
    const tables = {};
    for (const { name } of await db.introspection.getTables()) {
        const { rows } = await sql`select * from ${sql.table(name)}`.execute(db);
        tables[name] = rows.sort((one, other) => (JSON.stringify(one) < JSON.stringify(other) ? -1 : 1));
    }
    return tables;
}
