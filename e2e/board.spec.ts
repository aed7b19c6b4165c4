import { randomUUID } from 'node:crypto';

import { goOffline, goOnline, setVisibility } from './support/browser';
import { at, TOMORROW } from './support/dates';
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
    otherCard,
    ownCard,
    pickDate,
    radio,
    setStatus,
    sheet,
    words,
} from './support/screens';

test('it opens with date, leg, counts and the first child in view, and groups the rest', async ({ elm }) => {
    const { pat, sam } = elm;
    await sam.setStatus(elm.ida, 'riding', { scope: every([2]) });
    await sam.setStatus(await sam.addChild('Abe'), 'not_riding', { note: 'Dentist' });
    await sam.setStatus(await sam.addChild('Cy'), 'sick');
    for (const name of ['Zoe', 'Émile']) await sam.addChild(name);
    const page = await pat.open();

    const counts = ['Riding: 1', 'Unsure: 3', 'Sick: 1', 'Not riding: 1'].map((count) => group(page, count));
    const leg = page.getByRole('radio', { name: 'To school', checked: true });
    for (const part of [words(page, 'Today · Tue 12 Jan'), leg, ...counts, ownCard(page, 'Mo')]) {
        await expect(part).toBeInViewport({ ratio: 1 });
    }
    await expect(page.getByRole('heading', { level: 2 })).toHaveText([
        'Your children',
        'Riding',
        'Unsure',
        'Sick',
        'Not riding',
    ]);
    await expect(otherCard(page, '.+')).toContainText([
        'IdaRoutine',
        'ÉmileNo answer yet',
        'Zoe',
        /CySam · 0?7:2\d/,
        /Abe.*Dentist/,
    ]);
});

test('changing the date or the leg needs no network, and skips the weekend', async ({ elm: { pat, sam, ida } }) => {
    await sam.setStatus(ida, 'riding', { scope: every([1]), legs: ['PM'] });
    const page = await pat.open();
    await expect(otherCard(page, 'Ida')).toContainText('Unsure');
    await goOffline(page);

    await pickDate(page, '2027-01-15');
    await button(page, 'Next day').click();
    await expect(words(page, 'Mon 18 Jan')).toBeVisible();
    await radio(page, 'Home').click();
    await expect(otherCard(page, 'Ida')).toHaveAccessibleName('Ida, home, Riding, from routine.');

    await button(page, 'Back to today').click();
    await expect(words(page, 'Today · Tue 12 Jan')).toBeVisible();
});

test('check 7: one rider tomorrow raises the banner, and a second rider clears it', async ({ elm: { pat, sam } }) => {
    const [mine, theirs] = await Promise.all([pat.open(), sam.open()]);
    for (const page of [mine, theirs]) await button(page, 'Next day').click();
    await expect(banner(mine, 'No walk planned')).toContainText('2 children are still unsure.');

    await setStatus(mine, 'Mo', 'Riding');
    await setStatus(theirs, 'Ida', 'Not riding');
    for (const page of [mine, theirs]) {
        await expect(group(page, 'Not riding: 1')).toBeVisible();
        await expect(banner(page, 'Only Mo is riding to school on Wed 13 Jan.')).toBeVisible();
    }

    await setStatus(theirs, 'Ida', 'Riding');
    await expect(group(mine, 'Riding: 2')).toBeVisible();
    await expect(banner(mine, 'Only Mo')).toBeHidden();
});

test('check 10: another family’s card opens no editor, and a direct write is refused', async ({ elm }) => {
    const { pat, ida, bus } = elm;
    const page = await pat.open();
    await otherCard(page, 'Ida').click();
    await radio(page, 'Home').click();
    await expect(otherCard(page, 'Ida')).toHaveAccessibleName(/home, Unsure/);
    await expect(sheet(page)).toBeHidden();

    const edit = { id: randomUUID(), childIds: [ida.id], legs: ['AM'], status: 'sick', scope: onDay() };
    expect(await pat.request('POST', `/buses/${bus.id}/edits`, edit)).toMatchObject({ status: 403 });
    expect((await pat.snapshot()).dayStatuses).toEqual([]);
});

