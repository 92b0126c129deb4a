import type { ColouredCategory } from '../catalog';
import type { Point } from '../geometry';
import { NAMED_HUES } from '../palette';

/** The player's own pins are filtered and counted like a category of the game's. */
export const OWN_PINS: ColouredCategory = {
  id: 'wildmark:own-pins',
  kind: 'marker',
  name: 'My pins',
  icon: 'star',
  colour: NAMED_HUES.Orange,
  sort: Infinity,
};

/** MaterialCommunityIcons names, by what a screen reader calls them. */
export const OWN_PIN_ICONS = {
  Star: 'star',
  Home: 'home',
  Camp: 'campfire',
  Loot: 'treasure-chest',
  Ore: 'pickaxe',
  Plant: 'sprout',
  Fish: 'fish',
  Beast: 'paw',
  Danger: 'skull',
  Mystery: 'help',
};

export interface NamedPoint extends Point {
  id: string;
  name: string;
}

export const blankPin = ({ x, y }: Point) => {
  return { x, y, name: '', note: '', icon: OWN_PINS.icon, colour: OWN_PINS.colour };
};

export const ownPinName = ({ name }: NamedPoint) => name.trim() || 'My pin';
