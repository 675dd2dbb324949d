import { freshServerForEachTest, MAYA } from "@/test/faults/helpers";
import { Authenticator } from "@/test/server/authenticator";

import { PasskeyList } from "../passkeyList";

const { phoneOf } = freshServerForEachTest();

async function phoneWithPasskey() {
  const authenticator = new Authenticator();
  const phone = await phoneOf(MAYA, {
    passkeys: {
      isSupported: () => true,
      create: async (options) => authenticator.create(options),
      get: async (options) => authenticator.get(options),
    },
  });
  const list = new PasskeyList(phone.device, phone.account.api.auth);
  await list.add();
  return { phone, list };
}

test("a new passkey is listed with its date, and a removed one says so at sign-in", async () => {
  const { phone, list } = await phoneWithPasskey();
  const { passkeys } = list.store.getState();
  expect(passkeys).toEqual([{ id: expect.any(String), createdAt: expect.any(String) }]);

  await list.remove(passkeys[0].id);
  expect(list.store.getState()).toEqual({ passkeys: [], isUnavailable: false });
  await phone.session.signOut();
  await expect(phone.session.signInWithPasskey()).rejects.toThrow("That passkey was removed");
});

test("a list that can't be fetched does not pass for an empty one", async () => {
  const { phone, list } = await phoneWithPasskey();
  phone.setOnline(false);
  await list.load();
  expect(list.store.getState().isUnavailable).toBe(true);
  phone.setOnline(true);
  await list.load();
  expect(list.store.getState()).toMatchObject({ passkeys: [{}], isUnavailable: false });
});
