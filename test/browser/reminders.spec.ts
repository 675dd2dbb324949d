import type { Page } from "@playwright/test";

import { addPerson, choose, openFromMenu, signOut } from "./settingsSteps";
import { expect, expectAccessible, test } from "./support/fixtures";

const masterSwitch = (page: Page) => page.getByRole("switch", { name: "Birthday reminders" });
const ANA = { firstName: "Ana", birthdayDay: 9, birthdayMonth: 5 };

test("Acceptance 8: Reminder timing", async ({ newPhone }) => {
  const phone = await newPhone({
    timezoneId: "America/Los_Angeles",
    beforeLoad: (page) => page.clock.setSystemTime("2027-01-07T08:00-08:00"),
  });
  const { page } = phone;
  const expectReminderAt = (time: string) =>
    expect
      .poll(() => phone.recorded("reminders"))
      .toMatchObject([
        { at: new Date(`2027-01-07T${time}-08:00`), title: "Ana's birthday is tomorrow" },
      ]);

  await addPerson(page, "Ana", async () => {
    await page.getByRole("textbox", { name: "Birthday, day" }).fill("8");
    await choose(page, "Birthday, month", "January");
  });
  await openFromMenu(page, "Reminders");
  await masterSwitch(page).click();
  await page.getByRole("checkbox", { name: "On the day" }).click();
  await expect(page.getByText("Tick at least one day")).toBeVisible();
  await page.getByRole("checkbox", { name: "1 day before" }).click();
  await expectReminderAt("09:00");
  await expect(page.getByText(/^Today at 9:00\sAM$/)).toBeVisible();
  await expectAccessible(page);

  await test.step("another time moves it, and outlasts a restart", async () => {
    await choose(page, "AM or PM", "PM");
    await choose(page, "Hour", "12");
    await choose(page, "Minute", "45");
    await expectReminderAt("12:45");
    await phone.launch();
    await expectReminderAt("12:45");
  });

  await test.step("a tap on it opens that person", async () => {
    await expect(page.getByRole("heading", { name: "Book" })).toBeVisible();
    await page.evaluate(() =>
      window.evermetDev.tapReminder(window.evermetDev.reminders[0]!.personId),
    );
    await expect(page.getByRole("heading", { name: "Ana" })).toBeVisible();
  });

  await test.step("signing out cancels it", async () => {
    await page.getByRole("button", { name: "Back" }).click();
    await openFromMenu(page, "Account");
    await signOut(page);
    expect(await phone.recorded("reminders")).toEqual([]);
  });
});

test("with notifications denied a banner explains, and allowing them later is enough", async ({
  newAccount,
  newPhone,
}) => {
  const { email } = await newAccount({ people: [ANA] });
  const phone = await newPhone({
    email,
    locale: "en-GB",
    colorScheme: "dark",
    standIns: { notificationAccess: "denied" },
    beforeLoad: (page) => page.clock.setSystemTime("2027-01-07T12:00Z"),
  });
  const { page } = phone;
  await expect(page.getByText("Ana", { exact: true })).toBeVisible();
  await openFromMenu(page, "Reminders");
  await masterSwitch(page).click();

  const banner = page.getByText("Notifications are off for Evermet");
  await expect(banner).toBeVisible();
  await choose(page, "Hour", "21");
  await expect(page.getByRole("button", { name: "AM or PM" })).toHaveCount(0);
  await expectAccessible(page);
  await page.getByRole("button", { name: "Open settings" }).click();
  expect(await phone.recorded("settingsOpened")).toBe(1);
  expect(await phone.recorded("reminders")).toEqual([]);

  await phone.leaveAndReturn({ notificationAccess: "granted" });
  await expect(page.getByText(/ at 21:00$/)).toBeVisible();
  await expect(banner).toBeHidden();
  expect(await phone.recorded("reminders")).toHaveLength(1);

  await test.step("a tick counts while the one before it is still being saved", async () => {
    const leads = page.getByRole("checkbox", { name: "days before" });
    await leads.evaluateAll((boxes) => boxes.forEach((box) => box.click()));
    await expect(page.getByRole("checkbox", { checked: true })).toHaveCount(3);
  });
});

test("a reminder that has fired is no longer the next one", async ({ newAccount, newPhone }) => {
  const { email } = await newAccount({
    people: [ANA, { firstName: "Kofi", birthdayDay: 10, birthdayMonth: 5 }],
  });
  const { page } = await newPhone({
    email,
    timezoneId: "UTC",
    beforeLoad: (blank) => blank.clock.install({ time: "2025-05-09T08:00Z" }),
  });
  await openFromMenu(page, "Reminders");
  await masterSwitch(page).click();
  await expect(page.getByRole("button", { name: /Ana Today at 9:00/ })).toBeVisible();
  // Whatever replanning the sign-in set off is over before the reminder fires.
  await page.clock.runFor(5000);
  await page.clock.fastForward("01:01:00");
  await expect(page.getByRole("button", { name: /Kofi Tomorrow at 9:00/ })).toBeVisible();
  await page.clock.fastForward("24:00:00");
  await expect(page.getByRole("button", { name: /Ana May 9, 2026/ })).toBeVisible();
});
