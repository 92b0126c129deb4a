import isEqual from 'lodash/isEqual';

import { type Patch, type Records, recordsChanged, tableIn, tablePath } from './records';
import type { TableName, Value } from './schema';
import { selectActivePlaythrough } from './select';
import type { RootState, Thunk } from './store';
import { bucketNumber, idsOf, keyOf } from './table';

/** Takes a change back. Records that have changed again since are left as they are. */
export type Undo = () => void;

export interface Editor {
  /** Null deletes the record. */
  set<Name extends TableName>(name: Name, id: string, value: Value<Name> | null): void;
  /** Whether the record exists, as this edit has left it so far. */
  has(name: TableName, id: string): boolean;
  clear(name: TableName): void;
  /** The same edit, continued in another playthrough. */
  within(playthroughId: string): Editor;
}

function put(
  patch: Patch,
  path: string,
  bucket: string | number,
  key: string,
  value: Value | null,
) {
  ((patch[path] ??= {})[bucket] ??= {})[key] = value;
}

function createEditor(records: Records, patch: Patch, playthroughId: string): Editor {
  const set: Editor['set'] = (name, id, value) =>
    put(patch, tablePath(name, playthroughId), bucketNumber(name, id), keyOf(id), value);
  return {
    set,
    has(name, id) {
      const [path, bucket, key] = [
        tablePath(name, playthroughId),
        bucketNumber(name, id),
        keyOf(id),
      ];
      const edited = patch[path]?.[bucket]?.[key];
      return edited !== null && (edited ?? records[path]?.[bucket]?.[key]) !== undefined;
    },
    clear: (name) =>
      idsOf(tableIn(records, name, playthroughId)).forEach((id) => set(name, id, null)),
    within: (otherId) => createEditor(records, patch, otherId),
  };
}

/**
 * Shows and saves the part of a patch that changes something and, given `expected`, that finds those
 * values in place. Returns the patch that reverses it.
 */
const apply =
  (patch: Patch, expected?: Patch): Thunk<Patch> =>
  (dispatch, getState, saver) => {
    const { records } = getState();
    const forward: Patch = {};
    const back: Patch = {};
    for (const [path, buckets] of Object.entries(patch)) {
      for (const [bucket, values] of Object.entries(buckets)) {
        for (const [key, value] of Object.entries(values)) {
          const current = records[path]?.[bucket]?.[key] ?? null;
          if (isEqual(current, value)) continue;
          if (expected && !isEqual(current, expected[path]?.[bucket]?.[key])) continue;
          put(forward, path, bucket, key, value);
          put(back, path, bucket, key, current);
        }
      }
    }
    if (Object.keys(forward).length > 0) {
      saver?.save(forward);
      dispatch(recordsChanged(forward));
    }
    return back;
  };

/** The one way to change records: all that `describe` sets is shown, saved and undone as a whole. */
export const edit =
  (describe: (editor: Editor, state: RootState) => void): Thunk<Undo> =>
  (dispatch, getState) => {
    const state = getState();
    const patch: Patch = {};
    describe(createEditor(state.records, patch, selectActivePlaythrough(state).id), state);
    const back = dispatch(apply(patch));
    return () => void dispatch(apply(back, patch));
  };

type MarkTable = 'found' | 'objectives' | 'favourites';

/** Sets or clears dated marks. One that is already set keeps its date. */
export const setMarks = (name: MarkTable, ids: readonly string[], marked: boolean) =>
  edit((editor) => {
    const date = marked ? Date.now() : null;
    for (const id of ids) if (editor.has(name, id) !== marked) editor.set(name, id, date);
  });

/** Decides from the store and not from the last render, so that fast taps all count. */
export const toggleMark = (name: MarkTable, id: string) =>
  edit((editor) => editor.set(name, id, editor.has(name, id) ? null : Date.now()));
