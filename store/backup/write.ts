import sortBy from 'lodash/sortBy';

import { splitTickId } from '../objectives';
import { type Records, tableIn } from '../records';
import type { TableName } from '../schema';
import { type Playthrough, selectPlaythroughs } from '../select';
import { selectCamera, selectSettings } from '../settings';
import { readSetAside } from '../storage/read';
import type { RootState, Thunk } from '../store';
import { entriesOf } from '../table';
import { type Backup, BACKUP_HEADER, type PlaythroughBackup } from './format';

const iso = (date: number) => new Date(date).toISOString();

function playthroughBackup(records: Records, playthrough: Playthrough): PlaythroughBackup {
  const rows = <Name extends TableName>(name: Name) =>
    entriesOf(tableIn(records, name, playthrough.id));
  const items = sortBy(rows('planItems'), ([, { order }]) => order);
  return {
    id: playthrough.id,
    name: playthrough.name,
    createdAt: iso(playthrough.createdAt),
    found: rows('found').map(([markerId, date]) => ({ markerId, foundAt: iso(date) })),
    objectives: rows('objectives').map(([id, date]) => {
      const [questId, objectiveId] = splitTickId(id);
      return { questId, objectiveId, doneAt: iso(date) };
    }),
    pins: rows('pins').map(([id, details]) => ({ id, ...details })),
    markerNotes: rows('markerNotes').map(([markerId, note]) => ({ markerId, note })),
    plan: {
      items: items.map(([entryId, { quantity }]) => ({ entryId, quantity })),
      owned: rows('owned').map(([entryId, quantity]) => ({ entryId, quantity })),
      gathered: rows('gathered').map(([entryId]) => entryId),
    },
  };
}

function backupOf(state: RootState, game: string | undefined): Backup {
  const { records } = state;
  const rows = <Name extends TableName>(name: Name) => entriesOf(tableIn(records, name));
  return {
    ...BACKUP_HEADER,
    exportedAt: iso(Date.now()),
    game,
    settings: selectSettings(state),
    camera: selectCamera(state),
    favourites: rows('favourites').map(([entryId, date]) => ({ entryId, addedAt: iso(date) })),
    recipeChoices: rows('recipes').map(([entryId, recipeId]) => ({ entryId, recipeId })),
    playthroughs: selectPlaythroughs(state).map((one) => playthroughBackup(records, one)),
  };
}

/** Today on the player's own calendar, as 2027-01-07. */
function today() {
  const now = new Date();
  const parts = [now.getFullYear(), now.getMonth() + 1, now.getDate()];
  return parts.map((part) => String(part).padStart(2, '0')).join('-');
}

/** Every record as one file: also those not yet saved, and those that the game data now lacks. */
export const writeBackup =
  (game?: string): Thunk<Promise<{ name: string; text: string }>> =>
  async (_dispatch, getState) => {
    const unreadable = await readSetAside();
    const text = JSON.stringify({ ...backupOf(getState(), game), unreadable }, null, 2);
    return {
      name: `wildmark-backup-${today()}.json`,
      // Escaped, so that a bare one can only mean that the file's encoding was changed.
      text: `${text.replaceAll('\uFFFD', '\\ufffd')}\n`,
    };
  };
