import memoize from 'lodash/memoize';
import upperFirst from 'lodash/upperFirst';

import { rowSchemas, type Category } from '@/lib/schema';

import type { Identify } from '../ids/identify';
import { slug } from '../ids/make';
import { quote } from '../problems';
import type { Table } from '../source/tables';
import { didYouMean } from '../suggest';
import { headerKey } from '../tables/columns';
import type { SourceRow } from '../tables/row';
import { iconOf } from './icons';
import { createLookup } from './lookup';

type Kind = Category['kind'];

const KINDS = rowSchemas.categories.shape.kind.options;
const DEFAULT_ICONS = { marker: 'map-marker', entry: 'shape' };

function kindOf(row: SourceRow): Kind | undefined {
  const text = row.optional('kind');
  const kind = KINDS.find((option) => option === text?.toLowerCase());
  if (kind || !text) return kind;
  return row.error(
    'kind',
    `Expected marker or entry, not ${quote(text)}.${didYouMean(text, KINDS)}`,
  );
}

/** Without a table of categories, there is one for each name that rows use. */
function impliedCategories() {
  const made = new Map<string, Category>();
  const referenceFrom = (kind: Kind) => {
    const idOf = memoize((text: string) => {
      const id = slug(text) || text;
      const category = { id, kind, name: upperFirst(text), icon: DEFAULT_ICONS[kind] };
      if (!made.has(kind + id)) made.set(kind + id, { ...category, sort: made.size });
      return id;
    });
    return (row: SourceRow) =>
      idOf(
        row.optional('category') ??
          row.sheet.category?.replace(/[-_]/g, ' ') ??
          row.required('category'),
      );
  };
  return { referenceFrom, all: () => [...made.values()] };
}

/** `all` comes last, because a category without a kind takes it from the rows that use it. */
export function readCategories({ rows, isComplete }: Table, identify: Identify) {
  if (rows.length === 0 && isComplete) return impliedCategories();

  const listed = identify(
    'categories',
    rows.map((row) => {
      const kind = kindOf(row);
      const kinds = new Set(kind && [kind]);
      return { row, name: row.required('name'), within: kind, kinds };
    }),
  );

  function referenceFrom(kind: Kind) {
    const open = listed.filter(({ within }) => (within ?? kind) === kind);
    const lookup = createLookup(`${kind} category`, open, isComplete);
    const namedLike = memoize((file: string) => {
      const like = open.find(({ id, name }) => [id, name].map(headerKey).includes(headerKey(file)));
      return like?.id ?? file;
    });
    const markUsed = memoize((id: string) => open.find((one) => one.id === id)?.kinds.add(kind));

    return (row: SourceRow) => {
      const { category: file } = row.sheet;
      const text = row.optional('category') ?? (file ? namedLike(file) : row.required('category'));
      const id = lookup.resolve(row, 'category', text);
      markUsed(id);
      return id;
    };
  }

  const all = () =>
    listed.flatMap(({ row, id, name, kinds }, index) => {
      const [icon, colour, sort] = [
        iconOf(row),
        row.colour('colour'),
        row.integer('sort') ?? index,
      ];
      return (kinds.size > 0 ? [...kinds] : (['entry'] as const)).map((kind): Category => {
        return { id, kind, name, icon: icon ?? DEFAULT_ICONS[kind], sort, colour };
      });
    });

  return { referenceFrom, all };
}
