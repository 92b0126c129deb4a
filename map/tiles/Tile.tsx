import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { mapColours } from '@/constants/map';
import { TILE_SIZE, tilePath } from '@/lib/geometry';
import { TileImage } from '@/platform/TileImage';

import type { ShownTile, TileSet } from './tileSet';

/** Tiles overlap a little, or their smoothed edges would show as seams between levels. */
const SIDE = TILE_SIZE + 0.75;

// Memoised by hand: the compiler cannot skip the unchanged items of a list.
export const Tile = memo(function Tile({
  z,
  x,
  y,
  uri,
  tileSet,
}: ShownTile & { tileSet: TileSet }) {
  const address = { z, x, y };
  const place = { left: x * TILE_SIZE, top: y * TILE_SIZE };
  if (!uri) return <View testID="missing-tile" style={[styles.missing, place]} />;
  return (
    <TileImage
      testID={`tile-${tilePath(address)}`}
      uri={uri}
      place={{ ...place, width: SIDE, height: SIDE }}
      onDisplay={() => tileSet.markDrawn(address)}
      onError={() => tileSet.markBroken(address)}
    />
  );
});

const styles = StyleSheet.create({
  missing: {
    position: 'absolute',
    width: TILE_SIZE,
    height: TILE_SIZE,
    backgroundColor: mapColours.missingTile,
  },
});
