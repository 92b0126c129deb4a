import { editions } from '@/test/support/source';

/** Each call replaces a quest's objectives, and gives their ids. */
function stepEditions() {
  const edit = editions();
  return async (...texts: string[]) => {
    const objectives = texts.map((text) => ({ quest: 'A', text }));
    const content = await edit({ 'quests.json': [{ name: 'A' }], 'objectives.json': objectives });
    return content.objectives.map(({ id }) => id);
  };
}

test('an objective keeps its id when steps are put before it, or its spelling is mended', async () => {
  const ids = stepEditions();
  await ids('Cross the brigde', 'Light the beacon');
  expect(await ids('Find a boat', 'Cross the bridge', 'Douse the fire')).toEqual([
    'find-a-boat',
    'cross-the-brigde',
    'douse-the-fire',
  ]);
});

test.each([
  ['Light the becon', 'Light the beacon'],
  ['Kil 5 wolves', 'Kill 5 wolves'],
  ['ring teh bell', 'Ring the bell.'],
  ['Speak to the the ferryman', 'Speak to the ferryman'],
  ['Climb the watch tower', 'Climb the watchtower'],
  ['Cross the rivr', 'Cross the river'],
])('"%s" keeps its id as "%s"', async (slip, mended) => {
  const ids = stepEditions();
  const before = await ids(slip);
  expect(await ids(mended)).toEqual(before);
});

test.each([
  ['Light the east beacon', 'Light the west beacon'],
  ['Light the north beacon', 'Light the south beacon'],
  ['Kill 5 wolves', 'Kill 6 wolves'],
  ['Bring 1.5 kg of salt', 'Bring 15 kg of salt'],
  ['Hunt the great bear', 'Hunt the great boar'],
  ['Open the gate of vault II', 'Open the gate of vault III'],
  ['Lock the cellar door', 'Unlock the cellar door'],
])('"%s" does not give its id to "%s"', async (step, other) => {
  const ids = stepEditions();
  const [id] = await ids(step);
  await expect(ids(other)).rejects.toThrow(`row 1, column id: Cannot tell whether this is "${id}"`);
});

test('a step that recurs is known by the one that it follows', async () => {
  const ids = stepEditions();
  const before = await ids('Hunt', 'Report', 'Fish', 'Report');
  const after = await ids('Dig', 'Report', 'Hunt', 'Report', 'Fish', 'Report');
  expect(after).toEqual(['dig', 'report-3', ...before]);
  expect(await ids('Fish', 'Report')).toEqual(before.slice(2));
});
