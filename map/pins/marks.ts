import { clampToMap, type MapExtent, type Point } from '@/lib/geometry';

import type { Crowd, Emphasis } from '../clusters/crowd';
import type { Cluster } from '../clusters/grouping';
import type { ExtraPin, MapPin, PinLook } from '../types';

/** One thing drawn on the map: a pin, or a cluster in the guise of its leading pin. */
export interface Mark extends Point, PinLook {
  id: string;
  name: string;
  emphasis: Emphasis;
  count: number;
  collectible: number;
  found: number;
  /** The numbers of its pins in the index. An extra pin has none. */
  members: readonly number[];
  /** Where its name is written, when there is room for it. */
  nameSide?: 'left' | 'right';
}

export interface MarkSource {
  crowd: Crowd;
  foundFlags: Uint8Array;
  lookOf(pin: MapPin): PinLook;
}

export function clusterMark(
  { leader, members }: Cluster,
  emphasis: Emphasis,
  { crowd: { index }, foundFlags, lookOf }: MarkSource,
): Mark {
  const pin = index.pin(leader);
  const { colour, icon, text } = lookOf(pin);
  let collectible = 0;
  let found = 0;
  for (const n of members) {
    collectible += index.collectibles[n]!;
    found += foundFlags[n]!;
  }
  const { id, name } = pin;
  const [x, y, count] = [index.xs[leader]!, index.ys[leader]!, members.length];
  return { id, name, x, y, colour, icon, text, emphasis, count, collectible, found, members };
}

export function extraMark(pin: ExtraPin, emphasis: Emphasis, map: MapExtent): Mark {
  const { id, name, colour, icon, text } = pin;
  const tally = { count: 1, collectible: 0, found: 0, members: [] };
  return { id, name, ...clampToMap(pin, map), colour, icon, text, emphasis, ...tally };
}
