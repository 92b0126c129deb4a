import { mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';

import sharp from 'sharp';

import { check } from '@/publisher/check';
import { filesUnder, sha256 } from '@/publisher/files';
import { saveLock } from '@/publisher/ids/lock';
import { describeProblems, isError } from '@/publisher/problems';

/** File contents by path. Anything but text and bytes is written as JSON. */
export type Files = Record<string, unknown>;

const scratch = mkdtempSync(join(tmpdir(), 'wildmark-test-'));
afterAll(() => rmSync(scratch, { recursive: true, force: true }));

export function write(folder: string, files: Files) {
  for (const [file, data] of Object.entries(files)) {
    const isRaw = typeof data === 'string' || ArrayBuffer.isView(data);
    mkdirSync(dirname(join(folder, file)), { recursive: true });
    writeFileSync(join(folder, file), isRaw ? data : JSON.stringify(data));
  }
  return folder;
}

export const folderOf = (files: Files = {}) => write(mkdtempSync(join(scratch, 'folder-')), files);

/** The lines that `wildmark check` prints for a source's problems. */
export async function problemsOf(files: Files) {
  const { problems } = await check(folderOf(files));
  return describeProblems(problems).split('\n').slice(0, -1);
}

/** The content of a source that must have no problem at all. */
export async function contentOf(files: Files) {
  const { problems, content } = await check(folderOf(files));
  expect(problems).toEqual([]);
  return content;
}

/** Each call changes a source's files, and gives the content that publishing it would. */
export function editions() {
  const source = folderOf();
  return async (files: Files) => {
    const { content, lock, problems } = await check(write(source, files));
    if (problems.some(isError)) throw new Error(describeProblems(problems));
    await saveLock(source, lock);
    return content;
  };
}

/** Every file's hash, by path. */
export const snapshotOf = (folder: string) =>
  Object.fromEntries(
    filesUnder(folder).map((file) => [file, sha256(readFileSync(join(folder, file)))]),
  );

export const plain = (width: number, height: number, background = '#336699') =>
  sharp({ create: { width, height, channels: 3, background } }).png();

export const lines = (...rows: string[]) => `${rows.join('\n')}\n`;
