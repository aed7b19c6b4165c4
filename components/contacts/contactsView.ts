import { create } from 'zustand';

export const CONTACTS_VIEWS = ['bus', 'mine'] as const;

/** Which half of Emergency contacts shows, and what is searched for. */
export const useContactsView = create<{ view: (typeof CONTACTS_VIEWS)[number]; search: string }>(() => ({
    view: 'bus',
    search: '',
}));
