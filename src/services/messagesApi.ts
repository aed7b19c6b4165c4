import type { Message } from '@/src/domain/types';
import { client } from '@/src/services/client';

export type MessagePage = { messages: Message[]; hasMore: boolean };

export async function fetchMessages(busId: string, before?: string): Promise<MessagePage> {
    return (await client.get<MessagePage>(`/buses/${busId}/messages`, { params: { before } })).data;
}

export async function postMessage(busId: string, id: string, body: string): Promise<void> {
    await client.post(`/buses/${busId}/messages`, { id, body });
}

export async function deleteMessage(busId: string, messageId: string): Promise<void> {
    await client.delete(`/buses/${busId}/messages/${messageId}`);
}

export async function markRead(busId: string): Promise<void> {
    await client.post(`/buses/${busId}/messages/read`);
}
