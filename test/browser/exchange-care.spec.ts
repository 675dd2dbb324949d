import { cardLink } from "@/utils/card/link";

import {
  BEN,
  holdCards,
  howMetField,
  MAYA,
  mayasCard,
  nameField,
  openTab,
  ownCode,
  toggle,
} from "./exchangeSteps";
import { expect, expectAccessible, test } from "./support/fixtures";
import { button, shown } from "./support/locators";
import { expectToast } from "./support/toasts";

const SMALL = { width: 360, height: 640 };

const openCardOf = async (account, phone) => phone.deliverLink(cardLink(await account.cardToken()));

async function awaitFirstSync(phone) {
  await openTab(phone, "My card");
  await expect(ownCode(phone)).toBeVisible();
}

test("no switch moves when one is toggled, online or offline", async ({ newAccount, newPhone }) => {
  const { email } = await newAccount(MAYA);
  const phone = await newPhone({ email, ...SMALL });
  const { page } = phone;
  await awaitFirstSync(phone);
  await button(page, "Card settings").click();
  const places = () =>
    page.getByRole("switch").evaluateAll((all) => all.map((one) => one.getBoundingClientRect().y));

  async function expectSteady(name, on, notices, answer?) {
    await toggle(phone, name).click({ trial: true });
    const before = await places();
    await toggle(phone, name).click();
    if (answer) await button(page, answer).click();
    await expect(toggle(phone, name)).toBeChecked({ checked: on });
    await expect(page.getByRole("status")).toHaveText(notices);
    expect(await places()).toEqual(before);
  }

  await phone.setOffline(true);
  await expectSteady("Share phone", false, ["Phone is still shared until you're online."]);
  await expect(mayasCard(phone)).not.toContainText("555 0132");
  await expectAccessible(page);
  await button(page, "Add a handle").evaluate((row) => row.scrollIntoView());
  await expectSteady("Share city", false, [/^Phone and city are/]);
  await expectSteady("Share city", true, [/^Phone is/], /^Everyone with this code/);
  await expectSteady("Share phone", true, []);
  await phone.setOffline(false);
  await expectSteady("Share Instagram", true, []);
});

test("a slow card leaves the field being typed in where it is", async ({
  newAccount,
  newPhone,
}) => {
  const maya = await newAccount(MAYA);
  const sam = {
    firstName: "Sam",
    lastName: "Lee",
    phones: [{ label: "", number: MAYA.card.phone }],
  };
  const people = ["Gym", "Choir"].map((howMet) => ({ ...sam, howMet }));
  const phone = await newPhone({ email: (await newAccount({ ...BEN, people })).email, ...SMALL });
  const { page } = phone;
  await awaitFirstSync(phone);
  const release = await holdCards(phone);
  await openCardOf(maya, phone);
  await howMetField(phone).fill("Roof");
  const before = await howMetField(phone).boundingBox();
  release();

  await expect(mayasCard(phone)).toBeVisible();
  expect(await howMetField(phone).boundingBox()).toEqual(before);
  await page.keyboard.type("top");
  await expect(howMetField(phone)).toHaveValue("Rooftop");
  await expect(page.getByRole("radio", { name: /Sam Lee Gym Same phone/ })).toBeVisible();
  await expect(page.getByRole("radio", { name: /Sam Lee Choir Same phone/ })).toBeVisible();
  await expectAccessible(page);
});

