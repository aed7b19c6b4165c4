import { randomUUID } from 'node:crypto';

import { describe, expect, test } from 'vitest';

import { between, busOf, editOf, expectRefusal, onDate, weekly } from '@/server/__tests__/support/client';
import { START, startWorld } from '@/server/__tests__/support/world';
import { MINUTE } from '@/server/time';

const TUESDAY = '2027-01-12';

/** Pat and Sam are both guardians of Mo; Kim is another family. */
async function setUp() {
    const world = await startWorld();
    const [pat, sam, kim] = await world.people('Pat', 'Sam', 'Kim');
    const bus = await busOf(pat, [sam, kim]);
    const mo = await bus.addChild(pat);
    await pat.put(`/children/${mo.id}/guardians/${sam.id}`);
    const changes = async () => (await bus.messages()).filter(({ kind }) => kind === 'change');
    return { world, pat, sam, kim, bus, mo, changes };
}

test('a late stop does not let the next late routine beat a newer stop', async () => {
    const { pat, sam, bus, mo } = await setUp();
    await bus.set(sam, mo, null, weekly([], TUESDAY));
    await bus.set(pat, mo, null, weekly([], TUESDAY), { ageMs: 20 * MINUTE });
    await expectRefusal(
        bus.trySet(pat, mo, 'riding', weekly([2], TUESDAY), { ageMs: 19 * MINUTE }),
        409,
        'newer_write',
    );
    expect(await bus.statusOf(mo, TUESDAY)).toBe('unsure');
});

