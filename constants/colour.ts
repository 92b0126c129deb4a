import { colord, extend } from 'colord';
import a11y from 'colord/plugins/a11y';
import memoize from 'lodash/memoize';

extend([a11y]);

export const WHITE = '#FFFFFF';
const BLACK = '#000000';

const WASH = 0.13;
export const CONTRAST = { text: 4.5, graphic: 3 } as const;

// Lists ask for the same few colours on every row.
const joined = (...parts: unknown[]) => parts.join();

export const withAlpha = memoize(
  (colour: string, alpha: number) => colord(colour).alpha(alpha).toRgbString(),
  joined,
);

/** The opaque colour that a faint coat of `colour` leaves on `ground`. */
export const wash = memoize((colour: string, ground: string, strength: number = WASH) => {
  const top = colord(colour).toRgb();
  const under = colord(ground).toRgb();
  const blend = (key: 'r' | 'g' | 'b') => top[key] * strength + under[key] * (1 - strength);
  return colord({ r: blend('r'), g: blend('g'), b: blend('b') }).toHex();
}, joined);

/** `colour`, darkened or lightened just enough to be read on `ground`. */
export const readableOn = memoize(
  (colour: string, ground: string, ratio: number = CONTRAST.text) => {
    const step = colord(BLACK).contrast(ground) > colord(WHITE).contrast(ground) ? -0.02 : 0.02;
    const opaque = colord(colour).alpha(1);
    let shade = opaque.toHex();
    for (let shift = step; colord(shade).contrast(ground) < ratio; shift += step) {
      shade = opaque.lighten(shift).toHex();
    }
    return shade;
  },
  joined,
);
