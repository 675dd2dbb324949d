import type { Page } from "@playwright/test";

import { choose } from "./settingsSteps";
import { expect, expectAccessible, test } from "./support/fixtures";
import { button, shown } from "./support/locators";
import { expectToast } from "./support/toasts";

const field = (page: Page, name: string) => page.getByRole("textbox", { name, exact: true });

async function fill(page: Page, texts: Record<string, string>) {
  for (const [name, text] of Object.entries(texts)) await field(page, name).fill(text);
}

test("Acceptance 10: Handle tap", async ({ newAccount, newPhone }) => {
  const { email } = await newAccount({ people: [{ firstName: "Sam" }] });
  const { page, context } = await newPhone({ email });
  await context.route("https://x.com/**", (route) => route.fulfill({ body: "A profile" }));
  await button(page, "Sam").click();
  await button(page, "Edit").click();
  await button(page, "Add handle").click();
  await choose(page, "Handle 1, platform", "X");
  await field(page, "Handle 1").fill(" @sam_k ");
  await button(page, "Save").click();

  const profile = context.waitForEvent("page");
  await page.getByRole("link", { name: "X @sam_k", exact: true }).click();
  await expect(await profile).toHaveURL("https://x.com/sam_k");
});

test("the form shows every error, then saves every field", async ({ newAccount, newPhone }) => {
  const account = await newAccount();
  const { page, recorded } = await newPhone({ email: account.email, colorScheme: "dark" });
  await expect(page.getByText("Your book is empty")).toBeVisible();
  await button(page, "Add person").click();
  await expect(field(page, "First name")).toBeFocused();
  for (const line of ["phone", "phone", "phone", "email", "handle"]) {
    await button(page, `Add ${line}`).click();
  }
  await choose(page, "When you met, month", "May");
  await choose(page, "Birthday, month", "February");
  await choose(page, "Handle 1, platform", "Other");
  await choose(page, "Email 1, label", "Work");
  await fill(page, {
    "How you met": "x".repeat(141),
    "When you met, day": "12",
    "When you met, year": "9999",
    "Phone 1": "ask her",
    "Phone 2": "(415) 555-0132",
    "Email 1": "n/a",
    "Handle 1": "javascript:alert(1)",
    "Birthday, day": "30",
  });
  await button(page, "Save").click();
  await expect(page.getByRole("alert")).toHaveText([
    "Enter a first or last name.",
    "Use 140 characters or fewer.",
    "The year can't be in the future.",
    "A phone number needs digits.",
    "Enter an email address like name@example.com.",
    "Enter a link that starts with https:// or http://.",
    "That month doesn't have this day.",
  ]);
  await expect(page.getByText("141/140")).toBeVisible();
  await expect(field(page, "First name")).toBeFocused();
  await expectAccessible(page);

  await button(page, "Remove phone 1").click();
  await field(page, "Tags").fill("climbing");
  await field(page, "Tags").press("Enter");
  await expect(button(page, "Remove tag climbing")).toBeVisible();
  await fill(page, {
    "Last name": " Ruiz ",
    "How you met": "Met at a climbing gym",
    "Where you met": "Vertigo",
    "When you met, year": "2025",
    "Email 1": "ana@example.com",
    "Handle 1": "https://www.instagram.com/ana.ruiz/?hl=en",
    City: "Valencia",
    "Birthday, day": "29",
    "Birthday, year": "1996",
    Tags: "left in the box",
    Notes: "Lent me her chalk bag.",
  });
  await expect(page.getByRole("alert")).toHaveText([]);
  await page.getByRole("switch", { name: "Birthday reminders" }).uncheck();
  await button(page, "Save").click();

  for (const text of [
    "Added by hand",
    "May 12, 2025 · Vertigo",
    "February 29, 1996 · age",
    "Reminder off",
  ]) {
    await expect(shown(page, text)).toBeVisible();
  }
  await expectAccessible(page);
  for (const name of [
    "Call Mobile +1 415 555 0132",
    "Text +1 415 555 0132",
    "Write to Work ana@example.com",
  ]) {
    await page.getByRole("button", { name }).click();
  }
  expect(await recorded("openedLinks")).toEqual([
    "tel:+14155550132",
    "sms:+14155550132",
    "mailto:ana@example.com",
  ]);
  await expect
    .poll(() => account.people())
    .toEqual([
      {
        id: expect.any(String),
        firstName: "",
        lastName: "Ruiz",
        howMet: "Met at a climbing gym",
        metDate: "2025-05-12",
        metPlace: "Vertigo",
        phones: [{ label: "Mobile", number: "+14155550132", original: "(415) 555-0132" }],
        emails: [{ label: "Work", address: "ana@example.com" }],
        handles: [{ platform: "instagram", username: "ana.ruiz" }],
        city: "Valencia",
        birthdayDay: 29,
        birthdayMonth: 2,
        birthdayYear: 1996,
        tags: ["climbing", "left in the box"],
        notes: "Lent me her chalk bag.",
        remindersOn: false,
        source: "manual",
      },
    ]);
});

