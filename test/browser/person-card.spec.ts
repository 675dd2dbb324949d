import { expect, expectAccessible, test } from "./support/fixtures";
import { button, shown } from "./support/locators";
import { expectToast } from "./support/toasts";

const CARD = { displayName: "Maya Okafor", phone: "+14155550120", city: "Leeds" };

/** Her entry as a scan left it, after the user typed the same number and another city. */
async function entryOf(maya) {
  return {
    firstName: "Maya",
    lastName: "Okafor",
    city: "York",
    phones: [{ label: "Mobile", number: CARD.phone }],
    linkedCardOwnerId: maya.user.id,
    cardToken: await maya.cardToken(),
    lastCard: { ...CARD, ownerId: maya.user.id, handles: [] },
    lastCardAt: "2020-01-01T00:00:00.000Z",
    heldFirst: [CARD.phone],
  };
}

test("Refresh keeps what the user typed, and shows what the card says", async ({
  newAccount,
  newPhone,
}) => {
  const maya = await newAccount({ card: CARD, shared: ["phone", "city"] });
  const { email } = await newAccount({ people: [await entryOf(maya)] });
  const { page, setOffline } = await newPhone({ email });
  await maya.fillCard({ phone: "+14155550188", city: "Lisbon" });
  await button(page, "Maya Okafor").click();
  const refresh = () => button(page, "Refresh from card").click();

  await expectToast(page, "Updated 1 detail from their card. Their card says Lisbon.", refresh);
  await expect(shown(page, "City · their card says Lisbon")).toBeVisible();
  await expect(shown(page, "York")).toBeVisible();
  await expect(button(page, /^Call /)).toHaveText([
    /Mobile · from their card\+1 415 555 0188$/,
    /Mobile\+1 415 555 0120$/,
  ]);
  await expectAccessible(page);

  await setOffline(true);
  await refresh();
  await expect(page.getByRole("alert")).toContainText("Can't reach Evermet");
  await setOffline(false);
  await maya.request("POST", "/cards/regenerate");
  await refresh();
  await expect(shown(page, "Scan their new one")).toBeVisible();
});

test("a swap's entry says why it has no Refresh, and a foreign code's has none", async ({
  newAccount,
  newPhone,
}) => {
  const { email } = await newAccount({
    people: [
      { firstName: "Ben", source: "swap", linkedCardOwnerId: "ben" },
      { firstName: "Tom", source: "scan" },
    ],
  });
  const { page } = await newPhone({ email });
  await button(page, "Ben").click();
  await expect(shown(page, "comes without a code, so it can't be refreshed")).toBeVisible();
  await expect(button(page, "Refresh from card")).toBeHidden();
  await button(page, "Back").click();
  await button(page, "Tom").click();
  await expect(shown(page, "Added from a scan")).toBeVisible();
  await expect(shown(page, /refresh/i)).toHaveCount(0);
});
