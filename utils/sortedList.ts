type Compare<T> = (left: T, right: T) => number;

function placeOf<T>(list: readonly T[], item: T, from: number, compare: Compare<T>): number {
  let low = from;
  let high = list.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (compare(list[middle] as T, item) < 0) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** A sorted list with more items in their places. Only the new items are compared. */
export function insertSorted<T>(list: readonly T[], items: readonly T[], compare: Compare<T>): T[] {
  const result: T[] = [];
  let copied = 0;
  for (const item of [...items].sort(compare)) {
    const place = placeOf(list, item, copied, compare);
    while (copied < place) result.push(list[copied++] as T);
    result.push(item);
  }
  return result.concat(list.slice(copied));
}
