import type { Locator, Page } from "@playwright/test";

import { expect, expectAccessible, test } from "./support/fixtures";
import { button } from "./support/locators";

/** The list recycles its rows, so their order on screen is not their order in the page. */
function fromTheTop(elements: Locator) {
  return elements.evaluateAll((found) =>
    found
      .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
      .map((element) => element.textContent),
  );
}

const PEOPLE = [
  { firstName: "Zoe", notes: "Knows Ana from school", tags: ["work"] },
  { firstName: "Éric", birthdayDay: 17, birthdayMonth: 3, tags: ["climbing"] },
  { firstName: "eva", birthdayDay: 18, birthdayMonth: 3 },
  { firstName: "Łukasz", handles: [{ platform: "x" as const, username: "night_owl" }] },
  { firstName: "李娜", birthdayDay: 1, birthdayMonth: 8 },
  { firstName: "Mariana", howMet: "Met at a climbing gym", tags: ["climbing"] },
  { firstName: "Ben", howMet: "Ana's brother" },
];

async function expectListed(page: Page, names: string[]) {
  const anyone = new RegExp(`^(${PEOPLE.map(({ firstName }) => firstName).join("|")})$`);
  await expect.poll(() => fromTheTop(page.getByRole("button").getByText(anyone))).toEqual(names);
}

test("Acceptance 1: Empty start", async ({ newPhone }) => {
  const { page } = await newPhone();
  await expect(page.getByRole("heading", { name: "Your book is empty" })).toBeVisible();
  await expectAccessible(page);

  for (const name of ["Add person", "Import"]) {
    await page.getByRole("button", { name, exact: true }).click();
    await expect(page.getByRole("heading", { name, exact: true })).toBeVisible();
    await page.getByRole("button", { name: "Back" }).click();
  }
  for (const name of ["Import", "Export", "Reminders", "Account", "Swap inbox"]) {
    await page.getByRole("button", { name: "Menu" }).click();
    await page.getByRole("dialog").getByRole("button", { name }).click();
    await expect(page.getByRole("heading", { name, exact: true }).first()).toBeVisible();
    await page.getByRole("button", { name: "Back", exact: true }).click();
  }
  await page.getByRole("button", { name: "Scan", exact: true }).click();
  await expect(page.getByRole("tab", { name: "Scan", selected: true })).toBeVisible();
});

test("Acceptance 2: Add a person", async ({ newPhone }) => {
  const { page, launch } = await newPhone();
  await expect(page.getByText("Your book is empty")).toBeVisible();
  await page.getByRole("button", { name: "Add person" }).click();
  await page.getByRole("textbox", { name: "First name" }).fill("Ana");
  await page.getByRole("textbox", { name: "Last name" }).fill("Ruiz");
  await page.getByRole("textbox", { name: "How you met" }).fill("Met at a climbing gym");
  await page.getByRole("button", { name: "Save" }).dblclick();
  await expect(page.getByRole("heading", { name: "Ana Ruiz" })).toBeVisible();
  await page.getByRole("button", { name: "Back" }).click();

  const row = page.getByRole("button", { name: "Ana Ruiz" });
  await expect(row.getByText("Met at a climbing gym")).toBeVisible();
  await launch();
  await expect(row).toBeVisible();
  await expect(page.getByText("1 person you have met")).toBeVisible();
});

test("the book is ordered, searched and filtered, offline too", async ({
  newAccount,
  newPhone,
}) => {
  const { email } = await newAccount({ people: PEOPLE });
  const { page, setOffline } = await newPhone({
    email,
    timezoneId: "UTC",
    beforeLoad: (blank) => blank.clock.install({ time: "2025-03-10T12:00:00Z" }),
  });
  const everyone = ["Ben", "Éric", "eva", "Łukasz", "Mariana", "Zoe", "李娜"];
  await expectListed(page, everyone);
  expect(await fromTheTop(page.getByRole("heading", { name: /^.$/ }))).toEqual([..."BELMZ字"]);
  await expect(page.getByRole("button", { name: "Éric" })).toContainText("In 7 days");
  await expect(page.getByText(/^In \d+ days$/)).toHaveCount(1);

  await setOffline(true);
  const offlineBar = page.getByText("Offline – changes saved on this phone");
  await expect(offlineBar).toBeVisible();
  await expectAccessible(page);

  for (const [query, names] of Object.entries({
    lukasz: ["Łukasz"],
    "@night_owl": ["Łukasz"],
    "gym ana": ["Mariana"],
    ANA: ["Mariana", "Ben", "Zoe"],
  })) {
    await page.getByRole("searchbox").fill(query);
    await expectListed(page, names);
  }
  await expect(page.getByText("3 of 7 people")).toBeVisible();
  await page.getByRole("button", { name: "Clear search" }).click();

  await page.getByRole("checkbox", { name: "Birthday this month" }).check();
  await expectListed(page, ["Éric", "eva"]);
  await page.getByRole("checkbox", { name: "climbing" }).check();
  await expectListed(page, ["Éric"]);
  await page.getByRole("checkbox", { name: "work" }).check();
  await expect(page.getByRole("heading", { name: "No one matches" })).toBeVisible();
  await page.getByRole("button", { name: "Show everyone" }).click();
  await expectListed(page, everyone);

  await setOffline(false);
  await expect(offlineBar).toBeHidden();
});

