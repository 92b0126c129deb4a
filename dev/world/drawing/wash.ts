import { createCanvas } from '@napi-rs/canvas';
import { colord, type RgbColor } from 'colord';

import { WORLD_SIZE } from '../maths/field';
import type { Pen } from './pen';

const CELL = 8;
const SIDE = WORLD_SIZE / CELL;

/** Lays a pigment over what is there already; a share of 1 covers it. */
export type Glaze = (pigment: RgbColor, share: number) => void;

export function pigment(colour: string): RgbColor {
  return colord(colour).toRgb();
}

/** Covers the world in soft colour, mixed on a coarse grid and stretched to size. */
export function wash(pen: Pen, mixAt: (x: number, y: number, glaze: Glaze) => void) {
  const canvas = createCanvas(SIDE, SIDE);
  const context = canvas.getContext('2d');
  const image = context.createImageData(SIDE, SIDE);
  const pixels = image.data.fill(255);
  const mixed = { r: 0, g: 0, b: 0 };
  const glaze: Glaze = ({ r, g, b }, share) => {
    mixed.r += (r - mixed.r) * share;
    mixed.g += (g - mixed.g) * share;
    mixed.b += (b - mixed.b) * share;
  };
  for (let index = 0; index < SIDE * SIDE; index++) {
    mixAt(((index % SIDE) + 0.5) * CELL, (Math.floor(index / SIDE) + 0.5) * CELL, glaze);
    pixels[index * 4] = mixed.r;
    pixels[index * 4 + 1] = mixed.g;
    pixels[index * 4 + 2] = mixed.b;
  }
  context.putImageData(image, 0, 0);
  pen.image(canvas, 0, 0, CELL);
}
