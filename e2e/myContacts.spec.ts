import { answerWithError, goOffline, goOnline, holdRequests, loseNextReply, storedText } from './support/browser';
import { expect, test } from './support/fixtures';
import { banner, button, field, finish, group, openTab, radio, row, sheet, toggle } from './support/screens';

const callButtons = (page) => button(page, /^Call /);

async function openMyContacts(person) {
    const page = await person.open('/emergency-contacts');
    await radio(page, 'My contacts').click();
    return page;
}

async function startContact(page, name: string, phone: string) {
    await button(page, 'Add a contact').click();
    await field(page, 'Name').fill(name);
    await radio(page, 'Grandparent').click();
    await field(page, 'Phone number').fill(phone);
}

test('check 8: of two contacts, another member sees exactly the one that is shared', async ({ elm: { pat, sam } }) => {
    const [mine, theirs] = await Promise.all([pat.open(), sam.open('/emergency-contacts')]);
    await button(mine, 'Share a number to call in an emergency').click();
    await startContact(mine, 'Gran', '07700 900111');
    await expect(sheet(mine)).toContainText('+44 7700 900111');
    await finish(mine);
    await startContact(mine, 'Grandpa', '07700 900222');
    await finish(mine);
    await expect(group(mine, 'Gran')).toContainText('Private');

    await toggle(mine, 'Share Gran with Elm Street').click();
    await expect(sheet(mine)).toContainText('and so will anyone who joins later: Sam.');
    await expect(sheet(mine)).toContainText('ask Gran first');
    await finish(mine, 'Share');

    await expect(group(theirs, 'Mo')).toContainText('07700 900111');
    await expect(callButtons(theirs)).toHaveCount(1);
    expect(await storedText(theirs)).not.toContain('900222');
    await openTab(mine, 'Board');
    await expect(button(mine, 'Contacts for Mo')).toBeVisible();
    await expect(button(mine, 'Share a number to call in an emergency')).toBeHidden();
});

test('a refused number names its cause and keeps the form', async ({ elm: { pat } }) => {
    const page = await openMyContacts(pat);
    await startContact(page, 'Gran', '');
    for (const [typed, cause] of [
        ['', 'can’t be empty'],
        ['999', 'Short codes'],
        ['ask at the office', 'isn’t a phone number'],
        ['07700 900111 900111', 'too long'],
        ['07700 900111 / 07700 900222', 'two numbers'],
    ]) {
        await field(page, 'Phone number').fill(typed);
        await button(page, 'Save').click();
        await expect(banner(sheet(page), cause)).toBeInViewport();
        await expect(field(page, 'Phone number')).toHaveValue(typed);
    }

    await page.keyboard.press('Escape');
    await button(page, 'Keep editing').click();
    await expect(field(page, 'Name')).toHaveValue('Gran');
    expect(await pat.call('GET', '/contacts')).toEqual({ contacts: [] });
});

test('a save that fails keeps the form, and Retry saves it', async ({ elm: { pat } }) => {
    const page = await openMyContacts(pat);
    await startContact(page, 'Gran', '07700 900111');
    await page.route(/\/contacts$/, answerWithError);
    await button(page, 'Save').click();
    await expect(banner(sheet(page), 'The server had a problem')).toBeVisible();

    await page.unroute(/\/contacts$/);
    await finish(page, 'Retry');
    await expect(group(page, 'Gran')).toContainText('07700 900111');
});

test('a contact whose reply was lost is saved once', async ({ elm: { pat } }) => {
    const page = await openMyContacts(pat);
    await startContact(page, 'Gran', '07700 900111');
    await loseNextReply(page, /\/contacts$/);
    await button(page, 'Save').click();
    await finish(page, 'Retry');

    expect((await pat.call('GET', '/contacts')).contacts).toHaveLength(1);
});