test('a weekend has no counts and no editor, and the contacts stay a tap away', async ({ elm: { pat } }) => {
    const page = await pat.open();
    await pickDate(page, '2027-01-16');
    await expect(banner(page, 'Weekend')).toBeVisible();
    await expect(group(page, /^Riding: /)).toBeHidden();
    await group(page, 'Mo').click();
    await expect(sheet(page)).toBeHidden();
    await expect(button(page, 'Contacts for Ida')).toBeVisible();
});

test('an open Board moves on at noon and at 18:00, unless a date was picked', async ({ elm, travelTo }) => {
    await elm.pat.addHoliday('Training day', TOMORROW);
    const [following, picked] = await Promise.all([elm.pat.open(), elm.sam.open()]);
    await pickDate(picked, '2027-01-20');
    await expect(radio(following, 'To school')).toBeChecked();

    await travelTo(at('17:50'));
    await expect(radio(following, 'Home')).toBeChecked();
    await expect(words(following, 'Today · Tue 12 Jan')).toBeVisible();

    await travelTo(at('18:00:20'));
    await expect(words(following, 'Thu 14 Jan')).toBeVisible();
    await expect(radio(following, 'To school')).toBeChecked();
    await expect(words(picked, 'Wed 20 Jan')).toBeVisible();
});

test('a date picked on an earlier day is forgotten when the app comes back', async ({ elm: { pat }, travelTo }) => {
    const page = await pat.open();
    await button(page, 'Next day').click();
    await expect(words(page, 'Tomorrow · Wed 13 Jan')).toBeVisible();

    await setVisibility(page, 'hidden');
    await travelTo(at('07:20', '2027-01-15'));
    await setVisibility(page, 'visible');
    await expect(words(page, 'Today · Fri 15 Jan')).toBeVisible();
});

test('a device in another zone shows the bus’s day, and says so', async ({ elm: { pat } }) => {
    const page = await pat.open('/', { timezoneId: 'America/Los_Angeles' });
    await expect(words(page, 'Dates and times are those of Europe/London.')).toBeVisible();
    await expect(words(page, 'Today · Tue 12 Jan')).toBeVisible();

    await setStatus(page, 'Mo', 'Sick');
    await expect.poll(async () => (await pat.snapshot()).dayStatuses[0]?.date).toBe('2027-01-12');
});

test('a day before the saved window is fetched, and never shown as Unsure meanwhile', async ({ elm: { pat, mo } }) => {
    await pat.setStatus(mo, 'sick', { scope: onDay('2026-10-06') });
    const page = await pat.open();
    await expectPlan(page, 'Mo', 'Unsure');
    await goOffline(page);
    await pickDate(page, '2026-10-06');
    await expect(banner(page, 'The server can’t be reached.')).toBeVisible();
    await expect(ownCard(page, 'Mo')).toBeHidden();

    await goOnline(page);
    await expectPlan(page, 'Mo', 'Sick');
});

test('what people type stays text, on the Board, in sentences and in Messages', async ({ elm: { pat, sam } }) => {
    const name = '<b>Mo</b> {{x}}';
    const note = '$t(app.name) & <img src=x>';
    await pat.addChild(name);
    const [mine, theirs] = await Promise.all([pat.open(), sam.open()]);
    await mine.getByRole('button', { name: `${name}, to school` }).click();
    await radio(sheet(mine), 'Riding').click();
    await field(mine, /^Note/).fill(note);
    await expect(sheet(mine)).toContainText(`${name} will be Riding on Tue 12 Jan`);
    await finish(mine);

    await expect(banner(theirs, `Only ${name} is riding to school today.`)).toBeVisible();
    await expect(words(theirs, note)).toBeVisible();
    await openTab(theirs, 'Messages');
    await expect(words(theirs, `Pat set ${name} to Riding on Tue 12 Jan`)).toBeVisible();
    await expect(words(theirs, note)).toBeVisible();
});
