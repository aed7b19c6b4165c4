import { useEffect, type ReactElement } from 'react';

import StatusEditor from '@/components/editor/StatusEditor';
import { childrenOf } from '@/src/domain/board';
import { closeEditor, useEditorRequest } from '@/src/state/editor';
import { useBus } from '@/src/state/useBus';

/** One editor serves the Board, the Calendar and the shortcut from another bus. */
export default function EditorHost(): ReactElement | null {
    const bus = useBus();
    const { request } = useEditorRequest();
    const own = bus ? childrenOf(bus.snapshot.children, bus.userId).map(({ id }) => id) : [];
    // The bus or the child may go while the editor is open.
    const standing = request !== null && request.childIds.every((childId) => own.includes(childId));
    useEffect(() => (standing ? undefined : closeEditor()), [standing, request]);
    useEffect(() => closeEditor, []);
    return bus && standing ? <StatusEditor key={bus.id} bus={bus} request={request} /> : null;
}
