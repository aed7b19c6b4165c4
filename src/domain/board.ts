import { covers } from '@/src/domain/dates';
import type { PlanLookup } from '@/src/domain/effectiveStatus';
import type { Walk } from '@/src/domain/schoolDays';
import { rangeOf } from '@/src/domain/scopes';
import { foldText } from '@/src/domain/text';
import { STATUSES, type Child, type Edit, type Status } from '@/src/domain/types';

export type BoardGroup = { key: Status | 'own' | 'others'; children: Child[] };

export function childrenOf(children: Child[], userId: string): Child[] {
    return children.filter((child) => child.guardianIds.includes(userId));
}

export function sortByName<Named extends { name: string }>(
    items: Named[],
    compare: (one: string, other: string) => number,
): Named[] {
    return [...items].sort((one, other) => compare(one.name, other.name));
}

/** The user's own children, then the others: by status, or together on a day with no plans. Each group keeps the order given. */
export function groupChildren(children: Child[], userId: string, planOf: PlanLookup | null): BoardGroup[] {
    const keyOf = (child: Child): BoardGroup['key'] =>
        child.guardianIds.includes(userId) ? 'own' : (planOf?.(child.id).status ?? 'others');
    return (['own', ...STATUSES, 'others'] as const)
        .map((key) => ({ key, children: children.filter((child) => keyOf(child) === key) }))
        .filter((group) => group.children.length > 0);
}

export function namesakesOf(children: Child[], name: string): Child[] {
    return children.filter((child) => foldText(child.name) === foldText(name));
}

/** The ids of the children whose name alone does not tell them apart. */
export function ambiguousChildIds(children: Child[]): Set<string> {
    const names = children.map((child) => foldText(child.name));
    const repeated = children.filter(
        (_, index) => names.indexOf(names[index] ?? '') !== names.lastIndexOf(names[index] ?? ''),
    );
    return new Set(repeated.map((child) => child.id));
}

/** Whether an edit reaches a child's plan for one walk. */
export function editReaches({ childIds, legs, scope, status }: Edit, childId: string, { date, leg }: Walk): boolean {
    if (!childIds.includes(childId) || !legs.includes(leg)) return false;
    if (scope.type !== 'routine') return covers(rangeOf(scope), date);
    return covers({ startDate: scope.startDate, endDate: status === null ? null : scope.endDate }, date);
}
