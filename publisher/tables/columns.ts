import type { TableName } from '@/lib/schema';
import { fold } from '@/lib/search';

const table = (inBundle: TableName, required: string, optional = '') => ({
  inBundle,
  required: required.split(' '),
  fields: `${required} ${optional}`.trim().split(' '),
});

export const TABLES = {
  categories: table('categories', 'name', 'id kind icon colour sort'),
  tiers: table('tiers', 'level name colour'),
  entries: table(
    'entries',
    'name category',
    'id tier description picture drops craftable markers stats',
  ),
  recipes: table('recipes', 'output', 'id quantity ingredients station label'),
  markers: table('markers', 'name category x y', 'id description entry collectible region picture'),
  quests: table('quests', 'name', 'id description group icon requires details sort'),
  objectives: table('objectives', 'quest text', 'id markers details order'),
  lore: table('loreNotes', 'title', 'id body group marker'),
  labels: table('mapLabels', 'text x y', 'minZoom maxZoom'),
};

export type SourceTable = keyof typeof TABLES;

export const SOURCE_TABLES = Object.keys(TABLES) as SourceTable[];

/** Several columns may feed one of these. */
export const LIST_FIELDS = ['ingredients', 'drops', 'markers', 'requires', 'stats'];

/** The form in which headers, and file names, are compared. 1-11 stays apart from 11-1. */
export const headerKey = (header: string) => fold(header).replace(/(?<!\d)[ _-]|[ _-](?!\d)/g, '');

const OTHER_NAMES = new Map(
  Object.entries({
    categoryid: 'category',
    color: 'colour',
    entryid: 'entry',
    image: 'picture',
    imagekey: 'picture',
    markerid: 'marker',
    markerids: 'markers',
    outputentryid: 'output',
    outputqty: 'quantity',
    qty: 'quantity',
    questid: 'quest',
  }),
);

/** The field that a header stands for in this table, if any. */
export function fieldFor(name: SourceTable, header: string): string | undefined {
  const key = headerKey(header);
  if (name === 'recipes' && /^(ingredient|amount|quantity|qty)\d+$/.test(key)) {
    return key.replace(/quantity|qty/, 'amount');
  }
  const wanted = OTHER_NAMES.get(key) ?? key;
  return TABLES[name].fields.find((field) => field.toLowerCase() === wanted);
}
