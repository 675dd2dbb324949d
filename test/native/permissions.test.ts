import { OS, signedInPhone } from "./phone";

const NOTIFICATIONS_OFF = "Notifications are off for Evermet";

test("nothing is asked for before it is needed", async () => {
  const { camera, notifications, addressBook } = (await signedInPhone()).system;
  const statuses = [camera.permission, notifications.permission, addressBook].map(
    ({ status }) => status,
  );
  expect(statuses).toEqual(["undetermined", "undetermined", "undetermined"]);
});

test("a refused camera opens once it is allowed in Settings, with no second prompt", async () => {
  const { phone, system } = await signedInPhone();
  const { permission } = system.camera;
  permission.answer = "denied";
  await phone.tap(/^Scan/, /button|tab/);
  await phone.changeInSettings(() => undefined);
  await phone.sees("The camera isn't available");

  await phone.changeInSettings(() => (permission.status = "granted"));
  await phone.until(() => phone.screen.getByLabelText(/torch/i));
  expect(permission.prompts).toBe(1);
});

test("refused contacts are listed once they are allowed in Settings", async () => {
  const { phone, system } = await signedInPhone();
  const { addressBook } = system;
  addressBook.contacts = [{ id: "1", givenName: "Cleo", familyName: "Park" }];
  addressBook.answer = "denied";
  await phone.openFromMenu("Import");
  await phone.tap("Continue");
  await phone.sees("Contacts access is off");

  await phone.changeInSettings(() => (addressBook.status = "granted"));
  await phone.sees("Cleo Park");
});

test("refused reminders are set once they are allowed in Settings", async () => {
  const { phone, system } = await signedInPhone();
  const { permission, waitingTitles } = system.notifications;
  permission.answer = "denied";
  await phone.openFromMenu("Reminders");
  await phone.tap("Birthday reminders", "switch");
  await phone.sees(NOTIFICATIONS_OFF);
  expect(waitingTitles()).toEqual([]);

  await phone.changeInSettings(() => (permission.status = "granted"));
  await phone.until(() => expect(waitingTitles()).toEqual([expect.stringMatching(/^Ana/)]));
  expect(permission.prompts).toBe(1);
});

if (OS === "android") {
  test("reminders don't look set while their channel is switched off", async () => {
    const { phone, system } = await signedInPhone();
    const { notifications } = system;
    await phone.switchOnReminders();
    await phone.whileAway(() => (notifications.isChannelOff = true));
    await phone.openFromMenu("Reminders");
    await phone.sees(NOTIFICATIONS_OFF);

    await phone.changeInSettings(() => (notifications.isChannelOff = false));
    await phone.until(() => expect(phone.shows(NOTIFICATIONS_OFF)).toBe(false));
    expect(notifications.waitingTitles()).toHaveLength(1);
  });
}
