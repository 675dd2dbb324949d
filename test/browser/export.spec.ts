import type { Page } from "@playwright/test";
import { parse } from "csv-parse/sync";
import ICAL from "ical.js";
import { readFile } from "node:fs/promises";

import { openFromMenu } from "./settingsSteps";
import { expect, expectAccessible, test } from "./support/fixtures";

const HEADER =
  "firstName,lastName,howMet,metDate,metPlace,phones,emails,city,birthday,handles,tags,notes";

async function exportFile(page: Page, button: string, extension: string) {
  const [file] = await Promise.all([
    page.waitForEvent("download"),
    page.getByRole("button", { name: button, exact: true }).click(),
  ]);
  expect(file.suggestedFilename()).toMatch(new RegExp(`^evermet-[\\d-]{10}\\.${extension}$`));
  return readFile(await file.path(), "utf8");
}

test("Acceptance 11: Export", async ({ newAccount, newPhone }) => {
  const { email } = await newAccount({
    people: [
      { firstName: "李娜", notes: "=1+1" },
      { firstName: "Ana", lastName: "Ruiz", howMet: "Met at a climbing gym" },
      { firstName: "Ben", notes: "Plays bass, badly.\nHas my tent." },
    ],
  });
  const phone = await newPhone({ email });
  const { page } = phone;
  await expect(page.getByText("Ana Ruiz")).toBeVisible();
  await phone.setOffline(true);
  await openFromMenu(page, "Export");
  await expectAccessible(page);

  const [header, ...rows] = parse(await exportFile(page, "Export 3 people", "csv"), { bom: true });
  expect(header).toEqual(HEADER.split(","));
  expect(rows.map((row) => row.filter(Boolean))).toEqual([
    ["Ana", "Ruiz", "Met at a climbing gym"],
    ["Ben", "Plays bass, badly.\nHas my tent."],
    ["李娜", "'=1+1"],
  ]);

  await page.getByRole("radio", { name: "Contacts file" }).click();
  const cards = ICAL.parse(await exportFile(page, "Export 3 people", "vcf"));
  expect(cards).toHaveLength(3);
  expect(new ICAL.Component(cards[0]).getFirstPropertyValue("note")).toBe("Met at a climbing gym");
});

test("an empty book exports only the header row, and says so", async ({ newPhone }) => {
  const { page } = await newPhone();
  await openFromMenu(page, "Export");
  await expect(page.getByText("the spreadsheet has only its header row")).toBeVisible();
  expect(await exportFile(page, "Export", "csv")).toBe(`\ufeff${HEADER}\r\n`);

  await page.getByRole("radio", { name: "Contacts file" }).click();
  await expect(page.getByText("Add someone before you make a contacts file.")).toBeVisible();
  await expect(page.getByRole("button", { name: "Export" })).toBeDisabled();
});
