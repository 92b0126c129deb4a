import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

interface Step {
  /** The folder that it writes. */
  output: string;
  /** The files and folders that it reads. Tests among them do not count. */
  inputs: string[];
  /** Whatever else its output depends on. */
  settings?: unknown;
}

function filesUnder(path: string): string[] {
  if (!existsSync(path)) return [];
  if (!statSync(path).isDirectory()) return path.includes('.test.') ? [] : [path];
  return readdirSync(path).flatMap((name) => filesUnder(join(path, name)));
}

/** Runs `build`, unless the output was last built, to the end, from these very inputs. */
export async function unlessUnchanged({ output, inputs, settings }: Step, build: () => unknown) {
  const hash = createHash('sha256').update(JSON.stringify([settings]));
  for (const file of inputs.flatMap(filesUnder).sort()) {
    hash.update(file).update(readFileSync(file));
  }
  const fingerprint = hash.digest('hex');

  const stamp = `${output}.stamp`;
  if ([output, stamp].every(existsSync) && readFileSync(stamp, 'utf8') === fingerprint) return;
  rmSync(stamp, { force: true });
  await build();
  writeFileSync(stamp, fingerprint);
}
