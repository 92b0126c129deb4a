import { Pen } from '../drawing/pen';
import { randomFor } from '../maths/random';

const SIDE = 600;
const DABS = 1500;

/** Faint dabs of a dry brush, so that open ground is never flat at the closest zoom. */
export function paintGrain(pen: Pen) {
  const random = randomFor('grain');
  const tile = new Pen(SIDE, SIDE);
  for (let count = 0; count < DABS; count++) {
    const dab = `M${random.between(0, SIDE - 8)} ${random.between(1, SIDE - 1)}l${random.between(1, 11)} ${random.spread(1.2)}`;
    tile.stroke(dab, random.pick(['#FFFBE01F', '#2B301812']), random.between(1.5, 3.5));
  }
  pen.cover(tile.canvas);
}
