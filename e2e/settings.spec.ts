import { expect, test } from './support/fixtures';
import {
    banner,
    button,
    field,
    finish,
    group,
    otherCard,
    ownCard,
    row,
    sheet,
    signIn,
    title,
    toggle,
} from './support/screens';

test('a new display name reaches the other members', async ({ elm: { pat, sam } }) => {
    const [mine, theirs] = await Promise.all([pat.open('/settings'), sam.open('/emergency-contacts')]);
    await row(mine, 'Your name').click();
    await field(mine, 'Your name').fill('Patricia');
    await finish(mine);
    await expect(row(mine, 'Your name')).toContainText('Patricia');
    await expect(group(theirs, 'Mo')).toContainText('No contact shared yet by Patricia.');
});

test('switches are remembered, and one that is off silences only its own kind', async ({ elm: { pat, sam, ida } }) => {
    const page = await pat.open('/settings');
    await toggle(page, 'High contrast').click();
    await toggle(page, 'Messages').click();
    await expect(toggle(page, 'Messages')).not.toBeChecked();
    await page.reload();
    await expect(toggle(page, 'Messages')).not.toBeChecked();
    for (const name of ['High contrast', 'Schedule changes', 'One-rider warning']) {
        await expect(toggle(page, name)).toBeChecked();
    }

    await sam.post('Hello');
    await sam.setStatus(ida, 'sick');
    expect((await pat.call('GET', '/notifications')).notifications).toMatchObject([{ kind: 'change' }]);
});

test('deleting an account takes its child and number, and the address starts afresh', async ({ elm, server }) => {
    const { pat, sam } = elm;
    await sam.shareContact('Gran', '07700 900222');
    const [leaving, staying] = await Promise.all([sam.open('/settings'), pat.open()]);
    await expect(otherCard(staying, 'Ida')).toBeVisible();
    await button(leaving, 'Delete account').click();
    await finish(leaving, 'Delete account');

    await expect(otherCard(staying, 'Ida')).toBeHidden();
    await expect(ownCard(staying, 'Mo')).toBeVisible();
    expect((await pat.snapshot()).contacts).toEqual([]);
    await expect(title(leaving)).toHaveText('Sign in');
    await signIn(leaving, server, sam.email);
    await expect(title(leaving)).toHaveText('Your profile');
});

test('the last organizer of a bus with members is told to promote someone first', async ({ elm: { pat } }) => {
    const page = await pat.open('/settings');
    await button(page, 'Delete account').click();
    await button(sheet(page), 'Delete account').click();
    await expect(banner(sheet(page), 'Make someone else an organizer first.')).toBeVisible();
    expect(await pat.call('GET', '/account')).toMatchObject({ displayName: 'Pat' });
});
