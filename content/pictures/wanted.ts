import compact from 'lodash/compact';
import range from 'lodash/range';
import sumBy from 'lodash/sumBy';

import type { Catalog } from '@/lib/catalog';
import { tileGrid, type MapExtent } from '@/lib/geometry';
import { imageKeysIn } from '@/lib/markdown';
import { perCatalog } from '@/lib/perCatalog';

/** Every picture that a screen can ask for, each once. */
export const imageKeysOf = perCatalog((catalog: Catalog): string[] => {
  const { entries, markers, notes } = catalog;
  const guided = catalog.quests().flatMap((quest) => [quest, ...catalog.objectivesOf(quest.id)]);
  const texts = [...notes.map(({ body }) => body), ...guided.map(({ details }) => details)];
  const named = [...entries, ...markers].map(({ imageKey }) => imageKey);
  return compact([...new Set([...named, ...compact(texts).flatMap(imageKeysIn)])]);
});

export const tileCount = (map: MapExtent) =>
  sumBy(range(map.maxZoom + 1), (z) => {
    const { columns, rows } = tileGrid(map, z);
    return columns * rows;
  });
