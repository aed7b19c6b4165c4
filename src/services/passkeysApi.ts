import type { Passkey, SignIn } from '@/src/domain/types';
import { client } from '@/src/services/client';
import { mayHavePasskeys } from '@/src/services/device/passkeySupport';
import { FailureError } from '@/src/services/failure';

type Authenticator = typeof import('react-native-passkeys');

function loadAuthenticator(): Promise<Authenticator> {
    return import('react-native-passkeys');
}

export async function passkeysAvailable(): Promise<boolean> {
    return mayHavePasskeys() && (await loadAuthenticator()).isSupported();
}

async function ceremony<Reply>(name: 'register' | 'assert', ask: 'create' | 'get'): Promise<Reply> {
    const { challengeId, options } = (await client.post(`/auth/passkeys/${name}/options`)).data;
    const response = await (await loadAuthenticator())[ask](options).catch(() => null);
    if (!response) throw new FailureError({ code: 'passkey_failed' });
    return (await client.post<Reply>(`/auth/passkeys/${name}/verify`, { challengeId, response })).data;
}

export function registerPasskey(): Promise<Passkey> {
    return ceremony('register', 'create');
}

export function assertPasskey(): Promise<SignIn> {
    return ceremony('assert', 'get');
}

export async function fetchPasskeys(): Promise<Passkey[]> {
    return (await client.get<{ passkeys: Passkey[] }>('/auth/passkeys')).data.passkeys;
}

export async function deletePasskey(passkeyId: string): Promise<void> {
    await client.delete(`/auth/passkeys/${encodeURIComponent(passkeyId)}`);
}
