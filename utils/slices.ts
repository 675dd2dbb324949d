const SLICE_SIZE = 500;
const TURN_MS = 25;

/** Lets taps and drawing through in the middle of a long job. */
export function yieldToScreen(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/**
 * A long job's hold on the thread. It goes by the time taken, since a count that is quick on one
 * phone freezes another, and each pause costs up to a frame.
 */
export class Turn {
  private startedAt = performance.now();

  get isOver(): boolean {
    return performance.now() - this.startedAt >= TURN_MS;
  }

  async waitForNext(): Promise<void> {
    await yieldToScreen();
    this.startedAt = performance.now();
  }
}

/** Works through a long list a slice at a time, so that the screen stays alive. */
export async function inSlices<T>(
  items: readonly T[],
  work: (slice: T[], doneAfter: number) => void | Promise<void>,
): Promise<void> {
  const turn = new Turn();
  for (let start = 0; start < items.length; start += SLICE_SIZE) {
    if (start > 0 && turn.isOver) await turn.waitForNext();
    const slice = items.slice(start, start + SLICE_SIZE);
    await work(slice, start + slice.length);
  }
}

/** Maps a list whose items are too slow to work on in slices. */
export async function mapPaced<Item, Result>(
  items: readonly Item[],
  work: (item: Item) => Result,
  onProgress?: (share: number) => void,
): Promise<Result[]> {
  const turn = new Turn();
  const results: Result[] = [];
  for (const item of items) {
    results.push(work(item));
    if (!turn.isOver) continue;
    onProgress?.(results.length / items.length);
    await turn.waitForNext();
  }
  onProgress?.(1);
  return results;
}
