import { yieldToScreen } from "./slices";

const TURN_MS = 25;

/**
 * Maps a list whose items are slow to work on, in turns of a few frames. It goes by the time
 * taken, since a slice that is quick on one phone freezes another.
 */
export async function mapPaced<Item, Result>(
  items: readonly Item[],
  work: (item: Item) => Result,
  onProgress?: (share: number) => void,
): Promise<Result[]> {
  const results: Result[] = [];
  let turnStart = performance.now();
  for (const item of items) {
    results.push(work(item));
    if (performance.now() - turnStart < TURN_MS) continue;
    onProgress?.(results.length / items.length);
    await yieldToScreen();
    turnStart = performance.now();
  }
  onProgress?.(1);
  return results;
}
