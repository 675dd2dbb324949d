import { listenerCards } from "@/test/support/swapSenders";

import { sendFromAudience } from "./support/audience";
import { expect, expectAccessible, test } from "./support/fixtures";
import { button, shown } from "./support/locators";
import { expectToast } from "./support/toasts";

const card = { displayName: "Maya Okafor" };

test("a long inbox scrolls to its end, and Accept all leaves the possible match, offline too", async ({
  newAccount,
  newPhone,
  stack,
}) => {
  const plumber = { firstName: "Plumber", phones: [{ label: "", number: "+14152000001" }] };
  const maya = await newAccount({ card, people: [plumber] });
  await sendFromAudience(stack, await maya.cardToken(), listenerCards(70));
  const { page, setOffline } = await newPhone({ email: maya.email });
  await button(page, "70 cards sent back").click();
  await expect(shown(page, "Possible match")).toHaveCount(1);
  await expectAccessible(page);

  await page.mouse.move(200, 400);
  await expect(async () => {
    await page.mouse.wheel(0, 20_000);
    await expect(button(page, "Accept Listener 70")).toBeInViewport({ timeout: 200 });
  }).toPass();
  expect(await page.getByRole("group", { name: /^Card of/ }).count()).toBeLessThan(20);

  await setOffline(true);
  await button(page, "Accept all").click();
  const dialog = page.getByRole("dialog", { name: "Accept 70 cards?" });
  await dialog.getByRole("textbox").fill("My talk at Slush");
  await expectAccessible(page);
  await expectToast(page, "69 cards accepted. 1 card left for you to check.", () =>
    dialog.getByRole("button", { name: "Accept all" }).dblclick(),
  );
  await expect(button(page, "Accept Listener 2")).toBeInViewport();
  await expect(button(page, "Accept all")).toHaveCount(0);

  await setOffline(false);
  const met = async () =>
    (await maya.people()).filter(({ howMet }) => howMet === "My talk at Slush");
  await expect.poll(met).toHaveLength(69);
  await expect.poll(async () => (await maya.request("GET", "/swaps")).swaps).toHaveLength(1);
});

test("Accept all takes the occasion's line and place", async ({ newAccount, newPhone, stack }) => {
  const maya = await newAccount({ card });
  await sendFromAudience(stack, await maya.cardToken(), listenerCards(2));
  const { page } = await newPhone({ email: maya.email });
  await page.getByRole("tab", { name: "Scan" }).click();
  await button(page, /^Start an occasion/).click();
  await page.getByRole("textbox", { name: "How you're meeting people" }).fill("Slush 2027");
  await page.getByRole("textbox", { name: "Place" }).fill("Helsinki");
  await button(page, "Start").click();
  await page.getByRole("tab", { name: "Book" }).click();

  await button(page, "2 cards sent back").click();
  await button(page, "Accept all").click();
  await page.getByRole("dialog").getByRole("button", { name: "Accept all" }).click();
  const met = { howMet: "Slush 2027", metPlace: "Helsinki" };
  await expect.poll(() => maya.people()).toMatchObject([met, met]);
});

test("Dismiss all asks first", async ({ newAccount, newPhone, stack }) => {
  const maya = await newAccount({ card });
  await sendFromAudience(stack, await maya.cardToken(), listenerCards(3));
  const { page } = await newPhone({ email: maya.email });
  await button(page, "3 cards sent back").click();
  const dialog = page.getByRole("dialog", { name: "Dismiss 3 cards?" });

  await button(page, "Dismiss all").click();
  await dialog.getByRole("button", { name: "Cancel" }).click();
  await expect(dialog).toHaveCount(0);
  await expect(shown(page, "3 cards sent back to you")).toBeVisible();

  await button(page, "Dismiss all").click();
  await dialog.getByRole("button", { name: "Dismiss all" }).click();
  await expect(shown(page, "No cards are waiting")).toBeVisible();
  await expect.poll(() => maya.request("GET", "/swaps")).toEqual({ swaps: [] });
  expect(await maya.people()).toEqual([]);
});
