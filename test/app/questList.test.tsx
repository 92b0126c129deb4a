import { fireEvent, screen, within } from '@testing-library/react-native';

import * as questHooks from '@/hooks/useQuests';

import { FORGE_STEPS, manyQuests, stories } from '../fixtures/stories';
import { world } from '../fixtures/world';
import { standIn } from '../standIn';
import { resetDevice } from '../support/device';
import { goTo, listed, openApp, press, settle, typeInto } from '../support/renderApp';

jest.mock('@/hooks/useQuests', () => {
  const hooks = jest.requireActual('@/hooks/useQuests');
  return { ...hooks, useQuestProgress: jest.fn(hooks.useQuestProgress) };
});

beforeEach(resetDevice);

const card = (id) => within(screen.getByTestId(`quest-${id}`));
const toggleCard = (id) => fireEvent.press(card(id).getByRole('button', { name: /^Checklist/ }));

async function tickInDetail(steps) {
  await press('button', /Light the Forge/);
  for (const step of steps) await press('checkbox', step);
  await press('button', 'Back');
}

it('acceptance check 7: two ticks of four are In progress, and the rest move it to Completed', async () => {
  await openApp('/quests');
  await tickInDetail(FORGE_STEPS.slice(0, 2));
  await press('radio', 'In progress');
  expect(listed('quest')).toEqual(['forge']);
  expect(card('forge').getByText('2/4')).toBeOnTheScreen();
  expect(card('forge').getByText('In progress')).toBeOnTheScreen();

  await tickInDetail(FORGE_STEPS.slice(2));
  expect(listed('quest')).toEqual([]);
  await press('radio', 'Completed');
  expect(card('forge').getByText('4/4')).toBeOnTheScreen();
  expect(card('forge').getByText('Completed')).toBeOnTheScreen();
  expect(screen.getByText('1 of 3 completed')).toBeOnTheScreen();
});

it('keeps a card that leaves the segment until the player looks away', async () => {
  await openApp('/quests');
  await press('radio', 'Not started');
  toggleCard('chests');
  await press('checkbox', 'Open the mossy chest');
  expect(listed('quest')).toEqual(['forge', 'chests', 'rest']);
  expect(card('chests').getByText('In progress')).toBeOnTheScreen();
  await goTo('Lore');
  await goTo('Quests');
  expect(listed('quest')).toEqual(['forge', 'rest']);
});

it('never lets a double tap on the next objective reach the one after it', async () => {
  await openApp('/quests');
  await tickInDetail(FORGE_STEPS.slice(0, 1));
  const next = () => card('forge').getByRole('checkbox');
  fireEvent.press(next());
  expect(next()).toHaveAccessibleName('Mine iron ore');
  expect(next()).toBeChecked();
  fireEvent.press(next());
  expect(card('forge').getByText('1/4')).toBeOnTheScreen();

  fireEvent.press(next());
  expect(await screen.findByRole('checkbox', { name: 'Cut firewood' })).not.toBeChecked();
});

it('gives each segment its own empty state', async () => {
  standIn.publish({ ...world, quests: world.quests.slice(2) });
  await openApp('/quests');
  await press('radio', 'In progress');
  expect(screen.getByText('Nothing under way')).toBeOnTheScreen();
  await press('radio', 'Completed');
  expect(screen.getByText('No trophies yet')).toBeOnTheScreen();
  await press('button', 'Browse quests');
  toggleCard('rest');
  await press('checkbox', 'Sleep until dawn');
  await press('radio', 'Not started');
  expect(screen.getByText('No stone unturned')).toBeOnTheScreen();
});

it('groups quests, and searches within the segment', async () => {
  standIn.publish(stories);
  await openApp('/quests');
  expect(screen.getByRole('heading', { name: 'Main story' })).toBeOnTheScreen();
  expect(listed('quest')).toEqual(['forge', 'rest', 'chests', 'a/b ö']);
  expect(card('a/b ö').getByText('0/0')).toBeOnTheScreen();

  await typeInto('Search quests', 'l');
  expect(screen.getByText(/^Keep typing/)).toBeOnTheScreen();
  await press('radio', 'Completed');
  await typeInto('Search quests', 'LUG');
  expect(screen.getByText("No matches for 'LUG'.")).toBeOnTheScreen();
  await press('button', 'Look in every quest');
  expect(listed('quest')).toEqual(['chests']);
});

it('mounts a screenful of 1,000 quests, and renders one card for a tick', async () => {
  standIn.publish(manyQuests(1000));
  await openApp('/quests');
  await press('radio', 'Not started');
  expect(listed('quest').length).toBeLessThan(25);
  toggleCard('q2');

  // Every card calls this hook each time it renders.
  const renders = jest.mocked(questHooks.useQuestProgress);
  for (const step of ['Begin', 'Pursue', 'End']) {
    renders.mockClear();
    await press('checkbox', `${step} Errand 2`);
    expect(new Set(renders.mock.calls.flat())).toEqual(new Set(['q2']));
    expect(renders.mock.calls.length).toBeLessThanOrEqual(2);
  }
});

it('leaves a covered list alone during a tick, and has it current when it is uncovered', async () => {
  standIn.publish(stories);
  await openApp('/quest/forge');
  const hidden = { includeHiddenElements: true };
  const tick = (step) => fireEvent.press(screen.getByRole('checkbox', { name: FORGE_STEPS[step] }));
  tick(0);
  const covered = within(await screen.findByTestId('quest-forge', hidden));
  await covered.findByText('1/4', hidden);

  tick(1);
  expect(screen.getByText('2/4')).toBeOnTheScreen();
  expect(covered.queryByText('2/4', hidden)).toBeNull();
  fireEvent.press(screen.getByRole('button', { name: 'Back' }));
  expect(card('forge').getByText('2/4')).toBeOnTheScreen();
  await settle();
});