test("the book knows when people were met, and says what a search matched", async ({
  newAccount,
  newPhone,
}) => {
  const { email } = await newAccount({
    people: [
      { firstName: "Ben", howMet: "Ana's brother", city: "Lisbon" },
      { firstName: "eva", metDate: "2018-06-01" },
      { firstName: "Mariana", metDate: "2025-04-12", metPlace: "Lisbon" },
      { firstName: "Zoe", metDate: "2018-06-01", notes: "She says that she never took to Lisbon" },
    ],
  });
  const { page } = await newPhone({ email });
  const recentlyMet = page.getByRole("checkbox", { name: "Recently met" });
  const letters = page.getByRole("heading", { name: /^.$/ });

  await page.getByRole("searchbox").fill("june 2018");
  await expectListed(page, ["eva", "Zoe"]);
  await expect(page.getByRole("button", { name: "Zoe" })).toContainText("Met in June 2018");
  await page.getByRole("searchbox").fill("lisbon");
  for (const [name, line] of Object.entries({
    Ben: "Lives in Lisbon",
    Mariana: "Met in Lisbon, April 2025",
    Zoe: "Notes: …never took to Lisbon",
  })) {
    await expect(page.getByRole("button", { name })).toContainText(line);
  }

  await recentlyMet.check();
  await expectListed(page, ["Mariana", "Zoe", "Ben"]);
  await button(page, "Clear search").click();
  await expectListed(page, ["Mariana", "eva", "Zoe", "Ben"]);
  await expect(letters).toHaveCount(0);
  await expectAccessible(page);
  await recentlyMet.uncheck();
  await expectListed(page, ["Ben", "eva", "Mariana", "Zoe"]);
  await expect(letters).toHaveCount(4);
});

test("a filter by a tag that has gone does not come back with the tag", async ({
  newAccount,
  newPhone,
}) => {
  const { email } = await newAccount({
    people: [{ firstName: "Ben", tags: ["work"] }, { firstName: "Zoe" }],
  });
  const { page } = await newPhone({ email });
  const edit = async (name: string, change: () => Promise<void>) => {
    await button(page, name).click();
    await button(page, "Edit").click();
    await change();
    await button(page, "Save").click();
    await expect(button(page, "Edit")).toBeVisible();
    await button(page, "Back").click();
  };
  await page.getByRole("checkbox", { name: "work" }).check();
  await expectListed(page, ["Ben"]);
  await edit("Ben", () => button(page, "Remove tag work").click());
  await edit("Zoe", () => page.getByRole("textbox", { name: "Tags" }).fill("work"));
  await expect(page.getByRole("checkbox", { name: "work" })).not.toBeChecked();
  await expectListed(page, ["Ben", "Zoe"]);
});

test("a screen that can't be drawn offers a fresh start", async ({ newAccount, newPhone }) => {
  const { email } = await newAccount({ people: [{ firstName: "Kofi" }] });
  const { page, problems } = await newPhone({ email });
  await expect(button(page, "Kofi")).toBeVisible();
  // The fault starts with the keystroke: any sooner, and a sync's redraw could take the field away.
  await page.evaluate(`{
    const { toLocaleString } = Number.prototype;
    window.mendNumbers = () => void (Number.prototype.toLocaleString = toLocaleString);
    const breakNumbers = () => {
      Number.prototype.toLocaleString = () => { throw new Error("No numbers."); };
    };
    window.addEventListener("input", breakNumbers, { capture: true, once: true });
  }`);
  await page.getByRole("searchbox").fill("k");
  await expect(page.getByRole("heading", { name: "Something went wrong" })).toBeVisible();
  await page.evaluate("window.mendNumbers()");
  expect(problems.splice(0)).toEqual([expect.stringContaining("No numbers.")]);
  await expectAccessible(page);

  await button(page, "Try again").click();
  await expect(button(page, "Kofi")).toBeVisible();
});

test("a large book arrives, draws few rows and keeps its place", async ({
  newAccount,
  newPhone,
}) => {
  const people = Array.from({ length: 2000 }, (_, index) => ({
    firstName: `Guest ${1000 + index}`,
  }));
  const { email } = await newAccount({ people });
  let reachable = false;
  const { page } = await newPhone({
    email,
    beforeLoad: (blank) =>
      blank.route("**/sync/pull*", (route) => (reachable ? route.continue() : route.abort())),
  });
  await expect(page.getByRole("heading", { name: "Your book isn't here yet" })).toBeVisible();
  await expectAccessible(page);
  reachable = true;
  await expect(page.getByText("2,000 people you have met")).toBeVisible({ timeout: 60_000 });

  const last = page.getByRole("button", { name: "Guest 2999" });
  await page.getByRole("button", { name: "Guest 1000" }).hover();
  await expect(async () => {
    await page.mouse.wheel(0, 1_000_000);
    await expect(last).toBeInViewport({ timeout: 1000 });
  }).toPass();
  await last.click();
  await page.getByRole("button", { name: "Add how you met" }).click();
  await page.getByRole("textbox", { name: "How you met" }).fill("Last to leave");
  await page.getByRole("button", { name: "Save" }).click();
  await expect(page.getByRole("heading", { name: "Guest 2999" })).toBeVisible();
  expect(await page.getByText(/^Guest \d+$/).count()).toBeLessThan(100);

  await page.getByRole("button", { name: "Back" }).click();
  await expect(last.getByText("Last to leave")).toBeInViewport();
  await page.getByRole("searchbox").fill("150");
  await expect(page.getByRole("button", { name: "Guest 1500" })).toBeInViewport();
});
