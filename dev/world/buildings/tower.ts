import { BANNER, DOORWAY, faded, INK, lit, shaded, SHADOW, STONE } from '../drawing/colour';
import type { Drawing } from '../drawing/figure';
import type { Pen } from '../drawing/pen';
import { ellipse, repeated, roundArch, upright } from '../drawing/shapes';
import { masonry } from './face';

/** What crowns a tower, drawn with the middle of the tower's top at the origin. */
export type Crown = (pen: Pen, radius: number, stone: string) => void;

interface Tower {
  radius: number;
  height: number;
  crown: Crown;
  stone?: string;
  /** The top's radius as a share of the foot's. */
  taper?: number;
  /** The colour of painted bands. */
  bands?: string;
}

function drum(foot: number, top: number, height: number): string {
  return `M${-top} ${-height}L${-foot} 0A${foot} ${foot * 0.42} 0 0 0 ${foot} 0L${top} ${-height}`;
}

export function tower({
  radius,
  height,
  crown,
  stone = STONE,
  taper = 0.92,
  bands,
}: Tower): Drawing {
  const top = radius * taper;
  const shadeFrom = `M${radius * 0.35} ${radius}L${top * 0.3} ${-height}`;
  const slits = repeated(36, height - 18, 32, (up) => roundArch(-radius * 0.15, -up, 5, 12));
  const hoops = repeated(24, height, 52, (up) => `M${-radius} ${-up}q${radius} 18 ${radius * 2} 0`);
  return (pen) => {
    pen.fill(ellipse(radius * 0.7, 2, radius * 1.5, radius * 0.5), SHADOW);
    pen.rounded(drum(radius, top, height), stone, shadeFrom, () => {
      if (bands) pen.stroke(hoops, bands, 24);
      pen.stroke(masonry(-radius, radius + 8, height), faded(INK, 0.32), 1.1);
      pen.fill(
        slits + roundArch(-radius * 0.15, radius * 0.42, radius * 0.45, radius * 0.8),
        DOORWAY,
      );
    });
    pen.at({ x: 0, y: -height }, () => crown(pen, top, stone));
  };
}

export const pennant: Drawing = (pen) => {
  pen.stroke('M0 0V-20');
  pen.solid('M0-20q7-3 12 1t12 1q-6 7-13 5t-11 2Z', BANNER, INK, 1.2);
};

export const spire =
  (roof: string, steepness = 2.2): Crown =>
  (pen, radius) => {
    const [eave, rise] = [radius * 1.25, radius * steepness];
    const cone = `M0 ${-rise}Q${-eave * 0.4} ${-rise * 0.35} ${-eave} 0A${eave} ${eave * 0.4} 0 0 0 ${eave} 0Q${eave * 0.4} ${-rise * 0.35} 0 ${-rise}Z`;
    const courses = repeated(
      8,
      rise,
      8,
      (up) => `M${-eave} ${-up}q${eave} ${eave * 0.7} ${eave * 2} 0`,
    );
    pen.rounded(cone, lit(roof, 0.1), `M${eave * 0.5} ${eave}L0 ${-rise}`, () =>
      pen.stroke(courses, shaded(roof, 0.2), 1.1),
    );
  };

export const flaggedSpire =
  (roof: string): Crown =>
  (pen, radius, stone) => {
    pen.at({ x: 0, y: radius * -2.3 }, pennant);
    spire(roof, 2.4)(pen, radius, stone);
  };

export const battlements: Crown = (pen, radius, stone) => {
  const rim = radius * 1.2;
  pen.at({ x: 0, y: 4 }, () => pen.rounded(drum(rim, rim, 10), stone, `M${rim * 0.35} ${rim}V-10`));
  pen.solid(ellipse(0, -6, rim, rim * 0.42), shaded(stone, 0.42));
  for (const angle of [4.2, 5.2, 3.3, 6.1, 2.4, 0.75, 1.57]) {
    const [x, y] = [Math.cos(angle) * rim * 0.86, Math.sin(angle) * rim * 0.42 - 5];
    pen.solid(upright(x, y, rim * 0.34, 8), x > rim * 0.3 ? shaded(stone) : stone, INK, 1.3);
  }
};

export const broken: Crown = (pen, radius, stone) => {
  const step = radius / 3;
  const rear = `M${-radius} 0v-16h${step}v-12h${step * 2}v8h${step}v9h${step * 2}V0L0 12Z`;
  pen.solid(rear, shaded(stone, 0.55));
  const front = `M${-radius} 14V-16l${step} 3v9l${step} 2v9h${step * 2}v-7l${step * 2}-4V14`;
  pen.rounded(front, stone, `M${radius * 0.3} 20V-20`);
};

/** The open top of a chimney. */
export const flue: Crown = (pen, radius, stone) => {
  pen.solid(ellipse(0, 0, radius * 1.2, radius * 0.55), stone);
  pen.fill(ellipse(0, 0, radius * 0.75, radius * 0.3), '#FF8A2B');
};
