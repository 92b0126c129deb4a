import { splitPath } from '../records';
import { isTableName, playthroughIdSchema, TABLES } from '../schema';

/** The newest stored format that this app reads, and the one that it writes. */
export const STORED_FORMAT = 1;

export const ROW_PREFIX = 'records/';
export const FORMAT_KEY = `${ROW_PREFIX}format`;
/** While this row exists, the staged rows count in place of the ones that they are to replace. */
export const COMMIT_KEY = `${ROW_PREFIX}commit`;
export const STAGED_PREFIX = `${ROW_PREFIX}staged/`;
export const UNREADABLE_PREFIX = `${ROW_PREFIX}unreadable/`;

/** Names one bucket of one table, such as `found@first/17`. */
export type Address = string;

export const addressOf = (path: string, number: string): Address => `${path}/${number}`;

/** Undefined for anything that is not a bucket of a table that this app knows. */
export function splitAddress(address: Address) {
  const [, path = '', number = ''] = /^([^/]+)\/(\d+)$/.exec(address) ?? [];
  const { name, playthroughId } = splitPath(path);
  if (!isTableName(name)) return undefined;
  const fits = TABLES[name].shared
    ? playthroughId === undefined
    : playthroughIdSchema.safeParse(playthroughId).success;
  return fits ? { name, path, number } : undefined;
}

/** The addresses that these storage keys hold under a prefix. */
export const addressesIn = (keys: readonly string[], prefix: string): Address[] =>
  keys
    .filter((key) => key.startsWith(prefix))
    .map((key) => key.slice(prefix.length))
    .filter(splitAddress);
