import type { Locator, Page } from "@playwright/test";

import { button } from "./support/locators";

export const contactRow = (page: Page, name: string) => page.getByRole("checkbox", { name });

/** From Book to the explanation that comes before the system's prompt. */
export async function goToImport(page: Page) {
  await page.getByRole("button", { name: "Menu" }).click();
  await page.getByRole("dialog").getByRole("button", { name: "Import" }).click();
  await page.getByText("Those you don't tick are never saved").waitFor();
}

export async function openImport(page: Page) {
  await goToImport(page);
  await button(page, "Continue").click();
}

/** Taps a control that opens the system's file picker, and chooses this file there. */
export async function chooseFile(control: Locator, name: string, content: string | Buffer) {
  const chooser = control.page().waitForEvent("filechooser");
  await control.click();
  await (await chooser).setFiles({ name, mimeType: "text/plain", buffer: Buffer.from(content) });
}
