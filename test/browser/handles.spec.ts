import { choose } from "./settingsSteps";
import { expect, expectAccessible, test } from "./support/fixtures";
import { button } from "./support/locators";

test("a handle's box shows the address that will open", async ({ newAccount, newPhone }) => {
  const { email } = await newAccount({ people: [{ firstName: "Ana" }] });
  const { page, context } = await newPhone({ email });
  await context.route("https://anaruiz.art/**", (route) => route.fulfill({ body: "A site" }));
  await button(page, "Ana").click();
  await button(page, "Edit").click();
  for (const [name, platform, text] of [
    ["Handle 1", "LinkedIn", "Ana Ruiz"],
    ["Handle 2", "Other", "discord:ana"],
    ["Handle 3", "Other", "anaruiz.art"],
  ] as const) {
    await button(page, "Add handle").click();
    await choose(page, `${name}, platform`, platform);
    const box = page.getByRole("textbox", { name, exact: true });
    await expect(box).toHaveAttribute("placeholder", "Username or link");
    await box.fill(text);
  }
  await expect(page.getByText(/^Opens /)).toHaveText([
    "Opens linkedin.com/in/AnaRuiz",
    "Opens anaruiz.art",
  ]);
  await expectAccessible(page);
  await button(page, "Save").click();

  const site = context.waitForEvent("page");
  await page.getByRole("link", { name: "anaruiz.art" }).click();
  await expect(await site).toHaveURL("https://anaruiz.art/");
  await expect(page.getByRole("link", { name: "LinkedIn AnaRuiz" })).toBeVisible();
  await expect(page.getByText("discord:ana")).toBeVisible();
});
