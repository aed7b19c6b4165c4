import AsyncStorage from '@react-native-async-storage/async-storage';

/** The number is the version of the stored formats. */
export const KEY_PREFIX = 'school-walk.1.';

async function keysUnder(group: string): Promise<string[]> {
    return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX + group));
}

/** One damaged value must not hide the others, or keep its owner from signing in. */
function parse<Value>(json: string | null): Value | null {
    try {
        return JSON.parse(json ?? 'null');
    } catch {
        return null;
    }
}

export async function readStored<Value>(key: string): Promise<Value | null> {
    return parse(await AsyncStorage.getItem(KEY_PREFIX + key));
}

export async function readAllStored<Value>(group: string): Promise<Value[]> {
    const keys = await keysUnder(group);
    const entries = keys.length > 0 ? await AsyncStorage.multiGet(keys) : [];
    return entries.map(([, json]) => parse<Value>(json)).filter((value) => value !== null);
}

export function writeStored(key: string, value: unknown): Promise<void> {
    return AsyncStorage.setItem(KEY_PREFIX + key, JSON.stringify(value));
}

export function removeStored(key: string): Promise<void> {
    return AsyncStorage.removeItem(KEY_PREFIX + key);
}

export async function removeAllStored(group: string, except?: string): Promise<void> {
    const keys = (await keysUnder(group)).filter((key) => !except || !key.startsWith(KEY_PREFIX + except));
    if (keys.length > 0) await AsyncStorage.multiRemove(keys);
}
