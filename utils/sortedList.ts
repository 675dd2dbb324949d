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
  const start = sorted[0] ? placeOf(list, sorted[0], 0, compare) : 0;
  const stretch: T[] = [];
  let end = start;
  for (const item of sorted) {
    const place = placeOf(list, item, end, compare);
    while (end < place) stretch.push(list[end++] as T);
    if (action === "insert") stretch.push(item);
    else end += 1;
  }
  if (stretch.length > 1) return list.slice(0, start).concat(stretch, list.slice(end));
  // One save is the usual case, and takes one copy of the list instead of two.
  const result = list.slice();
  result.splice(start, end - start, ...stretch);
  return result;
}

export function insertSorted<T>(list: readonly T[], items: Iterable<T>, compare: Compare<T>): T[] {
  return rebuild(list, "insert", items, compare);
}

/** Each of the items must be in the list. */
export function removeSorted<T>(list: readonly T[], items: Iterable<T>, compare: Compare<T>): T[] {
  return rebuild(list, "remove", items, compare);
}
