import { Image } from 'expo-image';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { mapColours } from '@/constants/map';
import { TILE_SIZE, tilePath } from '@/lib/geometry';

import type { ShownTile, TileSet } from './tileSet';

/** Tiles overlap by this many points, or their smoothed edges would show as seams between levels. */
const BLEED = 0.75;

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
    <Image
      testID={`tile-${tilePath(address)}`}
      source={uri}
      alt=""
      contentFit="fill"
      cachePolicy="memory"
      loading="eager"
      onDisplay={() => tileSet.markDrawn(address)}
      onError={() => tileSet.markBroken(address)}
      style={[styles.picture, place]}
    />
  );
});

const styles = StyleSheet.create({
  picture: { position: 'absolute', width: TILE_SIZE + BLEED, height: TILE_SIZE + BLEED },
  missing: {
    position: 'absolute',
    width: TILE_SIZE,
    height: TILE_SIZE,
    backgroundColor: mapColours.missingTile,
  },
});
