import { faded, FOAM, INK, lit, mix, shaded, SHADOW } from '../drawing/colour';
import type { Drawing } from '../drawing/figure';
import { ellipse, polyline } from '../drawing/shapes';
import { line, moved } from '../maths/lines';
import type { Random } from '../maths/random';

export const GREY_ROCK = '#B9B5AA';

/** A boulder when it is low, and a standing stone or a sea stack when it is tall. */
export function rock(random: Random, reach: number, height: number, colour = GREY_ROCK): Drawing {
  const corners = line([-1, 0, -0.85, -0.6, -0.35, -1, 0.45, -0.92, 0.85, -0.5, 1, 0])
    .map((corner) => moved(corner, random.spread(0.14), corner.y * random.spread(0.14)))
    .map(({ x, y }) => ({ x: x * reach, y: y * height }));
  const outline = `${polyline(corners)}L${reach * 0.2} ${reach * 0.25}Z`;
  const edge = `M${reach * 0.1} ${reach}L${reach * 0.3} ${-height * 0.5}L0 ${-height * 0.75}L${reach * 0.4} ${-height * 1.2}`;
  return (pen) => {
    pen.fill(ellipse(reach * 0.7, 1, reach * 1.3, reach * 0.4), SHADOW);
    pen.rounded(outline, colour, edge);
  };
}

export const cairn: Drawing = (pen) => {
  pen.fill(ellipse(8, 1, 19, 5), SHADOW);
  [15, 12, 9, 5.5].forEach((reach, layer) => {
    const colour = layer % 2 ? lit(GREY_ROCK) : GREY_ROCK;
    pen.solid(ellipse(layer % 2, -4 - layer * 8, reach, 6 - layer * 0.5), colour, INK, 1.3);
  });
};

export function crystals(random: Random, colour: string): Drawing {
  const shards = [-0.6, 0.55, 0].map((lean) => ({
    lean: lean + random.spread(0.15),
    height: random.between(30, 40) * (1 - Math.abs(lean) * 0.65),
  }));
  return (pen) => {
    pen.fill(ellipse(5, 0, 17, 5), SHADOW);
    for (const { lean, height } of shards) {
      pen.transformed([1, 0, -lean, 1, lean * 9, 0], () => {
        pen.solid(
          `M-4 1L-6 ${9 - height}L0 ${-height}L6 ${9 - height}L4 1Z`,
          colour,
          shaded(colour, 0.65),
          1.2,
        );
        pen.fill(`M-3.5 0L-5 ${9 - height}L0 ${1 - height}V0Z`, mix(colour, '#FFFFFF', 0.55));
      });
    }
  };
}

/** Stands a drawing in water, with rings spreading from its foot. */
export function awash(drawing: Drawing, reach: number): Drawing {
  return (pen) => {
    pen.fill(ellipse(0, 1, reach * 1.35, reach * 0.55), faded(FOAM, 0.6));
    pen.stroke(ellipse(0, 2, reach * 2, reach * 0.85), faded(FOAM, 0.5), 2, [reach * 1.6, 9]);
    drawing(pen);
  };
}
