export const FONT_FAMILIES = ['system', 'serif', 'open-sans', 'roboto'] as const;
export const MIN_FONT_SIZE = 12;
export const MAX_FONT_SIZE = 28;

export type FontFamily = (typeof FONT_FAMILIES)[number];
