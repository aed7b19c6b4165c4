import type { Edit, EditReply, Holiday, IsoDate, Snapshot } from '@/src/domain/types';
import { client, TIMEOUT_MS, type Repeatable } from '@/src/services/client';

export type SnapshotRequest = { etag?: string; from?: IsoDate; wait?: number; signal?: AbortSignal };

/** Null when the snapshot still matches `etag`. */
export async function fetchSnapshot(
    busId: string,
    { etag, from, wait, signal }: SnapshotRequest,
): Promise<{ snapshot: Snapshot; etag: string } | null> {
    const response = await client.get<Snapshot>(`/buses/${busId}/snapshot`, {
        params: { from, wait },
        headers: etag ? { 'If-None-Match': etag } : {},
        timeout: TIMEOUT_MS + (wait ?? 0) * 1000,
        validateStatus: (status) => status === 200 || status === 304,
        signal,
    });
    return response.status === 304 ? null : { snapshot: response.data, etag: response.headers.etag };
}

export async function postEdit(busId: string, edit: Edit, ageMs: number): Promise<EditReply> {
    return (await client.post<EditReply>(`/buses/${busId}/edits`, { ...edit, ageMs })).data;
}

export async function addHoliday(busId: string, holiday: Repeatable<Omit<Holiday, 'id'>>): Promise<void> {
    await client.post(`/buses/${busId}/holidays`, holiday);
}

export async function deleteHoliday(busId: string, holidayId: string): Promise<void> {
    await client.delete(`/buses/${busId}/holidays/${holidayId}`);
}
