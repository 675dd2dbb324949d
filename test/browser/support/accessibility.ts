import type { Page } from "@playwright/test";
import axe from "axe-core";

/** What axe rates serious or critical on the screen as it is now, a line an element. */
export async function accessibilityFaults(page: Page): Promise<string[]> {
  await page.evaluate(axe.source);
  // Text that is still fading in would be measured at a contrast that nobody reads it in.
  await page.waitForFunction(() =>
    document
      .getAnimations()
      .every(
        ({ playState, effect }) =>
          playState !== "running" || effect?.getTiming().iterations === Infinity,
      ),
  );
  // A script fades a toast in, so it is not among those animations.
  await page.waitForFunction(() =>
    [...document.querySelectorAll("[style*=opacity]:has([role=status], [role=alert])")].every(
      (layer) => getComputedStyle(layer).opacity === "1",
    ),
  );
  // The web's Modal gets its role only after it has faded in, and until then axe faults it.
  await page
    .locator("[aria-modal]:not([role], [aria-hidden=true])")
    .first()
    .waitFor({ state: "detached" });
  const { violations } = await page.evaluate<axe.AxeResults>(
    `axe.run({ resultTypes: ["violations"] })`,
  );
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`));
}
