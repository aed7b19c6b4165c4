import {
    answerWithError,
    goOffline,
    goOnline,
    holdRequests,
    INSTALLABLE,
    loseNextReply,
    storedText,
    untilInstalled,
} from './support/browser';
import { at } from './support/dates';
import { expect, test } from './support/fixtures';
import { every } from './support/person';
import {
    banner,
    button,
    expectPlan,
    finish,
    offlineTag,
    openFromMenu,
    otherCard,
    ownCard,
    radio,
    row,
    setStatus,
    sheet,
    signIn,
    title,
} from './support/screens';

const EDITS = /\/edits$/;

async function openOffline(person) {
    const page = await person.open();
    await expect(ownCard(page, '\\w+').first()).toBeVisible();
    await goOffline(page);
    return page;
}

test('check 9: an offline edit outlasts a reload, syncs on reconnecting, and others see it', async ({ elm }) => {
    await elm.pat.setStatus(elm.mo, 'riding', { scope: every([2]) });
    const [mine, theirs] = await Promise.all([elm.pat.open('/', INSTALLABLE), elm.sam.open()]);
    await untilInstalled(mine);
    await goOffline(mine);
    await setStatus(mine, 'Mo', 'Sick');
    await mine.reload();

    await expect(offlineTag(mine)).toBeVisible();
    await expectPlan(mine, 'Mo', 'Sick');
    await expect(ownCard(mine, 'Mo')).toContainText('Not sent yet: others still see Riding');
    await expect(otherCard(theirs, 'Mo')).toContainText('Riding');

    await goOnline(mine);
    await expect(otherCard(theirs, 'Mo')).toContainText('Sick');
    await expect(offlineTag(mine)).toBeHidden();
    await expect(ownCard(mine, 'Mo')).toHaveAccessibleName(/Sick, set by Pat/);
});

test('an edit whose reply is lost is sent once more, and applies once', async ({ elm: { pat } }) => {
    const page = await pat.open();
    const sent = await loseNextReply(page, EDITS);
    await setStatus(page, 'Mo', 'Sick');

    await expect(ownCard(page, 'Mo')).toHaveAccessibleName(/Sick, set by Pat/);
    await expect.poll(() => storedText(page)).not.toContain('queue.');
    expect(sent.map(({ id }) => id)).toEqual([sent[0].id, sent[0].id]);
    expect(await pat.messages('change')).toHaveLength(1);
});

test('queued edits replay in order, and a refused one does not hold up the rest', async ({ elm: { pat, sam } }) => {
    const page = await openOffline(sam);
    await setStatus(page, 'Ida', 'Riding');
    await button(page, 'Next day').click();
    await setStatus(page, 'Ida', 'Sick');
    await button(page, 'Previous day').click();
    await setStatus(page, 'Ida', 'Not riding');
    await expect(banner(page, '3 changes are not sent yet.')).toBeVisible();
    await pat.addHoliday('Snow day', '2027-01-13');

    await goOnline(page);
    await expect(banner(page, 'Your change for Ida (Wed 13 Jan) was not saved.')).toContainText('There is no school');
    await expect(ownCard(page, 'Ida')).toHaveAccessibleName(/to school, Not riding, set by Sam/);
    expect((await sam.snapshot()).dayStatuses).toMatchObject([{ date: '2027-01-12', status: 'not_riding' }]);
});

test.describe(() => {
    test.use({ startsAt: at('06:50') });

    test('a 06:50 offline Riding does not replace a co-guardian’s 07:20 Sick', async ({ elm, travelTo }) => {
        const { pat, sam, mo } = elm;
        await pat.link(mo, sam);
        const [early, late] = await Promise.all([openOffline(pat), sam.open()]);
        await setStatus(early, 'Mo', 'Riding');
        await travelTo(at('07:20'));
        await setStatus(late, 'Mo', 'Sick');
        await expect(ownCard(late, 'Mo')).toHaveAccessibleName(/Sick, set by Sam/);

        await travelTo(at('07:40'));
        await goOnline(early);
        const refusal = banner(early, 'Your change for Mo (Tue 12 Jan) was not saved.');
        await expect(refusal).toContainText('A later change by Sam stays in place');
        await expectPlan(early, 'Mo', 'Sick');
        await expectPlan(late, 'Mo', 'Sick');

        await early.reload();
        await expect(refusal).toBeVisible();
        await button(early, 'Dismiss').click();
        await expect(refusal).toBeHidden();
    });
});

