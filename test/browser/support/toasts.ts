import { expect, type Page } from "@playwright/test";

/** A toast can come and go between two looks of a busy test, so the page itself watches for it. */
export async function expectToast(page: Page, text: string, cause: () => Promise<unknown>) {
  const toasts = await page.evaluateHandle(() => {
    const seen = new Set<string | null>();
    new MutationObserver(() => {
      for (const toast of document.querySelectorAll("[role=status], [role=alert]")) {
        if (toast.checkVisibility()) seen.add(toast.textContent);
      }
    }).observe(document.body, { subtree: true, childList: true, characterData: true });
    return seen;
  });
  await cause();
  await expect
    .poll(() => toasts.evaluate((seen) => [...seen]))
    .toContainEqual(expect.stringContaining(text));
}
