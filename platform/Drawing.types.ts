export interface Artwork {
  width: number;
  height: number;
  /** Svg paths, from the lowest up. */
  paths: { d: string; fill: string; stroke?: string; strokeWidth?: number }[];
}
