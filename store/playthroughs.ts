import { nanoid } from '@reduxjs/toolkit';

import { edit, type Editor } from './edit';
import { tableIn } from './records';
import { TABLE_NAMES, TABLES, type TableName } from './schema';
import { type Playthrough, selectPlaythroughs } from './select';
import { changeSettings } from './settings';
import type { RootState } from './store';
import { sizeOf } from './table';

export function listPlaythrough(editor: Editor, { id, name, createdAt }: Playthrough) {
  editor.set('playthroughs', id, { name, createdAt });
}

export function erasePlaythrough(editor: Editor, id: string) {
  editor.set('playthroughs', id, null);
  for (const name of TABLE_NAMES) if (!TABLES[name].shared) editor.within(id).clear(name);
}

/** Adds an empty playthrough and switches to it. */
export const addPlaythrough = (name: string) =>
  edit((editor, state) => {
    const earlier = selectPlaythroughs(state);
    const createdAt = Math.max(Date.now(), ...earlier.map((other) => other.createdAt + 1));
    const added = { id: nanoid(10), name, createdAt };
    for (const playthrough of [...earlier, added]) listPlaythrough(editor, playthrough);
    editor.set('settings', 'playthroughId', added.id);
  });

export const renamePlaythrough = (playthrough: Playthrough, name: string) =>
  edit((editor) => listPlaythrough(editor, { ...playthrough, name }));

export const switchPlaythrough = (playthroughId: string) => changeSettings({ playthroughId });

/** If it was the active one, the oldest that is left takes over. */
export const deletePlaythrough = (id: string) => edit((editor) => erasePlaythrough(editor, id));

/** Why a playthrough cannot take this name beside these others. */
export function nameProblem(name: string, others: readonly Playthrough[]): string | undefined {
  if (!name) return 'Give it a name.';
  const taken = others.some((other) => other.name.toLowerCase() === name.toLowerCase());
  return taken ? 'Another playthrough has this name.' : undefined;
}

/** How much one playthrough holds. */
export function selectHoldings(state: RootState, playthroughId: string) {
  const count = (name: TableName) => sizeOf(tableIn(state.records, name, playthroughId));
  return {
    found: count('found'),
    objectives: count('objectives'),
    pins: count('pins'),
    markerNotes: count('markerNotes'),
    planItems: count('planItems'),
  };
}

export type Holdings = ReturnType<typeof selectHoldings>;
