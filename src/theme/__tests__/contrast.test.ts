import { describe, expect, test } from 'vitest';

import { palettes } from '@/src/theme/palette';

// WCAG 2's relative luminance and contrast ratio.
function luminance(hex) {
    const [red, green, blue] = hex
        .match(/\w\w/g)
        .map((pair) => parseInt(pair, 16) / 255)
        .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
    return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(one, other) {
    const [darker, lighter] = [luminance(one), luminance(other)].sort((a, b) => a - b);
    return (lighter + 0.05) / (darker + 0.05);
}

test('the measure gives the known ratios', () => {
    expect(contrast('#000000', '#FFFFFF')).toBeCloseTo(21);
    expect(contrast('#767676', '#FFFFFF')).toBeCloseTo(4.54);
});

const themes = Object.entries(palettes).flatMap(([scheme, both]) =>
    Object.entries(both).map(([level, colors]) => [`${scheme}, ${level} contrast`, colors]),
);

// AppText and Icon take a tone or one of the three text colours, so these are all the pairs there can be.
describe.each(themes)('%s', (_name, colors) => {
    const grounds = ['backdropTop', 'page', 'card'];

    test.each(['heading', 'body', 'capitals'].flatMap((text) => grounds.map((ground) => [text, ground])))(
        '%s text on the %s reaches 7:1',
        (text, ground) => expect(contrast(colors[text], colors[ground])).toBeGreaterThanOrEqual(7),
    );

    test.each(Object.entries(colors.tones))('the %s tone reaches 7:1', (_tone, { ink, fill }) => {
        expect(contrast(ink, fill)).toBeGreaterThanOrEqual(7);
    });

    test.each(grounds)("a control's outline on the %s reaches 3:1", (ground) => {
        expect(contrast(colors.outline, colors[ground])).toBeGreaterThanOrEqual(3);
    });
});
