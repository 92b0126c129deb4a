import type { TileImageProps } from './TileImage.types';

const MOST_HELD = 96;

/** A browser draws a picture at once while some element holds it, and otherwise loads it again. */
const held = new Map<string, HTMLImageElement>();

function hold(uri: string) {
  const image = held.get(uri) ?? Object.assign(new Image(), { src: uri });
  held.delete(uri);
  const [oldest = uri] = held.set(uri, image).keys();
  if (held.size > MOST_HELD) held.delete(oldest);
}

// In a browser expo-image renders each picture several times over, for transitions that tiles lack.
export function TileImage({ testID, uri, place, onDisplay, onError }: TileImageProps) {
  return (
    <img
      data-testid={testID}
      src={uri}
      alt=""
      decoding="sync"
      onLoad={() => {
        hold(uri);
        onDisplay();
      }}
      onError={onError}
      style={{ position: 'absolute', ...place }}
    />
  );
}