test('the country starts on the device’s region, and can be searched by name or code', async ({ elm: { pat } }) => {
    const page = await openMyContacts(pat);
    await startContact(page, 'Oma', '030 23125 001');
    await expect(row(page, 'Country')).toContainText('United Kingdom +44');

    await row(page, 'Country').click();
    await field(page, 'Search by country or calling code').fill('cote d');
    await expect(row(page, 'Côte d’Ivoire')).toBeVisible();
    await field(page, 'Search by country or calling code').fill('+49');
    await row(page, 'Germany').click();

    await expect(sheet(page)).toContainText('+49 30 23125001');
    await finish(page);
    await expect(group(page, 'Oma')).toContainText('+49 30 23125001');
});

test('an edit, a new order and a deletion all reach the other members', async ({ elm: { pat, sam } }) => {
    await pat.shareContact('Gran', '07700 900111');
    await pat.shareContact('Joe', '07700 900222', 'Uncle');
    const [mine, theirs] = await Promise.all([openMyContacts(pat), sam.open('/emergency-contacts')]);

    await button(mine, 'Edit Gran').click();
    await field(mine, 'Phone number').fill('020 7946 0018');
    await finish(mine);
    await expect(group(theirs, 'Mo')).toContainText(/020 7946 0018.*07700 900222/);

    await button(mine, 'Try Joe earlier').click();
    await expect(group(mine, 'Joe')).toContainText('No. 1 to call');
    await expect(group(theirs, 'Mo')).toContainText(/07700 900222.*020 7946 0018/);

    await button(mine, 'Delete Joe').click();
    await finish(mine, 'Delete');
    await expect(group(mine, 'Gran')).toContainText('No. 1 to call');
    await expect(callButtons(theirs)).toHaveCount(1);
    await expect.poll(() => storedText(theirs)).not.toContain('900222');
});

test('each bus has its own switch, and a share that is called off shares nothing', async ({ elm: { pat, bus } }) => {
    await pat.shareContact('Gran', '07700 900111');
    await pat.createBus('Park Lane');
    const page = await openMyContacts(pat);
    await expect(toggle(page, 'Share Gran with Elm Street')).toBeChecked();

    await toggle(page, 'Share Gran with Park Lane').click();
    await expect(sheet(page)).toContainText('You are the only member now');
    await finish(page, 'Cancel');
    await expect(toggle(page, 'Share Gran with Park Lane')).not.toBeChecked();
    expect((await pat.call('GET', '/contacts')).contacts).toMatchObject([{ sharedBusIds: [bus.id] }]);
});

test('a switch flips only once the server has confirmed, and is off limits offline', async ({ elm: { pat } }) => {
    await pat.shareContact('Gran', '07700 900111');
    const page = await openMyContacts(pat);
    const share = toggle(page, 'Share Gran with Elm Street');
    await expect(share).toBeChecked();

    await goOffline(page);
    await expect(share).toBeDisabled();
    await expect(banner(page, 'can be changed only with a connection')).toBeVisible();
    await goOnline(page);

    await page.route(/\/shares\//, answerWithError);
    await share.click();
    await expect(banner(page, 'The server had a problem')).toBeVisible();
    await expect(share).toBeChecked();
    await page.unroute(/\/shares\//);

    const release = await holdRequests(page, /\/shares\//);
    await button(page, 'Retry').click();
    await expect(share).toHaveAttribute('aria-busy', 'true');
    await expect(share).toBeChecked();
    release();
    await expect(share).not.toBeChecked();
});

test('a withdrawn contact stays on an offline phone only until it connects', async ({ elm: { pat, sam } }) => {
    await pat.shareContact('Gran', '07700 900111');
    const [mine, theirs] = await Promise.all([openMyContacts(pat), sam.open('/emergency-contacts')]);
    await expect(callButtons(theirs)).toHaveCount(1);
    await goOffline(theirs);

    await toggle(mine, 'Share Gran with Elm Street').click();
    await expect(banner(mine, 'A phone that is offline keeps its copy until it next connects.')).toBeVisible();
    await goOnline(theirs);

    await expect(group(theirs, 'Mo')).toContainText('No contact shared yet by Pat.');
    await expect.poll(() => storedText(theirs)).not.toContain('900111');
});
