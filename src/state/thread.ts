import { create } from 'zustand';

import type { Message } from '@/src/domain/types';
import { newId } from '@/src/services/device/random';
import { fetchMessages, markRead, postMessage, type MessagePage } from '@/src/services/messagesApi';
import { refreshList, writeToBus } from '@/src/state/buses';
import { readSaved, save } from '@/src/state/savedCopy';

/** Reads the latest pages afresh, so that a post deleted far back vanishes too. */
export async function loadThread(busId: string, pages: number): Promise<MessagePage> {
    const messages: Message[] = [];
    let hasMore = true;
    for (let page = 0; page < pages && hasMore; page += 1) {
        const earlier = await fetchMessages(busId, messages[0]?.id);
        messages.unshift(...earlier.messages);
        hasMore = earlier.hasMore;
    }
    return { messages, hasMore };
}

export async function markThreadRead(busId: string): Promise<void> {
    await markRead(busId);
    await refreshList();
}

/** The id stays with the text, so that sending it again posts once. */
type Draft = { id: string; body: string };

export const useDrafts = create<{ drafts: Record<string, Draft> }>(() => ({ drafts: {} }));

export function setDraft(busId: string, body: string): void {
    const draft = { id: newId(), body };
    useDrafts.setState(({ drafts }) => ({ drafts: { ...drafts, [busId]: draft } }));
    void save(`draft.${busId}`, draft);
}

export async function restoreDraft(busId: string): Promise<void> {
    const draft = await readSaved<Draft>(`draft.${busId}`);
    if (draft) useDrafts.setState(({ drafts }) => ({ drafts: { [busId]: draft, ...drafts } }));
}

export async function postDraft(busId: string): Promise<void> {
    const draft = useDrafts.getState().drafts[busId];
    if (!draft) return;
    await writeToBus(busId, async () => {
        await postMessage(busId, draft.id, draft.body);
        if (useDrafts.getState().drafts[busId] === draft) setDraft(busId, '');
    });
}
