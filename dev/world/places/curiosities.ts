import { smoke } from '../buildings/fire';
import { BANNER, INK, lit, SHADOW, SLATE, SNOW, THATCH, TIMBER } from '../drawing/colour';
import { type Drawing, scene, standAll } from '../drawing/figure';
import { billow, ellipse } from '../drawing/shapes';
import { line } from '../maths/lines';
import type { Random } from '../maths/random';
import { rock } from '../nature/rocks';

export const signpost: Drawing = (pen) => {
  pen.fill(ellipse(6, 0, 12, 4), SHADOW);
  pen.rod('M0 0V-44', TIMBER, 3);
  pen.solid('M-8-42H17l6 5l-6 5H-8Z', lit(TIMBER, 0.5), INK, 1.3);
  pen.solid('M8-29H-17l-6 5l6 5H8Z', lit(TIMBER, 0.5), INK, 1.3);
};

export function scarecrow(random: Random): Drawing {
  const [lean, coat] = [random.spread(0.2), random.pick([BANNER, SLATE])];
  return (pen) => {
    pen.fill(ellipse(6, 0, 12, 4), SHADOW);
    pen.turned(lean, () => {
      pen.rod('M0 0V-30M-19-29H19', THATCH, 1.6);
      pen.solid('M-15-32H15v7H6l2 14l-5-3l-3 4l-3-4l-5 3l2-14h-9Z', coat, INK, 1.2);
      pen.solid(ellipse(0, -37, 5), lit(THATCH), INK, 1.2);
      pen.solid('M-11-39l7-3l4-9l4 9l7 3Z', TIMBER, INK, 1.2);
    });
  };
}

export function saltPans(random: Random): Drawing {
  const heaps = scene(standAll(line([-84, 22, 76, 26]), () => rock(random, 14, 18, SNOW)));
  return (pen) => {
    for (const { x, y } of line([0, -26, -48, 0, 48, 0, 0, 26])) {
      pen.solid(`M${x - 44} ${y}l44-23l44 23l-44 23Z`, random.pick([SNOW, '#CDEFEA']), TIMBER, 3);
    }
    heaps(pen);
  };
}

export function hotSprings(random: Random): Drawing {
  const pools = line([26, -40, -14, -4, 20, 36]);
  const steam = scene(standAll(pools, () => smoke(random, '#F4F1EE'), 0.5));
  return (pen) => {
    for (const { x, y } of pools) {
      const terrace = billow(random, x, y, 50, 22, 14);
      pen.at({ x: 0, y: 9 }, () => pen.solid(terrace, '#C9A45E'));
      pen.solid(terrace, '#F4E5B4');
      pen.solid(ellipse(x, y, 40, 15), '#6FDCD4', '#3F8CA0');
    }
    steam(pen);
  };
}
