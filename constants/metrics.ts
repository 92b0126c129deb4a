export const space = {
  hair: 2,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  wide: 32,
  wider: 48,
  widest: 64,
} as const;

export const corner = { sm: 8, md: 12, lg: 16, card: 22, sheet: 24, pill: 999 } as const;

export const stroke = { thin: 1, thick: 2, bar: 4 } as const;

export const iconSize = { xs: 14, sm: 18, md: 22, lg: 26 } as const;

export const wellSize = { sm: 36, md: 44, lg: 56, xl: 72, hero: 104 } as const;

/** The least that a thumb can hit. */
export const TOUCH_TARGET = 44;
/** Search fields and the round buttons beside them. */
export const CONTROL_HEIGHT = 48;
export const BUTTON_HEIGHT = 56;
export const TAB_BAR = { height: 62, disc: 52, rise: 18 } as const;
/** In a wide window, everything but the map keeps to a column this wide. */
export const COLUMN_WIDTH = 640;
/** The widest that the tab bar, a toast or the map's search gets. */
export const FLOATING_WIDTH = 480;
/** Below this window width, rows of controls tighten up. */
export const NARROW_WIDTH = 360;

export const duration = { quick: 140, normal: 220, slow: 400 } as const;

export const fade = { pressed: 0.7, disabled: 0.45 } as const;
