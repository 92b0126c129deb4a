import { z } from 'zod';

import { ACCENT_NAMES, MARKER_SCALE, PIN_STYLES, THEME_CHOICES } from '@/lib/appearance';

const YEAR_10000 = Date.UTC(10_000, 0);

/** Milliseconds since 1970, within the years that ISO 8601 writes with four digits. */
export const isDate = (value: unknown) =>
  typeof value === 'number' && value >= 0 && value < YEAR_10000 && Number.isInteger(value);

export const dateSchema = z.number().refine(isDate, 'Expected a date from 1970 on');
export const amountSchema = z.int().min(1);

/** Playthrough ids become part of storage keys. */
export const playthroughIdSchema = z.string().regex(/^[\w-]{1,40}$/);

export const pinSchema = z.object({
  name: z.string(),
  note: z.string(),
  icon: z.string(),
  colour: z.string(),
  x: z.number(),
  y: z.number(),
});

export const cameraSchema = z.object({ x: z.number(), y: z.number(), zoom: z.number() });

export const settingsSchema = z.object({
  markerScale: z.number().min(MARKER_SCALE.min).max(MARKER_SCALE.max),
  pinStyle: z.enum(PIN_STYLES),
  hiddenCategoryIds: z.array(z.string()).readonly(),
  hideFound: z.boolean(),
  theme: z.enum(THEME_CHOICES),
  accent: z.enum(ACCENT_NAMES),
  playthroughId: playthroughIdSchema,
});

/** What each table holds under an id. */
export const valueSchemas = {
  found: dateSchema,
  objectives: dateSchema,
  pins: pinSchema,
  markerNotes: z.string(),
  planItems: z.object({ quantity: amountSchema, order: z.int() }),
  owned: amountSchema,
  gathered: z.literal(true),
  favourites: dateSchema,
  recipes: z.string(),
  playthroughs: z.object({ name: z.string(), createdAt: dateSchema }),
  settings: z.union(Object.values(settingsSchema.shape)),
  camera: cameraSchema,
};

export type TableName = keyof typeof valueSchemas;
export type Value<Name extends TableName = TableName> = z.infer<(typeof valueSchemas)[Name]>;
export type Settings = z.infer<typeof settingsSchema>;

/** Bucket counts are part of the stored format: a record is looked for where they put it. */
export const TABLES: Record<TableName, { buckets: number; shared: boolean }> = {
  found: { buckets: 256, shared: false },
  objectives: { buckets: 64, shared: false },
  pins: { buckets: 32, shared: false },
  markerNotes: { buckets: 32, shared: false },
  planItems: { buckets: 8, shared: false },
  owned: { buckets: 8, shared: false },
  gathered: { buckets: 8, shared: false },
  favourites: { buckets: 32, shared: true },
  recipes: { buckets: 8, shared: true },
  playthroughs: { buckets: 1, shared: true },
  settings: { buckets: 1, shared: true },
  camera: { buckets: 1, shared: true },
};

export const isTableName = (name: string): name is TableName => Object.hasOwn(TABLES, name);

export const TABLE_NAMES = Object.keys(TABLES).filter(isTableName);

/** The most characters that a field for a name or a note takes. */
export const TEXT_LIMITS = { name: 60, note: 2000 } as const;
