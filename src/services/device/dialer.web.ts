import * as Linking from 'expo-linking';

const HANDOVER_MS = 1500;

/** A browser never says whether anything dialled. The only sign is that something took the focus. */
export async function dial(phone: string): Promise<boolean> {
    await Linking.openURL(`tel:${phone}`);
    await new Promise((resolve) => setTimeout(resolve, HANDOVER_MS));
    return !document.hasFocus();
}
