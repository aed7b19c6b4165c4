import { setVisibility } from './support/browser';
import { at, TOMORROW } from './support/dates';
import { expect, test } from './support/fixtures';
import { onDay } from './support/person';
import {
    banner,
    button,
    expectPlan,
    offlineTag,
    openTab,
    otherCard,
    ownCard,
    setStatus,
    words,
} from './support/screens';

/** The page's held requests for the snapshot that are still open. */
function watchPolls(page) {
    const open = new Set();
    page.on('request', (request) => request.url().includes('wait=') && open.add(request));
    for (const end of ['requestfinished', 'requestfailed']) page.on(end, (request) => open.delete(request));
    return open;
}

test('a co-guardian’s change appears live, under their name, and the entry says whose it replaced', async ({ elm }) => {
    await elm.pat.link(elm.mo, elm.sam);
    const [first, second] = await Promise.all([elm.pat.open(), elm.sam.open()]);
    await setStatus(first, 'Mo', 'Riding');
    await expect(ownCard(second, 'Mo')).toHaveAccessibleName(/to school, Riding, set by Pat/);

    await setStatus(second, 'Mo', 'Sick');
    await expect(ownCard(first, 'Mo')).toHaveAccessibleName(/to school, Sick, set by Sam/);
    await openTab(first, 'Messages');
    await expect(words(first, 'This replaced a plan set by Pat.')).toBeVisible();
});

test('the Board stops polling in the background, and catches up on return', async ({ elm: { pat, sam, ida } }) => {
    const page = await pat.open('/health');
    const polls = watchPolls(page);
    await page.goto('/board');
    await expect.poll(() => polls.size).toBe(1);

    await setVisibility(page, 'hidden');
    await expect.poll(() => polls.size).toBe(0);
    await sam.setStatus(ida, 'sick');
    await page.clock.runFor(20_000);
    expect(polls.size).toBe(0);

    await setVisibility(page, 'visible');
    await expect(otherCard(page, 'Ida')).toContainText('Sick');
    await expect.poll(() => polls.size).toBe(1);
});

test('a server that is away counts as offline, and its restart needs no help', async ({ elm, server }) => {
    const page = await elm.pat.open();
    await expectPlan(page, 'Mo', 'Unsure');
    await server.stop();
    await expect(offlineTag(page)).toBeVisible();
    await setStatus(page, 'Mo', 'Sick');

    await server.start();
    await expect(ownCard(page, 'Mo')).toHaveAccessibleName(/Sick, set by Pat/);
    await expect(offlineTag(page)).toBeHidden();
    await elm.sam.setStatus(elm.ida, 'not_riding');
    await expect(otherCard(page, 'Ida')).toContainText('Not riding');
});

test('at 18:00 the lone rider’s guardian is warned in the app, once, and nobody else', async ({ elm, travelTo }) => {
    const { pat, sam, mo } = elm;
    const warningsOf = async (person) =>
        (await person.call('GET', '/notifications')).notifications.filter(({ kind }) => kind === 'one_rider');
    await pat.setStatus(mo, 'riding', { scope: onDay(TOMORROW), legs: ['PM'] });
    await travelTo(at('17:50'));
    const page = await pat.open('/calendar');
    await expect(words(page, 'January 2027')).toBeVisible();
    expect(await warningsOf(pat)).toEqual([]);

    await travelTo(at('18:00'));
    await expect.poll(() => warningsOf(pat)).toHaveLength(1);
    await travelTo(at('18:01'));
    const warning = banner(page, 'Only Mo is riding home with Elm Street on Wed 13 Jan.');
    await expect(warning).toBeVisible();
    expect(await warningsOf(sam)).toEqual([]);

    await button(page, 'Show').click();
    await expect(banner(page, 'Only Mo is riding home on Wed 13 Jan.')).toBeVisible();

    // A later alert proves that the reloaded app has collected its notifications.
    await page.reload();
    await sam.post('We can walk with Mo.');
    await expect(banner(page, 'New message in Elm Street.')).toBeVisible();
    await expect(warning).toBeHidden();
});

test('a warning goes once a second child is riding', async ({ elm: { pat, sam, mo, ida } }) => {
    await pat.setStatus(mo, 'riding', { legs: ['AM'] });
    await expect.poll(async () => (await pat.call('GET', '/notifications')).notifications).toHaveLength(1);
    const page = await pat.open('/messages');
    const warning = banner(page, 'Only Mo is riding to school with Elm Street');
    await expect(warning).toBeVisible();

    await sam.setStatus(ida, 'riding');
    await expect(words(page, 'Sam set Ida to Riding')).toBeVisible();
    await expect(warning).toBeHidden();
});
