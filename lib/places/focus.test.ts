import { catalogOf } from '@/test/fixtures/world';

import { resolveFocus } from './focus';

const catalog = catalogOf();
const progress = {
  isFound: (id: string) => id === 'vein-1',
  missingEntryIds: ['log', 'pelt'],
  nextSteps: [catalog.objectivesOf('forge')[1], catalog.objectivesOf('chests')[1]],
};

it.each([
  [{ focus: ['den'] }, 'Wolf Den', ['den']],
  [{ focus: ['den', 'gone', 'grove', 'den'] }, 'Marked places', ['den', 'grove']],
  [{ named: 'Iron Vein' }, 'Iron Vein', ['vein-1', 'vein-2', 'vein-3']],
  [{ quest: 'chests' }, 'Lost Luggage', ['chest-1', 'chest-2']],
  [{ entry: 'log' }, 'Log', ['grove']],
  [{ gather: ['pelt', 'wolf'], label: 'Furs' }, 'Furs', ['den']],
  [{ missing: 'nodes' }, 'Resource nodes left to find', ['vein-2', 'vein-3', 'grove']],
  [{ missing: 'nodes', region: 'Northwood' }, 'Resource nodes left in Northwood', ['vein-2']],
  [{ missing: 'nodes', region: '' }, 'Resource nodes left to find', ['grove']],
  [{ plan: true }, 'Craft plan', ['grove', 'den']],
  [{ steps: true }, 'Next steps', ['vein-1', 'vein-2', 'chest-2']],
])('%j is called %s', (request, label, ids) => {
  const focus = resolveFocus(catalog, request, progress);
  expect({ label: focus.label, ids: focus.markers.map(({ id }) => id) }).toEqual({ label, ids });
});

it('has no focus for a plain view', () => {
  expect(resolveFocus(catalog, { x: 1, y: 2, z: 3 }, progress)).toBeUndefined();
});
