import type { Page } from "@playwright/test";

import { addPerson, openFromMenu } from "./settingsSteps";
import { expect, expectAccessible, test } from "./support/fixtures";
import { button, shown } from "./support/locators";

const field = (page: Page, name: string) => page.getByRole("textbox", { name, exact: true });

async function saveAndSend(page: Page) {
  const applied = page.waitForResponse(
    async (reply) => reply.url().endsWith("/sync/push") && (await reply.text()).includes("applied"),
  );
  await button(page, "Save").click();
  await applied;
}

test("a note saved on one phone and a city on the other are both kept", async ({
  newAccount,
  newPhone,
}) => {
  const { email } = await newAccount({ people: [{ firstName: "Olga" }] });
  const [a, b] = [(await newPhone({ email })).page, (await newPhone({ email })).page];
  for (const page of [a, b]) {
    await button(page, "Olga").click();
    await button(page, "Edit").click();
  }
  await field(a, "Notes").fill("Sings alto.");
  await saveAndSend(a);
  await button(a, "Back").click();
  await field(b, "City").fill("Turin");
  await saveAndSend(b);

  // Opening her asks for a sync, long before the next one is due.
  await button(a, "Olga").click();
  for (const page of [a, b]) {
    await expect(shown(page, "Sings alto.")).toBeVisible();
    await expect(shown(page, "Turin")).toBeVisible();
  }
});

test("Book says that sync is failing, not that the phone is offline, and leads to Account", async ({
  newPhone,
}) => {
  const { page } = await newPhone({ width: 320 });
  const headers = { "access-control-allow-origin": "*" };
  await page.route("**/sync/**", (route) =>
    route.fulfill({ status: 502, headers, body: "Bad Gateway" }),
  );
  await addPerson(page, "Olga");
  await expect(shown(page, "Sync isn't working. Changes are saved on this phone.")).toBeVisible();
  await expectAccessible(page);

  await button(page, "Open Account").click();
  await expect(shown(page, "Evermet's server isn't answering right now.")).toBeVisible();
  await expect(shown(page, /offline/i)).toHaveCount(0);
  await page.unroute("**/sync/**");
  await button(page, "Sync now").click();
  await expect(shown(page, "The last sync didn't finish")).toHaveCount(0);
  await button(page, "Back").click();
  await expect(button(page, "Olga")).toBeVisible();
  await expect(button(page, "Open Account")).toHaveCount(0);
});

test("Book says that a change was refused, and Account says which and why", async ({
  newPhone,
}) => {
  const { page } = await newPhone({ colorScheme: "dark" });
  const refusal = { code: "too_large", message: "That is too much to send at once." };
  const headers = { "access-control-allow-origin": "*" };
  await page.route("**/sync/push", (route) =>
    route.fulfill({ status: 413, headers, json: refusal }),
  );
  await addPerson(page, "Olga");
  await expect(shown(page, "1 change couldn't be synced.")).toBeVisible();
  await button(page, "Open Account").click();
  await expect(button(page, `Olga ${refusal.message}`)).toBeVisible();
  await page.unroute("**/sync/push");
  await button(page, "Retry").click();
  await expect(shown(page, refusal.message)).toHaveCount(0);
});

test("reminders that were switched on come on at a new phone", async ({ newAccount, newPhone }) => {
  const { email } = await newAccount({
    people: [{ firstName: "Olga", birthdayDay: 9, birthdayMonth: 5 }],
  });
  const { page } = await newPhone({ email });
  await openFromMenu(page, "Reminders");
  const sent = page.waitForResponse("**/sync/push");
  await page.getByRole("switch", { name: "Birthday reminders" }).click();
  await sent;

  const { recorded } = await newPhone({ email });
  await expect
    .poll(() => recorded("reminders"))
    .toMatchObject([{ title: expect.stringContaining("Olga") }]);
});
