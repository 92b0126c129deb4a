import { contentOf, lines, problemsOf } from '@/test/support/source';

const HEADER = 'name,category,x,y,collectible,description';
const VEIN = 'Iron Vein,Ore,1200.5,340,yes,"Rich, dark\nseam"';
const CAFE = 'Café,Places,12.345,77.25,no,';
const CLEAN = lines(HEADER, VEIN, CAFE);

describe('a table as people save it', () => {
  test('the clean one is read rightly', async () => {
    const { markers } = await contentOf({ 'markers.csv': CLEAN });
    expect(markers).toMatchObject([
      { name: 'Iron Vein', x: 1200.5, y: 340, collectible: true, description: 'Rich, dark\nseam' },
      { name: 'Café', categoryId: 'places', x: 12.345, y: 77.25, collectible: false },
    ]);
  });

  test.each(
    Object.entries({
      'a byte order mark': `\ufeff${CLEAN}`,
      CRLF: CLEAN.replaceAll('\n', '\r\n'),
      CR: CLEAN.replaceAll('\n', '\r'),
      'no last line end': CLEAN.trimEnd(),
      'other header case': CLEAN.replace(HEADER, 'NAME,Category_Id, X ,Y,Collectible,Description'),
      'blank rows': lines('', HEADER, ',,,,,', VEIN, '  ', CAFE, ''),
      'a title': lines('Markers; all of them,,,', 'Name,,', '', HEADER, VEIN, CAFE),
      "Excel's sep line": `sep=,\n${CLEAN}`,
      'a repeated header': lines(HEADER, VEIN, HEADER, CAFE),
      'spare columns': lines(`${HEADER},,`, `${VEIN},,`, `${CAFE},,,,`),
      'TRUE and FALSE': CLEAN.replace('yes', 'TRUE').replace(',no', ',FALSE'),
      '1 and nothing': CLEAN.replace('yes', '1').replace(',no', ','),
      'grouped digits': CLEAN.replace('1200.5', '"1,200.50"'),
      'an exponent': CLEAN.replace('340', '3.4E+02'),
      'decomposed accents': CLEAN.normalize('NFD'),
      'semicolons and decimal commas': lines(
        HEADER.replaceAll(',', ';'),
        'Iron Vein;Ore;1.200,5;340;yes;"Rich, dark\nseam"',
        'Café;Places;12,345;77,25;no;',
      ),
      tabs: CLEAN.replace(/,(?! )/g, '\t'),
    }),
  )('%s gives the same content', async (_, text) => {
    expect(await contentOf({ 'Markers.CSV': text })).toEqual(
      await contentOf({ 'markers.csv': CLEAN }),
    );
  });

  test('so does JSON', async () => {
    const rows = [
      {
        name: 'Iron Vein',
        category: 'Ore',
        x: 1200.5,
        y: '340',
        collectible: true,
        description: 'Rich, dark\nseam',
      },
      { name: 'Café', categoryId: 'Places', x: 12.345, y: 77.25, description: null },
    ];
    expect(await contentOf({ 'markers.json': rows })).toEqual(
      await contentOf({ 'markers.csv': CLEAN }),
    );
  });
});

describe('a number that can be read two ways', () => {
  const markers = lines('name;category;x;y', 'Well;Places;1,234;5');

  test('is not guessed', async () => {
    expect(await problemsOf({ 'markers.csv': markers })).toEqual([
      `error: markers.csv, row 2, column x: "1,234" could be 1234 or 1.234. Set decimalMark to '.' or ',' in the settings.`,
    ]);
  });

  test.each([
    [',', 1.234],
    ['.', 1234],
  ])('is settled by decimalMark %s', async (mark, x) => {
    const content = await contentOf({
      'markers.csv': markers,
      'wildmark.yaml': `decimalMark: '${mark}'`,
    });
    expect(content.markers[0].x).toBe(x);
  });
});

test.each([
  ['markers.csv', Buffer.from(CLEAN, 'latin1'), /^error: markers.csv: This is not UTF-8/],
  ['markers.csv', Buffer.from(`\ufeff${CLEAN}`, 'utf16le'), /This is not UTF-8/],
  ['markers.csv', lines(HEADER, '', 'Well,Places,1,2,no,Deep, cold'), /row 3: .* more cells/],
  ['markers.csv', lines(HEADER, '"Well,Places,1,2,no,', CAFE), /row 2: A quote is not closed/],
  ['markers.csv', lines('name,category,x', 'Well,Places,1'), /row 1: No column is "y"/],
  ['markers.csv', lines('name,category,x,y,X', 'Well,Places,1,2,3'), /3 and 5 are both "x"/],
  ['markers.csv', lines(HEADER, 'Well,Places,1,2,no,#REF!'), /description: A formula has failed/],
  ['markers.csv', lines(`${HEADER},`, `${CAFE},7`), /^warning: .* row 2, column 7: .* no header/],
  ['markers.csv', lines(`${HEADER},regoin`, `${CAFE},Fen`), /^warning: .* Did you mean "region"/],
  ['markers.xlsx', 'PK', /^error: markers.xlsx: .* as CSV/],
  [
    'markers.json',
    '[\n{"name": "Well",}\n]',
    /^error: markers.json, line 2: This is not valid JSON/,
  ],
  ['markers.json', { name: 'Well' }, /Expected an array/],
  ['markers.json', ['Well'], /row 1: Expected an object/],
])('%s, broken in way %#, gets one message that names the cause', async (file, data, message) => {
  expect(await problemsOf({ [file]: data })).toEqual([expect.stringMatching(message)]);
});

test('a misnamed table beside the others is pointed out', async () => {
  expect(await problemsOf({ 'marker.csv': CLEAN, 'quests.json': [{ name: 'A' }] })).toEqual([
    expect.stringMatching(/^warning: marker.csv: .* not read. Did you mean "markers"/),
  ]);
});

test('a table may be a folder, whose files name the categories', async () => {
  const { entries } = await contentOf({
    'categories.csv': lines('id,name', 'keys,Key Items', 'food,Food'),
    'entries/10-key_items.csv': lines('name', 'Rusty Key'),
    'entries/2-food.json': [{ name: 'Bread' }, { name: 'Bread Key', category: 'keys' }],
    'entries/~$food.csv': 'held by Excel',
    'entries/._food.csv': Buffer.from([0xff]),
  });
  expect(entries.map(({ id, categoryId }) => `${id} ${categoryId}`)).toEqual([
    'bread food',
    'bread-key keys',
    'rusty-key keys',
  ]);
});
