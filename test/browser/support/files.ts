import type { Page } from "@playwright/test";

/** The bytes of every file of the origin's, which is where SQLite lives, free pages included. */
export function everyFile(page: Page) {
  return page.evaluate(async () => {
    async function read(entry): Promise<string> {
      if (entry.kind === "directory") return (await Array.fromAsync(entry.values(), read)).join();
      try {
        return await (await entry.getFile()).text();
      } catch (error) {
        // A sync wrote to the file while it was being read.
        if (error instanceof DOMException && error.name === "NotReadableError") return read(entry);
        throw error;
      }
    }
    return read(await navigator.storage.getDirectory());
  });
}
