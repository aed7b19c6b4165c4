import { jest } from '@jest/globals';

const mockStores = new Set();
jest.mock('zustand', () => {
    const zustand = jest.requireActual('zustand');
    return {
        ...zustand,
        create(initial) {
            const store = zustand.create(initial);
            mockStores.add(store);
            return store;
        },
    };
});

const timers = new Set();
const startTimer = setTimeout;
global.setTimeout = (...args) => {
    const timer = startTimer(...args);
    timers.add(timer);
    return timer;
};

/** Stops the app's timers and empties its stores, which is far quicker than loading it anew. */
export function wipeMemory() {
    timers.forEach(clearTimeout);
    timers.clear();
    for (const store of mockStores) store.setState(store.getInitialState(), true);
}
