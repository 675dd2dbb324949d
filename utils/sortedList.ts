type Compare<T> = (left: T, right: T) => number;

/** Up to this many changes are quicker one by one than in a pass over the list. */
const FEW = 8;

function placeOf<T>(list: readonly T[], item: T, compare: Compare<T>, from: number = 0): number {
  let low = from;
  let high = list.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (compare(list[middle] as T, item) < 0) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** Only the given items are compared: the rest of the list is just copied. */
export function insertSorted<T>(list: readonly T[], items: Iterable<T>, compare: Compare<T>): T[] {
  const sorted = [...items].sort(compare);
  const merged = list.concat(sorted);
  let copied = 0;
  let filled = 0;
  for (const item of sorted) {
    const place = placeOf(list, item, compare, copied);
    while (copied < place) merged[filled++] = list[copied++] as T;
    merged[filled++] = item;
  }
  while (copied < list.length) merged[filled++] = list[copied++] as T;
  return merged;
}

/** Each removed item must be in the list. */
export function changeSorted<T>(
  list: readonly T[],
  { removed, added }: Record<"removed" | "added", ReadonlySet<T>>,
  compare: Compare<T>,
): T[] {
  if (removed.size + added.size > FEW) {
    const kept = removed.size > 0 ? list.filter((item) => !removed.has(item)) : list;
    return insertSorted(kept, added, compare);
  }
  const result = list.slice();
  for (const item of removed) result.splice(placeOf(result, item, compare), 1);
  for (const item of added) result.splice(placeOf(result, item, compare), 0, item);
  return result;
}
