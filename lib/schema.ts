import { z } from 'zod';

/** The newest bundle format that this app reads. */
export const CONTENT_FORMAT = 1;

const optional = <Schema extends z.ZodType>(schema: Schema) =>
  z.preprocess((value) => value ?? undefined, schema.optional()).optional();

const id = z.string().min(1);
const ids = z.array(id);
const text = z.string();
const quantity = z.int().min(1);
const colour = z.string().regex(/^#([0-9a-f]{3}|[0-9a-f]{6}|[0-9a-f]{8})$/i, {
  error: 'Expected a hex colour such as #3F8F4A',
});

export const manifestSchema = z.object({
  version: z.string().min(1),
  publishedAt: z.iso.datetime({ offset: true, local: true }),
  bundleUrl: z.string().min(1),
  sha256: z.string().regex(/^[0-9a-f]{64}$/i),
  tileVersion: z.string().min(1),
  mapWidth: z.int().min(1),
  mapHeight: z.int().min(1),
  maxZoom: z.int().min(0).max(20),
  /** The size of all tiles and pictures together. */
  offlineBytes: optional(z.int().min(0)),
});

/** One row of each table in `content.json`. */
export const rowSchemas = {
  categories: z.object({
    id,
    kind: z.enum(['marker', 'entry']),
    name: text,
    icon: text,
    sort: z.int(),
    colour: optional(colour),
  }),
  tiers: z.object({ level: z.int(), name: text, colour }),
  entries: z.object({
    id,
    categoryId: id,
    name: text,
    tier: z.int(),
    description: text,
    imageKey: optional(text),
    stats: z.record(text, z.union([z.number(), text])),
    craftable: z.boolean(),
    markerIds: ids,
    drops: optional(z.array(z.object({ entryId: id, note: optional(text) }))),
  }),
  recipes: z.object({
    id,
    outputEntryId: id,
    outputQty: quantity,
    station: optional(text),
    label: optional(text),
    ingredients: z.array(z.object({ entryId: id, qty: quantity })),
  }),
  markers: z.object({
    id,
    categoryId: id,
    name: text,
    description: text,
    x: z.number(),
    y: z.number(),
    entryId: optional(text),
    collectible: z.boolean(),
    region: optional(text),
    imageKey: optional(text),
  }),
  quests: z.object({
    id,
    name: text,
    description: text,
    sort: z.int(),
    icon: optional(text),
    group: optional(text),
    requires: optional(ids),
    details: optional(text),
  }),
  objectives: z.object({
    id,
    questId: id,
    order: z.int(),
    text,
    markerIds: ids,
    details: optional(text),
  }),
  loreNotes: z.object({
    id,
    title: text,
    body: text,
    markerId: optional(text),
    group: optional(text),
  }),
  mapLabels: z.object({
    text,
    x: z.number(),
    y: z.number(),
    minZoom: optional(z.number()),
    maxZoom: optional(z.number()),
  }),
};

export const CONTENT_TABLES = z.object(rowSchemas).keyof().options;

export const gameSchema = z.object({
  name: optional(text),
  publisher: optional(text),
  credits: optional(z.union([text, z.array(text).transform((lines) => lines.join('\n\n'))])),
  mapBackground: optional(colour),
  sample: optional(z.boolean()),
});

export const contentSchema = z.object({
  format: optional(z.int().min(1)),
  game: optional(gameSchema),
  categories: z.array(rowSchemas.categories),
  tiers: z.array(rowSchemas.tiers),
  entries: z.array(rowSchemas.entries),
  recipes: z.array(rowSchemas.recipes),
  markers: z.array(rowSchemas.markers),
  quests: z.array(rowSchemas.quests),
  objectives: z.array(rowSchemas.objectives),
  loreNotes: z.array(rowSchemas.loreNotes),
  mapLabels: optional(z.array(rowSchemas.mapLabels)),
});

export type TableName = keyof typeof rowSchemas;
export type Row<Table extends TableName> = z.infer<(typeof rowSchemas)[Table]>;

export type Manifest = z.infer<typeof manifestSchema>;
export type Content = z.infer<typeof contentSchema>;
export type Game = z.infer<typeof gameSchema>;
export type Category = Row<'categories'>;
export type Tier = Row<'tiers'>;
export type Entry = Row<'entries'>;
export type Recipe = Row<'recipes'>;
export type Marker = Row<'markers'>;
export type Quest = Row<'quests'>;
export type Objective = Row<'objectives'>;
export type LoreNote = Row<'loreNotes'>;
export type MapLabel = Row<'mapLabels'>;
