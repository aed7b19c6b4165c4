import fc from 'fast-check';

/**
 * The written rules, applied one day at a time and sharing no code with the app.
 * Days are numbers: day 0 is Monday 1 March 2027, and the clocks change in America, Europe and New Zealand within view.
 */
export const DAYS = Array.from({ length: 49 }, (_, day) => day);
export const CHILDREN = ['mo', 'ada', 'kit'];
export const LEGS = ['AM', 'PM'];
export const STATUSES = ['riding', 'not_riding', 'unsure', 'sick'];
export const RUNS = { seed: 20270301, numRuns: 100 };

export const dateOf = (day) => new Date(Date.UTC(2027, 2, 1 + day)).toISOString().slice(0, 10);
export const weekdayOf = (day) => (day % 7) + 1;
export const isSchoolDay = (holidays, day) =>
    weekdayOf(day) <= 5 && !holidays.some(({ from, to }) => from <= day && day <= to);

export const WALKS = DAYS.flatMap((day) => LEGS.map((leg) => ({ day, leg })));

/** A routine is the list of days on which it is in force. */
export function emptyModel() {
    const tracks = CHILDREN.flatMap((child) => LEGS.map((leg) => [`${child} ${leg}`, { days: {}, routines: [] }]));
    return Object.fromEntries(tracks);
}

export function perform(model, holidays, { children, legs, status, note, kind, from, to, weekdays }) {
    for (const track of children.flatMap((child) => legs.map((leg) => model[`${child} ${leg}`]))) {
        if (kind !== 'routine') {
            for (const day of DAYS.filter((day) => from <= day && day <= to && isSchoolDay(holidays, day))) {
                track.days[day] = status ? { status, note } : undefined;
            }
            continue;
        }
        for (const routine of track.routines) {
            if (status === null || routine.inForce.includes(from)) {
                routine.inForce = routine.inForce.filter((day) => day < from);
            }
        }
        const inForce = DAYS.filter((day) => from <= day && day <= (to ?? Infinity));
        if (status) track.routines.push({ status, weekdays, inForce });
    }
    return model;
}

export function planOf(model, holidays, child, { day, leg }) {
    if (!isSchoolDay(holidays, day)) return null;
    const { days, routines } = model[`${child} ${leg}`];
    if (days[day]) return { source: 'day', ...days[day] };
    for (let start = day; start >= 0; start -= 1) {
        const routine = routines.find(
            ({ inForce, weekdays }) =>
                inForce[0] === start && inForce.includes(day) && weekdays.includes(weekdayOf(day)),
        );
        if (routine) return { source: 'routine', status: routine.status, note: null };
    }
    return { source: 'none', status: 'unsure', note: null };
}

// Few enough days that edits often meet.
const day = fc.integer({ min: 0, max: 27 });
const length = fc.integer({ min: 0, max: 16 });
const common = {
    children: fc.subarray(CHILDREN, { minLength: 1 }),
    legs: fc.subarray(LEGS, { minLength: 1 }),
    status: fc.constantFrom(...STATUSES, null),
    note: fc.constantFrom(null, 'Dentist', 'With Gran'),
    from: day,
};

export const dayAction = fc
    .record({ ...common, kind: fc.constantFrom('date', 'range'), length })
    .map((action) => ({ ...action, to: action.from + (action.kind === 'date' ? 0 : action.length) }));
export const routineAction = fc
    .record({
        ...common,
        length: fc.option(length, { freq: 2 }),
        weekdays: fc.subarray([1, 2, 3, 4, 5], { minLength: 1 }),
    })
    .map((action) => ({ ...action, kind: 'routine', to: action.length === null ? null : action.from + action.length }));
export const actions = fc.array(fc.oneof(dayAction, routineAction), { maxLength: 12, size: 'max' });
export const holidayList = fc.array(
    fc.tuple(day, fc.nat(6)).map(([from, length]) => ({ from, to: from + length })),
    { maxLength: 3 },
);
