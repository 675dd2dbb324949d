import { sampleFile } from "../support/contactFiles";
import { chooseFile, contactRow, goToImport } from "./importSteps";
import { everyFile } from "./support/files";
import { expect, expectAccessible, test } from "./support/fixtures";
import { button } from "./support/locators";

test("a file goes from the picker to the book, and Undo after a restart keeps an edited person", async ({
  newAccount,
  newPhone,
}) => {
  const guests = Array.from({ length: 250 }, (_, index) => `Guest ${100 + index}`);
  const cards = ["Ana Ruiz", "Bea Unticked", ...guests].map(
    (name) => `BEGIN:VCARD\r\nVERSION:3.0\r\nFN:${name}\r\nEND:VCARD\r\n`,
  );
  const account = await newAccount();
  const phone = await newPhone({ email: account.email });
  const { page } = phone;
  await goToImport(page);
  await chooseFile(button(page, "From a file"), "party.vcf", cards.join(""));
  await expect(page.getByText("252 people")).toBeVisible();
  await expect(button(page, "Import 0")).toBeDisabled();
  await button(page, "Select all").click();
  await contactRow(page, "Bea Unticked").uncheck();
  await expectAccessible(page);
  await button(page, "Import 251").click();
  await page.getByRole("dialog").getByRole("button", { name: "Import" }).click();
  await expect(page.getByRole("heading", { name: "251 people added" })).toBeVisible();
  await button(page, "Done").click();
  await expect.poll(async () => (await account.people()).length).toBe(251);

  await phone.launch();
  await page.getByRole("button", { name: "Ana Ruiz" }).click();
  await page.getByRole("button", { name: "Edit" }).click();
  await page.getByRole("textbox", { name: "Notes" }).fill("Has my rope");
  await button(page, "Save").click();
  await expect(button(page, "Save")).toHaveCount(0);
  await button(page, "Back").click();
  await goToImport(page);
  await expect(page.getByText("251 people added")).toBeVisible();
  await button(page, "Undo last import").click();
  await button(page, "Undo import").click();
  await expect(page.getByText("250 people removed. Ana Ruiz stayed")).toBeVisible();
  await expect.poll(() => account.people()).toMatchObject([{ notes: "Has my rope" }]);
  expect(await everyFile(page)).not.toContain("Unticked");
});

test("a refused file says why, and a typed table is checked, asked about and listed", async ({
  newPhone,
}) => {
  const { page } = await newPhone();
  await goToImport(page);
  await chooseFile(button(page, "From a file"), "guests.xlsx", "PK\x03\x04\x14\0\0\0");
  await expect(page.getByText("Save the sheet as CSV UTF-8")).toBeVisible();
  await expectAccessible(page);

  const withoutJurgen = sampleFile("typed.csv")
    .toString()
    .replace(/.*Jürgen.*\r?\n/, "");
  await chooseFile(button(page, "Choose another file"), "guests.csv", withoutJurgen);
  await page.getByRole("button", { name: /^Table.*Leave out/ }).click();
  await page.getByRole("radio", { name: "Tags" }).click();
  await expect(page.getByRole("dialog")).toHaveCount(0);
  await expect(page.getByRole("button", { name: /^Table.*Tags/ })).toBeVisible();
  await expectAccessible(page);
  await button(page, "Continue").click();

  await expect(button(page, "Continue")).toBeDisabled();
  await page.getByRole("radio", { name: "April 3, 1990" }).check();
  await expectAccessible(page);
  await button(page, "Continue").click();
  await contactRow(page, "Sara Lind").check();
  await button(page, "Import 1").click();
  await button(page, "Done").click();
  await page.getByRole("button", { name: "Sara Lind" }).click();
  await expect(page.getByText("April 3, 1990")).toBeVisible();
});

test("what a file leaves out is counted, and the address book can be chosen again", async ({
  newPhone,
}) => {
  const { page } = await newPhone();
  await goToImport(page);
  await chooseFile(button(page, "From a file"), "Connections.csv", sampleFile("linkedin.csv"));
  await expect(page.getByText("LinkedIn · 1 person")).toBeVisible();
  await expect(page.getByText("Skipped 1 row")).toBeVisible();

  await button(page, "Change").click();
  const anotherFile = page.getByRole("button", { name: "From a file" });
  await chooseFile(anotherFile, "old.vcf", sampleFile("version4.vcf"));
  await expect(page.getByText("last card is cut short")).toBeVisible();

  await button(page, "Change").click();
  await page.getByRole("button", { name: "From your address book" }).click();
  await button(page, "Continue").click();
  await expect(contactRow(page, "Aiko Tanaka")).toBeVisible();
});
