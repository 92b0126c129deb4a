import type { AccentName } from '@/lib/appearance';

import { CONTRAST, readableOn, wash, WHITE, withAlpha } from './colour';

export type Scheme = 'light' | 'dark';

interface Accent {
  fill: readonly [string, string];
  text: string;
}

export const accents: Record<AccentName, Record<Scheme, Accent>> = {
  ember: {
    light: { fill: ['#CF4A0F', '#B3300F'], text: '#B23A0A' },
    dark: { fill: ['#FDB05C', '#F97F2E'], text: '#FDA45C' },
  },
  moss: {
    light: { fill: ['#3F8328', '#25682B'], text: '#2B6D24' },
    dark: { fill: ['#B5E07A', '#6CC463'], text: '#9BD673' },
  },
  frost: {
    light: { fill: ['#137BB0', '#1A5A9E'], text: '#15629E' },
    dark: { fill: ['#9BDDF7', '#58AEF0'], text: '#80C9F5' },
  },
  rune: {
    light: { fill: ['#8B4FD8', '#6633B3'], text: '#7139BE' },
    dark: { fill: ['#DAB8FD', '#B088F7'], text: '#C9A6FB' },
  },
};

/** The map is daylight art in both themes, so a missing tile is always this. */
export const PARCHMENT = '#F3E6D0';

const grounds = {
  light: {
    backdrop: ['#FFF9F0', '#FDEBD8'],
    card: WHITE,
    raised: '#FBF0E2',
    border: '#F1E2CF',
    text: '#2E2118',
    muted: '#6E5B4C',
    onAccent: WHITE,
    done: '#1B7340',
    danger: '#B3261E',
    warning: '#855600',
    star: '#BF8200',
    parchment: PARCHMENT,
    parchmentEdge: '#E2CDA8',
    ink: '#3A2814',
    fadedInk: '#6B5334',
    shade: '#5A3212',
  },
  dark: {
    backdrop: ['#0D0D0F', '#17110C'],
    card: '#1C1C1E',
    raised: '#2C2C2E',
    border: '#38383A',
    text: '#F4F1EC',
    muted: '#B0AAA2',
    onAccent: '#23130A',
    done: '#5FD08C',
    danger: '#FF8F85',
    warning: '#F2C14E',
    star: '#F2B824',
    parchment: '#2A2118',
    parchmentEdge: '#493A28',
    ink: '#EFE0C6',
    fadedInk: '#C0AB8A',
    shade: '#000000',
  },
} as const;

export function buildTheme(scheme: Scheme, accentName: AccentName) {
  const { shade, ...ground } = grounds[scheme];
  const accent = accents[accentName][scheme];
  const depth = scheme === 'light' ? 1 : 3;
  // A coat of the light theme's deep accent would look grey, so both themes use the bright one.
  const glow = accents[accentName].dark.fill[1];
  const accentWash = wash(glow, ground.card);
  return {
    scheme,
    accentName,
    /** The faint ground on a card for text or an icon of this colour. */
    washOf: (colour: string) => (colour === accent.text ? accentWash : wash(colour, ground.card)),
    /** A colour from the content, for an icon or a bar. On a dark ground it needs more lift. */
    graphicOf: (colour: string, on: string = ground.card) =>
      readableOn(colour, on, scheme === 'light' ? CONTRAST.graphic : CONTRAST.text),
    colours: {
      ...ground,
      accent: accent.text,
      accentFill: accent.fill,
      accentWash,
      /** The disc in every screen's corner. Opaque, as a cool accent over cream turns grey. */
      sun: wash(glow, scheme === 'light' ? WHITE : ground.backdrop[0], 0.15),
      /** Pills that float over the map or a list. */
      glass: withAlpha(ground.card, 0.97),
      scrim: withAlpha(grounds.dark.shade, scheme === 'light' ? 0.35 : 0.55),
    },
    /** Values for `boxShadow`. */
    shadows: {
      low: `0 2px 6px ${withAlpha(shade, 0.06 * depth)}`,
      mid: `0 3px 10px ${withAlpha(shade, 0.13 * depth)}`,
      high: `0 6px 24px ${withAlpha(shade, 0.2 * depth)}`,
    },
  };
}

export type Theme = ReturnType<typeof buildTheme>;

/** The colours that text and icons may take by name. */
export type Tone =
  | 'text'
  | 'muted'
  | 'accent'
  | 'onAccent'
  | 'done'
  | 'danger'
  | 'warning'
  | 'star'
  | 'ink'
  | 'fadedInk';
