import { type Canvas, createCanvas, Path2D, type SKRSContext2D } from '@napi-rs/canvas';

import type { Point } from '@/lib/geometry';

import type { Line } from '../maths/lines';
import { faded, INK } from './colour';
import { ellipse, polyline } from './shapes';

/** SVG path data, or points to join. */
type Shape = string | Line;
type Paint = SKRSContext2D['fillStyle'];

const INK_WIDTH = 1.7;

const pathOf = (shape: Shape) => new Path2D(typeof shape === 'string' ? shape : polyline(shape));

/** Draws on a canvas of its own, one call a mark. */
export class Pen {
  readonly canvas: Canvas;
  private readonly context: SKRSContext2D;

  constructor(width: number, height: number) {
    this.canvas = createCanvas(width, height);
    this.context = this.canvas.getContext('2d');
    this.context.lineCap = 'round';
    this.context.lineJoin = 'round';
  }

  /** Where rings of the shape lie inside one another, they make holes. */
  fill(shape: Shape, paint: Paint) {
    this.context.fillStyle = paint;
    this.context.fill(pathOf(shape), 'evenodd');
  }

  stroke(shape: Shape, paint: Paint = INK, width = INK_WIDTH, dashes: number[] = []) {
    this.context.strokeStyle = paint;
    this.context.lineWidth = width;
    this.context.setLineDash(dashes);
    this.context.stroke(pathOf(shape));
  }

  /** Fills a shape and inks its edge. */
  solid(shape: Shape, paint: Paint, ink = INK, width = INK_WIDTH) {
    this.fill(shape, paint);
    this.stroke(typeof shape === 'string' ? shape : `${polyline(shape)}Z`, ink, width);
  }

  /** Paints a body with bulk: all of it to the right of the line `shadeFrom` is in shade. */
  rounded(outline: string, paint: Paint, shadeFrom: string, dress?: () => void) {
    this.fill(outline, paint);
    this.within(outline, () => {
      dress?.();
      this.fill(`${shadeFrom}h300V60Z`, '#2624484D');
    });
    this.stroke(outline);
  }

  /** A thick line with an inked edge. */
  rod(shape: Shape, paint: Paint, width: number, ink = INK) {
    this.stroke(shape, ink, width + INK_WIDTH * 1.6);
    this.stroke(shape, paint, width);
  }

  glow({ x, y }: Point, radius: number, colour: string, strength: number) {
    const light = this.context.createRadialGradient(x, y, 0, x, y, radius);
    light.addColorStop(0, faded(colour, strength));
    light.addColorStop(0.45, faded(colour, strength * 0.4));
    light.addColorStop(1, faded(colour, 0));
    this.fill(ellipse(x, y, radius), light);
  }

  /** A paint that runs evenly through the colours, from the height `top` down to `foot`. */
  gradient(top: number, foot: number, colours: readonly string[]): Paint {
    const gradient = this.context.createLinearGradient(0, top, 0, foot);
    colours.forEach((colour, at) => gradient.addColorStop(at / (colours.length - 1), colour));
    return gradient;
  }

  /** Covers the canvas with a repeating tile. */
  cover(tile: Canvas) {
    this.context.fillStyle = this.context.createPattern(tile, 'repeat') ?? 'transparent';
    this.context.fillRect(0, 0, this.canvas.width, this.canvas.height);
  }

  image(image: Canvas, x: number, y: number, scale = 1) {
    this.context.drawImage(image, x, y, image.width * scale, image.height * scale);
  }

  /** Draws with the origin moved to a point. */
  at({ x, y }: Point, draw: (pen: Pen) => void, scale = 1) {
    this.transformed([scale, 0, 0, scale, x, y], draw);
  }

  turned(angle: number, draw: (pen: Pen) => void) {
    const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
    this.transformed([cos, sin, -sin, cos, 0, 0], draw);
  }

  transformed(matrix: [number, number, number, number, number, number], draw: (pen: Pen) => void) {
    this.context.save();
    this.context.transform(...matrix);
    draw(this);
    this.context.restore();
  }

  /** Draws only inside a shape. */
  within(shape: Shape, draw: (pen: Pen) => void) {
    this.context.save();
    this.context.clip(pathOf(shape), 'evenodd');
    draw(this);
    this.context.restore();
  }
}
