import { faded, FOAM, INK, LAMPLIGHT } from '../drawing/colour';
import type { Drawing } from '../drawing/figure';
import type { Pen } from '../drawing/pen';
import { ellipse } from '../drawing/shapes';

const DEEP_INK = '#14293A';

function splash(pen: Pen, x: number, reach: number) {
  pen.stroke(`M${x - reach} 0q${reach} 12 ${reach * 2} 0`, FOAM, 5);
  pen.stroke(
    `M${x - reach * 1.6} 5q${reach * 1.6} 22 ${reach * 3.2} 0`,
    faded(FOAM, 0.4),
    2.4,
    [30, 9],
  );
}

export const whale: Drawing = (pen) => {
  const hide = pen.gradient(-70, 4, ['#8FB0C8', '#456688']);
  pen.solid('M-104 2C-108-44-60-58-20-48C14-40 40-20 58 2Q-20 12-104 2Z', hide, DEEP_INK, 2.2);
  pen.solid(
    'M92 2Q104-18 102-38Q76-42 70-68Q98-68 110-52Q124-72 150-66Q142-42 118-37Q122-16 120 2Z',
    hide,
    DEEP_INK,
    2.2,
  );
  pen.stroke('M-103-10Q-80-2-58-12M-52-20h0.1', DEEP_INK, 3);
  pen.stroke('M-62-56Q-62-96-88-96M-60-56V-108M-58-56Q-56-96-32-94', FOAM, 3.5, [26, 7, 1, 7]);
  splash(pen, -24, 84);
  splash(pen, 106, 22);
};

export const serpent: Drawing = (pen) => {
  const flesh = (body: string, fins: string) => {
    pen.solid(fins, '#F0813A', DEEP_INK, 1.8);
    pen.solid(body, pen.gradient(-130, 0, ['#9BDB8A', '#2E9478']), DEEP_INK, 2.2);
  };
  const coil = () => {
    flesh(
      'M-52 2C-52-92 52-92 52 2H24C24-52-24-52-24 2Z',
      'M-48-24l-14-20l20-2l-4-24l22 8l6-24l18 18l18-18l6 24l22-8l-4 24l20 2l-14 20L0-60Z',
    );
    pen.stroke('M-38-8C-34-68 34-68 38-8', '#D8F2A8', 4, [1, 10]);
    for (const x of [-38, 38]) splash(pen, x, 20);
  };
  pen.at({ x: 20, y: 0 }, coil);
  pen.at({ x: 146, y: 0 }, coil, 0.78);
  flesh('M214 2Q216-34 250-52Q234-26 234 2Z', 'M240-42l2-34l12 16l22-6l-14 24Z');
  flesh(
    'M-104 2C-110-40-78-70-96-100Q-104-108-118-102L-150-92L-146-100L-126-112L-162-114Q-160-128-136-132C-110-152-76-140-66-112C-54-74-78-40-72 2Z',
    'M-120-138l8-28l14 20l20-18l2 24l26-4l-12 22l22 10l-20 12l14 18l-20 2l8 22l-20-4Z',
  );
  pen.stroke('M-88-8C-92-44-66-76-82-114', '#D8F2A8', 4, [1, 10]);
  pen.solid(ellipse(-120, -126, 4.5), LAMPLIGHT, INK, 1.4);
  splash(pen, -88, 24);
  splash(pen, 224, 16);
};

/** Something large, just under the surface. */
export const pike: Drawing = (pen) => {
  const body =
    'M-70 0Q-40-16 0-12l16-12l6 14L50-2L72-16L66 2L74 18L48 6L20 11l-8 11l-8-10Q-40 14-70 0Z';
  pen.fill(body, faded(DEEP_INK, 0.34));
};
