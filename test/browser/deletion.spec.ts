import type { Page } from "@playwright/test";

import { expectSignedOut, openFromMenu, signOutPhones, storedOf } from "./settingsSteps";
import { expect, expectAccessible, test } from "./support/fixtures";
import { button } from "./support/locators";

const expectDeleted = (page: Page) =>
  expect(page.getByText("Your account was deleted", { exact: true })).toBeVisible();

/** Goes as far as the last tap. */
async function prepareDeletion(page: Page) {
  await button(page, "Delete account and data").click();
  await page.getByRole("textbox", { name: "Type DELETE to confirm" }).fill("DELETE");
}

test("deleting the account needs the word and a connection, and leaves nothing", async ({
  newAccount,
  newPhone,
}) => {
  const account = await newAccount({
    people: [{ firstName: "Anneke", birthdayDay: 9, birthdayMonth: 5 }],
  });
  const phone = await newPhone({ email: account.email });
  const { page } = phone;
  const traces = ["Anneke", account.email, account.user.id];
  await openFromMenu(page, "Reminders");
  await page.getByRole("switch", { name: "Birthday reminders" }).click();
  await expect.poll(() => phone.recorded("reminders")).toHaveLength(1);
  await page.getByRole("button", { name: "Back" }).click();

  await openFromMenu(page, "Account");
  await page.getByRole("button", { name: "Delete account and data" }).click();
  const dialog = page.getByRole("dialog");
  const word = dialog.getByRole("textbox", { name: "Type DELETE to confirm" });
  const confirm = dialog.getByRole("button", { name: "Delete" });
  await word.fill("DELET");
  await expect(confirm).toBeDisabled();
  await word.fill("DELETE ");

  await phone.setOffline(true);
  await confirm.click();
  await expect(dialog.getByRole("alert")).toContainText("Can't reach Evermet.");
  await expectAccessible(page);
  expect(await storedOf(page, traces)).toEqual(traces);

  await phone.setOffline(false);
  await confirm.click();
  await expectDeleted(page);
  expect(await storedOf(page, traces)).toEqual([]);
  expect(await phone.recorded("reminders")).toEqual([]);
  await expect(account.people()).rejects.toThrow("401");

  await phone.signIn();
  await expect(page.getByText("Your book is empty")).toBeVisible();
});

test("each other phone says that the account was deleted, and erases its copy", async ({
  newAccount,
  newPhone,
}) => {
  const account = await newAccount({ people: [{ firstName: "Anneke" }] });
  const { email } = account;
  const lost = await newPhone({ email });
  await signOutPhones(account);
  await lost.leaveAndReturn();
  await expectSignedOut(lost.page);
  const other = await newPhone({ email });
  const { page } = await newPhone({ email });

  await openFromMenu(page, "Account");
  await prepareDeletion(page);
  await expect(page.getByRole("dialog")).toContainText("other signed-in phones erase their copies");
  await button(page, "Export your book first").click();
  await expect(button(page, "Export 1 person")).toBeVisible();
  await button(page, "Back").click();
  await prepareDeletion(page);
  await button(page, "Delete").click();
  await expectDeleted(page);

  for (const phone of [other, lost]) {
    await phone.leaveAndReturn();
    await expectDeleted(phone.page);
    expect(await storedOf(phone.page, ["Anneke", email, account.user.id])).toEqual([]);
  }
  await expectAccessible(other.page);
});

test("Delete on a session that has just ended says that nothing was deleted", async ({
  newAccount,
  newPhone,
}) => {
  const account = await newAccount({ people: [{ firstName: "Anneke" }] });
  const { page } = await newPhone({ email: account.email });
  await page.route(/\/(sync|swaps|auth)\b/, (route) => route.abort());
  await openFromMenu(page, "Account");
  await prepareDeletion(page);
  await signOutPhones(account);
  await button(page, "Delete").click();
  await expect(page.getByRole("alert")).toContainText("Your account was not deleted");
  await expect(page.getByRole("textbox", { name: "Email" })).toHaveValue(account.email);
  expect(await account.people()).toHaveLength(1);
});

test("a deletion whose reply is lost says that the account was deleted", async ({ newPhone }) => {
  const { page } = await newPhone();
  let lostReplies = 0;
  await page.route("**/account", async (route) => {
    if (route.request().method() !== "DELETE") return route.continue();
    await route.fetch();
    lostReplies += 1;
    await route.abort();
  });
  await openFromMenu(page, "Account");
  await prepareDeletion(page);
  await button(page, "Delete").click();
  await expectDeleted(page);
  await page.unrouteAll({ behavior: "wait" });
  expect(lostReplies).toBeGreaterThan(0);
});
