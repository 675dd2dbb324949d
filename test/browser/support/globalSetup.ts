import { chromiumOptions } from "./chromium";
import { exportWebApp } from "./webApp";

/** Builds the app once. Each worker then serves it with a stack of its own. */
export default async function globalSetup() {
  // Without Chromium, stop before the slow build.
  chromiumOptions();
  // Minifying would double the build's time, and make stack traces unreadable.
  const { folder, remove } = await exportWebApp({ minify: false });
  process.env.WEB_EXPORT = folder;
  return remove;
}
