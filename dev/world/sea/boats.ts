import { pennant } from '../buildings/tower';
import { faded, FOAM, INK, LAMPLIGHT, lit, shaded, TIMBER } from '../drawing/colour';
import type { Drawing } from '../drawing/figure';
import type { Pen } from '../drawing/pen';

const SAILCLOTH = '#FBF1DA';
const HULL = 'M-66-44H-38V-32Q0-24 40-32L44-40H68Q60-8 40 0H-48Q-64-14-66-44Z';

export const hull: Drawing = (pen) => {
  pen.fill(HULL, pen.gradient(-44, 0, [TIMBER, shaded(TIMBER, 0.45)]));
  pen.within(HULL, () => {
    pen.stroke('M-70-30Q0-14 70-30', '#E9B949', 3);
    pen.stroke('M-70-20Q0-4 70-20M-70-12Q0 2 70-12', faded(INK, 0.5), 1);
  });
  pen.stroke(HULL);
  pen.stroke('M-58-36h0.1M-50-36h0.1', LAMPLIGHT, 4);
};

function squareSail(pen: Pen, x: number, top: number, half: number, drop: number, cloth: string) {
  const sail = `M${x - half} ${top}h${half * 2}q13 ${drop / 2} 3 ${drop}q${-half}-9 ${-half * 2} 0q8 ${-drop / 2}-3 ${-drop}Z`;
  pen.solid(sail, pen.gradient(top, top + drop, [cloth, cloth, shaded(cloth, 0.2)]));
  pen.rod(`M${x - half - 3} ${top}h${half * 2 + 6}`, TIMBER, 1);
}

const wake: Drawing = (pen) => {
  pen.stroke('M-44 9H44', '#12385033', 16);
  pen.stroke('M-58 1q10 5 20 0q10 5 20 0q10 5 20 0q10 5 20 0q16 5 30-4', FOAM, 3.5);
  pen.stroke('M-70 4h-50M-56 14h-40m-12 0h-30M-78-6h-24', faded(FOAM, 0.5), 2.4);
};

export const ship =
  (cloth = SAILCLOTH): Drawing =>
  (pen) => {
    pen.stroke('M-62-44L-16-138L30-116L92-52', faded(INK, 0.7), 1);
    pen.rod('M-16-26V-138M30-28V-116M62-40L92-52', TIMBER, 2);
    pen.solid('M38-106L88-54Q66-58 56-50Q56-80 38-106Z', SAILCLOTH);
    squareSail(pen, 30, -98, 19, 52, cloth);
    squareSail(pen, -16, -128, 17, 28, cloth);
    squareSail(pen, -16, -96, 26, 54, cloth);
    pen.at({ x: -16, y: -134 }, pennant);
    hull(pen);
    wake(pen);
  };

export const rowingBoat: Drawing = (pen) => {
  pen.stroke('M-26 3Q0 9 26 2', faded(FOAM, 0.7), 2.4);
  pen.solid('M-24-10Q-20 3-8 3H10Q22 1 27-12Z', TIMBER, INK, 1.4);
  pen.solid('M-24-10Q0-19 27-12Q2 0-24-10Z', shaded(TIMBER, 0.4), INK, 1.4);
  pen.stroke('M-8-13l2 6M8-14l2 6', lit(TIMBER), 3);
};

export const skiff =
  (cloth = SAILCLOTH): Drawing =>
  (pen) => {
    rowingBoat(pen);
    pen.stroke('M3-9V-64', INK, 2);
    pen.solid('M0-62Q-20-44-23-19H0Z', cloth, INK, 1.4);
    pen.solid('M6-56Q21-38 24-18L6-20Z', SAILCLOTH, INK, 1.4);
  };
