import { create } from 'zustand';

import type { Bus, BusSummary, IsoDate, Snapshot } from '@/src/domain/types';
import { i18n } from '@/src/i18n';
import { fetchBuses } from '@/src/services/busesApi';
import { requireGenuine } from '@/src/services/client';
import { failureOf, failureToShow, type Failure } from '@/src/services/failure';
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

/** Takes up a later copy that another tab has saved. */
export async function adoptSavedCopy(busId: string): Promise<void> {
    const saved = await readSaved<BusCopy>(`bus.${busId}`);
    const { copies } = useBuses.getState();
    const shown = copies[busId];
    if (saved && shown && saved.snapshot.revision > shown.snapshot.revision) {
        useBuses.setState({ copies: { ...copies, [busId]: saved } });
    }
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
let lastListTurn = 0;
let shownListTurn = 0;
/** The copies that the device refused to store. */
const unsaved = new WeakSet<BusCopy>();

function anyUnsaved(copies: Buses['copies']): boolean {
    return Object.values(copies).some((copy) => unsaved.has(copy));
}

export async function forgetBus(busId: string): Promise<void> {
    membershipChanges += 1;
    const { copies, currentId, list } = useBuses.getState();
    const { [busId]: _forgotten, ...others } = copies;
    const remaining = list && list.filter((bus) => bus.id !== busId);
    useBuses.setState({ copies: others, list: remaining, storageFull: anyUnsaved(others) });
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
    const turn = ++lastListTurn;
    let list: BusSummary[];
    try {
        list = await fetchBuses();
        requireGenuine(Array.isArray(list));
    } catch (error) {
        if (turn > shownListTurn) useBuses.setState({ listFailure: failureToShow(error) });
        throw error;
    }
    if (changesBefore !== membershipChanges) return refreshList();
    // An overtaken list may lack a bus that was joined on another device.
    if (turn < shownListTurn) return;
    shownListTurn = turn;

    useBuses.setState({ list, listFailure: null });
    const lost = Object.keys(useBuses.getState().copies).filter((busId) => !list.some((bus) => bus.id === busId));
    await Promise.all([save('buses', list), ...lost.map(loseBus)]);
}

async function saveCopy(busId: string, copy: BusCopy): Promise<void> {
    if (await save(`bus.${busId}`, copy)) unsaved.delete(copy);
    else unsaved.add(copy);
    useBuses.setState(({ copies }) => ({ storageFull: anyUnsaved(copies) }));
}

async function keepCopy(busId: string, fresh: BusCopy | null): Promise<void> {
    useBuses.setState(({ copies, confirmedAt }) => ({
        copies: fresh ? { ...copies, [busId]: fresh } : copies,
        confirmedAt: { ...confirmedAt, [busId]: Date.now() },
        copyFailure: null,
    }));
    const copy = useBuses.getState().copies[busId];
    if (copy && (fresh || unsaved.has(copy))) await saveCopy(busId, copy);
    await save('confirmed', useBuses.getState().confirmedAt);
}

export async function refreshBus(busId: string, request: Pick<SnapshotRequest, 'wait' | 'signal'> = {}): Promise<void> {
    const { copies, currentId, reachBack } = useBuses.getState();
    const before = copies[busId];
    const changesBefore = membershipChanges;
    let fresh: BusCopy | null = null;
    try {
        const from = busId === currentId ? reachBack : undefined;
        fresh = await fetchSnapshot(busId, { ...request, etag: before?.etag, from });
        requireGenuine(!fresh || fresh.snapshot.bus?.id === busId);
    } catch (error) {
        const { code } = failureOf(error);
        if (code !== 'not_member' && code !== 'not_found') throw error;
        if (changesBefore === membershipChanges) return loseBus(busId);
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
