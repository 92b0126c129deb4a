import type { TextStyle } from 'react-native';

const CORNERS = [-1, 1].flatMap((width) => [-1, 1].map((height) => ({ width, height })));

/** An outline for text, as one style for each copy to stack: on a phone a text has one shadow. */
export function haloLayers(colour: string): TextStyle[] {
  return CORNERS.map((textShadowOffset) => ({
    textShadowColor: colour,
    textShadowOffset,
    textShadowRadius: 1.5,
  }));
}
