import { useState, type ReactElement } from 'react';

import ConfirmSheet, { type Confirmation } from '@/components/ui/ConfirmSheet';

/** Gives the function that asks, and the sheet to render. */
export function useConfirmation(): [(confirmation: Confirmation) => void, ReactElement | null] {
    const [asked, setAsked] = useState<Confirmation | null>(null);
    return [setAsked, asked && <ConfirmSheet {...asked} onClose={() => setAsked(null)} />];
}
