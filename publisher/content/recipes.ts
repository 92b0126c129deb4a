import type { Recipe } from '@/lib/schema';

import type { Identify } from '../ids/identify';
import { isRecord } from '../tables/json';
import { listOf } from '../tables/lists';
import type { SourceRow } from '../tables/row';
import { entryIn } from './entries';
import type { Lookup } from './lookup';

interface Ingredient {
  field: string;
  name: string;
  qty: number;
}

const AMOUNT = String.raw`(?<amount>-?[\d０-９][\d０-９.,]*)`;
const WAYS_TO_WRITE = [
  String.raw`^${AMOUNT}\s*(?:x\s|[×*])\s*(?<name>.+)$`,
  String.raw`^(?<name>.+)(?:\sx|[×*:])\s*${AMOUNT}$`,
  String.raw`^${AMOUNT}\s+(?<name>.+)$`,
].map((pattern) => new RegExp(pattern, 'i'));

function amountOf(row: SourceRow, field: string, cell?: unknown) {
  const amount = row.integer(field, cell) ?? 1;
  if (amount < 1) row.error(field, `An amount must be 1 or more, not ${amount}.`);
  return amount;
}

/** Names may hold numbers ("12 Gauge Shell"), so a reading that names an entry wins. */
function splitAmount(text: string, entries: Lookup) {
  const whole = { name: text, amount: 1 };
  const readings = WAYS_TO_WRITE.flatMap((way) => {
    const { name, amount } = way.exec(text)?.groups ?? {};
    return name ? { name: name.trim(), amount } : [];
  });
  return [whole, ...readings].find(({ name }) => entries.has(name)) ?? readings[0] ?? whole;
}

function listedIngredients(row: SourceRow, entries: Lookup): Ingredient[] {
  const field = 'ingredients';
  return listOf(row, field, entries.has).map((item) => {
    const { name, amount } = isRecord(item)
      ? { name: entryIn(item, row, field), amount: item.qty ?? item.quantity ?? item.amount }
      : splitAmount(String(item), entries);
    if (amount === undefined && Object.keys(Object(item)).length > 1) {
      row.error(field, `The amount of ${JSON.stringify(name)} must be called "qty".`);
    }
    return { field, name, qty: amountOf(row, field, amount ?? 1) };
  });
}

function numberedIngredients(row: SourceRow): Ingredient[] {
  const numbers = [...row.sheet.columns.keys()].flatMap((field) => /\d+$/.exec(field) ?? []);
  return [...new Set(numbers)].flatMap((number) => {
    const [field, amount] = [`ingredient${number}`, `amount${number}`];
    // Spreadsheets often fill the amounts of unused slots with 0.
    const isUnused = row.cell(field) === undefined && !Number(row.cell(amount));
    return isUnused ? [] : { field, name: row.required(field), qty: amountOf(row, amount) };
  });
}

function ingredientsOf(row: SourceRow, entries: Lookup): Recipe['ingredients'] {
  const amounts = new Map<string, number>();
  const all = [...listedIngredients(row, entries), ...numberedIngredients(row)];
  for (const { field, name, qty } of all) {
    const entryId = entries.resolve(row, field, name);
    amounts.set(entryId, (amounts.get(entryId) ?? 0) + qty);
  }
  if (all.length === 0) row.warn('ingredients', 'This recipe is empty, so the app ignores it.');
  return Array.from(amounts, ([entryId, qty]) => ({ entryId, qty }));
}

export function buildRecipes(rows: SourceRow[], entries: Lookup, identify: Identify): Recipe[] {
  const read = rows.map((row) => {
    const ingredients = ingredientsOf(row, entries);
    const ids = ingredients.map(({ entryId }) => entryId).sort();
    const details = [row.text('label'), row.text('station'), ...ids];
    return { row, name: entries.required(row, 'output'), details: () => details, ingredients };
  });
  return identify('recipes', read).map(({ row, id, name, ingredients }) => ({
    id,
    outputEntryId: name,
    outputQty: amountOf(row, 'quantity'),
    station: row.optional('station'),
    label: row.optional('label'),
    ingredients,
  }));
}
