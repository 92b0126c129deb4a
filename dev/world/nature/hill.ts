import { faded, lit, shaded } from '../drawing/colour';
import type { Drawing } from '../drawing/figure';
import { polyline, repeated, swelling } from '../drawing/shapes';
import { along, curveThrough, line } from '../maths/lines';
import type { Random } from '../maths/random';

export function hill(random: Random, turf: string): Drawing {
  const reach = random.between(95, 165);
  const height = reach * random.between(0.4, 0.56);
  const top = random.spread(reach * 0.18);
  const skirt = height * 0.35;
  const brow = curveThrough(
    line([
      -reach,
      0,
      top - reach * 0.46,
      -height * 0.72,
      top,
      -height,
      top + reach * 0.44,
      -height * 0.74,
      reach,
      0,
    ]),
  );
  const body = `${polyline(brow)}Q0 ${skirt * 2} ${-reach} 0`;
  const lee = `M${top - 12} ${-height}Q${top + reach * 0.45} ${-height * 0.45} ${top} ${skirt}H${reach}V${-height}Z`;
  const hatching = repeated(0.58, 0.92, 0.045, (share) => {
    const { x, y } = along(brow, share);
    return `M${x - 3} ${y + 7}q1 9-5 ${random.between(12, 24)}`;
  });
  const [shade, ink] = [shaded(turf, 0.4), shaded(turf, 0.72)];
  return (pen) => {
    pen.fill(
      body,
      pen.gradient(-height, skirt, [
        lit(turf, 0.45),
        lit(turf, 0.2),
        turf,
        faded(turf, 0.8),
        faded(turf, 0),
      ]),
    );
    pen.within(body, () =>
      pen.fill(
        lee,
        pen.gradient(-height, skirt, [faded(shade, 0.9), faded(shade, 0.7), faded(shade, 0)]),
      ),
    );
    pen.stroke(hatching, faded(ink, 0.4), 1.4);
    pen.fill(swelling(brow, 4), ink);
  };
}
