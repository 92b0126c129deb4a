import { existsSync } from 'node:fs';
import { join } from 'node:path';

import { writeWhole } from '../files';
import { inParallel } from '../parallel';
import { pictureBytes, type Picture } from '../source/pictures';

export const picturePath = ({ key }: Picture) => `images/${key}`;

/** Writes those that the site lacks. */
export async function writePictures(
  pictures: Picture[],
  out: string,
  onProgress: (done: number, total: number) => void,
) {
  const lacking = pictures.filter((picture) => !existsSync(join(out, picturePath(picture))));
  let done = 0;
  if (lacking.length > 0) onProgress(done, lacking.length);
  await inParallel(lacking, async (picture) => {
    await writeWhole(join(out, picturePath(picture)), await pictureBytes(picture));
    onProgress(++done, lacking.length);
  });
}
