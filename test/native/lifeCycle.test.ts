import { BEN } from "@/test/faults/helpers";

import { OS, signedInPhone } from "./phone";

async function signOut(phone) {
  await phone.openFromMenu("Account");
  await phone.tap("Sign out");
  await phone.sees(/removed from this phone/);
  await phone.tap("Sign out");
  await phone.sees("Send me a code");
}

async function deleteAccount(phone) {
  await phone.openFromMenu("Account");
  await phone.tap("Delete account and data");
  await phone.type(/DELETE/, "DELETE");
  await phone.tap("Delete");
  await phone.sees("Send me a code");
}

const leftOn = ({ disk, asyncStorage, keychain, notifications }) => [
  ...disk.files(),
  ...[...asyncStorage.values.keys()].filter((key) => key.startsWith("account/")),
  ...keychain.values.keys(),
  ...notifications.waitingTitles(),
];

test.each([
  ["signing out", signOut],
  ["deleting the account", deleteAccount],
])("%s leaves nothing on the phone, after the app was mounted afresh", async (_, leave) => {
  const { phone, system } = await signedInPhone();
  await phone.switchOnReminders();
  await phone.openFromMenu("Export");
  await phone.tap("Export 1 person");
  await phone.until(() => expect(system.sheets.shared).toHaveLength(1));

  await phone.destroyActivity();
  await phone.createActivity();
  await phone.sees("Ana Ruiz");
  await leave(phone);
  expect(leftOn(system)).toEqual([]);
});

if (OS === "ios") {
  test("a book that a backup restored is found, and its unsent changes with it", async () => {
    const { phone, system } = await signedInPhone();
    // The failed syncs are logged.
    jest.spyOn(console, "error").mockImplementation();
    phone.hasSignal = false;
    await phone.tap("Add person");
    await phone.type("First name", "Cleo");
    await phone.tap("Save");
    await phone.tap("Edit");
    await phone.kill();

    await system.restoreBackup();
    expect(await system.keychain.keys()).toEqual([]);
    phone.hasSignal = true;
    await phone.launch();
    await phone.sees(/ben@example.com/);
    await phone.signIn(BEN);
    await phone.sees(/Cleo/);
  });
}
