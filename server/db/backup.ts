import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import { open, rename, rm, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import { promisify } from 'node:util';

import Database from 'better-sqlite3';

import { sqliteFileIn } from '@/server/db/sqlite';
import type { Settings } from '@/server/settings';

function copySqlite(dataDir: string, target: string): void {
    const file = sqliteFileIn(dataDir);
    if (!existsSync(file)) throw new Error(`There is no database in ${dataDir}. Set DATA_DIR or DATABASE_URL.`);
    const connection = new Database(file, { readonly: true });
    try {
        // One read transaction, so a busy server neither tears the copy nor makes it start again.
        connection.prepare('vacuum into ?').run(target);
    } finally {
        connection.close();
    }
}

async function dumpPostgres(databaseUrl: string, target: string): Promise<void> {
    // Other users of the machine can read a command line, and not an environment.
    const [, start, password, rest] = /^(\w+:\/\/[^:/?]*):([^/?]*)(@.*)$/.exec(databaseUrl) ?? [];
    const url = password ? `${start}${rest}` : databaseUrl;
    const env = password ? { ...process.env, PGPASSWORD: decodeURIComponent(password) } : process.env;
    const options = ['--format=custom', '--no-owner', '--no-password', `--file=${target}`, `--dbname=${url}`];
    try {
        await promisify(execFile)('pg_dump', options, { env });
    } catch (error) {
        const { code, stderr } = error as { code?: string; stderr?: string };
        throw new Error(code === 'ENOENT' ? 'A backup of PostgreSQL needs pg_dump on the PATH.' : stderr?.trim());
    }
}

/** Safe while the server runs. The file appears whole or not at all, and an existing one is never replaced. */
export async function backUp({ databaseUrl, dataDir }: Settings, file: string): Promise<void> {
    if (existsSync(file)) throw new Error(`${file} already exists. Choose another name.`);
    if (!existsSync(dirname(file))) throw new Error(`The folder ${dirname(file)} does not exist.`);
    const draft = `${file}.${process.pid}.partial`;
    await writeFile(draft, '', { mode: 0o600, flag: 'wx' });
    try {
        if (databaseUrl) await dumpPostgres(databaseUrl, draft);
        else copySqlite(dataDir, draft);
        const handle = await open(draft, 'r+');
        await handle.sync().finally(() => handle.close());
        await rename(draft, file);
    } finally {
        await rm(draft, { force: true });
    }
}
