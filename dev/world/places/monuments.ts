import { flame } from '../buildings/fire';
import { battlements, spire, tower } from '../buildings/tower';
import { crenellated, wall } from '../buildings/wall';
import { DOORWAY, faded, INK, lit, shaded, SNOW, STONE } from '../drawing/colour';
import { type Drawing, type Figure, stand } from '../drawing/figure';
import { ellipse, pointedArch, repeated, upright } from '../drawing/shapes';
import { line, oval } from '../maths/lines';
import { randomFor } from '../maths/random';
import { crystals, GREY_ROCK, rock } from '../nature/rocks';

const RUNE_LIGHT = '#9FF4F0';
const RUNES = ['M-4-20v-28l9 8l-9 8', 'M-2-20v-28m-6 6l6 8l7-8', 'M-6-22l9-9l-9-8l9-9'] as const;

export function beacon(): Figure[] {
  const shaft = tower({ radius: 29, height: 118, taper: 0.7, crown: battlements });
  const drawing: Drawing = (pen) => {
    pen.solid(ellipse(0, 9, 56, 25), shaded(STONE));
    pen.solid(ellipse(0, 2, 56, 24), STONE);
    shaft(pen);
    pen.at({ x: 0, y: -130 }, flame, 1.2);
    pen.stroke(
      'M-20-148Q-18-124 0-124T20-148M-8-144l3 20M8-144l-3 20M-19-140Q0-132 19-140',
      INK,
      2.6,
    );
  };
  return [stand(drawing, 0, 0)];
}

export function frozenGate(): Figure[] {
  const random = randomFor('gate');
  const stone = '#AEBBD2';
  const pylon = tower({ radius: 36, height: 200, taper: 0.78, stone, crown: spire(SNOW, 2.4) });
  const doors: Drawing = (pen) => {
    pen.solid(pointedArch(0, 0, 124, 176), lit(stone, 0.4));
    pen.solid(pointedArch(0, 0, 98, 158), pen.gradient(-158, 0, ['#2F7FC6', '#66CBEE', '#DDFAFF']));
    pen.stroke(`M0 0V-156${ellipse(0, -74, 26)}M-18-92L18-56M18-92L-18-56M-36-74H36`, SNOW, 2.6);
    pen.solid(
      repeated(-78, 78, 12, (x) => `M${x}-186l6 ${random.between(12, 34)}L${x + 12}-186Z`),
      SNOW,
      '#6E97BC',
      1,
    );
    for (const step of [2, 1, 0])
      pen.solid(upright(0, 9 + step * 9, 130 + step * 22, 9), '#DCE7F3', '#46648A');
    pen.glow({ x: 0, y: -64 }, 190, '#7FE3FF', 0.45);
  };
  return [
    wall({ x: -250, y: -34 }, { x: -110, y: -8 }, crenellated(96), stone),
    wall({ x: 110, y: -8 }, { x: 250, y: -34 }, crenellated(96), stone),
    wall({ x: -96, y: -2 }, { x: 96, y: -2 }, crenellated(190), stone),
    stand(doors, 0, 0),
    ...[-112, 112].map((x) => stand(pylon, x, 6)),
    ...line([-170, 34, 166, 38, -244, -6, 246, -4]).map(({ x, y }) =>
      stand(crystals(random, '#8FD3F0'), x, y, 1.9),
    ),
  ];
}

export function nineSisters(): Figure[] {
  const random = randomFor('sisters');
  const ring: Drawing = (pen) => {
    pen.fill(ellipse(0, 90, 165, 104), '#DAD6A088');
    pen.stroke(ellipse(0, 90, 84, 50) + ellipse(0, 90, 58, 34), faded(RUNE_LIGHT, 0.9), 3, [18, 8]);
    pen.glow({ x: 0, y: 80 }, 130, RUNE_LIGHT, 0.6);
  };
  const sisters = oval(0, 0, 132, 82, 9).map(({ x, y }) => {
    const [stone, rune] = [rock(random, 17, random.between(66, 88)), random.pick(RUNES)];
    const sister: Drawing = (pen) => {
      stone(pen);
      pen.rod(rune, RUNE_LIGHT, 1.6, '#3C7C88');
    };
    return stand(sister, x, y);
  });
  return [stand(ring, 0, -90), stand(rock(random, 24, 14), 0, 4), ...sisters];
}

export function kingsBarrow(): Figure[] {
  const random = randomFor('barrow');
  const mound: Drawing = (pen) => {
    const turf = pen.gradient(-130, 30, ['#C3D67E', '#7FA257']);
    pen.rounded('M-160 0C-130-160 130-160 160 0Q0 56-160 0Z', turf, 'M60 60Q120-50 20-130', () =>
      pen.stroke('M-136-44Q0 0 136-44M-100-86Q0-56 100-86', faded(INK, 0.3), 1.6, [26, 10]),
    );
    pen.fill(upright(0, 28, 44, 56), DOORWAY);
    pen.glow({ x: 0, y: 8 }, 44, RUNE_LIGHT, 0.6);
    pen.solid(upright(-28, 30, 17, 58) + upright(28, 30, 17, 58), GREY_ROCK);
    pen.solid('M-46-26l3-18l84-3l5 20Z', lit(GREY_ROCK));
    pen.solid('M-11-30l-2-12l7 5l6-7l6 7l7-5l-2 12Z', '#EDB129', INK, 1.1);
    pen.at({ x: -4, y: -112 }, rock(random, 13, 54));
  };
  const kerb = line([-164, 10, -128, 24, -84, 34, 84, 34, 128, 24, 164, 10]);
  return [
    stand(mound, 0, 0),
    ...kerb.map(({ x, y }) => stand(rock(random, 11, random.between(22, 36)), x, y)),
  ];
}