test("a rescan keeps the line, names its person while it waits, and says what a revocation stopped", async ({
  newAccount,
  newPhone,
}) => {
  const maya = await newAccount(MAYA);
  const link = { linkedCardOwnerId: maya.user.id, cardToken: await maya.cardToken() };
  const ben = await newAccount({ ...BEN, people: [{ firstName: "May", howMet: "Gym", ...link }] });
  const phone = await newPhone({ email: ben.email });
  const { page } = phone;
  await awaitFirstSync(phone);
  await openCardOf(maya, phone);
  await expect(howMetField(phone)).toHaveValue("Gym");
  await howMetField(phone).fill("Lisbon meetup");
  await expect(
    shown(page, "Your book says “Gym”. The new line goes to their notes."),
  ).toBeVisible();
  await expect(shown(page, "What changes")).toBeVisible();
  await button(page, "Update").click();
  await expect(shown(page, /^Also met: Lisbon meetup \(/)).toBeVisible();

  await phone.setOffline(true);
  await openCardOf(maya, phone);
  await howMetField(phone).fill("Ferry");
  await toggle(phone, "Send my card back").click();
  await button(page, "Update").click();
  const row = shown(page, "Will be updated when you're online.").locator("..");
  await expect(row).toHaveText(/ at \d+:\d\d\s[AP]MMayFerry\sWill be.*\sSends your card back\.$/);

  await maya.request("POST", "/cards/regenerate");
  await phone.setOffline(false);
  await expect(
    shown(page, "This scan didn't update May's details, and your card wasn't sent back."),
  ).toBeVisible();
  await expect(button(page, "Add by hand")).toHaveCount(0);
  await expect
    .poll(() => ben.people())
    .toMatchObject([{ howMet: "Gym", notes: expect.stringContaining("Also met: Ferry") }]);
});

test("a line that was being typed when the code proved revoked fills in the next scan", async ({
  newAccount,
  newPhone,
}) => {
  const [maya, ben] = await Promise.all([newAccount(MAYA), newAccount(BEN)]);
  const phone = await newPhone({ email: ben.email });
  const { page } = phone;
  const release = await holdCards(phone);
  await openCardOf(maya, phone);
  await howMetField(phone).fill("Rooftop jazz".padEnd(141, "z"));
  await maya.request("POST", "/cards/regenerate");
  release();
  await expect(shown(page, "Shorten your text to keep it.")).toBeVisible();
  await howMetField(phone).fill("Rooftop jazz");
  await expect(shown(page, "What you wrote is kept for the next scan.")).toBeVisible();
  await button(page, "Scan another code").click();

  await openCardOf(maya, phone);
  await expect(mayasCard(phone)).toBeVisible();
  const sameScan = page.getByRole("checkbox", { name: /^Rooftop jazz/ });
  await expect(howMetField(phone)).toHaveValue("Rooftop jazz");
  await howMetField(phone).fill("Plays bass");
  await expect(sameScan).not.toBeChecked();
  await sameScan.click();
  await expectAccessible(page);
  await button(page, "Save").click();
  await expect.poll(() => ben.people()).toMatchObject([{ howMet: "Rooftop jazz. Plays bass" }]);
  await phone.launch();
  await expect(button(page, /Maya Okafor/)).toBeVisible();
  await expect(shown(page, "no longer valid")).toHaveCount(0);
});

test("a failed scan's line leaves the next scan once that is given another name", async ({
  newAccount,
  newPhone,
}) => {
  const [maya, ben] = await Promise.all([newAccount(MAYA), newAccount(BEN)]);
  const phone = await newPhone();
  const release = await holdCards(phone);
  await openCardOf(maya, phone);
  await nameField(phone).fill("Maya, red scarf");
  await howMetField(phone).fill("Rooftop jazz");
  await maya.request("POST", "/cards/regenerate");
  release();
  await expect(shown(phone.page, "What you wrote is kept for the next scan.")).toBeVisible();
  await button(phone.page, "Back").click();

  await phone.setOffline(true);
  await openCardOf(ben, phone);
  await expect(howMetField(phone)).toHaveValue("Rooftop jazz");
  await nameField(phone).fill("Ben");
  await expect(howMetField(phone)).toHaveValue(/^Met on /);
  await expect(phone.page.getByRole("checkbox", { name: /^Maya/ })).not.toBeChecked();
  await button(phone.page, "Save").click();

  await button(phone.page, "Add by hand").click();
  await expect(nameField(phone)).toHaveValue("Maya");
  await button(phone.page, "Save").click();
  await expect(shown(phone.page, "Noted as: Maya, red scarf")).toBeVisible();
});

test("a scan that is saved offline is confirmed, though Book is scrolled down", async ({
  newAccount,
  newPhone,
}) => {
  const people = Array.from({ length: 60 }, (_, index) => ({ firstName: `Guest ${index + 10}` }));
  const phone = await newPhone({ email: (await newAccount({ ...BEN, people })).email });
  const { page } = phone;
  await button(page, /Guest 12/).hover();
  await page.mouse.wheel(0, 10_000);
  await expect(button(page, /Guest 65/)).toBeInViewport();
  await phone.setOffline(true);
  await openCardOf(await newAccount(MAYA), phone);
  await expectToast(page, "Scan saved.", () => button(page, "Save").click());
});

test("a waiting swap blames the connection only when there is none, and can be cancelled", async ({
  newAccount,
  newPhone,
}) => {
  const maya = await newAccount(MAYA);
  const phone = await newPhone({ email: (await newAccount(BEN)).email });
  const { page } = phone;
  await page.route("**/swap", (route) => route.abort());
  await openCardOf(maya, phone);
  await expect(mayasCard(phone)).toBeVisible();
  await toggle(phone, "Send my card back").click();
  await button(page, "Save").click();
  await expect(button(page, "Edit")).toBeVisible();
  await button(page, "Back").click();
  await expect(shown(page, "Still trying to send your card to Maya Okafor.")).toBeVisible();
  await phone.setOffline(true);
  await expect(shown(page, "Your card goes to Maya Okafor when you're online.")).toBeVisible();
  await button(page, "Cancel").click();
  await expect(shown(page, "Your card goes to")).toHaveCount(0);
});

test("a dismissed card can be kept until the inbox is left", async ({ newAccount, newPhone }) => {
  const maya = await newAccount(MAYA);
  for (const displayName of ["Ben", "Cher"]) {
    const sender = await newAccount({ card: { displayName } });
    await sender.request("POST", `/cards/${await maya.cardToken()}/swap`);
  }
  const { page } = await newPhone({ email: maya.email });
  await button(page, "2 cards sent back").click();
  await button(page, "Dismiss Ben").click();
  // Cher's card may move when Ben's goes.
  await expect(button(page, "Dismiss Ben")).toHaveCount(0);
  await button(page, "Dismiss Cher").click();
  await expect.poll(() => maya.request("GET", "/swaps")).toEqual({ swaps: [] });
  await expectAccessible(page);

  await button(page, /^Ben Dismissed.*Keep$/).click();
  await button(page, "Save").click();
  await expect.poll(() => maya.people()).toMatchObject([{ firstName: "Ben" }]);
  await button(page, "Back").click();
  await expect(button(page, /Dismissed/)).toHaveText([/^Cher/]);
  await button(page, "Back").click();
  await button(page, "Menu").click();
  await button(page, /Swap inbox/).click();
  await expect(shown(page, "No cards are waiting")).toBeVisible();
});

test("a dialog or a menu closes when a link opens another screen", async ({
  newAccount,
  newPhone,
}) => {
  const maya = await newAccount(MAYA);
  const phone = await newPhone();
  const { page } = phone;
  async function expectClosedByLink() {
    await expect(page.getByRole("dialog")).toBeVisible();
    await openCardOf(maya, phone);
    await expect(page.locator("[aria-modal]")).toHaveCount(0);
    await button(page, "Back").click();
  }

  await button(page, "Menu").click();
  await expectClosedByLink();
  await button(page, /^Add/).click();
  const firstName = page.getByRole("textbox", { name: "First name" });
  await firstName.fill("Ana");
  await button(page, "Back").click();
  await expectClosedByLink();
  await expect(firstName).toHaveValue("Ana");
  await expect(page.getByRole("dialog")).toHaveCount(0);

  // The form underneath can still ask, when a step would close it too.
  await phone.deliverLink(cardLink("A".repeat(22)));
  await button(page, "Scan another code").click();
  await button(page, "Discard").click();
  await expect(button(page, "Paste a link")).toBeVisible();
});

test("a dialog with typed text waits under the screen that a link opens", async ({
  newAccount,
  newPhone,
}) => {
  const phone = await newPhone({ email: (await newAccount(BEN)).email });
  const { page } = phone;
  await awaitFirstSync(phone);
  await button(page, "Card settings").click();
  await button(page, /^City/).click();
  const city = page.getByRole("textbox", { name: "City" });
  await city.fill("Lisb");
  await openCardOf(await newAccount(MAYA), phone);
  await expect(city).toBeHidden();
  await button(page, "Back").click();
  await expect(city).toHaveValue("Lisb");
});
