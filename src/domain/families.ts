import { matchesSearch } from '@/src/domain/text';
import type { Child, Contact, Member, Snapshot } from '@/src/domain/types';

export type Family = {
    key: string;
    guardians: Member[];
    children: Child[];
    /** Everyone's first choice, then everyone's second, and so on. */
    contacts: Contact[];
};

function inOrderOfTrying(contacts: Contact[], guardianIds: string[]): Contact[] {
    return guardianIds
        .flatMap((guardianId) =>
            contacts
                .filter((contact) => contact.ownerId === guardianId)
                .sort((one, other) => one.position - other.position)
                .map((contact, rank) => ({ contact, rank })),
        )
        .sort((one, other) => one.rank - other.rank)
        .map(({ contact }) => contact);
}

/** A family is the children who have the same guardians. A member with no child is a family of their own. */
export function familiesOf({
    children,
    members,
    contacts,
}: Pick<Snapshot, 'children' | 'members' | 'contacts'>): Family[] {
    const families = new Map<string, Family>();
    const familyOf = (guardianIds: string[]): Family => {
        const key = [...guardianIds].sort().join(' ');
        const family = families.get(key) ?? {
            key,
            guardians: guardianIds.flatMap((id) => members.filter((member) => member.userId === id)),
            children: [],
            contacts: inOrderOfTrying(contacts, guardianIds),
        };
        families.set(key, family);
        return family;
    };

    for (const child of children) familyOf(child.guardianIds).children.push(child);
    const guardianIds = new Set(children.flatMap((child) => child.guardianIds));
    for (const { userId } of members) if (!guardianIds.has(userId)) familyOf([userId]);
    return [...families.values()];
}

export function familyMatches({ children, guardians, contacts }: Family, search: string): boolean {
    return matchesSearch(search, [
        ...children.map((child) => child.name),
        ...guardians.map((guardian) => guardian.displayName ?? ''),
        ...contacts.map((contact) => contact.name),
    ]);
}
