import { smoke } from '../buildings/fire';
import { faded } from '../drawing/colour';
import type { Drawing } from '../drawing/figure';
import { ellipse, tapering } from '../drawing/shapes';
import { paintLava } from '../ground/lava';
import { along, curveThrough, jagged, line, moved, ORIGIN, reversed } from '../maths/lines';
import { randomFor } from '../maths/random';

const CRATER = 105;
const REACH = 500;
const HEIGHT = 430;
const SOOT = '#211821';

const random = randomFor('volcano');

/** A line down the cone, from -1 for its west edge to 1 for its east. */
function fall(bearing: number) {
  const bulge = Math.sqrt(1 - bearing ** 2);
  const corners = [0, 0.25, 0.5, 0.75, 1].map((drop) => ({
    x: bearing * (CRATER + (REACH - CRATER) * (drop * 0.45 + drop ** 2.4 * 0.55)),
    y: drop * HEIGHT + bulge * (36 + drop * 70),
  }));
  return jagged(random, jagged(random, corners, 0.09), 0.1);
}

const [west, east] = [fall(-1), fall(1)];
const ribs = [-0.86, -0.68, -0.48, -0.26, -0.04, 0.42, 0.62, 0.82].map((bearing) => {
  const crest = fall(bearing).slice(random.pick([0, 0, 2]), random.pick([12, 14, 16]));
  const gully = moved(along(crest, 0.7), random.between(34, 56) * (bearing < 0.2 ? 1 : -1), 8);
  return { crest, slope: [...crest, gully], sunny: bearing > 0.2 };
});
const lee = [...east, { x: 330, y: HEIGHT + 100 }, ...reversed(fall(0.2))];
const cone = [...reversed(west), ...east, ...line([330, HEIGHT + 100, -330, HEIGHT + 100])];
const rim = jagged(
  random,
  line([-105, 0, -70, -26, -10, -36, 60, -30, 105, 0, 70, 28, 0, 38, -66, 30, -105, 0]),
  0.12,
);
const spills = [
  line([-34, 24, -48, 100, -92, 180, -104, 270, -170, 360, -215, 450]),
  line([30, 26, 44, 110, 30, 190, 84, 290, 92, 390, 140, 490]),
  line([-92, 180, -52, 250, -44, 330]),
  line([78, 18, 112, 90, 160, 170]),
];
const plume = smoke(random, '#B5A8A8');

/** The Cinderhorn, with its crater at the origin. */
export const volcano: Drawing = (pen) => {
  const fading = (...colours: string[]) => pen.gradient(0, HEIGHT + 100, colours);
  const shade = fading('#47283A', '#3A2C3C', '#3A2C3C', '#3D3040CC', '#3D304000');
  pen.fill(cone, fading('#B9765A', '#9C7468', '#8A7068', '#75625F', '#66585A00'));
  pen.fill(lee, shade);
  for (const { crest, slope, sunny } of ribs) {
    pen.fill(slope, sunny ? '#94766C66' : shade);
    pen.fill(tapering(crest, 3.2), faded(SOOT, 0.8));
  }
  for (const edge of [west, east]) pen.fill(tapering(edge, 8), SOOT);
  pen.solid(rim, pen.gradient(-36, 20, ['#4A2226', '#C8401A']), SOOT, 4);
  paintLava(
    pen,
    spills.map((spill) => curveThrough(spill)),
    22,
  );
  pen.fill(ellipse(0, 12, 78, 21), '#FF8F24');
  pen.fill(ellipse(-4, 13, 52, 12), '#FFE680');
  pen.at({ x: 6, y: -6 }, plume, 5);
  pen.glow(ORIGIN, 240, '#FF7A22', 0.55);
};
