import { contactRow, openImport } from "./importSteps";
import { expect, expectAccessible, test } from "./support/fixtures";
import { button } from "./support/locators";

// The web has no text scale, so a smaller window stands for a small phone with large text.
const CRAMPED = { width: 240, height: 500 };

test("Import keeps room for a contact beside everything that it pins", async ({
  newAccount,
  newPhone,
}) => {
  const { email } = await newAccount({
    people: [{ firstName: "Plumber", phones: [{ label: "", number: "+16465550171" }] }],
  });
  const { page } = await newPhone({ email, ...CRAMPED });
  await openImport(page);
  await button(page, "Select all").click();
  await expect(button(page, /left unticked$/)).toBeInViewport();
  await button(page, "Add a tag").click();
  await contactRow(page, "Aiko Tanaka").scrollIntoViewIfNeeded();
  await expect(contactRow(page, "Aiko Tanaka")).toBeInViewport({ ratio: 1 });
  await expectAccessible(page);

  await button(page, /^Your address book.*From a file$/).click();
  await expect(page.getByRole("dialog")).toContainText("Your ticks in this list will be cleared.");
});

test("a person's name stays whole, and long notes can be reached", async ({
  newAccount,
  newPhone,
}) => {
  const { email } = await newAccount({
    people: [{ firstName: "Mohammed", howMet: "Choir", notes: "Has my tent. ".repeat(60).trim() }],
  });
  const { page } = await newPhone({ email, ...CRAMPED });
  await button(page, "Mohammed Choir").click();
  const lines = await page.getByRole("heading", { name: "Mohammed" }).evaluate((heading) => {
    const text = document.createRange();
    text.selectNodeContents(heading);
    return text.getClientRects().length;
  });
  expect(lines).toBe(1);
  await expectAccessible(page);
});
