import { codeChip, codeShownOn, expectCodeShown, nameNewCode } from "./cardSteps";
import {
  howMetField,
  MAYA,
  openTab,
  ownCode,
  pictureOfCode,
  scanToResult,
  toggle,
} from "./exchangeSteps";
import { expect, expectAccessible, test } from "./support/fixtures";
import { button, shown } from "./support/locators";
import { expectToast } from "./support/toasts";

const FOUNDER = {
  card: { ...MAYA.card, "handle:linkedin": { username: "maya-okafor" } },
  shared: ["email", "handle:linkedin"],
};

const shares = ({ page }) => page.getByRole("group", { name: "What a scan shares" });
const question = ({ page }) => page.getByRole("dialog", { name: /^Who gets your/ });
const lookUp = (account, token) => account.request("GET", `/cards/${token}`);

test("a field that is switched on for a friend reaches neither an investor's Refresh nor a waiting scan", async ({
  newAccount,
  newPhone,
}) => {
  test.slow();
  const [account, investorsAccount, latecomersAccount] = [
    await newAccount(FOUNDER),
    await newAccount(),
    await newAccount(),
  ];
  const maya = await newPhone({ email: account.email });
  const investor = await newPhone({ email: investorsAccount.email });
  const latecomer = await newPhone({ email: latecomersAccount.email });
  const mainCode = await pictureOfCode(maya);
  await latecomer.setOffline(true);
  for (const phone of [investor, latecomer]) {
    await scanToResult(phone, mainCode);
    if (phone === investor) await expect(shown(phone.page, "maya-okafor")).toBeVisible();
    await howMetField(phone).fill("Demo day");
    await button(phone.page, "Save").click();
    await expect(howMetField(phone)).toHaveCount(0);
  }

  await button(maya.page, "Card settings").click();
  await toggle(maya, "Share phone").click();
  await expect(question(maya)).toContainText("Who gets your phone number?");
  await expectAccessible(maya.page);
  await button(maya.page, /^Only a new code/).click();
  await nameNewCode(maya, "Friends");
  await expect(codeChip(maya, "Friends")).toBeChecked();
  await button(maya.page, "Card settings").click();
  await expect(shown(maya.page, "What your Friends code hands over")).toBeVisible();
  await toggle(maya, "Share Instagram").click();
  await button(maya.page, /^Everyone with this code/).click();
  await button(maya.page, "Back").click();
  await expect(shares(maya)).toContainText(/Phone.*Email.*Instagram.*LinkedIn/);
  const friendsToken = (await codeShownOn(maya)).split("/").at(-1);
  expect(JSON.stringify(await lookUp(account, friendsToken))).toMatch(/4155550132.*maya\.climbs/);

  await button(investor.page, "Refresh from card").click();
  await expect(shown(investor.page, "Already up to date.")).toBeVisible();
  await expect(shown(investor.page, /555|maya\.climbs/)).toHaveCount(0);
  await latecomer.setOffline(false);
  for (const scanner of [investorsAccount, latecomersAccount]) {
    await expect
      .poll(() => scanner.people())
      .toMatchObject([
        { phones: [], emails: [{ address: account.email }], handles: [{ platform: "linkedin" }] },
      ]);
  }
});

test("the question comes once a visit, saves nothing if it is closed, and offers a code that fits", async ({
  newAccount,
  newPhone,
}) => {
  const account = await newAccount(MAYA);
  const friends = await account.addCode("Friends", ["phone", "email", "city"]);
  const phone = await newPhone({ email: account.email });
  const { page } = phone;
  await phone.setOffline(true);
  await openTab(phone, "My card");
  await button(page, "Card settings").click();
  await toggle(phone, "Share email").click();
  await button(page, "Close").click();
  await expect(toggle(phone, "Share email")).not.toBeChecked();
  await toggle(phone, "Share email").click();
  await button(page, /^Only your Friends code/).click();
  await expectCodeShown(phone, friends.token);

  await codeChip(phone, "Main").click();
  await expectCodeShown(phone, await account.cardToken());
  await button(page, "Card settings").click();
  await toggle(phone, "Share email").click();
  await button(page, /^Everyone with this code/).click();
  await toggle(phone, "Share Instagram").click();
  await expect(page.getByRole("switch", { checked: true })).toHaveCount(4);

  await button(page, "Back").click();
  await button(page, "Card settings").click();
  await toggle(phone, "Share city").click();
  await expect(toggle(phone, "Share city")).not.toBeChecked();
  await toggle(phone, "Share city").click();
  await button(page, /^Only a new code/).click();
  await nameNewCode(phone, "Hostel");
  await expect(shown(page, "You need a connection to make a code.")).toBeVisible();
});

