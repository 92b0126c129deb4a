import { type Drawing, scene } from './drawing/figure';
import { paintCliffs } from './ground/cliffs';
import { paintFields } from './ground/fields';
import { paintFrozenLake } from './ground/ice';
import { paintLand } from './ground/land';
import { paintRoads } from './ground/roads';
import { paintWater } from './ground/water';
import { forests } from './nature/forests';
import { foothills, peaks } from './nature/highlands';

/** The map, from the bottom up. */
export const LAYERS: Record<string, Drawing> = {
  water: paintWater,
  cliffs: paintCliffs,
  land: paintLand,
  ice: paintFrozenLake,
  fields: paintFields,
  roads: paintRoads,
  'peaks, woods and towns': scene([...peaks(), ...foothills(), ...forests()]),
};
