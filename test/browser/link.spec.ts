import { cardLink, shareLink } from "@/utils/card/link";

import { expect, expectAccessible, test } from "./support/fixtures";
import { button, shown } from "./support/locators";

const MAYA = { card: { displayName: "Maya Okafor", city: "Leeds" }, shared: ["city"] };

const mayasCard = (page) => page.getByRole("group", { name: "Card of Maya Okafor" });
const heading = (page, name) => page.getByRole("heading", { name, exact: true });

test("a shared link leads through its page, a restart and a sign-up to the card", async ({
  newAccount,
  newPhone,
  stack,
}) => {
  const account = await newAccount(MAYA);
  const maya = await newPhone({ email: account.email });
  await maya.page.getByRole("tab", { name: "My card" }).click();
  await button(maya.page, "Share").click();
  await button(maya.page, /^Copy link/).click();
  const link = `${stack.serverUrl}/c#${await account.cardToken()}`;
  await expect.poll(() => maya.page.evaluate(() => navigator.clipboard.readText())).toBe(link);

  const { page, email, launch, signIn } = await newPhone({ signedIn: false });
  await page.goto("about:blank");
  const requested = [];
  page.on("request", (request) => requested.push(request.url()));
  await page.goto(link);
  const appLink = await page.getByRole("link", { name: "Open in Evermet" }).getAttribute("href");
  expect(requested).toEqual([`${stack.serverUrl}/c`]);
  expect(await page.content()).not.toContain("Maya");

  await launch(appLink);
  await expect(shown(page, "A card is waiting.")).toBeVisible();
  await expectAccessible(page);
  await launch();
  await expect(shown(page, "A card is waiting.")).toBeVisible();
  await signIn(email);
  await expect(mayasCard(page)).toContainText("Leeds");
  await button(page, "Save").click();
  await expect(heading(page, "Maya Okafor")).toBeVisible();

  await launch();
  await button(page, /^Maya Okafor/).click();
  await expect(heading(page, "Maya Okafor")).toBeVisible();
  await expect(page.getByText("Scan result")).toHaveCount(0);
});

test("a link that is opened on an ended session opens after signing in", async ({
  newAccount,
  newPhone,
  stack,
}) => {
  const link = shareLink(await (await newAccount(MAYA)).cardToken(), stack.serverUrl);
  const ben = await newAccount();
  const { page, launch, signIn } = await newPhone({ email: ben.email });
  await page.goto("about:blank");
  await ben.request("POST", "/auth/sign-out", { others: true });
  await launch(link);
  await expect(shown(page, "A card is waiting.")).toBeVisible();
  await signIn();
  await expect(mayasCard(page)).toBeVisible();
});

test("one link opened twice gives one Scan result, and another host's gives none", async ({
  newAccount,
  newPhone,
  stack,
}) => {
  const token = await (await newAccount(MAYA)).cardToken();
  const { page, deliverLink } = await newPhone();
  for (const again of [shareLink(token, stack.serverUrl), cardLink(token)]) {
    await deliverLink(shareLink(token, stack.serverUrl));
    await expect(mayasCard(page)).toBeVisible();
    await deliverLink(again);
    await deliverLink(shareLink("A".repeat(22), "https://other.example.com"));
    await button(page, "Back").click();
    await expect(heading(page, "Book")).toBeVisible();
  }
});

test("the pages hold at 320 points in both themes, and say when a link is cut short", async ({
  newPhone,
  stack,
}) => {
  const { page } = await newPhone({ signedIn: false, width: 320 });
  async function expectToHold() {
    for (const colorScheme of ["light", "dark"]) {
      await page.emulateMedia({ colorScheme });
      await expectAccessible(page);
    }
    expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(320);
  }
  await page.goto(shareLink("A".repeat(22), stack.serverUrl));
  await expectToHold();

  await page.goto(shareLink("A".repeat(21), stack.serverUrl));
  await expect(shown(page, "Part of this link is missing")).toBeVisible();
  await expect(shown(page, "Open in Evermet")).toHaveCount(0);
  await expectToHold();

  await page.getByRole("link", { name: "Privacy" }).click();
  await expect(heading(page, "Delete your account")).toBeVisible();
  await expectToHold();
});
