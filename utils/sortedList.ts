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

/** Only the given items are compared: the rest of the list is just copied. */
function rebuild<T>(
  list: readonly T[],
  action: "insert" | "remove",
  items: Iterable<T>,
  compare: Compare<T>,
): T[] {
  const sorted = [...items].sort(compare);
  let copied = sorted[0] ? placeOf(list, sorted[0], 0, compare) : 0;
  const result = list.slice(0, copied);
  for (const item of sorted) {
    const place = placeOf(list, item, copied, compare);
    while (copied < place) result.push(list[copied++] as T);
    if (action === "insert") result.push(item);
    else copied += 1;
  }
  return result.concat(list.slice(copied));
}

export function insertSorted<T>(list: readonly T[], items: Iterable<T>, compare: Compare<T>): T[] {
  return rebuild(list, "insert", items, compare);
}

/** Each of the items must be in the list. */
export function removeSorted<T>(list: readonly T[], items: Iterable<T>, compare: Compare<T>): T[] {
  return rebuild(list, "remove", items, compare);
}
