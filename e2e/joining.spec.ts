import { CLIPBOARD, clipboardText } from './support/browser';
import { at } from './support/dates';
import { expect, test } from './support/fixtures';
import {
    banner,
    button,
    expectPlan,
    field,
    openFromMenu,
    otherCard,
    row,
    signIn,
    title,
    words,
} from './support/screens';

async function join(page, code: string) {
    await field(page, 'Invite code').fill(code);
    await button(page, 'Join bus').click();
}

async function copyNewInvite(page, what: 'Copy code' | 'Copy link') {
    await openFromMenu(page, 'Bus settings');
    await button(page, 'Make an invite code').click();
    await button(page, what).click();
    await expect(button(page, 'Copied')).toBeVisible();
    return clipboardText(page);
}

test('check 1: a fresh account creates a bus and sees Mo, Unsure for both walks', async ({ device, server }) => {
    const page = await device();
    await signIn(page, server, 'new@example.org');
    await field(page, 'Your name').fill('Pat');
    await button(page, 'Save').click();
    await expect(button(page, 'Join with code')).toBeVisible();

    await button(page, 'Create a bus').click();
    await expect(row(page, 'Time zone')).toContainText('Europe/London');
    await field(page, 'Bus name').fill('Elm Street AM');
    await field(page, 'School name').fill('Oak Primary');
    await button(page, 'Create bus').click();
    await expect(title(page)).toHaveText('My children');
    await field(page, 'First name or nickname').fill('Mo');
    await button(page, 'Add child').click();
    await expect(button(page, 'Share a number to call in an emergency')).toBeVisible();
    await button(page, 'Go to the Board').click();

    await expect(page.getByRole('heading', { level: 2 })).toHaveText(['Your children']);
    await expectPlan(page, 'Mo', 'Unsure', 'Unsure');
    await button(page, 'Back').click();
    await expect(row(page, 'Elm Street AM')).toContainText('Oak Primary');
});

test('check 2: a code lets a second user in on its last day', async ({ elm: { pat }, person, travelTo }) => {
    const code = await copyNewInvite(await pat.open('/', CLIPBOARD), 'Copy code');
    expect(code).toMatch(/^[2-9A-HJ-NP-Z]{4}-[2-9A-HJ-NP-Z]{4}$/);
    await travelTo(at('07:00', '2027-01-19'));

    const kim = await person('Kim');
    const page = await kim.open();
    await button(page, 'Join with code').click();
    await join(page, code.toLowerCase());
    await expect(otherCard(page, 'Mo')).toBeVisible();
    await expect(row(page, 'Add your child')).toBeVisible();
    expect((await kim.call('GET', '/buses')).buses).toMatchObject([{ name: 'Elm Street', role: 'member' }]);
});

test('check 3: expired, revoked, unknown and blocked each say so, and nobody joins', async ({
    elm: { pat, bus },
    person,
    travelTo,
}) => {
    const expired = await pat.invite();
    await travelTo(at('07:30', '2027-01-19'));
    const [revoked, live] = [await pat.invite(), await pat.invite()];
    await pat.call('DELETE', `/buses/${bus.id}/invites/${revoked.id}`);
    const kim = await person('Kim');
    const page = await kim.open('/join-bus');

    for (const [code, error] of [
        [expired.code, 'This invite code has expired.'],
        [revoked.code, 'This invite code was revoked.'],
        ['AAAA0000', 'never 0, O, 1 or I'],
        ['AAAA2222', 'This invite code is unknown.'],
    ]) {
        await join(page, code);
        await expect(banner(page, error)).toBeVisible();
    }
    for (const code of ['AAAA3333', 'AAAA4444']) await kim.request('POST', '/buses/join', { code });
    await join(page, live.code);
    await expect(banner(page, 'Joining is blocked for 15 minutes.')).toBeVisible();
    expect(await kim.call('GET', '/buses')).toEqual({ buses: [] });
});

test('an invite link survives a reload, sign-in and Profile setup', async ({ elm: { pat }, device, server }) => {
    const link = await copyNewInvite(await pat.open('/', CLIPBOARD), 'Copy link');
    const page = await device(link);
    await expect(words(page, 'Your invite code is kept for you.')).toBeVisible();
    await page.reload();
    await signIn(page, server, 'new@example.org');
    await field(page, 'Your name').fill('Kim');
    await button(page, 'Save').click();

    await expect(field(page, 'Invite code')).toHaveValue(new URL(link).hash.slice(1));
    await button(page, 'Join bus').click();
    await expect(otherCard(page, 'Mo')).toBeVisible();
    await page.goto('/');
    await expect(title(page)).toHaveText('Board');
});

test('an invite link takes a member of another bus to the new Board', async ({ elm: { pat }, person }) => {
    const kim = await person('Kim');
    await kim.createBus('Park Lane');
    const { code, joinUrl } = await pat.invite();
    const page = await kim.open(`${joinUrl}#${code}`);

    await button(page, 'Join bus').click();
    await expect(otherCard(page, 'Mo')).toBeVisible();
    await button(page, 'Back').click();
    await expect(button(page, /^(Elm Street|Park Lane)/)).toHaveCount(2);
});
