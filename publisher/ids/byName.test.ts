import { editions, lines } from '@/test/support/source';

/** Each call replaces a table's rows, and gives their ids. */
function rowEditions(table: string, header: string, others = {}) {
  const edit = editions();
  return async (...rows: string[]) => {
    const content = await edit({ ...others, [`${table}.csv`]: lines(header, ...rows) });
    return content[table].map(({ id }) => id);
  };
}

const entryEditions = () => rowEditions('entries', 'name,category,description,Damage,Weight,id');

test('namesake entries keep their ids when reordered, joined or renamed', async () => {
  const ids = entryEditions();
  expect(await ids('Fang,Weapons,A dagger', 'Fang,Parts,A tooth')).toEqual(['fang-2', 'fang']);
  expect(await ids('Fang,Bosses,A wolf', 'Fang,Parts,Sharp', 'Fang,Weapons,A dagger')).toEqual([
    'fang-3',
    'fang',
    'fang-2',
  ]);
  expect(await ids('Old Fang,Bosses,A wolf', 'Claw,Parts,Blunt')).toEqual(['fang-3', 'claw']);
});

test('namesakes that differ only in a stat keep their ids when reordered or given another', async () => {
  const ids = entryEditions();
  const [weak, strong] = await ids('Sword,Arms,,5', 'Sword,Arms,,9');
  expect(await ids('Sword,Arms,,9', 'Sword,Arms,,5')).toEqual([strong, weak]);
  expect(await ids('Sword,Arms,,5,2', 'Sword,Arms,,9,3')).toEqual([weak, strong]);
});

test("an entry that moves into a removed namesake's category is asked about", async () => {
  const ids = entryEditions();
  const [dagger] = await ids('Fang,Weapons,A dagger', 'Fang,Parts,A tooth');
  await expect(ids('Fang,Parts,A dagger')).rejects.toThrow(/row 2, column id: Cannot tell/);
  expect(await ids(`Fang,Parts,A dagger,,,${dagger}`)).toEqual([dagger]);
});

test('entries whose names each move on to the next row are asked about', async () => {
  const ids = entryEditions();
  await ids('Key 1,Keys,Rusty', 'Key 2,Keys,Golden');
  await expect(ids('Key 2,Keys,Rusty', 'Key 3,Keys,Golden')).rejects.toThrow(/Cannot tell/);
});

test('a quest does not take the id of the namesake that it replaces', async () => {
  const ids = rowEditions('quests', 'name,description,group,id');
  const [wolves] = await ids('Bounty,Wolves,Moor', 'Bounty,Bears,Hills');
  await expect(ids('Bounty,Wolves,Moor', 'Bounty,Eels,Fen')).rejects.toThrow(/row 3, column id/);
  expect(await ids('Bounty,Wolves,Moor', 'Bounty,Eels,Fen,eels')).toEqual([wolves, 'eels']);
});

test('a recipe keeps its id through a changed cell, and gives it to no other way of making', async () => {
  const ids = rowEditions('recipes', 'output,ingredients,station', {
    'entries/all.csv': lines('name', 'Axe', 'Log', 'Ore', 'Bone'),
  });
  const [forged, carved] = await ids('Axe,Ore,Forge', 'Axe,Log,Bench');
  expect(await ids('Axe,Log,Lathe', 'Axe,2 x Ore,Forge')).toEqual([carved, forged]);
  await expect(ids('Axe,Log,Lathe', 'Axe,Bone,Altar')).rejects.toThrow(/row 3, column id/);
});
