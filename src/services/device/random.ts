import { getRandomValues } from 'expo-crypto';

import { INVITE_CODE_LENGTH, inviteCodeFrom } from '@/src/domain/codes';

/** A version 4 UUID. `randomUUID` is missing from pages served over plain HTTP, as on a home network. */
export function newId(): string {
    const digits = getRandomValues(new Uint8Array(31)).values();
    return 'xxxxxxxx-xxxx-4xxx-yxxx-xxxxxxxxxxxx'.replace(/[xy]/g, (place) => {
        const digit = (digits.next().value ?? 0) % 16;
        return (place === 'x' ? digit : 8 + (digit % 4)).toString(16);
    });
}

export function newInviteCode(): string {
    return inviteCodeFrom(getRandomValues(new Uint8Array(INVITE_CODE_LENGTH)));
}
