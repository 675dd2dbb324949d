const SLICE_SIZE = 500;

/** Lets taps and drawing through in the middle of a long job. */
export function yieldToScreen(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** Works through a long list a slice at a time, so that the screen stays alive. */
export async function inSlices<T>(
  items: readonly T[],
  work: (slice: T[], doneAfter: number) => void | Promise<void>,
): Promise<void> {
  for (let start = 0; start < items.length; start += SLICE_SIZE) {
    if (start > 0) await yieldToScreen();
    const slice = items.slice(start, start + SLICE_SIZE);
    await work(slice, start + slice.length);
  }
}
