import type { Status } from '@/src/domain/types';

export type Scheme = 'light' | 'dark';

/** A fill and the text that stands on it. */
export type Tone = { ink: string; fill: string };
export type ToneName = Status | 'main' | 'plain' | 'notice' | 'bar' | 'barActive' | 'info' | 'warning' | 'danger';

export type Palette = {
    backdropTop: string;
    page: string;
    card: string;
    /** The three text colours. Each may stand on the backdrop, the page or a card. */
    heading: string;
    body: string;
    capitals: string;
    hairline: string;
    outline: string;
    scrim: string;
    shadow: string;
    tones: Record<ToneName, Tone>;
};

const NAVY = '#061B33';
const GOLD = '#F2C94C';
const IVORY = '#FFF8E7';

function withAlerts<Tones extends Record<Status, Tone>>(
    tones: Tones,
): Tones & Record<'info' | 'warning' | 'danger', Tone> {
    return { ...tones, info: tones.not_riding, warning: tones.unsure, danger: tones.sick };
}

const light: Palette = {
    backdropTop: GOLD,
    page: '#FBF7EB',
    card: '#FFFDF7',
    heading: NAVY,
    body: '#2B3442',
    capitals: '#4A3305',
    hairline: '#EED58A',
    outline: '#8A610D',
    scrim: 'rgba(6, 19, 33, 0.6)',
    shadow: '0 2px 8px rgba(74, 51, 5, 0.08)',
    tones: withAlerts({
        riding: { ink: '#0B4F25', fill: '#DCFCE7' },
        not_riding: { ink: '#1E3A8A', fill: '#DBEAFE' },
        unsure: { ink: '#5F3B00', fill: '#FEF3C7' },
        sick: { ink: '#7F1D1D', fill: '#FEE2E2' },
        main: { ink: GOLD, fill: NAVY },
        plain: { ink: NAVY, fill: '#FFFDF7' },
        notice: { ink: IVORY, fill: NAVY },
        bar: { ink: IVORY, fill: NAVY },
        barActive: { ink: NAVY, fill: GOLD },
    }),
};

const dark: Palette = {
    backdropTop: '#17385C',
    page: '#061321',
    card: '#102943',
    heading: IVORY,
    body: '#D5DCE6',
    capitals: '#F8DF9B',
    hairline: '#4B5240',
    outline: '#D4AF37',
    scrim: 'rgba(0, 0, 0, 0.7)',
    shadow: '0 2px 8px rgba(0, 0, 0, 0.3)',
    tones: withAlerts({
        riding: { ink: '#A7F3C4', fill: '#0C3B24' },
        not_riding: { ink: '#CFE3FF', fill: '#17335C' },
        unsure: { ink: '#FDE68A', fill: '#43320A' },
        sick: { ink: '#FECACA', fill: '#561A1F' },
        main: { ink: NAVY, fill: GOLD },
        plain: { ink: IVORY, fill: '#102943' },
        notice: { ink: NAVY, fill: IVORY },
        bar: { ink: IVORY, fill: NAVY },
        barActive: { ink: NAVY, fill: GOLD },
    }),
};

function heightened(palette: Palette): Palette {
    const { page, heading } = palette;
    return { ...palette, backdropTop: page, body: heading, capitals: heading, hairline: heading, outline: heading };
}

export const palettes: Record<Scheme, { normal: Palette; high: Palette }> = {
    light: { normal: light, high: heightened(light) },
    dark: { normal: dark, high: heightened(dark) },
};
