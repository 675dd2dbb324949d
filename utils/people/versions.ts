import { isSame } from "../same";

/** Two versions that were made without knowing of each other, and the one that both came from. */
export interface Versions<T> {
  /** Without it, all that either version holds counts as newly added. */
  base?: T;
  earlier: T;
  later: T;
}

type ConflictRule<T> = (later: T, earlier: T, base?: T) => T;

export function mapVersions<T, U>(
  { base, earlier, later }: Versions<T>,
  read: (version: T) => U,
): Versions<U> {
  return {
    base: base === undefined ? undefined : read(base),
    earlier: read(earlier),
    later: read(later),
  };
}

/** The three-way merge of one value. A new value outlasts the other side's removal of the old. */
export function mergeValue<T>(
  { base, earlier, later }: Versions<T | undefined>,
  onConflict: ConflictRule<T> = (value) => value,
): T | undefined {
  if (isSame(earlier, later) || isSame(earlier, base)) return later;
  if (isSame(later, base)) return earlier;
  if (earlier === undefined || later === undefined) return later ?? earlier;
  return onConflict(later, earlier, base);
}

type KeyRule<T> = (item: T, index: number, items: readonly T[]) => string;

/** Numbers each key, so that a list may hold the same thing twice. */
function byKey<T>(items: readonly T[], keyOf: KeyRule<T>): Map<string, T> {
  const counts = new Map<string, number>();
  return new Map(
    items.map((item, index) => {
      const key = keyOf(item, index, items);
      const count = (counts.get(key) ?? 0) + 1;
      counts.set(key, count);
      return [`${count} ${key}`, item];
    }),
  );
}

/**
 * The three-way merge of a list, item by item, in the later version's order. What only the earlier
 * one holds goes before the item of the base that followed it there, or else at the end.
 */
export function mergeList<T>(
  versions: Versions<readonly T[]>,
  keyOf: KeyRule<T>,
  onConflict?: ConflictRule<T>,
): T[] {
  // Item by item, a change to nothing but the order would go unseen.
  if (isSame(versions.later, versions.base)) return [...versions.earlier];
  const { base, earlier, later } = mapVersions(versions, (items) => byKey(items, keyOf));
  const insertions = new Map<string, string[]>();
  let unplaced: string[] = [];
  for (const key of earlier.keys()) {
    if (!later.has(key)) unplaced.push(key);
    else if (base?.has(key)) {
      insertions.set(key, unplaced);
      unplaced = [];
    }
  }
  return [...later.keys()]
    .flatMap((key) => [...(insertions.get(key) ?? []), key])
    .concat(unplaced)
    .map((key) =>
      mergeValue(
        { base: base?.get(key), earlier: earlier.get(key), later: later.get(key) },
        onConflict,
      ),
    )
    .filter((item) => item !== undefined);
}

export function linesOf(text: string): string[] {
  return text ? text.split("\n") : [];
}

/** The three-way merge of a text, line by line. An empty line goes with the line below it. */
export function mergeLines(versions: Versions<string>): string {
  const keyOf: KeyRule<string> = (line, index, lines) => line || `\n${lines[index + 1] ?? ""}`;
  return mergeList(mapVersions(versions, linesOf), keyOf).join("\n");
}
