import { editReaches } from '@/src/domain/board';
import { plansFor, type Plan } from '@/src/domain/effectiveStatus';
import type { Walk } from '@/src/domain/schoolDays';
import type { Edit, IsoDate, Status } from '@/src/domain/types';
import type { Voice } from '@/src/i18n/sentences';
import type { OpenBus } from '@/src/state/useBus';

/** A child's plan for one walk, in words. */
export type PlanFace = {
    status: Status;
    /** Where the status comes from. */
    source: string;
    note: string | null;
    unsent: boolean;
    /** All of it as one sentence, for screen readers. */
    spoken: string;
};

/** Null on a day with no plans. `unsent` are the user's edits that the server has not confirmed. */
export function planFaces(
    bus: OpenBus,
    walk: Walk,
    today: IsoDate,
    unsent: Edit[],
    { t, format, names }: Voice,
): ((childId: string) => PlanFace) | null {
    const planOf = plansFor(bus.snapshot, walk);
    if (!planOf) return null;
    const othersSee = unsent.length > 0 ? plansFor(bus.confirmed, walk) : null;

    const sourceOf = (plan: Plan): [written: string, spoken: string] => {
        if (plan.source !== 'day') return [t(`board.source_${plan.source}`), t(`board.spokenSource_${plan.source}`)];
        const { updatedBy, updatedAt } = plan.day;
        const values = {
            name: names.member(updatedBy),
            time: format.moment(updatedAt, bus.snapshot.bus.timeZone, today),
        };
        return [t('board.source_day', values), t('board.spokenSource_day', values)];
    };

    const unsentSource = (childId: string, status: Status): string | undefined => {
        if (!othersSee || !unsent.some((edit) => editReaches(edit, childId, walk))) return undefined;
        const seen = othersSee(childId).status;
        return seen === status ? t('board.unsent') : t('board.unsentOthersSee', { status: t(`status.${seen}`) });
    };

    return (childId) => {
        const plan = planOf(childId);
        const { status } = plan;
        const waiting = unsentSource(childId, status);
        const [source, spokenSource] = waiting ? [waiting, waiting] : sourceOf(plan);
        const note = plan.source === 'day' && plan.day.note ? t('board.note', { note: plan.day.note }) : null;
        const sentence = t(`board.spoken_${walk.leg}`, {
            name: names.child(childId),
            status: t(`status.${status}`),
            source: spokenSource,
        });
        return { status, source, note, unsent: waiting !== undefined, spoken: note ? `${sentence} ${note}` : sentence };
    };
}
