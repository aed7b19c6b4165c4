import { answerWithError, goOffline, holdRequests } from './support/browser';
import { expect, test } from './support/fixtures';
import { banner, button, field, group, radio, sheet, signIn, title, words } from './support/screens';

const HEADLINE = 'This app is not an emergency service.';
const ADVICE = 'It does not replace adult supervision. In an emergency, call your local emergency number.';
const LINE = 'Not an emergency service. Adult supervision is still needed.';

/** Whole, in view, with nothing to dismiss it, and the first thing read after the heading. */
async function expectNotice(scope, heading: string) {
    const notice = scope.getByRole('note');
    await expect(notice).toContainText(HEADLINE + ADVICE);
    await expect(notice).toBeInViewport({ ratio: 1 });
    await expect(notice.getByRole('button')).toHaveCount(0);
    expect(await scope.ariaSnapshot()).toMatch(new RegExp(`heading "${heading}" .*\\n\\s*- note`));
}

const expectOnContacts = (page) => expectNotice(page.getByRole('main'), 'Emergency contacts');

test('it stands on Emergency contacts while loading, failed, empty and offline', async ({ elm: { pat } }) => {
    const page = await pat.open('/health');
    await page.route(/\/snapshot/, answerWithError);
    const release = await holdRequests(page, /\/snapshot/);
    await page.goto('/emergency-contacts');
    await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
    await expectOnContacts(page);

    release();
    await expect(button(page, 'Retry')).toBeVisible();
    await expectOnContacts(page);

    await page.unrouteAll();
    await expect(group(page, 'Ida')).toContainText('No contact shared yet');
    await expectOnContacts(page);

    await radio(page, 'My contacts').click();
    await expect(words(page, 'Who should be called?')).toBeVisible();
    await expectOnContacts(page);

    await goOffline(page);
    await expectOnContacts(page);
});

test('it does not scroll away, from the list or from a child’s sheet', async ({ elm: { pat, sam } }) => {
    for (let index = 1; index <= 9; index += 1) await sam.shareContact(`Cousin ${index}`, `07700 90000${index}`);
    const page = await pat.open('/emergency-contacts');
    const [first, last] = [1, 9].map((index) => button(page, `Call Cousin ${index}, Grandparent`));
    await last.scrollIntoViewIfNeeded();
    await expect(first).not.toBeInViewport();
    await expectOnContacts(page);

    await page.goto('/board');
    await button(page, 'Contacts for Ida').click();
    await last.scrollIntoViewIfNeeded();
    await expect(first).not.toBeInViewport();
    await expectNotice(sheet(page), 'Contacts for Ida');
});

test('it stands in the contact form', async ({ elm: { pat } }) => {
    const page = await pat.open('/emergency-contacts');
    await radio(page, 'My contacts').click();
    await button(page, 'Add a contact').click();
    await expect(field(page, 'Phone number')).toBeVisible();
    await expectNotice(sheet(page), 'Add a contact');
});

test('it stands at Profile setup', async ({ device, server }) => {
    const page = await device();
    await signIn(page, server, 'new@example.org');
    await expect(title(page)).toHaveText('Your profile');
    await expectNotice(page.getByRole('main'), 'Your profile');
});

test('the Board and the one-rider banner carry its one-line form', async ({ elm: { pat, sam, ida } }) => {
    const page = await pat.open();
    await expect(button(page, 'Contacts for Ida')).toBeVisible();
    await expect(words(page, LINE)).toBeInViewport({ ratio: 1 });

    await sam.setStatus(ida, 'riding');
    await expect(banner(page, 'Only Ida is riding to school today.')).toContainText(LINE);
});
