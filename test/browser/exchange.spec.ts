import {
  BEN,
  holdCards,
  howMetField,
  MAYA,
  mayasCard,
  nameField,
  openTab,
  ownCode,
  pictureOfCode,
  regenerate,
  scanToResult,
  toggle,
} from "./exchangeSteps";
import { expect, expectAccessible, test as base } from "./support/fixtures";
import { button, shown } from "./support/locators";
import { expectToast } from "./support/toasts";

const test = base.extend({
  async maya({ newAccount, newPhone }, provide) {
    const account = await newAccount(MAYA);
    await provide({ ...(await newPhone({ email: account.email })), account });
  },
  async ben({ newAccount, newPhone }, provide) {
    const account = await newAccount(BEN);
    await provide({ ...(await newPhone({ email: account.email })), account });
  },
});

async function keep(phone, label = "Save") {
  await expect(mayasCard(phone)).toBeVisible();
  await button(phone.page, label).click();
  await expect(button(phone.page, "Refresh from card")).toBeVisible();
}

test("Acceptance 4: Field switches", async ({ maya, ben }) => {
  await pictureOfCode(maya);
  await button(maya.page, "Card settings").click();
  await toggle(maya, "Share phone").click();
  await toggle(maya, "Share Instagram").click();
  await button(maya.page, /^Everyone with this code/).click();
  await expect(mayasCard(maya)).toContainText("@maya.climbs");
  const preview = await mayasCard(maya).innerText();
  await button(maya.page, "Back").click();
  await expect(maya.page.getByRole("group", { name: "What a scan shares" })).toContainText(
    "Instagram",
  );

  const lookups = [];
  ben.page.on("response", (reply) => reply.url().includes("/cards/") && lookups.push(reply.text()));
  await scanToResult(ben, await pictureOfCode(maya));
  await expect(mayasCard(ben)).toHaveText(preview, { useInnerText: true });
  await expect(toggle(ben, "Send my card back")).not.toBeChecked();
  await expect(howMetField(ben)).toHaveValue(/^Met on \w+ \d+, \d{4}$/);
  await expectAccessible(ben.page);
  await ben.page.keyboard.type("Rooftop jazz night");
  await keep(ben);

  await expect(shown(ben.page, "@maya.climbs")).toBeVisible();
  await expect(shown(ben.page, "555")).toHaveCount(0);
  await expect
    .poll(() => ben.account.people())
    .toMatchObject([
      {
        howMet: "Rooftop jazz night",
        metDate: expect.stringMatching(/^\d{4}-/),
        phones: [],
        handles: [{ platform: "instagram", username: "maya.climbs" }],
      },
    ]);
  expect(await Promise.all(lookups)).toEqual([expect.not.stringMatching(/phone|4155550132/)]);
  expect(await ben.recorded("haptics")).toBe(1);
});

test("Acceptance 5: Regenerate", async ({ maya, ben }) => {
  const oldCode = await pictureOfCode(maya);
  await expectToast(maya.page, "You have a new code.", () => regenerate(maya));

  await scanToResult(ben, oldCode);
  await expect(shown(ben.page, "This code is no longer valid.")).toBeVisible();
  await expectAccessible(ben.page);
  await button(ben.page, "Scan another code").click();

  await scanToResult(ben, await pictureOfCode(maya));
  await keep(ben);
  await maya.account.request("POST", "/cards/regenerate");
  await button(ben.page, "Refresh from card").click();
  await expect(shown(ben.page, "This code is no longer valid.")).toBeVisible();
});

test("Acceptance 6: No duplicate on rescan", async ({ maya, ben }) => {
  const code = await pictureOfCode(maya);
  await scanToResult(ben, code);
  await howMetField(ben).fill("Bouldering trip to Sintra");
  await keep(ben);
  await button(ben.page, "Back").click();
  await maya.account.fillCard({ city: "Lisbon" }, ["handle:instagram"]);

  await scanToResult(ben, code);
  await expect(shown(ben.page, "Already in your book – update?")).toBeVisible();
  await expect(ben.page.getByLabel("City changes from Leeds to Lisbon")).toBeVisible();
  await expect(ben.page.getByLabel("Instagram is new: @maya.climbs")).toBeVisible();
  await expect(howMetField(ben)).toHaveValue("Bouldering trip to Sintra");
  await expectAccessible(ben.page);
  await keep(ben, "Update");

  await button(ben.page, "Back").click();
  await openTab(ben, "Book");
  await expect(shown(ben.page, "1 person you have met")).toBeVisible();
  await expect
    .poll(() => ben.account.people())
    .toMatchObject([{ city: "Lisbon", howMet: "Bouldering trip to Sintra" }]);
});

