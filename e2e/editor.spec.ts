import { storedText } from './support/browser';
import { expect, test } from './support/fixtures';
import { every, onDay } from './support/person';
import {
    banner,
    button,
    checkbox,
    expectPlan,
    field,
    finish,
    group,
    ownCard,
    pickDate,
    radio,
    setStatus,
    sheet,
    toggle,
    words,
} from './support/screens';

async function openEditor(page, ...choices: string[]) {
    await ownCard(page, 'Mo').click();
    for (const choice of choices) await radio(sheet(page), choice).click();
    return sheet(page);
}

async function dropWeekdays(page, ...weekdays: string[]) {
    for (const weekday of weekdays) await checkbox(page, weekday).click();
}

test('Sick today is three taps, covers both walks visibly, and is undone for both', async ({ elm: { pat } }) => {
    const page = await pat.open('/', { hasTouch: true });
    await ownCard(page, 'Mo').tap();
    await radio(sheet(page), 'Sick').tap();
    await expect(radio(sheet(page), 'Both')).toBeChecked();
    for (const part of [radio(sheet(page), 'Both'), words(page, 'Mo will be Sick on Tue 12 Jan, for both walks.')]) {
        await expect(part).toBeInViewport({ ratio: 1 });
    }
    await button(page, 'Save').tap();

    await expect(banner(page, 'Saved.')).toBeVisible();
    await expectPlan(page, 'Mo', 'Sick', 'Sick');
    await expect.poll(async () => (await pat.snapshot()).dayStatuses).toHaveLength(2);

    await setStatus(page, 'Mo', 'Back to routine');
    await expectPlan(page, 'Mo', 'Unsure', 'Unsure');
});

test('check 5: a single day overrides a routine, until Back to routine', async ({ elm: { pat } }) => {
    const page = await pat.open();
    const editor = await openEditor(page, 'Riding', 'Home', 'Routine');
    await dropWeekdays(page, 'Monday', 'Wednesday', 'Friday');
    await expect(editor).toContainText('Mo will be Riding every Tue and Thu from Tue 12 Jan, for the walk home.');
    await finish(page);

    await pickDate(page, '2027-01-19');
    await radio(page, 'Home').click();
    await expectPlan(page, 'Mo', 'Unsure', 'Riding');
    await setStatus(page, 'Mo', 'Not riding');
    await expectPlan(page, 'Mo', 'Unsure', 'Not riding');
    await pickDate(page, '2027-01-26');
    await expectPlan(page, 'Mo', 'Unsure', 'Riding');

    await pickDate(page, '2027-01-19');
    await openEditor(page, 'Back to routine');
    await expect(editor).toContainText('Mo will follow the routine on Tue 19 Jan, for the walk home.');
    await finish(page);
    await expect(ownCard(page, 'Mo')).toHaveAccessibleName(/home, Riding, from routine/);
    await expect.poll(() => pat.messages('change')).toHaveLength(3);
});

test('a new routine says what it ends, what follows it and which days override it', async ({ elm: { pat, mo } }) => {
    await pat.setStatus(mo, 'riding', { scope: every([1, 2, 3, 4]), legs: ['AM'] });
    await pat.setStatus(mo, 'sick', { scope: onDay('2027-01-19') });
    const page = await pat.open();
    const editor = await openEditor(page, 'Not riding', 'Routine');
    await dropWeekdays(page, 'Monday', 'Thursday');
    await toggle(page, 'Set an end date').click();
    await pickDate(editor, '2027-01-29', 'Last day');

    for (const sentence of [
        'Mo will be Not riding every Tue, Wed and Fri from Tue 12 Jan to Fri 29 Jan, for the walk to school.',
        'Mo’s Mon–Thu routine to school ends on Mon 11 Jan.',
        'Mon and Thu will have no routine and show Unsure.',
        'After Fri 29 Jan, days with no other plan show Unsure.',
        'These single days keep their own status: Tue 19 Jan.',
    ]) {
        await expect(editor).toContainText(sentence);
    }
    await finish(page);
    await expectPlan(page, 'Mo', 'Not riding', 'Unsure');
    await button(page, 'Previous day').click();
    await expectPlan(page, 'Mo', 'Riding', 'Unsure');
});

