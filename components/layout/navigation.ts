import { router, type Href } from 'expo-router';

/** A page opened by its address has nothing behind it. */
export function goBack(otherwise: Href): void {
    if (router.canGoBack()) router.back();
    else router.replace(otherwise);
}
