import { readFile } from "node:fs/promises";
import sharp from "sharp";

import { codeIn, codeShownOn, greyPixels } from "./cardSteps";
import { MAYA, openTab, ownCode, pictureOfCode, regenerate, toggle } from "./exchangeSteps";
import { expect, expectAccessible, test } from "./support/fixtures";
import { button, shown } from "./support/locators";

const CODE_MODULES = 29;

/** The white margin on the code's narrowest side, in modules. */
async function quietZoneOf(screenshot) {
  const [start, , end] = (await codeIn(sharp(screenshot))).points;
  const { data, info } = await greyPixels(sharp(screenshot));
  const centre = Math.round((start.y + end.y) / 2) * info.width + Math.round((start.x + end.x) / 2);
  const half = Math.round((end.x - start.x) / 2);
  const margins = [1, -1, info.width, -info.width].map((step) => {
    let margin = 2;
    while (data[centre + step * (half + margin)] === 255) margin += 1;
    return margin;
  });
  return Math.min(...margins) / ((2 * half) / CODE_MODULES);
}

const linkOf = async (account) => `evermet://card/${await account.cardToken()}`;

for (const colorScheme of ["light", "dark"]) {
  test(`another decoder reads the ${colorScheme} screen, also small and turned`, async ({
    newAccount,
    newPhone,
  }) => {
    const account = await newAccount(MAYA);
    const phone = await newPhone({ email: account.email, colorScheme, deviceScaleFactor: 2 });
    const screenshot = await pictureOfCode(phone);
    const third = Math.round((await sharp(screenshot).metadata()).width / 3);
    for (const picture of [
      sharp(screenshot),
      sharp(screenshot).resize(third),
      sharp(screenshot).rotate(30),
      sharp(screenshot).resize(third).rotate(30),
    ]) {
      expect((await codeIn(picture))?.decode()).toBe(await linkOf(account));
    }
    expect(await quietZoneOf(screenshot)).toBeGreaterThanOrEqual(4);

    await ownCode(phone).click();
    await expect(shown(phone.page, "Tap to close")).toBeVisible();
    await expect.poll(() => codeShownOn(phone)).toBe(await linkOf(account));
    await expect(shown(phone.page, "Maya Okafor")).toBeVisible();
    expect(await phone.recorded("brightnessHolds")).toBe(1);
    await expectAccessible(phone.page);
    await button(phone.page, /Tap to close/).click();
    await expectAccessible(phone.page);
    await openTab(phone, "Book");
    await expect.poll(() => phone.recorded("brightnessHolds")).toBe(0);
  });
}

test("the code stays whole in a wide window and a narrow one", async ({ newAccount, newPhone }) => {
  const account = await newAccount(MAYA);
  const phone = await newPhone({ email: account.email, width: 1280, height: 800 });
  const link = await linkOf(account);
  await openTab(phone, "My card");
  await ownCode(phone).click();
  await expect(shown(phone.page, "Tap to close")).toBeVisible();
  await expect.poll(() => codeShownOn(phone)).toBe(link);
  await phone.page.setViewportSize({ width: 280, height: 568 });
  await expect.poll(() => codeShownOn(phone)).toBe(link);
});

test("a new card asks for a name, checks its values and starts with every switch off", async ({
  newPhone,
}) => {
  const phone = await newPhone();
  const { page } = phone;
  const type = async (name, text) => {
    await page.getByRole("textbox", { name }).fill(text);
    await page.keyboard.press("Enter");
  };
  await openTab(phone, "My card");
  await button(phone.page, "Make my card").click();
  await expect(shown(phone.page, "Enter your name.")).toBeVisible();
  await expectAccessible(page);
  await phone.setOffline(true);
  await type("Your name", "李娜");
  await button(page, "Make my card").click();
  await expect(shown(phone.page, "Your code is on its way")).toBeVisible();
  await phone.setOffline(false);
  await expect(shown(phone.page, "A scan shares only your name")).toBeVisible();

  await button(phone.page, "Card settings").click();
  await button(phone.page, /^Email/).click();
  await type("Email", "li@example");
  await expect(shown(phone.page, "Enter an email address like")).toBeVisible();
  await expectAccessible(page);
  await button(phone.page, "Cancel").click();
  await button(phone.page, /Add your phone/).click();
  await type("Phone", "(415) 555-0132");
  await button(page, /Add your birthday/).click();
  await page.getByRole("textbox", { name: "Birthday, day" }).fill("14");
  await page.getByRole("button", { name: "Birthday, month" }).click();
  await expect(page.getByRole("dialog", { name: "Month" })).toBeVisible();
  await expectAccessible(page);
  await page.getByRole("radio", { name: "March" }).click();
  await button(page, "Save").click();
  await expect(button(page, "Birthday March 14")).toBeVisible();
  await button(phone.page, "Add a handle").click();
  await type("Handle", "https://twitter.com/sam_k?s=21");
  await expect(page.getByRole("switch", { checked: false })).toHaveCount(5);

  const preview = page.getByRole("group", { name: "Card of 李娜" });
  await toggle(phone, "Share phone").click();
  await button(page, /^Everyone with this code/).click();
  await toggle(phone, "Share X").click();
  await expect(preview).toContainText(/\+1 415 555 0132.*@sam_k/);
  await expectAccessible(page);
  await button(phone.page, /^Phone/).click();
  await button(phone.page, "Remove from card").click();
  await expect(preview).not.toContainText("415");

  await button(phone.page, "Back").click();
  await button(phone.page, "Share").click();
  await expectAccessible(page);
  const download = page.waitForEvent("download");
  await button(phone.page, /As a contact file/).click();
  const contactFile = await readFile(await (await download).path(), "utf8");
  expect(contactFile).toContain("https://x.com/sam_k");
  expect(contactFile).not.toContain(phone.email);
});

