import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

function filesUnder(path) {
    if (!statSync(path).isDirectory()) return [path];
    return readdirSync(path)
        .filter((name) => name !== '__tests__')
        .sort()
        .flatMap((name) => filesUnder(join(path, name)));
}

/** Runs `make` unless the stamp shows that it last ran on the same files and settings. */
export async function whenStale({ stamp, paths, settings = [] }, make) {
    const hash = createHash('sha256').update(JSON.stringify(settings));
    for (const file of paths.flatMap(filesUnder)) hash.update(file).update(readFileSync(file));
    const fingerprint = hash.digest('hex');
    if (existsSync(stamp) && readFileSync(stamp, 'utf8') === fingerprint) return;
    await make();
    writeFileSync(stamp, fingerprint);
}
