import axe from 'axe-core';

import { expect, test } from './support/fixtures';
import { button, openFromMenu, openTab, ownCard, radio, sheet, toggle } from './support/screens';
import { takeTour, TOURS } from './support/tour';

async function axeFindings(page) {
    await page.evaluate(axe.source);
    const { violations } = await page.evaluate(() =>
        window.axe.run({ rules: { 'color-contrast-enhanced': { enabled: true } } }),
    );
    return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`));
}

function smallTargets(page) {
    return page.evaluate(() =>
        [
            ...document.querySelectorAll(
                'button, input, textarea, [role=radio], [role=checkbox], [role=switch], [role=tab]',
            ),
        ]
            .filter((control) => control.checkVisibility())
            .filter((control) => Math.min(control.offsetWidth, control.offsetHeight) < 44)
            .map((control) => control.ariaLabel ?? control.textContent),
    );
}

const LOOKS = {
    light: { colorScheme: 'light', viewport: { width: 320, height: 640 } },
    dark: { colorScheme: 'dark', viewport: { width: 1280, height: 800 } },
};

for (const [scheme, options] of Object.entries(LOOKS)) {
    for (const [part, tour] of Object.entries(TOURS)) {
        test(`axe finds nothing in ${part}, ${scheme}, and every target fits a thumb`, async ({
            elm,
            device,
            server,
        }) => {
            await takeTour(tour, { elm, device, server }, 'en', options, async (page, name) => {
                expect.soft(await axeFindings(page), name).toEqual([]);
                expect.soft(await smallTargets(page), name).toEqual([]);
            });
        });
    }
}

test('high contrast follows the system until the switch is used', async ({ elm: { pat } }) => {
    const page = await pat.open('/board', { contrast: 'more' });
    await expect(button(page, 'Menu')).toHaveCSS('border-top-width', '2px');
    expect(await axeFindings(page)).toEqual([]);
    await openFromMenu(page, 'Settings');
    await toggle(page, 'High contrast').click();
    await page.reload();
    await expect(button(page, 'Back')).toHaveCSS('border-top-width', '1px');
});

test('a card reads as one sentence', async ({ elm: { pat, sam, ida } }) => {
    await sam.setStatus(ida, 'riding', { scope: { type: 'routine', weekdays: [2], startDate: '2027-01-04' } });
    const page = await pat.open('/board');
    await expect(page.getByRole('group', { name: 'Ida, to school, Riding, from routine.' })).toBeVisible();
});

test('the keyboard alone reports a child sick, with the focus always in view', async ({ elm: { pat } }) => {
    const page = await pat.open('/board');
    const tabTo = async (target) => {
        await expect(target).toBeVisible();
        for (
            let presses = 0;
            presses < 30 && !(await target.evaluate((node) => node === document.activeElement));
            presses++
        ) {
            await page.keyboard.press('Tab');
        }
        await expect(target).toBeFocused();
        await expect(target).toHaveCSS('outline-width', '3px');
    };
    await tabTo(ownCard(page, 'Mo'));
    await page.keyboard.press('Enter');
    await tabTo(radio(sheet(page), 'Sick'));
    await page.keyboard.press('Space');
    await tabTo(button(sheet(page), 'Save'));
    await page.keyboard.press('Enter');
    await expect(page.getByRole('alert').filter({ hasText: 'Saved.' })).toBeVisible();
    await expect(ownCard(page, 'Mo')).toBeFocused();
    await expect(ownCard(page, 'Mo')).toHaveAccessibleName(/to school, Sick/);
});

test('nothing moves for someone who asked for reduced motion', async ({ elm: { pat } }) => {
    const page = await pat.open('/board', { reducedMotion: 'reduce' });
    await page.route('**/messages', () => undefined);
    await openTab(page, 'Messages');
    await expect(page.getByRole('progressbar')).toBeVisible();
    expect(await page.evaluate(() => document.getAnimations().length)).toBe(0);
});
