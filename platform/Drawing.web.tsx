// As a background, since a browser works on every <svg> again in each frame of a pinch.
import escape from 'lodash/escape';
import memoize from 'lodash/memoize';

import type { Artwork } from './Drawing.types';

function svgOf({ width, height, paths }: Artwork): string {
  const drawn = paths.map(
    ({ d, fill, stroke = 'none', strokeWidth = 0 }) =>
      `<path d="${d}" fill="${escape(fill)}" stroke="${escape(stroke)}" stroke-width="${strokeWidth}"/>`,
  );
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" stroke-linejoin="round">${drawn.join('')}</svg>`;
}

/** The image is held so that the browser need not read it again when it is next drawn. */
const prepare = memoize((artwork: Artwork) => {
  const { width, height } = artwork;
  const src = `data:image/svg+xml,${encodeURIComponent(svgOf(artwork))}`;
  const image = Object.assign(new Image(), { src });
  const backgroundImage = `url("${src}")`;
  const place = { position: 'absolute', width, height } as const;
  return { image, style: { ...place, backgroundImage, backgroundRepeat: 'no-repeat' } };
});

export function Drawing({ artwork }: { artwork: Artwork }) {
  return <div style={prepare(artwork).style} />;
}
