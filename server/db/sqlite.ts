import { closeSync, mkdirSync, openSync } from 'node:fs';
import { join } from 'node:path';

import Database from 'better-sqlite3';
import { Kysely, SqliteDialect } from 'kysely';
import { LRUCache } from 'lru-cache';

import type { BusChanges } from '@/server/db/changes';
import type { Engine } from '@/server/db/engine';
import type { Tables } from '@/server/db/tables';
import { IN_MEMORY } from '@/server/settings';
import { SECOND } from '@/server/time';

// Longer statements are bulk inserts, which seldom come twice with the same number of rows.
const LONGEST_CACHED_SQL = 2000;

export function sqliteFileIn(dataDir: string): string {
    return join(dataDir, 'school-walk.sqlite');
}

/** SQLite gives its journal files the mode of the database, so that is made first. */
function privateFileIn(dataDir: string): string {
    mkdirSync(dataDir, { recursive: true, mode: 0o700 });
    const file = sqliteFileIn(dataDir);
    closeSync(openSync(file, 'a', 0o600));
    return file;
}

/** The file is meant for one server. If another program writes to it all the same, that is noticed within a second. */
function watchForOtherWriters(connection: Database.Database, changes: BusChanges): NodeJS.Timeout {
    const versionNow = () => {
        try {
            return connection.pragma('data_version', { simple: true });
        } catch {
            return undefined;
        }
    };
    let seen = versionNow();
    return setInterval(() => {
        const version = versionNow();
        if (version !== seen) changes.wakeAll();
        seen = version;
    }, SECOND);
}

export function openSqlite(dataDir: string, changes: BusChanges): Engine {
    const connection = new Database(dataDir === IN_MEMORY ? IN_MEMORY : privateFileIn(dataDir));
    for (const pragma of ['journal_mode = WAL', 'synchronous = FULL', 'foreign_keys = ON', 'secure_delete = ON']) {
        connection.pragma(pragma);
    }

    const statements = new LRUCache<string, Database.Statement>({
        max: 400,
        memoMethod: (sql) => connection.prepare(sql),
    });
    const database = {
        prepare: (sql: string) => (sql.length > LONGEST_CACHED_SQL ? connection.prepare(sql) : statements.memo(sql)),
        close: () => connection.close(),
        get inTransaction() {
            return connection.inTransaction;
        },
    };
    const db = new Kysely<Tables>({ dialect: new SqliteDialect({ database }) });

    const watch = watchForOtherWriters(connection, changes);

    // One process with one connection runs one transaction at a time, so there is nobody to lock out or tell.
    return {
        name: 'sqlite',
        db,
        lock: async () => {},
        announce: async () => {},
        isRetryable: () => false,
        close() {
            clearInterval(watch);
            return db.destroy();
        },
    };
}
