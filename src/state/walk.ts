import { create } from 'zustand';

import { clockIn } from '@/src/domain/dates';
import { openingWalk, type Walk } from '@/src/domain/schoolDays';
import type { IsoDate, Leg, Snapshot } from '@/src/domain/types';
import { useBuses } from '@/src/state/buses';

// Every zone's hours begin on a quarter of an hour, so nothing on screen needs a finer clock.
const CLOCK_STEP_MS = 15 * 60_000;

function steppedNow(): number {
    return Math.floor(Date.now() / CLOCK_STEP_MS) * CLOCK_STEP_MS;
}

export const useClock = create<{ now: number }>(() => ({ now: steppedNow() }));

export function tickClock(): void {
    const now = steppedNow();
    if (now !== useClock.getState().now) useClock.setState({ now });
}

export function useToday(timeZone: string): IsoDate {
    const now = useClock((clock) => clock.now);
    return clockIn(timeZone, now).date;
}

type Picked = {
    busId: string | null;
    /** Null follows the clock. */
    date: IsoDate | null;
    /** A leg picked for one day is forgotten when the Board moves on by itself. */
    leg: Walk | null;
    pickedAt: number;
};

export const usePickedWalk = create<Picked>(() => ({ busId: null, date: null, leg: null, pickedAt: 0 }));

function pick(picked: Omit<Picked, 'pickedAt'>): void {
    usePickedWalk.setState({ ...picked, pickedAt: Date.now() });
}

export function pickWalk(busId: string, walk: Walk): void {
    pick({ busId, date: walk.date, leg: walk });
}

function followClock(): void {
    usePickedWalk.setState(usePickedWalk.getInitialState());
}

/** For when the app comes back. It stays in memory for days, and whoever reports illness must land on today. */
export function forgetEarlierDaysPick(): void {
    const { busId, pickedAt } = usePickedWalk.getState();
    const zone = busId && useBuses.getState().copies[busId]?.snapshot.bus.timeZone;
    if (zone && clockIn(zone, pickedAt).date !== clockIn(zone, Date.now()).date) followClock();
}

export type ChosenWalk = {
    walk: Walk;
    today: IsoDate;
    opening: Walk;
    pickDate: (date: IsoDate) => void;
    pickLeg: (leg: Leg) => void;
    followClock: () => void;
};

/** The walk that the Board shows, which Emergency contacts sorts by too. */
export function useWalk({ bus, holidays }: Snapshot): ChosenWalk {
    const now = useClock((clock) => clock.now);
    const today = useToday(bus.timeZone);
    const picked = usePickedWalk((state) => (state.busId === bus.id ? state : undefined));
    const opening = openingWalk(holidays, bus.timeZone, now);
    const pickedDate = picked?.date ?? null;
    const date = pickedDate ?? opening.date;
    const leg = picked?.leg?.date === date ? picked.leg.leg : opening.leg;

    return {
        walk: { date, leg },
        today,
        opening,
        pickDate: (next) =>
            pick({ busId: bus.id, date: next === opening.date ? null : next, leg: { date: next, leg } }),
        pickLeg: (next) => pick({ busId: bus.id, date: pickedDate, leg: { date, leg: next } }),
        followClock,
    };
}
