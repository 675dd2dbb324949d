import { expect, test } from "./support/fixtures";
import { button } from "./support/locators";

test("a screen that can't be drawn is logged without its message, and offers a fresh start", async ({
  newPhone,
}) => {
  const { page, problems } = await newPhone();
  await button(page, "Menu").click();
  await page.evaluate(`{
    const { toLocaleString } = Number.prototype;
    Number.prototype.toLocaleString = () => { throw new RangeError("About Anneke"); };
    window.mendNumbers = () => void (Number.prototype.toLocaleString = toLocaleString);
  }; undefined`);
  const logged = page.waitForEvent("console", (message) =>
    message.text().includes("draw a screen"),
  );
  await page.getByRole("dialog").getByRole("button", { name: "Account" }).click();
  await expect(page.getByText("Something went wrong")).toBeVisible();
  expect((await logged).text()).toContain("RangeError");
  expect((await logged).text()).not.toContain("Anneke");
  // React reports each error that a boundary catches.
  expect(problems.splice(0).join()).toContain("RangeError");

  await page.evaluate("window.mendNumbers()");
  await button(page, "Try again").click();
  await expect(page.getByText("Your book is empty")).toBeVisible();
});
