import * as SecureStore from 'expo-secure-store';

const KEY = 'school-walk.token';
// Readable when iOS starts the app on a locked phone, and never restored onto another one.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export function readToken(): Promise<string | null> {
    return SecureStore.getItemAsync(KEY);
}

export function writeToken(token: string | null): Promise<void> {
    return token === null ? SecureStore.deleteItemAsync(KEY) : SecureStore.setItemAsync(KEY, token, OPTIONS);
}
