import { requireOptionalNativeModule } from 'expo';

import { apiOrigin } from '@/src/services/device/apiOrigin';

/**
 * A phone needs an HTTPS server that vouches for the app, and the library's native half, which Expo Go lacks.
 * This is asked before importing the library, because Metro treats an error in a loading module as fatal.
 */
export function mayHavePasskeys(): boolean {
    return apiOrigin.startsWith('https:') && requireOptionalNativeModule('ReactNativePasskeys') !== null;
}