describe('an edit', () => {
    test('for a week and both legs makes ten day statuses and one change entry', async () => {
        const { pat, bus, mo, changes } = await setUp();
        const scope = between('2027-01-16', '2027-01-24');
        const reply = await bus.set(pat, mo, 'sick', scope, { legs: ['AM', 'PM', 'AM'], childIds: [mo.id, mo.id] });
        const snapshot = await bus.snapshot();
        expect(snapshot.dayStatuses).toHaveLength(10);
        expect(reply).toEqual({ kept: [], revision: snapshot.revision });
        expect(await changes()).toMatchObject([
            { authorId: pat.id, data: { type: 'plan', childIds: [mo.id], legs: ['AM', 'PM'], status: 'sick', scope } },
        ]);
    });

    test('for one day overrides the routine there only, and "back to routine" undoes it', async () => {
        const { pat, bus, mo } = await setUp();
        const afternoon = { legs: ['PM'] };
        await bus.set(pat, mo, 'riding', weekly([4, 2, 2], '2027-01-11'), afternoon);
        expect((await bus.snapshot()).routines).toMatchObject([{ weekdays: [2, 4], endDate: null }]);
        await bus.set(pat, mo, 'not_riding', onDate(TUESDAY), afternoon);
        expect(await bus.statusOf(mo, TUESDAY, 'PM')).toBe('not_riding');
        expect(await bus.statusOf(mo, '2027-01-19', 'PM')).toBe('riding');
        await bus.set(pat, mo, null, onDate(TUESDAY), afternoon);
        await bus.set(pat, mo, null, onDate(TUESDAY), afternoon);
        expect(await bus.statusOf(mo, TUESDAY, 'PM')).toBe('riding');
    });

    test('of a routine ends the running one, leaves a later one, and can stop both', async () => {
        const { pat, sam, bus, mo } = await setUp();
        const spans = async () => (await bus.snapshot()).routines.map(({ startDate, endDate }) => [startDate, endDate]);
        await bus.set(pat, mo, 'riding', weekly([1], '2027-03-01'));
        await bus.set(pat, mo, 'riding', weekly([2], '2027-01-04'));
        await bus.set(sam, mo, 'riding', weekly([3], '2027-01-16', '2027-02-01'));
        expect(await spans()).toEqual([
            ['2027-01-04', '2027-01-15'],
            ['2027-01-16', '2027-02-01'],
            ['2027-03-01', null],
        ]);
        await bus.set(pat, mo, null, { type: 'routine', startDate: '2027-01-20' });
        expect(await spans()).toEqual([
            ['2027-01-04', '2027-01-15'],
            ['2027-01-16', '2027-01-19'],
        ]);
    });

    test('never keeps the old note, also on a day before the snapshot begins', async () => {
        const { pat, bus, mo } = await setUp();
        await bus.set(pat, mo, 'not_riding', onDate('2026-09-01'), { note: ' Dentist ' });
        const old = async () => (await pat.get(`${bus.path}/snapshot?from=2026-09-01`)).dayStatuses;
        expect(await old()).toMatchObject([{ note: 'Dentist' }]);
        await bus.set(pat, mo, 'riding', onDate('2026-09-01'));
        expect(await old()).toEqual([
            {
                childId: mo.id,
                date: '2026-09-01',
                leg: 'AM',
                status: 'riding',
                note: null,
                updatedBy: pat.id,
                updatedAt: START,
            },
        ]);
    });

    test('skips a holiday, which hides a status and gives it back when deleted', async () => {
        const { pat, bus, mo, changes } = await setUp();
        await bus.set(pat, mo, 'riding', onDate('2027-01-13'));
        const holiday = await pat.post(`${bus.path}/holidays`, {
            startDate: '2027-01-13',
            endDate: '2027-01-13',
            label: 'Inset',
        });
        expect(await bus.statusOf(mo, '2027-01-13')).toBeNull();
        await expectRefusal(bus.trySet(pat, mo, 'sick', onDate('2027-01-13')), 409, 'no_school_day');
        await bus.set(pat, mo, 'sick', between(TUESDAY, '2027-01-14'));
        await pat.delete(`${bus.path}/holidays/${holiday.id}`);
        expect((await bus.snapshot()).dayStatuses.map(({ status }) => status)).toEqual(['sick', 'riding', 'sick']);
        expect((await changes()).map(({ data }) => data.type)).toEqual([
            'plan',
            'holiday_added',
            'plan',
            'holiday_deleted',
        ]);
    });

    test('that breaks a rule names the field and the cause, and changes nothing', async () => {
        const { world, pat, kim, bus, mo } = await setUp();
        const ada = await bus.addChild(kim, 'Ada');
        const before = await world.dump();
        for (const [more, status, error, field] of [
            [{ scope: between('2027-01-16', '2027-01-17') }, 409, 'no_school_day'],
            [{ scope: between(TUESDAY, '2027-01-11') }, 400, 'range_backwards', 'endDate'],
            [{ scope: between('2027-01-11', '2027-04-11') }, 400, 'range_too_long', 'endDate'],
            [{ scope: onDate('2027-02-30') }, 400, 'bad_date', 'date'],
            [{ scope: onDate('2030-01-14') }, 400, 'date_too_far', 'date'],
            [{ scope: weekly([], TUESDAY) }, 400, 'no_weekdays', 'weekdays'],
            [{ scope: weekly([6], TUESDAY) }, 400, 'bad_input', 'weekdays'],
            [{ status: undefined }, 400, 'required', 'status'],
            [{ status: 'walking' }, 400, 'bad_input', 'status'],
            [{ legs: [] }, 400, 'required', 'legs'],
            [{ note: 'n'.repeat(141) }, 400, 'too_long', 'note'],
            [{ ageMs: -1 }, 400, 'bad_input', 'ageMs'],
            [{ childIds: [mo.id, ada.id] }, 403, 'not_guardian'],
        ]) {
            await expectRefusal(
                bus.trySet(pat, mo, 'sick', onDate(TUESDAY), more),
                status,
                error,
                field ? { field } : {},
            );
        }
        expect(await world.dump()).toEqual(before);
        await bus.set(pat, mo, 'sick', between('2027-01-11', '2027-04-10'));
    });

    test('sent again changes nothing and gets the same answer, for that user only', async () => {
        const { pat, sam, bus, mo, changes } = await setUp();
        const edit = editOf(mo, 'riding', onDate(TUESDAY));
        const [first, twin] = await Promise.all([1, 2].map(() => pat.post(`${bus.path}/edits`, edit)));
        await bus.set(sam, mo, 'sick', onDate(TUESDAY), { id: edit.id });
        expect([twin, await pat.post(`${bus.path}/edits`, edit)]).toEqual([first, first]);
        expect(await bus.statusOf(mo, TUESDAY)).toBe('sick');
        expect((await changes()).map(({ data }) => data.replacedUserIds)).toEqual([[], [pat.id]]);
    });
});

