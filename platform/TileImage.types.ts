export interface TileImageProps {
  testID: string;
  uri: string;
  place: { left: number; top: number; width: number; height: number };
  onDisplay(): void;
  onError(): void;
}
