import type { SignIn, User } from '@/src/domain/types';
import { client } from '@/src/services/client';

export type CodeDelivery = 'mail' | 'console';
export type AccountChange = Partial<
    Pick<User, 'locale' | 'appearance'> & { displayName: string; notifications: Partial<User['notifications']> }
>;

export async function fetchCodeDelivery(): Promise<CodeDelivery> {
    return (await client.get<{ delivery: CodeDelivery }>('/health')).data.delivery;
}

export async function requestCode(email: string, locale: string): Promise<CodeDelivery> {
    return (await client.post<{ delivery: CodeDelivery }>('/auth/otp/request', { email, locale })).data.delivery;
}

export async function verifyCode(email: string, code: string, locale: string): Promise<SignIn> {
    return (await client.post<SignIn>('/auth/otp/verify', { email, code, locale })).data;
}

export async function endSignIn(): Promise<void> {
    await client.post('/auth/signout', undefined, { timeout: 4000 });
}

export async function fetchAccount(): Promise<User> {
    return (await client.get<User>('/account')).data;
}

export async function patchAccount(change: AccountChange): Promise<User> {
    return (await client.patch<User>('/account', change)).data;
}

export async function eraseAccount(): Promise<void> {
    await client.delete('/account');
}
