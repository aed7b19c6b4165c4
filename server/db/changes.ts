import { EventEmitter } from 'node:events';

/** Tells whoever waits for a bus, or remembers something about it, that it changed. */
export class BusChanges {
    readonly #watchers = new EventEmitter().setMaxListeners(0);
    readonly #watchersOfAll: ((busId?: string) => void)[] = [];

    /** Returns the function that stops watching. */
    watch(busId: string, onChange: () => void): () => void {
        this.#watchers.on(busId, onChange);
        return () => this.#watchers.off(busId, onChange);
    }

    /** Called before the bus's own watchers. No `busId` means that any bus may have changed. */
    watchAll(onChange: (busId?: string) => void): void {
        this.#watchersOfAll.push(onChange);
    }

    wake(busId: string): void {
        for (const onChange of this.#watchersOfAll) onChange(busId);
        this.#watchers.emit(busId);
    }

    wakeAll(): void {
        for (const onChange of this.#watchersOfAll) onChange();
        for (const busId of this.#watchers.eventNames()) this.#watchers.emit(busId);
    }
}
