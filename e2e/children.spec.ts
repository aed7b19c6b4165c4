import { expect, test } from './support/fixtures';
import {
    banner,
    button,
    expectPlan,
    field,
    finish,
    group,
    openFromMenu,
    otherCard,
    ownCard,
    radio,
    sheet,
} from './support/screens';

const NAME = 'First name or nickname';

async function addChild(page, name: string) {
    await field(page, NAME).fill(name);
    await button(page, 'Add child').click();
}

test('a child is added, renamed and removed, and the other members see each step', async ({ elm: { pat, sam } }) => {
    const [mine, theirs] = await Promise.all([pat.open('/my-children'), sam.open()]);
    await addChild(mine, 'x'.repeat(21));
    await expect(banner(mine, 'The most characters allowed: 20.')).toBeVisible();
    await addChild(mine, ' Zoe ');
    await expect(otherCard(theirs, 'Zoe')).toBeVisible();

    await button(mine, 'Rename Zoe').click();
    await field(sheet(mine), NAME).fill('Zozo');
    await finish(mine);
    await expect(otherCard(theirs, 'Zozo')).toBeVisible();

    await button(mine, 'Remove Zozo').click();
    await expect(sheet(mine)).toContainText('all plans and routines for this child are deleted');
    await finish(mine, 'Remove');
    await expect(otherCard(theirs, 'Zozo')).toBeHidden();
});

test('a name that was typed is not dropped on the way to the Board', async ({ elm: { pat } }) => {
    const page = await pat.open('/my-children');
    await field(page, NAME).fill('Ben');
    await button(page, 'Go to the Board').click();
    await expect(ownCard(page, 'Ben').or(field(page, NAME))).toBeVisible();
});

test('a name that the bus already has asks whether it is the same child', async ({ elm: { sam } }) => {
    const page = await sam.open('/my-children');
    await addChild(page, 'mo');
    await expect(sheet(page)).toContainText('ask Pat to link you as a co-guardian');
    await finish(page, 'Same child: don’t add');
    expect((await sam.snapshot()).children).toHaveLength(2);

    await addChild(page, 'Mo');
    await finish(page, 'Different child: add');
    await button(page, 'Go to the Board').click();
    await expect(ownCard(page, 'Mo \\(Sam\\)')).toBeVisible();
    await expect(otherCard(page, 'Mo \\(Pat\\)')).toBeVisible();
});

test('a co-guardian can edit the child until the link is undone', async ({ elm: { pat, sam } }) => {
    const [mine, theirs] = await Promise.all([pat.open('/my-children'), sam.open()]);
    await button(mine, 'Link a co-guardian').click();
    await radio(mine, 'Sam').click();
    await finish(mine);
    await expect(group(mine, 'Mo')).toContainText('Co-guardian: Sam');

    await openFromMenu(theirs, 'My children');
    await expect(group(theirs, 'Mo')).toContainText('Co-guardian: Pat');
    await expect(button(theirs, 'Unlink Pat')).toBeHidden();
    await button(theirs, 'Go to the Board').click();
    await expect(ownCard(theirs, 'Mo')).toBeVisible();

    await button(mine, 'Unlink Sam').click();
    await finish(mine, 'Unlink');
    await expect(otherCard(theirs, 'Mo')).toBeVisible();
    await expect(ownCard(theirs, 'Mo')).toBeHidden();
});

test('a child with another guardian stays, with all plans, when one removes them', async ({ elm }) => {
    const { pat, sam, mo } = elm;
    await pat.link(mo, sam);
    await pat.setStatus(mo, 'sick');
    const page = await pat.open('/my-children');
    await button(page, 'Remove Mo').click();
    await expect(sheet(page)).toContainText('Mo stays in the bus, with all plans, under Sam.');
    await finish(page, 'Remove');

    await expect(group(page, 'Mo')).toBeHidden();
    await expectPlan(await sam.open(), 'Mo', 'Sick');
});
