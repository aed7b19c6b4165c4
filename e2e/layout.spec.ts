import { expect, test } from './support/fixtures';
import { otherCard, ownCard } from './support/screens';
import { catalogOf, fillBus, takeTour, TOURS } from './support/tour';

const SMALL_PHONE = { width: 320, height: 568 };

function enlargeText(page) {
    return page.evaluate(async () => {
        document.documentElement.style.fontSize = '200%';
        await document.fonts.ready;
        for (let frame = 0; frame < 3; frame++) await new Promise(requestAnimationFrame);
    });
}

/** Text that runs off the side of the window, or out of any box that holds it. */
function spillingText(page) {
    return page.evaluate(() => {
        // Word by word, because a space may hang past the end of its line.
        const spills = (text) =>
            [...text.data.matchAll(/[^\s\p{Cf}]+/gu)].some(({ 0: word, index }) => {
                const range = document.createRange();
                range.setStart(text, index);
                range.setEnd(text, index + word.length);
                const drawn = range.getBoundingClientRect();
                if (drawn.left < -1 || drawn.right > innerWidth + 1) return true;
                for (let box = text.parentElement.parentElement; box; box = box.parentElement) {
                    if (getComputedStyle(box).overflowY === 'auto') return false;
                    const { left, right, top, bottom, height } = box.getBoundingClientRect();
                    // A glyph's box may be taller than its line.
                    const slack = parseFloat(getComputedStyle(text.parentElement).fontSize) / 2;
                    const out =
                        drawn.left < left - 1 ||
                        drawn.right > right + 1 ||
                        drawn.top < top - slack ||
                        drawn.bottom > bottom + slack;
                    if (height > 0 && out) return true;
                }
                return false;
            });
        const texts = [...document.querySelectorAll('[dir=auto]')]
            .filter((node) => node.checkVisibility() && getComputedStyle(node).textOverflow !== 'ellipsis')
            .flatMap((node) => [...node.childNodes].filter((child) => child.nodeType === Node.TEXT_NODE));
        const sideways = document.documentElement.scrollWidth > innerWidth ? ['the page scrolls sideways'] : [];
        return [...sideways, ...texts.filter(spills).map((text) => text.textContent)];
    });
}

const CASES = [
    ...['de', 'ar', 'ja'].flatMap((locale) => [100, 200].map((text) => ({ locale, text, viewport: SMALL_PHONE }))),
    { locale: 'en', text: 100, viewport: { width: 1920, height: 1080 } },
];

// With SCREENSHOTS set to a folder, each screen is also saved there to be looked at.
for (const { locale, text, viewport } of CASES) {
    for (const [part, tour] of Object.entries(TOURS)) {
        const label = `${locale} ${viewport.width} px ${text}%`;
        test(`nothing spills in ${part}, ${label}`, async ({ elm, device, server }) => {
            await takeTour(tour, { elm, device, server }, locale, { viewport }, async (page, name) => {
                if (text === 200) await enlargeText(page);
                if (process.env.SCREENSHOTS)
                    await page.screenshot({ path: `${process.env.SCREENSHOTS}/${label}/${part} - ${name}.png` });
                expect.soft(await spillingText(page), name).toEqual([]);
            });
        });
    }
}

for (const locale of ['en', 'de', 'ar', 'ja', 'fi', 'ru']) {
    test(`at 200% on a small phone the notice is whole and Call is in reach, ${locale}`, async ({ elm }) => {
        const t = catalogOf(locale);
        await fillBus(elm);
        await elm.pat.call('PATCH', '/account', { locale });
        const page = await elm.pat.open('/emergency-contacts', { locale, viewport: SMALL_PHONE });
        const call = page
            .getByRole('button')
            .filter({ has: page.getByText(t('contacts.call'), { exact: true }) })
            .last();
        await expect(call).toBeAttached();
        await page.context().setOffline(true);
        await expect(page.getByRole('status')).toBeVisible();
        await enlargeText(page);
        await call.scrollIntoViewIfNeeded();
        await expect(call).toBeInViewport({ ratio: 0.99 });
        await expect(page.getByRole('note')).toBeInViewport({ ratio: 0.99 });
        expect(await spillingText(page)).toEqual([]);
    });
}

test('cards run in one, two or three columns, and the tabs become a rail', async ({ elm: { pat, sam } }) => {
    for (const name of ['Ada', 'Ben']) await sam.addChild(name);
    const page = await pat.open('/board');
    await expect(ownCard(page, 'Mo')).toBeVisible();
    const boxes = () => Promise.all(['Ada', 'Ben', 'Ida'].map((name) => otherCard(page, name).boundingBox()));
    for (const [width, columns] of [
        [599, 1],
        [600, 2],
        [999, 2],
        [1000, 3],
    ]) {
        await page.setViewportSize({ width, height: 800 });
        await expect.poll(async () => new Set((await boxes()).map(({ x }) => Math.round(x))).size).toBe(columns);
    }
    const rail = await page.getByRole('navigation').boundingBox();
    expect([rail.x, rail.height]).toEqual([0, 800]);
});

test('Arabic mirrors the layout and the calendar, and keeps numbers left to right', async ({ elm }) => {
    const t = catalogOf('ar');
    await fillBus(elm);
    await elm.pat.call('PATCH', '/account', { locale: 'ar' });
    const page = await elm.pat.open('/calendar', { locale: 'ar-EG' });
    const x = async (locator) => (await locator.boundingBox()).x;
    const back = page.getByRole('button', { name: t('common.back'), exact: true });
    expect(await x(back)).toBeGreaterThan(300);
    await expect(back.locator('div')).toHaveCSS('transform', 'matrix(-1, 0, 0, 1, 0, 0)');
    // An Egyptian week begins on Saturday, at the right.
    expect(await x(page.locator('#day-2027-01-09'))).toBeGreaterThan(await x(page.locator('#day-2027-01-10')));
    expect(await x(page.locator('#day-2027-01-15'))).toBeLessThan(20);

    await page.getByRole('tab', { name: t('tabs.contacts') }).click();
    const lefts = await page
        .getByText('+44 7700 900123')
        .first()
        .evaluate(({ firstChild }) =>
            ['+', '7700', '900123'].map((part) => {
                const range = document.createRange();
                range.setStart(firstChild, firstChild.data.indexOf(part));
                range.setEnd(firstChild, firstChild.data.indexOf(part) + 1);
                return range.getBoundingClientRect().left;
            }),
        );
    expect(lefts).toEqual([...lefts].sort((one, other) => one - other));
});
