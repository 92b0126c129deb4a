import minBy from 'lodash/minBy';
import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';

import { mapLettering } from '@/constants/map';
import type { Point } from '@/lib/geometry';
import type { MapLabel } from '@/lib/schema';

import type { Region } from '../camera/region';
import { overlap, sharedArea, type Box } from '../plane';

export interface PlacedLabel {
  label: MapLabel;
  /** About the map pixels that its text covers. */
  box: Box;
}

/** A label that shows from further out than this names a region, and is set larger. */
const PLACE_ZOOM = 2.5;
/** Of the italic's size. Text cannot be measured before it is drawn. */
const LETTER_WIDTH = 0.52;

const nearestFirst = (across: number[], down: number[]) =>
  sortBy(
    across.flatMap((x) => down.map((y) => ({ x, y }))),
    ({ x, y }) => Math.hypot(x, y),
  );

/** How far a label may step aside from pins, in points. A region's has more land to do it in. */
const SIDESTEPS = {
  region: nearestFirst([0, -20, 20], [0, 10, -10, 20, -20, 32, -32, 44, -44]),
  place: nearestFirst([0, -16, 16], [0, 8, -8, 16, -16]),
};

export const labelKind = ({ minZoom = 0 }: MapLabel) => (minZoom < PLACE_ZOOM ? 'region' : 'place');

function boxOf(label: MapLabel, step: Point, scale: number): Box {
  const { fontSize } = mapLettering[labelKind(label)];
  const across = (label.text.length * fontSize * LETTER_WIDTH) / 2;
  return {
    left: label.x + (step.x - across) / scale,
    top: label.y + (step.y - fontSize / 2) / scale,
    right: label.x + (step.x + across) / scale,
    bottom: label.y + (step.y + fontSize / 2) / scale,
  };
}

interface Surroundings {
  region: Region;
  scale: number;
  /** What the pins cover. */
  footprints: readonly Box[];
  /** Labels that stay where they are. */
  settled: readonly PlacedLabel[];
}

/** Puts each label where pins cover least of it. One with no room beside those before it is left out. */
export function placeLabels(
  labels: readonly MapLabel[],
  surroundings: Surroundings,
): PlacedLabel[] {
  const { region, scale, footprints, settled } = surroundings;
  const due = labels.filter((label) => {
    const { minZoom = 0, maxZoom = Infinity } = label;
    const inRange = region.zoom >= minZoom && region.zoom <= maxZoom;
    return inRange && overlap(boxOf(label, { x: 0, y: 0 }, scale), region);
  });

  const placed = settled.filter(({ label }) => due.includes(label));
  for (const label of due) {
    if (placed.some((other) => other.label === label)) continue;
    const spots = SIDESTEPS[labelKind(label)]
      .map((step) => boxOf(label, step, scale))
      .filter((spot) => !placed.some(({ box }) => overlap(box, spot)));
    const box = minBy(spots, (spot) => sumBy(footprints, (pin) => sharedArea(pin, spot)));
    if (box) placed.push({ label, box });
  }
  return placed;
}
