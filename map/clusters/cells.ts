import type { PinIndex } from './pinIndex';

/** Which pins take part, by their numbers in the index. */
export type PinFilter = (n: number) => boolean;

/** The pins in one square of the map, which stand where the best-ranked of them does. */
export interface Cell {
  members: number[];
  leader: number;
  rank: number;
  x: number;
  y: number;
}

export function gatherCell(
  index: PinIndex,
  takesPart: PinFilter,
  side: number,
  column: number,
  row: number,
): Cell | null {
  const { xs, ys, ranks, starts, bucketSide, columns, rows } = index;
  const left = column * side;
  const right = (column + 1) * side;
  const top = row * side;
  const bottom = (row + 1) * side;
  const firstColumn = (left / bucketSide) | 0;
  const endColumn = Math.min(((right / bucketSide) | 0) + 1, columns);
  const endRow = Math.min(((bottom / bucketSide) | 0) + 1, rows);

  const members: number[] = [];
  let leader = -1;
  let rank = Infinity;
  for (let bucketRow = (top / bucketSide) | 0; bucketRow < endRow; bucketRow++) {
    const end = starts[bucketRow * columns + endColumn]!;
    for (let n = starts[bucketRow * columns + firstColumn] ?? end; n < end; n++) {
      const x = xs[n]!;
      const y = ys[n]!;
      if (x < left || x >= right || y < top || y >= bottom || !takesPart(n)) continue;
      members.push(n);
      if (ranks[n]! < rank) rank = ranks[(leader = n)]!;
    }
  }
  return leader < 0 ? null : { members, leader, rank, x: xs[leader]!, y: ys[leader]! };
}
