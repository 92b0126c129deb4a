import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { icons } from '@iconify-json/game-icons/icons.json';
import countBy from 'lodash/countBy';
import sharp from 'sharp';

import { createCatalog } from '@/lib/catalog';
import { recipePicker } from '@/lib/crafting/recipes';
import { rollUp } from '@/lib/crafting/rollUp';
import { createWalker } from '@/lib/crafting/walk';
import { plainText } from '@/lib/markdown';
import { gameSchema, rowSchemas } from '@/lib/schema';
import { check } from '@/publisher/check';

import { PLACES, REGIONS } from './geography/gazetteer';
import { regionAt } from './geography/regions';
import { groundAt } from './geography/terrain';
import { WORLD_SIZE } from './maths/field';
import { TINTS } from './pictures/tints';
import { picturesNamedIn } from './pictures/wanted';
import { SOURCE, sourceTexts } from './sourceFiles';

const wanted = picturesNamedIn(sourceTexts(/\.(csv|md)$/));

/** Blanks stand in for the map and pictures, which are slow to draw and not kept in the source. */
async function checkWithBlankArt() {
  const folder = mkdtempSync(join(tmpdir(), 'wildmark-sample-'));
  const [map, pictures] = [join(folder, 'map.svg'), join(folder, 'pictures')];
  const svg = (size) =>
    `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}"/>`;
  const blank = await sharp(Buffer.from(svg(1)))
    .webp()
    .toBuffer();
  writeFileSync(map, svg(WORLD_SIZE));
  mkdirSync(pictures);
  for (const { file } of wanted) writeFileSync(join(pictures, file), blank);
  return check(SOURCE, { map, pictures }).finally(() => rmSync(folder, { recursive: true }));
}

const idsOf = (rows) => rows.map(({ id }) => id);
const repeatsIn = (values) => Object.entries(countBy(values)).filter(([, count]) => count > 1);

let problems, content, catalog;

beforeAll(async () => {
  const checked = await checkWithBlankArt();
  ({ problems, content } = checked);
  catalog = createCatalog(content, checked.manifest);
});

