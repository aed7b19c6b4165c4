import { addDays, covers } from '@/src/domain/dates';
import { schoolDaysIn } from '@/src/domain/schoolDays';
import { rangeOf, type DayScope } from '@/src/domain/scopes';
import type { DayStatus, Edit, IsoDate, Leg, PlanMark, Plans, Routine, Scope, Timestamp } from '@/src/domain/types';

export type EditStamp = {
    updatedBy: string;
    /** When the edit was made. */
    updatedAt: Timestamp;
    newId: () => string;
    /** Writes made after this edit under another sign-in. Only the server knows them. */
    newer?: PlanMark[];
};

/** An edit as the rows that it takes away and adds. A routine that is ended early is in both lists, under one id. */
export type EditOutcome = {
    removedDays: DayStatus[];
    addedDays: DayStatus[];
    removedRoutines: Routine[];
    addedRoutines: Routine[];
    /** One for each write that won. Empty when the whole edit lost. */
    marks: PlanMark[];
    kept: PlanMark[];
};

type Track = { childId: string; leg: Leg };
type RoutineScope = Extract<Scope, { type: 'routine' }>;

function slotOf({ childId, leg, date }: Track & { date: IsoDate }): string {
    return `${childId} ${leg} ${date}`;
}

function isOn(track: Track): (row: Track) => boolean {
    return (row) => row.childId === track.childId && row.leg === track.leg;
}

function tracksOf({ childIds, legs }: Edit): Track[] {
    return childIds.flatMap((childId) => legs.map((leg) => ({ childId, leg })));
}

function emptyOutcome(): EditOutcome {
    return { removedDays: [], addedDays: [], removedRoutines: [], addedRoutines: [], marks: [], kept: [] };
}

function dayOutcome(plans: Plans, edit: Edit, scope: DayScope, stamp: EditStamp): EditOutcome {
    const outcome = emptyOutcome();
    const { status, note } = edit;
    const { updatedBy, updatedAt, newer = [] } = stamp;
    const range = rangeOf(scope);
    const newerBySlot = new Map(newer.filter((mark) => mark.kind === 'day').map((mark) => [slotOf(mark), mark]));
    const standing = new Map(
        plans.dayStatuses.filter((day) => covers(range, day.date)).map((day) => [slotOf(day), day]),
    );

    // A status hidden under a holiday is neither written nor cleared.
    for (const date of schoolDaysIn(plans.holidays, range)) {
        for (const track of tracksOf(edit)) {
            const slot = slotOf({ ...track, date });
            const winner = newerBySlot.get(slot);
            if (winner) {
                outcome.kept.push(winner);
                continue;
            }
            const previous = standing.get(slot);
            if (previous) outcome.removedDays.push(previous);
            if (status) outcome.addedDays.push({ ...track, date, status, note, updatedBy, updatedAt });
            outcome.marks.push({ ...track, kind: 'day', date, status, updatedBy, updatedAt });
        }
    }
    return outcome;
}

function runsOnOrAfter(routine: Routine, date: IsoDate): boolean {
    return routine.endDate === null || routine.endDate >= date;
}

/** The newer routines and stops that an edit from `startDate` to `endDate` would reach, earliest first. */
function rivalsOf(marks: PlanMark[], standing: Routine[], startDate: IsoDate, endDate: IsoDate | null): PlanMark[] {
    return marks
        .filter((mark) => {
            if (mark.kind !== 'routine' || (endDate !== null && mark.date > endDate)) return false;
            if (mark.status === null) return true;
            return standing.some((routine) => routine.startDate === mark.date && runsOnOrAfter(routine, startDate));
        })
        .sort((one, other) => (one.date < other.date ? -1 : 1));
}

function routineOutcome(plans: Plans, edit: Edit, scope: RoutineScope, stamp: EditStamp): EditOutcome {
    const outcome = emptyOutcome();
    const { status } = edit;
    const { startDate, weekdays } = scope;
    const { updatedBy, updatedAt, newer = [] } = stamp;

    for (const track of tracksOf(edit)) {
        const standing = plans.routines.filter(isOn(track));
        const rivals = rivalsOf(newer.filter(isOn(track)), standing, startDate, status ? scope.endDate : null)
            // Two stops agree, whichever came first.
            .filter((mark) => status !== null || mark.status !== null);
        outcome.kept.push(...rivals);

        const [firstRival] = rivals;
        if (firstRival && firstRival.date <= startDate && status !== null) continue;

        const reached = standing.filter(
            (routine) =>
                (status === null ? runsOnOrAfter(routine, startDate) : covers(routine, startDate)) &&
                !rivals.some((mark) => mark.status !== null && mark.date === routine.startDate),
        );
        if (firstRival && status === null && reached.length === 0) continue;

        for (const routine of reached) {
            outcome.removedRoutines.push(routine);
            if (routine.startDate < startDate) {
                outcome.addedRoutines.push({ ...routine, endDate: addDays(startDate, -1), updatedBy });
            }
        }
        if (status !== null) {
            // Had it arrived on time, the newer write would have ended this routine.
            const endDate = firstRival ? addDays(firstRival.date, -1) : scope.endDate;
            outcome.addedRoutines.push({
                id: stamp.newId(),
                ...track,
                status,
                weekdays,
                startDate,
                endDate,
                updatedBy,
            });
        }
        outcome.marks.push({ ...track, kind: 'routine', date: startDate, status, updatedBy, updatedAt });
    }
    return outcome;
}

/** What an edit does. The server stores this; the app previews it and lays it over the saved Board. */
export function outcomeOf(plans: Plans, edit: Edit, stamp: EditStamp): EditOutcome {
    const { scope } = edit;
    return scope.type === 'routine' ? routineOutcome(plans, edit, scope, stamp) : dayOutcome(plans, edit, scope, stamp);
}

function swap<Row>(rows: Row[], removed: Row[], added: Row[]): Row[] {
    const gone = new Set(removed);
    return [...rows.filter((row) => !gone.has(row)), ...added];
}

export function applyEdit<Board extends Plans>(board: Board, edit: Edit, stamp: EditStamp): Board {
    const outcome = outcomeOf(board, edit, stamp);
    return {
        ...board,
        dayStatuses: swap(board.dayStatuses, outcome.removedDays, outcome.addedDays),
        routines: swap(board.routines, outcome.removedRoutines, outcome.addedRoutines),
    };
}
