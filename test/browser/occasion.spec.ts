import { cardLink } from "@/utils/card/link";

import {
  BEN,
  drawCode,
  expectCameraOn,
  howMetField,
  MAYA,
  nameField,
  openTab,
  scan,
  toggle,
} from "./exchangeSteps";
import { expect, expectAccessible, test } from "./support/fixtures";
import { button, shown } from "./support/locators";

const NAMES = ["Ada", "Bo", "Cy", "Di", "Eli", "Fay", "Gus", "Hal", "Ivy", "Jo"];
const SLUSH = { howMet: "Slush 2027", metPlace: "Helsinki", tags: ["Work"] };

const box = ({ page }, name) => page.getByRole("textbox", { name });

async function fillInOccasion(phone) {
  await openTab(phone, "Scan");
  await expectCameraOn(phone);
  await button(phone.page, /^Start an occasion/).click();
  await box(phone, "How you're meeting people").fill(SLUSH.howMet);
  await box(phone, "Place").fill(SLUSH.metPlace);
  await box(phone, "Tag").fill("Work");
  await toggle(phone, "Send my card back").click();
}

async function startOccasion(phone) {
  await fillInOccasion(phone);
  await button(phone.page, "Start").click();
  await expect(shown(phone.page, "Helsinki · Work · sends your card back")).toBeVisible();
}

for (const signal of ["online", "offline"]) {
  test(`ten scans with a card back take ten taps, ${signal}`, async ({ newAccount, newPhone }) => {
    test.slow();
    const guests = await Promise.all(
      NAMES.map((displayName) => newAccount({ card: { displayName } })),
    );
    const codes = await Promise.all(
      guests.map(async (guest) => drawCode(cardLink(await guest.cardToken()))),
    );
    const ben = await newAccount(BEN);
    const phone = await newPhone({ email: ben.email });
    const { page } = phone;
    await startOccasion(phone);
    await phone.setOffline(signal === "offline");

    await scan(phone, codes[0]);
    const taps = await page.evaluateHandle(() => {
      const seen = { count: 0 };
      document.addEventListener("pointerdown", () => (seen.count += 1), true);
      return seen;
    });
    for (const [index, name] of NAMES.entries()) {
      await expect.poll(() => phone.recorded("haptics")).toBe(index + 1);
      await expect(
        shown(page, signal === "online" ? `Add ${name} to your book` : "No connection."),
      ).toBeVisible();
      await expect(howMetField(phone)).not.toBeFocused();
      await phone.film(codes[index + 1] ?? codes[index]);
      await button(page, "Save and scan next").click();
    }
    expect(await taps.evaluate(({ count }) => count)).toBe(10);
    // The last code is still in front of the camera.
    await expect(shown(page, "You've scanned this code.")).toBeVisible();
    expect(await phone.recorded("haptics")).toBe(10);

    if (signal === "offline") {
      await openTab(phone, "Book");
      await expect(button(page, /^10 scans waiting/)).toBeVisible();
      await phone.setOffline(false);
    }
    await expect.poll(() => ben.people()).toMatchObject(NAMES.map(() => SLUSH));
    for (const guest of guests) {
      await expect
        .poll(() => guest.request("GET", "/swaps"))
        .toMatchObject({
          swaps: [{ cardSnapshot: { displayName: "Ben Adeyemi", city: "Porto" } }],
        });
    }
  });
}

test("an occasion fills in Add person and an accepted card, until it is ended", async ({
  newAccount,
  newPhone,
}) => {
  const [ben, maya] = await Promise.all([newAccount(BEN), newAccount(MAYA)]);
  await maya.request("POST", `/cards/${await ben.cardToken()}/swap`);
  const phone = await newPhone({ email: ben.email });
  const { page } = phone;
  await startOccasion(phone);
  await expectAccessible(page);

  await phone.launch();
  await button(page, "Add person").click();
  await box(phone, "First name").fill("Ana");
  await button(page, "Save").click();
  await expect(button(page, "Edit")).toBeVisible();
  await button(page, "Back").click();
  await button(page, "1 card sent back").click();
  await button(page, "Accept Maya Okafor").click();
  await button(page, "Save").click();
  await expect.poll(() => ben.people()).toMatchObject([SLUSH, SLUSH]);

  await phone.launch();
  await openTab(phone, "Scan");
  await button(page, "End").dblclick();
  await expect(button(page, /^Start an occasion/)).toBeVisible();
  await phone.deliverLink(cardLink(await (await newAccount(BEN)).cardToken()));
  await expect(howMetField(phone)).toHaveValue(/^Met on /);
  await expect(toggle(phone, "Send my card back")).not.toBeChecked();
  await expect(button(page, "Save")).toBeVisible();
});

