import { fontOfWeight } from '@/src/theme/fonts';

/** Bars that never scroll grow only this much with the user's text size, to leave room for the content. */
export const BAR_TEXT_SCALE = 1.25;

export const typography = {
    display: { ...fontOfWeight(800), fontSize: 30, lineHeight: 36 },
    title: { ...fontOfWeight(800), fontSize: 22, lineHeight: 28 },
    heading: { ...fontOfWeight(800), fontSize: 18, lineHeight: 24 },
    label: { ...fontOfWeight(700), fontSize: 16, lineHeight: 22 },
    body: { ...fontOfWeight(500), fontSize: 16, lineHeight: 22 },
    smallLabel: { ...fontOfWeight(700), fontSize: 14, lineHeight: 19 },
    small: { ...fontOfWeight(500), fontSize: 14, lineHeight: 19 },
    tiny: { ...fontOfWeight(700), fontSize: 12, lineHeight: 16 },
    footnote: { ...fontOfWeight(500), fontSize: 12, lineHeight: 16 },
    capitals: { ...fontOfWeight(800), fontSize: 12, lineHeight: 16, textTransform: 'uppercase' },
} as const;

export type TextVariant = keyof typeof typography;
