import { Client } from "pg";

import type { Contact } from "@/types/addressBook";

import { contactRow, openImport } from "./importSteps";
import { everyFile } from "./support/files";
import { expect, expectAccessible, test } from "./support/fixtures";
import { button } from "./support/locators";

/** Every text of the contact holds its word, and every number its digits. */
function traceable(index: number) {
  const word = `trace${100 + index}q`;
  const digits = `555${7100 + index}`;
  const contact: Contact = {
    id: `id-${word}`,
    givenName: `Given${word}`,
    familyName: `Family${word}`,
    company: `Company ${word}`,
    note: `Note ${word}`,
    phones: [{ label: "mobile", number: `212${digits}` }],
    emails: [{ label: "home", address: `${word}@example.com` }],
    addresses: [{ street: `1 ${word} Street`, city: `City ${word}` }],
    urlAddresses: [{ url: `https://x.com/${word}` }],
  };
  return {
    contact,
    word,
    isIn: (text: string) => text.includes(word) || text.includes(`212${digits}`),
  };
}

async function everyServerRow(connectionString: string) {
  const client = new Client({ connectionString });
  await client.connect();
  try {
    return (await client.query("SELECT schema_to_xml('public', true, false, '') AS dump")).rows[0]
      .dump;
  } finally {
    await client.end();
  }
}

test("Acceptance 9: Selective import", async ({ newAccount, newPhone, stack }) => {
  const fifty = Array.from({ length: 50 }, (_, index) => traceable(index));
  const picked = [fifty[1]!.word, fifty[41]!.word];
  const sent: string[] = [];
  const logged: string[] = [];
  const account = await newAccount();
  const { page, context } = await newPhone({
    email: account.email,
    contacts: fifty.map(({ contact }) => contact),
    async beforeLoad(blank) {
      blank
        .context()
        .on("request", (request) => sent.push(request.url(), request.postData() ?? ""));
      blank.on("console", (message) => logged.push(message.text()));
    },
  });

  await openImport(page);
  await expect(page.getByPlaceholder("Search 50 contacts")).toBeVisible();
  await expect(page.getByRole("checkbox", { checked: true })).toHaveCount(0);
  await expect(button(page, "Import 0")).toBeDisabled();
  // One that was ticked and then unticked must leave no trace either.
  await contactRow(page, fifty[0]!.word).check();
  await contactRow(page, fifty[0]!.word).uncheck();
  await contactRow(page, picked[0]!).check();
  await expectAccessible(page);
  await page.getByRole("searchbox", { name: "Search contacts" }).fill("trace14");
  await contactRow(page, picked[1]!).check();
  await button(page, "Import 2").click();
  await expect(page.getByRole("heading", { name: "2 people added" })).toBeVisible();
  await expectAccessible(page);
  await button(page, "Done").click();

  await expect(page.getByRole("button", { name: /Giventrace/ })).toHaveCount(2);
  await expect
    .poll(async () => (await account.people()).map(({ source }) => source))
    .toEqual(["import", "import"]);
  const tracesIn = (text: string) => fifty.filter(({ isIn }) => isIn(text)).map(({ word }) => word);
  expect({
    requests: tracesIn(sent.join("\n")),
    files: tracesIn(await everyFile(page)),
    server: tracesIn(await everyServerRow(stack.databaseUrl)),
    storage: tracesIn(JSON.stringify(await context.storageState({ indexedDB: true }))),
    log: tracesIn(logged.join("\n")),
  }).toEqual({ requests: picked, files: picked, server: picked, storage: [], log: [] });
});

test("a denied, failed, empty or limited address book each says what to do", async ({
  newPhone,
}) => {
  const phone = await newPhone({ standIns: { contactsAccess: "denied" } });
  const { page } = phone;
  const samples = await phone.recorded("contacts");
  await openImport(page);
  await expect(page.getByRole("heading", { name: "Contacts access is off" })).toBeVisible();
  await expectAccessible(page);
  await button(page, "Open settings").click();
  expect(await phone.recorded("settingsOpened")).toBe(1);

  await phone.leaveAndReturn({ contactsAccess: "granted", contactsFailFrom: 0 });
  await expect(page.getByRole("heading", { name: "Couldn't read your contacts" })).toBeVisible();
  await page.evaluate(
    () => void Object.assign(window.evermetDev, { contacts: [], contactsFailFrom: undefined }),
  );
  await button(page, "Try again").click();
  await expect(page.getByRole("heading", { name: "Your address book is empty" })).toBeVisible();

  await phone.leaveAndReturn({ contactsAccess: "limited", contacts: samples });
  await expect(page.getByRole("checkbox")).toHaveCount(3);
  await expect(page.getByText("only the contacts that you chose")).toBeVisible();
  await button(page, "Choose more").click();
  await expect(page.getByRole("checkbox")).toHaveCount(6);
});

