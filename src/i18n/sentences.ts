import type { TFunction } from 'i18next';

import { routineEffects } from '@/src/domain/routineEffects';
import { schoolDaysIn } from '@/src/domain/schoolDays';
import type { DateRange, Edit, EntryData, Leg, Plans, Scope } from '@/src/domain/types';
import type { Formatter } from '@/src/i18n/format';
import type { Names } from '@/src/i18n/names';

export type Voice = { t: TFunction; format: Formatter; names: Names };

type PlanChange = Pick<Edit, 'childIds' | 'legs' | 'status' | 'scope'>;

export function legsKey(legs: Leg[]): Leg | 'both' {
    return legs.length === 1 && legs[0] ? legs[0] : 'both';
}

export function describeRange({ startDate, endDate }: DateRange, t: TFunction, format: Formatter): string {
    if (startDate === endDate) return format.date(startDate);
    return t('list.dates', { start: format.date(startDate), end: format.date(endDate) });
}

export function describeScope(scope: Scope, t: TFunction, format: Formatter): string {
    if (scope.type === 'date') return format.date(scope.date);
    if (scope.type === 'range') return describeRange(scope, t, format);
    return t('editor.routineFrom', { date: format.date(scope.startDate) });
}

type Shape = 'date' | 'range' | 'routine' | 'routineUntil' | 'clearDate' | 'clearRange' | 'stop';

function shapeOf({ scope, status }: PlanChange): Shape {
    if (status === null) return ({ date: 'clearDate', range: 'clearRange', routine: 'stop' } as const)[scope.type];
    return scope.type === 'routine' && scope.endDate ? 'routineUntil' : scope.type;
}

/** An edit as one sentence: what saving will do or, given who made it, what it did. */
function planSentence(change: PlanChange, { t, format, names }: Voice, actor?: string): string {
    const { scope, status, childIds, legs } = change;
    const end = scope.type === 'date' ? null : scope.endDate;
    return t(`plan.${actor === undefined ? 'will' : 'did'}.${shapeOf(change)}_${legsKey(legs)}`, {
        actor,
        names: format.list(childIds.map(names.child)),
        status: status && t(`status.${status}`),
        start: format.date(scope.type === 'date' ? scope.date : scope.startDate),
        end: end && format.date(end),
        days: scope.type === 'routine' && status ? format.weekdays(scope.weekdays) : '',
    });
}

function routineSentences(plans: Plans, edit: Edit, { t, format, names }: Voice): string[] {
    const { scope, status } = edit;
    if (scope.type !== 'routine') return [];
    const { ended, later, overrides } = routineEffects(plans, edit);
    const about = (routine: Plans['routines'][number], date: string): { name: string; days: string; date: string } => ({
        name: names.child(routine.childId),
        days: format.weekdays(routine.weekdays),
        date: format.date(date),
    });
    const dropped = new Set(
        ended.flatMap(({ routine }) => routine.weekdays).filter((weekday) => !scope.weekdays.includes(weekday)),
    );
    const overridden = [...new Set(overrides.map((day) => day.date))].sort();

    return [
        ...ended.map(({ routine, lastDay }) =>
            t(`editor.${lastDay ? 'ends' : 'goes'}_${routine.leg}`, about(routine, lastDay ?? routine.startDate)),
        ),
        status && dropped.size > 0 && t('editor.dropped', { days: format.weekdays([...dropped]) }),
        ...later.map((routine) => t(`editor.later_${routine.leg}`, about(routine, routine.startDate))),
        status && scope.endDate && t('editor.afterEnd', { date: format.date(scope.endDate) }),
        overridden.length > 0 && t('editor.overrides', { dates: format.list(overridden.map(format.date)) }),
    ].filter((sentence) => typeof sentence === 'string');
}

/** What saving will do, and then what else follows from it. */
export function previewSentences(plans: Plans, edit: Edit, voice: Voice): string[] {
    const { scope, status } = edit;
    const { t } = voice;
    return [
        planSentence(edit, voice),
        scope.type === 'range' && t('editor.schoolDays', { count: schoolDaysIn(plans.holidays, scope).length }),
        status === null && t('editor.noRoutineIsUnsure'),
        ...routineSentences(plans, edit, voice),
    ].filter((sentence) => typeof sentence === 'string');
}

/** A change or system entry of Messages, in the reader's language. */
export function entrySentences(data: EntryData, authorId: string | null, voice: Voice): string[] {
    const { t, format, names } = voice;
    const actor = names.member(authorId);
    switch (data.type) {
        case 'plan':
            return [
                planSentence(data, voice, actor),
                data.note && t('board.note', { note: data.note }),
                data.replacedUserIds.length > 0 &&
                    t('entries.replaced', { names: format.list(data.replacedUserIds.map(names.member)) }),
                data.partlyKept && t('entries.partlyKept'),
            ].filter((sentence) => typeof sentence === 'string');
        case 'holiday_added':
        case 'holiday_deleted':
            return [t(`entries.${data.type}`, { actor, label: data.label, dates: describeRange(data, t, format) })];
        case 'guardian_linked':
        case 'guardian_unlinked':
            return [t(`entries.${data.type}`, { name: names.member(data.userId), child: names.child(data.childId) })];
        default:
            return [t(`entries.${data.type}`, { name: names.member(data.userId) })];
    }
}
