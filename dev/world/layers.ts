import { paintBridges } from './buildings/crossings';
import { type Drawing, scene } from './drawing/figure';
import { paintCliffs } from './ground/cliffs';
import { paintFields } from './ground/fields';
import { paintFrozenLake } from './ground/ice';
import { paintLand } from './ground/land';
import { paintFissures } from './ground/lava';
import { paintRoads } from './ground/roads';
import { paintWater } from './ground/water';
import { forests } from './nature/forests';
import { foothills, peaks } from './nature/highlands';
import { lilyPads, undergrowth } from './nature/undergrowth';
import { paintJetties } from './places/coast';
import { places } from './places/places';
import { paintSquares } from './places/settle';
import { paintCompass } from './sea/compass';
import { seafaring } from './sea/seafaring';

const SCENERY = [peaks, foothills, forests, undergrowth, lilyPads, places, seafaring];

/** The map, from the bottom up. */
export const LAYERS: Record<string, Drawing> = {
  water: paintWater,
  compass: paintCompass,
  cliffs: paintCliffs,
  land: paintLand,
  ice: paintFrozenLake,
  lava: paintFissures,
  fields: paintFields,
  roads: paintRoads,
  squares: paintSquares,
  bridges: paintBridges,
  jetties: paintJetties,
  scenery: (pen) => scene(SCENERY.flatMap((figures) => figures()))(pen),
};
