import type { Locator, Page } from "@playwright/test";

import { openFromMenu } from "./settingsSteps";
import { expect, test } from "./support/fixtures";
import { button } from "./support/locators";

const field = (page: Page, name: string | RegExp) =>
  page.getByRole("textbox", { name, exact: true });

/** With time stopped, taps are quick and toasts stay, however slow the machine is. */
async function withTimeStopped(page: Page, steps: () => Promise<unknown>) {
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 60_000);
  await steps();
  await page.clock.resume();
}

const ANA = {
  firstName: "Ana",
  phones: ["+14155550131", "+14155550132"].map((number) => ({ label: "Mobile", number })),
  emails: ["a@example.com", "b@example.com"].map((address) => ({ label: "Home", address })),
  handles: ["ana", "ruiz"].map((username) => ({ platform: "x" as const, username })),
  tags: ["chess", "choir"],
};

for (const width of [390, 1200]) {
  test(`a double tap acts once, whatever moves under it, ${width} points wide`, async ({
    newAccount,
    newPhone,
  }) => {
    const { email } = await newAccount({ people: [ANA] });
    const { page } = await newPhone({
      email,
      width,
      height: 1800,
      beforeLoad: (blank) => blank.clock.install(),
    });
    const doubleTap = async (control: Locator) => {
      await control.hover();
      await withTimeStopped(page, () => control.dblclick());
    };
    await doubleTap(button(page, "Ana"));
    await doubleTap(button(page, "Edit"));
    for (const noun of ["Phone", "Email", "Handle"]) {
      await doubleTap(button(page, new RegExp(`^Remove ${noun} 1`, "i")));
      await expect(field(page, new RegExp(`^${noun} \\d$`))).toHaveCount(1);
    }
    await doubleTap(button(page, "Remove tag chess"));
    await expect(button(page, /^Remove tag/)).toHaveText([/choir/]);
    await doubleTap(button(page, "Add tag chess"));
    await expect(button(page, /^Remove tag/)).toHaveText([/choir/, /chess/]);
    await doubleTap(button(page, "Save"));
    await expect(page.getByRole("heading", { name: "Ana", exact: true })).toBeVisible();
  });
}

test("quick taps on different controls all act", async ({ newPhone }) => {
  const { page } = await newPhone({ beforeLoad: (blank) => blank.clock.install() });
  await openFromMenu(page, "Reminders");
  await page.getByRole("switch", { name: "Birthday reminders" }).click();
  const days = page.getByRole("checkbox", { name: "before" });
  await days.first().hover();
  await withTimeStopped(page, async () => {
    for (const day of await days.all()) await day.click();
  });
  await expect(page.getByRole("checkbox", { name: "before", checked: false })).toHaveCount(0);
});

test("a toast shows on the screen that its action leads to, and ends with it", async ({
  newAccount,
  newPhone,
}) => {
  const { email } = await newAccount({ people: [{ firstName: "Ana" }, { firstName: "Kofi" }] });
  const { page } = await newPhone({ email, beforeLoad: (blank) => blank.clock.install() });
  await button(page, "Ana").click();
  await button(page, "More").click();
  await button(page, "Delete").click();
  const confirm = page
    .getByRole("dialog", { name: "Delete Ana?" })
    .getByRole("button", { name: "Delete" });
  await confirm.hover();
  await withTimeStopped(page, async () => {
    await confirm.click();
    await button(page, "Add person").hover();
    await expect(page.getByText("Deleted Ana.")).toBeAttached();
    await button(page, "Add person").click();
    await expect(field(page, "First name")).toBeFocused();
    await expect(page.getByText("Deleted Ana.")).not.toBeAttached();
  });
});

test("a dialog's box takes the focus each time that it opens", async ({ newPhone }) => {
  const { page } = await newPhone();
  await page.getByRole("tab", { name: "Scan" }).click();
  for (let opened = 0; opened < 2; opened++) {
    await button(page, "Paste a link").click();
    await expect(page.getByRole("dialog").getByRole("textbox")).toBeFocused();
    await button(page, "Cancel").click();
  }
});

test("text is drawn as it was typed", async ({ newPhone }) => {
  const { page } = await newPhone();
  await button(page, "Add person").click();
  const box = field(page, "First name");
  await box.fill("max2x4@example.com".repeat(10));
  const width = () => box.evaluate(({ scrollWidth }) => scrollWidth);
  const asDrawn = await width();
  await box.evaluate(({ style }) => style.setProperty("font-variant-ligatures", "no-contextual"));
  expect(asDrawn).toBe(await width());
});
