import { drawCode, howMetField, MAYA, openTab, pictureOfCode, scan, toggle } from "./exchangeSteps";
import { expect, expectAccessible, test } from "./support/fixtures";
import { button, shown } from "./support/locators";
import { expectToast } from "./support/toasts";

test("Acceptance 12: Camera denied", async ({ newPhone }) => {
  const phone = await newPhone({ camera: "denied" });
  await openTab(phone, "Scan");
  await expect(shown(phone.page, "Evermet needs the camera to read a card's code.")).toBeVisible();
  await expectAccessible(phone.page);
  await button(phone.page, "Open settings").click();
  expect(await phone.recorded("settingsOpened")).toBe(1);

  await phone.context.grantPermissions(["camera"]);
  await phone.leaveAndReturn();
  await expect(phone.page.locator("video")).toBeVisible();
});

test("a foreign code and one's own are named, and the camera closes with its tab", async ({
  newAccount,
  newPhone,
}) => {
  const phone = await newPhone({ email: (await newAccount(MAYA)).email });
  const requests = [];
  phone.page.on("request", (request) => requests.push(request.url()));

  await scan(phone, await drawCode("WIFI:S:x;;"));
  await expect(shown(phone.page, "Not a card from this app.")).toBeVisible();
  await toggle(phone, "Torch").click();
  await expect(toggle(phone, "Torch")).toBeChecked();
  await expectAccessible(phone.page);

  const ownCode = await pictureOfCode(phone);
  await expect(phone.page.locator("video")).toHaveCount(0);
  await scan(phone, ownCode);
  await expect(shown(phone.page, "This is your own code.")).toBeVisible();
  await expect(phone.page.locator("video")).toBeVisible();
  expect(requests.filter((url) => url.includes("/cards/"))).toEqual([]);
  expect(await phone.recorded("haptics")).toBe(0);
});

test("a copied link can be pasted, and a waiting scan cancelled", async ({
  newAccount,
  newPhone,
}) => {
  const maya = await newPhone({ email: (await newAccount(MAYA)).email });
  await pictureOfCode(maya);
  await button(maya.page, "Share").click();
  await expectToast(maya.page, "Link copied.", () => button(maya.page, /Copy link/).click());
  const link = await maya.page.evaluate(() => navigator.clipboard.readText());

  const ben = await newPhone({ camera: "denied" });
  await ben.setOffline(true);
  await openTab(ben, "Scan");
  await button(ben.page, "Paste a link").click();
  await ben.page.getByRole("textbox", { name: "Link or contact" }).fill("evermet://card/short");
  await button(ben.page, "Open").click();
  await expect(shown(ben.page, "Not a card from this app.")).toBeVisible();
  await ben.page.evaluate((text) => navigator.clipboard.writeText(text), `My card: ${link}.`);
  await button(ben.page, "Use what I copied").click();
  await howMetField(ben).fill("");
  await expect(shown(ben.page, "Write a few words on how you met.")).toBeVisible();
  await howMetField(ben).fill("Rooftop jazz night");
  await button(ben.page, "Save").click();

  await button(ben.page, /Cancel the scan/).click();
  await button(ben.page, "Cancel scan").click();
  await expect(shown(ben.page, "Will be added")).toHaveCount(0);
  await ben.setOffline(false);
  await ben.deliverLink(link);
  await expect(shown(ben.page, "Add Maya to your book")).toBeVisible();
  await expect(howMetField(ben)).toHaveValue(/^Met on /);
});

test("a link opens Scan result after sign-in and from cold, and does nothing without a tap", async ({
  newAccount,
  newPhone,
}) => {
  const maya = await newAccount(MAYA);
  const link = `evermet://card/${await maya.cardToken()}`;
  const cher = await newPhone({ link });
  await expect(shown(cher.page, "Add Maya to your book")).toBeVisible();
  await cher.launch(link);
  await expect(shown(cher.page, "Add Maya to your book")).toBeVisible();

  await toggle(cher, "Send my card back").click();
  await cher.page.getByRole("textbox", { name: "Your name" }).fill(" Cher   Bono ");
  await button(cher.page, "Make my card").click();
  await expect(toggle(cher, "Send my card back")).toBeChecked();
  expect(await maya.request("GET", "/swaps")).toEqual({ swaps: [] });
  await button(cher.page, "Save").dblclick();
  await expect
    .poll(() => maya.request("GET", "/swaps"))
    .toMatchObject({
      swaps: [{ cardSnapshot: { displayName: "Cher Bono" } }],
    });
});
