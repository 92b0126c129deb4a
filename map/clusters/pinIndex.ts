import type { Size } from '../plane';
import type { MapPin } from '../types';

/**
 * Pins sorted into the buckets of a grid, row by row. A pin's place in that order is its number in
 * every array here. Building it takes two passes and no comparison sort, so start-up stays short.
 */
export interface PinIndex {
  count: number;
  /** Positions, with off-map pins moved to the nearest edge. */
  xs: Float64Array;
  ys: Float64Array;
  /** Each pin's category, as a place in `categoryIds`. */
  categories: Uint32Array;
  categoryIds: string[];
  collectibles: Uint8Array;
  /** The lowest rank leads a cluster: the rarest category, and within it an arbitrary fixed order. */
  ranks: Float64Array;
  bucketSide: number;
  columns: number;
  rows: number;
  /** The number of each bucket's first pin, and last of all `count`. */
  starts: Uint32Array;
  pin(n: number): MapPin;
  numbersOf(ids: readonly string[]): number[];
}

const PINS_PER_BUCKET = 2;
const GOLDEN_RATIO = 0.618033988749895;

// A scan, since a Map of every id would stall the first tap for longer than many scans take.
function placesOf(ids: readonly string[], pins: readonly MapPin[]): number[] {
  const wanted = new Set(ids);
  const places: number[] = [];
  for (let i = 0, missing = wanted.size; missing > 0 && i < pins.length; i++) {
    if (!wanted.has(pins[i]!.id)) continue;
    places.push(i);
    missing -= 1;
  }
  return places;
}

export function indexPins(pins: readonly MapPin[], { width, height }: Size): PinIndex {
  const count = pins.length;
  const bucketSide = Math.sqrt((width * height * PINS_PER_BUCKET) / (count + 1));
  const columns = Math.floor(width / bucketSide) + 1;
  const rows = Math.floor(height / bucketSide) + 1;

  const tallies = new Map<string, { place: number; size: number }>();
  const buckets = new Uint32Array(count);
  const starts = new Uint32Array(columns * rows + 1);
  // Positions are clamped in line: on a phone's interpreter, calls are costly.
  for (let i = 0; i < count; i++) {
    const { x, y, categoryId } = pins[i]!;
    const column = ((x < 0 ? 0 : x > width ? width : x) / bucketSide) | 0;
    const row = ((y < 0 ? 0 : y > height ? height : y) / bucketSide) | 0;
    starts[(buckets[i] = row * columns + column)]! += 1;
    const tally = tallies.get(categoryId);
    if (tally) tally.size += 1;
    else tallies.set(categoryId, { place: tallies.size, size: 1 });
  }
  // Each bucket's end for now. Filling it from the back leaves its start.
  for (let bucket = 1; bucket < starts.length; bucket++) starts[bucket]! += starts[bucket - 1]!;

  const order = new Uint32Array(count);
  const numbers = new Uint32Array(count);
  const xs = new Float64Array(count);
  const ys = new Float64Array(count);
  const categories = new Uint32Array(count);
  const collectibles = new Uint8Array(count);
  const ranks = new Float64Array(count);
  for (let i = count - 1; i >= 0; i--) {
    const { x, y, categoryId, collectible } = pins[i]!;
    const { place, size } = tallies.get(categoryId)!;
    const n = (starts[buckets[i]!]! -= 1);
    order[n] = i;
    numbers[i] = n;
    xs[n] = x < 0 ? 0 : x > width ? width : x;
    ys[n] = y < 0 ? 0 : y > height ? height : y;
    categories[n] = place;
    collectibles[n] = collectible ? 1 : 0;
    ranks[n] = size + ((i * GOLDEN_RATIO) % 1);
  }

  const grid = { bucketSide, columns, rows, starts };
  const lookups = {
    categoryIds: [...tallies.keys()],
    pin: (n: number) => pins[order[n]!]!,
    numbersOf: (ids: readonly string[]) => placesOf(ids, pins).map((i) => numbers[i]!),
  };
  return { count, xs, ys, categories, collectibles, ranks, ...grid, ...lookups };
}