test('Stop routine ends it from that day on, later routines included', async ({ elm: { pat, mo } }) => {
    await pat.setStatus(mo, 'riding', { scope: every([1, 2, 3, 4, 5]) });
    await pat.setStatus(mo, 'not_riding', { scope: every([1], '2027-02-01') });
    const page = await pat.open();
    const editor = await openEditor(page, 'Routine', 'Stop routine');
    await expect(editor).toContainText('Mo · to school · Mon–Fri');
    await expect(editor).toContainText('Mo will have no routine from Tue 12 Jan, for the walk to school.');
    await expect(editor).toContainText('Mo’s Mon routine to school from Mon 1 Feb is removed.');
    await finish(page);

    await expectPlan(page, 'Mo', 'Unsure', 'Riding');
    await pickDate(page, '2027-02-01');
    await expectPlan(page, 'Mo', 'Unsure', 'Not riding');
});

test('a range that is backwards, too long or without a school day can’t be saved', async ({ elm: { pat } }) => {
    const page = await pat.open();
    const editor = await openEditor(page, 'Sick', 'Date range');
    await pickDate(editor, '2027-01-16', 'First day');

    for (const [lastDay, problem] of [
        ['2027-01-15', 'The end date is before the start date.'],
        ['2027-01-17', 'There is no school on the chosen dates.'],
        ['2027-04-16', 'A range can span at most 90 days.'],
    ]) {
        await pickDate(editor, lastDay, 'Last day');
        await expect(banner(editor, problem)).toBeInViewport();
        await expect(button(editor, 'Save')).toBeDisabled();
    }
    await pickDate(editor, '2027-04-15', 'Last day');
    await expect(editor).toContainText('That is 64 school days.');
    await expect(button(editor, 'Save')).toBeEnabled();
});

test('a note shows on the card, is not lost without a question, and goes with its status', async ({ elm: { pat } }) => {
    const page = await pat.open();
    const editor = await openEditor(page, 'Not riding');
    await field(page, /^Note/).fill('x'.repeat(141));
    await expect(banner(editor, 'The most characters allowed: 140.')).toBeVisible();
    await field(page, /^Note/).fill('Dentist');
    await button(editor, 'Close').click();
    await button(editor, 'Keep editing').click();
    await finish(page);
    await expect(ownCard(page, 'Mo')).toContainText('“Dentist”');

    await setStatus(page, 'Mo', 'Riding');
    await expectPlan(page, 'Mo', 'Riding', 'Unsure');
    await expect(ownCard(page, 'Mo')).not.toContainText('Dentist');
});

test('one tap adds a sibling to the same edit, and siblings count as two riders', async ({ elm: { pat } }) => {
    await pat.addChild('Zoe');
    const page = await pat.open();
    const editor = await openEditor(page, 'Riding');
    await checkbox(page, 'Zoe').click();
    await expect(editor).toContainText('Mo and Zoe will be Riding');
    await finish(page);

    await expect(group(page, 'Riding: 2')).toBeVisible();
    await expect(banner(page, 'Only')).toBeHidden();
    await expect.poll(() => pat.messages('change')).toHaveLength(1);
});

test('after Sick, a shortcut sets the same child Sick in a second bus', async ({ elm: { pat, bus } }) => {
    const other = await pat.createBus('Park Lane');
    await pat.addChild('Mo');
    pat.busId = bus.id;
    const page = await pat.open();
    await expect.poll(() => storedText(page)).toContain(`bus.${other.id}`);
    await setStatus(page, 'Mo', 'Sick');
    await expect(banner(page, 'Your child is also in Park Lane')).toBeVisible();

    await button(page, 'Set Sick there too').click();
    await finish(page);
    await expect(words(page, 'Park Lane')).toBeVisible();
    await expect.poll(async () => (await pat.snapshot(other.id)).dayStatuses).toHaveLength(2);
    await expect(button(page, 'Set Sick there too')).toBeHidden();
});

test('when the device won’t store an edit, the form stays and offers Retry', async ({ elm: { pat } }) => {
    const page = await pat.open();
    const editor = await openEditor(page, 'Sick');
    await field(page, /^Note/).fill('Back on Thursday');
    const restore = await page.evaluateHandle(() => {
        const { setItem } = Storage.prototype;
        Storage.prototype.setItem = () => {
            throw new DOMException('The storage is full.', 'QuotaExceededError');
        };
        return () => (Storage.prototype.setItem = setItem);
    });
    await button(editor, 'Save').click();
    await expect(banner(editor, 'Check that it has free space')).toBeVisible();
    await expect(field(page, /^Note/)).toHaveValue('Back on Thursday');

    await restore.evaluate((run) => void run());
    await finish(page, 'Retry');
    await expect.poll(async () => (await pat.snapshot()).dayStatuses[0]?.note).toBe('Back on Thursday');
});