test("the cursor goes to the topmost error, and an overlong list says so at its end", async ({
  newAccount,
  newPhone,
}) => {
  const emails = Array.from({ length: 200 }, (_, n) => ({
    label: "",
    address: `${n}@example.com`,
  }));
  const { email } = await newAccount({ people: [{ firstName: "Ana", emails }] });
  const { page } = await newPhone({ email });
  await button(page, "Ana").click();
  await button(page, "Edit").click();
  await button(page, "Add email").click();
  await fill(page, { "Email 201": "n/a", "Birthday, day": "30" });
  await button(page, "Save").click();
  await expect(field(page, "Email 201")).toBeFocused();

  await fill(page, { "Email 201": "ana@example.com", "Birthday, day": "" });
  await button(page, "Save").click();
  const list = page.getByRole("heading", { name: "Emails" }).locator("..");
  await expect(list.getByRole("alert")).toHaveText("Use 200 email addresses or fewer.");
  await expect(field(page, "Email 201")).toBeFocused();
  await button(page, "Remove email 200").click();
  await expect(page.getByRole("alert")).toHaveCount(0);
});

test("leaving the form asks only when something would be lost", async ({
  newAccount,
  newPhone,
}) => {
  const phones = [{ label: "", number: "+14155550132" }];
  const { email } = await newAccount({ people: [{ firstName: "Ana", city: "Lisbon", phones }] });
  const { page } = await newPhone({ email });
  await button(page, "Ana").click();
  await button(page, "Edit").click();
  await button(page, "Back").click();

  await button(page, "Edit").click();
  await field(page, "City").fill("Porto");
  await button(page, "Back").click();
  await expect(page.getByRole("dialog", { name: "Discard your changes?" })).toBeVisible();
  await expectAccessible(page);
  await button(page, "Keep editing").click();
  await expect(field(page, "City")).toHaveValue("Porto");

  await button(page, "Back").click();
  await button(page, "Discard").dblclick();
  await expect(page.getByRole("dialog")).toBeHidden();
  await expect(shown(page, "Lisbon")).toBeVisible();
});

test("an edit keeps what a sync brought meanwhile", async ({ newAccount, newPhone }) => {
  // Read in Germany when it was imported. This phone, in the US, would read it differently.
  const german = { label: "Home", number: "+494155550132", original: "(415) 555-0132" };
  const account = await newAccount({ people: [{ firstName: "Ana", phones: [german] }] });
  const [ana] = await account.people();
  const { page, setOffline } = await newPhone({ email: account.email });
  await button(page, "Ana").click();
  await button(page, "Edit").click();
  await expect(field(page, "Phone 1")).toHaveValue(german.original);
  await setOffline(true);
  await field(page, "City").fill("Porto");

  const synced = {
    ...ana,
    notes: "Written on the other phone",
    tags: ["synced"],
    phones: [german, { label: "Work", number: "+442079460958" }],
  };
  await account.addPeople([synced]);
  await setOffline(false);
  await expect(button(page, "Add tag synced")).toBeVisible();
  await button(page, "Save").click();

  await expect(shown(page, synced.notes)).toBeVisible();
  await expect.poll(() => account.people()).toEqual([{ ...synced, city: "Porto" }]);
});

test("deleting asks first, and reaches the user's other phone", async ({
  newAccount,
  newPhone,
}) => {
  const account = await newAccount({ people: [{ firstName: "Ana" }, { firstName: "Kofi" }] });
  const other = await newPhone({ email: account.email });
  await button(other.page, "Ana").click();
  await other.setOffline(true);

  const { page } = await newPhone({ email: account.email });
  const question = page.getByRole("dialog", { name: "Delete Ana?" });
  await button(page, "Ana").click();
  await button(page, "More").click();
  await button(page, "Delete").click();
  await question.getByRole("button", { name: "Cancel" }).click();
  await expect(question).toBeHidden();
  await button(page, "More").click();
  await button(page, "Delete").click();
  await expectToast(page, "Deleted Ana", () =>
    question.getByRole("button", { name: "Delete" }).click(),
  );

  await expect(button(page, "Kofi")).toBeVisible();
  await expect(button(page, "Ana")).toBeHidden();
  await expect.poll(() => account.people()).toMatchObject([{ firstName: "Kofi" }]);

  await other.setOffline(false);
  await expect(other.page.getByRole("heading", { name: "No longer in your book" })).toBeVisible();
  await expectAccessible(other.page);
  await button(other.page, "Go to your book").click();
  await expect(other.page.getByText("1 person you have met")).toBeVisible();
});

test("an error comes into view with a field at the foot of the screen", async ({ newPhone }) => {
  const { page } = await newPhone({ width: 320, height: 640 });
  await page.getByRole("button", { name: "Add person" }).click();
  await page.getByRole("textbox", { name: "First name" }).fill("Ana");
  await page.getByRole("button", { name: "Add phone" }).click();
  const phone = page.getByRole("textbox", { name: /^Phone/ });
  await phone.fill("none");
  await phone.evaluate((box) => {
    let scroller = box.parentElement!;
    while (getComputedStyle(scroller).overflowY !== "auto") scroller = scroller.parentElement!;
    scroller.scrollTop +=
      box.getBoundingClientRect().bottom - scroller.getBoundingClientRect().bottom;
  });
  await page.getByRole("button", { name: "Save" }).click();
  await expect(page.getByText("A phone number needs digits.")).toBeInViewport({ ratio: 1 });
});
