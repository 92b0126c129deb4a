import type { Catalog } from '../catalog';
import { questMarkers } from '../quests';
import type { MapRequest } from '../routes';
import type { Marker, Objective } from '../schema';
import { OWN_PINS, type NamedPoint } from './ownPins';

/** The markers that the Map highlights, and what its chip calls them. */
export interface Focus {
  label: string;
  markers: readonly Marker[];
  /** In place of markers. */
  ownPins?: readonly NamedPoint[];
}

/** What some requests need to know about the player. */
interface Progress {
  isFound: (markerId: string) => boolean;
  nextSteps?: readonly Objective[];
  missingEntryIds?: readonly string[];
  ownPins?: readonly NamedPoint[];
}

const sourcesOf = (catalog: Catalog, entryIds: readonly string[]) => [
  ...new Set(entryIds.flatMap(catalog.sourcesOf)),
];

const within = (region: string | undefined, markers: readonly Marker[]) =>
  region === undefined ? markers : markers.filter((marker) => (marker.region ?? '') === region);

function namedAfterMarkers(markers: readonly Marker[]): Focus {
  const name = markers[0]?.name;
  const alike = name && markers.every((marker) => marker.name === name);
  return { label: alike ? name : 'Marked places', markers };
}

function notYetFound(
  catalog: Catalog,
  categoryId: string,
  region: string | undefined,
  { isFound }: Progress,
): Focus {
  const markers = within(region, catalog.markersIn(categoryId)).filter(
    ({ id, collectible }) => collectible && !isFound(id),
  );
  const { name } = catalog.markerCategory(categoryId);
  return { label: region ? `${name} left in ${region}` : `${name} left to find`, markers };
}

function lookUp(catalog: Catalog, request: MapRequest, progress: Progress): Focus | undefined {
  const { focus, named, quest, entry, gather, missing, region, plan, steps, pins } = request;
  if (focus) return namedAfterMarkers(catalog.markersWithIds(focus));
  if (named !== undefined) return namedAfterMarkers(catalog.markersNamed(named));
  if (missing !== undefined) return notYetFound(catalog, missing, region, progress);
  if (quest !== undefined) {
    return { label: catalog.quest(quest)?.name ?? '', markers: questMarkers(catalog, quest) };
  }
  if (entry !== undefined) {
    return {
      label: catalog.entry(entry)?.name ?? '',
      markers: within(region, catalog.markersOf(entry)),
    };
  }
  if (gather) return { label: 'Where to gather', markers: sourcesOf(catalog, gather) };
  if (plan) {
    return { label: 'Craft plan', markers: sourcesOf(catalog, progress.missingEntryIds ?? []) };
  }
  if (pins) return { label: OWN_PINS.name, markers: [], ownPins: progress.ownPins };
  if (steps) {
    const ids = progress.nextSteps?.flatMap(({ markerIds }) => markerIds) ?? [];
    return { label: 'Next steps', markers: catalog.markersWithIds(ids) };
  }
  return undefined;
}

export function resolveFocus(catalog: Catalog, request: MapRequest, progress: Progress) {
  const focus = lookUp(catalog, request, progress);
  return focus && { ...focus, label: request.label ?? focus.label };
}
