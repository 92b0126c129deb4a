import type { TileAddress } from './geometry';

export type PictureAddress = TileAddress | { imageKey: string };

/** Where tiles and pictures come from. A new tile set is a new source. */
export interface PictureSource {
  /** A URI that can be drawn in this very render, when the picture is known to be on the device. */
  peek(address: PictureAddress): string | undefined;
  /** The URI of the kept copy, fetched first if there is none. Rejects when it cannot be had. */
  load(address: PictureAddress, signal?: AbortSignal): Promise<string>;
  /** Forgets a kept copy that would not decode, so that the next load fetches it again. */
  discard(address: PictureAddress): void;
}
