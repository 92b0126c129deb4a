import range from 'lodash/range';

import type { Point } from '@/lib/geometry';

import { faded, lit, SNOW } from '../drawing/colour';
import type { Drawing } from '../drawing/figure';
import type { Pen } from '../drawing/pen';
import { polylines, ribbon } from '../drawing/shapes';
import { along, jagged, type Line, moved, reversed } from '../maths/lines';
import type { Random } from '../maths/random';

export interface Rock {
  sunlit: string;
  shade: string;
  /** The ground that the slopes melt into. */
  foot: string;
  ink: string;
  /** How high above its foot a peak turns white. */
  snowline: number;
}

const SNOW_SHADE = '#A8C0E2';

/** A line from the summit down to one end of the foot, with a shoulder on the way. */
function flank(random: Random, summit: Point, reach: number): Line {
  const at = (out: number, up: number) => ({
    x: summit.x + (reach - summit.x) * out,
    y: summit.y * up,
  });
  const out = random.between(0.26, 0.5);
  const up = 1 - out * random.between(1.05, 1.3);
  const shoulder = at(out + random.between(0.08, 0.14), up + random.between(-0.04, 0.07));
  const corners = [summit, at(out, up), shoulder, at(0.8, 0.1), at(1.1, -0.14)];
  return jagged(random, jagged(random, corners, 0.09), 0.1);
}

/** A ridge that zigzags down to the height `foot`, drifting sideways by `lean` of its drop. */
function ridge(random: Random, top: Point, foot: number, lean: number): Line {
  const drop = foot - top.y;
  const swing = random.pick([-1, 1]) * drop;
  const corners = [0.2, 0.42, 0.68, 1].map((share, at) =>
    moved(top, drop * share * lean + swing * (-1) ** at * random.between(0.02, 0.08), drop * share),
  );
  return jagged(random, [top, ...corners], 0.12);
}

/** A spur: its crest, and the sliver of slope beside it that faces the other way. */
function spur(random: Random, top: Point, lean: number) {
  const crest = ridge(random, top, top.y * random.between(0, 0.4), lean);
  const drop = along(crest, 1).y - top.y;
  const gully = moved(along(crest, 0.55), -Math.sign(lean) * drop * random.between(0.16, 0.26), 0);
  return { crest, slope: [...crest, ...jagged(random, [along(crest, 1), gully, top], 0.08)] };
}

export function peak(random: Random, height: number, rock: Rock): Drawing {
  const reach = height * random.between(0.8, 1);
  const skirt = height * 0.2;
  const summit = { x: random.spread(reach * 0.14), y: -height };
  const [west, east] = [flank(random, summit, -reach), flank(random, summit, reach)];
  const spine = ridge(random, summit, skirt, random.between(0, 0.16));
  const body = [
    ...reversed(west),
    ...east,
    { x: reach * 0.5, y: skirt },
    { x: -reach * 0.5, y: skirt },
  ];
  const darkSide = [...east, { x: reach * 0.5, y: skirt }, ...reversed(spine)];
  const darkSpurs = [along(west, 0.5), along(west, 0.14), along(spine, 0.3)].map((top, at) =>
    spur(random, top, -0.1 - at * 0.2),
  );
  const brightSpurs = [along(east, 0.5), along(spine, 0.25)].map((top, at) =>
    spur(random, top, 0.15 + at * 0.5),
  );
  const snowEdge = range(-reach, reach, height / 15).map((x, at) => ({
    x,
    y: -rock.snowline - Math.abs(x) * 0.16 + (at % 2) * random.between(0.03, 0.17) * height,
  }));
  const snowcap = [...snowEdge, { x: reach, y: -height * 2 }, { x: -reach, y: -height * 2 }];
  const hatching = range(0.08, 0.85, 0.035).map((share) => {
    const top = moved(along(east, share), -4, 9);
    const length = height * random.between(0.04, 0.13);
    return [top, moved(top, -length * 0.35, length)];
  });

  const paintFaces = (pen: Pen, sunlit: string[], shade: string[]) => {
    const bright = pen.gradient(-height, skirt, sunlit);
    const dark = pen.gradient(-height, skirt, shade);
    pen.fill(body, bright);
    for (const { slope } of darkSpurs) pen.fill(slope, dark);
    pen.fill(darkSide, dark);
    const glancing = pen.gradient(
      -height,
      skirt,
      sunlit.map((colour) => faded(colour, 0.5)),
    );
    for (const { slope } of brightSpurs) pen.fill(slope, glancing);
  };

  return (pen) => {
    const { sunlit, shade, foot, ink } = rock;
    pen.within(body, () => {
      paintFaces(
        pen,
        [lit(sunlit), lit(sunlit, 0.15), sunlit, sunlit, sunlit, foot, faded(foot, 0)],
        [shade, shade, shade, shade, faded(shade, 0.85), faded(shade, 0.45), faded(shade, 0)],
      );
      if (height > rock.snowline * 1.15) {
        pen.within(snowcap, () => paintFaces(pen, [SNOW, SNOW], [SNOW_SHADE, SNOW_SHADE]));
      }
      pen.stroke(polylines(hatching), faded(ink, 0.3), 1.5);
    });
    for (const { crest } of [...darkSpurs, ...brightSpurs]) {
      pen.fill(
        ribbon(crest, (share) => 2.4 * (1 - share)),
        faded(ink, 0.7),
      );
    }
    pen.fill(
      ribbon(spine.slice(0, -1), (share) => 3.6 * (1 - share)),
      ink,
    );
    pen.fill(
      ribbon(
        [...reversed(west), ...east.slice(1)],
        (share) => 5.5 * Math.sin(share * Math.PI) ** 0.7,
      ),
      ink,
    );
  };
}
