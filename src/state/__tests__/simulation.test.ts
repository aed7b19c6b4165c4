import { expect, onTestFinished, test, vi } from 'vitest';

import { between, editOf, onDate, weekly } from '@/server/__tests__/support/client';
import { addDays } from '@/src/domain/dates';
import { isEdit, quiet } from '@/src/state/__tests__/support/network';
import { restart, startStreet, TUESDAY } from '@/src/state/__tests__/support/street';

const SEEDS = Array.from({ length: Number(process.env.SIMULATION_SEEDS ?? 5) }, (_, index) => index + 1);
const STEPS = 400;
const BROKEN_REPLIES = [
    { status: 500, data: { error: 'server_error', message: 'Something went wrong.' } },
    { status: 502, data: '<h1>Bad Gateway</h1>' },
    { status: 200, data: '<h1>Guest Wi-Fi</h1>' },
];

function seeded(seed) {
    let state = seed * 0x9e3779b9;
    const next = () => (state = (Math.imul(state, 1664525) + 1013904223) >>> 0) / 2 ** 32;
    const below = (limit) => Math.floor(next() * limit);
    return { next, below, pick: (items) => items[below(items.length)] };
}

async function simulate(street, { below, pick }) {
    const { network, bus, olga, pat, sam, mo, ada } = street;
    const families = [];
    for (const [person, child] of [
        [pat, mo],
        [sam, mo],
        [olga, ada],
    ]) {
        families.push({ person, child, app: await street.appOf(person) });
    }
    const edits = [];
    const echoes = [];
    const someDay = () => addDays(TUESDAY, below(8));

    function edit(family) {
        const day = someDay();
        const end = addDays(day, below(6));
        const scope = pick([onDate(day), between(day, end), weekly([1, 2, 3, 4], day, pick([null, end]))]);
        const status = pick(['riding', 'riding', 'not_riding', 'unsure', 'sick', null]);
        // The note tells the edits apart in the thread.
        const more = { note: `edit ${edits.length}`, legs: pick([['AM'], ['PM'], ['AM', 'PM']]) };
        const made = { edit: editOf(family.child, status, scope, more), family, saved: false };
        edits.push(made);
        // An app that is killed meanwhile never says "Saved".
        void family.app.queueEdit(bus.id, made.edit, [family.child.name]).then(() => (made.saved = true));
    }

    async function carry(call) {
        if (!call.reply) await call.reach();
        if (call.reply) call.answer();
    }

    const troubles = [
        (call) => call.drop(),
        (call) => call.answer(pick(BROKEN_REPLIES)),
        // The reply waits, or a second copy of the request arrives.
        (call) => call.reach(),
        (call) => call.reach().then(call.drop),
        (call) => call.reach().then(() => call.answer(pick(BROKEN_REPLIES))),
        // The request arrives long after its sender gave up.
        (call) => (echoes.push(call), call.drop()),
    ];
    const onACall = (act) => () => {
        const call = pick(network.pending(below(2) ? isEdit : undefined));
        return call && act(call);
    };
    const moves = [
        [40, onACall(carry)],
        [20, onACall((call) => pick(troubles)(call))],
        [12, edit],
        [10, () => street.pass(below(20_000))],
        [4, () => echoes.splice(below(echoes.length), 1)[0]?.reach()],
        [3, ({ app }) => app.syncNow()],
        [2, ({ app }) => network.flush((call) => call.app !== app)],
        [1, ({ app }) => app.kill()],
        [2, ({ app }) => (app.writesLeft = 1 + below(4))],
    ].flatMap(([weight, move]) => Array(weight).fill(move));

    for (let step = 0; step < STEPS; step += 1) {
        if (step === STEPS / 2) await olga.post(`${bus.path}/holidays`, { startDate: someDay(), label: 'Snow' });
        if (step === STEPS - 60) await pat.delete(`/children/${mo.id}/guardians/${sam.id}`);
        await pick(moves)(pick(families));
        await quiet();
        for (const family of families.filter(({ app }) => !app.running)) family.app = await restart(family.app);
    }

    for (const { app } of families) app.writesLeft = Infinity;
    await street.waitOut();
    for (const call of echoes) await call.reach();
    await street.waitOut();
    return { families, edits };
}

test.each(SEEDS)(
    'three devices on a bad network end on the server’s Board, and no edit is lost (seed %i)',
    async (seed) => {
        const random = seeded(seed);
        const jitter = vi.spyOn(Math, 'random').mockImplementation(seeded(-seed).next);
        onTestFinished(() => jitter.mockRestore());
        const street = await startStreet();
        const { families, edits } = await simulate(street, random);
        const [snapshot, entries] = [await street.bus.snapshot(), await street.entries()];

        for (const { app, person } of families) {
            expect(app.board(street.bus)).toEqual(snapshot);
            expect(app.queue().filter(({ stage }) => stage !== 'refused')).toEqual([]);
            expect(app.useConnection.getState()).toEqual({ offline: false, behind: false });
            const order = entries
                .filter(({ authorId }) => authorId === person.id)
                .map(({ note }) => Number(note.slice(5)));
            expect(order).toEqual([...new Set(order)].sort((one, other) => one - other));
        }
        for (const { edit, family } of edits.filter(({ saved }) => saved)) {
            const entry = entries.find((entry) => entry.note === edit.note);
            const report = family.app.queue().find((queued) => queued.edit.id === edit.id);
            const outcome = !entry ? 'refused' : entry.partlyKept ? 'partly refused' : 'applied';
            const told = !report ? 'applied' : report.partly ? 'partly refused' : 'refused';
            expect(told, edit.note).toBe(outcome);
        }
        expect(entries.length).toBeGreaterThan(10);
    },
);
