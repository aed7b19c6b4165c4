import * as Linking from 'expo-linking';

/** False where nothing can dial, as on a tablet. */
export function dial(phone: string): Promise<boolean> {
    return Linking.openURL(`tel:${phone}`).then(
        () => true,
        () => false,
    );
}
