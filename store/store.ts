import {
  combineReducers,
  configureStore,
  type ThunkAction,
  type UnknownAction,
} from '@reduxjs/toolkit';

import { healthReducer } from './health';
import { type Patch, recordsReducer } from './records';

export interface Saver {
  /** Writes a change after all earlier ones, and keeps trying until it is written. */
  save(patch: Patch): void;
  /** Tries now. Resolves to whether every change so far is in storage. */
  flush(): Promise<boolean>;
}

const reducer = combineReducers({ records: recordsReducer, health: healthReducer });

/** Without a saver, the records live in memory alone. */
export function createStore(saver?: Saver) {
  return configureStore({
    reducer,
    middleware: (defaults) =>
      defaults({
        thunk: { extraArgument: saver },
        // The development checks walk every record on every tap.
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
}

export type RootState = ReturnType<typeof reducer>;
export type AppStore = ReturnType<typeof createStore>;
export type AppDispatch = AppStore['dispatch'];
export type Thunk<Result = void> = ThunkAction<Result, RootState, Saver | undefined, UnknownAction>;
