import type { TextStyle } from 'react-native';

import { WHITE, withAlpha } from './colour';
import { accents, PARCHMENT } from './theme';
import { face } from './type';

const INK = '#2E2118';
const PAPER = '#FFFAEE';

/** The map is daylight art in both themes, so what is drawn on it has one set of colours. */
export const mapColours = {
  ink: INK,
  paper: PAPER,
  rim: WHITE,
  shadow: withAlpha(INK, 0.24),
  ring: withAlpha(WHITE, 0.55),
  /** Not the player's accent: green and blue are lost among the woods and the water. */
  highlight: accents.ember.light.fill[1],
  nameplate: withAlpha(PAPER, 0.92),
  found: '#86E3A4',
  /** Not quite opaque, so that a coarser tile shows through. */
  missingTile: withAlpha(PARCHMENT, 0.8),
} as const;

export const FOUND_OPACITY = 0.4;
export const RING_WIDTH = 3;

export const mapLettering = {
  name: { fontFamily: face.bold, fontSize: 12, lineHeight: 20 },
  region: { fontFamily: face.loreBoldItalic, fontSize: 19, lineHeight: 26, letterSpacing: 0.8 },
  place: { fontFamily: face.loreBoldItalic, fontSize: 16, lineHeight: 26, letterSpacing: 0.4 },
} satisfies Record<string, TextStyle>;

/** Where a search hit is shown, and the closest that fitting pins into view goes. */
export const CLOSE_UP_ZOOM = 4;
