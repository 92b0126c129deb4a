import { z } from 'zod';

import {
  amountSchema,
  cameraSchema,
  isDate,
  pinSchema,
  playthroughIdSchema,
  settingsSchema,
} from '../schema';

/** What marks a file as one of our backups, and the newest format that this app reads. */
export const BACKUP_HEADER = { app: 'Wildmark', format: 1 } as const;

const id = z.string().min(1);
const NOT_A_DATE = 'Expected a date such as 2027-01-07T12:00:00Z';
const moment = z
  .string()
  .overwrite((text) => text.replace(' ', 'T'))
  .check(z.iso.datetime({ offset: true, error: NOT_A_DATE }))
  .refine((text) => isDate(Date.parse(text)), NOT_A_DATE);

const playthroughSchema = z.object({
  id: playthroughIdSchema,
  name: z.string().min(1),
  createdAt: moment,
  found: z.array(z.object({ markerId: id, foundAt: moment })),
  objectives: z.array(z.object({ questId: id, objectiveId: id, doneAt: moment })),
  pins: z.array(pinSchema.extend({ id })),
  markerNotes: z.array(z.object({ markerId: id, note: z.string() })),
  plan: z.object({
    items: z.array(z.object({ entryId: id, quantity: amountSchema })),
    owned: z.array(z.object({ entryId: id, quantity: amountSchema })),
    gathered: z.array(id),
  }),
});

export const backupSchema = z.object({
  app: z.literal(BACKUP_HEADER.app),
  format: z.literal(BACKUP_HEADER.format),
  exportedAt: moment,
  game: z.string().nullish(),
  settings: settingsSchema.partial(),
  camera: cameraSchema.nullish(),
  favourites: z.array(z.object({ entryId: id, addedAt: moment })),
  recipeChoices: z.array(z.object({ entryId: id, recipeId: id })),
  playthroughs: z
    .array(playthroughSchema)
    .min(1)
    .refine(
      (all) => new Set(all.map((playthrough) => playthrough.id)).size === all.length,
      'Two have the same id',
    ),
});

export type Backup = z.infer<typeof backupSchema>;
export type PlaythroughBackup = z.infer<typeof playthroughSchema>;
