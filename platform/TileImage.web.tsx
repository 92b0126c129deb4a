import type { TileImageProps } from './TileImage.types';

// In a browser expo-image renders each picture several times over, for transitions that tiles lack.
export function TileImage({ testID, uri, place, onDisplay, onError }: TileImageProps) {
  return (
    <img
      data-testid={testID}
      src={uri}
      alt=""
      decoding="sync"
      onLoad={onDisplay}
      onError={onError}
      style={{ position: 'absolute', ...place }}
    />
  );
}
