import type { Standings } from '@/server/auth/standings';
import type { Store } from '@/server/db/store';
import type { Output } from '@/server/log';
import type { Mailer } from '@/server/mail/mailer';
import type { KeyedHash } from '@/server/secret';
import type { Settings } from '@/server/settings';
import type { Snapshots } from '@/server/snapshot/cache';
import type { Clock } from '@/server/time';

/** What one running server shares among its routes and jobs. */
export type Context = {
    settings: Settings;
    /** The origin that people open. */
    publicUrl: string;
    clock: Clock;
    output: Output;
    store: Store;
    standings: Standings;
    snapshots: Snapshots;
    keyedHash: KeyedHash;
    /** Null without `SMTP_URL`. */
    mailer: Mailer | null;
    /** Aborted when the server begins to shut down. */
    stopping: AbortSignal;
};
