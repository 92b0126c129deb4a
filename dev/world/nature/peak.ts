import { faded, lit, SNOW } from '../drawing/colour';
import type { Drawing } from '../drawing/figure';
import type { Pen } from '../drawing/pen';
import { polylines, swelling, tapering } from '../drawing/shapes';
import type { Random } from '../maths/random';
import { peakShape } from './peakShape';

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

export function peak(random: Random, height: number, rock: Rock): Drawing {
  const { sunlit, shade, foot, ink, snowline } = rock;
  const shape = peakShape(random, height, snowline);
  const sunlitRock = [lit(sunlit), lit(sunlit, 0.15), sunlit, sunlit, sunlit, foot, faded(foot, 0)];
  const shadedRock = [1, 1, 1, 1, 0.85, 0.45, 0].map((alpha) => faded(shade, alpha));

  const paintFaces = (pen: Pen, bright: string[], dark: string[]) => {
    const downhill = (colours: string[]) => pen.gradient(-height, shape.skirt, colours);
    const glancing = bright.map((colour) => faded(colour, 0.5));
    pen.fill(shape.body, downhill(bright));
    for (const { slope } of shape.darkSpurs) pen.fill(slope, downhill(dark));
    pen.fill(shape.darkSide, downhill(dark));
    for (const { slope } of shape.brightSpurs) pen.fill(slope, downhill(glancing));
  };

  return (pen) => {
    pen.within(shape.body, () => {
      paintFaces(pen, sunlitRock, shadedRock);
      if (height > snowline * 1.15) {
        pen.within(shape.snowcap, () => paintFaces(pen, [SNOW, SNOW], [SNOW_SHADE, SNOW_SHADE]));
      }
      pen.stroke(polylines(shape.hatching), faded(ink, 0.3), 1.5);
    });
    for (const { crest } of [...shape.darkSpurs, ...shape.brightSpurs]) {
      pen.fill(tapering(crest, 2.4), faded(ink, 0.7));
    }
    pen.fill(tapering(shape.spine.slice(0, -1), 3.6), ink);
    pen.fill(swelling(shape.skyline, 5.5), ink);
  };
}
