import { resolve } from 'node:path';

import { version } from '@/package.json';
import { backUp } from '@/server/db/backup';
import { IN_MEMORY, readSettings } from '@/server/settings';
import { startServer, type ServerOptions } from '@/server/start';

const USAGE = `Usage: school-walk [command]

Commands:
  serve            Serve the API and the web app (the default)
  demo             Serve a sample bus on throwaway data
  backup <file>    Copy the database to a new file; safe while serving
  --help, --version

Settings, from the environment:
  PORT, HOST       Where to listen (8080, 127.0.0.1)
  PUBLIC_URL       The address that people open (http://localhost:PORT)
  DATA_DIR         The SQLite file and the server's secret (./data)
  DATABASE_URL     Use PostgreSQL instead
  SMTP_URL, MAIL_FROM
                   Send mail; without them, sign-in codes are printed here
  TRUST_PROXY      The proxies whose X-Forwarded-For is believed (none)`;

async function serve(options: ServerOptions): Promise<void> {
    const { context, url, close } = await startServer(options);
    // Under npm or a terminal one request to stop can arrive twice.
    let closing: Promise<void> | undefined;
    for (const signal of ['SIGTERM', 'SIGINT']) process.on(signal, () => (closing ??= close().catch(fail)));
    console.log(`School Walk is ready at ${context.publicUrl} (listening on ${url})`);
    if (!context.mailer) console.log('SMTP_URL is not set, so sign-in codes are printed here.');
}

async function run([command = 'serve', ...rest]: string[]): Promise<void> {
    const [file] = rest;
    if (command === 'help' || [command, ...rest].some((word) => word === '--help' || word === '-h')) {
        console.log(USAGE);
    } else if (command === '--version') {
        console.log(version);
    } else if (command === 'serve' && rest.length === 0) {
        await serve({ settings: readSettings(process.env) });
    } else if (command === 'demo' && rest.length === 0) {
        const { seedDemo, DEMO_GUIDE } = await import('@/server/demo/seed');
        const settings = readSettings({ ...process.env, DATA_DIR: IN_MEMORY, DATABASE_URL: '', SMTP_URL: '' });
        await serve({ settings, prepare: seedDemo });
        console.log(DEMO_GUIDE);
    } else if (command === 'backup' && file && rest.length === 1) {
        await backUp(readSettings(process.env), resolve(file));
        console.log(`Saved a backup to ${resolve(file)}`);
    } else {
        console.error(USAGE);
        process.exitCode = 2;
    }
}

function fail(error: NodeJS.ErrnoException): void {
    const hint = error.code === 'EADDRINUSE' ? '. Stop what is using it, or set PORT.' : '';
    console.error(`school-walk: ${error.message || error.code}${hint}`);
    process.exitCode = 1;
}

// A log on a full disk, or one that nobody reads any more, must not take the server down.
for (const stream of [process.stdout, process.stderr]) stream.on('error', () => {});

run(process.argv.slice(2)).catch(fail);
