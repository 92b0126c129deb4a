import { edit, type Editor, type Undo } from '../edit';
import { flushRecords, selectHealth, type Trouble } from '../health';
import { tickId } from '../objectives';
import { nextOrder } from '../plan';
import { erasePlaythrough, listPlaythrough } from '../playthroughs';
import { tableIn } from '../records';
import { TABLE_NAMES, TABLES } from '../schema';
import { selectActivePlaythrough, selectPlaythroughs } from '../select';
import { CAMERA_ID } from '../settings';
import type { RootState, Thunk } from '../store';
import type { Backup, PlaythroughBackup } from './format';

type Adder = Editor['set'];

/** Sets only the records that are not there. */
function adderFor(editor: Editor): Adder {
  return (name, id, value) => {
    if (!editor.has(name, id)) editor.set(name, id, value);
  };
}

function addPlaythroughRecords(add: Adder, from: PlaythroughBackup, firstOrder: number) {
  add('playthroughs', from.id, { name: from.name, createdAt: Date.parse(from.createdAt) });
  for (const { markerId, foundAt } of from.found) add('found', markerId, Date.parse(foundAt));
  for (const { questId, objectiveId, doneAt } of from.objectives) {
    add('objectives', tickId(questId, objectiveId), Date.parse(doneAt));
  }
  for (const { id, ...details } of from.pins) add('pins', id, details);
  for (const { markerId, note } of from.markerNotes) add('markerNotes', markerId, note);
  for (const [index, { entryId, quantity }] of from.plan.items.entries()) {
    add('planItems', entryId, { quantity, order: firstOrder + index });
  }
  for (const { entryId, quantity } of from.plan.owned) add('owned', entryId, quantity);
  for (const entryId of from.plan.gathered) add('gathered', entryId, true);
}

function addRecords(editor: Editor, state: RootState, backup: Backup) {
  const add = adderFor(editor);
  for (const { entryId, addedAt } of backup.favourites) {
    add('favourites', entryId, Date.parse(addedAt));
  }
  for (const { entryId, recipeId } of backup.recipeChoices) add('recipes', entryId, recipeId);
  for (const playthrough of backup.playthroughs) {
    const planEnd = nextOrder(tableIn(state.records, 'planItems', playthrough.id));
    addPlaythroughRecords(adderFor(editor.within(playthrough.id)), playthrough, planEnd);
  }
}

const WAYS = {
  /** Adds what the device lacks, and changes nothing that it has. */
  merge(editor: Editor, state: RootState, backup: Backup) {
    addRecords(editor, state, backup);
    const active = selectActivePlaythrough(state);
    if (!editor.has('playthroughs', active.id)) listPlaythrough(editor, active);
    editor.set('settings', 'playthroughId', active.id);
  },

  /** Leaves the device with exactly what the backup holds, settings included. */
  replace(editor: Editor, state: RootState, backup: Backup) {
    for (const { id } of selectPlaythroughs(state)) erasePlaythrough(editor, id);
    for (const name of TABLE_NAMES) if (TABLES[name].shared) editor.clear(name);
    for (const [name, value] of Object.entries(backup.settings)) {
      editor.set('settings', name, value);
    }
    editor.set('camera', CAMERA_ID, backup.camera ?? null);
    addRecords(editor, state, backup);
  },
};

export type RestoreWay = keyof typeof WAYS;

/** Resolves once it is saved. One that storage will not take is taken back, and has no `undo`. */
export const restoreBackup =
  (backup: Backup, way: RestoreWay): Thunk<Promise<{ undo?: Undo; trouble?: Trouble }>> =>
  async (dispatch, getState) => {
    const undo = dispatch(edit((editor, state) => WAYS[way](editor, state, backup)));
    if (await dispatch(flushRecords())) return { undo };
    const { trouble } = selectHealth(getState());
    undo();
    await dispatch(flushRecords());
    return { trouble };
  };

/** Whether replacing would cost the player anything but their settings. */
export const selectHasProgress = (state: RootState) =>
  Object.keys(state.records).some((path) => path !== 'settings' && path !== 'camera');
