import { expect, test } from './support/fixtures';
import {
    banner,
    button,
    field,
    finish,
    group,
    openFromMenu,
    openTab,
    otherCard,
    ownCard,
    row,
    sheet,
    title,
    words,
} from './support/screens';

test('live invites show their expiry and uses, and a revoked one lets nobody in', async ({ elm: { pat }, person }) => {
    const { code } = await pat.invite();
    const page = await pat.open('/bus-settings');
    const invites = group(page, /^Expires 19 Jan/);
    await expect(invites).toContainText(['Used 0 times', 'Used 1 time']);

    await button(invites.first(), 'Revoke').click();
    await finish(page, 'Revoke');
    await expect(invites).toHaveCount(1);
    const kim = await person('Kim');
    expect(await kim.request('POST', '/buses/join', { code })).toMatchObject({ body: { error: 'revoked' } });
});

test('removing a member says what goes, takes their child and number, and leaves their posts', async ({ elm }) => {
    const { pat, sam } = elm;
    await sam.shareContact('Gran', '07700 900222');
    await sam.post('Hello from us');
    const page = await pat.open();
    await openFromMenu(page, 'Bus settings');
    await button(page, 'Remove Sam').click();
    await expect(sheet(page)).toContainText('Every live invite code is revoked too');
    await finish(page, 'Remove');
    await expect(group(page, /^(Sam$|Expires)/)).toHaveCount(0);

    await button(page, 'Back').click();
    await expect(ownCard(page, 'Mo')).toBeVisible();
    await expect(otherCard(page, 'Ida')).toBeHidden();
    await openTab(page, 'Contacts');
    await expect(page.getByRole('heading', { level: 2 })).toHaveText(['Mo']);
    await openTab(page, 'Messages');
    await expect(words(page, 'Hello from us')).toBeVisible();
    await expect(words(page, /^Former member · /)).toBeVisible();
    await expect(page.getByRole('main')).not.toContainText('Sam');
});

test('the last organizer promotes someone before leaving, and the last member deletes the bus', async ({ elm }) => {
    const [first, second] = await Promise.all([elm.pat.open('/bus-settings'), elm.sam.open('/bus-settings')]);
    await expect(button(second, 'Leave bus')).toBeEnabled();
    await expect(button(second, /invite code|^Remove|^Save|Delete bus/)).toHaveCount(0);
    await expect(button(first, 'Leave bus')).toBeDisabled();
    await expect(words(first, 'Make someone else an organizer first.')).toBeVisible();

    await button(first, 'Make organizer: Sam').click();
    await finish(first, 'Make organizer');
    await button(first, 'Leave bus').click();
    await finish(first, 'Leave bus');
    await expect(words(first, 'No bus yet')).toBeVisible();

    await button(second, 'Delete bus').click();
    await expect(sheet(second)).toContainText('deleted for good');
    await finish(second, 'Delete bus');
    await expect(title(second)).toHaveText('Your buses');
    expect(await elm.sam.call('GET', '/buses')).toEqual({ buses: [] });
});

test('a new name and time zone reach every member’s Board', async ({ elm: { pat, sam } }) => {
    const [mine, theirs] = await Promise.all([pat.open('/bus-settings'), sam.open()]);
    await field(mine, 'Bus name').fill('Kauri Lane');
    await row(mine, 'Time zone').click();
    await field(mine, 'Search for a city').fill('auck');
    await row(sheet(mine), 'Pacific/Auckland').click();
    await button(mine, 'Save').click();
    await expect(banner(mine, 'Saved.')).toBeVisible();

    await expect(words(theirs, 'Kauri Lane')).toBeVisible();
    await expect(words(theirs, 'Tomorrow · Wed 13 Jan')).toBeVisible();
});
