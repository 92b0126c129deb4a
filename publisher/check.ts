import { basename, join } from 'node:path';

import compact from 'lodash/compact';

import type { Content, Manifest } from '@/lib/schema';

import { buildContent } from './content/build';
import { positionOf, projectionOf } from './content/coordinates';
import { warnOfLoops } from './content/loops';
import { createIdentifier } from './ids/identify';
import { readLock, type Lock } from './ids/lock';
import { openMap } from './map/open';
import type { TileSet } from './map/tileSet';
import { describeProblems, isError, Refusal, type Problem, type Report } from './problems';
import { packBundle } from './site/bundle';
import { manifestFor } from './site/manifest';
import { findLayout } from './source/layout';
import { openPictures, type Picture } from './source/pictures';
import { readSettings } from './source/settings';
import { readTables } from './source/tables';
import type { SourceRow } from './tables/row';

export interface SourceOptions {
  /** An image to use in place of the source's map. */
  map?: string;
  /** A folder to use in place of the source's pictures. */
  pictures?: string;
  /** For a preview: each change makes a new version, and the source is never written to. */
  isDraft?: boolean;
}

/** A release that is ready to be written, unless there are errors among its problems. */
export interface CheckedSource {
  problems: Problem[];
  content: Content;
  manifest: Manifest;
  bundle: Uint8Array;
  map: TileSet;
  pictures: Picture[];
  lock: Lock;
  /** A line for each row that kept its id through a change that a new row could have made. */
  inferences: string[];
  /** What was read that may lie outside the source's folder. */
  inputs: string[];
}

/** Reads a source, which is a folder or one content.json. It writes nothing. */
export async function check(source: string, options: SourceOptions = {}): Promise<CheckedSource> {
  const problems: Problem[] = [];
  const report: Report = (severity, place, message) => {
    problems.push({ severity, ...place, message });
  };

  const layout = findLayout(source, report);
  const settings = layout.settings ? readSettings(layout.root, layout.settings, report) : {};
  const { tables, game } = readTables(layout, settings, report);
  const hasMap = options.map ?? settings.map ?? layout.mapImage;
  if (!hasMap && !problems.some(isError) && Object.values(tables).every(({ rows }) => !rows[0])) {
    const verdict = `${source} holds no tables and no map. "wildmark init" starts a source.`;
    throw new Refusal(problems.length > 0 ? `${describeProblems(problems)}\n${verdict}` : verdict);
  }

  const projection = projectionOf(settings);
  const placed = (row: SourceRow) => ({ row, at: positionOf(row, projection) });
  const [markers, labels] = [tables.markers.rows.map(placed), tables.labels.rows.map(placed)];
  const points = [...markers, ...labels].map(({ at }) => at);
  const map = await openMap({ override: options.map, layout, settings, points }, report);
  const { extent } = map;

  const folder = options.pictures ?? join(layout.root, layout.pictures);
  const pictures = openPictures(folder, basename(folder));
  const frame = { width: extent.width, height: extent.height, projection };
  const { identify, lock, inferences } = createIdentifier(readLock(layout.root, report), frame, {
    hasMap: Boolean(hasMap),
  });
  const content: Content = {
    game: (game ?? settings.game) && { ...game, ...settings.game },
    ...buildContent({ tables, markers, labels, extent, pictures, identify }),
  };
  await pictures.verify(report);

  const bundle = problems.some(isError) ? new Uint8Array() : packBundle(content);
  const manifest = await manifestFor(bundle, map, options.isDraft ? undefined : settings.version);
  warnOfLoops(content, manifest, tables.recipes.rows);
  const inputs = compact([folder, map.path]);
  return {
    problems,
    content,
    manifest,
    bundle,
    map,
    lock,
    inferences: inferences(),
    inputs,
    pictures: [...pictures.used.values()],
  };
}