describe('the sample world', () => {
  it('passes check with no warning', () => {
    expect(problems).toEqual([]);
  });

  it('says that it is a sample, and credits its pictures', () => {
    expect(Object.keys(content.game).sort()).toEqual(Object.keys(gameSchema.shape).sort());
    expect(content.game.sample).toBe(true);
    expect(content.game.credits).toMatch(/game-icons\.net.*CC BY 3\.0/);
  });

  it.each([
    [900, 'markers'],
    [400, 'entries'],
    [200, 'recipes'],
    [30, 'quests'],
    [40, 'loreNotes'],
  ])('has at least %i %s', (least, table) => {
    expect(content[table].length).toBeGreaterThanOrEqual(least);
  });

  it.each(Object.keys(rowSchemas))('uses every field of %s', (table) => {
    const isUsed = (field) => content[table].some((row) => row[field] !== undefined);
    expect(Object.keys(rowSchemas[table].shape).filter((field) => !isUsed(field))).toEqual([]);
  });

  it('names only pictures that can be drawn', () => {
    expect(wanted.filter(({ spot, icon, tint }) => !spot && !(icons[icon] && TINTS[tint]))).toEqual(
      [],
    );
  });

  it('never uses a sentence twice, even with its names and numbers swapped', () => {
    const { entries, markers, quests, objectives, loreNotes } = content;
    const patterns = [...entries, ...markers, ...quests, ...objectives, ...loreNotes]
      .flatMap(({ description = '', details = '', body = '' }) => [description, details, body])
      .flatMap((text) => plainText(text).match(/\w[^.!?]*[.!?]/g) ?? [])
      .map((sentence) => sentence.replace(/( [A-Z\d][\w']*)+/g, ' _'))
      .filter((pattern) => pattern.split(' ').length >= 5);
    expect(patterns.length).toBeGreaterThan(2000);
    expect(repeatsIn(patterns)).toEqual([]);
  });
});

describe('its markers', () => {
  const isInWater = (marker) => ['sea', 'lake', 'river'].includes(groundAt(marker));
  const belongsInWater = ({ categoryId, name }) =>
    categoryId === 'fishing-spots' ||
    ['Pearl Bed', 'Sunken Chest', 'Grandmother Pike'].includes(name);

  it('fill eight or more categories, Chests among them', () => {
    const filled = catalog.markerCategories().filter(({ id }) => catalog.markersIn(id).length > 0);
    expect(filled.length).toBeGreaterThanOrEqual(8);
    expect(filled.map(({ name }) => name)).toContain('Chests');
  });

  it('put fish and sunken things in water, and all else on land', () => {
    const misplaced = content.markers.filter(
      (marker) => isInWater(marker) !== belongsInWater(marker),
    );
    expect(idsOf(misplaced)).toEqual([]);
  });

  it('put townspeople in their own town', () => {
    for (const town of Object.values(PLACES).filter(({ kind }) => kind === 'town')) {
      const people = catalog
        .markersIn('npcs')
        .filter(({ entryId }) => catalog.entry(entryId).stats.Home === town.name);
      const isOutside = ({ x, y }) => Math.hypot(x - town.x, y - town.y) > town.radius;
      expect(people.length).toBeGreaterThanOrEqual(2);
      expect(idsOf(people.filter(isOutside))).toEqual([]);
    }
  });

  it('mark every place where the map draws it', () => {
    for (const [id, { name, x, y }] of Object.entries(PLACES)) {
      expect(catalog.marker(id)).toMatchObject({ name, x, y });
    }
  });

  it('name the region that they lie in', () => {
    const strays = content.markers.filter(
      (marker) => marker.region !== REGIONS[regionAt(marker)].name,
    );
    expect(idsOf(strays)).toEqual([]);
  });

  it('each have directions of their own', () => {
    expect(repeatsIn(['', ...content.markers.map(({ description }) => description)])).toEqual([]);
  });

  it('include a few that share one spot', () => {
    expect(repeatsIn(content.markers.map(({ x, y }) => `${x},${y}`)).length).toBeGreaterThanOrEqual(
      3,
    );
  });
});

describe('its entries and recipes', () => {
  const depthOf = (entryId) =>
    Math.max(
      0,
      ...catalog
        .recipesFor(entryId)
        .flatMap(({ ingredients }) => ingredients.map((part) => 1 + depthOf(part.entryId))),
    );

  it('cover eleven categories and tiers 0 to 6, each entry with a picture', () => {
    expect(new Set(content.entries.map(({ categoryId }) => categoryId)).size).toBe(11);
    expect(new Set(content.entries.map(({ tier }) => tier))).toEqual(
      new Set([0, 1, 2, 3, 4, 5, 6]),
    );
    expect(idsOf(content.entries.filter(({ imageKey }) => !imageKey))).toEqual([]);
  });

  it('have names that start with "ir" in several categories', () => {
    const matches = content.entries.filter(({ name }) => name.startsWith('Ir'));
    expect(new Set(matches.map(({ categoryId }) => categoryId)).size).toBeGreaterThanOrEqual(5);
  });

  it('go five recipes deep', () => {
    expect(Math.max(...idsOf(content.entries).map(depthOf))).toBe(5);
  });

  it('make three stools from nine logs', () => {
    const stool = createWalker(recipePicker(catalog))('stool');
    expect(rollUp(stool, 3).materials).toMatchObject([{ entryId: 'log', amount: 9 }]);
  });

  it('label every alternative', () => {
    const unlabelled = content.recipes.filter(
      ({ outputEntryId, label }) => !label && catalog.recipesFor(outputEntryId).length > 1,
    );
    expect(idsOf(unlabelled)).toEqual([]);
  });

  it('use only stations that can be built', () => {
    const homeless = content.recipes.filter(
      ({ station }) => station && catalog.entryNamed(station)?.categoryId !== 'buildings',
    );
    expect(idsOf(homeless)).toEqual([]);
  });

  it('leave no raw material without a source on the map, not counting chests', () => {
    const unobtainable = content.entries
      .filter(({ id, craftable }) => !craftable && catalog.recipesUsing(id).length > 0)
      .filter(({ id }) => catalog.sourcesOf(id).every(({ categoryId }) => categoryId === 'chests'));
    expect(idsOf(unobtainable)).toEqual([]);
  });

  it('have a use for every resource', () => {
    const useless = catalog
      .entriesIn('resources')
      .filter(({ id }) => catalog.recipesUsing(id).length === 0);
    expect(idsOf(useless)).toEqual([]);
  });
});

describe('its quests and lore', () => {
  it('give the first quest four objectives, and each from three to eight', () => {
    const counts = catalog.quests().map(({ id }) => catalog.objectivesOf(id).length);
    expect(counts[0]).toBe(4);
    expect(counts.filter((count) => count < 3 || count > 8)).toEqual([]);
  });

  it('list each quest after those that it requires', () => {
    const order = idsOf(catalog.quests());
    const early = catalog
      .quests()
      .filter(({ requires }, index) => requires?.some((id) => order.indexOf(id) >= index));
    expect(idsOf(early)).toEqual([]);
  });

  it("link every quest's rewards to their entries", () => {
    const unlinked = content.quests.filter(({ details }) => !/Rewards.*\(\/entry\//s.test(details));
    expect(idsOf(unlinked)).toEqual([]);
  });

  it('tie every objective and every note to the map', () => {
    expect(content.objectives.filter(({ markerIds }) => markerIds.length === 0)).toEqual([]);
    expect(idsOf(content.loreNotes.filter(({ markerId }) => !markerId))).toEqual([]);
  });
});
