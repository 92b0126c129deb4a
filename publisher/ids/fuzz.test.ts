import pick from 'lodash/pick';

import { MARKER_TRIAL } from '@/test/support/ids/markerTrial';
import { TABLE_TRIALS } from '@/test/support/ids/tableTrials';
import { runTrial } from '@/test/support/ids/trial';

test.each([MARKER_TRIAL, ...TABLE_TRIALS])(
  "random edits to $table give no row another's id, and each question can be answered",
  (trial) => {
    const { counts, faults } = runTrial(trial, 'test', 100);
    expect(faults).toEqual([]);
    expect(counts.all.asked).toBeGreaterThan(0);
    expect(counts.all.right).toBeGreaterThan(counts.all.cases / 2);
  },
);

test('reordering, rescaling and new reference points keep every id, with no question', () => {
  const names = ['rescale', 'new reference points', 'reorder'];
  const edits = pick(MARKER_TRIAL.edits, names);
  const trial = { ...MARKER_TRIAL, edits, mixes: { both: ['rescale', 'reorder'] } };
  const { all } = runTrial(trial, 'test', 100).counts;
  expect(all.right).toBe(all.cases);
});
