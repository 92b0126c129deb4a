import attempt from 'lodash/attempt';
import isError from 'lodash/isError';
import { z } from 'zod';

import { MEGABYTE } from '@/lib/limits';
import type { PickedFile } from '@/platform/handover.types';

import { type Backup, BACKUP_HEADER, backupSchema } from './format';

const LIMIT_MB = 32;

const REFUSALS = {
  tooLarge: `This file is over ${LIMIT_MB} MB, which is too large for a backup.`,
  unopened: 'This file could not be opened as text.',
  empty: 'This file is empty.',
  foreign: 'This file is not a Wildmark backup.',
  encoding: 'This backup was saved in another text encoding. Save it as UTF-8 and try again.',
  broken: 'This backup is cut short or damaged: it is no longer valid JSON.',
  newer: 'This backup was made by a newer Wildmark. Update the app to import it.',
};

const headerSchema = z.object({
  app: z.literal(BACKUP_HEADER.app),
  format: z.unknown().optional(),
});
const OUR_HEADER = new RegExp(`"app"\\s*:\\s*"${BACKUP_HEADER.app}"`);

/** What UTF-16 and the older code pages leave behind when they are read as UTF-8. */
const MISREAD = /[\0\uFFFD]/;

type Reading = { backup: Backup; refusal?: undefined } | { backup?: undefined; refusal: string };

function parseBackup(text: string): Reading {
  if (!text) return { refusal: REFUSALS.empty };
  if (!OUR_HEADER.test(text.replaceAll('\0', ''))) return { refusal: REFUSALS.foreign };
  if (MISREAD.test(text)) return { refusal: REFUSALS.encoding };
  const json: unknown = attempt(JSON.parse, text);
  if (isError(json)) return { refusal: REFUSALS.broken };

  const header = headerSchema.safeParse(json).data;
  if (!header) return { refusal: REFUSALS.foreign };
  if (Number(header.format) > BACKUP_HEADER.format) return { refusal: REFUSALS.newer };

  const { data: backup, error } = backupSchema.safeParse(json);
  if (backup) return { backup };
  const { path = [], message = '' } = error.issues[0] ?? {};
  return { refusal: `This backup is damaged at ${z.core.toDotPath(path)}. ${message}.` };
}

/** The whole backup in a file, or else why not, in the words that the player reads. */
export async function readBackup(file: Pick<PickedFile, 'size' | 'text'>): Promise<Reading> {
  if (file.size > LIMIT_MB * MEGABYTE) return { refusal: REFUSALS.tooLarge };
  return file.text().then(
    // Trimming also takes off a byte order mark.
    (text) => parseBackup(text.trim()),
    () => ({ refusal: REFUSALS.unopened }),
  );
}
