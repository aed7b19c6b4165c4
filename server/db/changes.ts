import { EventEmitter } from 'node:events';

/** Wakes the requests that are waiting for a bus to change. */
export class BusChanges {
    readonly #watchers = new EventEmitter().setMaxListeners(0);

    /** Returns the function that stops watching. */
    watch(busId: string, onChange: () => void): () => void {
        this.#watchers.on(busId, onChange);
        return () => this.#watchers.off(busId, onChange);
    }

    wake(busId: string): void {
        this.#watchers.emit(busId);
    }

    wakeAll(): void {
        for (const busId of this.#watchers.eventNames()) this.#watchers.emit(busId);
    }
}