test("Acceptance 7: Card back", async ({ maya, ben }) => {
  await scanToResult(ben, await pictureOfCode(maya));
  await expect(shown(ben.page, "Your name and city")).toBeVisible();
  await toggle(ben, "Send my card back").click();
  await keep(ben);

  // It arrives while Maya's code is still showing, and she can accept it without a connection.
  await button(maya.page, "1 card sent back").click();
  await expect(maya.page.getByRole("group", { name: "Card of Ben Adeyemi" })).toContainText(
    "Porto",
  );
  await maya.setOffline(true);
  await expectAccessible(maya.page);
  await button(maya.page, "Accept Ben Adeyemi").click();
  await howMetField(maya).fill("He scanned me at the gym");
  await expectAccessible(maya.page);
  await button(maya.page, "Save").click();
  await expect(maya.page.getByRole("heading", { name: "Ben Adeyemi" })).toBeVisible();
  await button(maya.page, "Back").click();
  await expect(shown(maya.page, "No cards are waiting")).toBeVisible();

  await maya.setOffline(false);
  await expect.poll(() => maya.account.request("GET", "/swaps")).toEqual({ swaps: [] });
  expect(await maya.account.people()).toMatchObject([
    { lastName: "Adeyemi", howMet: "He scanned me at the gym", source: "swap" },
  ]);
});

test("an offline scan resolves by itself after a restart, and sends the card back", async ({
  maya,
  ben,
  stack,
}) => {
  await pictureOfCode(ben);
  await ben.setOffline(true);
  await scanToResult(ben, await pictureOfCode(maya));
  await expect(shown(ben.page, "No connection. Save now, and their card follows.")).toBeVisible();
  await howMetField(ben).fill("Night train to Porto");
  await toggle(ben, "Send my card back").click();
  await button(ben.page, "Save").click();
  await expect(shown(ben.page, "Will be added when you're online.")).toBeVisible();
  await expectAccessible(ben.page);

  // The page itself can't load offline, so only the server is cut off for the restart.
  await ben.page.route(`${stack.serverUrl}/**`, (route) => route.abort());
  await ben.setOffline(false);
  await ben.launch();
  await expect(shown(ben.page, "Will be added when you're online.")).toBeVisible();
  await ben.page.unrouteAll();
  await expect(button(ben.page, /Maya Okafor.*Night train to Porto/)).toBeVisible();
  await expect(shown(ben.page, "Will be added")).toHaveCount(0);

  await button(maya.page, "1 card sent back").click();
  await button(maya.page, "Dismiss Ben Adeyemi").click();
  await expect.poll(() => maya.account.request("GET", "/swaps")).toEqual({ swaps: [] });
  expect(await maya.account.people()).toEqual([]);
});

test("an offline scan that was revoked is added by hand, and her new code finds that entry", async ({
  maya,
  ben,
}) => {
  await ben.setOffline(true);
  await scanToResult(ben, await pictureOfCode(maya));
  await howMetField(ben).fill("Night train to Porto");
  await button(ben.page, "Save").click();
  await expectToast(maya.page, "You have a new code.", () => regenerate(maya));

  await ben.setOffline(false);
  await expect(shown(ben.page, "This code is no longer valid.")).toBeVisible();
  await ben.launch();
  await button(ben.page, "Add by hand").click();
  await nameField(ben).fill("Maya");
  await button(ben.page, "Save").click();
  await expect(button(ben.page, "Edit")).toBeVisible();
  await button(ben.page, "Back").click();
  await expect(button(ben.page, /Maya.*Night train to Porto/)).toBeVisible();
  await expect(shown(ben.page, "no longer valid")).toHaveCount(0);

  await scanToResult(ben, await pictureOfCode(maya));
  await keep(ben, "Update");
  await expect
    .poll(() => ben.account.people())
    .toMatchObject([{ howMet: "Night train to Porto", city: "Leeds" }]);
});

test("a possible match is offered at once, or in Book if the scan was saved while it dragged", async ({
  maya,
  ben,
}) => {
  const phones = [{ label: "", number: MAYA.card.phone }];
  await ben.account.addPeople([{ firstName: "Maya from the gym", phones }]);
  await ben.launch();
  const code = await pictureOfCode(maya);
  await scanToResult(ben, code);
  await expect(ben.page.getByRole("radio", { name: "Add as a new person" })).toBeChecked();
  await ben.page.getByRole("radio", { name: "Update Maya from the gym" }).click();
  await expect(ben.page.getByLabel("City is new: Leeds")).toBeVisible();
  await expectAccessible(ben.page);
  await button(ben.page, "Back").click();

  const release = await holdCards(ben);
  await scanToResult(ben, code);
  await expect(shown(ben.page, "Fetching their card…")).toBeVisible();
  await button(ben.page, "Save").click();
  await expect(shown(ben.page, "Will be added when their card arrives.")).toBeVisible();
  release();

  await expect(shown(ben.page, "Will be added")).toHaveCount(0);
  await button(ben.page, "Combine").click();
  await button(ben.page, /^(Save|Combine)/).click();
  await expect
    .poll(() => ben.account.people())
    .toMatchObject([
      { firstName: "Maya from the gym", city: "Leeds", linkedCardOwnerId: maya.account.user.id },
    ]);
});

test("the shared picture can be scanned from a photo, with the camera denied", async ({
  maya,
  newPhone,
}) => {
  await openTab(maya, "My card");
  await expect(ownCode(maya)).toBeVisible();
  await button(maya.page, "Share").click();
  const download = maya.page.waitForEvent("download");
  await button(maya.page, /As a picture/).click();
  const picture = test.info().outputPath("card.png");
  await (await download).saveAs(picture);

  const cher = await newPhone({ camera: "denied" });
  await openTab(cher, "Scan");
  const chooser = cher.page.waitForEvent("filechooser");
  await button(cher.page, "From a photo").click();
  await (await chooser).setFiles(picture);
  await keep(cher);
});
