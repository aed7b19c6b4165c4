import type { Db } from '@/server/db/tables';

/** All that differs between SQLite and PostgreSQL, the guardian trigger aside. */
export type Engine = {
    name: 'sqlite' | 'postgres';
    db: Db;
    /** Keeps other writers of the same key out until the transaction ends. */
    lock(transaction: Db, key: string): Promise<void>;
    /** Tells other processes, on commit, that a bus changed. */
    announce(transaction: Db, busId: string): Promise<void>;
    /** Whether a failed transaction only lost a race, and may simply run again. */
    isRetryable(error: unknown): boolean;
    close(): Promise<void>;
};
