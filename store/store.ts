import {
  combineReducers,
  configureStore,
  type ThunkAction,
  type UnknownAction,
} from '@reduxjs/toolkit';

import { recordsReducer } from './records';

const reducer = combineReducers({ records: recordsReducer });

export function createStore() {
  return configureStore({
    reducer,
    // The development checks walk every record on every tap.
    middleware: (defaults) => defaults({ immutableCheck: false, serializableCheck: false }),
  });
}

export type RootState = ReturnType<typeof reducer>;
export type AppStore = ReturnType<typeof createStore>;
export type AppDispatch = AppStore['dispatch'];
export type Thunk<Result = void> = ThunkAction<Result, RootState, undefined, UnknownAction>;
