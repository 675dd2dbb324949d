import { expect, expectAccessible, test } from "./support/fixtures";
import { button, shown } from "./support/locators";

async function openPicker(page) {
  await button(page, "More").click();
  await button(page, /^Combine with…/).click();
}

test("any entry can be combined with another, a possible match first", async ({
  newAccount,
  newPhone,
}) => {
  const account = await newAccount({
    people: [
      { firstName: "Tom", lastName: "Berg", howMet: "Climbing wall", city: "York" },
      { firstName: "Tom", lastName: "Berg", howMet: "Lisbon meetup", city: "Lisbon" },
      { firstName: "Bergy", howMet: "School", tags: ["old friends"] },
    ],
  });
  const { page, setOffline } = await newPhone({ email: account.email });
  await setOffline(true);
  await button(page, "Tom Berg Climbing wall").click();
  await openPicker(page);
  await expect(button(page, /Berg/)).toHaveText([/Lisbon meetup\s+Same name$/, /School$/]);
  await expectAccessible(page);
  await button(page, /Lisbon meetup/).dblclick();
  await button(page, "Save").click();
  await expect(shown(page, "Added by hand")).toBeVisible();

  await openPicker(page);
  const search = page.getByRole("searchbox", { name: "Search for the other entry" });
  await search.fill("tom");
  await expect(shown(page, "No one matches")).toBeVisible();
  await search.fill("school");
  await button(page, "Bergy School").click();
  await button(page, "Save").click();
  await openPicker(page);
  await expect(shown(page, "No other entry")).toBeVisible();

  await setOffline(false);
  await expect
    .poll(() => account.people())
    .toMatchObject([
      {
        firstName: "Tom",
        howMet: "Climbing wall",
        city: "York",
        tags: ["old friends"],
        notes: "Also met: Lisbon meetup\nCity: Lisbon\nName: Bergy\nAlso met: School",
      },
    ]);
});

test("combining keeps what a sync brought the second entry", async ({ newAccount, newPhone }) => {
  const ana = { firstName: "Ana", linkedCardOwnerId: "one-card" };
  const first = { ...ana, id: "00000000-0000-4000-8000-000000000001" };
  const second = { ...ana, id: "00000000-0000-4000-8000-000000000002", city: "Lisbon" };
  const account = await newAccount({ people: [first, second] });
  const { page, setOffline } = await newPhone({ email: account.email });
  await button(page, "Combine").click();
  await setOffline(true);
  await page.getByRole("textbox", { name: "Last name" }).fill("Ruiz");
  await account.addPeople([{ ...second, tags: ["synced"] }]);
  await setOffline(false);
  await expect(button(page, "Add tag synced")).toBeVisible();
  await button(page, "Save").click();
  await expect
    .poll(() => account.people())
    .toMatchObject([{ ...first, lastName: "Ruiz", city: "Lisbon", tags: ["synced"] }]);
});
