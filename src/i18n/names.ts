import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import { ambiguousChildIds } from '@/src/domain/board';
import type { Snapshot } from '@/src/domain/types';

export type Names = {
    member: (userId: string | null) => string;
    /** With a guardian's name where two children share theirs. */
    child: (childId: string) => string;
};

export function namesIn(members: Snapshot['members'], children: Snapshot['children'], t: TFunction): Names {
    const membersById = new Map(members.map((member) => [member.userId, member]));
    const childrenById = new Map(children.map((child) => [child.id, child]));
    const ambiguous = ambiguousChildIds(children);

    const member: Names['member'] = (userId) => {
        const found = userId === null ? undefined : membersById.get(userId);
        return found ? (found.displayName ?? t('names.unnamed')) : t('names.formerMember');
    };

    return {
        member,
        child: (childId) => {
            const child = childrenById.get(childId);
            if (!child) return t('names.formerChild');
            if (!ambiguous.has(childId)) return child.name;
            return t('names.namesake', { name: child.name, guardian: member(child.guardianIds[0] ?? null) });
        },
    };
}

export function useNames({ members, children }: Snapshot): Names {
    const { t } = useTranslation();
    return namesIn(members, children, t);
}