describe('an edit that waited offline', () => {
    const waited = { ageMs: 30 * MINUTE };

    test('loses whole to a later status, with the same 409 when it is sent again', async () => {
        const { pat, sam, bus, mo, changes } = await setUp();
        await bus.set(sam, mo, 'sick', onDate(TUESDAY));
        const send = () => bus.trySet(pat, mo, 'riding', onDate(TUESDAY), { ...waited, id });
        const id = randomUUID();
        const kept = [
            {
                childId: mo.id,
                leg: 'AM',
                kind: 'day',
                date: TUESDAY,
                status: 'sick',
                updatedBy: sam.id,
                updatedAt: START,
            },
        ];
        const first = await expectRefusal(send(), 409, 'newer_write', { kept });
        expect(await changes()).toHaveLength(1);
        await bus.set(pat, mo, 'unsure', onDate(TUESDAY));
        expect((await send()).text).toBe(first.text);
    });

    test('applies round a later "back to routine"', async () => {
        const { pat, sam, bus, mo, changes } = await setUp();
        await bus.set(sam, mo, null, onDate(TUESDAY));
        const { kept } = await bus.set(pat, mo, 'riding', between('2027-01-11', '2027-01-13'), waited);
        expect(kept).toMatchObject([{ date: TUESDAY, status: null }]);
        expect((await bus.snapshot()).dayStatuses).toMatchObject([
            { date: '2027-01-11', updatedAt: '2027-01-11T07:30:00.000Z' },
            { date: '2027-01-13' },
        ]);
        expect((await changes()).at(-1).data.partlyKept).toBe(true);
    });

    test('loses to a later routine', async () => {
        const { pat, sam, bus, mo } = await setUp();
        await bus.set(sam, mo, 'not_riding', weekly([2], '2027-01-11'));
        await expectRefusal(bus.trySet(pat, mo, 'riding', weekly([2], TUESDAY), waited), 409, 'newer_write');
        expect(await bus.statusOf(mo, TUESDAY)).toBe('not_riding');
    });

    test('wins over one that arrived first and was made earlier', async () => {
        const { pat, sam, bus, mo } = await setUp();
        await bus.set(sam, mo, 'sick', onDate(TUESDAY), { ageMs: 1e300 });
        await bus.set(pat, mo, 'riding', onDate(TUESDAY), waited);
        expect(await bus.statusOf(mo, TUESDAY)).toBe('riding');
    });

    test('applies in the order sent on one sign-in, and loses to the same user on another', async () => {
        const { world, pat, bus, mo } = await setUp();
        await bus.set(pat, mo, 'sick', onDate(TUESDAY));
        await expectRefusal(
            bus.trySet(await world.person('Pat'), mo, 'riding', onDate(TUESDAY), waited),
            409,
            'newer_write',
        );
        await bus.set(pat, mo, 'riding', onDate(TUESDAY), waited);
        expect(await bus.statusOf(mo, TUESDAY)).toBe('riding');
    });
});

test.each(['day_statuses', 'routines'])('the database itself keeps %s to guardians', async (table) => {
    const { world, pat, sam, kim, bus, mo } = await setUp();
    await bus.set(pat, mo, 'riding', table === 'routines' ? weekly([2], TUESDAY) : onDate(TUESDAY));
    const [row] = (await world.dump())[table];
    const another = { ...row, leg: 'PM', ...(row.id && { id: randomUUID() }) };
    const insert = (updatedBy) =>
        world.db
            .insertInto(table)
            .values({ ...another, updatedBy })
            .execute();
    const update = (changes) => world.db.updateTable(table).set(changes).execute();
    const refusal = 'only a guardian may write a plan';

    await expect(insert(kim.id)).rejects.toThrow(refusal);
    await expect(insert(null)).rejects.toThrow(refusal);
    await expect(update({ updatedBy: kim.id })).rejects.toThrow(refusal);
    await expect(update({ status: 'sick', updatedBy: null })).rejects.toThrow(refusal);
    await insert(sam.id);
    await update({ updatedBy: null });
    await expect(update({ status: 'sick' })).rejects.toThrow(refusal);
});