test("a card back comes from the code that is picked, and never from another in its place", async ({
  newAccount,
  newPhone,
}) => {
  const ben = await newAccount(BEN);
  const work = await ben.addCode("Work", ["email"]);
  const guests = await Promise.all(
    NAMES.slice(0, 3).map((displayName) => newAccount({ card: { displayName } })),
  );
  const phone = await newPhone({ email: ben.email });
  const { page } = phone;
  const pick = (name) => page.getByRole("radio", { name }).click();
  const sentTo = async (guest) => (await guest.request("GET", "/swaps")).swaps[0]?.cardSnapshot;
  const card = { ownerId: ben.user.id, displayName: "Ben Adeyemi", handles: [] };
  async function open(index) {
    await phone.deliverLink(cardLink(await guests[index].cardToken()));
    await expect(shown(page, `Add ${NAMES[index]} to your book`)).toBeVisible();
  }

  await fillInOccasion(phone);
  await pick("Work");
  await button(page, "Start").click();
  await expect(shown(page, "sends your Work code back")).toBeVisible();
  await open(0);
  await expect(shown(page, "Work: name and email")).toBeVisible();
  await expectAccessible(page);
  await button(page, "Save and scan next").click();
  await expect.poll(() => sentTo(guests[0])).toEqual({ ...card, email: ben.email });

  await open(1);
  await pick("Main");
  await button(page, "Save and scan next").click();
  await expect.poll(() => sentTo(guests[1])).toEqual({ ...card, city: "Porto" });

  await ben.request("POST", `/codes/${work.id}`, { action: "remove" });
  await phone.leaveAndReturn();
  await expect(shown(page, "no longer sends your card back")).toBeVisible();
  await open(2);
  await expect(toggle(phone, "Send my card back")).not.toBeChecked();
});

test("an occasion is gone when the app is opened 18 hours later", async ({
  newAccount,
  newPhone,
}) => {
  const phone = await newPhone({ email: (await newAccount(BEN)).email });
  await startOccasion(phone);
  await phone.page.clock.setSystemTime(Date.now() + 18.1 * 3_600_000);
  await phone.leaveAndReturn();
  await expect(button(phone.page, /^Start an occasion/)).toBeVisible();
});

test("three waiting scans fold into one row, whose list edits and cancels them", async ({
  newAccount,
  newPhone,
}) => {
  const ben = await newAccount(BEN);
  const phone = await newPhone({ email: ben.email });
  const { page } = phone;
  await phone.setOffline(true);
  for (const displayName of ["Yui Sato", "Kofi Mensah", "Lena Fox"]) {
    const guest = await newAccount({ card: { displayName } });
    await phone.deliverLink(cardLink(await guest.cardToken()));
    await nameField(phone).fill(displayName.split(" ")[0]);
    await button(page, "Save").click();
    await expect(nameField(phone)).toHaveCount(0);
  }
  await button(page, /^3 scans waiting/).click();
  await expectAccessible(page);
  await button(page, /^Cancel the scan: Kofi/).click();
  await button(page, "Cancel scan").click();
  await button(page, /Yui Met on/).click();
  await nameField(phone).fill("Yui, red scarf");
  await howMetField(phone).fill("Sauna queue");
  await expectAccessible(page);
  await button(page, "Save").click();
  await expect(button(page, /Yui, red scarf Sauna queue/)).toBeVisible();

  await phone.setOffline(false);
  await expect(shown(page, "No scans are waiting")).toBeVisible();
  await expect
    .poll(async () => (await ben.people()).sort((a, b) => a.firstName.localeCompare(b.firstName)))
    .toMatchObject([
      { lastName: "Fox", notes: "" },
      { lastName: "Sato", howMet: "Sauna queue", notes: "Noted as: Yui, red scarf" },
    ]);
});
