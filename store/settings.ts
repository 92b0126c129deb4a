import clamp from 'lodash/clamp';
import round from 'lodash/round';
import xor from 'lodash/xor';

import { MARKER_SCALE } from '@/lib/appearance';

import { edit } from './edit';
import { cameraSchema, type Settings, type Value } from './schema';
import { FIRST_PLAYTHROUGH, selectValue, tableSelector } from './select';
import type { RootState, Thunk } from './store';

const DEFAULTS: Settings = {
  markerScale: 1,
  pinStyle: 'pin',
  hiddenCategoryIds: [],
  hideFound: false,
  theme: 'system',
  accent: 'ember',
  playthroughId: FIRST_PLAYTHROUGH.id,
};

export const selectSettings = tableSelector('settings', (chosen): Settings => ({
  ...DEFAULTS,
  ...Object.fromEntries(chosen),
}));

export const changeSettings = ({ markerScale, ...others }: Partial<Settings>) =>
  edit((editor) => {
    for (const [name, value] of Object.entries(others)) editor.set('settings', name, value ?? null);
    if (markerScale) {
      // Native sliders report steps such as 1.600000023.
      const scale = clamp(round(markerScale, 1), MARKER_SCALE.min, MARKER_SCALE.max);
      editor.set('settings', 'markerScale', scale);
    }
  });

export const toggleCategory =
  (categoryId: string): Thunk =>
  (dispatch, getState) => {
    const hiddenCategoryIds = xor(selectSettings(getState()).hiddenCategoryIds, [categoryId]);
    dispatch(changeSettings({ hiddenCategoryIds }));
  };

/** The camera has a table to itself, so that a pan wakes nothing that reads the settings. */
export const CAMERA_ID = 'map';

export const selectCamera = (state: RootState) => selectValue(state, 'camera', CAMERA_ID);

export const saveCamera = (camera: Value<'camera'>) =>
  edit((editor) => editor.set('camera', CAMERA_ID, cameraSchema.safeParse(camera).data ?? null));
