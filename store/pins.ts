import { lruMemoize, nanoid } from '@reduxjs/toolkit';

import type { Catalog } from '@/lib/catalog';
import { indexPlaces } from '@/lib/places/placeIndex';

import { edit } from './edit';
import { pinSchema, type Value } from './schema';
import { selectValue, tableSelector } from './select';
import type { RootState, Thunk } from './store';

export type PinDetails = Value<'pins'>;
export type OwnPin = PinDetails & { id: string };

/** Returns the new pin's id. */
export const addPin =
  (details: PinDetails): Thunk<string> =>
  (dispatch) => {
    const id = `pin-${nanoid(12)}`;
    dispatch(edit((editor) => editor.set('pins', id, pinSchema.parse(details))));
    return id;
  };

export const updatePin = (id: string, changes: Partial<PinDetails>) =>
  edit((editor, state) => {
    const pin = selectValue(state, 'pins', id);
    if (pin) editor.set('pins', id, pinSchema.parse({ ...pin, ...changes }));
  });

export const deletePin = (id: string) => edit((editor) => editor.set('pins', id, null));

export const selectPins = tableSelector('pins', (pins): readonly OwnPin[] =>
  pins.map(([id, details]) => ({ ...details, id })),
);

const lastPlaceIndex = lruMemoize(indexPlaces<OwnPin>);

/** What the map's search looks through: the game's markers and the player's pins. */
export const selectPlaceIndex = (state: RootState, catalog: Catalog) =>
  lastPlaceIndex(catalog, selectPins(state));

/** A blank note deletes it. */
export const setMarkerNote = (markerId: string, note: string) =>
  edit((editor) => editor.set('markerNotes', markerId, note.trim() ? note : null));

export const selectMarkerNote = (state: RootState, markerId: string) =>
  selectValue(state, 'markerNotes', markerId) ?? '';
