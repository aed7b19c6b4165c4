import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import Database from 'better-sqlite3';
import { expect, test } from 'vitest';

import { editOf, expectRefusal, onDate, signIn } from '@/server/__tests__/support/client';
import { emptyDatabase, onPostgres, runSql } from '@/server/__tests__/support/database';
import { buildScene } from '@/server/__tests__/support/scene';
import { startWorld } from '@/server/__tests__/support/world';
import { SCHEMA_VERSION } from '@/server/db/migrate';
import { sqliteFileIn } from '@/server/db/sqlite';

const VERSIONS = Array.from({ length: SCHEMA_VERSION }, (_, index) => index + 1);

function fixtureOf(version: number): string {
    return join(import.meta.dirname, `fixtures/schema-${version}.${onPostgres ? 'postgres' : 'sqlite'}.sql`);
}

async function load(script: string, { DATA_DIR, DATABASE_URL }): Promise<void> {
    if (DATABASE_URL) return void (await runSql(script, DATABASE_URL));
    mkdirSync(DATA_DIR);
    new Database(sqliteFileIn(DATA_DIR)).exec(script).close();
}

function scriptOf({ DATA_DIR, DATABASE_URL }): string {
    if (DATABASE_URL) {
        const script = execFileSync('pg_dump', ['--inserts', '--no-owner', DATABASE_URL], { encoding: 'utf8' });
        return script.replace(/^(?:--.*|\\.*|SET .*)?\n/gm, '');
    }
    const database = new Database(sqliteFileIn(DATA_DIR), { readonly: true });
    const literal = (value) => (typeof value === 'string' ? `'${value.replaceAll("'", "''")}'` : String(value));
    const rowsOf = (table) => database.prepare(`select * from ${table}`).raw().all();
    const statements = database
        .prepare('select type, name, sql from sqlite_schema where sql is not null')
        .all()
        .flatMap(({ type, name, sql }) => [
            sql,
            ...(type === 'table' ? rowsOf(name) : []).map(
                (row) => `INSERT INTO ${name} VALUES (${row.map(literal).join(', ')})`,
            ),
        ]);
    database.close();
    return `${statements.join(';\n')};\n`;
}

// After adding a migration, run this file once on each engine with RECORD_FIXTURE=1.
test.runIf(process.env.RECORD_FIXTURE)('records the fixture of the current schema', async () => {
    const world = await startWorld({ onDisk: true });
    await buildScene(world);
    await world.tick();
    writeFileSync(fixtureOf(SCHEMA_VERSION), scriptOf(world.database), { flag: 'wx' });
});

test.each(VERSIONS)('a database of schema %i opens whole, and ends up like a new one', async (version) => {
    const script = readFileSync(fixtureOf(version), 'utf8');
    const database = await emptyDatabase({ onDisk: true });
    await load(script, database);
    const world = await startWorld({ database });

    const tables = await world.dump();
    for (const name of Object.keys(tables).filter((name) => name !== 'schema_versions' && name !== 'secrets')) {
        const inserted = script.match(new RegExp(`^INSERT INTO (public\\.)?${name} `, 'gm')) ?? [];
        expect(tables[name], name).toHaveLength(inserted.length);
    }
    const fresh = await startWorld();
    expect(await world.db.introspection.getTables()).toEqual(await fresh.db.introspection.getTables());

    const guardian = await signIn(world, 'gwendolyn@example.org');
    const [{ id }] = (await guardian.get('/buses')).buses;
    const snapshot = await guardian.get(`/buses/${id}/snapshot`);
    expect(snapshot).toMatchObject({
        children: [{ name: 'Mo' }],
        routines: [{ status: 'riding', weekdays: [1, 2, 3, 4, 5] }],
        dayStatuses: [{ date: '2027-01-13', status: 'sick', note: 'Back soon' }],
        holidays: [{ label: 'Half term' }],
        contacts: [{ phone: '+12025550143' }],
    });
    const edit = editOf(snapshot.children[0], 'riding', onDate('2027-01-13'));
    await expectRefusal(guardian.send('POST', `/buses/${id}/edits`, { ...edit, ageMs: 1000 }), 409, 'newer_write');
    await guardian.post(`/buses/${id}/edits`, editOf(snapshot.children[0], 'riding', edit.scope));
});

test('a database of a newer schema is refused, and left as it is', async () => {
    const world = await startWorld({ onDisk: true });
    await world.db
        .insertInto('schema_versions')
        .values({ version: SCHEMA_VERSION + 1 })
        .execute();
    const before = await world.dump();
    await expect(startWorld({ database: world.database })).rejects.toThrow(/newer than this release.*Upgrade/);
    expect(await world.dump()).toEqual(before);
});