test("a new code is set up unasked, remembered, regenerated and removed, and Main stays", async ({
  newAccount,
  newPhone,
}) => {
  const account = await newAccount(MAYA);
  const phone = await newPhone({ email: account.email });
  const { page } = phone;
  const mainToken = await account.cardToken();
  await openTab(phone, "My card");
  await button(page, "New code").click();
  await expect(page.getByRole("switch", { checked: false })).toHaveCount(4);
  await toggle(phone, "Share email").click();
  await expectAccessible(page);
  await nameNewCode(phone, "Work");
  await expect(codeChip(phone, "Work")).toBeChecked();

  await phone.launch();
  await pictureOfCode(phone);
  await expect(codeChip(phone, "Work")).toBeChecked();
  await expect(shares(phone)).toContainText("Email");
  await expectAccessible(page);
  const tokenOnShow = async () => (await codeShownOn(phone))?.split("/").at(-1);
  const first = await tokenOnShow();
  await button(page, "Regenerate").click();
  await expectToast(page, "You have a new Work code.", () =>
    page
      .getByRole("dialog", { name: "Regenerate your Work code?" })
      .getByRole("button", { name: "Regenerate" })
      .click(),
  );
  await pictureOfCode(phone);
  const second = await tokenOnShow();
  await expect(lookUp(account, first)).rejects.toThrow("no longer valid");
  expect(await lookUp(account, second)).toMatchObject({ email: account.email });

  await button(page, "Card settings").click();
  await button(page, "Remove this code").click();
  await button(page, "Remove").click();
  await expectCodeShown(phone, mainToken);
  await expect(page.getByRole("radio")).toHaveCount(0);
  await expect(lookUp(account, second)).rejects.toThrow("no longer valid");
});

test("a new code that an offline phone has shown asks, and leaves that phone's screen when it is removed", async ({
  newAccount,
  newPhone,
}) => {
  const account = await newAccount(MAYA);
  const phone = await newPhone({ email: account.email });
  const tablet = await newPhone({ email: account.email });
  await openTab(phone, "My card");
  await button(phone.page, "New code").click();
  await nameNewCode(phone, "Work");
  await openTab(tablet, "My card");
  await expect(codeChip(tablet, "Work")).toBeVisible();
  await tablet.setOffline(true);
  await codeChip(tablet, "Work").click();
  await expect(codeChip(tablet, "Work")).toBeChecked();
  await ownCode(tablet).click();
  await button(phone.page, "Card settings").click();
  await button(phone.page, /^Name, seen only by you/).click();
  await phone.page.getByRole("textbox", { name: "Name, seen only by you" }).fill("Office");
  await button(phone.page, "Save").click();
  await toggle(phone, "Share city").click();
  await expect(question(phone)).toContainText("Your Office code stays as it is");

  await button(phone.page, "Close").click();
  await button(phone.page, "Remove this code").click();
  await button(phone.page, "Remove").click();
  await tablet.setOffline(false);
  await expect(shown(tablet.page, "This code is no longer valid.")).toBeVisible();
  expect(await codeShownOn(tablet)).toBeUndefined();
});

test("long names that differ only at the end can be told apart on a small phone", async ({
  newAccount,
  newPhone,
}) => {
  const account = await newAccount(MAYA);
  const names = [2025, 2026, 2027].map((year) => `International conference ${year}`);
  for (const name of names) await account.addCode(name, []);
  const phone = await newPhone({ email: account.email, width: 320, height: 568 });
  await openTab(phone, "My card");
  await codeChip(phone, names[2]).click();
  await expect(codeChip(phone, names[2])).toBeChecked();
  await phone.launch();
  await openTab(phone, "My card");
  const label = shown(phone.page, names[2]);
  await expect(label).toBeInViewport({ ratio: 1 });
  expect(await label.evaluate((text) => text.scrollWidth - text.clientWidth)).toBe(0);
});

test("a code ends on screen with no signal, and then offers a new one", async ({
  newAccount,
  newPhone,
}) => {
  const account = await newAccount(MAYA);
  const work = await account.addCode("Work", ["email"]);
  const phone = await newPhone({
    email: account.email,
    beforeLoad: (page) => page.clock.install(),
  });
  const { page } = phone;
  await openTab(phone, "My card");
  await codeChip(phone, "Work").click();
  await expectCodeShown(phone, work.token);
  await button(page, "Card settings").click();
  await button(page, "Stops working Never").click();
  await page.getByRole("radio", { name: "On a date" }).click();
  await page.getByRole("textbox", { name: "Last day, year" }).fill("2020");
  await button(page, "Save").click();
  await expect(shown(page, "That day has passed.")).toBeVisible();
  await expectAccessible(page);
  await page.getByRole("radio", { name: "In a week" }).click();
  await button(page, "Save").click();
  await button(page, "Back").click();
  await expect(shares(phone)).toContainText(/^Until .*, a scan shares your name and/);

  await phone.setOffline(true);
  await page.clock.fastForward(7 * 86_400_000);
  await expect(shown(page, "Your Work code has ended")).toBeVisible();
  expect(await codeShownOn(phone)).toBeUndefined();

  // The server's clock can't be wound on, so its end is brought forward instead.
  await account.request("POST", `/codes/${work.id}`, {
    action: "setEnd",
    revision: 1,
    endsAt: work.createdAt,
  });
  await phone.setOffline(false);
  await button(page, "Get a new code").click();
  await expect(shares(phone)).toContainText(/^A scan shares your name and.*Email/);
  await expect(ownCode(phone)).toBeVisible();
  await expect(lookUp(account, work.token)).rejects.toThrow("no longer valid");
});
