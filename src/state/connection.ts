import { create } from 'zustand';

type Connection = {
    /** The server could not be reached, whatever the device reports. */
    offline: boolean;
    /** The server is slow or failing, so the Board on screen may be behind. */
    behind: boolean;
};

export const useConnection = create<Connection>(() => ({ offline: false, behind: false }));

export function useOffline(): boolean {
    return useConnection((connection) => connection.offline);
}

/** After this long without an answer, the user is told. */
export const SLOW_AFTER_MS = 2500;

const FIRST_DELAY_MS = 1000;
const LONGEST_DELAY_MS = 15_000;

/** Doubles with each failure. The jitter keeps a whole school from returning in the same instant. */
export function retryDelay(failures: number): number {
    return Math.min(LONGEST_DELAY_MS, FIRST_DELAY_MS * 2 ** failures) * (0.75 + Math.random() / 4);
}
