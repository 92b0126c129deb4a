import type { Catalog } from '../catalog';
import type { Marker } from '../schema';
import { createSearchIndex } from '../search';
import { ownPinName, type NamedPoint } from './ownPins';

/** One row of the map's search: all the markers that share a name, or one of the player's pins. */
type Place<Pin> = { name: string } & ({ markers: readonly Marker[] } | { pin: Pin });

export function indexPlaces<Pin extends NamedPoint>(catalog: Catalog, ownPins: readonly Pin[]) {
  const places: Place<Pin>[] = ownPins.map((pin) => ({ name: ownPinName(pin), pin }));
  catalog.markersByName().forEach((markers, name) => places.push({ name, markers }));
  return createSearchIndex(places, ({ name }) => name);
}
