import pLimit from 'p-limit';

/** Enough to keep sharp's threads busy while the main thread prepares more. */
const AT_ONCE = 12;

/** Starts nothing after the first failure, and leaves nothing running when it rejects. */
export async function inParallel<Item>(items: Iterable<Item>, work: (item: Item) => Promise<void>) {
  const limit = pLimit(AT_ONCE);
  const failures: unknown[] = [];
  const attempt = async (item: Item) => {
    if (failures.length === 0) await work(item).catch((error) => failures.push(error));
  };
  await Promise.all(Array.from(items, (item) => limit(attempt, item)));
  if (failures.length > 0) throw failures[0];
}
