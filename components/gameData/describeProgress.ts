import type { InstallProgress } from '@/content/install';
import { formatBytes } from '@/lib/format';

/** Where on the whole track each step starts, and how much of it the step takes. */
const SHARES = {
  downloading: { from: 0.05, span: 0.65 },
  unpacking: { from: 0.7, span: 0.1 },
  checking: { from: 0.8, span: 0.2 },
};

/** An update's progress for the player: what is happening, a figure, and the share done. */
export function describeProgress(progress?: InstallProgress) {
  if (!progress) return { label: 'Looking for game data', figure: '', done: 0 };
  const { from, span } = SHARES[progress.step];
  if (progress.step === 'downloading') {
    const { received, total } = progress;
    const figure = formatBytes(received) + (total ? ` of ${formatBytes(total)}` : '');
    const done = from + (total ? span * Math.min(1, received / total) : 0);
    return { label: 'Downloading', figure: received > 0 ? figure : '', done };
  }
  const done = from + span * progress.fraction;
  const label = progress.step === 'unpacking' ? 'Unpacking' : 'Checking';
  return { label, figure: `${Math.round(100 * done)}%`, done };
}
