// Prints what became of random edits to tables without ids, by their kind. See trial.ts for the columns.
import { readFileSync } from 'node:fs';
import { parseArgs } from 'node:util';

import { parchment } from '@/publisher/map/parchment';

import { worldOf } from './markerEdits';
import { MARKER_TRIAL } from './markerTrial';
import { TABLE_TRIALS } from './tableTrials';
import { runTrial } from './trial';

const { seed, cases, table, content } = parseArgs({
  options: {
    seed: { type: 'string', default: '1' },
    cases: { type: 'string', default: '10000' },
    table: { type: 'string', multiple: true },
    content: { type: 'string' },
  },
}).values;

/** Edits the markers of a content.json in place of random ones. */
function trialOn(path: string) {
  const markers = JSON.parse(readFileSync(path, 'utf8')).markers.map(
    ({ name, categoryId, description, region = '', x, y }) => ({
      name,
      category: categoryId,
      description,
      region,
      x,
      y,
    }),
  );
  const { width, height } = parchment(markers, {}).extent;
  function createWorld(random) {
    const create = (key) => ({
      ...random.pick(markers),
      key,
      x: random.between(0, width),
      y: random.between(0, height),
    });
    const keyed = markers.map((marker, key) => ({ ...marker, key }));
    return worldOf(keyed, { x: width, y: height }, random, create);
  }
  return { ...MARKER_TRIAL, createWorld };
}

for (const trial of content ? [trialOn(content)] : [MARKER_TRIAL, ...TABLE_TRIALS]) {
  if (table && !table.includes(trial.table)) continue;
  const { counts, faults } = runTrial(trial, seed, Number(cases));
  console.log(trial.table);
  console.table(counts);
  for (const fault of faults) console.log(fault);
  if (faults.length > 0) process.exitCode = 1;
}
