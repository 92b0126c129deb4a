// Wildmark's mark is a map pin that is also a fox, with a compass star for a blaze.
// It is drawn as right halves that are then mirrored.

/** The circle that holds the mark, from the ear tips to the pin's point. */
export const MARK_CENTRE = 20;
export const MARK_RADIUS = 262;

const HEAD =
  'M-1-131Q26-131 48-125C74-158 108-182 144-192Q159-195 162-180C170-140 168-98 157-62' +
  'C168-39 174-14 174 12C174 112 62 196 14 248Q7 255-1 255Z';
const EAR = 'M80-112C96-132 114-147 135-156C139-133 138-110 132-84Q108-104 80-112Z';
const CHEEK = 'M-1 216C52 162 143 96 150 20C84 6 30 52 20 146L-1 152Z';
const EYE = 'M62 76C66 54 86 42 110 44C106 66 88 79 62 76Z';
const NOSE = 'M-1 138H14Q31 139 25 155Q16 174-1 178Z';
const STAR = 'M-1-86H0Q7-33 48-26Q7-19 0 40H-1Z';

const CREAM = '#FFF4E2';
const SOOT = '#2E1408';

const mirrored = (half: string, fill: string) =>
  `<path d="${half}" fill="${fill}"/><path d="${half}" fill="${fill}" transform="scale(-1 1)"/>`;

export function colouredMark([top, foot]: readonly [string, string]): string {
  return `
    <linearGradient id="coat" x2="0" y2="1">
      <stop stop-color="${top}"/><stop offset="1" stop-color="${foot}"/>
    </linearGradient>
    ${mirrored(HEAD, 'url(#coat)')}
    ${mirrored(EAR, '#6B1D08')}
    ${mirrored(CHEEK + STAR, CREAM)}
    ${mirrored(EYE + NOSE, SOOT)}`;
}

/** One colour with the face cut out, since Android tints a themed icon by its alpha alone. */
export const STENCIL_MARK = `
  <mask id="face">
    ${mirrored(HEAD, 'white')}
    ${mirrored(EAR + CHEEK + STAR, 'black')}
    ${mirrored(EYE + NOSE, 'white')}
  </mask>
  <circle r="${MARK_RADIUS}" fill="white" mask="url(#face)"/>`;
