import { client, type Repeatable } from '@/src/services/client';

export async function addChild(busId: string, child: Repeatable<{ name: string }>): Promise<void> {
    await client.post(`/buses/${busId}/children`, child);
}

export async function renameChild(childId: string, name: string): Promise<void> {
    await client.patch(`/children/${childId}`, { name });
}

export async function removeChild(childId: string): Promise<void> {
    await client.delete(`/children/${childId}`);
}

export async function linkGuardian(childId: string, userId: string): Promise<void> {
    await client.put(`/children/${childId}/guardians/${userId}`);
}

export async function unlinkGuardian(childId: string, userId: string): Promise<void> {
    await client.delete(`/children/${childId}/guardians/${userId}`);
}
