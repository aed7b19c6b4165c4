import { readAllStored, readStored, removeAllStored, removeStored, writeStored } from '@/src/services/device/storage';
import { currentUserId } from '@/src/state/session';

const GROUP = 'saved.';

function keyOf(name: string, userId = currentUserId()): string {
    return `${GROUP}${userId}.${name}`;
}

/** False when the device would not store it. The older value goes then, since it may hold a withdrawn number. */
export async function save(name: string, value: unknown): Promise<boolean> {
    if (!currentUserId()) return false;
    const key = keyOf(name);
    try {
        await writeStored(key, value);
        return true;
    } catch {
        await removeStored(key).catch(() => undefined);
        return false;
    }
}

/** What can't be read is fetched again. */
export function readSaved<Value>(name: string, userId?: string): Promise<Value | null> {
    return readStored<Value>(keyOf(name, userId)).catch(() => null);
}

export function readAllSaved<Value>(group: string, userId: string): Promise<Value[]> {
    return readAllStored<Value>(keyOf(group, userId)).catch(() => []);
}

export function dropSaved(name: string): Promise<void> {
    return removeStored(keyOf(name));
}

export function wipeSaved(): Promise<void> {
    return removeAllStored(GROUP);
}
