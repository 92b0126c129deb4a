import { Presets, SingleBar } from 'cli-progress';

import type { OnProgress } from '../publish';

/** A bar a stage on a terminal, and a line every few seconds in a log. */
export function showProgress(): OnProgress & { stop(): void } {
  const bar = new SingleBar(
    { format: '{stage} {bar} {value}/{total}', noTTYOutput: true, notTTYSchedule: 3000 },
    Presets.shades_classic,
  );
  const onProgress: OnProgress = (stage, done, total) => {
    if (done === 0) bar.start(total, 0, { stage: stage.padEnd(8) });
    else bar.update(done);
    if (done === total) bar.stop();
  };
  return Object.assign(onProgress, { stop: () => bar.stop() });
}
