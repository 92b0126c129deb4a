// Publishes several editions of a random world, and answers each question as its team would.
import isEqual from 'lodash/isEqual';
import sortBy from 'lodash/sortBy';

import { randomFor, type Random } from '@/dev/world/maths/random';

const EDITIONS = 4;
const MOST_ROUNDS = 8;

/**
 * What became of an edition, from the worst:
 * - silent: a row got another's id, and the list of changes does not show it.
 * - stuck: answering the questions did not get it published.
 * - wrong: a row got another's id, which only the list of changes shows.
 * - alike: the same, in the very files that one innocent edit gives.
 * - anew: a removed row came back and got a new id.
 * - asked: it was refused, and no id was wrong once the questions were answered.
 * - dropped: a row was not known again, so `publish` stops and lists its id as removed.
 */
const VERDICTS = ['silent', 'stuck', 'wrong', 'alike', 'anew', 'asked', 'dropped', 'right'];

function publishAnswering(trial, world, lock, before) {
  const rows = trial.rowsOf(world);
  const typed = new Map();
  const first = trial.publish(world, lock, typed);
  let edition = first;
  for (let round = 0; round < MOST_ROUNDS && edition.errors.length > 0; round++) {
    const named = edition.errors.map(({ row }) => rows[row - 1]);
    const wantsFour = round === 0 && edition.errors[0].message.includes('far apart');
    for (const row of wantsFour ? trial.farApart(named, before) : named) {
      typed.set(row, row.id ?? `new-${row.key}`);
    }
    edition = trial.publish(world, lock, typed);
  }
  return { ...edition, questions: first.errors, typed };
}

/** One edit, or from two to four of a mix. */
function chooseEdits(trial, random: Random) {
  const all = Object.keys(trial.edits);
  const kind = random.pick(random.chance(0.6) ? all : Object.keys(trial.mixes));
  const chosen = sortBy(trial.mixes[kind] ?? [kind], random.next).slice(0, random.pick([2, 3, 4]));
  return { kind, edits: all.filter((edit) => chosen.includes(edit)) };
}

/** The verdict on each of one world's editions. */
function* editionsOf(trial, seed: string) {
  const random = randomFor(`${trial.table}/${seed}`);
  const world = trial.createWorld(random);
  const byId = new Map();
  let [lock, before] = [{ ids: {} }, []];

  for (let count = 0; count <= EDITIONS; count++) {
    const { kind, edits } = chooseEdits(trial, random);
    if (count > 0) for (const edit of edits) trial.edits[edit](world, random);
    const rows = trial.rowsOf(world);
    const edition = publishAnswering(trial, world, lock, before);
    const ids = edition.content[trial.table].map(({ id }) => id);
    // Nothing tells apart rows that were or are the same in every cell, so either id is theirs.
    rows.forEach((row, index) => {
      const old = byId.get(ids[index]);
      if (!old || !row.id || old === row) return;
      const [cells, oldCells] = [row, old].map((one) => trial.snapshot(world, one).written);
      const areTwins = rows.includes(old) && isEqual(cells, oldCells);
      if (!areTwins && !isEqual(old.was.written, row.was.written)) return;
      [row.id, old.id, row.was, old.was] = [old.id, row.id, old.was, row.was];
      for (const one of [row, old]) byId.set(one.id, one);
      before = before.map((one) => (one === row ? old : one === old ? row : one));
    });
    const owners = new Map(rows.map((row, index) => [row, byId.get(ids[index])]));

    function judge(row) {
      const old = owners.get(row);
      if (old === row || (!old && !row.id)) return 'right';
      if (!old) return before.includes(row) ? 'dropped' : 'anew';
      const isListed = (line) => line.includes(`: ${old.id} "`) || line.startsWith('All markers');
      const excuse = trial.sameFilesAs(world, row, old, { owners, before });
      if (!trial.needsNoMention(world, row, old) && !edition.inferences.some(isListed))
        return 'silent';
      return excuse ? 'alike' : 'wrong';
    }
    const found = edition.errors.length > 0 ? ['stuck'] : rows.map(judge);
    found.push(edition.questions.length > 0 ? 'asked' : 'right');
    const verdict = VERDICTS.find((one) => found.includes(one));
    if (count > 0) yield { kind, edits, verdict };
    // Once the lock and the truth have parted, there is nothing to hold later editions to.
    if (found.some((one) => one !== 'right' && one !== 'asked')) return;

    rows.forEach((row, index) => {
      byId.set(ids[index], Object.assign(row, { id: ids[index], was: trial.snapshot(world, row) }));
    });
    [lock, before] = [edition.lock, [...rows]];
  }
}

/** Counts the verdicts on so many edits by their kind, and names the worlds that had a fault. */
export function runTrial(trial, seed: string, cases: number) {
  const counts = {};
  const faults = [];
  const none = () => Object.fromEntries(['cases', ...VERDICTS].map((column) => [column, 0]));
  for (const kind of [...Object.keys(trial.edits), ...Object.keys(trial.mixes), 'all'])
    counts[kind] = none();
  for (let n = 0; counts.all.cases < cases; n++) {
    for (const { kind, edits, verdict } of editionsOf(trial, `${seed}/${n}`)) {
      for (const tally of [counts[kind], counts.all]) {
        tally.cases++;
        tally[verdict]++;
      }
      if (VERDICTS.indexOf(verdict) < VERDICTS.indexOf('alike')) {
        faults.push(`${verdict} in ${seed}/${n}: ${edits.join(', ')}`);
      }
    }
  }
  return { counts, faults };
}
