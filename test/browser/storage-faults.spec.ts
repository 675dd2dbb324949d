import type { Page } from "@playwright/test";

import { expect, expectAccessible, test } from "./support/fixtures";

/** Stand-ins for the browser's own file calls, beneath the real SQLite. */
const DISK_FAULTS = {
  write: "() => 0",
  read: "(buffer) => buffer.fill(63).byteLength",
};

/** Breaks the disk until the returned function is called. */
async function breakDisk(page: Page, call: keyof typeof DISK_FAULTS) {
  const [sqliteWorker] = page.workers();
  const method = `FileSystemSyncAccessHandle.prototype.${call}`;
  await sqliteWorker!.evaluate(`void (self.sound = ${method}, ${method} = ${DISK_FAULTS[call]})`);
  return () => sqliteWorker!.evaluate(`void (${method} = self.sound)`);
}

test("A failed write says so and keeps the form", async ({ newAccount, newPhone }) => {
  const account = await newAccount({ people: [{ firstName: "Kofi" }] });
  const { page, launch } = await newPhone({ email: account.email });
  await page.getByRole("button", { name: "Kofi" }).waitFor();
  await page.getByRole("button", { name: "Add person" }).click();
  const name = page.getByRole("textbox", { name: "First name" });
  const howMet = page.getByRole("textbox", { name: "How you met" });
  await name.fill("Ana");
  await howMet.fill("Met at a climbing gym");

  const mendDisk = await breakDisk(page, "write");
  await page.getByRole("button", { name: "Save" }).click();
  await expect(page.getByRole("alert")).toContainText(
    "Couldn't save on this phone. Free up some space and try again.",
  );
  await expect(name).toHaveValue("Ana");
  await expect(howMet).toHaveValue("Met at a climbing gym");

  await mendDisk();
  await page.getByRole("button", { name: "Save" }).click();
  await page.getByRole("heading", { name: "Ana" }).waitFor();
  await launch();
  await expect(page.getByRole("button", { name: "Ana" })).toContainText("Met at a climbing gym");
  await expect(page.getByRole("button", { name: "Kofi" })).toBeVisible();
  await expect.poll(() => account.people()).toHaveLength(2);
});

test("A book that won't open shows its screen, and opens on Try again", async ({
  newAccount,
  newPhone,
}) => {
  const account = await newAccount();
  const { page, email, setOffline, signIn } = await newPhone({ email: account.email });
  await page.getByRole("button", { name: "Add person" }).first().click();
  await setOffline(true);
  await page.getByRole("textbox", { name: "First name" }).fill("Ana");
  await page.getByRole("button", { name: "Save" }).click();
  await page.getByRole("heading", { name: "Ana" }).waitFor();

  // An ended session closes the book without a reload, which would mend the disk.
  await account.request("POST", "/auth/sign-out", { others: true });
  await setOffline(false);
  await expect(page.getByRole("textbox", { name: "Email" })).toHaveValue(email);
  const mendDisk = await breakDisk(page, "read");
  await signIn();
  await expect(page.getByText("Your book didn't open")).toBeVisible();
  await expectAccessible(page);
  expect(await account.people()).toEqual([]);

  await mendDisk();
  await page.getByRole("button", { name: "Try again" }).click();
  await page.getByRole("button", { name: "Send 1 change" }).click();
  await expect(page.getByRole("button", { name: "Ana" })).toBeVisible();
  await expect.poll(() => account.people()).toMatchObject([{ firstName: "Ana" }]);
});
