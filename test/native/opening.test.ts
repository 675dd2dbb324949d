import { BEN } from "@/test/faults/helpers";
import { cardLink, shareLink } from "@/utils/card/link";

import { newPhone, signedInPhone } from "./phone";
import { SERVER_URL } from "./runtime";

test("a link that launched the app opens its card after sign-in, and only once", async () => {
  const { phone, maya } = await newPhone();
  await phone.launch(shareLink(maya.token, SERVER_URL));
  await phone.sees(/A card is waiting/);
  await phone.signIn(BEN);
  await phone.sees("Maya Okafor");

  await phone.tap("Back");
  await phone.whileAway(() => undefined);
  await phone.tap("Menu");
  expect(phone.shows("Maya Okafor")).toBe(false);
});

test("a link opens its card in the running app, and only once", async () => {
  const { phone, maya } = await signedInPhone();
  await phone.openLink(cardLink(maya.token));
  await phone.sees("Maya Okafor");

  await phone.tap("Back");
  await phone.whileAway(() => undefined);
  await phone.tap("Menu");
  expect(phone.shows("Maya Okafor")).toBe(false);
});

test("a link opens its card when the process has outlived its screens", async () => {
  const { phone, maya } = await signedInPhone();
  await phone.destroyActivity();
  await phone.openLink(shareLink(maya.token, SERVER_URL));
  await phone.sees("Maya Okafor");
});

test("a reminder that launched the app opens its person, and only once", async () => {
  const { phone, system } = await signedInPhone();
  await phone.switchOnReminders();
  await phone.kill();

  system.notifications.tapNext();
  await phone.launch();
  await phone.until(() => phone.screen.getByRole("heading", { name: "Ana Ruiz" }));

  await phone.destroyActivity();
  await phone.createActivity();
  await phone.openFromMenu("Export");
  await phone.sees("Export 1 person");
});
