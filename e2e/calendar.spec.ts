import { pressByKeyboard } from './support/browser';
import { expect, test } from './support/fixtures';
import { every, onDay } from './support/person';
import {
    banner,
    button,
    expectPlan,
    field,
    finish,
    group,
    openTab,
    ownCard,
    pickDate,
    radio,
    sheet,
    words,
} from './support/screens';

const day = (page, date: number, month = 'January') => button(page, new RegExp(`^\\w+,? ${date} ${month}`));

async function centreOf(page, date: number) {
    const { x, y, width, height } = await day(page, date).boundingBox();
    return { x: x + width / 2, y: y + height / 2 };
}

async function finger(page) {
    const browser = await page.context().newCDPSession(page);
    const send = (type, touchPoints) => browser.send('Input.dispatchTouchEvent', { type, touchPoints });
    return {
        down: async (date) => send('touchStart', [await centreOf(page, date)]),
        move: async (date) => send('touchMove', [await centreOf(page, date)]),
        up: () => send('touchEnd', []),
    };
}

const SELECT_NEXT_WEEK = {
    async 'a drag of the mouse'(page) {
        await day(page, 18).hover();
        await page.mouse.down();
        const { x, y } = await centreOf(page, 22);
        await page.mouse.move(x, y, { steps: 5 });
        await page.mouse.up();
    },
    async 'a drag of a finger'(page) {
        const { down, move, up } = await finger(page);
        await down(18);
        for (const date of [19, 20, 21, 22]) await move(date);
        await up();
    },
    async 'two taps, the last day first'(page) {
        await day(page, 22).tap();
        await expect(banner(page, 'First day: Fri 22 Jan.')).toBeVisible();
        await day(page, 18).tap();
    },
    async 'the keyboard'(page) {
        await pressByKeyboard(page, day(page, 18));
        await pressByKeyboard(page, day(page, 22));
    },
};

for (const [means, select] of Object.entries(SELECT_NEXT_WEEK)) {
    test(`check 4: next week is set Sick by ${means}`, async ({ elm: { pat } }) => {
        const page = await pat.open('/calendar', { hasTouch: true });
        await select(page);
        await radio(sheet(page), 'Sick').click();
        await expect(sheet(page)).toContainText('Mo will be Sick from Mon 18 Jan to Fri 22 Jan, for both walks.');
        await finish(page);

        await expect(button(page, /Mo: to school Sick, home Sick/)).toContainText(['18', '19', '20', '21', '22']);
        await openTab(page, 'Messages');
        await expect(words(page, 'Pat set Mo to Sick from Mon 18 Jan to Fri 22 Jan, for both walks.')).toHaveCount(1);
        expect((await pat.snapshot()).dayStatuses).toHaveLength(10);
        expect(await pat.messages('change')).toHaveLength(1);
    });
}

test('a long press selects a day, or starts a drag down into the next week', async ({ elm: { pat } }) => {
    const page = await pat.open('/calendar', { hasTouch: true });
    const { down, move, up } = await finger(page);
    const hold = () => page.clock.runFor(1000);

    await down(14);
    await hold();
    await up();
    await radio(sheet(page), 'Riding').click();
    await expect(sheet(page)).toContainText('Mo will be Riding on Thu 14 Jan, for both walks.');
    await finish(page, 'Close');

    await down(14);
    await hold();
    await move(21);
    await up();
    await radio(sheet(page), 'Riding').click();
    await expect(sheet(page)).toContainText('from Thu 14 Jan to Thu 21 Jan');
    await expect(sheet(page)).toContainText('That is 6 school days.');
});

test('check 6: a holiday shows its banner and stops editing, until it is deleted', async ({ elm }) => {
    await elm.sam.setStatus(elm.ida, 'riding', { scope: every([3]) });
    const [organizer, member] = await Promise.all([elm.pat.open('/calendar'), elm.sam.open()]);
    await day(organizer, 20).click();
    await button(organizer, 'Add a holiday').click();
    await field(organizer, 'Holiday name').fill('Training day');
    await finish(organizer);
    await expect(day(organizer, 20)).toHaveAccessibleName(/Holiday: Training day/);

    await pickDate(member, '2027-01-20');
    await expect(banner(member, 'Holiday: Training day')).toBeVisible();
    await expect(ownCard(member, 'Ida')).toBeHidden();
    await expect(banner(member, 'Only Ida')).toBeHidden();
    await group(member, 'Ida').click();
    await openTab(member, 'Calendar');
    await day(member, 20).click();
    await day(member, 20).click();
    await expect(banner(member, 'There is no school on the chosen dates.')).toBeVisible();
    await expect(sheet(member)).toBeHidden();
    await expect(button(member, /Add a holiday|Delete Training day/)).toHaveCount(0);

    await button(organizer, 'Delete Training day').click();
    await expect(sheet(organizer)).toContainText('Routines and earlier statuses apply again');
    await finish(organizer, 'Delete');
    await openTab(member, 'Board');
    await expectPlan(member, 'Ida', 'Riding');
});

test('a holiday can span two months', async ({ elm: { pat } }) => {
    const page = await pat.open('/calendar');
    await button(page, 'Add a holiday').click();
    await field(page, 'Holiday name').fill('Winter break');
    await pickDate(sheet(page), '2027-01-28', 'First day');
    await pickDate(sheet(page), '2027-02-02', 'Last day');
    await finish(page);

    await button(page, 'Next month').click();
    await expect(group(page, 'Winter break')).toContainText('Thu 28 Jan – Tue 2 Feb');
    await expect(button(page, /Holiday: Winter break/)).toHaveCount(2);
});

test('earlier months load on demand', async ({ elm: { pat, mo } }) => {
    await pat.setStatus(mo, 'sick', { scope: onDay('2026-11-03'), legs: ['PM'] });
    const page = await pat.open('/calendar');
    await button(page, 'Previous month').click();
    await button(page, 'Previous month').click();
    await expect(day(page, 3, 'November')).toHaveAccessibleName(/Mo: to school Unsure, home Sick/);
});
