import { strFromU8, unzipSync, zipSync } from 'fflate';

import { CONTENT_LIMITS, MEGABYTE } from '@/lib/limits';
import { contentSchema, type Content } from '@/lib/schema';

import { Refusal } from '../problems';

export const CONTENT_FILE = 'content.json';

// A zip keeps local time, so a local date gives the same bytes in every time zone.
const FIXED_DATE = new Date(2000, 0, 1);

function within(limit: 'zip' | 'unpacked', bytes: Uint8Array) {
  if (bytes.length <= CONTENT_LIMITS[limit]) return bytes;
  const [size, most] = [bytes.length, CONTENT_LIMITS[limit]].map((n) => Math.ceil(n / MEGABYTE));
  const state = limit === 'zip' ? 'zipped' : 'unpacked';
  throw new Refusal(`The content is ${size} MB ${state}, and the app accepts ${most} MB at most.`);
}

export function packBundle(content: Content): Uint8Array {
  const json = within('unpacked', Buffer.from(JSON.stringify(contentSchema.parse(content))));
  return within('zip', zipSync({ [CONTENT_FILE]: json }, { mtime: FIXED_DATE }));
}

export function unpackBundle(zip: Uint8Array): Content {
  const json = unzipSync(zip)[CONTENT_FILE];
  if (!json) throw new Error(`it holds no ${CONTENT_FILE}`);
  return contentSchema.parse(JSON.parse(strFromU8(json)));
}
