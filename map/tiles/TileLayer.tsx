import sortBy from 'lodash/sortBy';
import { StyleSheet, View } from 'react-native';

import { PARCHMENT } from '@/constants/theme';
import { groupBy } from '@/lib/collections';
import { tilePath, type MapExtent } from '@/lib/geometry';

import { scaleAt } from '../camera/projection';
import { Tile } from './Tile';
import type { ShownTile, TileSet } from './tileSet';

interface Props {
  map: MapExtent;
  tileSet: TileSet;
  shown: readonly ShownTile[];
}

/** The map's picture, in map pixels. Each level is scaled as a whole, and finer ones lie on top. */
export function TileLayer({ map, tileSet, shown }: Props) {
  const levels = [...groupBy(sortBy(shown, 'z'), ({ z }) => z)];
  return (
    <View aria-hidden style={[styles.sheet, { width: map.width, height: map.height }]}>
      <View style={[styles.blank, { inset: 1 / scaleAt(0, map) }]} />
      {levels.map(([z, tiles]) => (
        <View key={z} style={[styles.level, { transform: [{ scale: 1 / scaleAt(z, map) }] }]}>
          {tiles.map((tile) => (
            <Tile key={tilePath(tile)} {...tile} tileSet={tileSet} />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // Tiles at the right and bottom are padded past the map's edge.
  sheet: { overflow: 'hidden', pointerEvents: 'none' },
  // It stops short of the map's edge, where it would show as a pale line.
  blank: { position: 'absolute', backgroundColor: PARCHMENT },
  level: { position: 'absolute', inset: 0, transformOrigin: 'left top' },
});
