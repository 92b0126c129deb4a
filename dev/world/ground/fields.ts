import range from 'lodash/range';

import { faded } from '../drawing/colour';
import type { Pen } from '../drawing/pen';
import { polylines } from '../drawing/shapes';
import { isLongAcre, middleOf, type Plot, PLOTS } from '../geography/farms';
import { closed, type Line, segments, towards } from '../maths/lines';
import { randomFor } from '../maths/random';

interface Crop {
  soil: string;
  rows: string;
  width: number;
  dashes?: number[];
}

const WHEAT: Crop = { soil: '#F0CE62', rows: '#D6A63F', width: 2.4 };
const BARLEY: Crop = { soil: '#F2E09A', rows: '#D9BF6C', width: 2.4, dashes: [9, 5] };
const PLOUGHED: Crop = { soil: '#C39A63', rows: '#A17848', width: 3.4 };
const CABBAGES: Crop = { soil: '#B99A62', rows: '#5E9A48', width: 6.5, dashes: [0.1, 9] };
const BEANS: Crop = { soil: '#A9C860', rows: '#7FAA48', width: 3.4 };
const LAVENDER: Crop = { soil: '#D8CCC4', rows: '#AB8CC4', width: 5.5, dashes: [2, 6] };

const COMMON = [WHEAT, WHEAT, BARLEY, BEANS] as const;
const SOWN = [...COMMON, ...COMMON, ...COMMON, PLOUGHED, CABBAGES, LAVENDER] as const;

const random = randomFor('crops');

export function paintFields(pen: Pen) {
  for (const plot of PLOTS) paintCrop(pen, plot, isLongAcre(plot) ? BARLEY : random.pick(SOWN));
  for (const edge of PLOTS.flatMap((plot) => segments(closed(plot)))) {
    if (random.chance(0.3)) paintHedge(pen, edge);
  }
}

function paintCrop(pen: Pen, plot: Plot, { soil, rows, width, dashes }: Crop) {
  const [first, ...others] = plot;
  const [a, b, c, d] = random.pick<Plot>([plot, [...others, first]]);
  const bed = plot.map((corner) => towards(corner, middleOf(plot), 0.07));
  const furrows = range(0.1, 0.95, 0.1).map((share) => [
    towards(a, b, share),
    towards(d, c, share),
  ]);
  pen.solid(bed, soil, faded('#6B5330', 0.6), 2.4);
  pen.within(bed, () => pen.stroke(polylines(furrows), rows, width, dashes));
}

function paintHedge(pen: Pen, edge: Line) {
  const bushes = [0.1, 7, 1, 8];
  pen.stroke(edge, '#2F4A2A', 12, bushes);
  pen.stroke(edge, '#548F42', 9, bushes);
  pen.at({ x: -1, y: -2 }, () => pen.stroke(edge, '#8FBE58', 4, bushes));
}
