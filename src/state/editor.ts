import { router } from 'expo-router';
import { create } from 'zustand';

import { childrenOf, namesakesOf } from '@/src/domain/board';
import { editProblem, firstDateOf } from '@/src/domain/scopes';
import type { Edit, IsoDate, Leg, Scope, Status } from '@/src/domain/types';
import { i18n } from '@/src/i18n';
import { feelSaved } from '@/src/services/device/haptics';
import { selectBus, useBuses } from '@/src/state/buses';
import { queueEdit } from '@/src/state/editQueue';
import { showToast } from '@/src/state/toasts';
import type { OpenBus } from '@/src/state/useBus';
import { pickWalk } from '@/src/state/walk';

/** What the Status editor opens with. */
export type EditorRequest = { childIds: string[]; legs: Leg[]; scope: Scope; status?: Status };

export const useEditorRequest = create<{ request: EditorRequest | null }>(() => ({ request: null }));

export function openEditor(request: EditorRequest): void {
    useEditorRequest.setState({ request });
}

export function closeEditor(): void {
    useEditorRequest.setState({ request: null });
}

/** A child in two buses is two records, and the other bus should hear of an illness too. */
function offerOtherBuses({ id, userId }: OpenBus, edit: Edit, childNames: string[], today: IsoDate): void {
    for (const { snapshot } of Object.values(useBuses.getState().copies)) {
        const { bus, children, holidays } = snapshot;
        if (bus.id === id || editProblem(edit, holidays, today)) continue;
        const same = childNames.flatMap((name) => namesakesOf(childrenOf(children, userId), name));
        if (same.length === 0) continue;

        const run = (): void => {
            const { legs, scope } = edit;
            selectBus(bus.id);
            pickWalk(bus.id, { date: firstDateOf(scope), leg: legs[0] ?? 'AM' });
            router.navigate('/board');
            openEditor({
                childIds: [...new Set(same.map((child) => child.id))],
                legs,
                scope,
                status: 'sick',
            });
        };
        const text = i18n.t('editor.alsoIn', { bus: bus.name });
        showToast({ key: `sick.${bus.id}`, text, sticky: true, action: { label: i18n.t('editor.setSickThere'), run } });
    }
}

/** `echo` marks an edit made through the shortcut from another bus, which must not offer the way back. */
export async function saveEdit(bus: OpenBus, edit: Edit, today: IsoDate, echo: boolean): Promise<void> {
    const childNames = bus.snapshot.children.filter(({ id }) => edit.childIds.includes(id)).map(({ name }) => name);
    await queueEdit(bus.id, edit, childNames);
    feelSaved();
    closeEditor();
    showToast({ key: 'saved', text: i18n.t('common.saved') });
    if (edit.status === 'sick' && !echo) offerOtherBuses(bus, edit, childNames, today);
}
