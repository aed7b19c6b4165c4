import { readStored, removeStored, writeStored } from '@/src/services/device/storage';

export function readToken(): Promise<string | null> {
    return readStored<string>('token');
}

export function writeToken(token: string | null): Promise<void> {
    return token === null ? removeStored('token') : writeStored('token', token);
}
