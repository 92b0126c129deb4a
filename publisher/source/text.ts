import { readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

import { CONTENT_LIMITS, MEGABYTE } from '@/lib/limits';

import { reasonOf, Refusal, type Report } from '../problems';

const utf8 = new TextDecoder('utf-8', { fatal: true });

/** A source file's text, with every line ending as \n. */
export function readText(root: string, file: string, report: Report): string | undefined {
  const path = join(root, file);
  if (statSync(path).size > CONTENT_LIMITS.unpacked) {
    const most = CONTENT_LIMITS.unpacked / MEGABYTE;
    throw new Refusal(`${file} is over ${most} MB, which is all the content that the app accepts.`);
  }
  const bytes = readFileSync(path);
  try {
    return utf8.decode(bytes).replace(/\r+\n|\r/g, '\n');
  } catch {
    report('error', { file }, 'This is not UTF-8 text. Save it as UTF-8 ("CSV UTF-8" in Excel).');
    return undefined;
  }
}

export const lineAt = (text: string, offset: number) => text.slice(0, offset).split('\n').length;

export function parseJson(text: string, file: string, report: Report): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    const [reason, offset] = reasonOf(error).split(/(?: in JSON)? at position (\d+)/);
    const line = offset ? lineAt(text, Number(offset)) : undefined;
    report('error', { file, line }, `This is not valid JSON: ${reason}.`);
    return undefined;
  }
}