test('someone removed while offline is told that the edit was not saved', async ({ elm: { pat, sam } }) => {
    const page = await openOffline(sam);
    await setStatus(page, 'Ida', 'Riding');
    await pat.remove(sam);
    await goOnline(page);

    await expect(title(page)).toHaveText('Your buses');
    await expect(banner(page, 'Your change for Ida (Tue 12 Jan) was not saved.')).toContainText('not a member');
    expect(await pat.messages('change')).toEqual([]);
});

test('sign-out warns of unsent edits, and the next user of the device sends none', async ({ elm, server }) => {
    const { pat, sam, mo } = elm;
    // As a guardian of Mo, Sam would be allowed to send Pat's edit.
    await pat.link(mo, sam);
    const page = await openOffline(pat);
    await setStatus(page, 'Mo', 'Sick');
    await openFromMenu(page, 'Settings');
    await button(page, 'Sign out').click();
    await expect(sheet(page)).toContainText('1 change is not sent yet.');
    await finish(page, 'Sign out and discard');
    await expect.poll(() => storedText(page)).not.toContain(pat.id);

    await goOnline(page);
    await signIn(page, server, sam.email);
    await row(page, 'Elm Street').click();
    await expectPlan(page, 'Mo', 'Unsure');
    expect(await sam.messages('change')).toEqual([]);
});

for (const [next, outcome, status] of [
    ['pat', 'is sent when the same user signs in', 'Sick'],
    ['sam', 'is dropped when another user signs in', 'Unsure'],
]) {
    test(`after a 401 the queue ${outcome}`, async ({ elm, server }) => {
        await elm.pat.link(elm.mo, elm.sam);
        const page = await openOffline(elm.pat);
        await setStatus(page, 'Mo', 'Sick');
        await elm.pat.call('POST', '/auth/signout');
        await goOnline(page);

        await signIn(page, server, elm[next].email);
        await row(page, 'Elm Street').click();
        await expect.poll(() => storedText(page)).not.toContain('queue.');
        await expectPlan(page, 'Mo', status);
        expect(await elm.sam.messages('change')).toHaveLength(status === 'Sick' ? 1 : 0);
    });
}

test('two tabs of one browser lose no edit and repeat none', async ({ elm: { pat } }) => {
    await pat.addChild('Zoe');
    const first = await pat.open();
    const second = await first.context().newPage();
    await second.goto('/board');
    for (const tab of [first, second]) await expectPlan(tab, 'Zoe', 'Unsure');
    await goOffline(first);

    await setStatus(first, 'Mo', 'Sick');
    await setStatus(second, 'Zoe', 'Not riding');
    await expectPlan(first, 'Zoe', 'Not riding', 'Unsure');
    await expectPlan(second, 'Mo', 'Sick');

    await goOnline(first);
    await expect.poll(() => storedText(first)).not.toContain('queue.');
    expect(await pat.messages('change')).toHaveLength(2);
});

test('a 5xx keeps the edit queued, and Retry now sends it', async ({ elm: { pat }, server }) => {
    const page = await pat.open();
    await page.route(EDITS, answerWithError);
    await ownCard(page, 'Mo').click();
    await radio(sheet(page), 'Sick').click();
    // With the page's timers stopped, only the button can send it again.
    await page.clock.pauseAt(server.now() + 60_000);
    await finish(page);
    await expect(banner(page, '1 change is not sent yet.')).toBeVisible();
    await expect(ownCard(page, 'Mo')).toContainText('Not sent yet');

    await page.unroute(EDITS);
    await button(page, 'Retry now').click();
    await expect(banner(page, 'not sent yet')).toBeHidden();
    expect(await pat.messages('change')).toHaveLength(1);
});

test('on a stalled line nothing says Saved until the server has the edit', async ({ elm: { pat } }) => {
    const page = await pat.open();
    const release = await holdRequests(page, EDITS);
    await setStatus(page, 'Mo', 'Sick');
    await expect(ownCard(page, 'Mo')).toContainText('Not sent yet');
    // Counted at once, since waiting would outlast the toast.
    expect(await banner(page, 'Saved.').count()).toBe(0);

    release();
    await expect(ownCard(page, 'Mo')).toHaveAccessibleName(/Sick, set by Pat/);
});