test("one form sets up a name, values and switches, and asks nothing more", async ({
  newAccount,
  newPhone,
}) => {
  const account = await newAccount();
  const phone = await newPhone({ email: account.email, width: 320, height: 568 });
  const { page } = phone;
  const box = (name) => page.getByRole("textbox", { name, exact: true });
  await openTab(phone, "My card");
  await box("Your name").fill("Noor Haddad");
  await box("Phone").fill("415 555 017");
  await expect(shown(page, "This number doesn't look complete.")).toBeVisible();
  await expectAccessible(page);
  await box("Phone").pressSequentially("7");
  await expect(shown(page, "This number doesn't look complete.")).toHaveCount(0);
  await box("Email").fill("noor@example");
  await box("City").fill("Leeds");
  await box("Handle").fill("@noor.h");
  await button(page, "Add another handle").click();
  await box("Handle").last().fill("https://www.linkedin.com/in/noor-h");
  for (const field of ["phone", "email", "Instagram", "LinkedIn"])
    await toggle(phone, `Share ${field}`).click();
  await button(page, "Make my card").click();
  await expect(shown(page, "Enter an email address like")).toBeInViewport();
  await box("Email").fill("noor@example.com");
  await button(page, "Make my card").click();

  await expect(ownCode(phone)).toBeVisible();
  expect(await account.request("GET", `/cards/${await account.cardToken()}`)).toEqual({
    ownerId: account.user.id,
    displayName: "Noor Haddad",
    phone: "+14155550177",
    email: "noor@example.com",
    handles: [
      { platform: "instagram", username: "noor.h" },
      { platform: "linkedin", username: "noor-h" },
    ],
  });
});

test("a session that ends on another tab leaves what was typed in the set-up", async ({
  newAccount,
  newPhone,
}) => {
  const account = await newAccount();
  const phone = await newPhone({ email: account.email });
  const name = phone.page.getByRole("textbox", { name: "Your name" });
  await openTab(phone, "My card");
  await name.fill("Noor");
  await openTab(phone, "Book");
  const refused = phone.page.waitForResponse((reply) => reply.status() === 401);
  await account.request("POST", "/auth/sign-out", { others: true });
  await phone.leaveAndReturn();
  await refused;
  await expect(button(phone.page, "Add person")).toHaveCount(0);
  await expect(name).toHaveValue("Noor");
});

test("Copy gives a web link, and the picture holds the code and where to get the app", async ({
  newAccount,
  newPhone,
}) => {
  const account = await newAccount(MAYA);
  const phone = await newPhone({ email: account.email });
  const { page } = phone;
  await openTab(phone, "My card");
  await button(page, "Share").click();
  await button(page, /^Copy link/).click();
  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toMatch(new RegExp(`^https?://[^/]+/c#${await account.cardToken()}$`));

  await button(page, "Share").click();
  const download = page.waitForEvent("download");
  await button(page, /^As a picture/).click();
  expect((await codeIn(sharp(await (await download).path())))?.decode()).toBe(
    await linkOf(account),
  );
  await expect(page.getByText(/^Get the app at \S+\/c$/)).toBeAttached();
});

test("offline, the code stays until a switch-off is waiting", async ({ newAccount, newPhone }) => {
  const account = await newAccount(MAYA);
  const phone = await newPhone({ email: account.email });
  const shares = phone.page.getByRole("group", { name: "What a scan shares" });
  await pictureOfCode(phone);
  await phone.setOffline(true);
  await expect(shown(phone.page, "scans resolve once both phones are online")).toBeVisible();
  await button(phone.page, "Share").click();
  await button(phone.page, /As a link/).click();
  expect(await phone.recorded("sharedTexts")).toEqual([
    expect.stringMatching(`https?://\\S+/c#${await account.cardToken()}$`),
  ]);
  await regenerate(phone);
  await expect(shown(phone.page, "You need a connection to regenerate.")).toBeVisible();
  await button(phone.page, "Cancel").click();

  await button(phone.page, "Card settings").click();
  await toggle(phone, "Share phone").click();
  await button(phone.page, "Back").click();
  await expect(shown(phone.page, /^Phone is still shared until you're online$/)).toBeVisible();
  await expect(shares).toContainText("Phone");
  expect(await codeShownOn(phone)).toBeUndefined();
  await expectAccessible(phone.page);
  await button(phone.page, "Show anyway").click();
  await expect(ownCode(phone)).toBeVisible();

  await phone.setOffline(false);
  await expect(shares).not.toContainText("Phone");
});

test("after a lost reply no code shows until the server says which is live", async ({
  newAccount,
  newPhone,
}) => {
  const account = await newAccount(MAYA);
  const phone = await newPhone({ email: account.email });
  const tablet = await newPhone({ email: account.email });
  await Promise.all([phone, tablet].map(pictureOfCode));
  const oldLink = await linkOf(account);
  await phone.page.route("**/codes/main", async (route) => {
    if (route.request().postDataJSON()?.action !== "regenerate") return route.fallback();
    await route.fetch();
    await phone.setOffline(true);
    await route.abort();
  });
  await regenerate(phone);
  await expect(shown(phone.page, "The connection dropped.")).toBeVisible();
  await button(phone.page, "Close").click();
  await expect(shown(phone.page, "Checking which code is live")).toBeVisible();

  await phone.page.unrouteAll();
  await phone.setOffline(false);
  const newLink = await linkOf(account);
  expect(newLink).not.toBe(oldLink);
  await expect
    .poll(() => Promise.all([phone, tablet].map(codeShownOn)))
    .toEqual([newLink, newLink]);
});
