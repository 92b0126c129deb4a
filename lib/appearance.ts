export const THEME_CHOICES = ['system', 'light', 'dark'] as const;

export const ACCENT_NAMES = ['ember', 'moss', 'frost', 'rune'] as const;
export type AccentName = (typeof ACCENT_NAMES)[number];

export const PIN_STYLES = ['pin', 'dot', 'icon'] as const;
export type PinStyle = (typeof PIN_STYLES)[number];

export const MARKER_SCALE = { min: 0.6, max: 1.6, step: 0.1 } as const;
