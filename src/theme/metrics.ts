export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;
export const radius = { control: 14, card: 20, panel: 28, round: 999 } as const;

/** The smallest side of anything that can be tapped. */
export const TARGET = 44;

export const widths = { form: 560, list: 720, board: 1120, rail: 232, twoColumns: 600, threeColumns: 1000 } as const;
