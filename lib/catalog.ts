import once from 'lodash/once';
import sortBy from 'lodash/sortBy';

import { groupBy, groupByEach, indexBy } from './collections';
import type { MapExtent } from './geometry';
import { hueFor, UNKNOWN_TIER_COLOUR } from './palette';
import type { Category, Content, Manifest, Marker, Tier } from './schema';

export type ColouredCategory = Category & { colour: string };

const NONE: readonly never[] = [];

function lookup<Key, Row>(build: () => Map<Key, Row>) {
  const index = once(build);
  return (key: Key | undefined) => (key === undefined ? undefined : index().get(key));
}

function listing<Key, Row>(build: () => Map<Key, Row[]>) {
  const index = once(build);
  return (key: Key): readonly Row[] => index().get(key) ?? NONE;
}

/** The categories of one kind. Rows that name an unlisted one get it all the same, at the end. */
function categorise<Row extends { categoryId: string }>(
  declared: Category[],
  kind: Category['kind'],
  rows: Row[],
) {
  const members = once(() => groupBy(rows, (row) => row.categoryId));
  const unlisted = (id: string): ColouredCategory => {
    return { id, kind, name: id, icon: '', sort: Infinity, colour: hueFor(id.length) };
  };
  const byId = once(() => {
    const listed = sortBy(declared, 'sort')
      .filter((category) => category.kind === kind)
      .map((category) => ({ ...category, colour: category.colour ?? hueFor(category.sort) }));
    return indexBy([...listed, ...[...members().keys()].map(unlisted)], ({ id }) => id);
  });
  return {
    all: once((): readonly ColouredCategory[] => [...byId().values()]),
    one: (id: string) => byId().get(id) ?? unlisted(id),
    members: listing(members),
  };
}

/**
 * Installed content with every way of looking it up. Each index is built on first use, so that
 * start-up pays only for the map's.
 */
export function createCatalog(content: Content, manifest: Manifest) {
  const { entries, markers, objectives, loreNotes } = content;
  const map: MapExtent = {
    width: manifest.mapWidth,
    height: manifest.mapHeight,
    maxZoom: manifest.maxZoom,
  };
  const markerCategories = categorise(content.categories, 'marker', markers);
  const entryCategories = categorise(content.categories, 'entry', entries);
  const listedTier = lookup(() => indexBy(content.tiers, ({ level }) => level));
  const recipes = once(() => content.recipes.filter(({ ingredients }) => ingredients.length > 0));

  const marker = lookup(() => indexBy(markers, ({ id }) => id));
  const markersByName = once(() => groupBy(markers, ({ name }) => name));
  const markersWithIds = (ids: readonly string[]) =>
    [...new Set(ids)].flatMap((id) => marker(id) ?? []);
  const entry = lookup(() => indexBy(entries, ({ id }) => id));
  const markersLinkedTo = listing(() => groupBy(markers, ({ entryId }) => entryId));
  const markersOf = (entryId: string): Marker[] => [
    ...new Set([...markersWithIds(entry(entryId)?.markerIds ?? NONE), ...markersLinkedTo(entryId)]),
  ];
  const droppedBy = listing(() =>
    groupByEach(entries, ({ drops }) => drops?.map(({ entryId }) => entryId) ?? NONE),
  );

  return {
    manifest,
    map,
    game: content.game ?? {},
    mapLabels: content.mapLabels ?? NONE,

    markers,
    marker,
    /** The markers that exist among these ids, each once. */
    markersWithIds,
    markerCategories: markerCategories.all,
    markerCategory: markerCategories.one,
    markersIn: markerCategories.members,
    markersByName,
    markersNamed: listing(markersByName),

    entries,
    entry,
    entryNamed: lookup(() => indexBy(entries, ({ name }) => name)),
    entryCategories: entryCategories.all,
    entryCategory: entryCategories.one,
    entriesIn: entryCategories.members,
    tier: (level: number): Tier =>
      listedTier(level) ?? { level, name: '', colour: UNKNOWN_TIER_COLOUR },
    /** Where an entry is found: the markers that it lists, and those that point at it. */
    markersOf,
    droppedBy,
    /** Where an entry can be had: its own markers, and those of whatever drops it. */
    sourcesOf: (entryId: string): Marker[] => [
      ...new Set([entryId, ...droppedBy(entryId).map(({ id }) => id)].flatMap(markersOf)),
    ],

    /** A recipe without ingredients is as if it were not there. */
    recipesFor: listing(() => groupBy(recipes(), ({ outputEntryId }) => outputEntryId)),
    recipesUsing: listing(() =>
      groupByEach(recipes(), ({ ingredients }) => ingredients.map(({ entryId }) => entryId)),
    ),

    quests: once(() => sortBy(content.quests, 'sort')),
    quest: lookup(() => indexBy(content.quests, ({ id }) => id)),
    objectivesOf: listing(() => groupBy(sortBy(objectives, 'order'), ({ questId }) => questId)),
    objectivesAt: listing(() => groupByEach(objectives, ({ markerIds }) => markerIds)),

    notes: loreNotes,
    note: lookup(() => indexBy(loreNotes, ({ id }) => id)),
    notesAt: listing(() => groupBy(loreNotes, ({ markerId }) => markerId)),
  };
}

export type Catalog = ReturnType<typeof createCatalog>;
