import type { Pen } from '../drawing/pen';
import { ribbon } from '../drawing/shapes';
import { ash, room } from '../geography/cover';
import { crack, type Line } from '../maths/lines';
import { randomFor } from '../maths/random';
import { scatter } from '../maths/scatter';

/** From the glow on the ground to the white-hot core, as shares of a flow's width. */
const HEAT = [
  [3.4, '#FF5A1A1F'],
  [2.1, '#FF5A1A33'],
  [1.3, '#4A1714'],
  [1, '#E8481A'],
  [0.6, '#FF9A28'],
  [0.22, '#FFE98C'],
] as const;

export function paintLava(pen: Pen, flows: readonly Line[], width: number) {
  for (const [spread, colour] of HEAT) {
    const widthAt = (share: number) =>
      width * spread * Math.sin(0.5 + share * 2.6) * (1 + Math.sin(share * 19) * 0.18);
    for (const flow of flows) pen.fill(ribbon(flow, widthAt), colour);
  }
}

export function paintFissures(pen: Pen) {
  const random = randomFor('fissures');
  const fissures = scatter(random, 130, (x, y) => (ash(x, y) > 0.4 ? 0.4 : 0))
    .map((start) => crack(random, start, random.between(16, 36)))
    .filter((fissure) => fissure.every(({ x, y }) => room(x, y) > 20));
  paintLava(pen, fissures, 7);
}
