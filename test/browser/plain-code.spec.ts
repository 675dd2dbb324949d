import sharp from "sharp";

import { PLAIN_CODE_BYTES } from "@/utils/export/plainCodeSize";

import { codeIn, codeShownOn } from "./cardSteps";
import { MAYA, openTab, toggle } from "./exchangeSteps";
import { expect, expectAccessible, test } from "./support/fixtures";
import { button, shown } from "./support/locators";

const link = (url) => ({ "handle:other": { username: "mayaokafor.example", url } });
const DETAILS = {
  phone: "+14155550132",
  email: "maya.okafor@fieldstone.example.com",
  city: "São Paulo",
  birthday: { day: 9, month: 5, year: 1990 },
  "handle:instagram": { username: "maya.climbs" },
  "handle:snapchat": { username: "maya_okafor" },
  "handle:x": { username: "maya_okafor" },
  "handle:tiktok": { username: "maya.climbs" },
  "handle:linkedin": { username: "maya-okafor-4b2" },
  "handle:facebook": { username: "maya.okafor.5" },
  ...link("https://mayaokafor.example/"),
};
const fullCard = (changes = {}) => ({
  card: { displayName: "Maya Okafor", ...DETAILS, ...changes },
  shared: Object.keys(DETAILS),
});
const plainCode = ({ page }) => page.getByRole("img", { name: "Your code for any camera" });

async function openPlainCode(phone) {
  await openTab(phone, "My card");
  await button(phone.page, /^For any camera/).click();
}

/** Gives the text of the code, which must read the same when it is blurred and tilted. */
async function readEveryWay({ page }, scale) {
  const screenshot = await page.screenshot();
  const blurred = await sharp(screenshot).resize(960).blur(2).toBuffer();
  const tilt = (picture) => sharp(picture).affine([0.9, 0.25, -0.2, 0.95], { background: "#888" });
  const text = (await codeIn(sharp(screenshot)))?.decode();
  for (const picture of [
    sharp(screenshot).blur(0.7 * scale),
    sharp(blurred),
    tilt(blurred),
    sharp(blurred).rotate(30),
  ]) {
    expect((await codeIn(picture))?.decode()).toBe(text);
  }
  return text;
}

for (const [colorScheme, deviceScaleFactor] of [
  ["light", 1],
  ["dark", 2],
]) {
  test(`another decoder reads a full card, and the largest, from a ${colorScheme} 320-point screen`, async ({
    newAccount,
    newPhone,
  }) => {
    const account = await newAccount(fullCard());
    const phone = await newPhone({
      email: account.email,
      width: 320,
      height: 568,
      colorScheme,
      deviceScaleFactor,
    });
    await openPlainCode(phone);
    await expect(plainCode(phone).locator("svg")).toBeVisible();
    const text = await readEveryWay(phone, deviceScaleFactor);
    for (const part of ["FN:Maya Okafor", DETAILS.phone, DETAILS.email, "São Paulo", "1990-05-09"])
      expect(text).toContain(part);
    expect(text.match(/^URL/gm)).toHaveLength(7);
    for (const secret of [account.user.id, await account.cardToken()])
      expect(text).not.toContain(secret);
    await expectAccessible(phone.page);

    const path = "a1b2c3d4e5".repeat(50).slice(0, PLAIN_CODE_BYTES - Buffer.byteLength(text) - 9);
    await account.fillCard(link(`https://mayaokafor.example/${path}`));
    await phone.leaveAndReturn();
    await expect.poll(() => codeShownOn(phone)).toContain("/a1b2");
    expect(Buffer.byteLength(await readEveryWay(phone, deviceScaleFactor))).toBeGreaterThan(
      PLAIN_CODE_BYTES - 10,
    );
  });
}

test("offline, it leaves out a field at once, while the live code is covered", async ({
  newAccount,
  newPhone,
}) => {
  const phone = await newPhone({ email: (await newAccount(MAYA)).email });
  await phone.setOffline(true);
  await openTab(phone, "My card");
  await button(phone.page, "Card settings").click();
  await toggle(phone, "Share phone").click();
  await button(phone.page, "Back").click();
  await expect(button(phone.page, "Show anyway")).toBeVisible();
  await openPlainCode(phone);
  await expect(shown(phone.page, "Regenerate can't take them back")).toBeVisible();
  await expect.poll(() => codeShownOn(phone)).toContain("Leeds");
  expect(await codeShownOn(phone)).not.toMatch(/555|climbs|@/);
});

test("a card that is too large is told what to switch off", async ({ newAccount, newPhone }) => {
  const account = await newAccount(
    fullCard(link(`https://mayaokafor.example/${"é".repeat(1900)}`)),
  );
  const phone = await newPhone({ email: account.email });
  await openPlainCode(phone);
  await expect(shown(phone.page, "Switch off your link to make it fit.")).toBeVisible();
  await expectAccessible(phone.page);
  await button(phone.page, "Card settings").click();
  await toggle(phone, /^Share link$/).click();
  await button(phone.page, "Back").click();
  await expect.poll(() => codeShownOn(phone)).toContain(DETAILS.phone);
});
