import { at } from './support/dates';
import { expect, test } from './support/fixtures';
import {
    askForCode,
    banner,
    button,
    field,
    finish,
    openFromMenu,
    ownCard,
    row,
    signIn,
    title,
    words,
} from './support/screens';

const EMAIL = 'new@example.org';

const codeField = (page) => field(page, 'Sign-in code');

test('a bad address, a wrong code and an expired code are each explained in place', async ({
    device,
    server,
    travelTo,
}) => {
    const page = await device();
    await expect(words(page, 'It prints sign-in codes in its terminal.')).toBeVisible();
    await askForCode(page, 'new@example');
    await expect(banner(page, 'Enter an e-mail address like')).toBeVisible();

    await askForCode(page, ' New@Example.org ');
    const code = await server.takeCode(EMAIL);
    await codeField(page).fill(code === '000000' ? '000001' : '000000');
    await expect(banner(page, 'That code is wrong.')).toBeVisible();

    await travelTo(at('07:35'));
    await codeField(page).fill(code);
    await expect(banner(page, 'That code has expired.')).toBeVisible();

    await button(page, 'Send a new code').click();
    await expect(banner(page, 'A new code is on its way.')).toBeVisible();
    await codeField(page).fill(await server.takeCode(EMAIL));
    await expect(title(page)).toHaveText('Your profile');
});

test('a pasted code may have spaces, dashes and another script’s digits', async ({ device, server }) => {
    const page = await device();
    for (const write of [
        (code) => ` ${code.slice(0, 3)} ${code.slice(3)} `,
        (code) => [...code].map((digit) => '٠١٢٣٤٥٦٧٨٩'[digit]).join(''),
        (code) => [...code].map((digit) => '０１２３４５６７８９'[digit]).join('-'),
    ]) {
        await askForCode(page, EMAIL);
        await expect(codeField(page)).toBeFocused();
        await page.keyboard.insertText(write(await server.takeCode(EMAIL)));
        await expect(title(page)).toHaveText('Your profile');
        await button(page, 'Sign out').click();
    }
});

test('when the server is away, both steps offer Retry and keep what was typed', async ({ device, server }) => {
    const page = await device();
    await expect(words(page, 'It prints sign-in codes')).toBeVisible();
    await server.stop();
    await askForCode(page, EMAIL);
    await expect(banner(page, 'The server can’t be reached.')).toBeVisible();
    await server.start();
    await button(page, 'Retry').click();
    const code = await server.takeCode(EMAIL);
    await expect(codeField(page)).toBeVisible();

    await server.stop();
    await codeField(page).fill(code);
    await expect(banner(page, 'The server can’t be reached.')).toBeVisible();
    await server.start();
    await button(page, 'Retry').click();
    await expect(title(page)).toHaveText('Your profile');
});

test('signing in again leads to Bus list, and reopening returns to the last Board', async ({ elm, device, server }) => {
    await elm.pat.setStatus(elm.mo, 'riding', { legs: ['AM'] });
    await elm.pat.createBus('Ash Road');
    const page = await device('/board');
    await signIn(page, server, elm.pat.email);
    await expect(title(page)).toHaveText('Your buses');
    await expect(row(page, 'Elm Street')).toHaveAccessibleName(
        /To school today Riding: 1 Unsure: 1 Home today Riding: 0 Unsure: 2/,
    );

    await row(page, 'Elm Street').click();
    await expect(ownCard(page, 'Mo')).toBeVisible();
    await page.goto('/');
    await expect(ownCard(page, 'Mo')).toBeVisible();
});

test('a passkey is added, signs in, and stops working once it is removed', async ({ elm: { pat } }) => {
    const page = await pat.open();
    const browser = await page.context().newCDPSession(page);
    await browser.send('WebAuthn.enable');
    await browser.send('WebAuthn.addVirtualAuthenticator', {
        options: {
            protocol: 'ctap2',
            transport: 'internal',
            hasResidentKey: true,
            hasUserVerification: true,
            isUserVerified: true,
        },
    });
    await openFromMenu(page, 'Settings');
    await button(page, 'Add a passkey').click();
    await expect(words(page, /^Added /)).toBeVisible();

    await button(page, 'Sign out').click();
    await button(page, 'Sign in with a passkey').click();
    await expect(row(page, 'Elm Street')).toBeVisible();

    await button(page, 'Settings').click();
    await expect(words(page, /^Last used /)).toBeVisible();
    await button(page, 'Remove').click();
    await finish(page, 'Remove');
    await button(page, 'Sign out').click();
    await button(page, 'Sign in with a passkey').click();
    await expect(banner(page, 'The passkey didn’t work.')).toBeVisible();
});
