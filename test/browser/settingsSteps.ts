import type { Page } from "@playwright/test";

import type { ApiAccount } from "@/dev/samples/apiAccount";

import { everyFile } from "./support/files";
import { expect } from "./support/fixtures";

export async function openFromMenu(page: Page, name: "Reminders" | "Export" | "Account") {
  await page.getByRole("button", { name: "Menu" }).click();
  await page.getByRole("dialog").getByRole("button", { name }).click();
  await expect(page.getByRole("dialog")).toHaveCount(0);
  await expect(page.getByRole("heading", { name, exact: true })).toBeVisible();
}

/** Picks a value from the menu of the box with this label. */
export async function choose(page: Page, label: string, value: string) {
  await page.getByRole("button", { name: `${label}:` }).click();
  await page.getByRole("radio", { name: value, exact: true }).click();
  await expect(page.getByRole("radio")).toHaveCount(0);
}

/** Adds someone from the book, and returns to it. */
export async function addPerson(page: Page, firstName: string, fillMore?: () => Promise<void>) {
  await page.getByRole("button", { name: "Add person" }).click();
  await page.getByRole("textbox", { name: "First name" }).fill(firstName);
  await fillMore?.();
  await page.getByRole("button", { name: "Save" }).click();
  await expect(page.getByRole("heading", { name: firstName })).toBeVisible();
  await page.getByRole("button", { name: "Back" }).click();
}

/** Signs out from Account, where the question must include `warning`. */
export async function signOut(page: Page, warning = "removed from this phone") {
  await page.getByRole("button", { name: "Sign out", exact: true }).click();
  await expect(page.getByRole("dialog")).toContainText(warning);
  await page.getByRole("dialog").getByRole("button", { name: "Sign out" }).click();
  await expectSignedOut(page);
}

export async function expectSignedOut(page: Page) {
  await expect(page.getByRole("button", { name: "Send me a code" })).toBeVisible();
}

export const expectPending = (page: Page, count: number) =>
  expect(page.getByText("Pending changes").locator("..")).toHaveText(`Pending changes${count}`);

/** Which of these words are anywhere in the phone's key-value store or database files. */
export async function storedOf(page: Page, words: string[]) {
  const stored =
    (await page.evaluate(() => JSON.stringify(localStorage))) + (await everyFile(page));
  return words.filter((word) => stored.includes(word));
}

/** Ends the session of every phone of this account. */
export const signOutPhones = (account: ApiAccount) =>
  account.request("POST", "/auth/sign-out", { others: true });
