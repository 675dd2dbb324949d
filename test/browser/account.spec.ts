import type { Page } from "@playwright/test";

import { addPerson, expectSignedOut, openFromMenu, signOut } from "./settingsSteps";
import { everyFile } from "./support/files";
import { expect, expectAccessible, test } from "./support/fixtures";

const expectPending = (page: Page, count: number) =>
  expect(page.getByText("Pending changes").locator("..")).toHaveText(`Pending changes${count}`);

/** Which of these words are anywhere in the phone's key-value store or database files. */
async function storedOf(page: Page, words: string[]) {
  const stored =
    (await page.evaluate(() => JSON.stringify(localStorage))) + (await everyFile(page));
  return words.filter((word) => stored.includes(word));
}

test("Acceptance 3: Offline use", async ({ newPhone }) => {
  const phone = await newPhone();
  const { page } = phone;
  await expect(page.getByText("Your book is empty")).toBeVisible();
  await phone.setOffline(true);
  await addPerson(page, "Anneke");
  await expect(page.getByText("Offline – changes saved on this phone")).toBeVisible();
  await openFromMenu(page, "Account");
  await expectPending(page, 1);
  await expectAccessible(page);

  await phone.setOffline(false);
  await expectPending(page, 0);
  await expect(page.getByText(/^(Today|Yesterday) at \d/)).toBeVisible();
  const second = await newPhone({ email: phone.email });
  await expect(second.page.getByText("Anneke")).toBeVisible();
});

test("signing out keeps unsent changes for the next sign-in, and otherwise keeps nothing", async ({
  newAccount,
  newPhone,
}) => {
  const account = await newAccount();
  const phone = await newPhone({ email: account.email });
  const { page } = phone;
  await expect(page.getByText("Your book is empty")).toBeVisible();
  await phone.setOffline(true);
  await addPerson(page, "Anneke");
  await openFromMenu(page, "Account");
  await signOut(page, "still has 1 change to send");

  await phone.setOffline(false);
  await phone.signIn();
  await expect(page.getByText("Anneke")).toBeVisible();
  await expect.poll(() => account.people()).toMatchObject([{ firstName: "Anneke" }]);

  await openFromMenu(page, "Account");
  await expectPending(page, 0);
  await signOut(page);
  expect(await storedOf(page, ["Anneke", account.email, account.user.id])).toEqual([]);
});

test("a refused change is listed with its reason, and Retry sends it", async ({
  newAccount,
  newPhone,
}) => {
  const account = await newAccount();
  const { page } = await newPhone({ email: account.email });
  // The form lets nothing through that the server refuses, so spoil the change on its way.
  await page.route("**/sync/push", (route) =>
    route.continue({ postData: route.request().postData()?.replace("Anneke", "") }),
  );
  await addPerson(page, "Anneke");
  await openFromMenu(page, "Account");
  const failure = page.getByRole("button", { name: "Anneke Enter a first or last name." });
  await expect(failure).toBeVisible();
  await expectPending(page, 0);

  await page.getByRole("radio", { name: "Dark" }).click();
  await expect(page.getByRole("heading", { name: "Account" })).toHaveCSS(
    "color",
    "rgb(236, 237, 238)",
  );
  await expectAccessible(page);

  await page.unrouteAll();
  await page.getByRole("button", { name: "Retry" }).click();
  await expect.poll(() => account.people()).toHaveLength(1);
  await expect(failure).toBeHidden();
});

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
  await expectSignedOut(page);
  expect(await storedOf(page, traces)).toEqual([]);
  expect(await phone.recorded("reminders")).toEqual([]);
  await expect(account.people()).rejects.toThrow("401");

  await phone.signIn();
  await expect(page.getByText("Your book is empty")).toBeVisible();
});
