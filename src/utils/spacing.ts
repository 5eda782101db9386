export const space = {xs: 4, sm: 8, md: 12, lg: 18, xl: 24} as const;

export const radius = {tile: 16, header: 20, card: 26, pill: 25} as const;

/** Minimum heights, never fixed ones: text grows with the phone's setting. */
export const TOUCH_TARGET = 48;
export const CONTROL_HEIGHT = 50;
