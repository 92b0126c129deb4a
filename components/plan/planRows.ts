import type { Plan, PlanCraft, PlanLine } from '@/lib/crafting/plan';

export type PlanRow = { key: string } & (
  | { kind: 'title'; title: string; aside?: string }
  | { kind: 'goal' | 'material'; line: PlanLine }
  | { kind: 'craft'; craft: PlanCraft; turn: number }
  | { kind: 'leftover'; entryId: string; amount: number }
);

const section = (title: string, aside: string | undefined, rows: PlanRow[]): PlanRow[] =>
  rows.length > 0 ? [{ kind: 'title', key: title, title, aside }, ...rows] : [];

/** The plan as one flat list, so that only the rows in view are mounted. */
export function planRows({ goals, materials, crafts, leftovers }: Plan): PlanRow[] {
  const lines = (kind: 'goal' | 'material', all: PlanLine[]) =>
    all.map((line) => ({ kind, key: line.entryId, line }));
  return [
    ...section('To make', undefined, lines('goal', goals)),
    ...section('To gather', 'Have / need', lines('material', materials)),
    ...section(
      'Craft in this order',
      'Have / need',
      crafts.map((craft, index) => ({ kind: 'craft', key: craft.key, craft, turn: index + 1 })),
    ),
    ...section(
      'Left over',
      undefined,
      leftovers.map((leftover) => ({ kind: 'leftover', key: leftover.entryId, ...leftover })),
    ),
  ];
}
