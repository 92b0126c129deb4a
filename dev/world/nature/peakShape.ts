import range from 'lodash/range';

import type { Point } from '@/lib/geometry';

import { along, jagged, type Line, moved, reversed } from '../maths/lines';
import type { Random } from '../maths/random';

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

/** The lines and faces of one mountain, with the middle of its foot at the origin. */
export function peakShape(random: Random, height: number, snowline: number) {
  const reach = height * random.between(0.8, 1);
  const skirt = height * 0.2;
  const summit = { x: random.spread(reach * 0.14), y: -height };
  const [west, east] = [flank(random, summit, -reach), flank(random, summit, reach)];
  const spine = ridge(random, summit, skirt, random.between(0, 0.16));
  const skyline = [...reversed(west), ...east.slice(1)];
  const body = [...skyline, { x: reach * 0.5, y: skirt }, { x: -reach * 0.5, y: skirt }];
  const darkSide = [...east, { x: reach * 0.5, y: skirt }, ...reversed(spine)];
  const darkSpurs = [along(west, 0.5), along(west, 0.14), along(spine, 0.3)].map((top, at) =>
    spur(random, top, -0.1 - at * 0.2),
  );
  const brightSpurs = [along(east, 0.5), along(spine, 0.25)].map((top, at) =>
    spur(random, top, 0.15 + at * 0.5),
  );
  const snowEdge = range(-reach, reach, height / 15).map((x, at) => ({
    x,
    y: -snowline - Math.abs(x) * 0.16 + (at % 2) * random.between(0.03, 0.17) * height,
  }));
  const snowcap = [...snowEdge, { x: reach, y: -height * 2 }, { x: -reach, y: -height * 2 }];
  const hatching = range(0.08, 0.85, 0.035).map((share) => {
    const top = moved(along(east, share), -4, 9);
    const length = height * random.between(0.04, 0.13);
    return [top, moved(top, -length * 0.35, length)];
  });

  return { skirt, skyline, spine, body, darkSide, darkSpurs, brightSpurs, snowcap, hatching };
}
