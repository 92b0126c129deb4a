import { buildContent } from '@/publisher/content/build';
import { createIdentifier } from '@/publisher/ids/identify';
import type { Frame, Lock } from '@/publisher/ids/lock';
import { IDENTITY } from '@/publisher/map/transform';
import { SOURCE_TABLES } from '@/publisher/tables/columns';
import { readRecords } from '@/publisher/tables/json';
import { rowsOf } from '@/publisher/tables/sheet';

const NO_PICTURES = { resolve() {}, namedAfter() {} };
const ANY_FRAME = { width: 2048, height: 2048, projection: IDENTITY };

/** What `check` makes of some tables and a lock, with no file read or written. */
export function editionOf(source, stored: Lock, frame: Frame = ANY_FRAME, hasMap = true) {
  const errors = [];
  const report = (severity, place, message) => {
    if (severity === 'error') errors.push({ ...place, message });
  };
  const tables = Object.fromEntries(
    SOURCE_TABLES.map((file) => {
      const rows = rowsOf(readRecords(source[file] ?? [], { file }, report), file, {}, report);
      return [file, { rows, isComplete: true }];
    }),
  );
  const { identify, lock, inferences } = createIdentifier(stored, frame, { hasMap });
  const content = buildContent({
    tables,
    markers: tables.markers.rows.map((row) => ({
      row,
      at: { x: row.cell('x'), y: row.cell('y') },
    })),
    labels: [],
    extent: frame,
    pictures: NO_PICTURES,
    identify,
  });
  // The lock file keeps its records by id, not in the order of the rows.
  for (const records of Object.values(lock.ids)) records.sort((a, b) => (a.id < b.id ? -1 : 1));
  return { content, lock, errors, inferences: inferences() };
}
