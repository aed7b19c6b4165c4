import { create } from 'zustand';

export const CONTACTS_VIEWS = ['bus', 'mine'] as const;

/** Which half of Emergency contacts shows. */
export const useContactsView = create<{ view: (typeof CONTACTS_VIEWS)[number] }>(() => ({ view: 'bus' }));
