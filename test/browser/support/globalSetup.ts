import { chromiumOptions } from "./chromium";
import { exportWebApp } from "./webApp";

/** Builds the app once. Each worker then serves it with a stack of its own. */
export default async function globalSetup() {
  // Without Chromium, stop before the slow build.
  chromiumOptions();
  const { folder, remove } = await exportWebApp();
  process.env.WEB_EXPORT = folder;
  return remove;
}
