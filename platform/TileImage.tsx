import { Image } from 'expo-image';

import type { TileImageProps } from './TileImage.types';

export function TileImage({ uri, place, ...rest }: TileImageProps) {
  const style = { position: 'absolute', ...place } as const;
  return (
    <Image source={uri} alt="" contentFit="fill" cachePolicy="memory" style={style} {...rest} />
  );
}
