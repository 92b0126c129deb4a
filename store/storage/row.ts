import attempt from 'lodash/attempt';
import isPlainObject from 'lodash/isPlainObject';
import pickBy from 'lodash/pickBy';
import { z } from 'zod';

import { dateSchema, isDate, settingsSchema, type TableName, valueSchemas } from '../schema';
import { type Bucket, EMPTY, idOf, isKey } from '../table';

/** One bucket as storage holds it. */
export interface Row {
  text: string | null;
  /** The records that could be read from the text. */
  bucket: Bucket;
  damaged: boolean;
}

export const EMPTY_ROW = '{}';

const settingSchemas = new Map<string, z.ZodType>(Object.entries(settingsSchema.shape));
const tickIdSchema = z.tuple([z.string(), z.string()]);

function isRecord(name: TableName, key: string, value: unknown): boolean {
  if (!isKey(key)) return false;
  if (name === 'objectives' && !tickIdSchema.safeParse(attempt(JSON.parse, idOf(key))).success) {
    return false;
  }
  const schema = (name === 'settings' && settingSchemas.get(idOf(key))) || valueSchemas[name];
  // Nearly every record is a date, and the first screen waits for all of them.
  return schema === dateSchema ? isDate(value) : schema.safeParse(value).success;
}

function parseObject(text: string) {
  const parsed: unknown = attempt(JSON.parse, text);
  return isPlainObject(parsed) ? (parsed as Record<string, unknown>) : undefined;
}

/** The records that are still whole in a row that was cut short or garbled. */
function salvage(text: string): Record<string, unknown> {
  const pieces = text.replaceAll(',"#', '}\n{"#').split('\n');
  return Object.assign({}, ...pieces.map(parseObject));
}

export function parseRow(name: TableName, text: string | null): Row {
  if (text === null) return { text, bucket: EMPTY, damaged: false };
  const whole = parseObject(text);
  const damaged = !whole || !Object.keys(whole).every((key) => isRecord(name, key, whole[key]));
  const readable = damaged
    ? pickBy(whole ?? salvage(text), (value, key) => isRecord(name, key, value))
    : whole;
  return { text, bucket: readable as Bucket, damaged };
}

/** On iOS a longer row has a file to itself, and a shorter one lives in an index of all rows. */
const IOS_INLINE_LENGTH = 1024;

/** Android writes a row of any size, but reads back only 2 MB, at up to three bytes a character. */
const LONGEST_ROW = 600_000;

export function printRow(bucket: Bucket | null, replacing: string | null): string {
  if (!bucket) return EMPTY_ROW;
  const text = JSON.stringify(bucket);
  if (text.length > LONGEST_ROW) throw new RangeError('No space for this much text in one row.');
  // iOS deletes a shrinking row's file before it saves the index, and a crash between the two
  // would lose the row. So a row that has a file keeps it.
  const hasFile = (replacing?.length ?? 0) > IOS_INLINE_LENGTH;
  return hasFile ? text.padEnd(IOS_INLINE_LENGTH + 1) : text;
}
