import { colord } from 'colord';
import fc from 'fast-check';

import { ACCENT_NAMES } from '@/lib/appearance';
import { HUES } from '@/lib/palette';

import { readableOn, wash, WHITE } from './colour';
import { buildTheme } from './theme';

const unreadable = (inks: readonly string[], grounds: readonly string[], ratio = 4.5) =>
  inks.flatMap((ink) =>
    grounds
      .filter((ground) => colord(ink).contrast(ground) < ratio)
      .map((ground) => `${ink} on ${ground}`),
  );

describe.each(['light', 'dark'] as const)('the %s theme', (scheme) => {
  it.each(ACCENT_NAMES)('keeps all text at 4.5:1 with the %s accent', (accentName) => {
    const { colours, washOf } = buildTheme(scheme, accentName);
    const { text, muted, accent, done, danger, warning, card, raised, backdrop } = colours;
    const signals = [accent, done, danger, warning];
    expect([
      ...unreadable([text, muted, ...signals], [card, raised, ...backdrop]),
      ...signals.flatMap((signal) => unreadable([text, muted, signal], [washOf(signal)])),
      ...unreadable([text, muted, accent], [colours.sun]),
      ...unreadable([colours.onAccent], colours.accentFill),
      ...unreadable([colours.ink, colours.fadedInk, accent], [colours.parchment]),
    ]).toEqual([]);
  });

  it('makes any colour from the content readable on its own wash', () => {
    const { card } = buildTheme(scheme, 'ember').colours;
    const channel = fc.nat(255);
    fc.assert(
      fc.property(fc.record({ r: channel, g: channel, b: channel }), (rgb) => {
        const colour = colord({ ...rgb }).toHex();
        const ground = wash(colour, card);
        expect(unreadable([readableOn(colour, ground)], [ground])).toEqual([]);
      }),
      { seed: 3 },
    );
  });
});

it('shows a white glyph on every hue of the palette', () => {
  expect(unreadable([WHITE], HUES, 3)).toEqual([]);
});
