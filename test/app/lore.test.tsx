import { fireEvent, screen, within } from '@testing-library/react-native';

import { stories } from '../fixtures/stories';
import { world } from '../fixtures/world';
import { standIn } from '../standIn';
import { resetDevice } from '../support/device';
import { layOutMap, mapAtRest, mapPlacement, spotOf } from '../support/mapGestures';
import { listed, openApp, press, restartApp, typeInto } from '../support/renderApp';

beforeEach(async () => {
  await resetDevice();
  standIn.publish(stories);
});

const card = (id) => within(screen.getByTestId(`note-${id}`));

it('acceptance check 9: "Show on map" centres the map on the note’s marker', async () => {
  await openApp('/lore');
  await press('button', /The Smith’s Ledger/);
  await press('button', 'Show on map');
  await layOutMap();
  await mapAtRest();
  const { x, y } = spotOf(world.markers.find(({ id }) => id === 'chest-2'));
  expect([x, y].map(Math.round)).toEqual([390 / 2, 844 / 2]);
  expect(mapPlacement().scale).toBeCloseTo(2 ** (4 - 5));

  await press('button', 'Back');
  expect(screen.getByRole('heading', { name: 'The Smith’s Ledger' })).toBeOnTheScreen();
});

it('lists title matches before those in the text, with the match stressed', async () => {
  await openApp('/lore');
  expect(screen.getByRole('heading', { name: 'The Forge' })).toBeOnTheScreen();
  expect(card('ledger').getByText('The coal is gone.')).toBeOnTheScreen();
  await typeInto('Search lore', 'coal');
  expect(listed('note')).toEqual(['tally', 'ledger']);
  expect(card('tally').getByText('Coal')).toBeOnTheScreen();
  expect(card('ledger').getByText('coal')).toBeOnTheScreen();
  await typeInto('Search lore', 'zzqq');
  expect(screen.getByText("No matches for 'zzqq'.")).toBeOnTheScreen();
});

it('takes its ticks and its "Not found" filter from the markers', async () => {
  await openApp('/lore');
  expect(card('song').queryByRole('checkbox')).toBeNull();
  await press('checkbox', 'Not found');
  fireEvent.press(card('tally').getByRole('checkbox', { name: 'Found' }));
  expect(listed('note')).toEqual(['tally', 'ledger']);
  expect(screen.getByText('1 of 2 found')).toBeOnTheScreen();

  await restartApp('/lore');
  await press('checkbox', 'Not found');
  expect(listed('note')).toEqual(['ledger']);
  await press('button', /The Smith’s Ledger/);
  await press('checkbox', 'Found');
  await press('button', 'Back');
  expect(screen.getByText('The codex is complete')).toBeOnTheScreen();
});

it('turns pages in the order of the list, and goes back in one step', async () => {
  await openApp('/note/tally');
  expect(screen.queryByRole('button', { name: /Previous/ })).toBeNull();
  await press('button', 'Next');
  await press('button', 'Next');
  expect(screen.getByText('Lore · 3 of 3')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Next|Show on map/ })).toBeNull();
  await press('button', 'Previous');
  expect(screen.getByRole('heading', { name: 'The Smith’s Ledger' })).toBeOnTheScreen();
  await press('button', 'Back');
  expect(listed('note')).toEqual(['tally', 'ledger', 'song']);
});

it('says so when a note, or all lore, is not in the game data', async () => {
  standIn.publish({ ...world, loreNotes: [] });
  await openApp('/note/constructor');
  expect(screen.getByText('This note is not in the game data')).toBeOnTheScreen();
  await press('button', 'Return');
  expect(screen.getByText('No lore yet')).toBeOnTheScreen();
});
