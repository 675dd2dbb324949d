import { howMetField } from "./exchangeSteps";
import {
  addPerson,
  expectPending,
  openFromMenu,
  signOut,
  signOutPhones,
  storedOf,
} from "./settingsSteps";
import { expect, expectAccessible, test } from "./support/fixtures";
import { button, shown } from "./support/locators";

test("Acceptance 3: Offline use", async ({ newPhone }) => {
  const phone = await newPhone();
  const { page } = phone;
  await expect(page.getByText("Your book is empty")).toBeVisible();
  await phone.setOffline(true);
  await addPerson(page, "Anneke");
  await expect(page.getByText("Offline – changes saved on this phone")).toBeVisible();
  await openFromMenu(page, "Account");
  await expectPending(page, 1);
  await expectAccessible(page);

  await phone.setOffline(false);
  await expectPending(page, 0);
  await expect(page.getByText(/^(Today|Yesterday) at \d/)).toBeVisible();
  const second = await newPhone({ email: phone.email });
  await expect(second.page.getByText("Anneke")).toBeVisible();
});

test("signing out keeps unsent changes for the next sign-in, and otherwise keeps nothing", async ({
  newAccount,
  newPhone,
}) => {
  const account = await newAccount();
  const phone = await newPhone({ email: account.email });
  const { page } = phone;
  await expect(page.getByText("Your book is empty")).toBeVisible();
  await phone.setOffline(true);
  await addPerson(page, "Anneke");
  await openFromMenu(page, "Account");
  await signOut(page, "still has 1 change to send");

  await phone.setOffline(false);
  await phone.signIn();
  await button(page, "Send 1 change").click();
  await expect(button(page, /Anneke/)).toBeVisible();
  await expect.poll(() => account.people()).toMatchObject([{ firstName: "Anneke" }]);

  await openFromMenu(page, "Account");
  await expectPending(page, 0);
  await signOut(page);
  expect(await storedOf(page, ["Anneke", account.email, account.user.id])).toEqual([]);
});

test("a refused change is listed with its reason, and Retry sends it", async ({
  newAccount,
  newPhone,
}) => {
  const account = await newAccount();
  const { page } = await newPhone({ email: account.email });
  // The form lets nothing through that the server refuses, so spoil the change on its way.
  await page.route("**/sync/push", (route) =>
    route.continue({ postData: route.request().postData()?.replace("Anneke", "") }),
  );
  await addPerson(page, "Anneke");
  await openFromMenu(page, "Account");
  const failure = page.getByRole("button", { name: "Anneke Enter a first or last name." });
  await expect(failure).toBeVisible();
  await expectPending(page, 0);
  await button(page, "Sign out").click();
  await expect(page.getByRole("dialog")).toContainText("still has 1 refused change, so");
  await button(page, "Cancel").click();
  await expect(page.getByRole("dialog")).toHaveCount(0);

  await page.getByRole("radio", { name: "Dark" }).click();
  await expect(page.getByRole("heading", { name: "Account" })).toHaveCSS(
    "color",
    "rgb(236, 237, 238)",
  );
  await expectAccessible(page);

  await page.unrouteAll();
  await page.getByRole("button", { name: "Retry" }).click();
  await expect.poll(() => account.people()).toHaveLength(1);
  await expect(failure).toBeHidden();
});

test("a failed scan is no change to send, and its typed line outlasts a sign-out", async ({
  newPhone,
}) => {
  const phone = await newPhone();
  const { page } = phone;
  await phone.setOffline(true);
  await phone.deliverLink(`evermet://card/${"A".repeat(22)}`);
  await howMetField(phone).fill("Night train");
  await button(page, "Save").click();
  await expect(page.getByRole("heading", { name: "Book", exact: true })).toBeVisible();
  await phone.setOffline(false);
  await expect(shown(page, "no longer valid")).toBeVisible();

  await openFromMenu(page, "Account");
  await expectPending(page, 0);
  await signOut(page, "still has what you typed for 1 failed scan, so your book stays");
  await phone.signIn();
  await expect(shown(page, "Night train")).toBeVisible();
});

test("signing out before a kept book has been checked says that it stays", async ({
  newAccount,
  newPhone,
}) => {
  const account = await newAccount({ people: [{ firstName: "Anneke" }] });
  const { page, launch, signIn } = await newPhone({ email: account.email });
  await signOutPhones(account);
  await launch();
  await expect(page.getByRole("textbox", { name: "Email" })).toBeVisible();
  await page.route("**/sync/**", (route) => route.abort());
  await signIn();
  await openFromMenu(page, "Account");
  await expectPending(page, 0);
  await signOut(page, "hasn't finished checking that your account has everything");
  expect(await storedOf(page, ["Anneke"])).toEqual(["Anneke"]);
});

test("Sign-in and Account lead to the privacy policy", async ({ newPhone, stack }) => {
  const { page, context, signIn } = await newPhone({ signedIn: false });
  async function expectPolicy() {
    const opening = context.waitForEvent("page");
    await page.getByRole("link", { name: "Privacy policy" }).click();
    const policy = await opening;
    await expect(policy).toHaveURL(`${stack.serverUrl}/privacy`);
    await expect(policy.getByRole("heading", { level: 1 })).toContainText(/privacy/i);
    await policy.close();
  }
  await expectPolicy();
  await signIn();
  await expect(page.getByText("Your book is empty")).toBeVisible();
  await openFromMenu(page, "Account");
  await expectPolicy();
});
