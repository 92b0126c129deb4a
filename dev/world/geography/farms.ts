import range from 'lodash/range';

import type { Point } from '@/lib/geometry';

import { distanceTo, type Field } from '../maths/field';
import { distance, towards } from '../maths/lines';
import { noiseFor, randomFor } from '../maths/random';
import { markerPoint } from '../sourceFiles';
import { room } from './cover';
import { PLACES } from './gazetteer';
import { byRegion } from './regions';
import { hills, land, woods } from './terrain';

/** A field's corners, in order round it. */
export type Plot = [Point, Point, Point, Point];

const HUB = PLACES['wickham-cross'];
const LONG_ACRE = markerPoint('long-acre');
const PLOTS_EACH_WAY = 18;

const random = randomFor('farms');
const bendX = noiseFor('hedges east', 900, 2);
const bendY = noiseFor('hedges south', 900, 2);
const tillage = byRegion({ hearthmead: 1.5, hallow: 0 }, -1);

/** A corner of the slanted, gently bent grid that the hedges follow. */
function corner(column: number, row: number): Point {
  const x = HUB.x + column * 118 - row * 78;
  const y = HUB.y + column * 44 + row * 76;
  return { x: x + bendX(x, y) * 34, y: y + bendY(x, y) * 28 };
}

export const middleOf = ([a, , c]: Plot) => towards(a, c, 0.5);

/** The one field that is known for what stands in it. */
export const isLongAcre = (plot: Plot) => distance(middleOf(plot), LONG_ACRE) < 170;

function isWorked(plot: Plot): boolean {
  const middle = middleOf(plot);
  const { x, y } = middle;
  const isOpen = plot
    .map((point) => towards(point, middle, 0.2))
    .every((point) => room(point.x, point.y) > 8);
  return (
    isOpen &&
    room(x, y) > 44 &&
    land(x, y) > 150 &&
    woods(x, y) < -0.06 &&
    hills(x, y) < 0 &&
    random.chance(tillage(x, y) * (1.35 - distance(HUB, middle) / 1900))
  );
}

const steps = range(-PLOTS_EACH_WAY, PLOTS_EACH_WAY);

export const PLOTS = steps
  .flatMap((row) =>
    steps.map((column): Plot => [
      corner(column, row),
      corner(column + 1, row),
      corner(column + 1, row + 1),
      corner(column, row + 1),
    ]),
  )
  .filter((plot) => isLongAcre(plot) || isWorked(plot));

const toPlot = distanceTo(PLOTS.map(middleOf));
export const farmed: Field = (x, y) => 78 - toPlot(x, y);
