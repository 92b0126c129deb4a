import range from 'lodash/range';

const CONTOUR = 'M-96-8C-92-44-44-58 4-50C48-44 100-40 102-2C104 34 54 44 6 50C-46 56-100 32-96-8Z';

const contours = range(8).map((ring) => {
  const scale = 1.2 + ring ** 1.25 * 1.3;
  return `<path d="${CONTOUR}" transform="translate(0 365) rotate(${ring * -4}) scale(${scale})"
    stroke-width="${7 / scale}" stroke-opacity="${0.36 - ring * 0.04}"/>`;
});

/** The icon's backdrop, 1024 across: a map at night, whose contours close on the pin's point. */
export const GROUND = `
  <radialGradient id="night" cy="0.6" r="0.75">
    <stop stop-color="#4A2412"/><stop offset="1" stop-color="#1C110B"/>
  </radialGradient>
  <rect x="-512" y="-512" width="1024" height="1024" fill="url(#night)"/>
  <g fill="none" stroke="#FDB05C">${contours.join('')}</g>`;
