import { readFileSync } from 'node:fs';
import { join, posix } from 'node:path';
import memoize from 'lodash/memoize';
import sharp from 'sharp';

import { groupByEach } from '@/lib/collections';
import { someOf } from '@/lib/format';

import { filesUnder, shortHash } from '../files';
import { inParallel } from '../parallel';
import { quote, reasonOf, type Report } from '../problems';
import { suggester } from '../suggest';
import { headerKey } from '../tables/columns';
import type { SourceRow } from '../tables/row';

export const PICTURE_FILE = /\.(png|jpe?g|webp|gif|svg|tiff?|avif)$/i;
const SHOWN_EVERYWHERE = /^(png|jpe?g|webp|gif)$/;
const LONGEST_SIDE = 2048;
const VECTOR_SIDE = 512;

export interface Picture {
  key: string;
  path: string;
  /** As problems name it. */
  file: string;
}

/** The file as it is, unless it is larger than a phone can use or in a format that one may lack. */
export async function pictureBytes({ key, path }: Picture): Promise<Uint8Array> {
  const image = sharp(path, { autoOrient: true });
  const { format, width, height } = await image.metadata();
  const side = Math.max(width, height, format === 'svg' ? VECTOR_SIDE : 0);
  if (SHOWN_EVERYWHERE.test(format) && side <= LONGEST_SIDE) return readFileSync(path);
  const box = Math.min(side, LONGEST_SIDE);
  const extension = posix.extname(key).slice(1) as 'png' | 'jpeg' | 'webp' | 'gif';
  return image.resize(box, box, { fit: 'inside' }).toFormat(extension).toBuffer();
}

/** "a/b.png" answers to a/b.png, a/b, b.png and b. */
const namesOf = (file: string) =>
  file.split('/').flatMap((_, start, parts) => {
    const tail = parts.slice(start).join('/');
    return [tail, tail.replace(PICTURE_FILE, '')];
  });

/** The source's pictures. Only those that a row asks for are published. */
export function openPictures(folder: string, label: string) {
  const files = filesUnder(folder).filter((file) => PICTURE_FILE.test(file));
  const byName = groupByEach(files, (file) => namesOf(`${label}/${file}`).map(headerKey));
  const suggest = suggester(() => files.flatMap(namesOf));
  const used = new Map<string, Picture>();

  const keyOf = memoize((file: string) => {
    const path = join(folder, file);
    const extension = posix.extname(file).slice(1).toLowerCase();
    const key = `${shortHash(readFileSync(path))}.${SHOWN_EVERYWHERE.test(extension) ? extension : 'webp'}`;
    used.set(key, { key, path, file: `${label}/${file}` });
    return key;
  });

  function matching(name: string) {
    const path = name.replaceAll('\\', '/').replace(/^(\.{0,2}\/)+/, '');
    const fitting = byName.get(headerKey(path)) ?? [];
    if (fitting.includes(path)) return [path];
    const toTheLetter = fitting.filter((file) => namesOf(file).includes(path));
    return toTheLetter.length > 0 ? toTheLetter : fitting;
  }

  return {
    used,

    /** The key of the one picture called by the first of these names that has one. */
    namedAfter(...names: string[]) {
      const [file] = names.map(matching).find((fitting) => fitting.length === 1) ?? [];
      return file && keyOf(file);
    },

    /** The key of the picture that a cell names. */
    resolve(row: SourceRow, field: string, name = row.optional(field)) {
      if (name === undefined) return undefined;
      const [file, ...others] = matching(name);
      if (files.length === 0 && row.sheet.grid.isBundle) {
        row.warn(field, `There are no pictures in ${label}/, so the host must already have this.`);
        return name;
      }
      if (!file) {
        row.missing(
          field,
          `There is no picture ${quote(name)} in ${label}/.${suggest(name)}`,
          name,
        );
      } else if (others.length > 0) {
        const choices = someOf([file, ...others]);
        row.error(field, `${quote(name)} fits several pictures: ${choices}. Give its path.`, name);
      }
      return file && keyOf(file);
    },

    verify: (report: Report) =>
      inParallel(used.values(), async ({ path, file }) => {
        try {
          // Decoding all of it also finds a file that was cut short.
          await sharp(path).resize(8, 8, { fit: 'fill' }).raw().toBuffer();
        } catch (error) {
          report('error', { file }, `This cannot be read as a picture (${reasonOf(error)}).`);
        }
      }),
  };
}

export type Pictures = ReturnType<typeof openPictures>;
