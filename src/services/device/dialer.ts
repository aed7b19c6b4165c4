import * as Linking from 'expo-linking';

/** False where nothing can dial, as on a tablet. */
export function dial(phone: string): Promise<boolean> {
    // A device rejects, but the iOS simulator resolves with false.
    return Linking.openURL(`tel:${phone}`).then(Boolean, () => false);
}
