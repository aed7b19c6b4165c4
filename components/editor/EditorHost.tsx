import { useEffect, type ReactElement } from 'react';

import StatusEditor from '@/components/editor/StatusEditor';
import { closeEditor, useEditorRequest } from '@/src/state/editor';
import { useBus } from '@/src/state/useBus';

/** One editor serves the Board, the Calendar and the shortcut from another bus. */
export default function EditorHost(): ReactElement | null {
    const bus = useBus();
    const { request } = useEditorRequest();
    useEffect(() => closeEditor, []);
    return bus && request?.busId === bus.id ? <StatusEditor key={bus.id} bus={bus} request={request} /> : null;
}
