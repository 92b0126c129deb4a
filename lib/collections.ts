// Ids are any text, `__proto__` included, so every index is a Map and never a plain object.

/** The first row wins where a key repeats. */
export function indexBy<Row, Key>(rows: Iterable<Row>, keyOf: (row: Row) => Key): Map<Key, Row> {
  const index = new Map<Key, Row>();
  for (const row of rows) {
    const key = keyOf(row);
    if (!index.has(key)) index.set(key, row);
  }
  return index;
}

function append<Row, Key>(groups: Map<Key, Row[]>, key: Key, row: Row) {
  const group = groups.get(key);
  if (!group) groups.set(key, [row]);
  else if (group[group.length - 1] !== row) group.push(row);
}

/** Groups in order of first appearance. */
export function groupBy<Row, Key>(rows: Iterable<Row>, keyOf: (row: Row) => Key): Map<Key, Row[]> {
  const groups = new Map<Key, Row[]>();
  for (const row of rows) append(groups, keyOf(row), row);
  return groups;
}

/** Like `groupBy`, for rows that belong to several groups. A row joins each group once. */
export function groupByEach<Row, Key>(
  rows: Iterable<Row>,
  keysOf: (row: Row) => Iterable<Key>,
): Map<Key, Row[]> {
  const groups = new Map<Key, Row[]>();
  for (const row of rows) for (const key of keysOf(row)) append(groups, key, row);
  return groups;
}
