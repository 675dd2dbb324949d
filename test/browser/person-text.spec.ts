import type { Locator } from "@playwright/test";

import { expect, test } from "./support/fixtures";
import { button } from "./support/locators";

const isCut = (text: Locator) =>
  text.evaluate((box) => box.scrollHeight > box.clientHeight || box.scrollWidth > box.clientWidth);

test("a small phone shows a name and a how-met line in full", async ({ newAccount, newPhone }) => {
  const names = ["MAHMOUD WOLDEMARIAM MWAMBA", "Wolfgang Schwarzenhammer"];
  const account = await newAccount({ people: names.map((firstName) => ({ firstName })) });
  const { page, launch } = await newPhone({ email: account.email, width: 320, height: 568 });
  for (const name of names) {
    await launch();
    await button(page, name).click();
    expect(await isCut(page.getByRole("heading", { name }))).toBe(false);
  }

  await button(page, "Add how you met").click();
  const howMet = page.getByRole("textbox", { name: "How you met" });
  await expect(howMet).toBeFocused();
  const line =
    "On the night train to Vienna, where he lent me a charger and told me about his bees";
  await howMet.fill(line.replace(", ", ",\n"));
  expect(await isCut(howMet)).toBe(false);
  await howMet.press("Enter");
  await expect(page.getByRole("textbox", { name: "Where you met" })).toBeFocused();
  await expect(howMet).toHaveValue(line);
});