test("matches are marked, the summary names what moved, and Undo takes it all back", async ({
  newAccount,
  newPhone,
}) => {
  const account = await newAccount({
    people: [
      { firstName: "Ana", lastName: "Ruiz", emails: [{ label: "", address: "ana@example.com" }] },
      { firstName: "Arjun", lastName: "Nair", phones: [{ label: "", number: "+16465550171" }] },
    ],
  });
  const phone = await newPhone({
    email: account.email,
    standIns: { contactsWithBadDates: ["sample-1"] },
  });
  const { page } = phone;
  await expect(page.getByRole("button", { name: /Ana Ruiz/ })).toBeVisible();
  await openImport(page);
  await expect(contactRow(page, "Ana Ruiz")).toContainText("Already in book");
  await expect(contactRow(page, "Arjun (work)")).toContainText("Same phone as Arjun Nair");
  await expect(contactRow(page, "Arjun (work)")).toContainText("Possible match");
  await phone.setOffline(true);

  await button(page, "Select all").click();
  await expect(button(page, "Import 47")).toBeVisible();
  await page.getByRole("button", { name: "1 possible match left unticked" }).click();
  await expect(contactRow(page, "Aiko Tanaka")).toHaveCount(0);
  await expect(contactRow(page, "Arjun (work)")).not.toBeChecked();
  await button(page, "Filter (1)").click();
  await page.getByRole("checkbox", { name: "Possible matches" }).uncheck();
  await button(page, "Apply").click();
  await expect(button(page, "Apply")).toHaveCount(0);
  await button(page, "Clear").click();
  for (const name of ["Aiko Tanaka", "Ana Ruiz", "Arjun (work)"])
    await contactRow(page, name).check();
  await expect(page.getByRole("radio", { name: "Update Ana Ruiz" })).toBeChecked();
  await expect(page.getByRole("radio", { name: "Update Arjun Nair" })).not.toBeChecked();
  await page.getByRole("radio", { name: "Update Arjun Nair" }).check();
  await page.getByRole("searchbox", { name: "Search contacts" }).fill("dana");
  await contactRow(page, "Dana Whitfield").check();

  const howMet = page.getByRole("textbox", { name: "How did you meet them?" });
  await howMet.fill("x".repeat(141));
  await button(page, "Import 4").click();
  await expect(page.getByText("Use 140 characters or fewer.")).toBeVisible();
  await howMet.fill("Choir");
  await button(page, "Add a tag").click();
  await page.getByRole("textbox", { name: "Tag them all" }).fill("Singers");
  await button(page, "Import 4").click();

  await expect(page.getByRole("heading", { name: "2 people added" })).toBeVisible();
  await expect(page.getByText("2 people updated")).toBeVisible();
  await expect(page.getByText(/dates couldn't be read\s*Aiko Tanaka/)).toBeVisible();
  await expect(page.getByText(/invalid email went to notes\s*Dana Whitfield/)).toBeVisible();
  await expect(page.getByText("They'll sync when you're online.")).toBeVisible();
  await button(page, "Undo").click();
  await expect(page.getByText("2 people removed. 2 people put back as they were.")).toBeVisible();
  await expect(button(page, "Import 0")).toBeDisabled();
  await expect(howMet).toHaveValue("Choir");
  await contactRow(page, "Ana Ruiz").check();
  await page.getByRole("radio", { name: "Add as new" }).check();
  await button(page, "Import 1").click();

  await phone.setOffline(false);
  await expect
    .poll(async () =>
      (await account.people()).map((p) => `${p.firstName} ${p.howMet} ${p.tags}`).sort(),
    )
    .toEqual(["Ana  ", "Ana Choir Singers", "Arjun  "]);
});

test("ticks among 4,000 contacts survive searching, and a double tap imports once", async ({
  newAccount,
  newPhone,
}) => {
  const others = Array.from(
    { length: 3998 },
    (_, index) => `${index < 198 ? "Guest" : "Visitor"} ${index}`,
  );
  const contacts = ["Ana", ...others, "Kofi"].map((givenName) => ({ id: givenName, givenName }));
  const account = await newAccount();
  const { page } = await newPhone({ email: account.email, contacts });
  const search = page.getByRole("searchbox", { name: "Search contacts" });
  await openImport(page);
  await contactRow(page, "Ana").check();
  await page
    .getByRole("slider", { name: "Jump to a letter" })
    .getByText("K")
    .click({ force: true });
  await expect(contactRow(page, "Kofi")).toBeInViewport();
  await search.fill("Kofi");
  await contactRow(page, "Kofi").check();
  await expect(button(page, "Import 2")).toBeVisible();

  const review = page.getByRole("checkbox", { name: "Selected (2)" });
  await review.check();
  await expect(contactRow(page, "Ana")).toBeChecked();
  await expect(contactRow(page, "Kofi")).toBeChecked();
  await expect(contactRow(page, "Guest")).toHaveCount(0);
  await review.uncheck();

  await button(page, "Back").click();
  await button(page, "Keep editing").click();
  // Until it has faded out, the question keeps the cursor to itself.
  await expect(button(page, "Keep editing")).toHaveCount(0);
  await search.fill("guest");
  await button(page, "Select all").click();
  await button(page, "Import 200").dblclick();
  await expect(page.getByRole("heading", { name: "200 people added" })).toBeVisible();
  await expect.poll(async () => (await account.people()).length).toBe(200);
});

test("a number read as German keeps its text for editing, and a second tap undoes nothing", async ({
  newPhone,
}) => {
  const { page } = await newPhone({
    locale: "de-DE",
    contacts: [{ id: "1", givenName: "Ana", phones: [{ number: "(415) 555-0132" }] }],
    beforeLoad: (blank) => blank.clock.install(),
  });
  await openImport(page);
  await button(page, "Select all").hover();
  // With time stopped, the two taps are a double tap however slow the machine is.
  await page.clock.pauseAt(Date.now() + 60_000);
  await button(page, "Select all").dblclick();
  await page.clock.resume();
  await button(page, "Import 1").click();
  await button(page, "Done").hover();
  await page.clock.pauseAt(Date.now() + 180_000);
  await button(page, "Done").click();
  await expect(button(page, "Ana")).toBeVisible();
  await page.mouse.down();
  await page.mouse.up();
  await page.clock.resume();
  await expect(page.getByRole("tab", { name: "Book", selected: true })).toBeVisible();

  await page.getByRole("button", { name: "Ana" }).click();
  await page.getByRole("button", { name: "Edit" }).click();
  await expect(page.getByRole("textbox", { name: "Phone 1" })).toHaveValue("(415) 555-0132");
});
