import { spawn } from 'node:child_process';
import { once } from 'node:events';

/** Runs `node ...command preview ...args` on a free port, until it has printed its address. */
export async function runPreview(command: string[], args: string[], cwd?: string) {
  const child = spawn(process.execPath, [...command, 'preview', ...args, '--port', '0'], { cwd });
  const exited = once(child, 'exit');
  let output = '';

  const url = await new Promise<string>((resolve, reject) => {
    function read(chunk: Buffer) {
      output += chunk;
      const [, address] = /preview is at (\S+) /.exec(output) ?? [];
      if (address) resolve(address);
    }
    child.stdout.on('data', read);
    child.stderr.on('data', read);
    void exited.then(() => reject(new Error(output)));
  });

  return {
    url,
    async stop() {
      child.kill();
      await exited;
    },
  };
}
