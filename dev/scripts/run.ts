import { spawnSync } from 'node:child_process';

/** Runs a command line as an npm script would, and says whether it succeeded. */
export function run(command: string, settings: Record<string, string> = {}): boolean {
  const env = { EXPO_NO_TELEMETRY: '1', ...process.env, ...settings };
  return spawnSync(`npx --no -- ${command}`, { shell: true, stdio: 'inherit', env }).status === 0;
}
