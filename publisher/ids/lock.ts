import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { z } from 'zod';

import { writeWhole } from '../files';
import type { Report } from '../problems';
import { SOURCE_TABLES } from '../tables/columns';

export const LOCK_FILE = 'wildmark.lock';

const line = z.object({ scale: z.number(), offset: z.number() });

/** A made id, with what is needed to know its row again. */
const lockedSchema = z.object({
  id: z.string().min(1),
  name: z.string(),
  /** Its category, or its quest. */
  within: z.string().optional(),
  /** Hashes of the cells that describe it, and of the whole row. They tell namesakes apart. */
  details: z.string().optional(),
  cells: z.string().optional(),
  at: z.object({ x: z.number(), y: z.number() }).optional(),
  /** A hash of a marker's or an objective's lesser cells, which tells twins apart. */
  rest: z.string().optional(),
  /** For another row with namesakes, a hash of each cell, which shows how many have changed. */
  parts: z.string().optional(),
  /** An objective's place in its quest. */
  step: z.number().optional(),
  /** Its row has been removed. The id waits for that row's return, and goes to no other. */
  gone: z.boolean().optional(),
});

/** The map that the markers' positions are pixels of. */
const frameSchema = z.object({
  width: z.number(),
  height: z.number(),
  projection: z.object({ x: line, y: line }),
});

const lockSchema = z.object({
  frame: frameSchema.optional(),
  ids: z.partialRecord(z.enum(SOURCE_TABLES), z.array(lockedSchema)),
});

export type Locked = z.infer<typeof lockedSchema>;
export type Traits = Omit<Locked, 'id' | 'gone'>;
export type Frame = z.infer<typeof frameSchema>;
export type Lock = z.infer<typeof lockSchema>;

const storedText = (root: string) =>
  existsSync(join(root, LOCK_FILE)) ? readFileSync(join(root, LOCK_FILE), 'utf8') : undefined;

export function readLock(root: string, report: Report): Lock {
  const text = storedText(root);
  try {
    // Trimming also drops a byte order mark.
    if (text !== undefined) return lockSchema.parse(JSON.parse(text.trim()));
  } catch {
    const advice = "Players' progress hangs on its ids: restore it from version control.";
    report('error', { file: LOCK_FILE }, `This is damaged, or has a merge conflict. ${advice}`);
  }
  return { ids: {} };
}

/** A line an id, in order, so that version control shows each change and merges most of them. */
function lockText({ frame, ids }: Lock) {
  const tables = SOURCE_TABLES.flatMap((table) => {
    const lines = (ids[table] ?? []).map((locked) => JSON.stringify(locked)).sort();
    return lines.length > 0 ? `"${table}": [\n${lines.join(',\n')}\n]` : [];
  });
  if (tables.length === 0) return undefined;
  return `{\n"frame": ${JSON.stringify(frame)},\n"ids": {\n${tables.join(',\n')}\n}}\n`;
}

/** Says whether it wrote. A source whose rows all have ids is never written to. */
export async function saveLock(root: string, lock: Lock): Promise<boolean> {
  const text = lockText(lock);
  if (text === undefined || text === storedText(root)?.replaceAll('\r', '')) return false;
  await writeWhole(join(root, LOCK_FILE), text);
  return true;
}
