import { fireEvent, screen, within } from '@testing-library/react-native';

import { EntryWell } from '@/components/entry/EntryWell';
import { createWalker } from '@/lib/crafting/walk';
import { searchEntries } from '@/lib/database/browse';

import { lattice, recipeBook, timberland } from '../fixtures/crafting';
import { world } from '../fixtures/world';
import { standIn } from '../standIn';
import { resetDevice } from '../support/device';
import { listed, openApp, press, typeInto } from '../support/renderApp';

function mockSpyingOn(path, name) {
  const actual = jest.requireActual(path);
  return { ...actual, [name]: jest.fn(actual[name]) };
}

jest.mock('@/components/entry/EntryWell', () =>
  mockSpyingOn('@/components/entry/EntryWell', 'EntryWell'),
);
jest.mock('@/lib/crafting/walk', () => mockSpyingOn('@/lib/crafting/walk', 'createWalker'));
jest.mock('@/lib/database/browse', () => mockSpyingOn('@/lib/database/browse', 'searchEntries'));

const spies = [EntryWell, createWalker, searchEntries].map((spy) => jest.mocked(spy));

async function workFor(step) {
  spies.forEach((spy) => spy.mockClear());
  await step();
  const [pictures, walks, searches] = spies.map((spy) => spy.mock.calls.length);
  return { pictures, walks, searches };
}

const amountIn = (testID) => within(screen.getByTestId(testID)).getByTestId('amount');

beforeEach(resetDevice);

it('acceptance check 6: three shields roll up to 9 logs', async () => {
  await openApp('/entry/shield');
  await typeInto('Quantity', '3');
  expect(amountIn('rollup-log')).toHaveTextContent('9');
});

it('acceptance check 11: "ir" lists names that start with it first, and "zzqq" nothing', async () => {
  await openApp('/database');
  await typeInto(/^Search/, 'ir');
  expect(listed('entry')).toEqual(['iron-bar', 'iron-ore', 'sword', 'wolf']);
  expect(screen.queryByRole('button', { name: /^Weapons/ })).toBeNull();
  await typeInto(/^Search/, 'zzqq');
  expect(screen.getByText("No matches for 'zzqq'.")).toBeOnTheScreen();
});

it('mounts a screenful of 2,000 results, and searches once for a keystroke', async () => {
  standIn.publish(timberland());
  await openApp('/database?q=stool');
  const { pictures, searches } = await workFor(() => typeInto(/^Search/, 'stool 2'));
  expect(listed('entry')[0]).toBe('stool-2000');
  expect(listed('entry').length).toBeLessThan(25);
  expect(pictures).toBeLessThanOrEqual(listed('entry').length);
  expect(searches).toBe(1);
});

it('neither walks, searches nor redraws a picture for the stepper or the star', async () => {
  await openApp('/database?q=iron');
  fireEvent.press(screen.getByTestId('entry-sword'));
  await press('button', 'How it adds up');
  const none = { pictures: 0, walks: 0, searches: 0 };
  expect(await workFor(() => press('button', 'Increase'))).toEqual(none);
  expect(await workFor(() => press('checkbox', 'Favourite'))).toEqual(none);
  expect(amountIn('rollup-iron-ore')).toHaveTextContent('9');
});

it('mounts a screenful of a long plan, and redraws no picture for an amount', async () => {
  standIn.publish({ ...world, ...recipeBook(lattice()) });
  await openApp('/entry/top');
  await press('button', 'Add to plan');
  await press('button', '1 in your plan');
  expect(screen.queryAllByTestId(/^(plan|step)-/).length).toBeLessThan(25);
  expect(await workFor(() => typeInto('10a owned', '728'))).toMatchObject({ pictures: 0 });
  expect(amountIn('plan-10a')).toHaveTextContent('134,217,000');
});
