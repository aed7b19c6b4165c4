import { sql } from 'kysely';

import type { Engine } from '@/server/db/engine';
import { firstSchema } from '@/server/db/migrations/001-first-schema';

/** The statements that lead from the schema before. Once released, a migration never changes. */
export type Migration = (engine: Engine['name']) => string[];

const MIGRATIONS: Migration[] = [firstSchema];

export const SCHEMA_VERSION = MIGRATIONS.length;

/** One transaction on both engines. Kysely's migrator uses none on SQLite, where a crash would leave half a schema. */
export async function migrate(engine: Engine): Promise<void> {
    await engine.db.transaction().execute(async (db) => {
        await engine.lock(db, 'schema');
        await sql`create table if not exists schema_versions (version integer primary key)`.execute(db);
        const applied = await db.selectFrom('schema_versions').select('version').execute();
        const current = Math.max(0, ...applied.map(({ version }) => version));
        if (current > SCHEMA_VERSION) {
            throw new Error(
                `This database has schema ${current}, which is newer than this release's schema ${SCHEMA_VERSION}. ` +
                    'Upgrade School Walk, or restore a backup that this release made.',
            );
        }
        for (const [index, migration] of MIGRATIONS.entries()) {
            if (index < current) continue;
            for (const statement of migration(engine.name)) await sql.raw(statement).execute(db);
            await db
                .insertInto('schema_versions')
                .values({ version: index + 1 })
                .execute();
        }
    });
}
