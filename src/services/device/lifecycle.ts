import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';

export type Unsubscribe = () => void;

export function isInForeground(): boolean {
    return AppState.currentState !== 'background';
}

/** Calls back when the app comes or goes, or the network changes: any moment to look at the server afresh. */
export function onCircumstanceChange(listener: () => void): Unsubscribe {
    const subscriptions = [AppState.addEventListener('change', listener), addNetworkStateListener(listener)];
    return () => subscriptions.forEach((subscription) => subscription.remove());
}

/** A phone runs one copy of the app. */
export function onOtherTabWrite(_listener: (key: string) => void): Unsubscribe {
    return () => undefined;
}
