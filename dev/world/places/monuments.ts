import { spire, tower } from '../buildings/tower';
import { crenellated, wall } from '../buildings/wall';
import { DOORWAY, faded, INK, lit, SNOW } from '../drawing/colour';
import { type Drawing, type Figure, scene, stand, standAll } from '../drawing/figure';
import { ellipse, pointedArch, repeated, upright } from '../drawing/shapes';
import { line, oval } from '../maths/lines';
import { randomFor } from '../maths/random';
import { bush, tuft } from '../nature/plants';
import { crystals, GREY_ROCK, rock } from '../nature/rocks';

const GHOST_LIGHT = '#9FF4F0';
const CARVINGS = [
  'M-1-36a2 2 0 0 1 4 0a4.5 4.5 0 0 1-9 0a7 7 0 0 1 13-3',
  'M2-46a9 9 0 1 0 0 18a13 13 0 0 1 0-18',
  'M-8-42q4-5 7 0t7 0M-8-33q4-5 7 0t7 0M-8-24q4-5 7 0t7 0',
] as const;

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
    for (const step of [2, 1, 0]) {
      pen.solid(upright(0, 9 + step * 9, 130 + step * 22, 9), '#DCE7F3', '#46648A');
    }
    pen.glow({ x: 0, y: -64 }, 190, '#7FE3FF', 0.45);
  };
  return [
    wall({ x: -250, y: -34 }, { x: -110, y: -8 }, crenellated(96), stone),
    wall({ x: 110, y: -8 }, { x: 250, y: -34 }, crenellated(96), stone),
    wall({ x: -96, y: -2 }, { x: 96, y: -2 }, crenellated(190), stone),
    stand(doors, 0, 0),
    ...[-112, 112].map((x) => stand(pylon, x, 6)),
    ...standAll(
      line([-170, 34, 166, 38, -244, -6, 246, -4]),
      () => crystals(random, '#8FD3F0'),
      1.9,
    ),
  ];
}

export function nineSisters(): Figure[] {
  const random = randomFor('sisters');
  const ring: Drawing = (pen) => {
    pen.fill(ellipse(0, 90, 165, 104), '#DAD6A088');
    pen.stroke(
      ellipse(0, 90, 84, 50) + ellipse(0, 90, 58, 34),
      faded(GHOST_LIGHT, 0.9),
      3,
      [18, 8],
    );
    pen.glow({ x: 0, y: 80 }, 130, GHOST_LIGHT, 0.6);
  };
  const sisters = oval(0, 0, 132, 82, 9).map(({ x, y }) => {
    const [stone, carving] = [rock(random, 17, random.between(66, 88)), random.pick(CARVINGS)];
    const sister: Drawing = (pen) => {
      stone(pen);
      pen.rod(carving, GHOST_LIGHT, 1.6, '#3C7C88');
    };
    return stand(sister, x, y);
  });
  return [stand(ring, 0, -90), stand(rock(random, 24, 14), 0, 4), ...sisters];
}

export function kingsBarrow(): Figure[] {
  const random = randomFor('barrow');
  const overgrowth = scene([
    ...standAll(line([-112, -30, -70, -78, 62, -66, 104, -14, -84, -16]), () =>
      bush(random, '#A468AC'),
    ),
    ...standAll(line([-40, -60, 20, -84, 70, -20, -126, -4, 116, -44, -30, -98]), () =>
      tuft(random, '#55683A'),
    ),
  ]);
  const mound: Drawing = (pen) => {
    const turf = pen.gradient(-130, 30, ['#CFD38A', '#8E9F62']);
    pen.rounded('M-160 0C-130-160 130-160 160 0Q0 56-160 0Z', turf, 'M60 60Q120-50 20-130', () =>
      pen.stroke('M-136-44Q0 0 136-44M-100-86Q0-56 100-86', faded(INK, 0.3), 1.6, [26, 10]),
    );
    overgrowth(pen);
    pen.fill(upright(0, 28, 44, 56), DOORWAY);
    pen.glow({ x: 0, y: 8 }, 44, GHOST_LIGHT, 0.6);
    pen.solid(upright(-28, 30, 17, 58) + upright(28, 30, 17, 58), GREY_ROCK);
    pen.solid('M-46-26l3-18l84-3l5 20Z', lit(GREY_ROCK));
    pen.solid('M-11-30l-2-12l7 5l6-7l6 7l7-5l-2 12Z', '#EDB129', INK, 1.1);
    pen.at({ x: -4, y: -112 }, rock(random, 13, 54));
  };
  const kerb = line([-164, 10, -128, 24, -84, 34, 84, 34, 128, 24, 164, 10]);
  return [stand(mound, 0, 0), ...standAll(kerb, () => rock(random, 11, random.between(22, 36)))];
}
