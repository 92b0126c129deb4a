import get from 'lodash/get';
import { z } from 'zod';

import { gameSchema } from '@/lib/schema';

import { quote, type Report } from '../problems';
import { didYouMean } from '../suggest';
import { SOURCE_TABLES } from '../tables/columns';
import { readText } from './text';
import { parseYaml } from './yaml';

export const SETTINGS_FILE = 'wildmark.yaml';

/** A misspelt setting would otherwise do nothing, silently. */
function group<Shape extends z.ZodRawShape>(shape: Shape) {
  const unknown = (key: string) =>
    `There is no setting ${quote(key)} here.${didYouMean(key, Object.keys(shape))}`;
  return z.strictObject(shape, {
    error: (issue) =>
      issue.code === 'unrecognized_keys'
        ? issue.keys.map(unknown).join(' ')
        : `Expected some of these settings under it: ${Object.keys(shape).join(', ')}.`,
  });
}

const text = z.string({ error: 'Expected text.' }).min(1, { error: 'Expected text.' });
const number = text.pipe(z.coerce.number({ error: 'Expected a number, such as 12.5.' }));
const whole = (least: number, most = Number.MAX_SAFE_INTEGER) =>
  number.pipe(z.int({ error: 'Expected a whole number.' }).min(least).max(most));
const pair = z.tuple([number, number], { error: 'Expected [x, y].' });
const referencePoint = group({ game: pair, map: pair });

const settingsSchema = group({
  game: group({ ...gameSchema.shape, sample: z.stringbool().optional() }),
  version: text,
  map: group({
    image: text.optional(),
    tiles: text
      .refine(
        (pattern) => ['{z}', '{x}', '{y}'].every((part) => pattern.split(part).length === 2),
        {
          error: 'Expected a path that has {z}, {x} and {y} once each.',
        },
      )
      .optional(),
    width: whole(1).optional(),
    height: whole(1).optional(),
    maxZoom: whole(0, 20).optional(),
  }).refine(({ image, tiles }) => !(image && tiles), { error: 'Set image or tiles, not both.' }),
  coordinates: z
    .tuple([referencePoint, referencePoint], { error: 'Expected a list of two points.' })
    .refine(([a, b]) => [0, 1].every((i) => a.game[i] !== b.game[i] && a.map[i] !== b.map[i]), {
      error: 'The two points must differ in both x and y, as opposite corners do.',
    }),
  columns: group(
    Object.fromEntries(SOURCE_TABLES.map((table) => [table, z.record(text, text).optional()])),
  ),
  ignore: z.array(text, { error: 'Expected a list, such as [notes, source].' }),
  missingReferences: z.enum(['error', 'warning']),
  decimalMark: z.enum(['.', ',']),
}).partial();

export type Settings = z.infer<typeof settingsSchema>;

/** A wrong setting is reported and left out, so that the rest of the source can still be checked. */
export function readSettings(root: string, file: string, report: Report): Settings {
  const yaml = parseYaml(readText(root, file, report) ?? '', file, report);
  if (!yaml) return {};
  const sound = { ...yaml.fields };

  for (const issue of settingsSchema.safeParse(yaml.fields).error?.issues ?? []) {
    const keys = issue.code === 'unrecognized_keys' ? issue.keys : [];
    const isEmpty = get(yaml.fields, issue.path) === '';
    const advice = isEmpty ? ' It is empty: a value that starts with # needs quotes.' : '';
    const place = yaml.placeOf([...issue.path, ...keys.slice(0, 1)]);
    report('error', place, issue.message.replace(/(?<![.?])$/, '.') + advice);
    for (const key of issue.path.length > 0 ? issue.path.slice(0, 1) : keys) {
      delete sound[String(key)];
    }
  }
  return settingsSchema.parse(sound);
}
