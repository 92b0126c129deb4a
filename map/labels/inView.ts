import { mapLettering } from '@/constants/map';
import type { MapLabel } from '@/lib/schema';

import type { Region } from '../camera/useRegion';
import { overlap, type Box } from '../plane';

/** A label that shows from further out than this names a region, and is set larger. */
const PLACE_ZOOM = 2.5;
/** Of the italic's size. Text cannot be measured before it is drawn. */
const LETTER_WIDTH = 0.46;

export const labelKind = ({ minZoom = 0 }: MapLabel) => (minZoom < PLACE_ZOOM ? 'region' : 'place');

/** About the map pixels that a label covers, at `scale` points to each. */
export function labelBox(label: MapLabel, scale: number): Box {
  const { fontSize } = mapLettering[labelKind(label)];
  const across = (label.text.length * fontSize * LETTER_WIDTH) / 2 / scale;
  const down = fontSize / 2 / scale;
  return {
    left: label.x - across,
    top: label.y - down,
    right: label.x + across,
    bottom: label.y + down,
  };
}

/** The labels for a region at its zoom. Of two that would overlap, the one listed first stays. */
export function labelsInView(labels: readonly MapLabel[], region: Region, scale: number) {
  const taken: Box[] = [];
  return labels.filter((label) => {
    const { minZoom = 0, maxZoom = Infinity } = label;
    if (region.zoom < minZoom || region.zoom > maxZoom) return false;
    const box = labelBox(label, scale);
    const shown = overlap(box, region) && !taken.some((other) => overlap(other, box));
    if (shown) taken.push(box);
    return shown;
  });
}
