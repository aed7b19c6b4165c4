import { create } from 'zustand';

import type { Bus, BusSummary, IsoDate, Snapshot } from '@/src/domain/types';
import { i18n } from '@/src/i18n';
import { fetchBuses } from '@/src/services/busesApi';
import { failureOf, type Failure } from '@/src/services/failure';
import { fetchSnapshot, type SnapshotRequest } from '@/src/services/plansApi';
import { dropSaved, readAllSaved, readSaved, save } from '@/src/state/savedCopy';
import { showToast } from '@/src/state/toasts';

export type BusCopy = { snapshot: Snapshot; etag: string };

type Buses = {
    /** Null until it has been loaded once. */
    list: BusSummary[] | null;
    listFailure: Failure | null;
    /** The bus whose Board was last open. */
    currentId: string | null;
    copies: Record<string, BusCopy>;
    copyFailure: Failure | null;
    /** When the server last confirmed each copy. */
    confirmedAt: Record<string, number>;
    /** The device refused to store a copy. */
    storageFull: boolean;
    /** The earliest day asked for in the current bus, beyond the usual window. */
    reachBack: IsoDate | undefined;
};

export const useBuses = create<Buses>(() => ({
    list: null,
    listFailure: null,
    currentId: null,
    copies: {},
    copyFailure: null,
    confirmedAt: {},
    storageFull: false,
    reachBack: undefined,
}));

export async function readSavedBuses(userId: string): Promise<Partial<Buses>> {
    const [list, currentId, confirmedAt, copies] = await Promise.all([
        readSaved<BusSummary[]>('buses', userId),
        readSaved<string>('current', userId),
        readSaved<Buses['confirmedAt']>('confirmed', userId),
        readAllSaved<BusCopy>('bus.', userId),
    ]);
    const byId = Object.fromEntries(copies.map((copy) => [copy.snapshot.bus.id, copy]));
    return { list, currentId, confirmedAt: confirmedAt ?? {}, copies: byId };
}

export function selectBus(currentId: string | null): void {
    if (currentId === useBuses.getState().currentId) return;
    useBuses.setState({ currentId, copyFailure: null, reachBack: undefined });
    void save('current', currentId);
}

export function reachBackTo(date: IsoDate): void {
    useBuses.setState(({ reachBack }) => ({ reachBack: reachBack && reachBack < date ? reachBack : date }));
}

// A reply that was on its way when a bus was lost or joined describes the time before.
let membershipChanges = 0;

export async function forgetBus(busId: string): Promise<void> {
    membershipChanges += 1;
    const { copies, currentId, list } = useBuses.getState();
    const { [busId]: _forgotten, ...others } = copies;
    const remaining = list && list.filter((bus) => bus.id !== busId);
    useBuses.setState({ copies: others, list: remaining });
    if (currentId === busId) selectBus(null);
    await Promise.all([dropSaved(`bus.${busId}`), dropSaved(`draft.${busId}`), save('buses', remaining)]);
}

async function loseBus(busId: string): Promise<void> {
    const bus = useBuses.getState().copies[busId]?.snapshot.bus.name;
    if (bus) showToast({ key: `lost.${busId}`, text: i18n.t('buses.lost', { bus }), sticky: true });
    await forgetBus(busId);
}

export function enterBus({ id }: Bus): void {
    membershipChanges += 1;
    selectBus(id);
}

export async function refreshList(): Promise<void> {
    const changesBefore = membershipChanges;
    let list: BusSummary[];
    try {
        list = await fetchBuses();
    } catch (error) {
        useBuses.setState({ listFailure: failureOf(error) });
        throw error;
    }
    if (changesBefore !== membershipChanges) return refreshList();

    useBuses.setState({ list, listFailure: null });
    const lost = Object.keys(useBuses.getState().copies).filter((busId) => !list.some((bus) => bus.id === busId));
    await Promise.all([save('buses', list), ...lost.map(loseBus)]);
}

async function keepCopy(busId: string, fresh: BusCopy | null): Promise<void> {
    useBuses.setState(({ copies, confirmedAt }) => ({
        copies: fresh ? { ...copies, [busId]: fresh } : copies,
        confirmedAt: { ...confirmedAt, [busId]: Date.now() },
        copyFailure: null,
    }));
    if (fresh) useBuses.setState({ storageFull: !(await save(`bus.${busId}`, fresh)) });
    await save('confirmed', useBuses.getState().confirmedAt);
}

export async function refreshBus(busId: string, request: Pick<SnapshotRequest, 'wait' | 'signal'> = {}): Promise<void> {
    const { copies, currentId, reachBack } = useBuses.getState();
    const before = copies[busId];
    const changesBefore = membershipChanges;
    let fresh: BusCopy | null;
    try {
        const from = busId === currentId ? reachBack : undefined;
        fresh = await fetchSnapshot(busId, { ...request, etag: before?.etag, from });
    } catch (error) {
        const { code } = failureOf(error);
        if (code === 'not_member' || code === 'not_found') return loseBus(busId);
        throw error;
    }
    if (changesBefore !== membershipChanges) return refreshBus(busId, { signal: request.signal });

    // Only a race can make a reply stale: a server restored from a backup has lower revisions, and is right.
    const latest = useBuses.getState().copies[busId];
    const overtaken = fresh && latest && latest !== before && latest.snapshot.revision > fresh.snapshot.revision;
    if (!overtaken) await keepCopy(busId, fresh);
}

/** Runs a write and brings the bus up to date. If only the refresh fails, the write stands and the Board catches up. */
export async function writeToBus(busId: string, write: () => Promise<unknown>): Promise<void> {
    await write();
    await refreshBus(busId).catch(() => undefined);
}
