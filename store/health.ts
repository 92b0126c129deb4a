import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { RootState, Thunk } from './store';

/** Why what the player sees is not, for now, what storage holds. */
export type Trouble = 'notLoaded' | 'notSaved' | 'storageFull' | 'newerFormat';

interface Health {
  trouble?: Trouble;
  troubleDismissed?: boolean;
  /** Some stored records were damaged, and the player has yet to dismiss the news. */
  damaged: boolean;
}

const initialState: Health = { damaged: false };

const health = createSlice({
  name: 'health',
  initialState,
  reducers: {
    troubleChanged(state, { payload }: PayloadAction<Trouble | undefined>) {
      state.trouble = payload;
      state.troubleDismissed = undefined;
    },
    dismissTrouble(state) {
      state.troubleDismissed = true;
    },
    damageFound(state) {
      state.damaged = true;
    },
    dismissDamage(state) {
      state.damaged = false;
    },
  },
});

export const healthReducer = health.reducer;
export const { troubleChanged, dismissTrouble, damageFound, dismissDamage } = health.actions;

export const selectHealth = (state: RootState) => state.health;

/** Tries at once whatever is waiting. Resolves to whether every change is in storage. */
export const flushRecords = (): Thunk<Promise<boolean>> => async (_dispatch, _getState, saver) =>
  saver?.flush() ?? true;
