import * as Linking from 'expo-linking';

/** Calls back with the link that opened the app, and with each one after it. */
export function onLink(listener: (url: string) => void): () => void {
    const first = Linking.getLinkingURL();
    if (first) listener(first);
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
}
