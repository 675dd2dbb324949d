const SHOWN_MS = 5000;

let timer: ReturnType<typeof setTimeout> | undefined;

/** Says what a phone would have done. index.html draws it, outside the app's own elements. */
export function announce(message: string): void {
  document.body.dataset.announcement = message;
  clearTimeout(timer);
  timer = setTimeout(() => delete document.body.dataset.announcement, SHOWN_MS);
}
