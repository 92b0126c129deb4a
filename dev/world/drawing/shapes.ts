import range from 'lodash/range';

import { closed, distance, type Line, moved, oval, reversed, segments } from '../maths/lines';
import type { Random } from '../maths/random';

// Each shape is SVG path data, so shapes add up with `+`.

const short = (value: number) => Math.round(value * 10) / 10;

export function polyline(points: Line): string {
  return points.map(({ x, y }, at) => `${at ? 'L' : 'M'}${short(x)} ${short(y)}`).join('');
}

export function polylines(lines: readonly Line[]): string {
  return lines.map(polyline).join('');
}

export function ellipse(x: number, y: number, across: number, down = across): string {
  const half = `a${across} ${down} 0 1 0`;
  return `M${x - across} ${y}${half} ${across * 2} 0${half} ${-across * 2} 0Z`;
}

/** A rectangle that stands with the middle of its foot at x, y. So do the arches. */
export function upright(x: number, y: number, width: number, height: number): string {
  return `M${x - width / 2} ${y}v${-height}h${width}v${height}Z`;
}

export function roundArch(x: number, y: number, width: number, height: number): string {
  const half = width / 2;
  return `M${x - half} ${y}v${half - height}a${half} ${half} 0 0 1 ${width} 0V${y}Z`;
}

export function pointedArch(x: number, y: number, width: number, height: number): string {
  const [left, right, top] = [x - width / 2, x + width / 2, y - height];
  const [shoulder, spring] = [top + width * 0.3, top + width * 0.9];
  return `M${left} ${y}V${spring}Q${left} ${shoulder} ${x} ${top}Q${right} ${shoulder} ${right} ${spring}V${y}Z`;
}

/** One shape for each step from `from` up to `to`. */
export function repeated(
  from: number,
  to: number,
  step: number,
  shape: (at: number, index: number) => string,
): string {
  return range(from, to, step).map(shape).join('');
}

/** A brush stroke along a line, whose width is given for each share of the way. */
export function ribbon(points: Line, widthAt: (share: number) => number): string {
  const edge = (side: number) =>
    points.map((point, at) => {
      const [before, after] = [points[at - 1] ?? point, points[at + 1] ?? point];
      const reach = (side * widthAt(at / (points.length - 1))) / 2 / distance(before, after);
      return moved(point, (before.y - after.y) * reach, (after.x - before.x) * reach);
    });
  return `${polyline([...edge(1), ...reversed(edge(-1))])}Z`;
}

/** A brush stroke that thins to nothing. */
export function tapering(points: Line, width: number): string {
  return ribbon(points, (share) => width * (1 - share));
}

/** A brush stroke that is widest in its middle. */
export function swelling(points: Line, width: number): string {
  return ribbon(points, (share) => width * Math.sin(share * Math.PI) ** 0.8);
}

/** An oval with a scalloped edge: a tree's crown, a bush or a puff of smoke. */
export function billow(
  random: Random,
  x: number,
  y: number,
  across: number,
  down: number,
  lobes: number,
): string {
  const dents = oval(x, y, across, down, lobes).map((dent) =>
    moved(dent, random.spread(across / lobes), random.spread(down / lobes)),
  );
  const arcs = segments(closed(dents)).map(([from, to]) => {
    const radius = short(distance(from, to) * 0.6);
    return `A${radius} ${radius} 0 0 1 ${short(to.x)} ${short(to.y)}`;
  });
  return `${polyline(dents.slice(0, 1))}${arcs.join('')}Z`;
}
