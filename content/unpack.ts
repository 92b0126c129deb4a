import { Unzip, UnzipInflate, unzipSync, type UnzipFileInfo } from 'fflate';

import { ContentError } from '@/lib/errors';
import { CONTENT_LIMITS } from '@/lib/limits';
import { createPace } from '@/lib/pace';

import { tooLarge } from './checks';

const NAME = 'content.json';

/** Deflate expands at most a thousandfold, so one step gives 8 MB at the very worst. */
const STEP_BYTES = 8 * 1024;

/** At the zip's root, or else in its one folder, where zipping a folder puts it. */
function findContent(zip: Uint8Array): UnzipFileInfo {
  const listed: UnzipFileInfo[] = [];
  unzipSync(zip, {
    filter(file) {
      if (file.name.split(/[/\\]/).pop() === NAME) listed.push(file);
      return false;
    },
  });
  const file = listed.length === 1 ? listed[0] : listed.find(({ name }) => name === NAME);
  if (!file) throw new ContentError('badZip', { detail: `It must hold one ${NAME}.` });
  return file;
}

/** The bytes of content.json, a piece at a time. They are counted, as a zip's header can lie. */
export async function* unpack(zip: Uint8Array, onFraction: (done: number) => void) {
  const pieces: Uint8Array<ArrayBuffer>[] = [];
  const pace = createPace();
  let size = 0;
  let complete = false;

  try {
    const { name, originalSize } = findContent(zip);
    if (originalSize > CONTENT_LIMITS.unpacked) throw tooLarge('unpacked');

    const unzip = new Unzip((file) => {
      if (file.name !== name) return;
      file.ondata = (error, piece, last) => {
        if (error) throw error;
        pieces.push(piece);
        size += piece.length;
        complete = last;
      };
      file.start();
    });
    unzip.register(UnzipInflate);

    for (let at = 0; at < zip.length && !complete; at += STEP_BYTES) {
      unzip.push(zip.subarray(at, at + STEP_BYTES), at + STEP_BYTES >= zip.length);
      if (size > CONTENT_LIMITS.unpacked) throw tooLarge('unpacked');
      yield* pieces.splice(0).filter((piece) => piece.length > 0);
      if (pace.isDue()) {
        onFraction(at / zip.length);
        await pace.rest();
      }
    }
  } catch (cause) {
    throw cause instanceof ContentError ? cause : new ContentError('badZip', { cause });
  }
  if (!complete) throw new ContentError('badZip');
}
