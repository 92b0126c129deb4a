import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { scheduleOnRN } from 'react-native-worklets';

import { mapGesture } from './gestures/mapGesture';

// A browser and Jest run worklets as plain functions. A phone copies each to the UI thread with what
// it captured when it was defined, and crashes on a capture that was not yet there or is no worklet.
const worklets = readdirSync(__dirname, { recursive: true })
  .map((name) => join(__dirname, name))
  .filter(
    (path) => /(?<!\.test)\.ts$/.test(path) && readFileSync(path, 'utf8').includes("'worklet'"),
  )
  .flatMap((path) => Object.values(require(path)))
  .filter((value) => value.__workletHash);

function faultsOf(worklet) {
  return Object.entries(worklet.__closure).flatMap(([name, value]) => {
    if (value?.__workletHash) return faultsOf(value);
    const copies = value !== undefined && (typeof value !== 'function' || value === scheduleOnRN);
    return copies ? [] : [`${worklet.name} captures ${name}`];
  });
}

it('captures only constants and other worklets', () => {
  expect(worklets.length).toBeGreaterThan(20);
  expect(worklets.flatMap(faultsOf)).toEqual([]);
});

it('reads touches on the UI thread', () => {
  expect(mapGesture({}, 'map').handlers.isWorklet.filter(() => true)).toEqual([
    true,
    true,
    true,
    true,
  ]);
});
