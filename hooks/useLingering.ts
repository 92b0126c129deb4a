import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

function includesAll<Row>(rows: readonly Row[], others: readonly Row[]) {
  const present = new Set(rows);
  return others.every((row) => present.has(row));
}

/**
 * A filtered list from which nothing vanishes under a finger. A row that stops matching stays
 * until the player changes the `filter` or leaves the screen.
 */
export function useLingering<Row>(matching: readonly Row[], filter: string): readonly Row[] {
  const focused = useIsFocused();
  const [held, setHeld] = useState({ rows: matching, filter, focused });
  if (held.filter === filter && held.focused === focused) {
    if (held.rows === matching || (focused && includesAll(held.rows, matching))) return held.rows;
  }
  setHeld({ rows: matching, filter, focused });
  return matching;
}
