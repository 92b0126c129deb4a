import sharp from 'sharp';

import { PLACES } from '../geography/gazetteer';
import { itemPicture } from './item';
import { picturesNamedIn } from './wanted';

test('each picture that tables and notes name is wanted once', () => {
  const { x, y } = PLACES['elder-oak'];
  const table = 'log,Log,wood-pile--wood.webp\ntimber,Timber,wood-pile--wood.webp';
  expect(picturesNamedIn([table, '![The oak](spot--elder-oak.webp)'])).toEqual([
    { file: 'wood-pile--wood.webp', icon: 'wood-pile', tint: 'wood' },
    { file: 'spot--elder-oak.webp', spot: { x, y } },
  ]);
});

test('a name that cannot be drawn is refused with the part that is wrong', () => {
  expect(() => picturesNamedIn(['spot--atlantis.webp'])).toThrow('no marker "atlantis"');
  expect(() => itemPicture('brodsword', 'steel')).toThrow('no game icon named "brodsword"');
  expect(() => itemPicture('broadsword', 'stele')).toThrow('no tint named "stele"');
});

test('an item is drawn in its tint on a clear ground', async () => {
  const picture = await itemPicture('hearts', 'blood').toBuffer();
  const pixel = (left, top) =>
    sharp(picture).extract({ left, top, width: 1, height: 1 }).raw().toBuffer();
  const [red, green, , alpha] = await pixel(160, 160);
  expect(red).toBeGreaterThan(green * 2);
  expect(alpha).toBe(255);
  expect((await pixel(2, 317))[3]).toBe(0);
});
