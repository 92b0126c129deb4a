import type { PictureAddress } from '@/lib/pictures';

export const TILE_SETS = 'tiles';
export const IMAGES = 'images';

const LONGEST_NAME = 200;

const checksum = (text: string) =>
  [...text].reduce((sum, letter) => Math.imul(sum ^ letter.charCodeAt(0), 16_777_619) >>> 0, 1);

/** Any text as one file name: no dots or slashes, and distinct where case is not told apart. */
export function safeName(text: string): string {
  const name = text.replace(/[^a-z0-9-]/g, (unit) => `_${unit.charCodeAt(0).toString(36)}_`);
  return name.length > LONGEST_NAME ? `${name.slice(0, LONGEST_NAME)}-${checksum(name)}` : name;
}

export const tileFolder = (tileVersion: string) => `${TILE_SETS}/${safeName(tileVersion)}`;

export const picturePath = (tiles: string, address: PictureAddress) =>
  'imageKey' in address
    ? `${IMAGES}/${safeName(address.imageKey)}`
    : `${tiles}/${address.z}-${address.x}-${address.y}`;
