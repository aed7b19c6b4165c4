import type { Insertable, SelectQueryBuilder } from 'kysely';

import type { Db, Tables } from '@/server/db/tables';

// Both engines cap the parameters of one statement.
const ROWS_PER_STATEMENT = 500;

export function inBatches<Row>(rows: Row[]): Row[][] {
    return Array.from({ length: Math.ceil(rows.length / ROWS_PER_STATEMENT) }, (_, batch) =>
        rows.slice(batch * ROWS_PER_STATEMENT, (batch + 1) * ROWS_PER_STATEMENT),
    );
}

export async function insertRows<Table extends keyof Tables>(
    db: Db,
    table: Table,
    rows: Insertable<Tables[Table]>[],
): Promise<void> {
    for (const batch of inBatches(rows)) await db.insertInto(table).values(batch).execute();
}

export async function countRows<Table extends keyof Tables>(
    query: SelectQueryBuilder<Tables, Table, object>,
): Promise<number> {
    const row = await query.select((row) => row.fn.countAll().as('count')).executeTakeFirstOrThrow();
    // PostgreSQL sends a count as a string.
    return Number((row as { count: number | string }).count);
}

export function groupBy<Row, Key>(rows: Row[], keyOf: (row: Row) => Key): Map<Key, Row[]> {
    const groups = new Map<Key, Row[]>();
    for (const row of rows) {
        const group = groups.get(keyOf(row));
        if (group) group.push(row);
        else groups.set(keyOf(row), [row]);
    }
    return groups;
}
