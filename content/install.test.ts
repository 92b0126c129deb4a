import { resetDevice } from '@/test/support/device';
import { startHost } from '@/test/support/host';
import { world } from '@/test/fixtures/world';
import { disk } from '@/test/fakes/disk';
import { standIn } from '@/test/standIn';
import { createHttpSource } from './httpSource';
import { install } from './install';
import { readCurrent } from './shelf';
import { createKeptPictures } from './pictures/keptPictures';

beforeEach(resetDevice);

test('installs from a host and reads it back', async () => {
  const host = await startHost();
  try {
    for (const source of [createHttpSource(host.manifestUrl), standIn]) {
      await install(source, await source.getManifest());
      expect((await readCurrent()).content).toEqual(world);
      await createKeptPictures(source, 'tiles-1').load({ z: 0, x: 0, y: 0 });
      expect(disk.documents()).toContain('tiles/tiles-1/0-0-0');
    }
  } finally {
    await host.close();
  }
});
