import { randomUUID } from "node:crypto";

import type { ApiAccount } from "@/dev/samples/apiAccount";

import { MAYA, openTab } from "./exchangeSteps";
import { addPerson, signOutPhones } from "./settingsSteps";
import { expect, expectAccessible, test, type Phone } from "./support/fixtures";
import { button, shown } from "./support/locators";
import { expectToast } from "./support/toasts";

const OLGA = { id: randomUUID(), firstName: "Olga" };

const firstName = ({ page }: Phone) => page.getByRole("textbox", { name: "First name" });
const tapOlgasReminder = ({ page }: Phone) =>
  page.evaluate((id) => window.evermetDev.tapReminder(id), OLGA.id);

function endSessionUnderForm(account: ApiAccount, phone: Phone) {
  return expectToast(phone.page, "This phone was signed out.", async () => {
    await signOutPhones(account);
    await phone.leaveAndReturn();
  });
}

test("an ended session leads to Sign-in, and its changes are sent at the user's word", async ({
  newAccount,
  newPhone,
}) => {
  const account = await newAccount();
  const { page, setOffline, signIn } = await newPhone({ email: account.email });
  await setOffline(true);
  await addPerson(page, "Kofi");

  await signOutPhones(account);
  await setOffline(false);
  await expect(page.getByText("You were signed out")).toBeVisible();
  await expect(page.getByRole("textbox", { name: "Email" })).toHaveValue(account.email);

  await signIn();
  await expect(page.getByText("1 person added or changed")).toBeVisible();
  await button(page, "Send 1 change").click();
  await expect(button(page, /Kofi/)).toBeVisible();
  await expect.poll(() => account.people()).toMatchObject([{ firstName: "Kofi" }]);
});

test("the owner of a lost phone discards the deletions that its holder made", async ({
  newAccount,
  newPhone,
}) => {
  const names = ["Kofi", "Lena", "Olga"];
  const account = await newAccount({ people: names.map((name) => ({ firstName: name })) });
  const { page, launch, setOffline, signIn } = await newPhone({ email: account.email });
  await setOffline(true);
  await signOutPhones(account);
  for (const name of ["Kofi", "Lena"]) {
    await button(page, new RegExp(name)).click();
    await button(page, "More").click();
    await button(page, "Delete").click();
    await page
      .getByRole("dialog", { name: `Delete ${name}?` })
      .getByRole("button", { name: "Delete" })
      .click();
    await expect(button(page, /Olga/)).toBeVisible();
  }

  await setOffline(false);
  const notice = page.getByText("This phone still has 2 changes that it hasn't sent.");
  await expect(notice).toBeVisible();
  await launch();
  await expect(notice).toBeVisible();
  await signIn();
  await launch();
  await expect(page.getByText("2 people deleted")).toBeVisible();
  await expect(button(page, "Send 2 changes")).toBeVisible();
  await expectAccessible(page);

  await button(page, "Discard").click();
  await page.getByRole("dialog").getByRole("button", { name: "Discard" }).click();
  for (const name of names) await expect(button(page, new RegExp(name))).toBeVisible();
  await addPerson(page, "Zed");
  await expect.poll(() => account.people()).toHaveLength(4);
});

test("when a session ends under a form, only that form stays usable", async ({
  newAccount,
  newPhone,
}) => {
  const [account, maya] = await Promise.all([newAccount({ people: [OLGA] }), newAccount(MAYA)]);
  const phone = await newPhone({ email: account.email });
  const { page } = phone;
  await button(page, "Add person").click();
  await firstName(phone).fill("Kofi");
  await endSessionUnderForm(account, phone);

  await tapOlgasReminder(phone);
  await phone.deliverLink(`evermet://card/${await maya.cardToken()}`);
  await page.getByRole("textbox", { name: "Last name" }).pressSequentially("Mensah");
  await expect(page.getByText(/Olga|Scan result/)).toHaveCount(0);
  await button(page, "Back").click();
  await button(page, "Keep editing").click();
  await button(page, "Save").click();
  await expect(page.getByText("You were signed out")).toBeVisible();

  await phone.signIn();
  await button(page, "Send 1 change").click();
  await expect(page.getByRole("heading", { name: "Scan result" })).toBeVisible();
  await expect
    .poll(() => account.people())
    .toContainEqual(expect.objectContaining({ firstName: "Kofi", lastName: "Mensah" }));
});

test("a page that covers a form closes when the session ends", async ({ newAccount, newPhone }) => {
  const account = await newAccount({ people: [OLGA] });
  const phone = await newPhone({ email: account.email });
  const { page } = phone;
  await button(page, "Add person").click();
  await firstName(phone).fill("Kofi");
  await tapOlgasReminder(phone);
  await expect(page.getByRole("heading", { name: "Olga" })).toBeVisible();

  await endSessionUnderForm(account, phone);
  await expect(firstName(phone)).toHaveValue("Kofi");
  await expect(page.getByText("Olga")).toHaveCount(0);
  await button(page, "Back").click();
  await button(page, "Discard").click();
  await expect(shown(page, "Sign in again to carry on.")).toBeVisible();
});

test("a form on a tab is not left for another tab once the session has ended", async ({
  newAccount,
  newPhone,
}) => {
  const account = await newAccount({ people: [OLGA] });
  const phone = await newPhone({ email: account.email });
  const { page } = phone;
  await openTab(phone, "My card");
  await page.getByRole("textbox", { name: /^(Your name|Name)$/ }).fill("Maya");
  await endSessionUnderForm(account, phone);

  await openTab(phone, "Book");
  await expect(page.getByText("Olga")).toHaveCount(0);
  await button(page, "Make my card").click();
  await expect(page.getByText(/still has \d+ changes? that it hasn't sent/)).toBeVisible();
});
