import type { Bus, BusSummary, Invite, Role } from '@/src/domain/types';
import { client, type Repeatable } from '@/src/services/client';

export type BusDetails = Omit<Bus, 'id'>;

export async function fetchBuses(): Promise<BusSummary[]> {
    return (await client.get<{ buses: BusSummary[] }>('/buses')).data.buses;
}

export async function createBus(bus: Repeatable<BusDetails>): Promise<Bus> {
    return (await client.post<Bus>('/buses', bus)).data;
}

export async function patchBus(busId: string, details: BusDetails): Promise<void> {
    await client.patch(`/buses/${busId}`, details);
}

export async function deleteBus(busId: string): Promise<void> {
    await client.delete(`/buses/${busId}`);
}

export async function joinBus(code: string): Promise<Bus> {
    return (await client.post<Bus>('/buses/join', { code })).data;
}

export async function createInvite(busId: string, code: string): Promise<Invite & { joinUrl: string }> {
    return (await client.post<Invite & { joinUrl: string }>(`/buses/${busId}/invites`, { code })).data;
}

export async function fetchInvites(busId: string): Promise<Invite[]> {
    return (await client.get<{ invites: Invite[] }>(`/buses/${busId}/invites`)).data.invites;
}

export async function revokeInvite(busId: string, inviteId: string): Promise<void> {
    await client.delete(`/buses/${busId}/invites/${inviteId}`);
}

export async function setRole(busId: string, userId: string, role: Role): Promise<void> {
    await client.patch(`/buses/${busId}/members/${userId}`, { role });
}

export async function removeMember(busId: string, userId: string): Promise<void> {
    await client.delete(`/buses/${busId}/members/${userId}`);
}
