import range from 'lodash/range';

import { closed, curveThrough, type Disc, distance, type Line, segments } from './lines';

/** The side of the square world, in map pixels. */
export const WORLD_SIZE = 8192;

/** A quantity that has a value at every point of the world. */
export type Field = (x: number, y: number) => number;

const CELL = 16;

/** Works a costly field out once on a grid, and interpolates from then on. */
export function sampled(field: Field, cell = CELL): Field {
  const side = WORLD_SIZE / cell + 1;
  const values = new Float32Array(side * side);
  for (let row = 0; row < side; row++) {
    for (let column = 0; column < side; column++) {
      values[row * side + column] = field(column * cell, row * cell);
    }
  }
  return interpolated(values, cell);
}

function interpolated(values: Float32Array, cell: number): Field {
  const side = WORLD_SIZE / cell + 1;
  const last = WORLD_SIZE - 0.01;
  return (x, y) => {
    const across = (x < 0 ? 0 : x > last ? last : x) / cell;
    const down = (y < 0 ? 0 : y > last ? last : y) / cell;
    const index = (down | 0) * side + (across | 0);
    const east = across - (across | 0);
    const upper = (values[index] ?? 0) * (1 - east) + (values[index + 1] ?? 0) * east;
    const lower = (values[index + side] ?? 0) * (1 - east) + (values[index + side + 1] ?? 0) * east;
    return upper + (lower - upper) * (down - (down | 0));
  };
}

/** How far the nearest of the points is. Two sweeps hand each cell's nearest to its neighbours. */
export function distanceTo(points: Line, cell = CELL): Field {
  const side = WORLD_SIZE / cell + 1;
  const nearest = new Int32Array(side * side);
  const squares = new Float32Array(side * side).fill(Infinity);
  const offer = (index: number, candidate = 0) => {
    const point = points[candidate];
    if (!point) return;
    const east = point.x - (index % side) * cell;
    const south = point.y - ((index / side) | 0) * cell;
    const square = east * east + south * south;
    if (square < (squares[index] ?? 0)) {
      squares[index] = square;
      nearest[index] = candidate;
    }
  };
  points.forEach(({ x, y }, at) => offer(Math.round(y / cell) * side + Math.round(x / cell), at));
  const neighbours = [1, side - 1, side, side + 1];
  for (let index = side + 1; index < nearest.length; index++) {
    for (const step of neighbours) offer(index, nearest[index - step]);
  }
  for (let index = nearest.length - side - 2; index >= 0; index--) {
    for (const step of neighbours) offer(index, nearest[index + step]);
  }
  return interpolated(squares.map(Math.sqrt), cell);
}

/** How far inside the rounded outlines a point is; negative outside them. */
export function depthInside(outlines: readonly Line[]): Field {
  const rings = outlines.map((outline) => curveThrough(closed(outline)));
  const edges = rings.flatMap(segments);
  const toEdge = distanceTo(rings.flat());
  const crossings = Array.from({ length: WORLD_SIZE / CELL + 1 }, (_, row) =>
    edges.filter(([a, b]) => a.y > row * CELL !== b.y > row * CELL).map(([a]) => a.x),
  );
  return sampled((x, y) => {
    const passed = crossings[y / CELL]?.filter((crossing) => crossing < x).length ?? 0;
    return passed % 2 === 1 ? toEdge(x, y) : -toEdge(x, y);
  });
}

/** How far inside the nearest disc a point is. It is exact only close to the discs. */
export function depthInDiscs(discs: readonly Disc[], cell: number): Field {
  const side = WORLD_SIZE / cell + 1;
  const margin = cell * 3;
  const depths = new Float32Array(side * side).fill(-WORLD_SIZE);
  for (const disc of discs) {
    const reach = disc.radius + margin;
    const cells = (middle: number) =>
      range(Math.ceil((middle - reach) / cell), (middle + reach) / cell);
    for (const row of cells(disc.y)) {
      for (const column of cells(disc.x)) {
        const depth = disc.radius - distance(disc, { x: column * cell, y: row * cell });
        depths[row * side + column] = Math.max(depths[row * side + column] ?? depth, depth);
      }
    }
  }
  return interpolated(depths, cell);
}
