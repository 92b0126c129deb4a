import range from 'lodash/range';

// The shapes of the first-launch picture, as SVG paths. x is 0 at its middle: a phone sees about
// 200 either side, and a wide window all of it.

export const HALF_WIDTH = 900;
export const HEIGHT = 440;

/** Where the mark's tip stands. */
export const SUMMIT = 318;

type Skyline = (x: number) => number;

/** From 0 to 1, the same for the same number, and unlike its neighbours'. */
const scatter = (seed: number) => Math.abs(Math.sin(seed * 12.9898 + 1) * 43_758.5453) % 1;

const across = (step: number) => range(-HALF_WIDTH, HALF_WIDTH + step, step);
const outline = (...points: [number, number][]) =>
  `M${points.map(([x, y]) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}Z`;

const land = (skyline: Skyline) =>
  outline(
    ...across(10).map((x): [number, number] => [x, skyline(x)]),
    [HALF_WIDTH, HEIGHT],
    [-HALF_WIDTH, HEIGHT],
  );

/** One side of a pine: three tiers of boughs. */
function boughs(x: number, foot: number, height: number, side: 1 | -1) {
  const tiers = [
    [0, 1],
    [0.16, 0.66],
    [0.08, 0.66],
    [0.24, 0.36],
    [0.13, 0.36],
    [0.32, 0.06],
    [0.04, 0.06],
    [0.04, -0.1],
    [-0.01, -0.1],
  ] as const;
  const points = tiers.map(([out, up]): [number, number] => [
    x + side * out * height,
    foot - up * height,
  ]);
  // Both sides wind the same way as the land, or they would cut holes where they overlap.
  return outline(...(side > 0 ? points : points.reverse()));
}

const pine = (x: number, foot: number, height: number) =>
  boughs(x, foot, height, 1) + boughs(x, foot, height, -1);

const wooded = (skyline: Skyline, height: number) =>
  land(skyline) +
  across(height * 0.55)
    .filter((x) => scatter(x) > 0.15)
    .map((x) => pine(x, skyline(x) + 4, height * (0.7 + 0.6 * scatter(x + 1))))
    .join('');

const PEAKS = [
  [-790, 170],
  [-640, 205],
  [-480, 150],
  [-280, 200],
  [-112, 176],
  [118, 196],
  [280, 150],
  [460, 205],
  [620, 160],
  [800, 195],
] as const;
const PEAK_FOOT = 360;

const eachPeak = (shape: (readonly [out: number, down: number])[]) =>
  PEAKS.map(([x, top]) => {
    const rise = PEAK_FOOT - top;
    return outline(
      ...shape.map(([out, down]): [number, number] => [x + out * rise, top + down * rise]),
    );
  }).join('');

const knoll: Skyline = (x) => SUMMIT - 8 + 76 * (1 - Math.exp(-((x / 190) ** 2)));

const NEAR_PINES = [
  -820, -770, -590, -545, -410, -330, -290, -215, -150, -112, 106, 144, 204, 310, 350, 490, 540,
  700, 750,
].map((x) => [x, knoll(x) + 22 + 16 * scatter(x), 56 + 36 * scatter(x + 2)] as const);

export const drawLandscape = () => ({
  stars: across(38)
    .map((x) => {
      const [y, size] = [50 + 120 * scatter(x + 3), 2 + 4 * scatter(x + 4)];
      return `M${x} ${y - size}q0 ${size} ${size} ${size}q${-size} 0 ${-size} ${size}q0 ${-size} ${-size} ${-size}q${size} 0 ${size} ${-size}`;
    })
    .join(''),
  farRange: land((x) => 222 + 0.62 * Math.abs(((x + HALF_WIDTH + 30) % 160) - 80)),
  rock: eachPeak([
    [0, 0],
    [0.9, 1],
    [-0.9, 1],
  ]),
  snow: eachPeak([
    [0, 0],
    [0.225, 0.25],
    [0.1, 0.2],
    [0.02, 0.3],
    [-0.09, 0.2],
    [-0.234, 0.26],
  ]),
  rockShade: eachPeak([
    [0, 0],
    [0.9, 1],
    [0.2, 1],
    [0.06, 0.6],
    [0.14, 0.45],
    [0.02, 0.3],
    [0.05, 0.17],
  ]),
  farWoods: wooded((x) => 306 + 10 * Math.sin(x / 70 + 1.4), 20),
  woods: wooded((x) => 338 + 9 * Math.sin(x / 90 + 2), 30),
  meadow: land(knoll),
  trail: `M-52 420C-90 384 70 392 52 362C42 344 -34 350 -4 ${SUMMIT + 8}`,
  pine: NEAR_PINES.map((tree) => pine(...tree)).join(''),
  pineShade: NEAR_PINES.map((tree) => boughs(...tree, 1)).join(''),
  ground: land((x) => 420 + 8 * Math.sin(x / 85 + 2.6)),
});
