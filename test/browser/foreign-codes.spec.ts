import {
  BEN,
  drawCode,
  expectCameraOn,
  howMetField,
  MAYA,
  nameField,
  openTab,
  scan,
} from "./exchangeSteps";
import { expect, expectAccessible, test } from "./support/fixtures";
import { button, shown } from "./support/locators";

const TOM = "MECARD:N:Berg,Tom;TEL:+14155550150;EMAIL:tom@example.com;ORG:Acme\\; Sons;;";

async function takeOffer(phone) {
  await expect(shown(phone.page, "Not a card from this app.")).toBeVisible();
  await phone.film();
  await button(phone.page, "Add from this code").click();
}

async function save(phone, label = "Save") {
  await button(phone.page, label).click();
  await expect(button(phone.page, "Edit")).toBeVisible();
}

test("a contact code is added through the camera with no signal, and twice makes one entry", async ({
  newAccount,
  newPhone,
}) => {
  const ben = await newAccount(BEN);
  const phone = await newPhone({ email: ben.email });
  const { page } = phone;
  await phone.setOffline(true);
  await scan(phone, await drawCode(TOM));
  await expect(shown(page, "It holds a contact: Tom Berg")).toBeVisible();
  await expectAccessible(page);

  await scan(phone, undefined);
  await expectCameraOn(phone);
  await takeOffer(phone);
  await expect(page.getByRole("group", { name: "What the code holds" })).toHaveText(
    /Tom Berg.*555 0150.*tom@example\.com.*Acme; Sons/,
  );
  await expect(nameField(phone)).toHaveCount(0);
  await howMetField(phone).fill("Hostel kitchen");
  await expectAccessible(page);
  await save(phone);
  await expect(button(page, "Refresh from card")).toHaveCount(0);

  await button(page, "Back").click();
  await scan(phone, await drawCode(TOM));
  await takeOffer(phone);
  await expect(shown(page, "Already in your book – update?")).toBeVisible();
  await save(phone, "Update");
  await phone.setOffline(false);
  await expect
    .poll(() => ben.people())
    .toMatchObject([{ lastName: "Berg", howMet: "Hostel kitchen", notes: "Company: Acme; Sons" }]);
});

test("a profile in a photo asks for a name, and a pasted contact is offered its namesake", async ({
  newAccount,
  newPhone,
  stack,
}) => {
  const ben = await newAccount({ ...BEN, people: [{ firstName: "Ana", lastName: "Ruiz" }] });
  const phone = await newPhone({ email: ben.email, camera: "denied" });
  const { page } = phone;
  const hosts = new Set();
  page.on("request", (request) => hosts.add(new URL(request.url()).origin));
  await openTab(phone, "Scan");

  const chooser = page.waitForEvent("filechooser");
  await button(page, "From a photo").click();
  const buffer = await drawCode("https://www.linkedin.com/in/tom-berg?fromQR=1");
  await (await chooser).setFiles({ name: "code.png", mimeType: "image/png", buffer });
  await takeOffer(phone);
  await expect(nameField(phone)).toBeFocused();
  await expect(button(page, "Save")).toBeDisabled();
  await page.keyboard.type("Tom Berg");
  await save(phone);
  await expect(page.getByRole("heading", { name: "Tom Berg" })).toBeVisible();
  await expect(shown(page, "tom-berg")).toBeVisible();

  await button(page, "Back").click();
  await button(page, "Paste a link").click();
  await page
    .getByRole("textbox", { name: "Link or contact" })
    .fill("BEGIN:VCARD\nVERSION:3.0\nFN:Ana Ruiz\nEMAIL:ana@example.com\nEND:VCARD");
  await button(page, "Open").click();
  await takeOffer(phone);
  await expect(page.getByRole("radio", { name: "Add as a new person" })).toBeChecked();
  await page.getByRole("radio", { name: "Update Ana Ruiz" }).click();
  await expect(page.getByLabel("Email is new: ana@example.com")).toBeVisible();
  await save(phone, "Update");
  await expect
    .poll(() => ben.people())
    .toContainEqual(
      expect.objectContaining({
        source: "manual",
        emails: [{ label: "", address: "ana@example.com" }],
      }),
    );

  expect(await phone.recorded("openedLinks")).toEqual([]);
  expect([stack.serverUrl, stack.webUrl]).toEqual(expect.arrayContaining([...hosts]));
});

test("two phones with no signal swap by their plain codes, and each knows its own", async ({
  newAccount,
  newPhone,
}) => {
  async function offlinePhoneOf(owner) {
    const phone = await newPhone({ email: (await newAccount(owner)).email });
    await phone.setOffline(true);
    await openTab(phone, "My card");
    await button(phone.page, /^For any camera/).click();
    const code = phone.page.getByRole("img", { name: "Your code for any camera" });
    await expect(code.locator("svg")).toBeVisible();
    const picture = await phone.page.screenshot();
    await button(phone.page, "Back").click();
    return { ...phone, picture };
  }
  const [maya, ben] = [await offlinePhoneOf(MAYA), await offlinePhoneOf(BEN)];

  for (const [scanner, { picture }, name, city] of [
    [ben, maya, "Maya Okafor", "Leeds"],
    [maya, ben, "Ben Adeyemi", "Porto"],
  ]) {
    await scan(scanner, picture);
    await takeOffer(scanner);
    await save(scanner);
    await expect(scanner.page.getByRole("heading", { name })).toBeVisible();
    await expect(shown(scanner.page, city)).toBeVisible();
    await button(scanner.page, "Back").click();
    // The phones share one camera, which keeps its picture for as long as either has it open.
    await expectCameraOn(scanner);
    await openTab(scanner, "Book");
  }

  await scan(maya, maya.picture);
  await expect(shown(maya.page, "This is your own code.")).toBeVisible();
});
