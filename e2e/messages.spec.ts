import { goOffline, goOnline, loseNextReply } from './support/browser';
import { expect, test } from './support/fixtures';
import { banner, button, field, finish, openTab, row, words } from './support/screens';

const composer = (page) => field(page, 'Write a message');
const messagesTab = (page) => page.getByRole('tab', { name: 'Messages' });

async function post(page, text: string) {
    await composer(page).fill(text);
    await button(page, 'Send').click();
}

test('a post raises the unread badge, appears live, and only its author deletes it', async ({ elm: { pat, sam } }) => {
    const [mine, theirs] = await Promise.all([pat.open('/messages'), sam.open()]);
    await post(mine, 'Meet at the corner');
    await expect(composer(mine)).toHaveValue('');
    await expect(messagesTab(theirs)).toHaveAccessibleName('Messages, 1 unread');
    await button(theirs, 'Back').click();
    await expect(row(theirs, 'Elm Street')).toHaveAccessibleName(/1 unread/);

    await row(theirs, 'Elm Street').click();
    await openTab(theirs, 'Messages');
    await expect(words(theirs, 'Meet at the corner')).toBeVisible();
    await expect(messagesTab(theirs)).toHaveAccessibleName('Messages');
    await expect(button(theirs, 'Delete message')).toBeHidden();

    await button(mine, 'Delete message').click();
    await finish(mine, 'Delete');
    await expect(words(theirs, 'This message was deleted.')).toBeVisible();
    await expect(words(theirs, 'Meet at the corner')).toBeHidden();
});

test('posting is off while offline or too long, and the draft is kept', async ({ elm: { pat } }) => {
    const page = await pat.open('/messages');
    await composer(page).fill('x'.repeat(1001));
    await expect(banner(page, 'The most characters allowed')).toBeVisible();
    await expect(button(page, 'Send')).toBeDisabled();

    await composer(page).fill('Running late');
    await goOffline(page);
    await expect(words(page, 'You can’t post while offline.')).toBeVisible();
    await expect(button(page, 'Send')).toBeDisabled();

    await goOnline(page);
    await page.reload();
    await expect(composer(page)).toHaveValue('Running late');
    await expect(button(page, 'Send')).toBeEnabled();
});

test('a post whose reply is lost offers Retry, and is posted once', async ({ elm: { pat } }) => {
    const page = await pat.open('/messages');
    await loseNextReply(page, /\/messages$/);
    await post(page, 'Running late');
    await button(page, 'Retry').click();

    await expect(composer(page)).toHaveValue('');
    await expect(words(page, 'Running late')).toHaveCount(1);
    expect(await pat.messages('text')).toHaveLength(1);
});

test('a long thread opens at its end, follows new posts and pages back', async ({ elm: { pat, sam } }) => {
    for (let number = 1; number <= 55; number += 1) await sam.post(`Post ${number}.`);
    const page = await pat.open('/messages');
    await expect(words(page, 'Post 55.')).toBeInViewport();
    await sam.post('Post 56.');
    await expect(words(page, 'Post 56.')).toBeInViewport();
    await expect(words(page, 'Post 1.')).toBeHidden();

    await button(page, 'Show earlier messages').click();
    await expect(words(page, /^Post \d+\.$/)).toHaveText(
        Array.from({ length: 56 }, (_, index) => `Post ${index + 1}.`),
    );
    await expect(button(page, 'Show earlier messages')).toBeHidden();
});
