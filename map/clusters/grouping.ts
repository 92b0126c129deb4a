/**
 * Merges pins so that no two clusters stand closer than `spacing`. The map is cut into cells small
 * enough that all of a cell's pins are that close. A cell joins the nearest better-ranked cell in
 * reach that has joined none itself. That depends only on its surroundings, so it is worked out
 * just for the part of the map in view, and gives the same answer from wherever it is asked.
 */
import { contains, distance, type Box } from '../plane';
import { gatherCell, type Cell, type PinFilter } from './cells';
import type { PinIndex } from './pinIndex';

export interface Cluster {
  /** The pin that it is drawn as, and where. */
  leader: number;
  members: number[];
}

interface Node extends Cell {
  neighbours?: Node[];
  owner?: Node;
  cluster?: Cluster;
}

export function groupPins(index: PinIndex, takesPart: PinFilter, spacing: number) {
  const side = spacing / Math.SQRT2;
  const lastColumn = Math.floor((index.columns * index.bucketSide) / side);
  const lastRow = Math.floor((index.rows * index.bucketSide) / side);
  const nodes = new Map<number, Node | null>();

  function nodesIn({ left, top, right, bottom }: Box, wanted: (node: Node) => boolean): Node[] {
    const fromColumn = Math.max(Math.floor(left / side), 0);
    const toColumn = Math.min(Math.floor(right / side), lastColumn);
    const toRow = Math.min(Math.floor(bottom / side), lastRow);
    const within: Node[] = [];
    for (let row = Math.max(Math.floor(top / side), 0); row <= toRow; row++) {
      for (let column = fromColumn; column <= toColumn; column++) {
        const key = row * (lastColumn + 1) + column;
        let node = nodes.get(key);
        if (node === undefined) {
          node = gatherCell(index, takesPart, side, column, row);
          nodes.set(key, node);
        }
        if (node && wanted(node)) within.push(node);
      }
    }
    return within;
  }

  function nodesNear(x: number, y: number): Node[] {
    const box = { left: x - spacing, top: y - spacing, right: x + spacing, bottom: y + spacing };
    return nodesIn(box, (other) => (other.x - x) ** 2 + (other.y - y) ** 2 < spacing ** 2);
  }

  /** Includes the node itself. */
  const neighboursOf = (node: Node) => (node.neighbours ??= nodesNear(node.x, node.y));

  function ownerOf(node: Node): Node {
    if (node.owner) return node.owner;
    let owner = node;
    for (const other of neighboursOf(node)) {
      if (other.rank >= node.rank || ownerOf(other) !== other) continue;
      if (owner === node || distance(other, node) < distance(owner, node)) owner = other;
    }
    return (node.owner = owner);
  }

  function clusterLedBy(owner: Node): Cluster {
    if (owner.cluster) return owner.cluster;
    const joined = neighboursOf(owner).filter((node) => node !== owner && ownerOf(node) === owner);
    const members = owner.members.concat(...joined.map((node) => node.members));
    return (owner.cluster = { leader: owner.leader, members });
  }

  const ownersIn = (box: Box, searched = box) =>
    nodesIn(searched, (node) => contains(box, node) && ownerOf(node) === node);

  return {
    /** It goes a row of cells at a time, and stops once it has counted `enough`. */
    countIn(box: Box, enough: number): number {
      let count = 0;
      for (
        let row = Math.floor(box.top / side);
        row * side <= box.bottom && count < enough;
        row++
      ) {
        const middle = (row + 0.5) * side;
        count += ownersIn(box, { ...box, top: middle, bottom: middle }).length;
      }
      return count;
    },
    clustersIn: (box: Box) => ownersIn(box).map(clusterLedBy),
  };
}
